import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { type AreaEstimate, type Bounds, containsPoint, type Coordinates } from '@waypact/core';
import { useStore } from 'zustand';

import { useAccount, useAccountModule } from '@/auth/hooks';
import { type OfflineArea, offlineAreaModule } from '@/sync/offline-maps/offline-area-module';

export function useOfflineAreas(): OfflineArea[] {
  return useStore(useAccountModule(offlineAreaModule).store, ({ areas }) => areas);
}

/** Counts the `points` that lie in a completely downloaded area. */
export function useOfflineCoverage(points: readonly Coordinates[]): { coveredCount: number; isCovered: boolean } {
  const readyAreas = useOfflineAreas().filter(({ state }) => state === 'ready');
  const coveredCount = points.filter((point) => readyAreas.some((area) => containsPoint(area, point))).length;
  return { coveredCount, isCovered: coveredCount > 0 && coveredCount === points.length };
}

/** The download size of `bounds`, with the device's free space. Disabled while `bounds` is undefined. */
export function useAreaEstimate(bounds: Bounds | undefined): UseQueryResult<AreaEstimate & { freeBytes: number }> {
  const { api } = useAccount();
  const { tileStore } = useAccountModule(offlineAreaModule);
  return useQuery({
    queryKey: ['area-estimate', bounds],
    queryFn: async ({ signal }) => ({
      ...(await api.get<AreaEstimate>('/region/estimate', { params: bounds, signal })).data,
      freeBytes: await tileStore.getFreeBytes(),
    }),
    enabled: bounds !== undefined,
  });
}
