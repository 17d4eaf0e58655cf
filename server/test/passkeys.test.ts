import { MAX_PASSKEY_COUNT } from '@waypact/core';
import { startTestServer, type TestServer } from '@waypact/dev/testing/test-server';
import { ApiClient, createTestUser, createTestUsers } from '@waypact/dev/testing/test-users';
import { afterAll, beforeAll, expect, it } from 'vitest';

import { passkeyChallenges } from '../src/db/schema/accounts';
import { deleteExpiredChallenges } from '../src/services/passkeys';
import { SoftwareAuthenticator } from './support/software-authenticator';

const ANDROID_FINGERPRINT = Array(32).fill('FB').join(':');

let server: TestServer;
let anonymousClient: ApiClient;
beforeAll(async () => {
  server = await startTestServer({
    settings: { APPLE_TEAM_ID: 'ABCDE12345', ANDROID_CERT_FINGERPRINTS: ANDROID_FINGERPRINT.toLowerCase() },
  });
  anonymousClient = new ApiClient(server.origin);
});
afterAll(() => server.close());

async function registerPasskey(user: ApiClient, authenticator = new SoftwareAuthenticator(server.origin)) {
  const credential = authenticator.createCredential(await user.requestBody('POST', '/passkeys/options'));
  return { authenticator, passkey: await user.requestBody('POST', '/passkeys', { name: 'Phone', credential }) };
}

async function createAssertion(authenticator: SoftwareAuthenticator) {
  return authenticator.createAssertion(await anonymousClient.requestBody('POST', '/auth/passkey/options'));
}

async function sendAssertion(assertion: object) {
  return (await anonymousClient.sendRequest('POST', '/auth/passkey', assertion)).body;
}

it('signs in once per challenge, and records the use', async () => {
  const user = await createTestUser(server);
  const { authenticator, passkey } = await registerPasskey(user);
  const assertion = await createAssertion(authenticator);
  const { token, profile } = await sendAssertion(assertion);
  expect(profile.id).toBe(user.id);
  expect(await new ApiClient(server.origin, token).requestBody('GET', '/passkeys')).toEqual({
    items: [{ ...passkey, lastUsedAt: expect.any(String) }],
  });
  expect((await sendAssertion(assertion)).error.code).toBe('passkey_invalid');
});

it("accepts the Android app's origin", async () => {
  const origin = `android:apk-key-hash:${Buffer.alloc(32, 0xfb).toString('base64url')}`;
  const { authenticator } = await registerPasskey(await createTestUser(server), new SoftwareAuthenticator(origin));
  expect(await sendAssertion(await createAssertion(authenticator))).toHaveProperty('token');
});

it.each([
  ['another origin', { origin: 'https://waypact.example' }],
  ['another key', { keyPair: new SoftwareAuthenticator('').keyPair }],
  ['no user verification', { verifiesUser: false }],
  ['another user handle', { userHandle: 'b3RoZXI' }],
])('rejects an assertion with %s', async (_description, changes) => {
  const { authenticator } = await registerPasskey(await createTestUser(server));
  const assertion = await createAssertion(Object.assign(authenticator, changes));
  expect((await sendAssertion(assertion)).error.code).toBe('passkey_invalid');
});

it('rejects an expired challenge, which the clean-up job then deletes', async () => {
  const { authenticator } = await registerPasskey(await createTestUser(server));
  const assertion = await createAssertion(authenticator);
  server.clock.advanceTime(5 * 60_000);
  expect((await sendAssertion(assertion)).error.code).toBe('passkey_invalid');
  await deleteExpiredChallenges(server.context);
  expect(await server.context.db.$count(passkeyChallenges)).toBe(0);
});

it("rejects a registration with another user's challenge or credential", async () => {
  const [user, otherUser] = await createTestUsers(server, 2);
  const options = await user.requestBody('POST', '/passkeys/options');
  const credential = new SoftwareAuthenticator(server.origin).createCredential(options);
  expect((await otherUser.sendRequest('POST', '/passkeys', { name: 'Phone', credential })).status).toBe(400);
  const { authenticator } = await registerPasskey(user);
  await expect(registerPasskey(otherUser, authenticator)).rejects.toThrow('passkey_invalid');
});

it('lets only its user remove a passkey, which then signs nobody in', async () => {
  const [user, otherUser] = await createTestUsers(server, 2);
  const { authenticator, passkey } = await registerPasskey(user);
  expect((await otherUser.sendRequest('DELETE', `/passkeys/${passkey.id}`)).status).toBe(404);
  expect((await user.sendRequest('DELETE', `/passkeys/${passkey.id}`)).status).toBe(204);
  expect((await sendAssertion(await createAssertion(authenticator))).error.code).toBe('passkey_invalid');
});

it('refuses a passkey beyond MAX_PASSKEY_COUNT', async () => {
  const user = await createTestUser(server);
  for (let index = 0; index < MAX_PASSKEY_COUNT; index++) await registerPasskey(user);
  await expect(registerPasskey(user)).rejects.toThrow('passkey_limit_reached');
});

it('serves the association files from the settings', async () => {
  const appleResponse = await fetch(`${server.origin}/.well-known/apple-app-site-association`);
  expect(appleResponse.headers.get('content-type')).toContain('application/json');
  expect(await appleResponse.json()).toMatchObject({ webcredentials: { apps: ['ABCDE12345.app.waypact'] } });
  expect(await (await fetch(`${server.origin}/.well-known/assetlinks.json`)).json()).toMatchObject([
    { target: { package_name: 'app.waypact', sha256_cert_fingerprints: [ANDROID_FINGERPRINT] } },
  ]);
});
