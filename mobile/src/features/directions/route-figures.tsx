import { type DecodedRoute, formatDistance, type RouteProgress } from '@waypact/core';
import { type ReactNode, useState } from 'react';

import { AppText } from '@/components/app-text';
import { IconButton } from '@/components/button';
import { Dialog } from '@/components/dialog';
import { ListRow } from '@/components/list';
import { Column, Row } from '@/components/stack';
import { useCurrentTime } from '@/components/use-current-time';
import { ICON_BY_MANEUVER } from '@/features/guidance/maneuver-card';
import { describeArrival, formatTravelTime } from '@/features/guidance/route-summary';
import { usePreference } from '@/platform/preferences';

const CLOCK_INTERVAL_MS = 15_000;

interface RouteFiguresProps {
  route: DecodedRoute;
  /** Defaults to the start of `route`. */
  progress?: RouteProgress;
  action?: ReactNode;
}

/** The remaining time and distance and the time of arrival, with a button that lists the remaining steps. */
export function RouteFigures({ route, progress, action }: RouteFiguresProps): ReactNode {
  const [units] = usePreference('units');
  const currentTime = useCurrentTime(CLOCK_INTERVAL_MS);
  const [areStepsOpen, setAreStepsOpen] = useState(false);
  const remaining = progress ?? { remainingDistanceM: route.distanceM, remainingDurationSec: route.durationSec };
  return (
    <Row gap={8}>
      <Column isFlexible>
        <AppText variant="header" color="primary">
          {formatTravelTime(remaining.remainingDurationSec)}
        </AppText>
        <AppText variant="secondary">{describeArrival(remaining, units, currentTime)}</AppText>
      </Column>
      <IconButton icon="list" label="Steps" variant="tonal" onPress={() => setAreStepsOpen(true)} />
      {action}
      {areStepsOpen && (
        <Dialog title="Steps" onClose={() => setAreStepsOpen(false)}>
          <Column>
            {route.steps.slice(progress?.nextStepIndex).map((step, index) => (
              <ListRow
                key={index}
                icon={ICON_BY_MANEUVER[step.maneuver]}
                label={step.instruction}
                description={step.distanceM > 0 ? formatDistance(step.distanceM, units) : undefined}
              />
            ))}
          </Column>
        </Dialog>
      )}
    </Row>
  );
}
