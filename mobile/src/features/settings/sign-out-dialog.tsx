import type { ReactNode } from 'react';

import { useAccount, useSessionController } from '@/auth/hooks';
import { ConfirmDialog } from '@/components/dialog';
import { Notice } from '@/components/notice';

import { useUnsentWork } from './use-unsent-work';

const WORDING_BY_SCOPE = {
  device: {
    title: 'Sign out?',
    message: 'Your plans and trips leave this device and stay in your account. Downloaded maps are deleted.',
  },
  all: {
    title: 'Sign out of all devices?',
    message:
      "Every phone and browser is signed out, including this one. If you've lost a device, check your passkeys too.",
  },
};

export type SignOutScope = keyof typeof WORDING_BY_SCOPE;

export function SignOutDialog({ scope, onClose }: { scope: SignOutScope; onClose(): void }): ReactNode {
  const account = useAccount();
  const session = useSessionController();
  const unsentWork = useUnsentWork();
  const hasUnsentWork = unsentWork.length > 0;
  return (
    <ConfirmDialog
      {...WORDING_BY_SCOPE[scope]}
      confirmLabel={hasUnsentWork ? 'Discard and sign out' : 'Sign out'}
      isDestructive={hasUnsentWork}
      onConfirm={() => (scope === 'all' ? session.signOutEverywhere(account) : session.signOut(account))}
      onClose={onClose}
    >
      {hasUnsentWork && (
        <Notice
          tone="warning"
          title="Only on this device, and lost if you sign out"
          message={unsentWork.map((line) => `• ${line}`).join('\n')}
        />
      )}
    </ConfirmDialog>
  );
}
