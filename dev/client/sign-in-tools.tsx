import type { SignInResponse } from '@waypact/core';
import { type ReactNode, useEffect, useState } from 'react';

import { useSessionController } from '@/auth/hooks';
import { AppText } from '@/components/app-text';

import { type DevState, TEST_LOGINS } from '../dev-state';
import { devApi, fetchDevState } from './dev-api';
import { ToolbarActions } from './toolbar-actions';

const MAIL_POLL_INTERVAL_MS = 1000;

export function SignInTools({ onSignedIn }: { onSignedIn(): void }): ReactNode {
  const session = useSessionController();
  const [lastSignIn, setLastSignIn] = useState<DevState['lastSignIn']>();

  useEffect(() => {
    function refreshCode(): void {
      fetchDevState().then(
        (state) => setLastSignIn(state.lastSignIn),
        () => setLastSignIn(undefined),
      );
    }
    refreshCode();
    const timer = setInterval(refreshCode, MAIL_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  async function signInAs(displayName: string): Promise<void> {
    await session.startSession((await devApi.put<SignInResponse>(`/sessions/${displayName}`, {})).data);
    onSignedIn();
  }

  return (
    <>
      <AppText variant="label">Sign in as</AppText>
      <ToolbarActions
        actions={Object.fromEntries(TEST_LOGINS.map(({ displayName }) => [displayName, () => signInAs(displayName)]))}
      />
      <AppText variant="secondary" selectable>
        {lastSignIn ? `Last code: ${lastSignIn.code} for ${lastSignIn.email}` : 'No e-mail code has been sent yet.'}
      </AppText>
    </>
  );
}
