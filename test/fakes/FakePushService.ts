import type {
  LocalNotification,
  PushPermission,
  PushService,
} from '@/services/types';

// iOS silently drops notifications beyond this count.
const MAX_PENDING_COUNT = 64;

export class FakePushService implements PushService {
  /** The calls of `schedule`, `cancel` and `cancelAll`, in order. */
  calls: {method: string; argument?: LocalNotification | string}[] = [];
  pending: LocalNotification[] = [];
  /** How many times the system prompt was shown. */
  promptCount = 0;
  /** The user's answer to the system prompt. */
  promptResult: PushPermission = 'granted';
  private currentPermission: PushPermission = 'granted';
  private listeners = new Set<(href: string) => void>();
  private launchHref: string | null = null;

  schedule = async (notification: LocalNotification) => {
    this.calls.push({method: 'schedule', argument: notification});
    const others = this.pending.filter(({id}) => id !== notification.id);
    if (others.length >= MAX_PENDING_COUNT) {
      throw new Error(
        `pending.length must be <= ${MAX_PENDING_COUNT}, received ${others.length + 1}`,
      );
    }
    this.pending = [...others, notification];
  };

  cancel = async (id: string) => {
    this.calls.push({method: 'cancel', argument: id});
    this.pending = this.pending.filter(notification => notification.id !== id);
  };

  cancelAll = async () => {
    this.calls.push({method: 'cancelAll'});
    this.pending = [];
  };

  permission = async (options?: {shouldRequest: boolean}) => {
    if (options?.shouldRequest && this.currentPermission === 'undetermined') {
      this.promptCount += 1;
      this.currentPermission = this.promptResult;
    }
    return this.currentPermission;
  };

  subscribeToTaps = (listener: (href: string) => void) => {
    this.listeners.add(listener);
    if (this.launchHref !== null) {
      listener(this.launchHref);
      this.launchHref = null;
    }
    return () => void this.listeners.delete(listener);
  };

  setPermission(permission: PushPermission) {
    this.currentPermission = permission;
  }

  /** A tap before the first subscription simulates a cold start. */
  tap(href: string) {
    if (this.listeners.size === 0) {
      this.launchHref = href;
    }
    this.listeners.forEach(listener => listener(href));
  }
}
