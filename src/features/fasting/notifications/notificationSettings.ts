import {z} from 'zod';

import {defineSetting} from '@/lib/settings/setting';

import {localTimeSchema} from '../data/rows';

const notificationSettingsSchema = z.object({
  isStartEnabled: z.boolean(),
  isCheckInEnabled: z.boolean(),
  checkInTime: localTimeSchema,
  isEatingWindowEnabled: z.boolean(),
  isCompletionEnabled: z.boolean(),
  isReadingEnabled: z.boolean(),
  readingTime: localTimeSchema,
});
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;

export const NOTIFICATION_SETTING = defineSetting(
  'preference',
  'notifications',
  notificationSettingsSchema,
  {
    isStartEnabled: true,
    isCheckInEnabled: true,
    checkInTime: '20:00',
    isEatingWindowEnabled: true,
    isCompletionEnabled: true,
    isReadingEnabled: false,
    readingTime: '07:00',
  },
);
