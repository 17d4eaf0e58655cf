import { createTripFileName, serializeGpx, type Trip } from '@waypact/core';

import type { ServerContext } from '../context';
import { loadTrack } from './trip-tracks';
import { listTrips } from './trips';

interface TripFile {
  trip: Trip;
  /** Unique among the user's trips, also on a file system that ignores case. */
  fileName: string;
  gpx: string;
}

/** Yields each of the user's trips as GPX, holding one track in memory at a time. */
export async function* iterateTripFiles(context: ServerContext, ownerId: string): AsyncGenerator<TripFile> {
  const usedFileNames = new Set<string>();
  let { items } = await listTrips(context, ownerId);
  while (items.length > 0) {
    for (const trip of items) {
      let fileName = createTripFileName(trip.name, 'gpx');
      for (let copyNumber = 2; usedFileNames.has(fileName.toLowerCase()); copyNumber++) {
        fileName = createTripFileName(trip.name, `${copyNumber}.gpx`);
      }
      usedFileNames.add(fileName.toLowerCase());
      const segments = await loadTrack(context, { ownerId, tripId: trip.id });
      yield { trip, fileName, gpx: serializeGpx({ name: trip.name, segments }) };
    }
    const { startedAt, id } = items.at(-1)!;
    ({ items } = await listTrips(context, ownerId, [startedAt, id]));
  }
}
