import { RequestError } from './client';

export interface Backoff {
  initialDelayMs: number;
  maxDelayMs: number;
}

const DEFAULT_BACKOFF: Backoff = { initialDelayMs: 1000, maxDelayMs: 30_000 };

/** Returns the `Retry-After` of `error`, or else a delay that doubles with each of `retryCount` earlier retries. */
export function getRetryDelayMs(error: unknown, retryCount: number, backoff = DEFAULT_BACKOFF): number {
  if (error instanceof RequestError && error.retryAfterMs) return error.retryAfterMs;
  return Math.min(backoff.maxDelayMs, backoff.initialDelayMs * 2 ** retryCount);
}

/** Resolves after `delayMs`, or as soon as `signal` aborts. */
export function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(finishWaiting, signal.aborted ? 0 : delayMs);
    signal.addEventListener('abort', finishWaiting);

    function finishWaiting(): void {
      clearTimeout(timer);
      signal.removeEventListener('abort', finishWaiting);
      resolve();
    }
  });
}
