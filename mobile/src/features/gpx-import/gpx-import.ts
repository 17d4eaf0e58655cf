import {
  assertGpxSize,
  type Checkpoint,
  formatCount,
  formatNumber,
  type GpxDocument,
  GpxError,
  type GpxWaypoint,
  MAX_CHECKPOINT_COUNT,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  truncateText,
} from '@waypact/core';

import type { PickedFile } from '@/platform/files/types';
import type { Account } from '@/sync/account';
import { tripModule } from '@/sync/trips/trip-module';

export interface GpxImportResult {
  name: string;
  waypoints: GpxWaypoint[];
  warnings: string[];
  /** Undefined if the file has no track. */
  tripId?: string;
}

/** The parser yields to the UI after this long. */
const TIME_SLICE_MS = 40;

const MESSAGE_BY_ERROR_CODE: Record<GpxError['code'], string> = {
  too_large: 'This file is larger than 20 MB. Split it into smaller files and import those.',
  not_xml: "This isn't a GPX file: it contains no XML. Export the track as GPX and try again.",
  not_gpx: 'This is another kind of XML file, not GPX. Export the track as GPX and try again.',
  truncated: 'This file is incomplete: it stops before its end. Download or export it again.',
  malformed: 'This file is damaged: its XML is not valid. Export it again.',
};

export function describeImportError(error: unknown): string {
  if (!(error instanceof GpxError)) return "The file couldn't be read or stored. Check your free space and try again.";
  const position = error.lineNumber ? ` The first error is on line ${formatNumber(error.lineNumber)}.` : '';
  return MESSAGE_BY_ERROR_CODE[error.code] + position;
}

function listWarnings({ name, waypoints, skippedPointCount }: GpxDocument): string[] {
  const texts = [name, ...waypoints.flatMap((waypoint) => [waypoint.name, waypoint.description])];
  return [
    skippedPointCount > 0 &&
      `Skipped ${formatCount(skippedPointCount, 'point')} with an invalid latitude or longitude.`,
    // The decoder substitutes U+FFFD for invalid bytes.
    texts.some((text) => text?.includes('\uFFFD')) &&
      "Some letters couldn't be read, because the file isn't saved in the text encoding that it declares. Check the names.",
  ].filter((warning) => warning !== false);
}

/** Stores the file's track as a trip. Resolves to undefined, and stores nothing, if `signal` aborts first. */
export async function importGpxFile(
  account: Account,
  file: PickedFile,
  signal: AbortSignal,
  onProgress: (fraction: number) => void,
): Promise<GpxImportResult | undefined> {
  assertGpxSize(file.sizeBytes);
  const [{ parseGpxIncrementally }, bytes] = await Promise.all([import('@waypact/core/gpx-parser'), file.readBytes()]);
  const steps = parseGpxIncrementally(bytes);
  let step = steps.next();
  for (let sliceEndTime = Date.now() + TIME_SLICE_MS; !step.done && !signal.aborted; step = steps.next()) {
    if (Date.now() < sliceEndTime) continue;
    onProgress(step.value);
    await new Promise((resolve) => setTimeout(resolve, 0));
    sliceEndTime = Date.now() + TIME_SLICE_MS;
  }
  if (!step.done || signal.aborted) return undefined;

  const { segments, waypoints } = step.value;
  const rawName = step.value.name ?? file.name.replace(/\.(gpx|xml)$/i, '');
  const name = createName(rawName) || 'Imported trip';
  const trips = account.getModule(tripModule);
  const tripId = segments.length > 0 ? await trips.saveTrip({ name, source: 'imported', segments }) : undefined;
  return { name, tripId, waypoints, warnings: listWarnings(step.value) };
}

function createName(text = ''): string {
  return truncateText(text.replace(/\s+/g, ' '), MAX_NAME_LENGTH);
}

/** Converts as many waypoints as a plan can hold. */
export function convertWaypoints(waypoints: GpxWaypoint[], generateId: () => string): Checkpoint[] {
  return waypoints.slice(0, MAX_CHECKPOINT_COUNT).map(({ lat, lon, name, description = '' }, index) => ({
    id: generateId(),
    name: createName(name) || `Checkpoint ${index + 1}`,
    lat,
    lon,
    notes: truncateText(description, MAX_NOTES_LENGTH),
    photoKeys: [],
  }));
}
