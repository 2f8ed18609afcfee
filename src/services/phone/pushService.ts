import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import {Platform} from 'react-native';
import {z} from 'zod';

import {i18n} from '@/i18n/i18n';

import type {PushPermission, PushService} from '../types';

const CHANNEL_ID = 'reminders';
const HAS_REQUESTED_KEY = 'hasRequestedNotificationPermission';
// iOS truncates a trigger to whole seconds and throws unless the result is in the future.
const MIN_DELAY_MS = 2000;

/** `href` is a path inside the app: it has no scheme and no `//host`. */
const tapDataSchema = z.object({href: z.string().regex(/^\/(?![/\\])\S*$/)});

async function createChannel() {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: i18n.t('notificationChannelName'),
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

async function resolvePermission(
  shouldRequest: boolean,
): Promise<PushPermission> {
  // Android 13 shows no prompt until a channel exists.
  await createChannel();
  let response = await Notifications.getPermissionsAsync();
  if (shouldRequest && response.status !== 'granted' && response.canAskAgain) {
    response = await Notifications.requestPermissionsAsync();
    await AsyncStorage.setItem(HAS_REQUESTED_KEY, 'true');
  }
  if (response.status === 'granted') {
    return 'granted';
  }
  // Android 13 reports `denied` with `canAskAgain` both before the first prompt and after one refusal.
  const hasRequested = (await AsyncStorage.getItem(HAS_REQUESTED_KEY)) !== null;
  return response.canAskAgain && !hasRequested ? 'undetermined' : 'denied';
}

export function createPushService(): PushService {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  let lastTapKey: string | undefined;

  return {
    async schedule({id, fireAt, title, body, href}) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: {title, body, sound: true, data: {href}},
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: Math.max(fireAt, Date.now() + MIN_DELAY_MS),
          channelId: CHANNEL_ID,
        },
      });
    },
    cancel: id => Notifications.cancelScheduledNotificationAsync(id),
    cancelAll: () => Notifications.cancelAllScheduledNotificationsAsync(),
    permission: options => resolvePermission(options?.shouldRequest ?? false),

    subscribeToTaps(listener) {
      // The tap that launched the app can arrive both as the last response and as an event.
      function deliverTap({notification}: Notifications.NotificationResponse) {
        const tapKey = `${notification.request.identifier}:${notification.date}`;
        const {data} = tapDataSchema.safeParse(
          notification.request.content.data,
        );
        Notifications.clearLastNotificationResponse();
        if (data && tapKey !== lastTapKey) {
          lastTapKey = tapKey;
          listener(data.href);
        }
      }

      const subscription =
        Notifications.addNotificationResponseReceivedListener(deliverTap);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) {
        deliverTap(launchResponse);
      }
      return () => subscription.remove();
    },
  };
}
