import type { TripSummary } from '@waypact/core';
import { type ReactNode, useState } from 'react';

import { useAccountModule } from '@/auth/hooks';
import { ActionMenu } from '@/components/action-menu';
import { ConfirmDialog } from '@/components/dialog';
import { NameDialog } from '@/components/name-dialog';
import { tripModule } from '@/sync/trips/trip-module';

export function TripMenu({ trip, onDeleted }: { trip: TripSummary; onDeleted?(): void }): ReactNode {
  const trips = useAccountModule(tripModule);
  const [openDialog, setOpenDialog] = useState<'rename' | 'delete'>();
  const closeDialog = (): void => setOpenDialog(undefined);
  return (
    <>
      <ActionMenu
        title={trip.name}
        actions={[
          { label: 'Rename', icon: 'edit-2', onPress: () => setOpenDialog('rename') },
          { label: 'Delete', icon: 'trash-2', isDestructive: true, onPress: () => setOpenDialog('delete') },
        ]}
      />
      {openDialog === 'rename' && (
        <NameDialog
          title="Rename trip"
          label="Trip name"
          submitLabel="Save"
          initialName={trip.name}
          onSubmit={(name) => trips.renameTrip(trip, name).then(closeDialog)}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'delete' && (
        <ConfirmDialog
          title="Delete this trip?"
          message={`“${trip.name}” will be removed from all your devices. This can't be undone.`}
          confirmLabel="Delete trip"
          isDestructive
          onConfirm={() => trips.deleteTrip(trip).then(onDeleted)}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
