import type { Coordinates, Forecast } from '@waypact/core';

import { ApiError } from '../errors';

export interface WeatherGateway {
  fetchForecast(coordinates: Coordinates): Promise<Forecast>;
}

export function createOpenMeteoGateway(_weatherUrl: string | undefined): WeatherGateway {
  return { fetchForecast: () => Promise.reject(new ApiError('weather_unavailable', 'no forecast source')) };
}
