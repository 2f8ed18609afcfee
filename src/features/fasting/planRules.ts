import type {FastPlan, PlanDay} from '@/content/plans/types';

export function isWaterOnly({type}: FastPlan): boolean {
  return type === 'water' || type === 'esther';
}

export function allowsEatingWindow(plan: FastPlan): boolean {
  return !isWaterOnly(plan);
}

export function requiresSafetyNotice(plan: FastPlan): boolean {
  return isWaterOnly(plan) || plan.durationDays >= 21;
}

/** Returns the content of the 1-based `day`. */
export function getPlanDay(plan: FastPlan, day: number): PlanDay {
  const planDay = plan.days[day - 1];
  if (!planDay) {
    throw new RangeError(
      `day must be from 1 to ${plan.days.length}, received ${day}`,
    );
  }
  return planDay;
}
