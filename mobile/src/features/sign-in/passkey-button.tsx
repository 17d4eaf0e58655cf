import type { ReactNode } from 'react';

import { RequestError } from '@/api/client';
import { verifyPasskey } from '@/api/sign-in';
import { useSessionController } from '@/auth/hooks';
import { Button } from '@/components/button';
import { ErrorNotice } from '@/components/states';
import { useAsyncAction } from '@/components/use-async-action';
import { useServices } from '@/platform/services';

const ERROR_MESSAGES = {
  not_found: 'This device has no Waypact passkey. Sign in by e-mail, then add one in Settings.',
  passkey_invalid: "That passkey didn't work. It may have been removed. Sign in by e-mail instead.",
};

export function PasskeyButton(): ReactNode {
  const services = useServices();
  const session = useSessionController();
  const signIn = useAsyncAction(async () => {
    const result = await verifyPasskey(services);
    if (result === 'missing') throw new RequestError('not_found', 'device holds no credential');
    if (typeof result !== 'string') await session.startSession(result);
  });
  if (!services.passkeys.isSupported()) return null;
  return (
    <>
      <Button
        label="Sign in with a passkey"
        variant="outlined"
        icon="key"
        isBusy={signIn.isPending}
        onPress={signIn.runAction}
      />
      <ErrorNotice error={signIn.error} messages={ERROR_MESSAGES} />
    </>
  );
}
