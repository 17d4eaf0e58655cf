import { type Checkpoint, formatCount, MAX_CHECKPOINT_COUNT } from '@waypact/core';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { AppText } from '@/components/app-text';
import type { ButtonProps } from '@/components/button';
import { Dialog } from '@/components/dialog';
import { Notice } from '@/components/notice';
import { CreatePlanDialog } from '@/features/plan-creation/create-plan-dialog';
import { useServices } from '@/platform/services';

import { convertWaypoints, type GpxImportResult } from './gpx-import';

export function ImportResultDialog({ result, onClose }: { result: GpxImportResult; onClose(): void }): ReactNode {
  const { name, tripId, waypoints, warnings } = result;
  const { generateId } = useServices();
  const [checkpoints, setCheckpoints] = useState<Checkpoint[]>();
  if (checkpoints) {
    return (
      <CreatePlanDialog
        checkpoints={checkpoints}
        initialTitle={name}
        onClose={onClose}
        onCreated={(planId) => router.push(`/plans/${planId}`)}
      />
    );
  }

  function finishImport(): void {
    onClose();
    if (tripId) router.push(`/trips/${tripId}`);
  }

  const hasWaypoints = waypoints.length > 0;
  const actions: ButtonProps[] = [
    { label: tripId ? 'Open trip' : 'Done', variant: hasWaypoints ? 'outlined' : 'filled', onPress: finishImport },
  ];
  if (hasWaypoints) {
    actions.push({ label: 'Create plan', onPress: () => setCheckpoints(convertWaypoints(waypoints, generateId)) });
  }
  return (
    <Dialog title={tripId ? 'Trip imported' : 'No track found'} onClose={onClose} actions={actions}>
      <AppText color="textSecondary">
        {tripId ? `“${name}” is now in your trips.` : 'This file has no usable track points, so no trip was created.'}
      </AppText>
      {warnings.map((warning) => (
        <Notice key={warning} tone="warning" message={warning} />
      ))}
      {hasWaypoints && (
        <Notice
          tone="primary"
          icon="flag"
          title={`This file has ${formatCount(waypoints.length, 'waypoint')}`}
          message={
            waypoints.length > MAX_CHECKPOINT_COUNT
              ? `You can start a draft plan with the first ${MAX_CHECKPOINT_COUNT}, the most that a plan holds.`
              : 'You can start a draft plan with a checkpoint for each.'
          }
        />
      )}
    </Dialog>
  );
}
