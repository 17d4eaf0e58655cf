import { formatPublicId, type PublicUser } from '@waypact/core';
import type { ReactNode } from 'react';

import { unblockUser, useBlockedUsers } from '@/api/blocks';
import { describeError } from '@/api/error-messages';
import { useAccount } from '@/auth/hooks';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { ListGroup, ListRow } from '@/components/list';
import { OfflineNotice } from '@/components/offline-notice';
import { Page } from '@/components/page';
import { EmptyState, QueryContent } from '@/components/states';
import { showToast } from '@/components/toast';
import { useAsyncAction } from '@/components/use-async-action';
import { UserAvatar } from '@/components/user-avatar';
import { useHiddenContent } from '@/features/reports/use-hidden-content';

function BlockedUserRow({ user }: { user: PublicUser }): ReactNode {
  const account = useAccount();
  const shownUser = useHiddenContent().maskUser(user);
  const unblocking = useAsyncAction(() =>
    unblockUser(account, user.userId).then(
      () => showToast(`${shownUser.displayName} can invite you again`),
      (error: unknown) => showToast(describeError(error)),
    ),
  );
  return (
    <ListRow
      leading={<UserAvatar user={shownUser} />}
      label={shownUser.displayName}
      description={`ID ${formatPublicId(user.publicId)}`}
      trailing={
        <Button
          label="Unblock"
          aria-label={`Unblock ${shownUser.displayName}`}
          variant="text"
          isBusy={unblocking.isPending}
          onPress={unblocking.runAction}
        />
      }
    />
  );
}

export function BlockedUsersScreen(): ReactNode {
  const query = useBlockedUsers();
  return (
    <Page title="Blocked users" backHref="/settings" isRefreshing={query.isRefetching}>
      {query.data && <OfflineNotice />}
      <QueryContent query={query}>
        {(users) =>
          users.length === 0 ? (
            <EmptyState
              icon="slash"
              title="No one is blocked"
              message="To stop someone's invitations, choose Block sender on one of them."
            />
          ) : (
            <>
              <AppText color="textSecondary">Their invitations never reach you, and they aren&apos;t told.</AppText>
              <ListGroup>
                {users.map((user) => (
                  <BlockedUserRow key={user.userId} user={user} />
                ))}
              </ListGroup>
            </>
          )
        }
      </QueryContent>
    </Page>
  );
}
