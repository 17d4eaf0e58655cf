import { type Bounds, type Coordinates, iterateTiles, TILE_SIZE_PX, type TileTheme } from '@waypact/core';
import { formatQuery, formatTilePath, getTileAt } from '@waypact/dev/testing/geo-client';
import type { ApiClient } from '@waypact/dev/testing/test-users';
import sharp from 'sharp';
import { expect } from 'vitest';

import { getTileExtent, projectCoordinates } from '../../src/geo/projection';
import { PALETTES } from '../../src/geo/tiles/palettes';

/** Returns the RGBA value that the map has at `coordinates`. */
export async function fetchPixel(
  client: ApiClient,
  coordinates: Coordinates,
  zoom: number,
  theme: TileTheme = 'light',
) {
  const tile = getTileAt(coordinates, zoom);
  const pixels = await sharp(await client.requestBody<Buffer>('GET', formatTilePath(tile, theme)))
    .ensureAlpha()
    .raw()
    .toBuffer();
  const [[x, y], [minX, , maxX, maxY]] = [projectCoordinates(coordinates), getTileExtent(tile)];
  const [column, row] = [x - minX, maxY - y].map((offset) => Math.trunc((offset / (maxX - minX)) * TILE_SIZE_PX));
  const index = (row * TILE_SIZE_PX + column) * 4;
  return [...pixels.subarray(index, index + 4)];
}

export async function isDrawnAsWater(
  client: ApiClient,
  coordinates: Coordinates,
  zoom: number,
  theme: TileTheme = 'light',
) {
  const pixel = await fetchPixel(client, coordinates, zoom, theme);
  // Palette quantization shifts a colour slightly.
  return Buffer.from(PALETTES[theme].water.slice(1), 'hex').every(
    (value, channel) => Math.abs(value - pixel[channel]) < 6,
  );
}

/** Downloads every tile of `area`, and expects the estimate to be within 30% of their size. */
export async function expectAccurateEstimate(client: ApiClient, area: Bounds) {
  const tiles = await Promise.all(
    [...iterateTiles(area)].map((tile) => client.requestBody<Buffer>('GET', formatTilePath(tile))),
  );
  const estimate = await client.requestBody('GET', `/region/estimate?${formatQuery(area)}`);
  expect(estimate.tileCount).toBe(tiles.length);
  expect(Math.abs(estimate.sizeBytes / Buffer.concat(tiles).length - 1)).toBeLessThan(0.3);
}
