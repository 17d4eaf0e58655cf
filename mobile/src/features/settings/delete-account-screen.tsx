import { type ReactNode, useState } from 'react';

import { usePlans, usePlansLoadState } from '@/api/plans';
import { useAccount, useIsOffline, useSessionController } from '@/auth/hooks';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { FormField } from '@/components/form-field';
import { ListGroup } from '@/components/list';
import { Notice } from '@/components/notice';
import { OfflineNotice } from '@/components/offline-notice';
import { Page } from '@/components/page';
import { Column } from '@/components/stack';
import { ErrorNotice, Skeleton } from '@/components/states';
import { useAsyncAction } from '@/components/use-async-action';

import { OwnedPlanRow } from './owned-plan-row';

const CONFIRMATION_WORD = 'DELETE';

export function DeleteAccountScreen(): ReactNode {
  const account = useAccount();
  const session = useSessionController();
  const isOffline = useIsOffline();
  const ownedPlans = usePlans().filter(({ ownerId }) => ownerId === account.userId);
  const loadState = usePlansLoadState();
  const [confirmation, setConfirmation] = useState('');
  const deletion = useAsyncAction(() => session.deleteAccount(account));
  const isPlanListCurrent = !isOffline && !loadState.isLoading && !loadState.error;

  const confirmationForm = (
    <>
      <ErrorNotice error={deletion.error} />
      <FormField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        value={confirmation}
        onChangeText={setConfirmation}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <Button
        label="Delete my account"
        variant="destructive"
        disabled={confirmation.trim() !== CONFIRMATION_WORD || !isPlanListCurrent}
        isBusy={deletion.isPending}
        onPress={deletion.runAction}
      />
    </>
  );

  return (
    <Page title="Delete account" backHref="/settings/privacy" width="form" footer={confirmationForm}>
      <OfflineNotice message="You're offline. Deleting your account needs internet." />
      <Notice
        tone="warning"
        title="This can't be undone"
        message="Your profile, trips and photos are deleted, you leave every plan, and all your devices are signed out."
      />
      {loadState.isLoading && <Skeleton rowCount={1} />}
      <ErrorNotice error={loadState.error} onRetry={loadState.refetch} />
      {ownedPlans.length > 0 && (
        <Column gap={12}>
          <ListGroup title="Plans removed for everyone">
            {ownedPlans.map((plan) => (
              <OwnedPlanRow key={plan.id} plan={plan} />
            ))}
          </ListGroup>
          {ownedPlans.some(({ members }) => members.length > 1) && (
            <AppText variant="secondary">Transfer a plan to keep it for the others.</AppText>
          )}
        </Column>
      )}
      <AppText variant="secondary">
        Checkpoints and notes that you added to other people&apos;s plans stay, with “Former member” in place of your
        name.
      </AppText>
    </Page>
  );
}
