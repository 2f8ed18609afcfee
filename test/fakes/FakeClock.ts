import type {Clock} from '@/services/types';

/** Stays frozen until a test moves it. */
export class FakeClock implements Clock {
  private listeners = new Set<() => void>();

  constructor(
    private now: number,
    private timeZone: string,
  ) {}

  getNow = () => this.now;

  getTimeZone = () => this.timeZone;

  subscribe = (listener: () => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  advance(durationMs: number) {
    this.setNow(this.now + durationMs);
  }

  setNow(now: number) {
    this.now = now;
    this.listeners.forEach(listener => listener());
  }

  setTimeZone(timeZone: string) {
    this.timeZone = timeZone;
    this.listeners.forEach(listener => listener());
  }
}
