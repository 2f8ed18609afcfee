import type {IconName} from '@/components/Icon';
import type {Tone} from '@/styles/themes';

import type {Practice} from '../data/yearActivity';

export const PRACTICE_APPEARANCE: Record<
  Practice,
  {icon: IconName; tone: Tone}
> = {
  fasting: {icon: 'flame', tone: 'amber'},
  reading: {icon: 'book', tone: 'sky'},
  journaling: {icon: 'create', tone: 'emerald'},
};
