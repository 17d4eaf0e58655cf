import PQueue from 'p-queue';

import { defineServerState, type ServerContext } from '../context';
import { ApiError } from '../errors';

const RETRY_AFTER_SEC = 2;

interface WorkQueueOptions {
  name: string;
  concurrency: number;
  maxWaitingCount: number;
}

type TaskRunner = <Result>(context: ServerContext, task: () => Promise<Result>) => Promise<Result>;

/** Declares a queue that refuses a task with `service_unavailable` when it is full. */
export function defineWorkQueue({ name, concurrency, maxWaitingCount }: WorkQueueOptions): TaskRunner {
  const getQueue = defineServerState((context) => {
    const queue = new PQueue({ concurrency });
    context.addShutdownHandler(() => queue.onIdle());
    return queue;
  });
  return async (context, task) => {
    const queue = getQueue(context);
    if (queue.size >= maxWaitingCount)
      throw new ApiError(
        'service_unavailable',
        `queue ${name} is full: maxWaitingCount=${maxWaitingCount}`,
        RETRY_AFTER_SEC,
      );
    return queue.add(task);
  };
}
