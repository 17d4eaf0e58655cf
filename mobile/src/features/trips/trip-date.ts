import type { TripSummary } from '@waypact/core';
import { format } from 'date-fns/format';

/** `Sat 6 Jun 2026`. */
export function formatTripDate({ startedAt }: TripSummary): string {
  return format(startedAt, 'EEE d MMM yyyy');
}
