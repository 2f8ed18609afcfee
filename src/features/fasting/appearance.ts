import type {IconName} from '@/components/Icon';
import type {PlanId} from '@/content/plans/types';
import type {Tone} from '@/styles/themes';

import type {Mood} from './types';

interface Appearance {
  icon: IconName;
  tone: Tone;
}

export const PLAN_APPEARANCE: Record<PlanId, Appearance> = {
  'first-fast': {icon: 'sunny', tone: 'amber'},
  'daniel-7': {icon: 'leaf', tone: 'emerald'},
  'water-3': {icon: 'water', tone: 'sky'},
  'esther-3': {icon: 'diamond', tone: 'rose'},
  'daylight-7': {icon: 'partly-sunny', tone: 'amber'},
  'daniel-21': {icon: 'nutrition', tone: 'emerald'},
  'psalms-21': {icon: 'musical-notes', tone: 'sky'},
  'wilderness-40': {icon: 'trail-sign', tone: 'primary'},
  lent: {icon: 'flower', tone: 'rose'},
};

export const MOOD_APPEARANCE: Record<Mood, Appearance> = {
  1: {icon: 'rainy', tone: 'rose'},
  2: {icon: 'cloudy', tone: 'primary'},
  3: {icon: 'partly-sunny', tone: 'sky'},
  4: {icon: 'sunny', tone: 'emerald'},
  5: {icon: 'sparkles', tone: 'amber'},
};
