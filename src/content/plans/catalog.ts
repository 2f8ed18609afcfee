import {DANIEL_21_PLAN} from './daniel21';
import {DANIEL_7_PLAN} from './daniel7';
import {DAYLIGHT_7_PLAN} from './daylight7';
import {ESTHER_3_PLAN} from './esther3';
import {FIRST_FAST_PLAN} from './firstFast';
import {LENT_PLAN} from './lent';
import {PSALMS_21_PLAN} from './psalms21';
import type {FastPlan, PlanId} from './types';
import {WATER_3_PLAN} from './water3';
import {WILDERNESS_40_PLAN} from './wilderness40';

/** Every bundled plan, in display order. */
export const FAST_PLANS: readonly FastPlan[] = [
  FIRST_FAST_PLAN,
  DANIEL_7_PLAN,
  WATER_3_PLAN,
  ESTHER_3_PLAN,
  DAYLIGHT_7_PLAN,
  DANIEL_21_PLAN,
  PSALMS_21_PLAN,
  WILDERNESS_40_PLAN,
  LENT_PLAN,
];

/** Looks up an unvalidated `id`, such as a route parameter or a server field. */
export function findPlan(id: string): FastPlan | undefined {
  return FAST_PLANS.find(plan => plan.id === id);
}

export function getPlan(id: PlanId): FastPlan {
  const plan = findPlan(id);
  if (!plan) {
    throw new Error(`id must match a plan in FAST_PLANS, received "${id}"`);
  }
  return plan;
}
