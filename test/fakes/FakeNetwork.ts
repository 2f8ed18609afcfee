import type {Network} from '@/services/types';

export class FakeNetwork implements Network {
  isOnline = true;
  private listeners = new Set<(isOnline: boolean) => void>();

  subscribe = (listener: (isOnline: boolean) => void) => {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => void this.listeners.delete(listener);
  };

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    this.listeners.forEach(listener => listener(isOnline));
  }
}
