import type {LocalNotification, PushService} from '@/services/types';

export interface RecordingPushService extends PushService {
  listPending(): LocalNotification[];
  emitTap(href: string): void;
}

/** Records the schedule and shows nothing. */
export function createRecordingPushService(): RecordingPushService {
  const pending = new Map<string, LocalNotification>();
  const listeners = new Set<(href: string) => void>();
  return {
    schedule: async notification =>
      void pending.set(notification.id, notification),
    cancel: async id => void pending.delete(id),
    cancelAll: async () => pending.clear(),
    permission: async () => 'granted',
    subscribeToTaps(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    listPending: () => [...pending.values()],
    emitTap: href => listeners.forEach(listener => listener(href)),
  };
}
