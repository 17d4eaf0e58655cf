import { createTestPlan, saveTestPlan } from '@waypact/dev/testing/test-plans';
import { startTcpProxy } from '@waypact/dev/testing/tcp-proxy';
import { startTestServer, type TestServer } from '@waypact/dev/testing/test-server';
import { ApiClient, createTestUser, createTestUsers, openTestSession } from '@waypact/dev/testing/test-users';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';

import { SessionController } from '@/auth/session-controller';
import { PreferencesController } from '@/platform/preferences';
import { planModule } from '@/sync/plans/plan-module';
import { profileModule } from '@/sync/profile-module';
import { reportsModule } from '@/sync/reports-module';

import { createMemoryServices } from '../support/memory-services';
import { createTabStores } from '../support/plan-device';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

function startController(services) {
  return new SessionController(services, new PreferencesController(services.storage), [
    planModule,
    profileModule,
    reportsModule,
  ]);
}

/** Signs in on a device that reaches the server through its own proxy. */
async function openDevice(email: string) {
  const proxy = await startTcpProxy(server.origin);
  const entries = new Map<string, string>();
  const services = createMemoryServices(new URL(proxy.url).origin, entries);
  const session = startController(services);
  const signInResponse = await openTestSession(server, email);
  await session.startSession(signInResponse);
  onTestFinished(async () => {
    await session.store.getState().account?.close('suspended');
    await proxy.close();
  });
  const { account } = session.store.getState();
  await expect.poll(() => account.connection.store.getState().status).toBe('online');
  return { proxy, entries, services, session, account, client: new ApiClient(server.origin, signInResponse.token) };
}

it('keeps unsent work after a 401, and sends it when that account, and no other, signs in again', async () => {
  const [user, otherUser] = await createTestUsers(server, 2);
  const plan = await createTestPlan(user);
  const { proxy, session, account } = await openDevice(user.email);
  proxy.setMode('refusing');
  await account.getModule(reportsModule).submitReport({ targetType: 'plan', targetId: plan.id, reason: 'other' });
  await user.requestBody('POST', '/auth/logout-all');
  proxy.setMode('forwarding');
  await expect.poll(() => session.store.getState().closeReason).toBe('expired');

  await session.startSession(await openTestSession(server, otherUser.email));
  expect(session.store.getState().account.outbox.store.getState().entries).toEqual([]);
  await session.startSession(await openTestSession(server, user.email));
  const { api } = session.store.getState().account;
  await expect.poll(async () => (await api.get('/reports')).data.items).toHaveLength(1);
});

it.each(['a reconnection', 'a restart'])('ends a session that was signed out offline, after %s', async (trigger) => {
  const { proxy, entries, services, session, account, client } = await openDevice((await createTestUser(server)).email);
  proxy.setMode('refusing');
  await session.signOut(account);
  expect([...entries.keys()]).toEqual([]);
  expect((await client.sendRequest('GET', '/account')).status).toBe(200);

  if (trigger === 'a restart') startController({ ...services, serverOrigin: server.origin });
  else proxy.setMode('forwarding');
  services.lifecycle.setState({ hasNetwork: true });
  await expect.poll(() => services.secrets.getSecret('waypact.signed-out-tokens')).toBeNull();
  expect((await client.sendRequest('GET', '/account')).status).toBe(401);
});

it('erases a deleted account from an online device, and from an offline one when it reconnects', async () => {
  const user = await createTestUser(server);
  const onlineDevice = await openDevice(user.email);
  const offlineDevice = await openDevice(user.email);
  offlineDevice.proxy.setMode('refusing');
  await offlineDevice.account.getModule(planModule).createPlan({ title: 'Unsent', checkpoints: [] });
  await user.requestBody('DELETE', '/account');
  offlineDevice.proxy.setMode('forwarding');
  for (const { entries, session } of [onlineDevice, offlineDevice]) {
    await expect.poll(() => session.store.getState().closeReason).toBe('deleted');
    expect([...entries.keys()]).toEqual([]);
  }
});

it('follows a restored backup to an older version, and saves a draft that was based on a lost one', async () => {
  const user = await createTestUser(server);
  const plan = await createTestPlan(user, { title: 'In the backup' });
  await saveTestPlan(user, plan, { title: 'After the backup' });
  const { session } = await openDevice(user.email);
  const getPlans = () => session.store.getState().account.getModule(planModule);
  const getStoredPlan = () => getPlans().store.getState().plans[plan.id];
  await expect.poll(getStoredPlan).toMatchObject({ version: 2 });
  await getPlans().updateDraft(plan.id, ({ title }) => ({ title, checkpoints: [] }));

  // The state that the restore steps of DEPLOY.md leave.
  await server.context.db.$client.query(`
    update plans set version = 1 where id = '${plan.id}';
    delete from plan_versions where plan_id = '${plan.id}' and version > 1;
    delete from sessions`);
  await session.store.getState().account?.refreshProfile();
  await expect.poll(() => session.store.getState().closeReason).toBe('expired');
  await session.startSession(await openTestSession(server, user.email));
  await expect.poll(getStoredPlan).toMatchObject({ version: 1, title: 'In the backup' });

  expect(getPlans().getSyncStatus(plan.id)).toBe('needs-review');
  await getPlans().reloadDraft(plan.id, getStoredPlan());
  await getPlans().saveDraft(plan.id);
  await expect.poll(getStoredPlan).toMatchObject({ version: 2, title: 'In the backup', checkpoints: [] });
});

it('erases the account when its socket is refused before the response to logout-all arrives', async () => {
  const { entries, session, account } = await openDevice((await createTestUser(server)).email);
  account.api.interceptors.response.use(async (response) => {
    await expect.poll(() => session.store.getState().closeReason).toBe('expired');
    return response;
  });
  await session.signOutEverywhere(account);
  expect(session.store.getState().closeReason).toBe('signed-out');
  expect([...entries.keys()]).toEqual([]);
});

describe('with two browser tabs', () => {
  async function openTabs() {
    const services = createMemoryServices(server.origin);
    const stores = createTabStores(2);
    const sessions = stores.map((storage) => startController({ ...services, storage }));
    await sessions[0].startSession(await openTestSession(server, (await createTestUser(server)).email));
    await expect.poll(() => sessions[1].store.getState().account).toBeDefined();
    const accounts = sessions.map(({ store }) => store.getState().account);
    const waitForClosure = (tabIndex) =>
      expect.poll(() => sessions[tabIndex].store.getState().closeReason).toBeDefined();
    return { storage: stores[0], sessions, accounts, waitForClosure };
  }

  it('erases what one tab writes after the other has signed out', async () => {
    const { storage, sessions, accounts, waitForClosure } = await openTabs();
    accounts[1].addCloseHandler(() => accounts[1].storage.writeValues({ 'cache/positions': [] }));
    await sessions[0].signOut(accounts[0]);
    await waitForClosure(1);
    expect(await storage.listValues('')).toEqual([]);
  });

  it('erases the account when the other tab gets a 401 before the response to logout-all arrives', async () => {
    const { storage, sessions, accounts, waitForClosure } = await openTabs();
    accounts[0].connection.close();
    accounts[0].api.interceptors.response.use(async (response) => {
      if (response.config.url === '/auth/logout-all') await waitForClosure(0);
      return response;
    });
    await sessions[0].signOutEverywhere(accounts[0]);
    expect(await storage.listValues('')).toEqual([]);
  });
});

it('shows a name that another device has saved', async () => {
  const user = await createTestUser(server);
  const { account } = await openDevice(user.email);
  await user.requestBody('PATCH', '/account', { displayName: 'Renamed' });
  await expect.poll(() => account.profile.getState().displayName).toBe('Renamed');
});
