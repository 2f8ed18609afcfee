import type {IconName} from '@/components/Icon';
import type {PlanId} from '@/content/plans/types';
import type {Tone} from '@/styles/themes';

import type {Mood} from './types';

interface Appearance {
  icon: IconName;
  tone: Tone;
}

export const PLAN_APPEARANCE: Record<PlanId, Appearance> = {
  'first-fast': {icon: 'sunny-outline', tone: 'amber'},
  'daniel-7': {icon: 'leaf-outline', tone: 'emerald'},
  'water-3': {icon: 'water-outline', tone: 'sky'},
  'esther-3': {icon: 'star-outline', tone: 'rose'},
  'daylight-7': {icon: 'partly-sunny-outline', tone: 'amber'},
  'daniel-21': {icon: 'nutrition-outline', tone: 'emerald'},
  'psalms-21': {icon: 'musical-notes-outline', tone: 'sky'},
  'wilderness-40': {icon: 'trail-sign-outline', tone: 'primary'},
  lent: {icon: 'flower-outline', tone: 'rose'},
};

export const MOOD_APPEARANCE: Record<Mood, Appearance> = {
  1: {icon: 'rainy-outline', tone: 'rose'},
  2: {icon: 'cloudy-outline', tone: 'primary'},
  3: {icon: 'partly-sunny-outline', tone: 'sky'},
  4: {icon: 'sunny-outline', tone: 'emerald'},
  5: {icon: 'sparkles-outline', tone: 'amber'},
};
