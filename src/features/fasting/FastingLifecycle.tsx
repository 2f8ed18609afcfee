import {router} from 'expo-router';
import {useEffect} from 'react';

import {playSuccessHaptic} from '@/components/haptics';
import {useClockValue} from '@/services/ClockProvider';
import {useServices} from '@/services/ServicesContext';
import {useDatabaseMutation, useDatabaseQuery} from '@/services/storage';
import {useIsForeground} from '@/services/useIsForeground';

import {findLastEndedFast} from './data/fastQueries';
import {settleElapsedFast, updateFast} from './data/fastRepository';
import {useOpenFast} from './data/useFasts';
import {getCompletionHref} from './hrefs';
import {useNotificationSync} from './notifications/useNotificationSync';

function useSettleElapsedFast(): void {
  const {data: fast} = useOpenFast();
  const isForeground = useIsForeground();
  const isElapsed = useClockValue(
    ({now}) => !!fast && fast.plannedEndAt <= now,
  );
  const {mutate: settleFast} = useDatabaseMutation((transaction, _input, now) =>
    settleElapsedFast(transaction, now),
  );
  useEffect(() => {
    if (isElapsed && isForeground) settleFast();
  }, [isElapsed, isForeground, settleFast]);
}

function useOpenUnseenCompletion(): void {
  const {data: fast} = useDatabaseQuery(['lastEndedFast'], findLastEndedFast);
  const {mutate: saveChanges} = useDatabaseMutation(updateFast);
  const unseenId = fast && !fast.isCompletionSeen ? fast.id : null;
  useEffect(() => {
    if (unseenId === null) return;
    // `navigate` adds no second screen when a notification's tap has already opened it.
    router.navigate(getCompletionHref(unseenId));
    playSuccessHaptic();
    saveChanges({id: unseenId, isCompletionSeen: true});
  }, [unseenId, saveChanges]);
}

/** The feature's background work. It navigates, so it must mount with the navigator or after it. */
export function FastingLifecycle() {
  const {pushService} = useServices();
  useSettleElapsedFast();
  useOpenUnseenCompletion();
  useNotificationSync();
  useEffect(
    () => pushService.subscribeToTaps(href => router.navigate(href)),
    [pushService],
  );
  return null;
}
