import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { containsPoint } from '@waypact/core';
import { fetchPlaces, fetchRoute, formatRoutePath } from '@waypact/dev/testing/geo-client';
import { startTestServer, type TestServer } from '@waypact/dev/testing/test-server';
import { createTestUser, type TestUser } from '@waypact/dev/testing/test-users';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { acquireImportLock, replaceRegion } from '../src/db/regions';
import { importRegion } from '../src/geo/import/import-region';
import { getRegionsDirectory } from '../src/geo/region-files';
import { REPOSITORY_DIRECTORY } from '../src/paths';
import { fetchPixel } from './support/tiles';

/** One street with shops at its start, and no declared bounds. */
function createExtract(lat: number, lon: number, streetName: string, shopNames: string[] = []) {
  const shops = shopNames.map(
    (name, index) =>
      `<node id="${index + 3}" lat="${lat}" lon="${lon}"><tag k="shop" v="yes"/><tag k="name" v="${name}"/></node>`,
  );
  const xml = `<?xml version="1.0" encoding="UTF-8"?>
    <osm version="0.6">
      <node id="1" lat="${lat}" lon="${lon}"/><node id="2" lat="${lat}" lon="${lon + 0.015625}"/>${shops.join('')}
      <way id="1"><nd ref="1"/><nd ref="2"/><tag k="highway" v="residential"/><tag k="name" v="${streetName}"/></way>
    </osm>`;
  return { xml, streetName, start: { lat, lon }, end: { lat, lon: lon + 0.015625 } };
}

const FIRST_EXTRACT = createExtract(-33.5, -70.5, 'Große Straße', [
  'Булочная',
  '東京書店',
  'Łódź Søndag',
  '&lt;b&gt; &quot;Quote&quot; \\ &amp;&#10;Co',
]);
const SECOND_EXTRACT = createExtract(64.5, 177.5, 'Harbour Road');

let server: TestServer;
let user: TestUser;

beforeAll(async () => {
  server = await startTestServer();
  user = await createTestUser(server);
});
afterAll(() => server.close());

async function importContent(content: string | Buffer) {
  const filePath = path.join(server.context.config.DATA_DIRECTORY, 'download');
  await writeFile(filePath, content);
  return importRegion(server.context.db, server.context.config.DATA_DIRECTORY, filePath);
}

function runImportCommand(fileName: string) {
  const { DATABASE_URL, DATA_DIRECTORY } = server.context.config;
  return promisify(execFile)(
    'npm',
    ['--prefix', REPOSITORY_DIRECTORY, 'run', '--silent', 'geo:import', '--', fileName],
    {
      cwd: DATA_DIRECTORY,
      env: { ...process.env, DATABASE_URL, DATA_DIRECTORY },
    },
  );
}

async function expectServedExtract({ streetName, start, end }: typeof FIRST_EXTRACT) {
  const region = await user.requestBody('GET', '/region');
  expect(containsPoint(region.bounds, start)).toBe(true);
  expect(await fetchPlaces(user, streetName)).toMatchObject([{ name: streetName, category: 'street' }]);
  expect((await fetchRoute(user, 'drive', start, end)).steps[0].instruction).toContain(streetName);
  expect((await fetchPixel(user, start, 18))[3]).toBe(255);
  expect(await readdir(getRegionsDirectory(server.context.config.DATA_DIRECTORY))).toEqual([region.id]);
}

describe('with no region', () => {
  it.each([
    '/region',
    '/search?q=lake',
    '/reverse?lat=1&lon=1',
    '/tiles/light/0/0/0.png',
    '/route?mode=walk&from=1,1&to=1,2',
  ])('returns 503 for %s', async (requestPath) => {
    expect(await user.sendRequest('GET', requestPath)).toMatchObject({
      status: 503,
      body: { error: { code: 'map_data_missing' } },
    });
  });
});

describe('after npm run geo:import with a relative path', () => {
  let output: string;

  beforeAll(async () => {
    await writeFile(path.join(server.context.config.DATA_DIRECTORY, 'my region.osm'), FIRST_EXTRACT.xml);
    output = (await runImportCommand('my region.osm')).stdout;
  });

  it('has printed its progress', () =>
    expect(output).toMatch(/routing graph[^]+Reading lines[^]+search index[^]+Imported/));

  it('serves the region without a restart', () => expectServedExtract(FIRST_EXTRACT));

  it.each([
    ['grosse strasse', 'Große Straße'],
    ['БУЛОЧ', 'Булочная'],
    ['булачная', 'Булочная'],
    ['書店', '東京書店'],
    ['lodz sondag', 'Łódź Søndag'],
    ['quote co', '<b> "Quote" \\ & Co'],
  ])('finds %s', async (text, expectedName) =>
    expect(await fetchPlaces(user, text)).toMatchObject([{ name: expectedName }]),
  );

  it('exits with status 1 and a message for a missing file', async () => {
    await expect(runImportCommand('missing.pbf')).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/^Cannot read .*missing\.pbf.*unchanged\.$/m),
    });
  });

  it.each([
    ['an empty file', '', 'not an OpenStreetMap extract'],
    ['a web page', '<!doctype html><title>404</title>', 'not an OpenStreetMap extract'],
    ['random bytes', randomBytes(10_000), 'not an OpenStreetMap extract'],
    ['a corrupt PBF', Buffer.from('\0\0\0\r\n\tOSMHeader\x18\x08 corrupt content'), 'truncated or corrupt'],
    ['truncated XML', SECOND_EXTRACT.xml.slice(0, -10), 'truncated or corrupt'],
    ['an extract with no roads', SECOND_EXTRACT.xml.replace('highway', 'landuse'), 'no roads'],
  ])('keeps serving the region after refusing %s', async (_title, content, expectedMessage) => {
    await expect(importContent(content)).rejects.toThrow(expectedMessage);
    await expectServedExtract(FIRST_EXTRACT);
  });

  it('keeps serving the region while the search index loads, and after that fails', async () => {
    async function* failWhileReading() {
      await expectServedExtract(FIRST_EXTRACT);
      yield 'invalid JSON';
    }
    const region = await user.requestBody('GET', '/region');
    await expect(replaceRegion(server.context.db, region, { places: failWhileReading() })).rejects.toThrow('json');
    await expectServedExtract(FIRST_EXTRACT);
  });

  it('refuses a concurrent import', async () => {
    const releaseLock = await acquireImportLock(server.context.db);
    await expect(importContent(SECOND_EXTRACT.xml).finally(releaseLock)).rejects.toThrow('Another import');
  });

  it('switches to the next import after a long reader, without failing a search', async () => {
    const reader = await server.context.db.$client.connect();
    await reader.query('begin; lock table places in access share mode');
    let isImporting = true;
    const completion = importContent(SECOND_EXTRACT.xml).finally(() => (isImporting = false));
    const countWaitingLocks = async () =>
      (await reader.query(`select from pg_locks where relation = 'places'::regclass and not granted`)).rowCount;
    await expect.poll(countWaitingLocks, { timeout: 20_000 }).toBe(1);
    expect(await fetchPlaces(user, FIRST_EXTRACT.streetName)).toHaveLength(1);
    await reader.query('commit').finally(() => reader.release());

    const statuses = new Set();
    await expect
      .poll(async () => statuses.add((await user.sendRequest('GET', '/search?q=harbor')).status) && isImporting, {
        timeout: 25_000,
      })
      .toBe(false);
    await completion;

    expect([...statuses]).toEqual([200]);
    await expectServedExtract(SECOND_EXTRACT);
    expect(await fetchPlaces(user, FIRST_EXTRACT.streetName)).toEqual([]);
    expect(
      (await user.sendRequest('GET', formatRoutePath('drive', FIRST_EXTRACT.start, FIRST_EXTRACT.end))).status,
    ).toBe(422);
  });
});
