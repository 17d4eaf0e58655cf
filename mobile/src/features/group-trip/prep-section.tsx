import { hasPermission, isGroupTripRetained, joinMetadata, type Plan } from '@waypact/core';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';

import type { ErrorMessages } from '@/api/error-messages';
import { usePlanDraft } from '@/api/plans';
import { useAccount, useAccountModule } from '@/auth/hooks';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Icon } from '@/components/icon';
import { LocationDeniedNotice } from '@/components/location-denied-notice';
import { Notice } from '@/components/notice';
import { Column, Row } from '@/components/stack';
import { EmptyState, ErrorNotice } from '@/components/states';
import { TouchTarget } from '@/components/touch-target';
import { useAsyncAction } from '@/components/use-async-action';
import { useServerTime } from '@/features/member-markers/use-member-locations';
import {
  hasAcknowledgedWarning,
  isSharingPosition,
  participationModule,
} from '@/sync/group-trips/participation-module';
import { isLocationPermitted } from '@/sync/location/location-module';
import { useOwnLocation } from '@/sync/location/use-own-location';
import { createThemedStyles } from '@/theme/styles';
import { RADIUS, SIZE, SPACE } from '@/theme/tokens';

import { ForecastCard, ForecastDetails, ForecastMessage } from './forecast-card';
import { PrepChecklist } from './prep-checklist';
import { enterTrip, WARNING_MESSAGE, WARNING_TITLE } from './trip-entry';

const EMPTY_PLAN_MESSAGE = 'Add and save at least one checkpoint to start.';
const START_ERROR_MESSAGES: ErrorMessages = {
  unreachable: 'Starting a trip needs internet.',
  plan_empty: EMPTY_PLAN_MESSAGE,
};

function OwnLocationForecast(): ReactNode {
  const { fix, permission, requestPermission } = useOwnLocation();
  if (fix) return <ForecastDetails coordinates={fix} />;
  return (
    <ForecastMessage
      icon="crosshair"
      message={isLocationPermitted(permission) ? 'Waiting for your position…' : 'This forecast needs your location'}
      action={permission === 'undetermined' && <Button label="Allow" variant="text" onPress={requestPermission} />}
    />
  );
}

function WarningCard({ isAcknowledged, onAcknowledge }: { isAcknowledged: boolean; onAcknowledge(): void }): ReactNode {
  const styles = useStyles();
  return (
    <Column style={styles.warning}>
      <Notice tone="warning" title={WARNING_TITLE} message={WARNING_MESSAGE} />
      <TouchTarget
        role="checkbox"
        aria-checked={isAcknowledged}
        onPress={() => isAcknowledged || onAcknowledge()}
        style={styles.acknowledgement}
      >
        <Icon name={isAcknowledged ? 'check-square' : 'square'} color="warning" />
        <AppText variant="bodyStrong" color="warning">
          I understand
        </AppText>
      </TouchTarget>
    </Column>
  );
}

function TripEntryButton({ plan, isAcknowledged }: { plan: Plan; isAcknowledged: boolean }): ReactNode {
  const account = useAccount();
  const { hasUnsavedChanges } = usePlanDraft(plan.id);
  const [isFixMissing, setIsFixMissing] = useState(false);
  const entry = useAsyncAction(async () => {
    setIsFixMissing(false);
    const result = await enterTrip(account, plan);
    setIsFixMissing(result === 'no-fix');
    if (result === 'joined') router.push(`/plans/${plan.id}/trip`);
  });
  const isDraft = plan.status === 'draft';

  function describeObstacle(): string | undefined {
    if (isDraft && plan.checkpoints.length === 0) return EMPTY_PLAN_MESSAGE;
    if (isDraft && hasUnsavedChanges) return 'Save or discard your changes to start.';
    return isAcknowledged ? undefined : 'Confirm the warning above to continue.';
  }

  const obstacle = describeObstacle();
  return (
    <Column gap={8}>
      <LocationDeniedNotice purpose="share your position and guide you" />
      <ErrorNotice error={entry.error} messages={START_ERROR_MESSAGES} />
      {isFixMissing && (
        <Notice tone="error" message="Your position couldn't be found. Check that location is on, and try again." />
      )}
      <Button
        label={isDraft ? 'Start trip' : 'Join trip'}
        icon="navigation"
        disabled={obstacle !== undefined}
        isBusy={entry.isPending}
        onPress={entry.runAction}
      />
      <AppText variant="secondary" isCentered>
        {obstacle ??
          (isDraft
            ? 'Starts from where you are and shares your position. The others choose when to join.'
            : 'Shares your position with the people in this plan until you stop or the trip ends.')}
      </AppText>
    </Column>
  );
}

export function PrepSection({ plan }: { plan: Plan }): ReactNode {
  const participations = useAccountModule(participationModule);
  const participation = useStore(participations.store, (records) => records[plan.id]);
  const acknowledgement = useAsyncAction(() => participations.acknowledgeWarning(plan.id));
  const isRetained = isGroupTripRetained(plan, useServerTime());
  const isAcknowledged = hasAcknowledgedWarning(plan, participation);
  const openAction = { label: 'Open trip', onPress: () => router.push(`/plans/${plan.id}/trip`) };
  const [firstCheckpoint] = plan.checkpoints;

  if (plan.status === 'ended') {
    return (
      <EmptyState
        icon="flag"
        title="Nothing left to prepare"
        message={
          isRetained
            ? 'SOS and the last positions stay available for 24 hours after the end.'
            : "This trip's positions have been deleted."
        }
        action={isRetained ? openAction : undefined}
      />
    );
  }

  function renderMainAction(): ReactNode {
    if (isSharingPosition(plan, participation)) return <Button {...openAction} icon="navigation" />;
    if (plan.status === 'active' || hasPermission(plan.role, 'startTrip'))
      return <TripEntryButton plan={plan} isAcknowledged={isAcknowledged} />;
    return <Notice icon="clock" message="The plan's owner starts the trip. You can join once it has started." />;
  }

  return (
    <Column gap={16}>
      <Row gap={12} canWrap>
        <ForecastCard title={joinMetadata('Start', !plan.startLocation && 'Your location')}>
          {plan.startLocation ? <ForecastDetails coordinates={plan.startLocation} /> : <OwnLocationForecast />}
        </ForecastCard>
        <ForecastCard title={joinMetadata('First checkpoint', firstCheckpoint?.name)}>
          {firstCheckpoint ? (
            <ForecastDetails key={firstCheckpoint.id} coordinates={firstCheckpoint} />
          ) : (
            <ForecastMessage icon="map-pin" message="No checkpoints yet" />
          )}
        </ForecastCard>
      </Row>
      <PrepChecklist plan={plan} />
      <WarningCard
        isAcknowledged={isAcknowledged || acknowledgement.isPending}
        onAcknowledge={acknowledgement.runAction}
      />
      <ErrorNotice error={acknowledgement.error} />
      {renderMainAction()}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  warning: { padding: SPACE[4], borderRadius: RADIUS.card, backgroundColor: colors.warningContainer },
  acknowledgement: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE[12],
    minHeight: SIZE.control,
    paddingHorizontal: SPACE[12],
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
}));
