import {Mutex} from 'async-mutex';
import {createStore} from 'zustand/vanilla';

import {
  actionSchema,
  isOutcomeOfType,
  type Action,
  type ActionOutcome,
  type ActionResponse,
  type ActionResult,
  type ActionType,
} from './actions';
import {getBackoffDelayMs} from './backoff';
import {readQueue, writeQueue, type QueueEntry} from './queueStorage';
import {rebaseEntries} from './rebaseEntries';
import {
  findNextEntry,
  isStalled,
  listCategoryFailures,
  type Failure,
} from './sendOrder';
import {ServerError, toServerError} from './serverError';

export const MAX_QUEUE_LENGTH = 200;

interface EnqueueOptions {
  /** For desired state: the action removes a queued one with this key, and joins the end. */
  key?: string;
}

/** `pending` means that the action stays queued, or that a newer one replaced it. */
type SubmitResult<Type extends ActionType> =
  ActionResult<Type> | {status: 'pending'};

type Send = (action: Action) => Promise<ActionResponse<ActionType>>;
/** Receives null when the wait ends without an outcome. */
type Waiter = (outcome: ActionOutcome | null) => void;

/** One user's unsent actions. It stores each before sending it, and sends one at a time. */
export class ActionQueue {
  /** The stored entries, including the one in flight. */
  readonly store = createStore<QueueEntry[]>(() => []);
  private readonly storageMutex = new Mutex();
  private readonly waiters = new Map<QueueEntry, Waiter>();
  private readonly listeners = new Set<(outcome: ActionOutcome) => void>();
  private isLoaded = false;
  private isRunning = false;
  private isFlushing = false;
  private retryCount = 0;
  private retryTimeoutId: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly userId: string,
    private readonly send: Send,
  ) {}

  /** Starts sending, without waiting for an earlier backoff. */
  start(): void {
    this.isRunning = true;
    this.retryCount = 0;
    void this.flush();
  }

  /** Stops sending. An action in flight stays stored and is repeated after `start`. */
  stop(): void {
    this.isRunning = false;
    clearTimeout(this.retryTimeoutId);
    this.releaseWaiters();
  }

  /** Reads the stored entries into `store`, once. */
  load(): Promise<void> {
    return this.storageMutex.runExclusive(async () => {
      if (!this.isLoaded) {
        this.store.setState(await readQueue(this.userId), true);
        this.isLoaded = true;
      }
    });
  }

  /** Resolves once `action` is stored. Rejects when it cannot be, as with `queue_full`. */
  async enqueue(action: Action, options?: EnqueueOptions): Promise<void> {
    await this.append(action, options);
    void this.flush();
  }

  /** Like `enqueue`, then waits for the result: through contention, but not through an outage. */
  async submit<Type extends ActionType>(
    action: Action<Type> & {type: Type},
    options?: EnqueueOptions,
  ): Promise<SubmitResult<Type>> {
    const entry = await this.append(action, options);
    if (!this.isRunning) {
      return {status: 'pending'};
    }
    return new Promise(resolve => {
      this.waiters.set(entry, outcome =>
        resolve(
          outcome && isOutcomeOfType<Type>(outcome, action.type)
            ? outcome.result
            : {status: 'pending'},
        ),
      );
      void this.flush();
    });
  }

  /** Calls `listener` at least once for each sent or refused action. */
  subscribeToOutcomes(listener: (outcome: ActionOutcome) => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  private async append(action: unknown, {key}: EnqueueOptions = {}) {
    const entry = {key: key ?? null, action: actionSchema.parse(action)};
    await this.updateEntries(entries => {
      const keptEntries = entries.filter(queued => queued.key !== key);
      if (keptEntries.length >= MAX_QUEUE_LENGTH) {
        throw new ServerError('queue_full');
      }
      return [...keptEntries, entry];
    });
    return entry;
  }

  private async updateEntries(update: (entries: QueueEntry[]) => QueueEntry[]) {
    await this.load();
    await this.storageMutex.runExclusive(async () => {
      const entries = update(this.store.getState());
      await writeQueue(this.userId, entries);
      this.store.setState(entries, true);
      this.releaseWaiters(queued => !entries.includes(queued));
    });
  }

  private async flush(): Promise<void> {
    if (this.isFlushing) {
      return;
    }
    this.isFlushing = true;
    clearTimeout(this.retryTimeoutId);
    const failures: Failure[] = [];
    try {
      await this.load();
      let entry = findNextEntry(this.store.getState(), failures);
      while (entry && this.isRunning) {
        await this.attemptEntry(entry, failures);
        entry = findNextEntry(this.store.getState(), failures);
      }
      if (failures.length === 0) {
        this.retryCount = 0;
        return;
      }
      this.releaseWaiters(
        queued =>
          isStalled(queued) ||
          listCategoryFailures(queued, failures).at(-1)?.reason !==
            'contention',
      );
      this.scheduleRetry();
    } catch {
      // `load` failed, so there are no entries and no waiters yet.
      this.scheduleRetry();
    } finally {
      this.isFlushing = false;
    }
  }

  private async attemptEntry(entry: QueueEntry, failures: Failure[]) {
    try {
      await this.processEntry(entry);
    } catch (error) {
      const {reason} = toServerError(error);
      failures.push({entry, reason});
      // Otherwise a form would wait through one timeout per category.
      if (reason === 'timeout') {
        this.releaseWaiters();
      }
      if (!isStalled(entry)) {
        // In place, because `waiters` and `failures` hold the entry. An unstored count only delays the stall.
        entry.failureCount = (entry.failureCount ?? 0) + 1;
        await this.updateEntries(entries => entries).catch(() => undefined);
      }
    }
  }

  /** Throws when `entry` must be retried. */
  private async processEntry(entry: QueueEntry): Promise<void> {
    const result = await this.requestResult(entry.action);
    if (!this.isRunning) {
      return;
    }
    // Reporting before removal means that a crash repeats an outcome instead of losing it.
    const waiter = this.waiters.get(entry);
    const outcome = {action: entry.action, result, isAwaited: !!waiter};
    this.waiters.delete(entry);
    waiter?.(outcome);
    this.listeners.forEach(listener => listener(outcome));
    await this.updateEntries(entries => {
      const index = entries.indexOf(entry);
      // A newer action with the same key may have removed `entry` in flight.
      return index === -1
        ? entries
        : [
            ...rebaseEntries(entries.slice(0, index), outcome),
            ...entries.slice(index + 1),
          ];
    });
  }

  private async requestResult(
    action: Action,
  ): Promise<ActionResult<ActionType>> {
    try {
      return {status: 'sent', response: await this.send(action)};
    } catch (error) {
      const {isRetryable, reason} = toServerError(error);
      if (isRetryable) {
        throw error;
      }
      return {status: 'refused', reason};
    }
  }

  private scheduleRetry(): void {
    if (this.isRunning) {
      this.retryTimeoutId = setTimeout(
        () => void this.flush(),
        getBackoffDelayMs(this.retryCount++),
      );
    }
  }

  private releaseWaiters(shouldRelease = (_entry: QueueEntry) => true): void {
    for (const [entry, waiter] of this.waiters) {
      if (shouldRelease(entry)) {
        this.waiters.delete(entry);
        waiter(null);
      }
    }
  }
}
