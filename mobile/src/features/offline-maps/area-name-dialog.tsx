import { zodResolver } from '@hookform/resolvers/zod';
import { createNameSchema, MAX_NAME_LENGTH } from '@waypact/core';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';

import { Dialog } from '@/components/dialog';
import { ControlledField } from '@/components/form-field';
import { ErrorNotice } from '@/components/states';
import { useAsyncAction } from '@/components/use-async-action';

const areaFormSchema = z.object({ name: createNameSchema(MAX_NAME_LENGTH) });

interface AreaNameDialogProps {
  initialName: string;
  /** The area and its size. */
  summary: string;
  onSubmit(name: string): Promise<void>;
  onClose(): void;
}

export function AreaNameDialog({ initialName, summary, onSubmit, onClose }: AreaNameDialogProps): ReactNode {
  const form = useForm({ resolver: zodResolver(areaFormSchema), defaultValues: { name: initialName } });
  const submission = useAsyncAction(onSubmit);
  const submitForm = form.handleSubmit(({ name }) => submission.isPending || submission.runAction(name));
  return (
    <Dialog
      title="Name this area"
      onClose={onClose}
      actions={[
        { label: 'Cancel', variant: 'outlined', onPress: onClose },
        { label: 'Download', isBusy: submission.isPending, onPress: submitForm },
      ]}
    >
      <ControlledField
        control={form.control}
        name="name"
        label="Name"
        hint={summary}
        invalidMessage="Enter a name for this area."
        maxLength={MAX_NAME_LENGTH}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
      <ErrorNotice error={submission.error} />
    </Dialog>
  );
}
