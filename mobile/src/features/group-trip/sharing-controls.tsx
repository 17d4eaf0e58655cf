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

/** Joins after the warning, for a member who came here without passing through Prep. */
export function JoinTripButton({ plan }: { plan: Plan }): ReactNode {
  const account = useAccount();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  async function joinTrip(): Promise<void> {
    await account.getModule(participationModule).acknowledgeWarning(plan.id);
    await enterTrip(account, plan);
  }

  return (
    <>
      <Button label="Join trip" icon="navigation" style={styles.growing} onPress={() => setIsDialogOpen(true)} />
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
export function SharingControls({ plan, state: { phase, isSharing }, onOpenMembers }: SharingControlsProps): ReactNode {
  const account = useAccount();
  const { store: locationStore } = account.getModule(locationModule);
  const permission = useStore(locationStore, (location) => location.permission);
  const isUnavailable = useStore(locationStore, (location) => location.isUnavailable);
  const toggle = useAsyncAction(() =>
    isSharing ? account.getModule(participationModule).stopSharing(plan.id) : enterTrip(account, plan),
  );
  if (phase === 'inactive') {
    return <Button label={MEMBER_LIST_TITLE} icon="users" variant="outlined" size="compact" onPress={onOpenMembers} />;
  }

  return (
    <>
      <LocationDeniedNotice purpose="share your position and guide you" />
      {isUnavailable && (
        <Notice tone="warning" message="Your position is unavailable. Check that location is switched on." />
      )}
      <ErrorNotice error={toggle.error} />
      <Row gap={8} canWrap>
        {phase === 'travelling' && (
          <Column style={styles.growing}>
            <TravelModeControl />
          </Column>
        )}
        {phase === 'unacknowledged' ? (
          <JoinTripButton plan={plan} />
        ) : (
          <Button
            label={isSharing ? 'Stop sharing' : 'Join trip'}
            variant={isSharing ? 'text' : 'filled'}
            size="compact"
            style={styles.growing}
            disabled={toggle.isPending}
            onPress={toggle.runAction}
          />
        )}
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

const styles = StyleSheet.create({ growing: { flexGrow: 1 } });
