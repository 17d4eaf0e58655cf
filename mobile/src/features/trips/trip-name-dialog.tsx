import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_NAME_LENGTH, tripSummarySchema } from '@waypact/core';
import type { ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';

import { Dialog } from '@/components/dialog';
import { ControlledField } from '@/components/form-field';
import { ErrorNotice } from '@/components/states';
import { useAsyncAction } from '@/components/use-async-action';

const formSchema = tripSummarySchema.pick({ name: true });

interface TripNameDialogProps {
  title: string;
  initialName?: string;
  onSave(name: string): Promise<void>;
  onClose(): void;
  children?: ReactNode;
}

export function TripNameDialog({ title, initialName = '', onSave, onClose, children }: TripNameDialogProps): ReactNode {
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { name: initialName } });
  const { isValid } = useFormState({ control: form.control });
  const saving = useAsyncAction(onSave);
  const submitForm = form.handleSubmit(({ name }) => saving.runAction(name));
  return (
    <Dialog
      title={title}
      onClose={onClose}
      actions={[
        { label: 'Cancel', variant: 'outlined', onPress: onClose },
        { label: 'Save', disabled: !isValid, isBusy: saving.isPending, onPress: submitForm },
      ]}
    >
      <ControlledField
        control={form.control}
        name="name"
        label="Trip name"
        invalidMessage="Enter a name for this trip."
        maxLength={MAX_NAME_LENGTH}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
      <ErrorNotice error={saving.error} />
      {children}
    </Dialog>
  );
}
