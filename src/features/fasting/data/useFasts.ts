import {useClockValue} from '@/services/ClockProvider';
import {useDatabaseQuery} from '@/services/storage';

import {getFastProgress} from '../progress';
import type {Fast} from '../types';
import {
  findFast,
  findLatestFast,
  findOpenFast,
  listCheckIns,
} from './fastQueries';

/** `data` is the scheduled, active or paused fast, or null. */
export function useOpenFast() {
  return useDatabaseQuery(['openFast'], findOpenFast);
}

/** `data` is the open fast, or else the one that ended last, or null. */
export function useLatestFast() {
  return useDatabaseQuery(['latestFast'], findLatestFast);
}

export function useFast(id: string) {
  return useDatabaseQuery(['fast', id], database => findFast(database, id));
}

export function useCheckIns(fastId: string) {
  return useDatabaseQuery(['checkIns', fastId], database =>
    listCheckIns(database, fastId),
  );
}

/** Returns the parts of the fast's progress that do not change on every tick. */
export function useFastStage(fast: Fast) {
  return useClockValue(({now}) => {
    const {phase, currentDay, resumeAt} = getFastProgress(fast, now);
    const isOpen = phase !== 'completed' && phase !== 'ended_early';
    return {phase, isOpen, currentDay, resumeAt};
  });
}
