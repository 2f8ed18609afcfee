import {useIsFocused} from 'expo-router';
import {useTranslation} from 'react-i18next';

import type {Action} from '@/components/Banner';
import {ProgressRing} from '@/components/ProgressRing';
import {ThemedText, type ThemedTextProps} from '@/components/ThemedText';
import {Touchable} from '@/components/Touchable';
import {useClockValue} from '@/services/ClockProvider';
import {DAY_MS, MINUTE_MS} from '@contracts/time';

import {formatClock, formatDuration} from '../durationFormat';
import {getFastProgress} from '../progress';
import type {Fast} from '../types';

export const RING_SIZES = {compact: 156, large: 236};
/** The clock's font size times its character count, as a fraction of the ring's size. */
const CLOCK_WIDTH_RATIO = 1.3;
const MIN_CLOCK_LENGTH = 'HH:mm:ss'.length;

interface FastRingProps {
  fast: Fast;
  variant: keyof typeof RING_SIZES;
  /** Makes the ring a button. */
  action?: Action;
}

/** The only component that renders on every tick of the clock. */
export function FastRing({fast, variant, action}: FastRingProps) {
  const {t} = useTranslation('fasting');
  const isFocused = useIsFocused();
  // Home stays mounted below other screens, where its ring needs no seconds.
  const now = useClockValue(state =>
    isFocused
      ? state.now
      : state.now - ((state.now - fast.startAt) % MINUTE_MS),
  );
  const {phase, currentDay, elapsedMs, remainingMs} = getFastProgress(
    fast,
    now,
  );
  const isScheduled = phase === 'scheduled';
  const isLarge = variant === 'large';
  const size = RING_SIZES[variant];

  const delayMs = fast.startAt - now;
  const countdownText =
    delayMs >= DAY_MS ? formatDuration(delayMs, t) : formatClock(delayMs);
  const clockText = isScheduled ? countdownText : formatClock(elapsedMs);
  const dayText = t('dayOfTotal', {day: currentDay, total: fast.durationDays});
  const remaining = formatDuration(remainingMs, t);
  const fontSize = Math.floor(
    (size * CLOCK_WIDTH_RATIO) / Math.max(clockText.length, MIN_CLOCK_LENGTH),
  );
  const label = isScheduled
    ? t('ring.scheduledLabel', {duration: formatDuration(delayMs, t)})
    : t('ring.label', {
        day: dayText,
        elapsed: formatDuration(elapsedMs, t),
        remaining,
      });

  const ring = (
    <ProgressRing
      size={size}
      dayCount={fast.durationDays}
      fraction={1 - remainingMs / (fast.durationDays * DAY_MS)}
      color={phase === 'paused' ? 'onHeaderSecondary' : 'ringProgress'}
      label={label}>
      {(isScheduled || isLarge) && (
        <RingCaption>{isScheduled ? t('ring.startsIn') : dayText}</RingCaption>
      )}
      <ThemedText
        variant="display"
        color="onHeader"
        isTabular
        maxFontSizeMultiplier={1}
        style={{
          fontSize,
          lineHeight: Math.round(fontSize * 1.2),
          letterSpacing: -fontSize / 40,
        }}>
        {clockText}
      </ThemedText>
      {!isScheduled && (
        <RingCaption>
          {isLarge
            ? t('ring.remaining', {duration: remaining})
            : t('ring.elapsed')}
        </RingCaption>
      )}
    </ProgressRing>
  );
  if (!action) return ring;
  // A button hides its content from screen readers, so the hint repeats the ring's label.
  return (
    <Touchable {...action} accessibilityHint={label}>
      {ring}
    </Touchable>
  );
}

function RingCaption({children}: Pick<ThemedTextProps, 'children'>) {
  return (
    <ThemedText
      variant="label"
      color="onHeaderSecondary"
      maxFontSizeMultiplier={1.2}>
      {children}
    </ThemedText>
  );
}
