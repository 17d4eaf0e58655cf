import { zodResolver } from '@hookform/resolvers/zod';
import { requestCodeSchema } from '@waypact/core';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useStore } from 'zustand';

import { requestSignInCode } from '@/api/sign-in';
import { useSessionController } from '@/auth/hooks';
import { Button } from '@/components/button';
import { ControlledField } from '@/components/form-field';
import { Notice } from '@/components/notice';
import { ErrorNotice } from '@/components/states';
import { useAsyncAction } from '@/components/use-async-action';
import { useServices } from '@/platform/services';

import { PasskeyButton } from './passkey-button';
import { SignInFrame } from './sign-in-frame';

export function EmailStep({
  initialEmail,
  onCodeSent,
}: {
  initialEmail: string;
  onCodeSent(email: string): void;
}): ReactNode {
  const { serverOrigin } = useServices();
  const closeReason = useStore(useSessionController().store, (state) => state.closeReason);
  const form = useForm({ resolver: zodResolver(requestCodeSchema), defaultValues: { email: initialEmail } });
  const codeRequest = useAsyncAction(async (email: string) => {
    await requestSignInCode(serverOrigin, email);
    onCodeSent(email);
  });
  const submitForm = form.handleSubmit(({ email }) => codeRequest.isPending || codeRequest.runAction(email));

  return (
    <SignInFrame title="Waypact" message="Plan a route with friends, follow it together and keep the journey.">
      {closeReason === 'deleted' && <Notice tone="primary" icon="check" message="Your account has been deleted." />}
      {closeReason === 'expired' && (
        <Notice message="You were signed out. Sign in again to send anything that is still waiting." />
      )}
      <ControlledField
        control={form.control}
        name="email"
        label="E-mail"
        invalidMessage="Enter an e-mail address like you@example.com."
        hint="New here? The code creates your account."
        placeholder="you@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => submitForm()}
      />
      <ErrorNotice error={codeRequest.error} onRetry={submitForm} />
      <Button label="Send code" isBusy={codeRequest.isPending} onPress={submitForm} />
      <PasskeyButton />
    </SignInFrame>
  );
}
