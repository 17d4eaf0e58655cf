import { randomUUID } from 'node:crypto';

import { decodeTrackChunks, encodeTrackChunks, MAX_TRACK_POINT_COUNT, parseGpx } from '@waypact/core';
import { startTestServer, type TestServer } from '@waypact/dev/testing/test-server';
import { connectTestSocket } from '@waypact/dev/testing/test-sockets';
import { createTestSegment, createTestTrip, createTripSummary } from '@waypact/dev/testing/test-trips';
import { createTestUser, type TestUser } from '@waypact/dev/testing/test-users';
import { millisecondsInDay } from 'date-fns/constants';
import { eq, sql } from 'drizzle-orm';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { trips, tripVideos } from '../src/db/schema/trips';
import { iterateTripFiles } from '../src/services/trip-export';
import { deleteUnfinishedUploads } from '../src/services/trip-tracks';
import { deleteExpiredVideos, renderTripVideo } from '../src/services/trip-videos';

const SEGMENTS = [createTestSegment({ pointCount: 3000 }), createTestSegment({ pointCount: 2100 })];
const CHUNKS = [...encodeTrackChunks(SEGMENTS)];

let server: TestServer;
let user: TestUser;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  server.clock.offsetMs = 0;
  user = await createTestUser(server);
});
afterAll(() => server.close());

async function getOutcome(method: string, path: string, body?: unknown, client = user) {
  const response = await client.sendRequest(method, path, body);
  return response.body.error?.code ?? response.status;
}

describe('upload', () => {
  test('resumes with the missing chunks, and publishes the trip after the last one', async () => {
    const socket = await connectTestSocket(user);
    const summary = createTripSummary(SEGMENTS);
    const path = `/trips/${summary.id}`;
    expect(await user.sendRequest('POST', '/trips', summary)).toMatchObject({
      status: 201,
      body: { missingChunkIndexes: [0, 1, 2] },
    });
    await user.requestBody('PUT', `${path}/chunks/1`, CHUNKS[1]);
    expect(await user.sendRequest('POST', '/trips', summary)).toMatchObject({
      status: 200,
      body: { missingChunkIndexes: [0, 2] },
    });
    expect(await getOutcome('GET', path)).toBe('trip_incomplete');
    expect((await user.requestBody('GET', '/trips')).items).toEqual([]);

    await Promise.all(
      [0, 2, 2, 1, 0].map((index) => user.requestBody('PUT', `${path}/chunks/${index}`, CHUNKS[index])),
    );
    await socket.waitForEvent('trips:updated');
    socket.socket.close();
    const trip = { ...summary, ownerId: user.id, state: 'saved' };
    expect((await user.requestBody('GET', '/trips/changes')).items).toEqual([{ tripId: trip.id, revision: 1, trip }]);
    const chunks = await Promise.all([0, 1, 2].map((index) => user.requestBody('GET', `${path}/chunks/${index}`)));
    expect(decodeTrackChunks(chunks)).toEqual(SEGMENTS);
  });

  test('refuses invalid summaries and chunks', async () => {
    const summary = createTripSummary(SEGMENTS);
    const invalidFields = [
      { name: ' ' },
      { name: 'x'.repeat(61) },
      { pointCount: MAX_TRACK_POINT_COUNT + 1 },
      { startedAt: '0000-01-01T00:00:00Z' },
    ];
    for (const fields of invalidFields)
      expect(await getOutcome('POST', '/trips', { ...summary, ...fields })).toBe('invalid_input');
    await user.requestBody('POST', '/trips', summary);
    expect(await getOutcome('POST', '/trips', { ...summary, pointCount: 1 })).toBe('id_conflict');
    const invalidChunk = { points: CHUNKS[2].points.with(0, [0, 100, 0, null, null, null]) };
    for (const [index, chunk] of [
      [0, CHUNKS[2]],
      [3, CHUNKS[2]],
      [2, invalidChunk],
    ]) {
      expect(await getOutcome('PUT', `/trips/${summary.id}/chunks/${index}`, chunk)).toBe('invalid_input');
    }
  });

  test('undoes neither a rename nor a deletion when it is repeated', async () => {
    const trip = await createTestTrip(user, { segments: SEGMENTS });
    const path = `/trips/${trip.id}`;
    await user.requestBody('PATCH', path, { name: 'Renamed' });
    expect(await user.requestBody('POST', '/trips', trip)).toEqual({ missingChunkIndexes: [] });
    expect(await user.requestBody('GET', path)).toMatchObject({ name: 'Renamed' });

    expect([await getOutcome('DELETE', path), await getOutcome('DELETE', path)]).toEqual([204, 204]);
    expect(await getOutcome('POST', '/trips', trip)).toBe('trip_deleted');
    expect(await getOutcome('PUT', `${path}/chunks/0`, CHUNKS[0])).toBe('not_found');
    expect(await getOutcome('GET', `${path}/chunks/0`)).toBe('not_found');
    const { items } = await user.requestBody('GET', '/trips/changes?afterRevision=2');
    expect(items).toEqual([{ tripId: trip.id, revision: 3, trip: null }]);
  });

  test('starts again after an unfinished one has expired', async () => {
    const [summary, completeTrip] = [createTripSummary(SEGMENTS), await createTestTrip(user)];
    await user.requestBody('POST', '/trips', summary);
    server.clock.advanceTime(31 * millisecondsInDay);
    await deleteUnfinishedUploads(server.context);
    server.clock.offsetMs = 0;
    expect(await getOutcome('POST', '/trips', summary)).toBe(201);
    expect(await getOutcome('GET', `/trips/${completeTrip.id}`)).toBe(200);
  });
});

test('lists and exports more than one page of trips with the same time and name', async () => {
  const segments = [createTestSegment({ pointCount: 2 })];
  for (let index = 0; index < 101; index++) await createTestTrip(user, { name: index % 2 ? 'Loop' : 'loop', segments });
  const firstPage = await user.requestBody('GET', '/trips');
  const secondPage = await user.requestBody('GET', `/trips?cursor=${firstPage.nextCursor}`);
  expect(new Set([...firstPage.items, ...secondPage.items].map(({ id }) => id)).size).toBe(101);
  expect(secondPage.nextCursor).toBeNull();
  expect(await getOutcome('GET', '/trips?cursor=x')).toBe('invalid_input');

  const fileNames = new Set();
  for await (const { fileName, gpx } of iterateTripFiles(server.context, user.id)) {
    fileNames.add(fileName.toLowerCase());
    expect(parseGpx(Buffer.from(gpx)).segments).toEqual(segments);
  }
  expect(fileNames.size).toBe(101);
});

// A browser test renders a whole video and plays it.
describe('video', () => {
  /** Stores a trip and its video row, without a job. */
  async function insertVideo(values: Partial<typeof tripVideos.$inferInsert> = {}) {
    const tripId = values.tripId ?? (await createTestTrip(user, { name: 'Loop' })).id;
    const renderId = randomUUID();
    const row = { ownerId: user.id, tripId, tripName: 'Loop', renderId, progress: 0, updatedAt: new Date() };
    await server.context.db.insert(tripVideos).values({ ...row, units: 'metric', status: 'queued', ...values });
    return { renderId, path: `/trips/${tripId}/video` };
  }

  afterEach(() => server.context.db.delete(tripVideos));

  test('is rendered one at a time, and abandoned when a request with another name replaces it', async () => {
    const [first, second] = [await insertVideo(), await insertVideo()];
    const firstRender = renderTripVideo(server.context, first.renderId);
    await renderTripVideo(server.context, second.renderId);
    expect(await user.requestBody('GET', second.path)).toMatchObject({ status: 'queued' });
    const jobQuery = sql`select from graphile_worker.jobs where task_identifier = 'renderTripVideo'`;
    expect((await server.context.db.execute(jobQuery)).rowCount).toBeGreaterThan(0);

    expect(await user.requestBody('PUT', first.path, { name: 'Renamed' })).toEqual({ status: 'queued', progress: 0 });
    await firstRender;
    expect((await user.requestBody('GET', first.path)).status).toMatch(/queued|rendering/);
    expect(await getOutcome('GET', `${first.path}.mp4`)).toBe('video_not_ready');
  });

  test('is not rendered twice, and is served in ranges', async () => {
    const { path } = await insertVideo({ status: 'ready', progress: 1, content: Buffer.from('0123456789') });
    expect(await user.requestBody('PUT', path, {})).toEqual({ status: 'ready', progress: 1 });
    const fetchRange = (range) =>
      fetch(`${server.origin}/api${path}.mp4`, { headers: { authorization: `Bearer ${user.token}`, range } });
    const response = await fetchRange('bytes=4-7');
    expect([response.status, response.headers.get('content-range')]).toEqual([206, 'bytes 4-7/10']);
    expect(await response.text()).toBe('4567');
    expect((await fetchRange('bytes=10-')).status).toBe(416);
  });

  test('fails when its process has died, and then expires', async () => {
    const { path } = await insertVideo({ status: 'rendering' });
    server.clock.advanceTime(2 * millisecondsInDay);
    expect(await user.requestBody('GET', path)).toMatchObject({ status: 'failed' });
    await deleteExpiredVideos(server.context);
    expect(await getOutcome('GET', path)).toBe('not_found');
  });

  test('is refused while 100 are queued', async () => {
    const { db } = server.context;
    const { path } = await insertVideo();
    const [tripRow] = await db.select().from(trips).where(eq(trips.ownerId, user.id));
    const tripRows = Array.from({ length: 99 }, () => ({ ...tripRow, id: randomUUID() }));
    await db.insert(trips).values(tripRows);
    for (const { id } of tripRows) await insertVideo({ tripId: id });
    expect(await getOutcome('PUT', path, { name: 'Renamed' })).toBe('service_unavailable');
  });

  test('is refused after 20 requests in an hour', async () => {
    const { path } = await insertVideo();
    for (let index = 0; index < 20; index++) await user.requestBody('PUT', path, { name: `Name ${index}` });
    expect(await getOutcome('PUT', path, { name: 'Renamed' })).toBe('rate_limited');
  });
});

test('returns 404 on every route for another user', async () => {
  const otherUser = await createTestUser(server);
  const trip = await createTestTrip(user, { segments: SEGMENTS });
  await user.requestBody('PUT', `/trips/${trip.id}/video`, {});
  const requests = [
    ['GET', ''],
    ['PATCH', '', { name: 'Mine' }],
    ['DELETE', ''],
    ['GET', '/chunks/0'],
    ['PUT', '/chunks/0', CHUNKS[0]],
    ['PUT', '/video', {}],
    ['GET', '/video'],
    ['GET', '/video.mp4'],
  ];
  for (const [method, suffix, body] of requests) {
    expect(await getOutcome(method, `/trips/${trip.id}${suffix}`, body, otherUser)).toBe('not_found');
  }
  for (const path of ['/trips', '/trips/changes']) expect((await otherUser.requestBody('GET', path)).items).toEqual([]);
  expect(await otherUser.requestBody('POST', '/trips', trip)).toEqual({ missingChunkIndexes: [0, 1, 2] });
  expect(await user.requestBody('GET', `/trips/${trip.id}`)).toEqual(trip);
});
