import { hasPermission, type Plan } from '@waypact/core';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { endGroupTrip } from '@/api/group-trips';
import { useAccount, useAccountModule } from '@/auth/hooks';
import { ActionMenu } from '@/components/action-menu';
import { Button } from '@/components/button';
import { ConfirmDialog } from '@/components/dialog';
import { Notice } from '@/components/notice';
import { SosDialog } from '@/features/alerts/sos-button';
import { participationModule } from '@/sync/group-trips/participation-module';
import type { TripViewState } from '@/sync/group-trips/trip-view-model';

interface TripProps {
  plan: Plan;
  state: TripViewState;
}

export function EndTripButton({ plan, state: { incomingAlerts, ownAlertStatus } }: TripProps): ReactNode {
  const account = useAccount();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  if (plan.status !== 'active' || !hasPermission(plan.role, 'endTrip')) return null;

  const senderNames = new Set(
    incomingAlerts.filter(({ planId }) => planId === plan.id).map(({ sender }) => sender.displayName),
  );
  if (ownAlertStatus?.kind === 'sos') senderNames.add('you');
  return (
    <>
      <Button label="End trip" variant="text" onPress={() => setIsDialogOpen(true)} />
      {isDialogOpen && (
        <ConfirmDialog
          title="End the trip for everyone?"
          message="Sharing stops for all members and the plan becomes read-only. This can't be undone."
          confirmLabel="End trip"
          isDestructive
          errorMessages={{ unreachable: 'Ending the trip needs internet.' }}
          onConfirm={() => endGroupTrip(account, plan.id)}
          onClose={() => setIsDialogOpen(false)}
        >
          {senderNames.size > 0 && (
            <Notice
              tone="warning"
              title={`An SOS from ${[...senderNames].join(' and ')} is still open`}
              message="Positions stop updating when the trip ends."
            />
          )}
        </ConfirmDialog>
      )}
    </>
  );
}

export function TripMenu({ plan, state, onSendSos }: TripProps & { onSendSos(): Promise<void> }): ReactNode {
  const participations = useAccountModule(participationModule);
  const [isSosDialogOpen, setIsSosDialogOpen] = useState(false);
  const isActive = plan.status === 'active';
  const lastPassedCheckpoint = state.passedCheckpointIds
    .flatMap((passedId) => plan.checkpoints.find(({ id }) => id === passedId) ?? [])
    .at(-1);
  return (
    <>
      <ActionMenu
        title={plan.title}
        actions={[
          isActive && {
            label: 'Vehicle display',
            icon: 'monitor',
            onPress: () => router.push(`/plans/${plan.id}/vehicle`),
          },
          // The plan's screen links back here, so pushing it would mount another map on each round trip.
          { label: 'Open plan', icon: 'list', onPress: () => router.dismissTo(`/plans/${plan.id}`) },
          isActive &&
            lastPassedCheckpoint && {
              label: `Go back to ${lastPassedCheckpoint.name}`,
              icon: 'skip-back',
              onPress: () => void participations.restoreCheckpoint(plan.id, lastPassedCheckpoint.id),
            },
          { label: 'Send SOS', icon: 'alert-triangle', isDestructive: true, onPress: () => setIsSosDialogOpen(true) },
        ]}
      />
      {isSosDialogOpen && <SosDialog onSend={onSendSos} onClose={() => setIsSosDialogOpen(false)} />}
    </>
  );
}
