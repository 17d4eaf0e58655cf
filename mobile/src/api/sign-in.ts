import type { SignInResponse } from '@waypact/core';

import type { PasskeyRefusal } from '@/platform/passkeys/types';
import type { DeviceServices } from '@/platform/services';

import { createApiClient } from './client';

export async function requestSignInCode(serverOrigin: string, email: string): Promise<void> {
  await createApiClient(serverOrigin).post('/auth/code', { email });
}

export async function verifySignInCode(serverOrigin: string, email: string, code: string): Promise<SignInResponse> {
  return (await createApiClient(serverOrigin).post<SignInResponse>('/auth/verify', { email, code })).data;
}

export async function verifyPasskey({
  serverOrigin,
  passkeys,
}: DeviceServices): Promise<SignInResponse | PasskeyRefusal> {
  const api = createApiClient(serverOrigin);
  const credential = await passkeys.getCredential((await api.post<object>('/auth/passkey/options')).data);
  return typeof credential === 'string'
    ? credential
    : (await api.post<SignInResponse>('/auth/passkey', credential)).data;
}
