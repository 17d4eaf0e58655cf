import { joinMetadata, MAX_PASSKEY_COUNT, type Passkey } from '@waypact/core';
import { type ReactNode, useState } from 'react';

import { addPasskey, removePasskey, usePasskeys } from '@/api/passkeys';
import { useAccount } from '@/auth/hooks';
import { AppText } from '@/components/app-text';
import { Button, type ButtonProps, IconButton } from '@/components/button';
import { formatDate } from '@/components/date-text';
import { ConfirmDialog } from '@/components/dialog';
import { ListGroup, ListRow } from '@/components/list';
import { Notice } from '@/components/notice';
import { OfflineNotice } from '@/components/offline-notice';
import { Page } from '@/components/page';
import { EmptyState, ErrorNotice, QueryContent } from '@/components/states';
import { showToast } from '@/components/toast';
import { useAsyncAction } from '@/components/use-async-action';

const PURPOSE = 'Sign in with your face, fingerprint or screen lock, with no code to wait for.';
const ERROR_MESSAGES = {
  passkey_invalid: "That passkey couldn't be added. Try again.",
  passkey_limit_reached: `You can have ${MAX_PASSKEY_COUNT} passkeys. Remove one first.`,
};

function PasskeyRow({ passkey: { id, name, createdAt, lastUsedAt } }: { passkey: Passkey }): ReactNode {
  const account = useAccount();
  const [isRemoving, setIsRemoving] = useState(false);
  const lastUse = lastUsedAt ? `Last used ${formatDate(lastUsedAt)}` : 'Not used yet';
  return (
    <>
      <ListRow
        icon="key"
        label={name}
        description={joinMetadata(`Added ${formatDate(createdAt)}`, lastUse)}
        trailing={
          <IconButton
            icon="trash-2"
            label={`Remove ${name}`}
            color="textSecondary"
            onPress={() => setIsRemoving(true)}
          />
        }
      />
      {isRemoving && (
        <ConfirmDialog
          title="Remove this passkey?"
          message="It will no longer sign you in. You can always sign in with an e-mail code."
          confirmLabel="Remove passkey"
          isDestructive
          onConfirm={() => removePasskey(account, id)}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </>
  );
}

export function PasskeysScreen(): ReactNode {
  const account = useAccount();
  const query = usePasskeys();
  const addition = useAsyncAction(async () => {
    const result = await addPasskey(account);
    if (result === 'added') showToast('Passkey added');
    if (result === 'duplicate') showToast('This device already has a passkey for your account.');
  });
  const addAction: ButtonProps | undefined = account.services.passkeys.isSupported()
    ? { label: 'Add a passkey', icon: 'plus', isBusy: addition.isPending, onPress: addition.runAction }
    : undefined;
  return (
    <Page
      title="Passkeys"
      backHref="/settings"
      isRefreshing={query.isRefetching}
      footer={Boolean(query.data?.length) && addAction && <Button {...addAction} />}
    >
      {query.data && <OfflineNotice />}
      {!addAction && <Notice message="This device can't create passkeys." />}
      <ErrorNotice error={addition.error} messages={ERROR_MESSAGES} />
      <QueryContent query={query}>
        {(passkeys) =>
          passkeys.length === 0 ? (
            <EmptyState icon="key" title="No passkeys yet" message={PURPOSE} action={addAction} />
          ) : (
            <>
              <AppText color="textSecondary">{PURPOSE}</AppText>
              <ListGroup>
                {passkeys.map((passkey) => (
                  <PasskeyRow key={passkey.id} passkey={passkey} />
                ))}
              </ListGroup>
            </>
          )
        }
      </QueryContent>
    </Page>
  );
}
