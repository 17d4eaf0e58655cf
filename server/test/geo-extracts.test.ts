import { readFile, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { computeDistanceM, decodePolyline } from '@waypact/core';
import { listLandmarks } from '@waypact/dev/server/demo-region/landmarks';
import { fetchPlaces, fetchRoute, formatRoutePath } from '@waypact/dev/testing/geo-client';
import { installTestRegion } from '@waypact/dev/testing/test-region';
import { startTestServer, type TestServer } from '@waypact/dev/testing/test-server';
import { createTestUser, type TestUser } from '@waypact/dev/testing/test-users';
import { beforeAll, describe, expect, it } from 'vitest';

import { measureLength, sampleLine } from '../src/geo/import/geometry';
import { importRegion } from '../src/geo/import/import-region';
import { readOsmFeatures } from '../src/geo/import/osm-reader';
import { unprojectPoint } from '../src/geo/projection';
import { expectAccurateEstimate, isDrawnAsWater } from './support/tiles';

const { TEST_DATA_DIRECTORY = '' } = process.env;

let server: TestServer;
let user: TestUser;

function getExtractPath(regionName: string) {
  return path.resolve(TEST_DATA_DIRECTORY, 'osm', `${regionName}.osm.pbf`);
}

async function startRegionServer(regionName: string) {
  server = await startTestServer();
  await installTestRegion(server.context.config, getExtractPath(regionName));
  user = await createTestUser(server);
  return () => server.close();
}

async function findPlace(text: string) {
  return (await fetchPlaces(user, text))[0];
}

describe.runIf(TEST_DATA_DIRECTORY)('Monaco', () => {
  const PORT = { lat: 43.7355, lon: 7.4215 };
  beforeAll(() => startRegionServer('monaco'));

  it.each([
    ['casino', /^Casino de Monte.Carlo$/],
    ['casnio', /^Casino de Monte.Carlo$/],
    ['musee oceano', /^Musée Océanographique$/],
    ['rue grimaldi', /^Rue Grimaldi$/],
    ['bd des moulins', /^Boulevard des Moulins$/],
    ['toilets', /^Toilets$/],
  ])('ranks first for %j: %s', async (text, expectedName) => {
    expect((await findPlace(text)).name).toMatch(expectedName);
    expect((await fetchPlaces(user, text, PORT))[0].name).toMatch(expectedName);
  });

  it('orders a category by distance, not by the wording of names', async () => {
    const casino = await findPlace('casino');
    const places = (await fetchPlaces(user, 'hotel', casino)).slice(0, 3);
    expect(places.map(({ category }) => category)).toEqual(['hotel', 'hotel', 'hotel']);
    expect(Math.max(...places.map((place) => computeDistanceM(place, casino)))).toBeLessThan(500);
  });

  it('walks from the port to the casino', async () => {
    const { distanceM } = await fetchRoute(user, 'walk', PORT, await findPlace('casino'));
    expect(distanceM).toBeGreaterThan(650);
    expect(distanceM).toBeLessThan(1300);
  });

  it('starts a walk from the centre of a harbour off the ferry line', async () => {
    const harbour = await findPlace('Port Hercule');
    const { polyline } = await fetchRoute(user, 'walk', harbour, await findPlace('casino'));
    expect(computeDistanceM(decodePolyline(polyline)[0], harbour)).toBeGreaterThan(40);
  });

  it('obeys one-way streets when driving', async () => {
    const linkPath = path.join(server.context.config.DATA_DIRECTORY, 'monaco.osm.pbf');
    await symlink(getExtractPath('monaco'), linkPath);
    const detourRatios = [];
    for await (const { tags, line } of readOsmFeatures(linkPath, 'line')) {
      if (tags.oneway !== 'yes' || tags.highway !== 'residential' || tags.tunnel || measureLength(line) < 300) continue;
      const [upstream, downstream] = sampleLine(line, 50).slice(2).map(unprojectPoint);
      const { status, body } = await user.sendRequest('GET', formatRoutePath('drive', downstream, upstream));
      if (status === 200)
        detourRatios.push(body.distanceM / (await fetchRoute(user, 'drive', upstream, downstream)).distanceM);
    }
    expect(detourRatios.length).toBeGreaterThan(5);
    expect(Math.min(...detourRatios)).toBeGreaterThan(3);
  });

  it.each([11, 14, 17])('draws the sea on the correct side at zoom %i', async (zoom) => {
    expect(await isDrawnAsWater(user, { lat: 43.742, lon: 7.445 }, zoom)).toBe(true);
    expect(await isDrawnAsWater(user, { lat: 43.748, lon: 7.415 }, zoom)).toBe(false);
    expect(await isDrawnAsWater(user, await findPlace('casino'), zoom)).toBe(false);
  });

  it('estimates the whole region within 30%', async () =>
    expectAccurateEstimate(user, (await user.requestBody('GET', '/region')).bounds));

  it('has enough landmarks for the seed data', async () =>
    expect(await listLandmarks(server.context, 12)).toHaveLength(12));

  it.each([0.5, 0.999])('refuses the file cut to %f of its size', async (fraction) => {
    const { db, config } = server.context;
    const content = await readFile(getExtractPath('monaco'));
    const truncatedPath = path.join(config.DATA_DIRECTORY, 'truncated.osm.pbf');
    await writeFile(truncatedPath, content.subarray(0, content.length * fraction));
    await expect(importRegion(db, config.DATA_DIRECTORY, truncatedPath)).rejects.toThrow('truncated or corrupt');
    expect(await findPlace('casino')).toBeDefined();
  });
});

describe.runIf(TEST_DATA_DIRECTORY)('Liechtenstein', () => {
  beforeAll(() => startRegionServer('liechtenstein'));

  it.each([
    ['vadutz', { name: 'Vaduz', category: 'town' }],
    ['schloss vaduz', { name: 'Schloss Vaduz', category: 'castle', locality: 'Vaduz' }],
    ['stadtle', { name: 'Städtle', locality: 'Vaduz' }],
    ['landstrasse triesen', { name: 'Landstrasse', locality: 'Triesen' }],
    ['malbun', { name: 'Malbun' }],
    ['pfaelzerhuette', { name: 'Pfälzer Hütte' }],
    ['parking malbun', { category: 'parking', locality: 'Malbun' }],
  ])('ranks first for %j: %j', async (text, expectedPlace) =>
    expect(await findPlace(text)).toMatchObject(expectedPlace),
  );

  it('drives from Vaduz to Malbun', async () => {
    const { distanceM } = await fetchRoute(user, 'drive', await findPlace('vaduz'), await findPlace('malbun'));
    expect(distanceM).toBeGreaterThan(12_000);
    expect(distanceM).toBeLessThan(17_000);
  });

  it.each(['Kuhgrat', 'Augstenberg', 'Schönberg'])('walks the marked trails to the summit of %s', async (name) => {
    const summit = await findPlace(`${name} peak`);
    const { polyline } = await fetchRoute(user, 'walk', await findPlace('malbun'), summit);
    expect(computeDistanceM(decodePolyline(polyline).at(-1), summit)).toBeLessThan(100);
  });

  it('refuses a route to Feldkirch, which is inside the bounds and outside the data', async () => {
    const response = await user.sendRequest(
      'GET',
      formatRoutePath('drive', await findPlace('vaduz'), { lat: 47.245, lon: 9.62 }),
    );
    expect(response.body.error.code).toBe('outside_coverage');
  });

  it.each([
    ['a town', { north: 47.175, south: 47.13, east: 9.535, west: 9.495 }],
    ['mountains', { north: 47.11, south: 47.07, east: 9.62, west: 9.57 }],
  ])('estimates %s within 30%%', (_title, area) => expectAccurateEstimate(user, area));

  it('has enough landmarks for the seed data', async () =>
    expect(await listLandmarks(server.context, 12)).toHaveLength(12));
});
