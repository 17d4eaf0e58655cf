import { AxiosError } from 'axios';
import { onTestFinished, vi } from 'vitest';

import { createMemoryServices } from './memory-services';
import { createTestAccount } from './test-account';

export function createErrorResponse(status: number, code: string, headers = {}) {
  return { status, headers, data: { error: { code, message: code } } };
}

/**
 * Opens an account with no socket, for tests that run on fake timers. `handleRequest(config)` returns
 * `{ data, status?, headers? }`, or undefined for a network failure.
 */
export async function openScriptedAccount({ modules, handleRequest, entries = new Map(), services = {} }) {
  const deviceServices = { ...createMemoryServices('http://localhost', entries), ...services };
  const account = createTestAccount(deviceServices, { id: 'user', token: 'test-token' });
  account.api.defaults.adapter = async (config) => {
    const result = await handleRequest(config);
    if (!result) throw new AxiosError('Network Error', 'ERR_NETWORK', config);
    const response = {
      status: 200,
      config,
      ...result,
      headers: { 'content-type': 'application/json', ...result.headers },
    };
    if (response.status >= 400) throw new AxiosError('Request failed', 'ERR_BAD_RESPONSE', config, null, response);
    return response;
  };
  vi.spyOn(account.connection, 'open').mockImplementation(() => {});
  await account.open(modules);
  onTestFinished(() => account.close('suspended'));
  return account;
}
