import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';

import {Banner} from '@/components/Banner';
import {Button} from '@/components/Button';
import {playSuccessHaptic} from '@/components/haptics';
import {KeepAwake} from '@/components/KeepAwake';
import {Row} from '@/components/Layout';
import {useBackButton} from '@/components/Overlay';
import {PassageText} from '@/features/bible/PassageText';
import {useClockValue} from '@/services/ClockProvider';
import {useServices} from '@/services/ServicesContext';

import {usePlayer, usePlayerState} from '../playback/PlayerProvider';
import type {Track} from '../tracks';
import {
  getRemainingMs,
  pauseCountdown,
  resumeCountdown,
  type Countdown,
} from './countdown';
import {CountdownRing} from './CountdownRing';
import {QuietPrayerFrame} from './QuietPrayerFrame';
import {useQuietMusic} from './useQuietMusic';

const MAX_RING_SIZE = 236;
/** The ring's largest share of the window's height, which leaves a short screen room for the verse. */
const MAX_RING_HEIGHT_FRACTION = 0.28;

interface QuietPrayerTimerProps {
  reference: string;
  countdown: Countdown;
  hymn: Track | null;
  onChange(countdown: Countdown): void;
  onEnd(): void;
}

export function QuietPrayerTimer({
  reference,
  countdown,
  hymn,
  onChange,
  onEnd,
}: QuietPrayerTimerProps) {
  const {t} = useTranslation(['worship', 'common']);
  const {clock} = useServices();
  const player = usePlayer();
  const isPaused = countdown.pausedAt !== null;
  const isFinished = useClockValue(
    ({now}) => getRemainingMs(countdown, now) === 0,
  );
  const isMusicUnavailable = usePlayerState(
    ({track, status}) =>
      track !== null && (status === 'unloaded' || status === 'failed'),
  );
  const handleFinish = useEffectEvent(() => {
    playSuccessHaptic();
    onEnd();
  });
  useQuietMusic(hymn, countdown);
  useBackButton(onEnd);

  useEffect(() => {
    if (isFinished) {
      handleFinish();
    }
  }, [isFinished]);

  return (
    <QuietPrayerFrame
      actions={
        <Row gap="sm" justify="center" isWrapping>
          <Button
            label={t(isPaused ? 'quiet.resume' : 'quiet.pause')}
            icon={isPaused ? 'play' : 'pause'}
            variant={isPaused ? 'onHeader' : 'onHeaderSecondary'}
            style={styles.action}
            onPress={() =>
              onChange(
                (isPaused ? resumeCountdown : pauseCountdown)(
                  countdown,
                  clock.getNow(),
                ),
              )
            }
          />
          <Button
            label={t('quiet.finish')}
            variant="onHeaderSecondary"
            style={styles.action}
            onPress={onEnd}
          />
        </Row>
      }>
      {!isPaused && <KeepAwake />}
      <RunningRing countdown={countdown} />
      <PassageText reference={reference} color="onHeader" isCentered />
      {hymn && isMusicUnavailable && !isPaused && (
        <Banner
          icon="musical-notes"
          message={t('quiet.musicFailed')}
          action={{label: t('common:tryAgain'), onPress: () => player.resume()}}
        />
      )}
    </QuietPrayerFrame>
  );
}

function RunningRing({countdown}: {countdown: Countdown}) {
  const {t} = useTranslation('worship');
  const {height} = useWindowDimensions();
  const remainingMs = useClockValue(({now}) => getRemainingMs(countdown, now));
  return (
    <CountdownRing
      durationMs={countdown.durationMs}
      remainingMs={remainingMs}
      caption={t(
        countdown.pausedAt === null ? 'quiet.remaining' : 'quiet.paused',
      )}
      size={Math.min(MAX_RING_SIZE, height * MAX_RING_HEIGHT_FRACTION)}
    />
  );
}

const styles = StyleSheet.create({action: {flexGrow: 1, minWidth: 130}});
