import { randomUUID } from 'node:crypto';

import { PUBLIC_ID_ALPHABET } from '@waypact/core';
import { findTablesContaining } from '@waypact/dev/testing/database-rows';
import { startTestServer, type TestServer } from '@waypact/dev/testing/test-server';
import { connectTestSocket } from '@waypact/dev/testing/test-sockets';
import { ApiClient, createTestUser } from '@waypact/dev/testing/test-users';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { afterAll, afterEach, beforeAll, describe, expect, it, vi } from 'vitest';

import { rateLimits, sessions, signInCodes } from '../src/db/schema/accounts';
import { JOBS } from '../src/jobs/definitions';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterEach(() => void (server.clock.offsetMs = 0));
afterAll(() => server.close());

function createEmail() {
  return `${randomUUID()}@waypact.test`;
}

function requestCode(email: string, client = new ApiClient(server.origin)) {
  return client.sendRequest('POST', '/auth/code', { email });
}

async function issueCode(email = createEmail()) {
  await requestCode(email);
  const code = server.mailServer.getLastCode(email);
  return { email, code, wrongCode: code === '000000' ? '111111' : '000000' };
}

function verifyCode(email: string, code: string) {
  return new ApiClient(server.origin).sendRequest('POST', '/auth/verify', { email, code });
}

describe('sign-in codes', () => {
  it('creates one profile for an address, whatever its case and padding', async () => {
    const email = createEmail();
    expect((await requestCode(`  ${email.toUpperCase()} `)).status).toBe(204);
    const { profile } = (await verifyCode(email.toUpperCase(), server.mailServer.getLastCode(email))).body;
    expect(profile.publicId).toMatch(new RegExp(`^[${PUBLIC_ID_ALPHABET}]{8}$`));
    expect(profile.hasDisplayName).toBe(false);
    expect((await createTestUser(server, 'Ana', email)).id).toBe(profile.id);
  });

  it('stores codes, pending addresses and tokens hashed', async () => {
    const { email, code } = await issueCode();
    expect(await findTablesContaining(server.context.db, code)).not.toContain('public.sign_in_codes');
    expect(await findTablesContaining(server.context.db, email)).toEqual([]);
    const { token } = (await verifyCode(email, code)).body;
    expect(await findTablesContaining(server.context.db, token)).toEqual([]);
  });

  it('accepts a code once, also from concurrent requests', async () => {
    const { email, code } = await issueCode();
    const responses = await Promise.all([1, 2, 3].map(() => verifyCode(email, code)));
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
    expect((await verifyCode(email, code)).body.error.code).toBe('code_expired');
  });

  it('keeps a code valid when the e-mail with its replacement fails', async () => {
    const { email, code } = await issueCode();
    vi.spyOn(server.context.mail, 'sendMail').mockRejectedValueOnce(new Error('connection refused'));
    expect((await requestCode(email)).body.error.code).toBe('mail_unavailable');
    expect((await verifyCode(email, code)).status).toBe(200);
  });

  it.each([
    { elapsedMinutes: 9, expectedStatus: 200 },
    { elapsedMinutes: 10, expectedStatus: 400 },
  ])('returns $expectedStatus after $elapsedMinutes minutes', async ({ elapsedMinutes, expectedStatus }) => {
    const { email, code } = await issueCode();
    server.clock.advanceTime(elapsedMinutes * millisecondsInMinute);
    expect((await verifyCode(email, code)).status).toBe(expectedStatus);
  });

  it.each([
    { wrongCount: 4, expectedCode: undefined },
    { wrongCount: 5, expectedCode: 'code_expired' },
  ])('gives error $expectedCode after $wrongCount wrong attempts', async ({ wrongCount, expectedCode }) => {
    const { email, code, wrongCode } = await issueCode();
    await Promise.all(Array.from({ length: wrongCount }, () => verifyCode(email, wrongCode)));
    expect((await verifyCode(email, code)).body.error?.code).toBe(expectedCode);
  });

  it('responds and mails alike whether or not the address has an account', async () => {
    const user = await createTestUser(server, '<b>Ana</b>');
    const observations = [];
    for (const email of [user.email, createEmail()]) {
      const bodyWithoutCode = (await verifyCode(email, '123456')).body;
      const { code, wrongCode } = await issueCode(email);
      const mailText = server.mailServer.messages.at(-1).text.replace(code, '');
      observations.push({ bodyWithoutCode, mailText, body: (await verifyCode(email, wrongCode)).body });
    }
    expect(observations[0]).toEqual(observations[1]);
  });

  it('sends 5 codes per address', async () => {
    const email = createEmail();
    const responses = await Promise.all(Array.from({ length: 6 }, () => requestCode(email)));
    const refusals = responses.filter(({ status }) => status === 429);
    expect(refusals).toHaveLength(1);
    expect(Number(refusals[0].headers.get('retry-after'))).toBeGreaterThan(800);
    expect(server.mailServer.messages.filter(({ to }) => to === email)).toHaveLength(5);
  });

  it('sends 30 codes per client address', async () => {
    const client = new ApiClient(server.origin);
    const responses = await Promise.all(Array.from({ length: 31 }, () => requestCode(createEmail(), client)));
    expect(responses.filter(({ status }) => status !== 204).map(({ status }) => status)).toEqual([429]);
  });

  it.each(['ana', 'ana@waypact.test, ben@waypact.test', 'ana@waypact.test\r\nBcc: ben@waypact.test'])(
    'rejects the address %j',
    async (email) => expect((await requestCode(email)).status).toBe(400),
  );
});

describe('sessions', () => {
  it.each([
    { path: '/auth/logout', expectedOtherStatus: 200 },
    { path: '/auth/logout-all', expectedOtherStatus: 401 },
  ])(
    '$path ends the session, and the other session gets $expectedOtherStatus',
    async ({ path, expectedOtherStatus }) => {
      const user = await createTestUser(server);
      const otherDevice = await createTestUser(server, 'Ana', user.email);
      const { socket } = await connectTestSocket(user);
      await user.requestBody('POST', path);
      await expect.poll(() => socket.connected).toBe(false);
      expect((await user.sendRequest('GET', '/account')).status).toBe(401);
      expect((await otherDevice.sendRequest('GET', '/account')).status).toBe(expectedOtherStatus);
    },
  );

  it('expires after 90 days without use', async () => {
    const user = await createTestUser(server);
    const statuses = [];
    for (const idleDays of [89, 89, 90]) {
      server.clock.advanceTime(idleDays * millisecondsInDay);
      statuses.push((await user.sendRequest('GET', '/account')).status);
    }
    expect(statuses).toEqual([200, 200, 401]);
  });

  it('deletes codes, sessions and rate limit counters once they have expired', async () => {
    await createTestUser(server);
    await issueCode();
    async function countRowsAfterJobs() {
      for (const { runJob } of Object.values(JOBS)) await runJob(server.context, {});
      return Promise.all([signInCodes, sessions, rateLimits].map((table) => server.context.db.$count(table)));
    }
    expect(await countRowsAfterJobs()).not.toContain(0);
    server.clock.advanceTime(365 * millisecondsInDay);
    expect(await countRowsAfterJobs()).toEqual([0, 0, 0]);
  });
});
