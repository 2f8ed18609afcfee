import type {ReactNode} from 'react';

import type {FastPlan} from '@/content/plans/types';

import type {Fast} from '../types';

/** The part of the start sheet that another feature supplies through the route. */
export interface StartExtension {
  renderFields(plan: FastPlan): ReactNode;
  hasUnsavedText: boolean;
  /** Runs when the sheet closes, so that discarded text does not return with the next one. */
  reset?(): void;
  /** Runs just before the fast is stored. Null keeps the sheet open, for an error in the fields. */
  prepare(): Promise<Pick<Fast, 'isShared' | 'feedMessage' | 'userId'> | null>;
}
