import PQueue from 'p-queue';

import type { KeyValueStore } from './types';

/** Returns `runExclusive` for a store that only this process uses. */
export function createProcessLocks(): KeyValueStore['runExclusive'] {
  const queueByLockName = new Map<string, PQueue>();
  return (lockName, task) => {
    if (!queueByLockName.has(lockName)) queueByLockName.set(lockName, new PQueue({ concurrency: 1 }));
    return queueByLockName.get(lockName)!.add(task);
  };
}
