import { createStore } from 'zustand/vanilla';

import { hasErrorCode, RequestError } from '@/api/client';
import { describeError } from '@/api/error-messages';
import { type Backoff, getRetryDelayMs } from '@/api/retries';
import type { KeyValueStore, StorageWrites } from '@/platform/storage/types';

export interface OutboxEntry<Payload = unknown> {
  /** Enqueuing an existing `id` replaces that entry. */
  id: string;
  /** Selects the handler. */
  kind: string;
  /** Entries of one queue are sent in order. Queues do not wait for each other, except for `PRIORITY_QUEUE_NAME`. */
  queueName: string;
  sequence: number;
  payload: Payload;
  /** Set on a dead letter: an entry that the server refused for good. It blocks nothing. */
  failureMessage?: string;
}

export interface OutboxHandler<Payload> {
  /** Must be idempotent. The returned writes are committed atomically with the entry's removal. */
  sendEntry(entry: OutboxEntry<Payload>): Promise<StorageWrites | void>;
  /**
   * Runs after a permanent 4xx. A string, such as "Your SOS was not sent.", dead-letters the entry and is shown to the
   * user with the cause. Any other result removes the entry, as after `sendEntry`.
   */
  handleRejection(
    entry: OutboxEntry<Payload>,
    error: RequestError,
  ): Promise<StorageWrites | string | void> | string | void;
}

/** No other queue starts a request while this one has a request in flight. */
export const PRIORITY_QUEUE_NAME = 'alerts';

const KEY_PREFIX = 'outbox/';
const PRIORITY_BACKOFF: Backoff = { initialDelayMs: 1000, maxDelayMs: 3000 };

interface QueueState {
  activeFlush?: Promise<void>;
  /** Set when a flush is requested during another one. */
  isFlushRequested?: boolean;
  failureCount: number;
  retryTimer?: ReturnType<typeof setTimeout>;
  /** True while `retryTimer` waits out a 429's `Retry-After`, which a reconnection must not shorten. */
  isThrottled?: boolean;
}

/** The account's persisted write queue. Browser tabs share it, and one at a time sends from each queue. */
export class Outbox {
  /** In `sequence` order, dead letters included. */
  readonly store = createStore<{ entries: OutboxEntry[] }>(() => ({ entries: [] }));
  private readonly handlers = new Map<string, OutboxHandler<never>>();
  private readonly queues = new Map<string, QueueState>();
  private isRunning = false;

  constructor(private readonly storage: KeyValueStore) {}

  registerHandler<Payload>(kind: string, handler: OutboxHandler<Payload>): void {
    this.handlers.set(kind, handler);
  }

  async loadEntries(): Promise<OutboxEntry[]> {
    const entries = await this.storage.listValues<OutboxEntry>(KEY_PREFIX);
    entries.sort((first, second) => first.sequence - second.sequence);
    this.store.setState({ entries });
    return entries;
  }

  startSending(): void {
    this.isRunning = true;
    this.storage.subscribeToExternalWrites(KEY_PREFIX, () => void this.loadEntries().then(() => this.flushQueues()));
    void this.flushQueues();
  }

  stopSending(): void {
    this.isRunning = false;
    for (const { retryTimer } of this.queues.values()) clearTimeout(retryTimer);
  }

  /** Stores `entry` atomically with `writes`, then starts sending. Resolves once it is stored. */
  async enqueueEntry<Payload>(
    entry: Omit<OutboxEntry<Payload>, 'sequence'>,
    writes: StorageWrites = {},
  ): Promise<void> {
    await this.updateEntries((entries) => {
      // The time keeps `sequence` unique for an `id` that is removed and enqueued again during its request.
      const sequence = Math.max(Date.now(), (entries.at(-1)?.sequence ?? 0) + 1);
      return { ...writes, [KEY_PREFIX + entry.id]: { ...entry, sequence } };
    });
    void this.flushQueue(entry.queueName);
  }

  removeEntries(predicate: (entry: OutboxEntry) => boolean): Promise<void> {
    return this.updateEntries((entries) =>
      Object.fromEntries(entries.filter(predicate).map(({ id }) => [KEY_PREFIX + id, undefined])),
    );
  }

  /** Omits dead letters. */
  listPendingEntries<Payload>(predicate: (entry: OutboxEntry) => boolean): OutboxEntry<Payload>[] {
    return this.store
      .getState()
      .entries.filter((entry): entry is OutboxEntry<Payload> => !entry.failureMessage && predicate(entry));
  }

  /** Attempts every queue now. Resolves when each is empty or waits for a retry. */
  async flushQueues(): Promise<void> {
    const queueNames = new Set([
      PRIORITY_QUEUE_NAME,
      ...this.store.getState().entries.map(({ queueName }) => queueName),
    ]);
    await Promise.all([...queueNames].map((queueName) => this.flushQueue(queueName)));
  }

  flushQueue(queueName: string): Promise<void> {
    const queue = this.queues.get(queueName) ?? { failureCount: 0 };
    this.queues.set(queueName, queue);
    queue.isFlushRequested = true;
    queue.activeFlush ??= this.runFlush(queueName, queue);
    return queue.activeFlush;
  }

  private async runFlush(queueName: string, queue: QueueState): Promise<void> {
    // Yields first, so that `activeFlush` is assigned before it is cleared.
    await Promise.resolve();
    while (this.isRunning && queue.isFlushRequested && !queue.isThrottled) {
      queue.isFlushRequested = false;
      clearTimeout(queue.retryTimer);
      try {
        if (queueName !== PRIORITY_QUEUE_NAME) await this.queues.get(PRIORITY_QUEUE_NAME)?.activeFlush;
        const hasSent = await this.storage.runExclusive(KEY_PREFIX + queueName, () => this.sendNextEntry(queueName));
        queue.isFlushRequested ||= hasSent;
        queue.failureCount = 0;
      } catch (error) {
        if (this.isRunning) this.scheduleRetry(queueName, queue, error);
      }
    }
    queue.activeFlush = undefined;
  }

  private scheduleRetry(queueName: string, queue: QueueState, error: unknown): void {
    if (!(error instanceof RequestError)) console.error(`outbox queueName=${queueName} failed`, error);
    const backoff = queueName === PRIORITY_QUEUE_NAME ? PRIORITY_BACKOFF : undefined;
    const delayMs = getRetryDelayMs(error, queue.failureCount++, backoff);
    queue.isThrottled = hasErrorCode(error, 'rate_limited');
    queue.retryTimer = setTimeout(() => {
      queue.isThrottled = false;
      void this.flushQueue(queueName);
    }, delayMs);
  }

  /** Returns false if the queue is empty. */
  private async sendNextEntry(queueName: string): Promise<boolean> {
    const entries = await this.loadEntries();
    const entry = entries.find((candidate) => candidate.queueName === queueName && !candidate.failureMessage);
    if (!entry || !this.isRunning) return false;

    const handler = this.handlers.get(entry.kind) as OutboxHandler<unknown>;
    let writes: StorageWrites | void;
    let deadLetter: OutboxEntry | undefined;
    try {
      writes = await handler.sendEntry(entry);
    } catch (error) {
      if (!(error instanceof RequestError && error.isPermanent)) throw error;
      const result = await handler.handleRejection(entry, error);
      if (typeof result === 'string') deadLetter = { ...entry, failureMessage: `${result} ${describeError(error)}` };
      else writes = result;
    }
    await this.updateEntries((currentEntries) => {
      const isUnchanged = currentEntries.some(({ id, sequence }) => id === entry.id && sequence === entry.sequence);
      return { ...writes, ...(isUnchanged && { [KEY_PREFIX + entry.id]: deadLetter }) };
    });
    return true;
  }

  private updateEntries(computeWrites: (entries: OutboxEntry[]) => StorageWrites): Promise<void> {
    return this.storage.runExclusive(KEY_PREFIX, async () => {
      await this.storage.writeValues(computeWrites(await this.loadEntries()));
      await this.loadEntries();
    });
  }
}
