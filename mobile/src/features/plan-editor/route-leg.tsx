import { computeDistanceM, type Coordinates, formatDistance, joinMetadata } from '@waypact/core';
import type { ReactNode } from 'react';

import { hasErrorCode } from '@/api/client';
import { useRoute } from '@/api/routes';
import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/stack';
import { formatTravelTime } from '@/features/guidance/route-summary';
import { usePreference } from '@/platform/preferences';

function describeMissingRoute(error: unknown): string | undefined {
  if (hasErrorCode(error, 'route_not_found')) return 'No route';
  if (hasErrorCode(error, 'outside_coverage')) return 'Off the map';
  return hasErrorCode(error, 'unreachable') ? 'Offline' : undefined;
}

/** The routed time and distance between two checkpoints, or the straight-line distance while there is no route. */
export function RouteLeg({ from, to }: { from: Coordinates; to: Coordinates }): ReactNode {
  const [mode] = usePreference('travelMode');
  const [units] = usePreference('units');
  const { data: route, error } = useRoute({ mode, from, to });
  const isUnroutable = !route && hasErrorCode(error, 'route_not_found', 'outside_coverage');
  const color = isUnroutable ? 'warning' : 'textSecondary';
  return (
    <Row gap={4}>
      <Icon name={isUnroutable ? 'alert-triangle' : 'arrow-down'} size={14} color={color} />
      <Column isFlexible>
        <AppText variant="secondary" color={color}>
          {route
            ? joinMetadata(`${formatTravelTime(route.durationSec)} ${mode}`, formatDistance(route.distanceM, units))
            : joinMetadata(
                describeMissingRoute(error),
                `${formatDistance(computeDistanceM(from, to), units)} in a straight line`,
              )}
        </AppText>
      </Column>
    </Row>
  );
}
