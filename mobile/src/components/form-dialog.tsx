import { type ReactNode, useState } from 'react';

import { Dialog, type DialogProps } from './dialog';
import { DiscardDialog } from './discard-dialog';

interface FormDialogProps extends DialogProps {
  isDirty: boolean;
  /** Says what is lost if the dialog closes while `isDirty`. */
  discardMessage: string;
}

/** A dialog that asks for confirmation before a dismissal discards typed text. */
export function FormDialog({ isDirty, discardMessage, onClose, children, ...dialogProps }: FormDialogProps): ReactNode {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  return (
    <Dialog {...dialogProps} onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}>
      {children}
      {isConfirmingDiscard && (
        <DiscardDialog message={discardMessage} onDiscard={onClose} onClose={() => setIsConfirmingDiscard(false)} />
      )}
    </Dialog>
  );
}
