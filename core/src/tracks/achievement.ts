import { SphericalMercator } from '@mapbox/sphericalmercator';

import { formatDistance, formatMovingTime } from '../format/quantities';
import { joinMetadata } from '../format/text';
import { computeBounds } from '../geo/bounds';
import type { TileAddress } from '../geo/tiles';
import type { Coordinates, UnitSystem } from '../schemas/common';
import type { TrackStats } from './stats';

export interface FrameTile extends TileAddress {
  left: number;
  top: number;
  size: number;
}

/** A static map around a track, in the pixels of `ACHIEVEMENT_LAYOUT`. */
export interface TrackFrame {
  tiles: FrameTile[];
  projectPoint(point: Coordinates): [x: number, y: number];
}

/** The achievement image, in pixels. The video is the same picture at a smaller scale. */
export const ACHIEVEMENT_LAYOUT = {
  size: 1080,
  mapHeight: 864,
  margin: 48,
  lineWidth: 12,
  fontSizes: { name: 44, figures: 68, brand: 34, attribution: 22 },
};
export const MAP_ATTRIBUTION = '© OpenStreetMap contributors';

const TRACK_PADDING = 120;
/** Tiles are drawn within a factor of √2 of this size. */
const PREFERRED_TILE_SIZE = 600;
const MAX_FRAME_ZOOM = 17;
const mercator = new SphericalMercator();
const WORLD_WIDTH_M = 2 * mercator.forward([180, 0])[0];

/** `points` must not be empty. Above `maxZoom`, tiles are enlarged up to twice their size. */
export function fitTrackFrame(points: readonly Coordinates[], maxZoom = MAX_FRAME_ZOOM): TrackFrame {
  const { size: width, mapHeight: height } = ACHIEVEMENT_LAYOUT;
  const { north, south, east, west } = computeBounds(points)!;

  /** In world widths from the top left corner. East of the antimeridian, x continues past 1. */
  function projectToWorld({ lat, lon }: Coordinates): [x: number, y: number] {
    const [eastingM, northingM] = mercator.forward([lon, lat]);
    return [0.5 + eastingM / WORLD_WIDTH_M + (lon < west ? 1 : 0), 0.5 - northingM / WORLD_WIDTH_M];
  }

  const [minX, minY] = projectToWorld({ lat: north, lon: west });
  const [maxX, maxY] = projectToWorld({ lat: south, lon: east });
  const fittedWorldSize = Math.min(
    (width - 2 * TRACK_PADDING) / (maxX - minX),
    (height - 2 * TRACK_PADDING) / (maxY - minY),
    PREFERRED_TILE_SIZE * 2 ** Math.min(MAX_FRAME_ZOOM, maxZoom + 1),
  );
  const z = Math.min(maxZoom, Math.max(0, Math.round(Math.log2(fittedWorldSize / PREFERRED_TILE_SIZE))));
  // Whole pixels leave no seams between tiles.
  const size = Math.floor(fittedWorldSize / 2 ** z);
  const worldSize = size * 2 ** z;
  const originX = Math.round(((minX + maxX) * worldSize - width) / 2);
  const originY = Math.round(((minY + maxY) * worldSize - height) / 2);

  const tiles: FrameTile[] = [];
  for (let y = Math.max(0, Math.floor(originY / size)); y < 2 ** z && y * size < originY + height; y++) {
    for (let column = Math.floor(originX / size); column * size < originX + width; column++) {
      const x = column & (2 ** z - 1);
      tiles.push({ z, x, y, left: column * size - originX, top: y * size - originY, size });
    }
  }
  return {
    tiles,
    projectPoint(point) {
      const [x, y] = projectToWorld(point);
      // A point just outside the bounds takes the nearest copy of the world.
      const nearestX = x - Math.round(x - (minX + maxX) / 2);
      return [nearestX * worldSize - originX, y * worldSize - originY];
    },
  };
}

/** `12.4 km · 3 h 5 min`, without the duration where it is unknown. */
export function formatAchievementFigures({ distanceM, movingSec }: TrackStats, units: UnitSystem): string {
  return joinMetadata(formatDistance(distanceM, units), movingSec > 0 && formatMovingTime(movingSec));
}
