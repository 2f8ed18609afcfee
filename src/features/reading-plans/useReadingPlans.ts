import {router} from 'expo-router';

import {openPassage} from '@/components/openPassage';
import type {ReadingPlan} from '@/content/readingPlans';
import {useDatabaseMutation, useDatabaseQuery} from '@/services/storage';

import type {PlanProgress} from './progress';
import {listPlanProgress, startPlan} from './progressRepository';

export function usePlanProgressList() {
  return useDatabaseQuery(['readingPlans'], listPlanProgress);
}

/** Returns a function that opens an OSIS chapter and starts the plan, so that the read counts. */
export function useOpenChapter({plan, isStarted}: PlanProgress) {
  const {mutate: start} = useDatabaseMutation(startPlan);
  return (chapter: string) => {
    if (!isStarted) {
      start(plan);
    }
    openPassage(chapter);
  };
}

export function openReadingPlan(plan: ReadingPlan): void {
  router.push({pathname: '/reading-plans/[planId]', params: {planId: plan.id}});
}
