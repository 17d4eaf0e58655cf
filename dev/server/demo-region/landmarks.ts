import { computeDistanceM, decodePolyline, type Place, travelModeSchema } from '@waypact/core';
import type { ServerContext } from '@waypact/server/context';
import { ApiError } from '@waypact/server/errors';
import { searchPlaces } from '@waypact/server/services/geocoding';
import { getRegion } from '@waypact/server/services/region';
import { findRoute } from '@waypact/server/services/routes';

/** In order of preference. */
const CATEGORIES = [
  'marina',
  'museum',
  'castle',
  'station',
  'beach',
  'village',
  'camp_site',
  'casino',
  'attraction',
  'park',
  'cafe',
  'pub',
  'restaurant',
  'hotel',
  'place_of_worship',
  'hamlet',
];
const MIN_SEPARATION_M = 200;
const MAX_ROUTE_GAP_M = 150;

async function isReachable(context: ServerContext, place: Place): Promise<boolean> {
  const { center } = await getRegion(context);
  try {
    const routes = await Promise.all(
      travelModeSchema.options.map((mode) => findRoute(context, { mode, from: center, to: place })),
    );
    return routes.every(({ polyline }) => computeDistanceM(decodePolyline(polyline).at(-1)!, place) < MAX_ROUTE_GAP_M);
  } catch (error) {
    if (error instanceof ApiError) return false;
    throw error;
  }
}

/** Returns up to `count` varied places near the centre of the imported region, which both a car and a walker reach. */
export async function listLandmarks(context: ServerContext, count: number): Promise<Place[]> {
  const { center } = await getRegion(context);
  const candidates = [];
  for (const category of CATEGORIES) {
    const places = (await searchPlaces(context, category, center)).filter((place) => place.category === category);
    candidates.push(...places.map((place, rank) => ({ place, rank })));
  }

  const landmarks: Place[] = [];
  for (const { place } of candidates.sort((first, second) => first.rank - second.rank)) {
    if (landmarks.length === count) break;
    const isSeparate = landmarks.every((other) => computeDistanceM(place, other) > MIN_SEPARATION_M);
    if (isSeparate && (await isReachable(context, place))) landmarks.push(place);
  }
  return landmarks;
}
