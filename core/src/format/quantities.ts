import type { Coordinates, UnitSystem } from '../schemas/common';

const METERS_PER_MILE = 1609.344;
const METERS_PER_FOOT = 0.3048;

export function formatNumber(value: number, fractionDigits = 0): string {
  // Adding zero turns a rounded -0 into 0.
  const [integerPart = '', ...fractionPart] = (Number(value.toFixed(fractionDigits)) + 0)
    .toFixed(fractionDigits)
    .split('.');
  return [integerPart.replace(/\B(?=(\d{3})+$)/g, ','), ...fractionPart].join('.');
}

/** `1 checkpoint`, `2 checkpoints`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function formatDistance(distanceM: number, units: UnitSystem): string {
  if (units === 'metric' && Math.round(distanceM) < 1000) return `${formatNumber(distanceM)} m`;
  if (units === 'imperial' && distanceM < METERS_PER_MILE / 10)
    return `${formatNumber(distanceM / METERS_PER_FOOT)} ft`;
  const [distance, symbol] = units === 'metric' ? [distanceM / 1000, 'km'] : [distanceM / METERS_PER_MILE, 'mi'];
  return `${formatNumber(distance, distance < 100 ? 1 : 0)} ${symbol}`;
}

export function formatSpeed(speedMps: number, units: UnitSystem): string {
  return units === 'metric'
    ? `${formatNumber(speedMps * 3.6)} km/h`
    : `${formatNumber((speedMps * 3600) / METERS_PER_MILE)} mph`;
}

export function formatArea(areaKm2: number, units: UnitSystem): string {
  const [area, symbol] = units === 'metric' ? [areaKm2, 'km²'] : [areaKm2 / (METERS_PER_MILE / 1000) ** 2, 'mi²'];
  return `${formatNumber(area, area < 10 ? 1 : 0)} ${symbol}`;
}

export function formatTemperature(temperatureC: number, units: UnitSystem): string {
  return units === 'metric' ? `${formatNumber(temperatureC)}°C` : `${formatNumber(temperatureC * 1.8 + 32)}°F`;
}

/** `45 s`, `16 min`, `2 h 5 min`. */
export function formatDuration(durationSec: number): string {
  if (Math.round(durationSec) < 60) return `${Math.round(durationSec)} s`;
  const totalMinutes = Math.round(durationSec / 60);
  const [hours, minutes] = [Math.floor(totalMinutes / 60), totalMinutes % 60];
  return [hours > 0 && `${formatNumber(hours)} h`, minutes > 0 && `${minutes} min`].filter(Boolean).join(' ');
}

export function formatMovingTime(movingSec: number): string {
  return movingSec > 0 ? formatDuration(Math.max(1, movingSec)) : 'Unknown';
}

/** `4:05`, `1:02:03`. */
export function formatStopwatch(durationSec: number): string {
  const totalSec = Math.floor(durationSec);
  const units = [Math.floor(totalSec / 3600), Math.floor(totalSec / 60) % 60, totalSec % 60];
  return units
    .slice(totalSec < 3600 ? 1 : 0)
    .map((value, index) => String(value).padStart(index === 0 ? 1 : 2, '0'))
    .join(':');
}

export function formatCoordinates({ lat, lon }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}

/** `just now`, `2 min ago`, `3 h ago`, `4 days ago`. */
export function formatAge(ageMs: number): string {
  const minutes = Math.floor(ageMs / 60_000);
  if (minutes < 1) return 'just now';
  if (minutes < 60) return `${minutes} min ago`;
  const hours = Math.floor(minutes / 60);
  return hours < 24 ? `${hours} h ago` : `${formatCount(Math.floor(hours / 24), 'day')} ago`;
}
