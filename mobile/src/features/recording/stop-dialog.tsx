import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useAccountModule } from '@/auth/hooks';
import { Button } from '@/components/button';
import { ConfirmDialog } from '@/components/dialog';
import { NameDialog } from '@/components/name-dialog';
import { navigateBack } from '@/components/page';
import { Row } from '@/components/stack';
import { recorderModule, type Recording } from '@/sync/trips/recorder-module';

export function StopDialog({ snapshot, onCancel }: { snapshot: Recording; onCancel(): void }): ReactNode {
  const recorder = useAccountModule(recorderModule);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const hasPoints = snapshot.segments.length > 0;

  if (isDiscarding || !hasPoints) {
    return (
      <ConfirmDialog
        title="Discard this recording?"
        message={hasPoints ? "Its track will be deleted. This can't be undone." : 'No position has been recorded yet.'}
        confirmLabel="Discard"
        isDestructive
        onConfirm={() => recorder.discardRecording().then(() => navigateBack('/'))}
        onClose={hasPoints ? () => setIsDiscarding(false) : onCancel}
      />
    );
  }
  return (
    <NameDialog
      title="Save your trip"
      label="Trip name"
      submitLabel="Save"
      onSubmit={async (name) => router.replace(`/trips/${await recorder.saveRecording(name, snapshot)}`)}
      onClose={onCancel}
    >
      <Row>
        <Button label="Discard recording" icon="trash-2" variant="text" onPress={() => setIsDiscarding(true)} />
      </Row>
    </NameDialog>
  );
}
