import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { findFreePort } from '@waypact/dev/server/ports';
import { buildServer, startServerProcess } from '@waypact/dev/testing/server-process';
import { startTcpProxy } from '@waypact/dev/testing/tcp-proxy';
import { sendTestPosition, startTestTrip } from '@waypact/dev/testing/test-group-trips';
import { createTestPlan, saveTestPlan } from '@waypact/dev/testing/test-plans';
import { createTestEnvironment, type TestEnvironment } from '@waypact/dev/testing/test-server';
import { connectTestSocket } from '@waypact/dev/testing/test-sockets';
import { ApiClient, createTestUser } from '@waypact/dev/testing/test-users';
import pg from 'pg';
import { beforeAll, beforeEach, expect, it, onTestFinished } from 'vitest';

import { REPOSITORY_DIRECTORY } from '../../src/paths';

const RECOVERY_POLL_OPTIONS = { timeout: 60_000, interval: 200 };

let environment: TestEnvironment;
beforeAll(buildServer);
beforeEach(async (testContext) => {
  environment = await createTestEnvironment();
  // These callbacks run in reverse order, so the database outlives the test's processes.
  testContext.onTestFinished(environment.close);
});

/** Starts the production build and captures its output. */
async function spawnServer(settings: Record<string, string> = {}) {
  const port = await findFreePort();
  const origin = `http://localhost:${port}`;
  const child = spawn(process.execPath, ['server/dist/main.js'], {
    cwd: REPOSITORY_DIRECTORY,
    env: { ...environment.settings, PORT: String(port), PUBLIC_URL: origin, ...settings },
  });
  const output = { stdout: '', stderr: '' };
  for (const name of ['stdout', 'stderr']) child[name].on('data', (chunk) => (output[name] += chunk));
  const exitCode = once(child, 'close').then(([code]) => code);
  onTestFinished(() => void child.kill('SIGKILL'));
  return { origin, child, output, exitCode, mailServer: environment.mailServer };
}

function waitUntilHealthy({ origin }: { origin: string }) {
  return expect.poll(async () => (await fetch(`${origin}/api/health`)).status, RECOVERY_POLL_OPTIONS).toBe(200);
}

async function startServer(settings?: Record<string, string>) {
  const server = await spawnServer(settings);
  await waitUntilHealthy(server);
  return server;
}

async function connectDatabase() {
  const client = new pg.Client(environment.settings.DATABASE_URL);
  await client.connect();
  onTestFinished(() => client.end());
  return client;
}

it('refuses to start, naming each missing or invalid setting', async () => {
  const { exitCode, output } = await spawnServer({ SMTP_URL: '', PUBLIC_URL: 'http://waypact.example' });
  expect(await exitCode).toBe(1);
  expect(output.stderr).toContain('SMTP_URL is required\nPUBLIC_URL is invalid: must be HTTPS');
});

it('migrates once when three processes start together', async () => {
  const servers = await Promise.all([1, 2, 3].map(() => startServerProcess(environment)));
  await Promise.all(servers.map((server) => server.stopProcess()));
  const { rows } = await (
    await connectDatabase()
  ).query('select count(*)::int from drizzle.__drizzle_migrations group by hash');
  expect(new Set(rows.map(({ count }) => count))).toEqual(new Set([1]));
});

it('keeps running jobs after the database fails during one', async () => {
  const proxy = await startTcpProxy(environment.settings.DATABASE_URL);
  onTestFinished(proxy.close);
  const server = await startServer({ DATABASE_URL: proxy.url, LOG_LEVEL: 'warn' });
  const [client, lockHolder] = [await connectDatabase(), await connectDatabase()];
  const countRows = async (query) => (await client.query(query)).rowCount;
  await lockHolder.query('begin; lock table plan_versions');
  await client.query(`select graphile_worker.add_job('pruneVersions')`);
  await expect
    .poll(() =>
      countRows(`select from graphile_worker.jobs where task_identifier = 'pruneVersions' and locked_at is not null`),
    )
    .toBe(1);

  proxy.setMode('refusing');
  await expect.poll(() => server.output.stdout, RECOVERY_POLL_OPTIONS).toContain('Failed to fail jobs');
  await lockHolder.query('commit');
  proxy.setMode('forwarding');
  await client.query(`select graphile_worker.add_job('pruneVersions', job_key := 'after-outage')`);
  await expect
    .poll(() => countRows(`select from graphile_worker.jobs where key = 'after-outage'`), RECOVERY_POLL_OPTIONS)
    .toBe(0);
  server.child.kill();
  expect(await server.exitCode).toBe(0);
});

it.each(['refusing', 'stalled'] as const)('returns 503 while the database is %s, then recovers', async (mode) => {
  const proxy = await startTcpProxy(environment.settings.DATABASE_URL);
  onTestFinished(proxy.close);
  const server = await startServer({ DATABASE_URL: proxy.url, DATABASE_TIMEOUT_MS: '3000' });
  const user = await createTestUser(server);
  const plan = await createTestPlan(user);
  const socket = await connectTestSocket(user);

  proxy.setMode(mode);
  const responses = await Promise.all([
    user.sendRequest('GET', '/health'),
    user.sendRequest('POST', '/auth/code', { email: user.email }),
    saveTestPlan(user, plan),
  ]);
  for (const { status, headers, body } of responses) {
    expect([status, body.error.code, headers.has('retry-after')]).toEqual([503, 'service_unavailable', true]);
  }

  proxy.setMode('forwarding');
  await waitUntilHealthy(server);
  expect((await saveTestPlan(user, plan, { title: 'After the outage' })).status).toBe(200);
  expect((await socket.waitForEvent('plan:updated')).version).toBe(plan.version + 1);
});

it("returns a retryable error during an SMTP outage, which does not use up the address's codes", async () => {
  const proxy = await startTcpProxy(environment.settings.SMTP_URL);
  onTestFinished(proxy.close);
  const server = await startServer({ SMTP_URL: proxy.url });
  const email = 'ana@waypact.test';
  for (const mode of ['refusing', 'refusing', 'refusing', 'refusing', 'stalled'] as const) {
    proxy.setMode(mode);
    const { status, headers, body } = await new ApiClient(server.origin).sendRequest('POST', '/auth/code', { email });
    expect([status, body.error.code, headers.has('retry-after')]).toEqual([503, 'mail_unavailable', true]);
  }
  proxy.setMode('forwarding');
  expect((await createTestUser(server, 'Ana', email)).displayName).toBe('Ana');
});

it('completes a request in flight at SIGTERM, closes sockets and exits with status 0', async () => {
  const server = await startServer();
  const user = await createTestUser(server);
  const plan = await createTestPlan(user);
  const { socket } = await connectTestSocket(user);
  const client = await connectDatabase();
  await client.query('begin; select from plans for update');
  const save = saveTestPlan(user, plan, { title: 'In flight' });
  const blockedQuery = 'select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))';
  await expect.poll(async () => (await client.query(blockedQuery)).rowCount).toBe(1);

  server.child.kill('SIGTERM');
  await expect.poll(() => socket.connected).toBe(false);
  await client.query('commit');
  expect((await save).status).toBe(200);
  await expect.poll(() => server.child.exitCode, { timeout: 15_000 }).toBe(0);
});

it('logs JSON without tokens, codes, e-mail addresses or coordinates, also for a failed query', async () => {
  const server = await startServer({ LOG_LEVEL: 'debug' });
  const user = await createTestUser(server);
  const plan = await startTestTrip(user, []);
  const client = await connectDatabase();
  // A check violation's `detail` holds the whole row.
  await client.query('alter table live_positions add check (false); alter table profiles add check (false) not valid');
  const location = { lat: 46.123456, lon: 8.654321 };
  expect((await sendTestPosition(user, plan.id, location)).status).toBe(500);
  await expect(createTestUser(server)).rejects.toThrow('returned 500');
  await user.sendRequest('GET', `/reverse?lat=${location.lat}&lon=${location.lon}`);
  server.child.kill('SIGTERM');
  await server.exitCode;

  const records = server.output.stdout
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(records).toContainEqual(expect.objectContaining({ route: '/api/plans/:planId/position', statusCode: 500 }));
  const logText = server.output.stdout + server.output.stderr;
  for (const secret of [user.token, '@waypact.test', ...Object.values(location)]) {
    expect(logText).not.toContain(String(secret));
  }
  expect(logText).not.toMatch(new RegExp(`\\b${server.mailServer.getLastCode(user.email)}\\b`));
});
