import type { ReactNode } from 'react';

import { ConfirmDialog } from './dialog';

interface DiscardDialogProps {
  /** Says what is lost. */
  message: string;
  onDiscard(): unknown;
  onClose(): void;
}

export function DiscardDialog({ message, onDiscard, onClose }: DiscardDialogProps): ReactNode {
  return (
    <ConfirmDialog
      title="Discard your changes?"
      message={message}
      confirmLabel="Discard changes"
      cancelLabel="Keep them"
      isDestructive
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
