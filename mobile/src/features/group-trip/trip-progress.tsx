import { formatDistance, type Plan } from '@waypact/core';
import type { ReactNode } from 'react';

import { useAccountModule } from '@/auth/hooks';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Column, Row } from '@/components/stack';
import { showToast } from '@/components/toast';
import { useCurrentTime } from '@/components/use-current-time';
import { describeRemainingRoute } from '@/features/guidance/route-summary';
import { usePreference } from '@/platform/preferences';
import { participationModule } from '@/sync/group-trips/participation-module';
import type { TripViewState } from '@/sync/group-trips/trip-view-model';
import { useBreakpoint } from '@/theme/breakpoints';
import { MAX_LARGE_TITLE_LENGTH } from '@/theme/tokens';

const ARRIVAL_REFRESH_INTERVAL_MS = 20_000;

export const TEXT_BY_PHASE = {
  inactive: {
    title: 'This trip has ended',
    message: 'Sharing has stopped. SOS and Safe work for 24 hours after the end.',
  },
  unacknowledged: { title: 'The trip has started', message: 'Join to get directions and share your position.' },
  finished: { title: "You've finished the route", message: 'You can follow the others until the trip ends.' },
};

/** The user's next checkpoint with the way to it, or the reason that there is none. */
export function TripProgress({ plan, state }: { plan: Plan; state: TripViewState }): ReactNode {
  const participations = useAccountModule(participationModule);
  const isWide = useBreakpoint('desktop');
  const [units] = usePreference('units');
  const currentTime = useCurrentTime(ARRIVAL_REFRESH_INTERVAL_MS);
  if (state.phase !== 'travelling') {
    const { title, message } = TEXT_BY_PHASE[state.phase];
    return (
      <Column aria-live="polite">
        <AppText role="heading" aria-level={2} variant="section" maxFontSizeMultiplier={1.4}>
          {title}
        </AppText>
        <AppText variant="secondary" maxFontSizeMultiplier={1.4}>
          {message}
        </AppText>
      </Column>
    );
  }

  const { id, name } = state.nextCheckpoint!;
  const { progress, distanceToDestinationM } = state.guidance;
  const directDistanceLabel =
    distanceToDestinationM !== undefined && `${formatDistance(distanceToDestinationM, units)} in a straight line`;
  const remainingLabel =
    progress && !progress.hasArrived ? describeRemainingRoute(progress, units, currentTime) : directDistanceLabel;

  async function skipCheckpoint(): Promise<void> {
    await participations.passCheckpoints(plan.id, [id]);
    showToast(`Skipped ${name}`, { label: 'Undo', onPress: () => void participations.restoreCheckpoint(plan.id, id) });
  }

  return (
    <Column>
      <Row gap={8}>
        <Column aria-live="polite" isFlexible>
          <AppText variant="overline" maxFontSizeMultiplier={1.1}>
            Next checkpoint · {plan.checkpoints.findIndex((checkpoint) => checkpoint.id === id) + 1} of{' '}
            {plan.checkpoints.length}
          </AppText>
          <AppText
            role="heading"
            aria-level={2}
            variant={isWide || name.length <= MAX_LARGE_TITLE_LENGTH ? 'header' : 'bodyStrong'}
            numberOfLines={3}
            maxFontSizeMultiplier={1.4}
          >
            {name}
          </AppText>
        </Column>
        <Button
          label="Skip"
          icon="skip-forward"
          variant={state.isCheckpointUnreachable ? 'filled' : 'text'}
          size="compact"
          onPress={skipCheckpoint}
        />
      </Row>
      {remainingLabel && (
        <AppText variant="bodyStrong" color="primary" maxFontSizeMultiplier={1.4}>
          {state.isCheckpointUnreachable ? "Can't get closer? Skip to go on." : remainingLabel}
        </AppText>
      )}
    </Column>
  );
}
