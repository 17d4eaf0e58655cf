import { zodResolver } from '@hookform/resolvers/zod';
import { createNameSchema, MAX_NAME_LENGTH } from '@waypact/core';
import { type ReactNode, useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import * as z from 'zod';

import { FormDialog } from './form-dialog';
import { ControlledField } from './form-field';
import { ErrorNotice } from './states';
import { useAsyncAction } from './use-async-action';

const formSchema = z.object({ name: createNameSchema(MAX_NAME_LENGTH) });

interface NameDialogProps {
  title: string;
  /** A noun that completes "Enter a …". */
  label: string;
  submitLabel: string;
  initialName?: string;
  placeholder?: string;
  hint?: string;
  /** Receives the trimmed name. The dialog stays open, and shows the error if this rejects. */
  onSubmit(name: string): Promise<void>;
  onClose(): void;
  children?: ReactNode;
}

/** Asks for the name of a plan, a trip or an offline area. */
export function NameDialog({
  title,
  submitLabel,
  initialName = '',
  onSubmit,
  onClose,
  children,
  ...fieldProps
}: NameDialogProps): ReactNode {
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { name: initialName }, mode: 'onChange' });
  const name = useWatch({ control: form.control, name: 'name' });
  const submission = useAsyncAction(onSubmit);
  const submitForm = form.handleSubmit((values) => submission.isPending || submission.runAction(values.name));
  const isValid = formSchema.safeParse({ name }).success;
  const noun = fieldProps.label.toLowerCase();

  // On web, a closing menu returns the focus to its button after `autoFocus` has applied.
  useEffect(() => form.setFocus('name'), [form]);

  return (
    <FormDialog
      title={title}
      isDirty={name.trim() !== initialName}
      discardMessage={`The ${noun} that you typed will be lost.`}
      onClose={onClose}
      actions={[
        { label: 'Cancel', variant: 'outlined', onPress: onClose },
        { label: submitLabel, disabled: !isValid, isBusy: submission.isPending, onPress: submitForm },
      ]}
    >
      <ControlledField
        {...fieldProps}
        control={form.control}
        name="name"
        invalidMessage={`Enter a ${noun} of up to ${MAX_NAME_LENGTH} characters.`}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
      <ErrorNotice error={submission.error} />
      {children}
    </FormDialog>
  );
}
