import { createTestRoute } from '@waypact/dev/testing/test-routes';
import { offsetCoordinates } from '@waypact/dev/testing/test-trips';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { MIN_REQUEST_INTERVAL_MS, RouteFollower } from '@/sync/routes/route-follower';
import { MAX_CACHED_ROUTE_COUNT, routeModule } from '@/sync/routes/route-module';

import { createErrorResponse, openScriptedAccount } from '../support/scripted-account';

function getPoint(northM: number, eastM = 0) {
  return offsetCoordinates({ lat: 47, lon: 9 }, northM, eastM);
}

const START = getPoint(0);
const DESTINATION = getPoint(5000);

function respondWithDirectRoute({ params }) {
  const points = [params.from, params.to].map((text) => text.split(',').map(Number));
  return { data: createTestRoute(points.map(([lat, lon]) => ({ lat, lon }))) };
}

async function openRouteAccount(entries = new Map()) {
  const handleRoute = vi.fn(respondWithDirectRoute);
  const account = await openScriptedAccount({
    modules: [routeModule],
    entries,
    handleRequest: (config) => (config.url === '/route' ? handleRoute(config) : undefined),
  });
  function setOnline(isOnline: boolean) {
    handleRoute.mockImplementation(isOnline ? respondWithDirectRoute : () => undefined);
    account.connection.store.setState({ status: isOnline ? 'online' : 'offline' });
  }
  return { account, routes: account.getModule(routeModule), handleRoute, setOnline };
}

async function startFollower() {
  const device = await openRouteAccount();
  const follower = new RouteFollower(device.account);
  follower.setTarget({ destination: DESTINATION, mode: 'drive' });
  async function moveTo(position, elapsedMs = MIN_REQUEST_INTERVAL_MS) {
    follower.updatePosition(position);
    await vi.advanceTimersByTimeAsync(elapsedMs);
    return follower.store.getState();
  }
  return { ...device, follower, moveTo };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe('RouteFollower', () => {
  it('requests one route and follows it to the destination', async () => {
    const { follower, moveTo, handleRoute } = await startFollower();
    expect(follower.store.getState().status).toBe('locating');
    expect((await moveTo(START)).status).toBe('guiding');
    expect((await moveTo(getPoint(2000))).progress.remainingDistanceM).toBeCloseTo(3000, -1);
    expect((await moveTo(getPoint(4990))).status).toBe('arrived');
    expect((await moveTo(getPoint(5000, 100))).status).toBe('arrived');
    expect(handleRoute).toHaveBeenCalledTimes(1);
    expect((await moveTo(getPoint(5000, 1000))).status).toBe('guiding');
  });

  it('reroutes from the new position, at a limited rate', async () => {
    const { moveTo, handleRoute } = await startFollower();
    await moveTo(START);
    for (let eastM = 100; eastM <= 1000; eastM += 100) await moveTo(getPoint(1000, eastM), 100);
    expect(handleRoute).toHaveBeenCalledTimes(2);
    expect((await moveTo(getPoint(1000, 1000))).progress.isOffRoute).toBe(false);
    expect(handleRoute).toHaveBeenCalledTimes(3);
  });

  it('does not repeat the request for a stationary user who is far from any road', async () => {
    const { moveTo, handleRoute } = await startFollower();
    handleRoute.mockReturnValue({ data: createTestRoute([START, DESTINATION]) });
    for (let noiseM = 0; noiseM < 10; noiseM++) await moveTo(getPoint(noiseM, 400));
    expect(handleRoute).toHaveBeenCalledTimes(1);
  });

  it.each([100, 2000])('keeps the route offline %i m off it, and reroutes on reconnection', async (eastM) => {
    const { follower, moveTo, setOnline } = await startFollower();
    const { route } = await moveTo(START);
    setOnline(false);
    const states = [];
    const unsubscribe = follower.store.subscribe((state) => states.push(state));
    await moveTo(getPoint(1000, eastM), 30_000);
    unsubscribe();
    expect(states.filter((state) => state.route !== route || state.isRerouting)).toEqual([]);
    expect(states.at(-1)).toMatchObject({ status: 'guiding', progress: { isOffRoute: true } });

    setOnline(true);
    await vi.advanceTimersByTimeAsync(MIN_REQUEST_INTERVAL_MS);
    expect(follower.store.getState()).toMatchObject({ error: undefined, progress: { isOffRoute: false } });
  });

  it('reports a refusal with no route, and tries again only from another position', async () => {
    const { moveTo, handleRoute } = await startFollower();
    handleRoute.mockReturnValueOnce(createErrorResponse(422, 'outside_coverage'));
    expect(await moveTo(START, 60_000)).toMatchObject({
      status: 'failed',
      route: undefined,
      error: { code: 'outside_coverage' },
    });
    expect((await moveTo(getPoint(300))).status).toBe('guiding');
  });

  it('waits for Retry-After', async () => {
    const { moveTo, handleRoute } = await startFollower();
    handleRoute.mockReturnValueOnce(createErrorResponse(429, 'rate_limited', { 'retry-after': '20' }));
    expect((await moveTo(START, 19_000)).status).toBe('failed');
    expect((await moveTo(START, 1000)).status).toBe('guiding');
  });

  it('discards the response for a previous destination', async () => {
    const { follower, moveTo, handleRoute } = await startFollower();
    handleRoute.mockImplementationOnce(
      (config) => new Promise((resolve) => setTimeout(resolve, 1000, respondWithDirectRoute(config))),
    );
    await moveTo(START, 10);
    follower.setTarget({ destination: getPoint(800), mode: 'drive' });
    expect((await moveTo(START)).route.distanceM).toBeCloseTo(800, -1);
  });

  it('leaves no timer once the target is cleared', async () => {
    const { follower, moveTo, setOnline } = await startFollower();
    setOnline(false);
    await moveTo(START);
    follower.setTarget(undefined);
    expect(vi.getTimerCount()).toBe(0);
  });
});

describe('routeModule', () => {
  const request = { mode: 'walk', from: START, to: DESTINATION } as const;

  it('finds a stored route offline after a restart, from a position near it', async () => {
    const entries = new Map();
    const expectedRoute = await (await openRouteAccount(entries)).routes.loadRoute(request);
    const { routes, setOnline, handleRoute } = await openRouteAccount(entries);
    setOnline(false);

    for (const from of [getPoint(-80, 30), getPoint(2500, 20)])
      expect(await routes.loadRoute({ ...request, from, isFromOwnPosition: true })).toEqual(expectedRoute);
    expect(handleRoute).not.toHaveBeenCalled();
  });

  it.each([
    ['another mode', { mode: 'drive', isFromOwnPosition: true }],
    ['another destination', { to: getPoint(4900), isFromOwnPosition: true }],
    ['a distant position', { from: getPoint(0, 900), isFromOwnPosition: true }],
    ['another fixed start', { from: getPoint(100) }],
  ])('does not return it for %s', async (_description, changes) => {
    const { routes, setOnline } = await openRouteAccount();
    await routes.loadRoute(request);
    setOnline(false);
    await expect(routes.loadRoute({ ...request, ...changes })).rejects.toMatchObject({ code: 'unreachable' });
  });

  it('requests a route again after a day, and prefers a refusal to the stored one', async () => {
    const { routes, handleRoute } = await openRouteAccount();
    const expectedRoute = await routes.loadRoute(request);
    handleRoute.mockReturnValue(createErrorResponse(422, 'route_not_found'));
    expect(await routes.loadRoute(request)).toEqual(expectedRoute);
    vi.advanceTimersByTime(25 * 3_600_000);
    await expect(routes.loadRoute(request)).rejects.toMatchObject({ code: 'route_not_found' });
  });

  it('evicts the oldest route', async () => {
    const entries = new Map();
    const { routes, setOnline } = await openRouteAccount(entries);
    for (let index = 0; index <= MAX_CACHED_ROUTE_COUNT; index++)
      await routes.loadRoute({ ...request, from: getPoint(index * 5) });
    expect([...entries.keys()].filter((key) => key.includes('/routes/'))).toHaveLength(MAX_CACHED_ROUTE_COUNT);
    setOnline(false);
    await expect(routes.loadRoute(request)).rejects.toMatchObject({ code: 'unreachable' });
  });
});
