import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { TrackSegments, TripSummary, TripVideo, UnitSystem } from '@waypact/core';
import { useState } from 'react';
import { useStore } from 'zustand';

import { useAccount, useAccountModule } from '@/auth/hooks';
import { IMMUTABLE_QUERY_OPTIONS } from '@/sync/query-cache';
import { loadTrack } from '@/sync/trips/track-store';
import { tripModule, type TripState } from '@/sync/trips/trip-module';

import { RequestError } from './client';
import { waitForDelay } from './retries';

/** A long track takes tens of megabytes, so it leaves memory soon after its last screen closes. */
const TRACK_RETENTION_MS = 5000;
const VIDEO_POLL_INTERVAL_MS = 1000;
const VIDEO_DOWNLOAD_TIMEOUT_MS = 180_000;

export function useTrips(): TripState {
  return useStore(useAccountModule(tripModule).store);
}

export function useTrack(trip: TripSummary): UseQueryResult<TrackSegments> {
  const account = useAccount();
  return useQuery({
    ...IMMUTABLE_QUERY_OPTIONS,
    queryKey: ['trips', trip.id, 'track'],
    queryFn: ({ signal }): Promise<TrackSegments> => loadTrack(account, trip, signal),
    gcTime: TRACK_RETENTION_MS,
  });
}

/** Has the server render the trip's video, and downloads it. */
export function useTripVideo(
  { id, name }: TripSummary,
  units: UnitSystem,
  isEnabled: boolean,
): { query: UseQueryResult<Uint8Array>; video?: TripVideo } {
  const { api } = useAccount();
  const [video, setVideo] = useState<TripVideo>();

  async function fetchVideo({ signal }: { signal: AbortSignal }): Promise<Uint8Array> {
    const path = `/trips/${id}/video`;
    let response = await api.put<TripVideo>(path, { name, units }, { signal });
    setVideo(response.data);
    while (response.data.status !== 'ready') {
      if (response.data.status === 'failed') throw new RequestError('video_not_ready', `tripId=${id} status=failed`);
      await waitForDelay(VIDEO_POLL_INTERVAL_MS, signal);
      response = await api.get<TripVideo>(path, { signal });
      setVideo(response.data);
    }
    const options = { responseType: 'arraybuffer', timeout: VIDEO_DOWNLOAD_TIMEOUT_MS, signal } as const;
    return new Uint8Array((await api.get<ArrayBuffer>(`${path}.mp4`, options)).data);
  }

  const query = useQuery({
    ...IMMUTABLE_QUERY_OPTIONS,
    queryKey: ['trips', id, 'video', name, units],
    queryFn: fetchVideo,
    enabled: isEnabled,
  });
  return { query, video };
}
