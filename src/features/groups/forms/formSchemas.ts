import type {TFunction} from 'i18next';
import {z} from 'zod';

import {findPlan, getPlan} from '@/content/plans/catalog';
import type {FastPlan} from '@/content/plans/types';
import {addLocalDays, type LocalDate} from '@/lib/dates/localDate';
import {
  GROUP_NAME_LIMITS,
  GROUP_NOTE_LIMITS,
  groupNameSchema,
  groupNoteSchema,
} from '@contracts/groups';
import {BLOCKED_TEXT_MESSAGE} from '@contracts/publicText';

import {
  findStartDateError,
  getStartDate,
  type GroupSchedule,
} from '../schedule';

/** Validates with the server's `schema`, and replaces its issues with the user's wording. */
function createTextFieldSchema(
  schema: z.ZodType<string, string>,
  messages: {blocked: string; length: string},
) {
  return z.string().transform((text, context) => {
    const {data, error} = schema.safeParse(text);
    if (!error) return data;
    const isBlocked = error.issues[0]?.message === BLOCKED_TEXT_MESSAGE;
    context.addIssue(isBlocked ? messages.blocked : messages.length);
    return z.NEVER;
  });
}

export function createNameFieldSchema(t: TFunction<'groups'>) {
  return createTextFieldSchema(groupNameSchema, {
    blocked: t('form.blocked'),
    length: t('form.nameLength', GROUP_NAME_LIMITS),
  });
}

export function createNoteFieldSchema(t: TFunction<'groups'>) {
  return createTextFieldSchema(groupNoteSchema, {
    blocked: t('form.blocked'),
    length: t('form.noteLength', GROUP_NOTE_LIMITS),
  });
}

export interface ScheduleValue {
  plan: FastPlan;
  /** Lent ignores it. It is kept, so that choosing another plan restores it. */
  chosenDate: LocalDate;
}

/** Keeps the group's `current` plan, and its date while that is valid. The default date is tomorrow. */
export function getInitialSchedule(
  today: LocalDate,
  current?: GroupSchedule,
): ScheduleValue {
  const plan = (current && findPlan(current.planId)) ?? getPlan('daniel-7');
  return current && !findStartDateError(plan, current.startDate, today)
    ? {plan, chosenDate: current.startDate}
    : {plan, chosenDate: addLocalDays(today, 1)};
}

/** Outputs the `planId` and `startDate` of a request. */
export function createScheduleFieldSchema(
  t: TFunction<'groups'>,
  today: LocalDate,
) {
  return z.custom<ScheduleValue>().transform(({plan, chosenDate}, context) => {
    const startDate = getStartDate(plan, chosenDate, today);
    const error = findStartDateError(plan, startDate, today);
    if (error) context.addIssue(t(`form.${error}`));
    return {planId: plan.id, startDate};
  });
}
