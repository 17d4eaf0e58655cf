import path from 'node:path';

import axios, { AxiosError } from 'axios';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { AppProviders, createAppRuntime } from '@/app-runtime';
import { Connection } from '@/sync/connection';

import { createComponentServices } from './component-services';

export const TEST_PROFILE = {
  id: '00000000-0000-4000-8000-0000000000a1',
  publicId: 'ANA23456',
  displayName: 'Ana',
  hasDisplayName: true,
  avatarUrl: null,
  createdAt: '2026-01-01T00:00:00.000Z',
  blockedIds: [],
};

let currentRuntime;

afterEach(() => currentRuntime?.session.store.getState().account?.close('suspended'));

/**
 * Renders the real routes at `initialUrl`, with no network.
 * `responses` maps `'GET /plans'` to a body or a function of the request; any other request is unreachable.
 * `prepareAccount(account)` runs before the first render.
 */
export async function renderApp(
  initialUrl,
  { isSignedIn = true, responses = {}, services = {}, prepareAccount = undefined } = {},
) {
  jest.spyOn(Connection.prototype, 'open').mockImplementation(() => {});
  axios.defaults.adapter = async (config) => {
    const routeKey = `${config.method.toUpperCase()} ${config.url}`;
    if (!(routeKey in responses)) throw new AxiosError(`no response for ${routeKey}`, 'ERR_NETWORK', config);
    const response = responses[routeKey];
    return {
      status: 200,
      headers: {},
      config,
      data: typeof response === 'function' ? await response(config) : response,
    };
  };

  const runtime = createAppRuntime({ ...createComponentServices(), ...services });
  currentRuntime = runtime;
  if (isSignedIn) await runtime.session.startSession({ token: 'test-token', profile: TEST_PROFILE });
  const { account } = runtime.session.store.getState();
  await prepareAccount?.(account);

  renderRouter(path.join(__dirname, '../../src/app'), {
    initialUrl,
    wrapper: ({ children }) => <AppProviders runtime={runtime}>{children}</AppProviders>,
  });
  await act(async () => {});
  return { ...runtime, account };
}

/** Presses the last enabled match, which is the one in a dialog if that is open. */
export async function pressControl(name, role = 'button') {
  const control = (await screen.findAllByRole(role, { name, disabled: false })).at(-1);
  await act(async () => void fireEvent.press(control));
}
