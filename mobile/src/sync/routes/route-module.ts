import {
  computeDistanceM,
  computeRouteProgress,
  type Coordinates,
  type DecodedRoute,
  decodeRoute,
  type Route,
  type TravelMode,
} from '@waypact/core';

import { RequestError } from '@/api/client';
import { type Account, CACHE_KEY_PREFIX } from '@/sync/account';

export interface RouteRequest {
  mode: TravelMode;
  from: Coordinates;
  to: Coordinates;
  /** `from` is the user's position: without the server, a cached route that passes near it is accepted. */
  isFromOwnPosition?: boolean;
}

interface CachedRoute extends Pick<RouteRequest, 'mode' | 'from' | 'to'> {
  /** Epoch milliseconds. */
  fetchedAt: number;
  route: Route;
}

const KEY_PREFIX = `${CACHE_KEY_PREFIX}routes/`;
export const MAX_CACHED_ROUTE_COUNT = 500;
const MAX_CACHED_POLYLINE_LENGTH = 2_000_000;
const FRESH_DURATION_MS = 24 * 60 * 60 * 1000;
const MAX_ORIGIN_OFFSET_M = 300;
const MAX_DESTINATION_OFFSET_M = 25;

function formatPoint({ lat, lon }: Coordinates): string {
  return `${lat.toFixed(5)},${lon.toFixed(5)}`;
}

export function getRouteKey({ mode, from, to }: RouteRequest): string {
  return `${mode}/${formatPoint(from)}/${formatPoint(to)}`;
}

/** Routes from the server, through a persisted, bounded cache. */
class RouteRepository {
  /** In order of `fetchedAt`. Loaded on first use, so that it does not delay start-up. */
  private cache?: Promise<Map<string, CachedRoute>>;

  constructor(private readonly account: Account) {}

  async loadRoute(request: RouteRequest, signal?: AbortSignal): Promise<DecodedRoute> {
    const exactEntry = (await this.loadCache()).get(getRouteKey(request));
    if (exactEntry && Date.now() - exactEntry.fetchedAt < FRESH_DURATION_MS) return decodeRoute(exactEntry.route);

    // On a connection that never answers, a request would delay the cached route until its timeout.
    const isOffline = this.account.connection.store.getState().status === 'offline';
    const offlineRoute = isOffline && (await this.findCachedRoute(request));
    if (offlineRoute) return offlineRoute;

    try {
      const params = { mode: request.mode, from: formatPoint(request.from), to: formatPoint(request.to) };
      const { data: route } = await this.account.api.get<Route>('/route', { params, signal });
      // A full disk must not withhold the route.
      await this.storeRoute(request, route).catch(() => {});
      return decodeRoute(route);
    } catch (error) {
      const cachedRoute = error instanceof RequestError && !error.isPermanent && (await this.findCachedRoute(request));
      if (cachedRoute) return cachedRoute;
      throw error;
    }
  }

  private loadCache(): Promise<Map<string, CachedRoute>> {
    this.cache ??= this.account.storage.listValues<CachedRoute>(KEY_PREFIX).then((entries) => {
      entries.sort((first, second) => first.fetchedAt - second.fetchedAt);
      return new Map(entries.map((entry) => [getRouteKey(entry), entry]));
    });
    return this.cache;
  }

  private async findCachedRoute(request: RouteRequest): Promise<DecodedRoute | undefined> {
    const cache = await this.loadCache();
    const exactEntry = cache.get(getRouteKey(request));
    if (exactEntry || !request.isFromOwnPosition) return exactEntry && decodeRoute(exactEntry.route);

    return [...cache.values()]
      .filter(({ mode, to }) => mode === request.mode && computeDistanceM(to, request.to) <= MAX_DESTINATION_OFFSET_M)
      .map((entry) => {
        const route = decodeRoute(entry.route);
        // The route begins at the nearest road, which may be far from the position that requested it.
        const originOffsetM = computeDistanceM(entry.from, request.from);
        const offsetM = Math.min(originOffsetM, computeRouteProgress(route, request.from).distanceFromRouteM);
        return { route, offsetM };
      })
      .filter(({ offsetM }) => offsetM <= MAX_ORIGIN_OFFSET_M)
      .sort((first, second) => first.offsetM - second.offsetM)[0]?.route;
  }

  private async storeRoute({ mode, from, to }: RouteRequest, route: Route): Promise<void> {
    const cache = await this.loadCache();
    const entry: CachedRoute = {
      mode,
      from: { lat: from.lat, lon: from.lon },
      to: { lat: to.lat, lon: to.lon },
      fetchedAt: Date.now(),
      route,
    };
    const key = getRouteKey(entry);
    const writes: Record<string, CachedRoute | undefined> = { [KEY_PREFIX + key]: entry };
    cache.delete(key);
    cache.set(key, entry);

    let polylineLength = [...cache.values()].reduce((total, cached) => total + cached.route.polyline.length, 0);
    for (const [oldestKey, oldestEntry] of cache) {
      if (cache.size <= MAX_CACHED_ROUTE_COUNT && polylineLength <= MAX_CACHED_POLYLINE_LENGTH) break;
      cache.delete(oldestKey);
      writes[KEY_PREFIX + oldestKey] = undefined;
      polylineLength -= oldestEntry.route.polyline.length;
    }
    await this.account.storage.writeValues(writes);
  }
}

export function routeModule(account: Account): RouteRepository {
  return new RouteRepository(account);
}
