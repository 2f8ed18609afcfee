import type {IconName} from '@/components/Icon';
import type {Tone} from '@/styles/themes';

import type {EntryType} from './data/entry';

export const TYPE_APPEARANCE: Record<EntryType, {icon: IconName; tone: Tone}> =
  {
    prayer: {icon: 'heart', tone: 'primary'},
    reflection: {icon: 'bulb', tone: 'amber'},
    answered: {icon: 'checkmark-circle', tone: 'emerald'},
  };
