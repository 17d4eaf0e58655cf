import type { Plan } from '@waypact/core';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useAccount } from '@/auth/hooks';
import { AppText } from '@/components/app-text';
import { Button, IconButton } from '@/components/button';
import { ConfirmDialog } from '@/components/dialog';
import { LocationDeniedNotice } from '@/components/location-denied-notice';
import { Notice } from '@/components/notice';
import { Column, Row } from '@/components/stack';
import { ErrorNotice } from '@/components/states';
import { TravelModeControl } from '@/components/travel-mode-control';
import { useAsyncAction } from '@/components/use-async-action';
import { participationModule } from '@/sync/group-trips/participation-module';
import type { TripViewState } from '@/sync/group-trips/trip-view-model';
import { locationModule } from '@/sync/location/location-module';

import { MEMBER_LIST_TITLE } from './member-status';
import { enterTrip, WARNING_MESSAGE, WARNING_TITLE } from './trip-entry';

export function describeSharing({ isSharing, fix }: TripViewState, isOffline: boolean): string {
  if (!isSharing) return 'Not sharing your position';
  if (isOffline) return 'Sharing · offline';
  return fix ? 'Sharing your position' : 'Sharing · no GPS yet';
}

/** Joins the trip or stops sharing. A member who has not confirmed the warning in Prep confirms it here. */
export function SharingButton({ plan, state: { phase, isSharing } }: { plan: Plan; state: TripViewState }): ReactNode {
  const account = useAccount();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const toggle = useAsyncAction(() =>
    isSharing ? account.getModule(participationModule).stopSharing(plan.id) : enterTrip(account, plan),
  );

  async function joinTrip(): Promise<void> {
    await account.getModule(participationModule).acknowledgeWarning(plan.id);
    await enterTrip(account, plan);
  }

  return (
    <>
      <Button
        label={isSharing ? 'Stop sharing' : 'Join trip'}
        variant={isSharing ? 'text' : 'filled'}
        size="compact"
        style={styles.growing}
        disabled={toggle.isPending}
        onPress={phase === 'unacknowledged' ? () => setIsDialogOpen(true) : toggle.runAction}
      />
      {toggle.error ? (
        <Column style={styles.fullWidth}>
          <ErrorNotice error={toggle.error} />
        </Column>
      ) : null}
      {isDialogOpen && (
        <ConfirmDialog
          title={WARNING_TITLE}
          message={WARNING_MESSAGE}
          confirmLabel="I understand"
          onConfirm={joinTrip}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}

interface SharingControlsProps {
  plan: Plan;
  state: TripViewState;
  onOpenMembers(): void;
}

/** The travel mode, the sharing of the user's position, and the way to the others' positions. */
export function SharingControls({ plan, state, onOpenMembers }: SharingControlsProps): ReactNode {
  const { phase, isSharing } = state;
  const account = useAccount();
  const { store: locationStore } = account.getModule(locationModule);
  const permission = useStore(locationStore, (location) => location.permission);
  const isUnavailable = useStore(locationStore, (location) => location.isUnavailable);
  if (phase === 'inactive') {
    return <Button label={MEMBER_LIST_TITLE} icon="users" variant="outlined" size="compact" onPress={onOpenMembers} />;
  }

  return (
    <>
      <LocationDeniedNotice purpose="share your position and guide you" />
      {isUnavailable && (
        <Notice tone="warning" message="Your position is unavailable. Check that location is switched on." />
      )}
      <Row gap={8} canWrap>
        {phase === 'travelling' && (
          <Column style={styles.growing}>
            <TravelModeControl />
          </Column>
        )}
        <SharingButton plan={plan} state={state} />
        <IconButton icon="users" label={MEMBER_LIST_TITLE} variant="tonal" onPress={onOpenMembers} />
      </Row>
      {isSharing && permission === 'while-using' && account.services.location.supportsBackground && (
        <AppText variant="caption" color="warning">
          Sharing may pause while your phone is locked. Allow location at all times to keep it going.
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({ growing: { flexGrow: 1 }, fullWidth: { width: '100%' } });
