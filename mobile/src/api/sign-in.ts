import type { SignInResponse } from '@waypact/core';

import { createApiClient } from './client';

export async function requestSignInCode(serverOrigin: string, email: string): Promise<void> {
  await createApiClient(serverOrigin).post('/auth/code', { email });
}

export async function verifySignInCode(serverOrigin: string, email: string, code: string): Promise<SignInResponse> {
  return (await createApiClient(serverOrigin).post<SignInResponse>('/auth/verify', { email, code })).data;
}
