import { MAX_OFFLINE_ZOOM, MAX_TILE_ZOOM } from '@waypact/core';
import type {
  ExpressionSpecification,
  GeoJSONSource,
  LayerSpecification,
  Map as MaplibreMap,
  RasterTileSource,
  StyleSpecification,
} from 'maplibre-gl';
import { shallow } from 'zustand/shallow';

import { MAP_COLORS_BY_SCHEME } from '@/theme/map-colors';
import type { SchemeName } from '@/theme/tokens';

import { TILE_SIZE_POINTS } from '../camera';
import { LINE_CASING_WIDTH, LINE_STYLES } from '../map-style';
import type { MapLine } from '../types';
import type { TileLayers } from '../use-tile-layers';
import { convertToPositions, createWorldOutline } from './geometry';
import { getTileFailureCount, OFFLINE_TILE_URL_TEMPLATE, SERVER_TILE_URL_PREFIX } from './tile-protocols';

/** The outline's coasts are kilometres off, so the sea fades into a neutral colour before this maplibre-gl zoom. */
const MAX_OUTLINE_ZOOM = 9;
const LOWEST_LINE_LAYER_ID = 'area-fill';

const handledFailureCountByMap = new WeakMap<MaplibreMap, number>();
const pointListsBySource = new WeakMap<GeoJSONSource, MapLine['points'][]>();

/** The layers that every map has. `applyColorScheme` gives them their colours. */
export function createBaseStyle(): StyleSpecification {
  const emptySource = { type: 'geojson', data: { type: 'FeatureCollection', features: [] } };
  const lineLayers = LINE_STYLES.flatMap(({ kind, width }) =>
    [`${kind}-casing`, kind].map((id): LayerSpecification => ({
      id,
      type: 'line',
      source: kind,
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: { 'line-width': id === kind ? width : width + LINE_CASING_WIDTH },
    })),
  );
  return {
    version: 8,
    transition: { duration: 0 },
    sources: {
      world: { type: 'geojson', data: createWorldOutline(), maxzoom: 4 },
      ...Object.fromEntries(LINE_STYLES.map(({ kind }) => [kind, emptySource])),
    },
    layers: [
      { id: 'sea', type: 'background', paint: { 'background-color': 'transparent' } },
      { id: 'land', type: 'fill', source: 'world', maxzoom: MAX_OUTLINE_ZOOM },
      { id: 'borders', type: 'line', source: 'world', maxzoom: MAX_OUTLINE_ZOOM },
      { id: LOWEST_LINE_LAYER_ID, type: 'fill', source: 'area' },
      ...lineLayers,
    ],
  };
}

export function applyColorScheme(map: MaplibreMap, schemeName: SchemeName): void {
  const colors = MAP_COLORS_BY_SCHEME[schemeName];
  const seaColorStops = [MAX_OUTLINE_ZOOM - 2, colors.sea, MAX_OUTLINE_ZOOM, colors.unmapped];
  const seaColor = ['interpolate', ['linear'], ['zoom'], ...seaColorStops] as ExpressionSpecification;
  map.setPaintProperty('sea', 'background-color', seaColor);
  map.setPaintProperty('land', 'fill-color', colors.land);
  map.setPaintProperty('borders', 'line-color', colors.border);
  map.setPaintProperty(LOWEST_LINE_LAYER_ID, 'fill-color', colors.areaFill);
  for (const { kind, colorName } of LINE_STYLES) {
    map.setPaintProperty(kind, 'line-color', colors[colorName]);
    map.setPaintProperty(`${kind}-casing`, 'line-color', colors.casing);
  }
}

/** Adds, replaces or removes a raster layer, unless it already shows `url`. */
function setTileLayer(map: MaplibreMap, id: string, url: string | undefined, maxzoom: number): void {
  const source = map.getSource<RasterTileSource>(id);
  if (source?.serialize().tiles?.[0] === url) return;
  if (source) map.removeLayer(id).removeSource(id);
  if (url) {
    map.addSource(id, { type: 'raster', tiles: [url], tileSize: TILE_SIZE_POINTS, maxzoom });
    map.addLayer({ id, type: 'raster', source: id, paint: { 'raster-fade-duration': 0 } }, LOWEST_LINE_LAYER_ID);
  }
}

export function applyTileLayers(
  map: MaplibreMap,
  { serverPathTemplate, offlineRevision, offlineBrightness, isOnline }: TileLayers,
): void {
  const serverUrl = serverPathTemplate && SERVER_TILE_URL_PREFIX + serverPathTemplate;
  const offlineUrl = offlineRevision ? `${OFFLINE_TILE_URL_TEMPLATE}?revision=${offlineRevision}` : undefined;
  // maplibre-gl does not request a failed tile again, and reloading one in place crashes its renderer.
  if (isOnline && handledFailureCountByMap.get(map) !== getTileFailureCount()) {
    if (getTileFailureCount() > 0) setTileLayer(map, 'server', undefined, MAX_TILE_ZOOM);
    handledFailureCountByMap.set(map, getTileFailureCount());
  }
  setTileLayer(map, 'server', serverUrl, MAX_TILE_ZOOM);
  setTileLayer(map, 'offline', offlineUrl, MAX_OFFLINE_ZOOM);
  if (!offlineUrl) return;

  // Offline, the server's layer falls back to blurred tiles of a lower zoom, which must not cover downloaded ones.
  map.moveLayer('offline', isOnline && serverUrl ? 'server' : LOWEST_LINE_LAYER_ID);
  map.setPaintProperty('offline', 'raster-brightness-max', offlineBrightness);
}

/** Sends a kind's lines to the worker only if the identity of one of their point arrays changed. */
export function applyLines(map: MaplibreMap, lines: readonly MapLine[]): void {
  for (const { kind } of LINE_STYLES) {
    const source = map.getSource<GeoJSONSource>(kind)!;
    const pointLists = lines.filter((line) => line.kind === kind && line.points.length > 1).map(({ points }) => points);
    if (shallow(pointLists, pointListsBySource.get(source) ?? [])) continue;
    pointListsBySource.set(source, pointLists);
    const coordinates = pointLists.map(convertToPositions);
    source.setData(
      kind === 'area'
        ? { type: 'MultiPolygon', coordinates: coordinates.map((ring) => [ring]) }
        : { type: 'MultiLineString', coordinates },
    );
  }
}
