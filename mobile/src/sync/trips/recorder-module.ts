import {
  computeTrackStats,
  decodeTrackChunks,
  encodeTrackRow,
  MAX_TRACK_POINT_COUNT,
  SegmentSampler,
  type TrackChunk,
  type TrackPoint,
  type TrackRow,
  type TrackSegments,
  type TrackStats,
} from '@waypact/core';
import { createStore } from 'zustand/vanilla';

import type { LocationFix } from '@/platform/location/types';
import type { StorageWrites } from '@/platform/storage/types';

import type { Account } from '../account';
import { isLocationPermitted, locationModule } from '../location/location-module';
import { tripModule } from './trip-module';

export interface Recording {
  state: 'recording' | 'paused';
  segments: TrackSegments;
  stats: TrackStats;
  /** The time of the current segment's last point. Undefined before its first one, and while paused. */
  lastSampleTime?: number;
  /** Set if the user did not pause the recording here. */
  pauseCause?: 'interrupted' | 'other-tab';
  hasStorageError?: boolean;
}

const KEY_PREFIX = 'recording/';
const STATE_KEY = `${KEY_PREFIX}state`;
const PAGE_PREFIX = `${KEY_PREFIX}pages/`;
/** Each sample rewrites only the last page, which makes it cheap to store every point at once. */
const PAGE_POINT_COUNT = 50;
/** After a longer gap, a recording that the system restarted in the background continues in a new segment. */
const MAX_RESTART_GAP_MS = 60_000;

function getPageKey(pageIndex: number): string {
  return PAGE_PREFIX + String(pageIndex).padStart(6, '0');
}

/** Moving time, including the time since the last sample. */
export function getElapsedSec({ stats, lastSampleTime }: Recording, currentTime: number): number {
  return stats.movingSec + Math.max(0, currentTime - (lastSampleTime ?? currentTime)) / 1000;
}

/** The account's one recording. It needs no UI, so it also runs in the background location task. */
export class Recorder {
  readonly store = createStore<{ recording?: Recording }>(() => ({}));
  private rows: TrackRow[] = [];
  private storedRowCount = 0;
  private sampler?: SegmentSampler;
  private releaseLocation?: () => void;
  /** A point up to this time extends the last segment. */
  private segmentDeadline = -Infinity;

  constructor(private readonly account: Account) {}

  async restoreRecording(): Promise<void> {
    const { services, storage } = this.account;
    const wasRecording = await this.loadRecording('interrupted');
    // A start in the background is the system delivering fixes to the location task, not a return after a crash.
    if (wasRecording && services.location.supportsBackground && !services.lifecycle.getState().isForeground) {
      const lastTime = this.store.getState().recording?.segments.at(-1)?.at(-1)?.time ?? 0;
      this.startSampling(lastTime, lastTime + MAX_RESTART_GAP_MS);
    }
    storage.subscribeToExternalWrites(KEY_PREFIX, () => void this.loadRecording('other-tab'));
    this.account.getModule(locationModule).store.subscribe(({ permission }) => {
      if (!isLocationPermitted(permission)) void this.pauseRecording();
    });
    this.account.addCloseHandler(() => this.stopSampling());
  }

  /** Starts a recording, or a new segment of a paused one. Prompts for the permission, and does nothing without it. */
  async requestRecording(): Promise<void> {
    const location = this.account.getModule(locationModule);
    const isPermitted =
      isLocationPermitted(location.store.getState().permission) ||
      isLocationPermitted(await location.requestPermission('foreground'));
    if (!isPermitted || this.sampler) return;
    this.startSampling(Date.now(), -Infinity);
    await this.storeRecording();
  }

  async pauseRecording(): Promise<void> {
    if (!this.sampler) return;
    this.takeSnapshot();
    this.stopSampling();
    this.updateRecording({ state: 'paused', lastSampleTime: undefined });
    await this.storeRecording();
  }

  /** Returns the recording up to this moment, without pausing it. */
  takeSnapshot(): Recording | undefined {
    this.appendPoints(this.sampler?.flushPoints(Date.now()) ?? []);
    const { recording } = this.store.getState();
    return recording && { ...recording, lastSampleTime: undefined };
  }

  /** Replaces the recording with a trip made from its snapshot, in one atomic write. Returns the trip's ID. */
  saveRecording(name: string, { segments }: Recording): Promise<string> {
    // The lock makes a second press, or a second tab, find the recording gone instead of saving it again.
    return this.account.storage.runExclusive(STATE_KEY, async () => {
      await this.pauseRecording();
      if (this.rows.length === 0) throw new Error('recording has no points');
      const trips = this.account.getModule(tripModule);
      const tripId = await trips.saveTrip({ name, source: 'recorded', segments }, this.createDeletions());
      this.resetRecording();
      return tripId;
    });
  }

  async discardRecording(): Promise<void> {
    await this.pauseRecording();
    await this.account.storage.writeValues(this.createDeletions());
    this.resetRecording();
  }

  /** Loads the stored recording as paused. Returns true if it was stored as running. */
  private async loadRecording(pauseCause: Recording['pauseCause']): Promise<boolean> {
    this.stopSampling();
    const [state, pages] = await Promise.all([
      this.account.storage.getValue<Recording['state']>(STATE_KEY),
      this.account.storage.listValues<TrackChunk>(PAGE_PREFIX),
    ]);
    const wasRecording = state === 'recording';
    const segments = decodeTrackChunks(pages);
    const stats = computeTrackStats(segments);
    this.resetRecording(
      state && { state: 'paused', segments, stats, pauseCause: wasRecording ? pauseCause : undefined },
      pages.flatMap(({ points }) => points),
    );
    return wasRecording;
  }

  private resetRecording(recording?: Recording, rows: TrackRow[] = []): void {
    this.stopSampling();
    this.rows = rows;
    this.storedRowCount = rows.length;
    this.store.setState({ recording });
  }

  private updateRecording(changes: Partial<Recording>): void {
    const emptyRecording: Recording = { state: 'paused', segments: [], stats: computeTrackStats([]) };
    this.store.setState(({ recording = emptyRecording }) => ({ recording: { ...recording, ...changes } }));
  }

  private startSampling(startTime: number, segmentDeadline: number): void {
    this.sampler = new SegmentSampler(startTime);
    this.segmentDeadline = segmentDeadline;
    this.updateRecording({ state: 'recording', pauseCause: undefined });
    const location = this.account.getModule(locationModule);
    this.releaseLocation = location.acquireLocation('background', (fixes) => this.handleFixes(fixes));
  }

  private stopSampling(): void {
    this.releaseLocation?.();
    this.sampler = this.releaseLocation = undefined;
  }

  private async handleFixes(fixes: LocationFix[]): Promise<void> {
    const points = fixes.flatMap((fix) => this.sampler?.sampleFix(fix) ?? []);
    if (points.length === 0) return;
    this.appendPoints(points);
    await (this.rows.length < MAX_TRACK_POINT_COUNT ? this.storeRecording() : this.pauseRecording());
  }

  private appendPoints(sampledPoints: TrackPoint[]): void {
    const points = sampledPoints.slice(0, MAX_TRACK_POINT_COUNT - this.rows.length);
    if (points.length === 0) return;
    const { segments: previousSegments, stats } = this.store.getState().recording!;
    const segments = [...previousSegments];
    const openSegment = (points[0]!.time! <= this.segmentDeadline && segments.pop()) || [];
    this.segmentDeadline = Infinity;

    for (const point of points) this.rows.push(encodeTrackRow(segments.length, point));
    const addedStats = computeTrackStats([openSegment.slice(-1).concat(points)]);
    this.updateRecording({
      segments: [...segments, openSegment.concat(points)],
      stats: { distanceM: stats.distanceM + addedStats.distanceM, movingSec: stats.movingSec + addedStats.movingSec },
      lastSampleTime: points.at(-1)!.time,
    });
  }

  /** After a failure the points stay in memory, and the next call stores them. */
  private async storeRecording(): Promise<void> {
    const { state, hasStorageError } = this.store.getState().recording!;
    const { rows } = this;
    const rowCount = rows.length;
    const writes: StorageWrites = { [STATE_KEY]: state };
    const firstIndex = this.storedRowCount - (this.storedRowCount % PAGE_POINT_COUNT);
    for (let index = firstIndex; index < rowCount; index += PAGE_POINT_COUNT) {
      writes[getPageKey(index / PAGE_POINT_COUNT)] = { points: rows.slice(index, index + PAGE_POINT_COUNT) };
    }
    const isStored = await this.account.storage.writeValues(writes).then(
      () => true,
      () => false,
    );
    // The recording was saved, discarded or reloaded during the write.
    if (rows !== this.rows) return;
    if (isStored) this.storedRowCount = rowCount;
    if (!isStored || hasStorageError) this.updateRecording({ hasStorageError: !isStored });
  }

  private createDeletions(): StorageWrites {
    const pageCount = Math.ceil(this.rows.length / PAGE_POINT_COUNT);
    const pageKeys = Array.from({ length: pageCount }, (_, pageIndex) => getPageKey(pageIndex));
    return Object.fromEntries([STATE_KEY, ...pageKeys].map((key) => [key, undefined]));
  }
}

export async function recorderModule(account: Account): Promise<Recorder> {
  const recorder = new Recorder(account);
  await recorder.restoreRecording();
  return recorder;
}
