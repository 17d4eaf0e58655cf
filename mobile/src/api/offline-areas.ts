import { containsPoint, type Coordinates } from '@waypact/core';
import { useStore } from 'zustand';

import { useAccountModule } from '@/auth/hooks';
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
