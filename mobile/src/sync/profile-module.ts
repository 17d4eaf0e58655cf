import { BLOCKS_QUERY_KEY } from '@/api/blocks';
import { PASSKEYS_QUERY_KEY } from '@/api/passkeys';

import type { Account } from './account';

/** Applies the changes to the account that its other devices make. */
export function profileModule(account: Account): void {
  account.connection.addEventListener('account:updated', () => {
    void account.refreshProfile();
    for (const queryKey of [BLOCKS_QUERY_KEY, PASSKEYS_QUERY_KEY]) {
      void account.queryClient.invalidateQueries({ queryKey });
    }
  });
}
