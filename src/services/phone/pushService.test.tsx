import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import {Platform} from 'react-native';

import {createPushService} from './pushService';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {HIGH: 6},
  SchedulableTriggerInputTypes: {DATE: 'date'},
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const NOW = Date.UTC(2027, 0, 10);
const NOTIFICATION = {
  id: 'day-2',
  fireAt: NOW + 60_000,
  title: 'Day 2',
  body: 'Daniel 10',
  href: '/fast',
};

let pushService;

beforeEach(async () => {
  jest.resetAllMocks();
  jest.spyOn(Date, 'now').mockReturnValue(NOW);
  const storage = new Map();
  AsyncStorage.getItem.mockImplementation(
    async key => storage.get(key) ?? null,
  );
  AsyncStorage.setItem.mockImplementation(async (key, value) =>
    storage.set(key, value),
  );
  pushService = createPushService();
});

it('shows a notification that arrives in the foreground', async () => {
  const [handler] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
  });
});

it('schedules a date trigger that carries href', async () => {
  await pushService.schedule(NOTIFICATION);
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'day-2',
    content: {
      title: 'Day 2',
      body: 'Daniel 10',
      sound: true,
      data: {href: '/fast'},
    },
    trigger: {type: 'date', date: NOTIFICATION.fireAt, channelId: 'reminders'},
  });
});

it('moves a fireAt that has just passed into the future', async () => {
  await pushService.schedule({...NOTIFICATION, fireAt: NOW - 1});
  const [{trigger}] = Notifications.scheduleNotificationAsync.mock.lastCall;
  expect(trigger.date).toBeGreaterThan(NOW + 1000);
});

it('cancels one notification by id', async () => {
  await pushService.cancel('day-2');
  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith(
    'day-2',
  );
});

it('cancels all notifications', async () => {
  await pushService.cancelAll();
  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
});

describe('permission', () => {
  const REQUESTABLE = {status: 'denied', canAskAgain: true};

  it.each([
    ['granted', {status: 'granted', canAskAgain: true}],
    ['undetermined', {status: 'undetermined', canAskAgain: true}],
    ['undetermined', REQUESTABLE],
    ['denied', {status: 'denied', canAskAgain: false}],
  ])('returns %s for %j without a prompt', async (expected, response) => {
    Notifications.getPermissionsAsync.mockResolvedValue(response);
    expect(await pushService.permission()).toBe(expected);
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  it('returns the answer to the prompt', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue(REQUESTABLE);
    Notifications.requestPermissionsAsync.mockResolvedValue({
      status: 'granted',
    });
    expect(await pushService.permission({shouldRequest: true})).toBe('granted');
  });

  it('stays denied after one refusal, although Android can ask again', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue(REQUESTABLE);
    Notifications.requestPermissionsAsync.mockResolvedValue(REQUESTABLE);
    await pushService.permission({shouldRequest: true});
    expect(await createPushService().permission()).toBe('denied');
  });

  it('creates the channel before the prompt, on Android only', async () => {
    let channelCount;
    Notifications.getPermissionsAsync.mockResolvedValue(REQUESTABLE);
    Notifications.requestPermissionsAsync.mockImplementation(async () => {
      channelCount =
        Notifications.setNotificationChannelAsync.mock.calls.length;
      return REQUESTABLE;
    });
    await pushService.permission({shouldRequest: true});
    expect(channelCount).toBe(Platform.OS === 'android' ? 1 : 0);
  });
});

describe('subscribeToTaps', () => {
  const listener = jest.fn();

  function createResponse(href, date = NOW) {
    return {
      notification: {
        date,
        request: {identifier: 'day-2', content: {data: {href}}},
      },
    };
  }

  function emitResponse(response) {
    Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](
      response,
    );
  }

  it('delivers the tap that launched the app', () => {
    Notifications.getLastNotificationResponse.mockReturnValue(
      createResponse('/fast'),
    );
    pushService.subscribeToTaps(listener);
    expect(listener.mock.calls).toEqual([['/fast']]);
  });

  it('delivers the launch tap once when it also arrives as an event', () => {
    Notifications.getLastNotificationResponse.mockReturnValue(
      createResponse('/fast'),
    );
    pushService.subscribeToTaps(listener);
    emitResponse(createResponse('/fast'));
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('delivers a later notification that reuses an id', () => {
    pushService.subscribeToTaps(listener);
    emitResponse(createResponse('/fast'));
    emitResponse(createResponse('/bible?ref=Dan.10', NOW + 1));
    expect(listener.mock.calls).toEqual([['/fast'], ['/bible?ref=Dan.10']]);
  });

  it.each([
    'https://example.com',
    '//example.com',
    '/\\example.com',
    undefined,
  ])('ignores href %s', href => {
    pushService.subscribeToTaps(listener);
    emitResponse(createResponse(href));
    expect(listener).not.toHaveBeenCalled();
  });
});
