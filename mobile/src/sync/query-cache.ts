import { dehydrate, type DehydratedState, hydrate, QueryClient } from '@tanstack/react-query';

import type { KeyValueStore } from '@/platform/storage/types';

/** Spread into a query's options to keep its last result across restarts. For small results only. */
export const PERSISTED_QUERY_OPTIONS = { meta: { isPersisted: true }, gcTime: Infinity };

/** For large data that never changes: a reconnection repeats the query only if it has failed. */
export const IMMUTABLE_QUERY_OPTIONS = {
  staleTime: ({ state }: { state: { data: unknown } }) => (state.data ? ('static' as const) : 0),
  structuralSharing: false,
};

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
  const storedState = await storage.getValue<DehydratedState>(storageKey);
  if (storedState) hydrate(queryClient, storedState, { defaultOptions: { queries: { gcTime: Infinity } } });
  queryClient.getQueryCache().subscribe((event) => {
    const hasChangedData = event.type === 'removed' || (event.type === 'updated' && event.action.type === 'success');
    if (!hasChangedData || !event.query.meta?.isPersisted) return;
    const persistedState = dehydrate(queryClient, {
      shouldDehydrateQuery: ({ meta, state }) => meta?.isPersisted === true && state.data !== undefined,
    });
    void storage.writeValues({ [storageKey]: persistedState });
  });
}
