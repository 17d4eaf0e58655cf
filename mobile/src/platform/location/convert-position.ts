import type { LocationFix } from './types';

/** The fields that expo-location and the Geolocation API have in common. */
interface PositionCoordinates {
  latitude: number;
  longitude: number;
  accuracy: number | null;
  altitude: number | null;
  altitudeAccuracy: number | null;
  heading: number | null;
  speed: number | null;
}

const UNKNOWN_ACCURACY_M = 1000;

/** iOS reports an unknown measurement as a negative number, and browsers as null or NaN. */
function readMeasurement(value: number | null): number | undefined {
  return value !== null && value >= 0 ? value : undefined;
}

/** Phones report an unknown altitude as 0, with an accuracy of 0 or less. It would count as a descent and a climb. */
function readElevation({ altitude, altitudeAccuracy }: PositionCoordinates): number | undefined {
  return altitude === null || (altitude === 0 && (altitudeAccuracy ?? 0) <= 0) ? undefined : altitude;
}

export function convertPosition(coordinates: PositionCoordinates, time: number): LocationFix {
  return {
    lat: coordinates.latitude,
    lon: coordinates.longitude,
    time: Math.round(time),
    accuracyM: readMeasurement(coordinates.accuracy) ?? UNKNOWN_ACCURACY_M,
    ele: readElevation(coordinates),
    // Android reports a stationary device as heading north.
    heading: coordinates.speed === 0 ? undefined : readMeasurement(coordinates.heading),
    speedMps: readMeasurement(coordinates.speed),
  };
}
