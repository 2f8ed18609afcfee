import {zodResolver} from '@hookform/resolvers/zod';
import type {TFunction} from 'i18next';
import {useForm, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {createTextSchema} from '@contracts/text';

import {localTimeSchema} from '../data/rows';
import {getEatingWindowMs} from '../eatingWindow';
import {
  INTENTION_LIMITS,
  MIN_EATING_WINDOW_MS,
  NON_FOOD_SUBJECT_LIMITS,
} from '../limits';
import type {EatingWindow} from '../types';

function createEatingWindowSchema(t: TFunction<'fasting'>) {
  return z
    .object({start: localTimeSchema, end: localTimeSchema})
    .refine(
      window => getEatingWindowMs(window) >= MIN_EATING_WINDOW_MS,
      t('eatingWindow.tooShort'),
    )
    .nullable();
}

/** A number is the epoch ms of a preset choice. */
const startChoiceSchema = z.union([z.enum(['now', 'custom']), z.number()]);

/** Returns undefined for "now", which the repository resolves when it stores the fast. */
export function getChosenStartAt(
  startChoice: z.infer<typeof startChoiceSchema>,
  customStartAt: number,
): number | undefined {
  if (startChoice === 'now') return undefined;
  return startChoice === 'custom' ? customStartAt : startChoice;
}

/** Validates only the fields that the sheet shows, and outputs the options of `startFast`. */
function createStartFormSchema(t: TFunction<'fasting'>) {
  const sharedFields = {
    startChoice: startChoiceSchema,
    customStartAt: z.number(),
    intention: createTextSchema(INTENTION_LIMITS),
  };
  const foodSchema = z.object({
    ...sharedFields,
    isNonFood: z.literal(false),
    eatingWindow: createEatingWindowSchema(t),
    nonFoodSubject: z.string(),
  });
  const nonFoodSchema = z.object({
    ...sharedFields,
    isNonFood: z.literal(true),
    eatingWindow: z.custom<EatingWindow | null>(),
    nonFoodSubject: createTextSchema(NON_FOOD_SUBJECT_LIMITS).refine(
      subject => subject !== '',
      t('start.subjectRequired'),
    ),
  });
  return z
    .discriminatedUnion('isNonFood', [foodSchema, nonFoodSchema])
    .transform(values => ({
      startAt: getChosenStartAt(values.startChoice, values.customStartAt),
      intention: values.intention,
      eatingWindow: values.isNonFood ? null : values.eatingWindow,
      nonFoodSubject: values.isNonFood ? values.nonFoodSubject : null,
    }));
}

type StartFormSchema = ReturnType<typeof createStartFormSchema>;
export type StartFormValues = z.input<StartFormSchema>;
export type StartFormOutput = z.output<StartFormSchema>;
export type StartFormControl = Control<
  StartFormValues,
  unknown,
  StartFormOutput
>;

export function useStartForm(
  initialStart: Pick<StartFormValues, 'startChoice' | 'customStartAt'>,
) {
  const {t} = useTranslation('fasting');
  return useForm<StartFormValues, unknown, StartFormOutput>({
    resolver: zodResolver(createStartFormSchema(t)),
    defaultValues: {
      ...initialStart,
      eatingWindow: null,
      isNonFood: false,
      nonFoodSubject: '',
      intention: '',
    },
  });
}
