import { zodResolver } from '@hookform/resolvers/zod';
import { updateProfileSchema } from '@waypact/core';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { useDisplayNameMutation } from '@/api/profile';
import { useAccount, useSessionController } from '@/auth/hooks';
import { Button } from '@/components/button';
import { ErrorNotice } from '@/components/states';

import { DisplayNameField } from './display-name-field';
import { SignInFrame } from './sign-in-frame';

export function DisplayNameScreen(): ReactNode {
  const account = useAccount();
  const session = useSessionController();
  const form = useForm({ resolver: zodResolver(updateProfileSchema), defaultValues: { displayName: '' } });
  const mutation = useDisplayNameMutation();
  const submitForm = form.handleSubmit(({ displayName }) => mutation.mutate(displayName));
  return (
    <SignInFrame
      title="What's your name?"
      message="Friends see it on invitations and on the map. You can change it later."
    >
      <DisplayNameField control={form.control} autoFocus onSubmit={submitForm} />
      <ErrorNotice error={mutation.error} onRetry={submitForm} />
      <Button label="Continue" isBusy={mutation.isPending} onPress={submitForm} />
      <Button label="Use another e-mail" variant="text" onPress={() => session.signOut(account)} />
    </SignInFrame>
  );
}
