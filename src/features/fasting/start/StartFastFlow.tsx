import {router} from 'expo-router';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {RowGroup} from '@/components/Card';
import {Column} from '@/components/Layout';
import {ListRow} from '@/components/ListRow';
import {LoadError} from '@/components/QueryContent';
import {Sheet} from '@/components/Sheet';
import {ThemedText} from '@/components/ThemedText';
import {getPlan} from '@/content/plans/catalog';

import {PLAN_APPEARANCE} from '../appearance';
import {useFastStage, useOpenFast} from '../data/useFasts';
import {EndFastSheet} from '../end/EndFastSheet';
import {useCancelFast} from '../end/useCancelFast';
import {useReturnToEatingToast} from '../end/useReturnToEatingToast';
import type {Fast} from '../types';
import {StartSheet, type StartSheetProps} from './StartSheet';

interface StartFastFlowProps extends Omit<StartSheetProps, 'onStarted'> {
  /** Runs after `onClose`. The default goes to Home. */
  onStarted?(fast: Fast): void;
}

/** Open while mounted: the prompt to end the current fast, the start sheet, then the safety notice. */
export function StartFastFlow(props: StartFastFlowProps) {
  const {data: openFast, isError, refetch} = useOpenFast();
  if (openFast !== undefined) {
    return <StartSteps {...props} initialOpenFast={openFast} />;
  }
  if (!isError) return null;
  return (
    <Sheet title={props.plan.title} onClose={props.onClose}>
      <LoadError onRetry={() => refetch()} />
    </Sheet>
  );
}

function StartSteps({
  initialOpenFast,
  onStarted = () => router.dismissTo('/'),
  ...sheetProps
}: StartFastFlowProps & {initialOpenFast: Fast | null}) {
  // State rather than the query, which also returns the fast that this flow starts.
  const [blockingFast, setBlockingFast] = useState(initialOpenFast);
  if (blockingFast) {
    return (
      <EndCurrentPrompt
        fast={blockingFast}
        onCleared={() => setBlockingFast(null)}
        onClose={sheetProps.onClose}
      />
    );
  }
  return (
    <StartSheet
      {...sheetProps}
      onStarted={fast => {
        sheetProps.onClose();
        onStarted(fast);
      }}
    />
  );
}

interface EndCurrentPromptProps {
  fast: Fast;
  onCleared(): void;
  onClose(): void;
}

function EndCurrentPrompt({fast, onCleared, onClose}: EndCurrentPromptProps) {
  const {t} = useTranslation('fasting');
  const showReturnToEatingToast = useReturnToEatingToast();
  const {phase, currentDay} = useFastStage(fast);
  const [isEnding, setIsEnding] = useState(false);
  const requestCancel = useCancelFast(fast, onCleared);

  function handleEnded() {
    onCleared();
    if (fast.nonFoodSubject === null) showReturnToEatingToast();
  }

  if (isEnding) {
    return <EndFastSheet fast={fast} onClose={onClose} onEnded={handleEnded} />;
  }
  const isScheduled = phase === 'scheduled';
  return (
    <Sheet title={t('blocked.title')} onClose={onClose}>
      <ThemedText color="textSecondary">{t('blocked.message')}</ThemedText>
      <RowGroup>
        <ListRow
          {...PLAN_APPEARANCE[fast.planId]}
          title={getPlan(fast.planId).title}
          subtitle={
            isScheduled
              ? t('hero.scheduled')
              : t('dayOfTotal', {day: currentDay, total: fast.durationDays})
          }
        />
      </RowGroup>
      <Column gap="sm">
        <Button label={t('blocked.keep')} onPress={onClose} />
        <Button
          label={t(isScheduled ? 'blocked.cancel' : 'blocked.end')}
          variant="secondary"
          onPress={isScheduled ? requestCancel : () => setIsEnding(true)}
        />
      </Column>
    </Sheet>
  );
}
