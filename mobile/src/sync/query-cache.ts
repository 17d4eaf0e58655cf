import {
  type PersistedClient,
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/query-persist-client-core';
import { QueryClient } from '@tanstack/react-query';

import type { KeyValueStore } from '@/platform/storage/types';

/** Spread into a query's options to keep its last result across restarts. For small results only. */
export const PERSISTED_QUERY_OPTIONS = { meta: { isPersisted: true }, gcTime: Infinity };

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // A failure shows at once. `Account` invalidates every query on reconnection and on return to the foreground.
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false, refetchOnReconnect: false },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Restores the persisted queries from `storageKey`, and stores them there after each change. */
export async function persistQueries(
  queryClient: QueryClient,
  storage: KeyValueStore,
  storageKey: string,
): Promise<void> {
  const persister = {
    persistClient: (client: PersistedClient) => storage.writeValues({ [storageKey]: client }),
    restoreClient: () => storage.getValue<PersistedClient>(storageKey),
    removeClient: () => storage.writeValues({ [storageKey]: undefined }),
  };
  await persistQueryClientRestore({
    queryClient,
    persister,
    maxAge: Infinity,
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  });
  queryClient.getQueryCache().subscribe((event) => {
    const hasChangedData = event.type === 'removed' || (event.type === 'updated' && event.action.type === 'success');
    if (!hasChangedData || !event.query.meta?.isPersisted) return;
    void persistQueryClientSave({
      queryClient,
      persister,
      dehydrateOptions: {
        shouldDehydrateQuery: ({ meta, state }) => meta?.isPersisted === true && state.data !== undefined,
      },
    });
  });
}
