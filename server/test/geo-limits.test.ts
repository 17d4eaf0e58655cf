import { mkdtemp, readdir, rm, utimes } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect, it, onTestFinished, vi } from 'vitest';

import { DiskCache } from '../src/geo/tiles/disk-cache';
import { defineWorkQueue } from '../src/services/work-queue';

it('keeps the disk cache within maxBytes by evicting the least recently read entries', async () => {
  const directory = await mkdtemp(path.join(tmpdir(), 'waypact-cache-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const content = Buffer.alloc(4096, 1);
  const maxEntryCount = 20;
  const cache = new DiskCache(directory, maxEntryCount * content.length);

  for (let index = 0; index < 60; index++) {
    await cache.writeEntry(`entry-${index}`, content);
    await utimes(path.join(directory, `entry-${index}`), index === 0 ? 1000 : index, index);
    expect((await readdir(directory)).length).toBeLessThanOrEqual(maxEntryCount);
  }

  expect(await cache.readEntry('entry-0')).toEqual(content);
  expect(await cache.readEntry('entry-1')).toBeUndefined();
  expect(await cache.readEntry('entry-59')).toEqual(content);
});

it('refuses a task at once when the work queue is full, and accepts one after it drains', async () => {
  const runTask = defineWorkQueue({ name: 'test', concurrency: 2, maxWaitingCount: 3 });
  const context = { addShutdownHandler() {} };
  let finishTasks;
  const completion = new Promise((resolve) => (finishTasks = resolve));
  const task = vi.fn(() => completion);

  const results = Array.from({ length: 5 }, () => runTask(context, task));
  await expect(runTask(context, task)).rejects.toMatchObject({ code: 'service_unavailable', retryAfterSec: 2 });
  expect(task).toHaveBeenCalledTimes(2);

  finishTasks('result');
  await Promise.all(results);
  expect(await runTask(context, task)).toBe('result');
});
