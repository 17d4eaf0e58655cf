import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Profile } from '@waypact/core';
import { useStore } from 'zustand';

import { useAccount } from '@/auth/hooks';

export function useProfile(): Profile {
  return useStore(useAccount().profile);
}

export function useDisplayNameMutation(): UseMutationResult<void, Error, string> {
  const account = useAccount();
  return useMutation({
    mutationFn: async (displayName) =>
      account.storeProfile((await account.api.patch<Profile>('/account', { displayName })).data),
  });
}
