import { formatDistance, formatDuration, joinMetadata, type RouteProgress, type UnitSystem } from '@waypact/core';

import { formatClockTime } from '@/components/date-text';

type RemainingRoute = Pick<RouteProgress, 'remainingDistanceM' | 'remainingDurationSec'>;

/** An estimate is not accurate to the second. */
export function formatTravelTime(durationSec: number): string {
  return formatDuration(Math.max(60, durationSec));
}

/** `1.2 km · Arrive 14:05`, with the time in the device's format. */
export function describeArrival(
  { remainingDistanceM, remainingDurationSec }: RemainingRoute,
  units: UnitSystem,
  currentTime: number,
): string {
  return joinMetadata(
    formatDistance(remainingDistanceM, units),
    `Arrive ${formatClockTime(currentTime + remainingDurationSec * 1000)}`,
  );
}

/** `16 min · 1.2 km · Arrive 14:05`. */
export function describeRemainingRoute(remaining: RemainingRoute, units: UnitSystem, currentTime: number): string {
  return joinMetadata(formatTravelTime(remaining.remainingDurationSec), describeArrival(remaining, units, currentTime));
}
