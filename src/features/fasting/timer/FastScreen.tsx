import {router, useIsFocused, useLocalSearchParams} from 'expo-router';
import {useEffect, useEffectEvent, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {EmptyContent} from '@/components/EmptyContent';
import {QueryContent} from '@/components/QueryContent';
import {Screen} from '@/components/Screen';
import {navigateBack, ScreenHeader} from '@/components/ScreenHeader';

import {useFastStage, useLatestFast} from '../data/useFasts';
import {getCompletionHref} from '../hrefs';
import type {Fast} from '../types';
import {FastSheets, type FastSheetName} from './FastSheets';
import {TimerContent} from './TimerContent';
import {TimerHeader} from './TimerHeader';

interface FastScreenProps {
  /** Cards of other features, drawn below the timer's actions. */
  renderExtras?(fast: Fast): ReactNode;
}

export function FastScreen({renderExtras}: FastScreenProps) {
  const fastQuery = useLatestFast();
  if (fastQuery.data) {
    return <LatestFast fast={fastQuery.data} renderExtras={renderExtras} />;
  }
  return (
    <Screen header={<PlainHeader />}>
      <QueryContent query={fastQuery}>{() => <NoFastContent />}</QueryContent>
    </Screen>
  );
}

/** Skips the empty timer when the user returns from the screen on which the fast ended. */
function useNavigateBackOnFocus(isEnabled: boolean): void {
  const isFocused = useIsFocused();
  const handleFocus = useEffectEvent(() => {
    if (isEnabled) navigateBack();
  });
  useEffect(() => {
    if (isFocused) handleFocus();
  }, [isFocused]);
}

function LatestFast({fast, renderExtras}: FastScreenProps & {fast: Fast}) {
  const {phase, isOpen} = useFastStage(fast);
  const [wasOpenOnMount] = useState(isOpen);
  const [sheet, setSheet] = useState<FastSheetName | null>(null);
  // The check-in reminder links to `/fast?sheet=checkIn`.
  const params = useLocalSearchParams<{sheet?: string}>();
  const isCheckInLinked =
    params.sheet === 'checkIn' && wasOpenOnMount && phase !== 'scheduled';
  const visibleSheet = isCheckInLinked ? 'checkIn' : sheet;
  useNavigateBackOnFocus(wasOpenOnMount && !isOpen && visibleSheet === null);

  function changeSheet(nextSheet: FastSheetName | null) {
    if (isCheckInLinked) router.setParams({sheet: undefined});
    setSheet(nextSheet);
  }

  return (
    <>
      {isOpen ? (
        <Screen isHeaderScrolling header={<TimerHeader fast={fast} />}>
          <TimerContent
            fast={fast}
            extras={renderExtras?.(fast)}
            onOpenSheet={changeSheet}
          />
        </Screen>
      ) : (
        <Screen header={<PlainHeader />}>
          <NoFastContent />
        </Screen>
      )}
      <FastSheets
        fast={fast}
        sheet={visibleSheet}
        onSheetChange={changeSheet}
        onEnded={({id}) => router.replace(getCompletionHref(id))}
      />
    </>
  );
}

function PlainHeader() {
  const {t} = useTranslation('fasting');
  return <ScreenHeader title={t('timer.title')} hasBackButton />;
}

function NoFastContent() {
  const {t} = useTranslation('fasting');
  return (
    <EmptyContent
      icon="hourglass"
      title={t('timer.emptyTitle')}
      message={t('timer.emptyMessage')}
      action={{
        label: t('timer.choosePlan'),
        onPress: () => router.dismissTo('/plans'),
      }}>
      <Button
        label={t('timer.openHistory')}
        variant="ghost"
        onPress={() => router.replace('/history')}
      />
    </EmptyContent>
  );
}
