import { summarizeTrack, type TrackSegments, type Trip, type TripChanges, type TripSummary } from '@waypact/core';
import { createStore } from 'zustand/vanilla';

import { ignoreErrorCodes } from '@/api/client';
import type { StorageWrites } from '@/platform/storage/types';

import { type Account, CACHE_KEY_PREFIX } from '../account';
import type { OutboxEntry } from '../outbox';
import { createTrackDeletions, createTrackWrites, deleteCachedTrack, uploadTrack } from './track-store';

export interface DeviceTrip extends TripSummary {
  isUploaded: boolean;
}

export interface TripState {
  /** Newest first, with the queued renames and deletions applied. */
  trips: DeviceTrip[];
  /** False until this device has read the server's list once. */
  hasSynced: boolean;
  isSyncing: boolean;
  syncError?: unknown;
}

interface TripWrite {
  tripId: string;
  name: string;
}

type TripWriteKind = 'trip-upload' | 'trip-rename' | 'trip-delete';

const QUEUE_NAME = 'trips';
const UNSENT_TRIP_PREFIX = 'trips/summaries/';
const CACHED_TRIP_PREFIX = CACHE_KEY_PREFIX + UNSENT_TRIP_PREFIX;
const REVISION_KEY = `${CACHE_KEY_PREFIX}trips/revision`;
const CHANGES_TIMEOUT_MS = 45_000;

function createUnsentDeletions(trip: TripSummary): StorageWrites {
  return { [UNSENT_TRIP_PREFIX + trip.id]: undefined, ...createTrackDeletions(trip) };
}

/** The user's trips. Every change is stored on the device first, and reaches the server through the outbox. */
export class TripController {
  readonly store = createStore<TripState>(() => ({ trips: [], hasSynced: false, isSyncing: false }));
  private storedTrips: DeviceTrip[] = [];
  private publishedSequences = '';
  private waitingSync?: Promise<void>;

  constructor(private readonly account: Account) {}

  async startSyncing(): Promise<void> {
    const { connection, outbox, storage } = this.account;
    this.registerHandlers();
    await this.loadTrips();
    for (const prefix of [UNSENT_TRIP_PREFIX, REVISION_KEY]) {
      storage.subscribeToExternalWrites(prefix, () => void this.loadTrips());
    }
    outbox.store.subscribe(() => this.getQueuedSequences() !== this.publishedSequences && this.publishTrips());
    connection.addEventListener('sync:state', () => void this.refreshTrips());
    connection.addEventListener('trips:updated', () => void this.refreshTrips());

    // A refused upload stays on the device after its message is dismissed, and is attempted again at each start.
    const queuedTripIds = new Set(this.getQueuedEntries().map(({ payload }) => payload.tripId));
    for (const trip of this.storedTrips) {
      if (!trip.isUploaded && !queuedTripIds.has(trip.id)) await this.enqueueWrite('trip-upload', trip);
    }
  }

  /** Stores the trip atomically with `writes`, and returns its ID. */
  async saveTrip(
    { segments, ...fields }: Pick<TripSummary, 'name' | 'source'> & { segments: TrackSegments },
    writes: StorageWrites = {},
  ): Promise<string> {
    const trip = { id: this.account.services.generateId(), ...fields, ...summarizeTrack(segments, Date.now()) };
    const tripWrites = { [UNSENT_TRIP_PREFIX + trip.id]: trip, ...createTrackWrites(trip.id, segments) };
    await this.enqueueWrite('trip-upload', trip, { ...writes, ...tripWrites });
    await this.loadTrips();
    return trip.id;
  }

  renameTrip(trip: TripSummary, name: string): Promise<void> {
    return this.enqueueWrite('trip-rename', { ...trip, name });
  }

  async deleteTrip(trip: TripSummary): Promise<void> {
    await this.enqueueWrite('trip-delete', trip, createUnsentDeletions(trip));
    await this.loadTrips();
  }

  /** Never rejects: a failure becomes `syncError`. */
  refreshTrips(): Promise<void> {
    return this.syncChanges().catch((syncError: unknown) => this.store.setState({ syncError }));
  }

  private enqueueWrite(kind: TripWriteKind, { id, name }: TripSummary, writes?: StorageWrites): Promise<void> {
    // A deletion has the ID of the upload, and so replaces one that is still queued.
    const entryId = `${kind === 'trip-rename' ? 'trip-name' : 'trip'}/${id}`;
    const payload: TripWrite = { tripId: id, name };
    return this.account.outbox.enqueueEntry({ id: entryId, kind, queueName: QUEUE_NAME, payload }, writes);
  }

  // Each handler reads its change back before it returns, so that the list does not revert when the entry is removed.
  private registerHandlers(): void {
    const { api, outbox, storage } = this.account;
    outbox.registerHandler<TripWrite>('trip-upload', {
      sendEntry: async ({ payload }) => {
        const trip = await storage.getValue<TripSummary>(UNSENT_TRIP_PREFIX + payload.tripId);
        if (!trip) return;
        // Another device can delete the trip while this one still waits for the last confirmation.
        await uploadTrack(this.account, trip).catch(ignoreErrorCodes('trip_deleted'));
        await this.syncChanges();
        await storage.writeValues(createUnsentDeletions(trip));
        await this.loadTrips();
      },
      handleRejection: ({ payload }) => `“${payload.name}” is on this device only.`,
    });
    outbox.registerHandler<TripWrite>('trip-rename', {
      sendEntry: async ({ payload: { tripId, name } }) => {
        await api.patch(`/trips/${tripId}`, { name }).catch(ignoreErrorCodes('not_found'));
        await this.syncChanges();
      },
      handleRejection: ({ payload }) => `Your trip was not renamed to “${payload.name}”.`,
    });
    outbox.registerHandler<TripWrite>('trip-delete', {
      sendEntry: async ({ payload: { tripId } }) => {
        await api.delete(`/trips/${tripId}`).catch(ignoreErrorCodes('not_found'));
        await this.syncChanges();
      },
      handleRejection: ({ payload }) => `“${payload.name}” was not deleted.`,
    });
  }

  /** Applies every change committed before the call. Callers share a run that has not started yet. */
  private syncChanges(): Promise<void> {
    return (this.waitingSync ??= this.account.storage.runExclusive(REVISION_KEY, async () => {
      const storedRevision = await this.account.storage
        .getValue<number>(REVISION_KEY)
        .finally(() => (this.waitingSync = undefined));
      this.store.setState({ isSyncing: true, syncError: undefined });
      await this.downloadChanges(storedRevision).finally(() => this.store.setState({ isSyncing: false }));
    }));
  }

  private async downloadChanges(afterRevision: number | undefined): Promise<void> {
    const { api, storage } = this.account;
    const options = { params: { afterRevision }, timeout: CHANGES_TIMEOUT_MS };
    const { items, hasMore } = (await api.get<TripChanges>('/trips/changes', options)).data;
    const revision = items.at(-1)?.revision ?? afterRevision ?? 0;
    if (revision === afterRevision) return;

    for (const { tripId, trip } of items) if (!trip) await deleteCachedTrack(this.account, tripId);
    await storage.writeValues({
      ...Object.fromEntries(items.map(({ tripId, trip }) => [CACHED_TRIP_PREFIX + tripId, trip ?? undefined])),
      [REVISION_KEY]: revision,
    });
    await this.loadTrips();
    if (hasMore) await this.downloadChanges(revision);
  }

  private async loadTrips(): Promise<void> {
    const { storage } = this.account;
    const [unsentTrips, cachedTrips, revision] = await Promise.all([
      storage.listValues<TripSummary>(UNSENT_TRIP_PREFIX),
      storage.listValues<Trip>(CACHED_TRIP_PREFIX),
      storage.getValue<number>(REVISION_KEY),
    ]);
    this.storedTrips = [
      ...unsentTrips.map((trip) => ({ ...trip, isUploaded: false })),
      ...cachedTrips.map((trip) => ({ ...trip, isUploaded: true })),
    ].sort((first, second) => (first.startedAt + first.id < second.startedAt + second.id ? 1 : -1));
    this.publishTrips();
    this.store.setState({ hasSynced: revision !== undefined });
  }

  private getQueuedEntries(): OutboxEntry<TripWrite>[] {
    return this.account.outbox.listPendingEntries(({ queueName }) => queueName === QUEUE_NAME);
  }

  private getQueuedSequences(): string {
    return this.getQueuedEntries()
      .map(({ sequence }) => sequence)
      .join();
  }

  private publishTrips(): void {
    const tripsById = new Map(this.storedTrips.map((trip) => [trip.id, trip]));
    for (const { kind, payload } of this.getQueuedEntries()) {
      const trip = tripsById.get(payload.tripId);
      if (trip && kind === 'trip-rename') tripsById.set(trip.id, { ...trip, name: payload.name });
      if (kind === 'trip-delete') tripsById.delete(payload.tripId);
    }
    this.publishedSequences = this.getQueuedSequences();
    this.store.setState({ trips: [...tripsById.values()] });
  }
}

export async function tripModule(account: Account): Promise<TripController> {
  const controller = new TripController(account);
  await controller.startSyncing();
  return controller;
}
