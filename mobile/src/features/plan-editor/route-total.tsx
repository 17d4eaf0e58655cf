import { type Checkpoint, formatDistance, joinMetadata } from '@waypact/core';
import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { formatTravelTime } from '@/features/guidance/route-summary';
import { usePreference } from '@/platform/preferences';

import { useLegRoutes } from './use-leg-routes';

/** The time and distance of the whole plan. Renders nothing unless every leg has a route. */
export function RouteTotal({ checkpoints }: { checkpoints: Checkpoint[] }): ReactNode {
  const [units] = usePreference('units');
  const routes = useLegRoutes(checkpoints);
  if (routes.length === 0 || !routes.every((route) => route !== undefined)) return null;
  const durationSec = routes.reduce((sum, route) => sum + route.durationSec, 0);
  const distanceM = routes.reduce((sum, route) => sum + route.distanceM, 0);
  return (
    <AppText variant="secondary">
      {joinMetadata(formatTravelTime(durationSec), formatDistance(distanceM, units))}
    </AppText>
  );
}
