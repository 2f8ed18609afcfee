import {useTranslation} from 'react-i18next';

import {Banner} from '@/components/Banner';
import {Card} from '@/components/Card';
import {TimestampField} from '@/components/DateTimeField';
import {ThemedText} from '@/components/ThemedText';
import {
  isFastRefusal,
  type FastRefusalReason,
} from '@/features/fasting/data/FastRefusal';
import {useFormatTimestamp} from '@/services/ClockProvider';
import {SPACING} from '@/styles/tokens';

import {openFastStory} from '../navigation';

const END_REASONS: FastRefusalReason[] = ['endBeforeStart', 'endInFuture'];

interface BoundsFieldsProps {
  startAt: number;
  /** Null hides the end field. */
  endedAt: number | null;
  plannedEndAt: number;
  onChangeStart(startAt: number): void;
  onChangeEnd(endedAt: number): void;
  /** The error of the last save. Only a FastRefusal is shown. */
  error: Error | null;
}

export function BoundsFields({
  startAt,
  endedAt,
  plannedEndAt,
  onChangeStart,
  onChangeEnd,
  error,
}: BoundsFieldsProps) {
  const {t} = useTranslation(['history', 'fasting']);
  const formatTimestamp = useFormatTimestamp();
  const refusal = isFastRefusal(error) ? error : undefined;
  const message = refusal && t(`fasting:refusals.${refusal.reason}`);
  const otherFastId = refusal?.otherFastId;
  const isEndRefused = !!refusal && END_REASONS.includes(refusal.reason);
  return (
    <>
      <Card style={{gap: SPACING.md}}>
        <TimestampField
          label={t('bounds.start')}
          value={startAt}
          onChange={onChangeStart}
          error={isEndRefused || otherFastId ? undefined : message}
        />
        {endedAt !== null && (
          <TimestampField
            label={t('bounds.end')}
            value={endedAt}
            onChange={onChangeEnd}
            error={isEndRefused ? message : undefined}
          />
        )}
        <ThemedText variant="caption" color="textTertiary">
          {t(endedAt === null ? 'bounds.openHint' : 'bounds.endedHint', {
            time: formatTimestamp(plannedEndAt, 'monthDayTime'),
          })}
        </ThemedText>
      </Card>
      {!!otherFastId && !!message && (
        <Banner
          icon="alert-circle"
          tone="rose"
          message={message}
          action={{
            label: t('bounds.viewOther'),
            onPress: () => openFastStory(otherFastId),
          }}
        />
      )}
    </>
  );
}
