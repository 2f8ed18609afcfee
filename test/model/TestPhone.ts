import {setImmediate} from 'node:timers/promises';

import {findOpenFast} from '@/features/fasting/data/fastQueries';
import {isFastRefusal} from '@/features/fasting/data/FastRefusal';
import {listNotifications} from '@/features/fasting/notifications/listNotifications';
import {NotificationScheduler} from '@/features/fasting/notifications/NotificationScheduler';
import {NOTIFICATION_SETTING} from '@/features/fasting/notifications/notificationSettings';
import {
  getDesiredPresence,
  getPresenceVersion,
} from '@/features/feed/presence/desiredPresence';
import {queuePresence} from '@/features/feed/presence/queuePresence';
import {ActionQueue} from '@/lib/server/ActionQueue';
import {FakePushService} from '@test/fakes/FakePushService';

import {INITIAL_NOW, USER_ID} from './FastModel';

/** The app's repository, scheduler, presence code and queue, wired as its hooks wire them. */
export class TestPhone {
  now = INITIAL_NOW;
  timeZone = 'UTC';
  member = {userId: USER_ID, profile: {shareInFeed: true}};
  isOnline = true;
  pushService = new FakePushService();
  /** The `syncPresence` requests that reached the server. */
  sentRequests = [];
  /** The open fast after the last write. */
  fast = null;

  constructor(database) {
    this.database = database;
    this.launch();
  }

  get fastId() {
    return this.fast?.id ?? 'missing';
  }

  /** Discards all that the app holds in memory. */
  launch() {
    this.queue?.stop();
    this.scheduler = new NotificationScheduler(this.pushService);
    this.presenceVersion = undefined;
    this.queue = new ActionQueue(USER_ID, async ({request}) => {
      this.sentRequests.push(request);
    });
    this.setOnline(this.isOnline);
  }

  setOnline(isOnline) {
    this.isOnline = isOnline;
    this.queue[isOnline ? 'start' : 'stop']();
  }

  /** Returns whether the repository accepted the write. */
  async writeFast(repositoryFunction, input) {
    const isAccepted = await this.database
      .write(transaction => repositoryFunction(transaction, input, this.now))
      .then(
        () => true,
        error => (isFastRefusal(error) ? false : Promise.reject(error)),
      );
    this.fast = await findOpenFast(this.database);
    return isAccepted;
  }

  /** Kills the app between the presence record and the queue, then launches it again. */
  async crashWhileQueueing() {
    const crash = new Error('The app was killed');
    await this.updatePresence(() => Promise.reject(crash)).catch(error => {
      if (error !== crash) throw error;
    });
    this.launch();
  }

  /** Does what `useNotificationSync` and `PresenceSync` do after a change. */
  async runObservers() {
    const {fast, member, timeZone, now} = this;
    const settings = NOTIFICATION_SETTING.defaultValue;
    // The model checks only times, so the keys stay untranslated.
    await this.scheduler.applyNotifications(
      listNotifications({fast, settings, timeZone, now}, key => key),
    );

    const version = getPresenceVersion(fast, member, now);
    if (version !== this.presenceVersion) {
      this.presenceVersion = version;
      await this.updatePresence((...args) => this.queue.enqueue(...args));
    }
    await this.queue.load();
    // Lets the queue finish sending.
    await setImmediate();
  }

  private updatePresence(enqueue) {
    const {fast, member, now} = this;
    const presence = getDesiredPresence(fast, member, now);
    return queuePresence({userId: USER_ID, presence, now, enqueue});
  }
}
