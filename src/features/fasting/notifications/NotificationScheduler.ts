import {Mutex} from 'async-mutex';

import type {LocalNotification, PushService} from '@/services/types';

/** Makes the system's pending notifications match a list, one list at a time. */
export class NotificationScheduler {
  private readonly mutex = new Mutex();
  /** The JSON of each pending notification by id. Null at launch and after a failure. */
  private pendingJsonById: Map<string, string> | null = null;

  constructor(private readonly pushService: PushService) {}

  /** Sends only the difference, so that the app's suspension cannot interrupt a full rewrite. */
  applyNotifications(notifications: LocalNotification[]): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const isGranted = (await this.pushService.permission()) === 'granted';
      const allowedNotifications = isGranted ? notifications : [];
      const nextJsonById = new Map(
        allowedNotifications.map(notification => [
          notification.id,
          JSON.stringify(notification),
        ]),
      );
      const previousJsonById = this.pendingJsonById;
      this.pendingJsonById = null;

      if (!previousJsonById) await this.pushService.cancelAll();
      for (const [id, json] of previousJsonById ?? []) {
        if (nextJsonById.get(id) !== json) await this.pushService.cancel(id);
      }
      for (const notification of allowedNotifications) {
        const {id} = notification;
        if (previousJsonById?.get(id) !== nextJsonById.get(id)) {
          await this.pushService.schedule(notification);
        }
      }
      this.pendingJsonById = nextJsonById;
    });
  }
}
