import {
  computeBounds,
  computeDistanceM,
  containsPoint,
  decodePolyline,
  regionSchema,
  routeSchema,
} from '@waypact/core';
import { listLandmarks } from '@waypact/dev/server/demo-region/landmarks';
import { convertToCoordinates } from '@waypact/dev/server/demo-region/local-plane';
import { DEMO_PLACES } from '@waypact/dev/server/demo-region/places';
import { fetchPlaces, fetchRoute, formatRoutePath, formatTilePath, getTileAt } from '@waypact/dev/testing/geo-client';
import { startTestServer, type TestServer } from '@waypact/dev/testing/test-server';
import { ApiClient, createTestUser, type TestUser } from '@waypact/dev/testing/test-users';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { tileRequestLimit } from '../src/services/tiles';
import { expectAccurateEstimate, fetchPixel, isDrawnAsWater } from './support/tiles';

const { townSquare, village, summit, island, cafe, waterfall, hut, ...otherRoadsidePlaces } = DEMO_PLACES;
const OPEN_LAKE = convertToCoordinates([-1100, -2000]);
const OUTSIDE_REGION = { lat: 47.3, lon: 9.5 };

let server: TestServer;
let user: TestUser;

beforeAll(async () => {
  server = await startTestServer({ hasRegion: true });
  user = await createTestUser(server);
});
afterAll(() => server.close());

async function getErrorCode(path: string, client: ApiClient = user) {
  return (await client.sendRequest('GET', path)).body.error?.code;
}

describe('GET /region', () => {
  it('returns the bounds, centred on the main settlement', async () => {
    const region = regionSchema.parse(await user.requestBody('GET', '/region'));
    expect(Object.values(DEMO_PLACES).every((place) => containsPoint(region.bounds, place))).toBe(true);
    expect(computeDistanceM(region.center, townSquare)).toBeLessThan(300);
  });

  it('estimates an offline area within 30%', () => expectAccurateEstimate(user, computeBounds([townSquare, summit])));

  it('refuses to estimate an area outside the region', async () => {
    expect(await getErrorCode('/region/estimate?north=10.1&south=10&east=10.1&west=10')).toBe('outside_coverage');
  });

  it('has enough landmarks for the seed data', async () => {
    expect(await listLandmarks(server.context, 12)).toHaveLength(12);
  });
});

describe('GET /search', () => {
  it.each([
    ['CAFE MARIGOLD', 'Café Marigold'],
    ['kestrel pe', 'Kestrel Peak'],
    ['larkhaven', 'Larkhaven'],
    ['fernbeck', 'Fernbeck'],
    ['frenbeck', 'Fernbeck'],
    ['avril castle', 'Averil Castle'],
    ['lkae museum', 'Lake Museum'],
    ['castle larkhaven', 'Averil Castle'],
    ['outift', 'Summit Outfitters'],
    ['silversands', 'Silver Sands'],
    ['valley rd', 'Valley Road'],
    ['12 Harbour Street, LK1 Larkhaven, Scotland', '12 Harbour Street'],
    ['bakery', 'Crust & Crumb'],
    ["mare's tail", 'Mare’s Tail Falls'],
    ['12 harbour street', '12 Harbour Street'],
    ['harbour st 12', '12 Harbour Street'],
    ['9999 harbour street', 'Harbour Street'],
    ['gas station', 'Lakeside Fuel'],
    ['train station near me', DEMO_PLACES.station.name],
    ['church street', 'Church Street'],
    ['saint brendan', 'St Brendan’s Church'],
    ['thorn wick', 'Thornwick'],
    ['mount kestrel', 'Kestrel Peak'],
  ])('ranks first for %j: %s', async (text, expectedName) => {
    expect((await fetchPlaces(user, text, townSquare))[0].name).toBe(expectedName);
  });

  it('returns the category, address and locality', async () => {
    const [place] = await fetchPlaces(user, 'marigold');
    expect(place).toMatchObject({ category: 'cafe', address: '31a High Street, Larkhaven', locality: 'Larkhaven' });
    expect(computeDistanceM(place, cafe)).toBeLessThan(1);
  });

  it('prefers nearby places', async () => {
    expect((await fetchPlaces(user, 'pub', village))[0].name).toBe('The Drovers Inn');
    expect((await fetchPlaces(user, 'pub', townSquare))[0].name).toBe('The Jolly Angler');
  });

  it('lists a street of several ways once', async () => {
    expect((await fetchPlaces(user, 'high street')).filter(({ name }) => name === 'High Street')).toHaveLength(1);
  });

  it.each([
    ['47.1, 9.5', 47.1, 9.5],
    ['-33.8568 151.2153', -33.8568, 151.2153],
    [`47°06'00"N 9°30'00"W`, 47.1, -9.5],
    ['geo:47.1,9.5', 47.1, 9.5],
    ['geo:47.1,9.5?z=17', 47.1, 9.5],
    ['47,14 9,52', 47.14, 9.52],
    ['(-33,8568, -70,6483)', -33.8568, -70.6483],
  ])('accepts the coordinates %s', async (text, lat, lon) => {
    expect(await fetchPlaces(user, text)).toMatchObject([
      { category: 'coordinates', lat: expect.closeTo(lat, 5), lon: expect.closeTo(lon, 5) },
    ]);
  });

  it.each([
    '',
    '   ',
    'qqqzzz',
    `'); drop table places; --`,
    'zz:* & !(\\',
    '%_%',
    '\0',
    '🏔️',
    '95.0, 9.5',
    '999.0, 9.5',
    'x'.repeat(5000),
  ])('returns no places for text %#', async (text) => expect(await fetchPlaces(user, text)).toEqual([]));
});

describe('GET /reverse', () => {
  it.each([
    [cafe, expect.stringMatching(/^\d+a? High Street, Larkhaven$/)],
    [convertToCoordinates([1800, 1800]), expect.stringMatching(/^Valley Road/)],
    [convertToCoordinates([1700, 2000]), expect.stringMatching(/^Near Valley Road/)],
    [convertToCoordinates([11_000, -8000]), null],
    [OUTSIDE_REGION, null],
  ])('describes position %#', async ({ lat, lon }, expectedAddress) => {
    expect(await user.requestBody('GET', `/reverse?lat=${lat}&lon=${lon}`)).toEqual({ address: expectedAddress });
  });
});

describe('GET /route', () => {
  it('returns a line between the endpoints, with steps along it', async () => {
    const route = routeSchema.parse(await fetchRoute(user, 'drive', cafe, village));
    const points = decodePolyline(route.polyline);
    expect(computeDistanceM(points[0], cafe)).toBeLessThan(30);
    expect(computeDistanceM(points.at(-1), village)).toBeLessThan(30);
    expect(route.distanceM).toBeGreaterThan(computeDistanceM(cafe, village));
    expect(route.steps[0]).toMatchObject({ maneuver: 'depart', pointIndex: 0 });
    expect(route.steps).toContainEqual(
      expect.objectContaining({ maneuver: 'left', instruction: 'Turn left onto Church Street' }),
    );
    expect(route.steps.at(-1)).toMatchObject({ maneuver: 'arrive', pointIndex: points.length - 1 });
    expect((await fetchRoute(user, 'walk', cafe, village)).durationSec).toBeGreaterThan(route.durationSec * 5);
  });

  it.each(Object.values({ townSquare, ...otherRoadsidePlaces }))('reaches $name by car and on foot', async (place) => {
    for (const mode of ['drive', 'walk'] as const) {
      const { polyline } = await fetchRoute(user, mode, cafe, place);
      expect(computeDistanceM(decodePolyline(polyline).at(-1), place)).toBeLessThan(50);
    }
  });

  it.each([waterfall, hut, summit])('walks the mountain trail to $name', async (place) => {
    const { polyline } = await fetchRoute(user, 'walk', village, place);
    expect(computeDistanceM(decodePolyline(polyline).at(-1), place)).toBeLessThan(10);
  });

  it('drives around a one-way street, and walks against it', async () => {
    const [upstream, downstream] = [convertToCoordinates([60, -215]), convertToCoordinates([-120, -200])];
    expect((await fetchRoute(user, 'drive', upstream, downstream)).distanceM).toBeLessThan(200);
    expect((await fetchRoute(user, 'drive', downstream, upstream)).distanceM).toBeGreaterThan(500);
    expect((await fetchRoute(user, 'walk', downstream, upstream)).distanceM).toBeLessThan(200);
  });

  it('returns an empty route between equal endpoints', async () => {
    expect(await fetchRoute(user, 'walk', cafe, cafe)).toMatchObject({ distanceM: 0 });
  });

  it.each([
    ['walk', island, 'route_not_found'],
    ['drive', island, 'route_not_found'],
    ['drive', summit, 'route_not_found'],
    ['drive', OUTSIDE_REGION, 'outside_coverage'],
    ['walk', convertToCoordinates([11_000, -8000]), 'outside_coverage'],
  ] as const)('refuses to %s to %j with %s', async (mode, destination, expectedCode) => {
    expect(await getErrorCode(formatRoutePath(mode, townSquare, destination))).toBe(expectedCode);
  });
});

describe('GET /tiles', () => {
  it.each(['light', 'dark'] as const)('draws the %s theme without a session', async (theme) => {
    const client = new ApiClient(server.origin);
    const png = await client.requestBody<Buffer>('GET', formatTilePath(getTileAt(townSquare, 14), theme));
    expect(await sharp(png).metadata()).toMatchObject({ format: 'png', width: 512, height: 512 });
    expect(await isDrawnAsWater(client, OPEN_LAKE, 14, theme)).toBe(true);
    expect(await isDrawnAsWater(client, townSquare, 14, theme)).toBe(false);
  });

  it('draws every zoom', async () => {
    for (let zoom = 0; zoom <= 19; zoom++) expect((await fetchPixel(user, village, zoom))[3]).toBeGreaterThan(0);
  });

  it.each([8, 14])('is transparent outside the region at zoom %i', async (zoom) => {
    expect((await fetchPixel(user, OUTSIDE_REGION, zoom))[3]).toBe(0);
  });

  it('supports HTTP caching', async () => {
    const url = `/api${formatTilePath(getTileAt(townSquare, 14))}`;
    const { headers } = await server.app.inject({ url });
    expect(headers['cache-control']).toMatch(/^public, max-age=/);
    expect((await server.app.inject({ url, headers: { 'if-none-match': headers.etag } })).statusCode).toBe(304);
  });

  it('limits requests per client address', async () => {
    const clientAddress = '127.9.9.9';
    await Promise.allSettled(
      Array.from({ length: 2000 }, () => tileRequestLimit.consumeQuota(server.context, clientAddress)),
    );
    const response = await new ApiClient(server.origin, undefined, clientAddress).sendRequest(
      'GET',
      '/tiles/light/0/0/0.png',
    );
    expect(response.status).toBe(429);
    expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
    expect((await user.sendRequest('GET', '/tiles/light/0/0/0.png')).status).toBe(200);
  });
});

describe('validation', () => {
  it.each([
    '/search',
    '/search?q=lake&lat=47',
    '/search?q=a&q=b',
    '/reverse?lat=91&lon=0',
    '/reverse?lat=&lon=',
    '/weather?lat=NaN&lon=0',
    '/route?mode=fly&from=47.1,9.5&to=47.1,9.5',
    '/route?mode=walk&from=47.1&to=47.1,9.5',
    '/route?mode=walk&from=47.1,9.5,3&to=47.1,9.5',
    '/route?mode=walk&from=47.1,Infinity&to=47.1,9.5',
    '/tiles/sepia/1/0/0.png',
    '/tiles/light/20/0/0.png',
    '/tiles/light/1/2/0.png',
    '/tiles/light/1/-1/0.png',
    '/tiles/light/1/..%2F/0.png',
    '/region/estimate?north=48&south=46&east=10&west=9',
    '/region/estimate?north=47&south=47.1&east=9.6&west=9.5',
  ])('returns invalid_input for %s', async (path) => expect(await getErrorCode(path)).toBe('invalid_input'));

  it.each(['/region', '/region/estimate', '/search', '/reverse', '/route', '/weather'])(
    'requires a session for %s',
    async (path) => expect(await getErrorCode(path, new ApiClient(server.origin))).toBe('unauthenticated'),
  );
});
