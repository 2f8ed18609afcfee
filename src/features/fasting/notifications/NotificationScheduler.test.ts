import {FakePushService} from '@test/fakes/FakePushService';

import {NotificationScheduler} from './NotificationScheduler';

const [first, second] = [1, 2].map(fireAt => ({
  id: `id-${fireAt}`,
  fireAt,
  title: 'Title',
  body: 'Body',
  href: '/',
}));

let pushService;
let scheduler;

beforeEach(() => {
  pushService = new FakePushService();
  scheduler = new NotificationScheduler(pushService);
});

it('replaces what an earlier launch scheduled', async () => {
  await pushService.schedule(first);
  await scheduler.applyNotifications([second]);
  expect(pushService.pending).toEqual([second]);
});

it('makes no call for an unchanged list', async () => {
  await scheduler.applyNotifications([first]);
  pushService.calls = [];
  await scheduler.applyNotifications([{...first}]);
  expect(pushService.calls).toEqual([]);
});

it('ends with the last of several concurrent lists', async () => {
  await Promise.all([
    scheduler.applyNotifications([first, second]),
    scheduler.applyNotifications([second]),
  ]);
  expect(pushService.pending).toEqual([second]);
});

it('never calls schedule while permission is denied', async () => {
  pushService.setPermission('denied');
  await scheduler.applyNotifications([first]);
  expect(pushService.calls).toEqual([{method: 'cancelAll'}]);
});

it('rewrites the whole list after a failure', async () => {
  jest
    .spyOn(pushService, 'schedule')
    .mockRejectedValueOnce(new Error('schedule failed'));
  await expect(scheduler.applyNotifications([first, second])).rejects.toThrow(
    'schedule failed',
  );
  await scheduler.applyNotifications([first, second]);
  expect(pushService.pending).toEqual([first, second]);
});
