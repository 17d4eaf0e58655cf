import { FORECAST_HOUR_COUNT, type WeatherGateway } from '@waypact/server/gateways/weather';

const HOUR_MS = 3_600_000;
/** WMO codes from clear sky to light showers. */
const WEATHER_CODES = [0, 1, 1, 2, 2, 3, 80];

/** Computes a mild day with passing showers from the position and the time. */
export function createFakeWeatherGateway(): WeatherGateway {
  return {
    async fetchForecast({ lat, lon }) {
      const firstHourIndex = Math.floor(Date.now() / HOUR_MS);
      const localVariation = Math.sin(lat * 40 + lon * 25);
      const hours = Array.from({ length: FORECAST_HOUR_COUNT }, (_value, offset) => {
        const hourIndex = firstHourIndex + offset;
        const solarHour = (hourIndex + lon / 15) % 24;
        const cloudFraction = (1 + Math.sin(hourIndex / 3 + localVariation)) / 2;
        return {
          time: new Date(hourIndex * HOUR_MS).toISOString(),
          temperatureC: Math.round(15 + 5 * Math.cos(((solarHour - 15) / 12) * Math.PI) + 2 * localVariation),
          weatherCode: WEATHER_CODES[Math.round(cloudFraction ** 2 * (WEATHER_CODES.length - 1))]!,
          windSpeedKmh: Math.round(6 + 12 * cloudFraction),
          precipitationProbability: 5 * Math.round(12 * cloudFraction ** 4),
        };
      });
      return { hours };
    },
  };
}
