import {router} from 'expo-router';

import {openPassage} from '@/components/openPassage';
import type {ReadingPlan} from '@/content/readingPlans';
import {useDatabaseMutation, useDatabaseQuery} from '@/services/storage';

import {getChapterToRead, type PlanProgress} from './progress';
import {listPlanProgress, startPlan} from './progressRepository';

export function usePlanProgressList() {
  return useDatabaseQuery(['readingPlans'], listPlanProgress);
}

/** Returns a function that opens a day in the reader. It starts the plan, so that the read counts. */
export function useOpenDay(progress: PlanProgress) {
  const {mutate: start} = useDatabaseMutation(startPlan);
  return (day: number) => {
    if (!progress.isStarted) {
      start(progress.plan);
    }
    openPassage(getChapterToRead(progress, day));
  };
}

export function openReadingPlan(plan: ReadingPlan): void {
  router.push({pathname: '/reading-plans/[planId]', params: {planId: plan.id}});
}
