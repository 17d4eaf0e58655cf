import { router } from 'expo-router';
import { type ReactNode, useEffect, useRef } from 'react';

import { exportAccountData } from '@/api/profile';
import { useAccount } from '@/auth/hooks';
import { Button } from '@/components/button';
import { ListGroup, ListRow } from '@/components/list';
import { Page } from '@/components/page';
import { ErrorNotice, Spinner } from '@/components/states';
import { useAsyncAction } from '@/components/use-async-action';

const EXPORT_ERROR_MESSAGES = {
  unreachable: "The download didn't finish. Check your connection and free storage.",
  rate_limited: "You've exported several times. Try again in an hour.",
};

export function PrivacyScreen(): ReactNode {
  const account = useAccount();
  const abortControllerRef = useRef<AbortController>(undefined);
  const dataExport = useAsyncAction(() => {
    abortControllerRef.current = new AbortController();
    return exportAccountData(account, abortControllerRef.current.signal);
  });
  // The share sheet must not open over another screen, or for the next account.
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  return (
    <Page title="Privacy & Data" backHref="/settings">
      <ListGroup title="Your data">
        {dataExport.isPending ? (
          <ListRow
            leading={<Spinner label="Exporting" />}
            label="Preparing your export"
            description="Stay on this screen"
            trailing={<Button label="Cancel" variant="text" onPress={() => abortControllerRef.current?.abort()} />}
          />
        ) : (
          <ListRow
            icon="download"
            label="Export my data"
            description="A ZIP of your profile, trips as GPX, plans and photos"
            onPress={dataExport.runAction}
          />
        )}
        <ListRow
          icon="trash-2"
          label="Delete account"
          description="Remove your account and its data for good"
          isDestructive
          onPress={() => router.push('/settings/delete-account')}
        />
      </ListGroup>
      <ErrorNotice error={dataExport.error} messages={EXPORT_ERROR_MESSAGES} onRetry={dataExport.runAction} />
      <ListGroup title="Who sees what">
        <ListRow
          icon="navigation"
          label="Your position"
          description="Only members of a group trip that you share it with. It is deleted 24 hours after the trip ends."
        />
        <ListRow icon="activity" label="Your recorded trips" description="Only you, unless you export or share one." />
        <ListRow
          icon="user"
          label="Your name and photo"
          description="People in your plans, people you invite, and anyone who invites you by your ID."
        />
        <ListRow
          icon="at-sign"
          label="Your e-mail address"
          description="No other user. We use it only to sign you in."
        />
      </ListGroup>
    </Page>
  );
}
