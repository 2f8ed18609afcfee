import type {ReactNode} from 'react';

import type {Fast} from '../types';

/** The part of the start sheet that another feature supplies through the route. */
export interface StartExtension {
  /** The last row of the options card. `preview` is the fast as the form now describes it. */
  renderOptionRow(preview: Fast): ReactNode;
  /** Goes above the start button. */
  renderFields(): ReactNode;
  hasUnsavedText: boolean;
  /** Runs when the sheet closes, so that discarded text does not return with the next one. */
  reset?(): void;
  /** Runs just before the fast is stored. Null keeps the sheet open, for an error in the fields. */
  prepare(): Promise<Pick<Fast, 'isShared' | 'feedMessage' | 'userId'> | null>;
}
