import {z} from 'zod';

import {defineSetting} from '@/lib/settings/setting';

export const ONBOARDING_SETTING = defineSetting(
  'device',
  'isOnboarded',
  z.boolean(),
  false,
);
