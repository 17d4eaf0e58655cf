import type { Coordinates, Forecast } from '@waypact/core';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { LRUCache } from 'lru-cache';

import { defineServerState, type ServerContext } from '../context';

/** About 1 km: finer than the weather models, and too coarse to identify a home. */
const COORDINATE_DECIMAL_COUNT = 2;

const getForecastCache = defineServerState(
  ({ weather }) =>
    new LRUCache<string, Forecast, Coordinates>({
      max: 5000,
      ttl: 15 * millisecondsInMinute,
      ignoreFetchAbort: true,
      fetchMethod: (_key, _staleForecast, { context: coordinates }) => weather.fetchForecast(coordinates),
    }),
);

export function getForecast(context: ServerContext, coordinates: Coordinates): Promise<Forecast> {
  const lat = Number(coordinates.lat.toFixed(COORDINATE_DECIMAL_COUNT));
  const lon = Number(coordinates.lon.toFixed(COORDINATE_DECIMAL_COUNT));
  // A forecast starts with the current hour, so none is reused in the next.
  const hourIndex = Math.floor(context.clock.getTime().valueOf() / millisecondsInHour);
  return getForecastCache(context).forceFetch(`${lat},${lon},${hourIndex}`, { context: { lat, lon } });
}
