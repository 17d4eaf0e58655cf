import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_DISPLAY_NAME_LENGTH, updateProfileSchema } from '@waypact/core';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { useDisplayNameMutation } from '@/api/profile';
import { Button } from '@/components/button';
import { ControlledField } from '@/components/form-field';
import { ErrorNotice } from '@/components/states';

import { SignInFrame } from './sign-in-frame';

export function DisplayNameScreen(): ReactNode {
  const form = useForm({ resolver: zodResolver(updateProfileSchema), defaultValues: { displayName: '' } });
  const mutation = useDisplayNameMutation();
  const submitForm = form.handleSubmit(({ displayName }) => mutation.mutate(displayName));
  return (
    <SignInFrame
      title="What's your name?"
      message="Friends see it on invitations and on the map. You can change it later."
    >
      <ControlledField
        control={form.control}
        name="displayName"
        label="Display name"
        invalidMessage="Enter your name."
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        autoComplete="name"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
      <ErrorNotice error={mutation.error} onRetry={submitForm} />
      <Button label="Continue" isBusy={mutation.isPending} onPress={submitForm} />
    </SignInFrame>
  );
}
