import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { MAX_NAME_LENGTH, type Passkey, truncateText } from '@waypact/core';

import { useAccount } from '@/auth/hooks';
import type { PasskeyRefusal } from '@/platform/passkeys/types';
import type { Account } from '@/sync/account';
import { PERSISTED_QUERY_OPTIONS } from '@/sync/query-cache';

import { fetchItems } from './client';

export const PASSKEYS_QUERY_KEY = ['passkeys'];

export function usePasskeys(): UseQueryResult<Passkey[]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: PASSKEYS_QUERY_KEY,
    queryFn: ({ signal }) => fetchItems<Passkey>(api, '/passkeys', { signal }),
    ...PERSISTED_QUERY_OPTIONS,
  });
}

export async function addPasskey({ api, queryClient, services }: Account): Promise<PasskeyRefusal | 'added'> {
  const credential = await services.passkeys.createCredential((await api.post<object>('/passkeys/options')).data);
  if (typeof credential === 'string') return credential;
  await api.post('/passkeys', { name: truncateText(services.passkeys.deviceName, MAX_NAME_LENGTH), credential });
  await queryClient.invalidateQueries({ queryKey: PASSKEYS_QUERY_KEY });
  return 'added';
}

export async function removePasskey({ api, queryClient }: Account, passkeyId: string): Promise<void> {
  await api.delete(`/passkeys/${passkeyId}`);
  await queryClient.invalidateQueries({ queryKey: PASSKEYS_QUERY_KEY });
}
