import { hash } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { promisify } from 'node:util';

import { TILE_SIZE_PX, type TileAddress, type TileTheme } from '@waypact/core';

import { loadMapnik, type MapnikMap } from '../mapnik';
import { getTileExtent, TILE_SIZE_POINTS } from '../projection';
import { getRegionPath } from '../region-files';
import { createStyleXml, LABEL_BUFFER_PX } from './style';

/** The style has few hues, and a palette of 128 colours makes a tile about 15% smaller than one of 256. */
const IMAGE_FORMAT = 'png8:m=h:c=128';

interface LoadedStyle {
  xml: string;
  version: string;
  /** A `MapnikMap` renders one tile at a time. The caller's concurrency bounds this pool. */
  idleMaps: MapnikMap[];
}

export interface TileRenderer {
  /** Changes whenever the style of `theme` at `zoom` does. */
  getStyleVersion(theme: TileTheme, zoom: number): string;
  /** Renders a PNG on one libuv thread. */
  renderTile(theme: TileTheme, tile: TileAddress): Promise<Buffer>;
}

export function createTileRenderer(regionDirectory: string): TileRenderer {
  const { mapnik, fallbackFontNames } = loadMapnik();
  // Unmaps the layer files of a previous region, whose disk space is otherwise never released.
  mapnik.clearCache();
  const layerDirectory = getRegionPath(regionDirectory, 'layers');
  const resources = { layerFileNames: readdirSync(layerDirectory), fallbackFontNames };
  const styles: Record<TileTheme, LoadedStyle[]> = { light: [], dark: [] };

  function getStyle(theme: TileTheme, zoom: number): LoadedStyle {
    if (!styles[theme][zoom]) {
      const xml = createStyleXml(theme, zoom, resources);
      styles[theme][zoom] = { xml, version: hash('sha1', xml).slice(0, 10), idleMaps: [] };
    }
    return styles[theme][zoom];
  }

  function loadMap(xml: string): Promise<MapnikMap> {
    const map = new mapnik.Map(TILE_SIZE_PX, TILE_SIZE_PX);
    return promisify(map.fromString).call(map, xml, { strict: true, base: `${layerDirectory}/` });
  }

  return {
    getStyleVersion: (theme, zoom) => getStyle(theme, zoom).version,
    async renderTile(theme, tile) {
      const { xml, idleMaps } = getStyle(theme, tile.z);
      const map = idleMaps.pop() ?? (await loadMap(xml));
      map.extent = getTileExtent(tile);
      const image = new mapnik.Image(TILE_SIZE_PX, TILE_SIZE_PX);
      await promisify(map.render).call(map, image, {
        scale: TILE_SIZE_PX / TILE_SIZE_POINTS,
        buffer_size: LABEL_BUFFER_PX,
      });
      const png = await promisify(image.encode).call(image, IMAGE_FORMAT);
      idleMaps.push(map);
      return png;
    },
  };
}
