import { randomUUID } from 'node:crypto';

import type { TripVideo, UnitSystem } from '@waypact/core';
import { subDays } from 'date-fns';
import { eq, lt, sql } from 'drizzle-orm';

import { defineServerState, type ServerContext } from '../context';
import { type Queryable, runTransaction } from '../db/client';
import { tripVideos } from '../db/schema/trips';
import { ApiError } from '../errors';
import { encodeVideo } from '../media/video';
import { defineRateLimit } from './rate-limits';
import { getTrip, matchTripKey, type TripKey } from './trips';
import { buildVideoScene } from './video-scenes';

const MAX_QUEUED_VIDEO_COUNT = 100;
/** A render reports progress every few seconds. One that is silent for this long has lost its process. */
const STALLED_RENDER_MS = 90_000;
const BUSY_RETRY_DELAY_SEC = 3;

const videoLimit = defineRateLimit({ name: 'videos', maxCount: 20, windowSec: 3600, store: 'database' });

const getRenderer = defineServerState((context) => {
  const abortController = new AbortController();
  context.addShutdownHandler(() => abortController.abort());
  return { isBusy: false, shutdownSignal: abortController.signal };
});

async function addRenderJob(db: Queryable, renderId: string, delaySec = 0): Promise<void> {
  await db.execute(sql`
    select graphile_worker.add_job('renderTripVideo', ${JSON.stringify({ renderId })}::json,
      run_at => now() + make_interval(secs => ${delaySec}))`);
}

async function findVideo(
  { db, clock }: ServerContext,
  key: TripKey,
): Promise<(TripVideo & { tripName: string; units: UnitSystem }) | undefined> {
  const { status, progress, tripName, units, updatedAt } = tripVideos;
  const [row] = await db
    .select({ status, progress, tripName, units, updatedAt })
    .from(tripVideos)
    .where(matchTripKey(tripVideos, key));
  const isStalled = row?.status === 'rendering' && +clock.getTime() - +row.updatedAt > STALLED_RENDER_MS;
  return isStalled ? { ...row, status: 'failed' } : row;
}

export async function getTripVideo(context: ServerContext, key: TripKey): Promise<TripVideo> {
  const video = await findVideo(context, key);
  if (!video) throw new ApiError('not_found', `tripId=${key.tripId} has no video`);
  return { status: video.status, progress: video.progress };
}

/** Queues a render, unless one with the same text exists. `name` lets a device use a name that it has yet to upload. */
export async function requestTripVideo(
  context: ServerContext,
  key: TripKey,
  { name, units }: { name?: string; units: UnitSystem },
): Promise<TripVideo> {
  const trip = await getTrip(context, key);
  const tripName = name ?? trip.name;
  const video = await findVideo(context, key);
  if (video?.tripName === tripName && video.units === units && video.status !== 'failed') {
    return { status: video.status, progress: video.progress };
  }

  if ((await context.db.$count(tripVideos, eq(tripVideos.status, 'queued'))) >= MAX_QUEUED_VIDEO_COUNT) {
    throw new ApiError('service_unavailable', `video queue is full: maxCount=${MAX_QUEUED_VIDEO_COUNT}`, 60);
  }
  await videoLimit.consumeQuota(context, key.ownerId);
  const queuedVideo: TripVideo = { status: 'queued', progress: 0 };
  const updatedAt = context.clock.getTime();
  const values = { ...queuedVideo, renderId: randomUUID(), tripName, units, content: null, updatedAt };
  await runTransaction(context.db, async (tx) => {
    await tx
      .insert(tripVideos)
      .values({ ...key, ...values })
      .onConflictDoUpdate({ target: [tripVideos.ownerId, tripVideos.tripId], set: values });
    await addRenderJob(tx, values.renderId);
  });
  return queuedVideo;
}

export async function getTripVideoContent({ db }: ServerContext, key: TripKey): Promise<Buffer> {
  const [row] = await db.select({ content: tripVideos.content }).from(tripVideos).where(matchTripKey(tripVideos, key));
  if (!row) throw new ApiError('not_found', `tripId=${key.tripId} has no video`);
  if (!row.content) throw new ApiError('video_not_ready', `video of tripId=${key.tripId} is not ready`);
  return row.content;
}

/** A process renders one video at a time, which leaves the job runner's other slot to the remaining jobs. */
export async function renderTripVideo(context: ServerContext, renderId: string): Promise<void> {
  const renderer = getRenderer(context);
  if (renderer.isBusy) return addRenderJob(context.db, renderId, BUSY_RETRY_DELAY_SEC);
  renderer.isBusy = true;
  await runRender(context, renderId, renderer.shutdownSignal).finally(() => (renderer.isBusy = false));
}

async function runRender(context: ServerContext, renderId: string, shutdownSignal: AbortSignal): Promise<void> {
  type VideoRow = typeof tripVideos.$inferSelect;
  /** Returns undefined once the trip is deleted or another request has replaced this one. */
  async function updateVideo(values: Partial<VideoRow>): Promise<VideoRow | undefined> {
    const [row] = await context.db
      .update(tripVideos)
      .set({ ...values, updatedAt: context.clock.getTime() })
      .where(eq(tripVideos.renderId, renderId))
      .returning();
    return row;
  }

  const video = await updateVideo({ status: 'rendering', progress: 0 });
  if (!video) return;
  try {
    const content = await encodeVideo(await buildVideoScene(context, video), shutdownSignal, async (progress) => {
      if (!(await updateVideo({ progress }))) throw new Error(`renderId=${renderId} is obsolete`);
    });
    await updateVideo({ status: 'ready', progress: 1, content });
  } catch (error) {
    const isCurrent = await updateVideo({ status: 'failed' });
    if (isCurrent && !shutdownSignal.aborted) context.logger.error({ err: error }, 'video render failed');
  }
}

export async function deleteExpiredVideos({ db, clock }: ServerContext): Promise<void> {
  await db.delete(tripVideos).where(lt(tripVideos.updatedAt, subDays(clock.getTime(), 1)));
}
