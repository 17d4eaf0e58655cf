import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { type ItemList, MAX_NAME_LENGTH, type Passkey } from '@waypact/core';

import { useAccount } from '@/auth/hooks';
import type { PasskeyRefusal } from '@/platform/passkeys/types';
import type { Account } from '@/sync/account';
import { PERSISTED_QUERY_OPTIONS } from '@/sync/query-cache';

export const PASSKEYS_QUERY_KEY = ['passkeys'];

export function usePasskeys(): UseQueryResult<Passkey[]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: PASSKEYS_QUERY_KEY,
    queryFn: async ({ signal }) => (await api.get<ItemList<Passkey>>('/passkeys', { signal })).data.items,
    ...PERSISTED_QUERY_OPTIONS,
  });
}

export async function addPasskey({ api, queryClient, services }: Account): Promise<PasskeyRefusal | 'added'> {
  const credential = await services.passkeys.createCredential((await api.post<object>('/passkeys/options')).data);
  if (typeof credential === 'string') return credential;
  // The cut must not leave half of a surrogate pair.
  const name = services.passkeys.deviceName.slice(0, MAX_NAME_LENGTH).replace(/[\uD800-\uDBFF]$/, '');
  await api.post('/passkeys', { name, credential });
  await queryClient.invalidateQueries({ queryKey: PASSKEYS_QUERY_KEY });
  return 'added';
}

export async function removePasskey({ api, queryClient }: Account, passkeyId: string): Promise<void> {
  await api.delete(`/passkeys/${passkeyId}`);
  await queryClient.invalidateQueries({ queryKey: PASSKEYS_QUERY_KEY });
}
