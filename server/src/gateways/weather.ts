import { type Coordinates, type Forecast, forecastHourSchema } from '@waypact/core';
import * as z from 'zod';

import { ApiError } from '../errors';

export const FORECAST_HOUR_COUNT = 24;
const REQUEST_TIMEOUT_MS = 4000;

export interface WeatherGateway {
  /** Throws `weather_unavailable` on any failure. */
  fetchForecast(coordinates: Coordinates): Promise<Forecast>;
}

/** A value is null where the server has no model data for it. */
const seriesSchema = z.array(z.number().nullable());
const hourlySchema = z.object({
  temperature_2m: seriesSchema,
  weather_code: seriesSchema,
  wind_speed_10m: seriesSchema,
  precipitation_probability: seriesSchema.optional(),
});
const responseSchema = z.object({ hourly: hourlySchema.extend({ time: z.array(z.number()) }) });

async function requestForecast(weatherUrl: string, { lat, lon }: Coordinates, timeoutMs: number): Promise<Forecast> {
  const url = new URL(weatherUrl);
  url.pathname = url.pathname.replace(/(\/v1(\/forecast)?)?\/?$/, '/v1/forecast');
  // The default units are °C and km/h.
  const parameters = {
    latitude: lat,
    longitude: lon,
    hourly: Object.keys(hourlySchema.shape).join(),
    forecast_hours: FORECAST_HOUR_COUNT,
    timeformat: 'unixtime',
  };
  for (const [name, value] of Object.entries(parameters)) url.searchParams.set(name, String(value));

  const response = await fetch(url, { signal: AbortSignal.timeout(timeoutMs), redirect: 'error' });
  const body = await response.text();
  if (!response.ok) throw new ApiError('weather_unavailable', `weather server returned status=${response.status}`);
  const { hourly } = responseSchema.parse(JSON.parse(body));
  const hours = hourly.time.flatMap(
    (timeSec, index) =>
      forecastHourSchema.safeParse({
        time: new Date(timeSec * 1000).toISOString(),
        temperatureC: hourly.temperature_2m[index],
        weatherCode: hourly.weather_code[index],
        windSpeedKmh: hourly.wind_speed_10m[index],
        precipitationProbability: hourly.precipitation_probability?.[index] ?? null,
      }).data ?? [],
  );
  if (hours.length === 0)
    throw new ApiError('weather_unavailable', `weather server has no data for lat=${lat} lon=${lon}`);
  return { hours };
}

/** Reads the forecast API of the Open-Meteo server at `weatherUrl`. */
export function createOpenMeteoGateway(weatherUrl: string | undefined, timeoutMs = REQUEST_TIMEOUT_MS): WeatherGateway {
  return {
    async fetchForecast(coordinates) {
      if (!weatherUrl) throw new ApiError('weather_unavailable', 'WEATHER_URL is not set');
      return requestForecast(weatherUrl, coordinates, timeoutMs).catch((error: Error) => {
        // The message of a fetch error can hold WEATHER_URL, which is private to the operator.
        throw error instanceof ApiError
          ? error
          : new ApiError('weather_unavailable', `weather request failed: ${error.name}`);
      });
    },
  };
}
