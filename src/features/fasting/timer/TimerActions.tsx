import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Button} from '@/components/Button';
import {useConfirm} from '@/components/Dialog';
import {Column, Row} from '@/components/Layout';
import {navigateBack} from '@/components/ScreenHeader';
import {ThemedText} from '@/components/ThemedText';
import {useClockValue, useFormatTimestamp} from '@/services/ClockProvider';
import {useServices} from '@/services/ServicesContext';
import {useDatabaseMutation} from '@/services/storage';
import {DAY_MS} from '@contracts/time';

import {pauseFast} from '../data/fastRepository';
import {useFastStage} from '../data/useFasts';
import {useRefusalToast} from '../data/useRefusalToast';
import {useCancelFast} from '../end/useCancelFast';
import {canPauseFast, getRemainingPauseCount} from '../fastRules';
import type {Fast} from '../types';
import type {FastSheetName} from './FastSheets';

interface TimerActionsProps {
  fast: Fast;
  onOpenSheet(sheet: FastSheetName): void;
}

export function TimerActions({fast, onOpenSheet}: TimerActionsProps) {
  const {t} = useTranslation('fasting');
  const {phase} = useFastStage(fast);
  const requestCancel = useCancelFast(fast, navigateBack);
  if (phase === 'scheduled') {
    return (
      <Button
        label={t('cancel.open')}
        variant="secondary"
        icon="close"
        onPress={requestCancel}
      />
    );
  }
  const hasPauses = fast.seasonStartAt === null;
  return (
    <Column gap="sm">
      <Button
        label={t('checkIn.open')}
        icon="heart"
        onPress={() => onOpenSheet('checkIn')}
      />
      <Row gap="sm" isWrapping>
        {hasPauses && <PauseButton fast={fast} />}
        <Button
          label={t('end.open')}
          variant="secondary"
          icon="flag-outline"
          style={styles.halfButton}
          onPress={() => onOpenSheet('end')}
        />
      </Row>
      {hasPauses && getRemainingPauseCount(fast) === 0 && (
        <ThemedText variant="caption" color="textTertiary" isCentered>
          {t('pause.exhausted')}
        </ThemedText>
      )}
      <Button
        label={t('unwell.open')}
        variant="ghost"
        icon="medkit-outline"
        onPress={() => onOpenSheet('unwell')}
      />
    </Column>
  );
}

function PauseButton({fast}: {fast: Fast}) {
  const {t} = useTranslation('fasting');
  const {clock} = useServices();
  const formatTimestamp = useFormatTimestamp();
  const requestConfirmation = useConfirm();
  const canPause = useClockValue(({now}) => canPauseFast(fast, now));
  const {mutate: savePause} = useDatabaseMutation(pauseFast, useRefusalToast());

  async function requestPause() {
    const isConfirmed = await requestConfirmation({
      icon: 'pause',
      title: t('pause.title'),
      message: t('pause.message', {
        count: getRemainingPauseCount(fast),
        time: formatTimestamp(clock.getNow() + DAY_MS, 'weekdayTime'),
      }),
      confirmLabel: t('pause.confirm'),
    });
    if (isConfirmed) savePause(fast.id);
  }

  return (
    <Button
      label={t('pause.open')}
      variant="secondary"
      icon="pause"
      isDisabled={!canPause}
      style={styles.halfButton}
      onPress={requestPause}
    />
  );
}

const styles = StyleSheet.create({
  halfButton: {flexGrow: 1, minWidth: '45%'},
});
