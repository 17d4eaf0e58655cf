import { startTestServer, type TestServer } from '@waypact/dev/testing/test-server';
import { connectTestSocket, TestSocket } from '@waypact/dev/testing/test-sockets';
import { createTestUsers } from '@waypact/dev/testing/test-users';
import { afterAll, beforeAll, expect, it } from 'vitest';

const REQUEST_LIMIT = 600;

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({
    settings: { API_REQUESTS_PER_MINUTE: String(REQUEST_LIMIT), TRUSTED_PROXY_COUNT: '0' },
  });
});
afterAll(() => server.close());

it.each(['/api/health', '/api/account', '/missing.js'])('sets the security headers on %s', async (url) => {
  const { headers } = await server.app.inject(url);
  expect(headers).toMatchObject({
    'content-security-policy': expect.stringMatching(/script-src 'self' 'wasm-unsafe-eval';.*frame-ancestors 'none'/),
    'strict-transport-security': expect.stringContaining('max-age='),
    'x-content-type-options': 'nosniff',
    'referrer-policy': 'no-referrer',
    'cache-control': 'no-store',
  });
});

it('requires a session on every route but the public ones', async () => {
  const publicRoutes = [];
  for (const [path, item] of Object.entries(server.app.swagger().paths)) {
    for (const method of Object.keys(item)) {
      const { statusCode } = await server.app.inject({ method, url: path.replace(/\{\w+\}/g, '0') });
      if (statusCode !== 401) publicRoutes.push(`${method} ${path}`);
    }
  }
  expect(publicRoutes.sort()).toEqual([
    'get /api/avatars/{avatarKey}',
    'get /api/health',
    'get /api/tiles/{theme}/{z}/{x}/{y}.png',
    'post /api/auth/code',
    'post /api/auth/passkey',
    'post /api/auth/passkey/options',
    'post /api/auth/verify',
  ]);
});

it.each(['apple-app-site-association', 'assetlinks.json'])('returns 404 for %s without its setting', async (name) => {
  expect((await server.app.inject(`/.well-known/${name}`)).statusCode).toBe(404);
});

it.each([
  { url: '/api/account', remoteAddress: '127.0.1.1', maxCount: REQUEST_LIMIT },
  { url: '/api/unknown', remoteAddress: '127.0.1.2', maxCount: REQUEST_LIMIT },
  { url: '/missing.js', remoteAddress: '127.0.1.3', maxCount: 4 * REQUEST_LIMIT },
])('limits $url by client address, and ignores an untrusted X-Forwarded-For', async ({ maxCount, ...request }) => {
  const sendRequest = (index) =>
    server.app.inject({ ...request, headers: { 'x-forwarded-for': `127.0.2.${index % 250}` } });
  for (let index = 0; index < maxCount; index++) expect((await sendRequest(index)).statusCode).not.toBe(429);
  expect(await sendRequest(0)).toMatchObject({ statusCode: 429, headers: { 'retry-after': expect.any(String) } });
});

it('limits requests and socket events per user', async () => {
  const [user, otherUser] = await createTestUsers(server, 2);
  const { socket } = await connectTestSocket(user);
  const request = { url: '/api/plans/0', headers: { authorization: `Bearer ${user.token}` } };
  await Promise.all(
    Array.from({ length: REQUEST_LIMIT }).flatMap(() => [
      server.app.inject(request),
      socket.emitWithAck('plan:received'),
    ]),
  );
  expect((await user.sendRequest('GET', '/account')).status).toBe(429);
  expect((await socket.emitWithAck('sync:request', {})).error.code).toBe('rate_limited');
  expect((await otherUser.sendRequest('GET', '/account')).status).toBe(200);
});

it('limits failed socket handshakes per client address', async () => {
  async function getHandshakeErrorCode() {
    const { socket } = new TestSocket({ origin: server.origin, token: 'unknown' });
    const error = await new Promise((resolve) => socket.once('connect_error', resolve));
    socket.disconnect();
    return error.data.code;
  }
  for (let index = 0; index < REQUEST_LIMIT; index++) expect(await getHandshakeErrorCode()).toBe('unauthenticated');
  expect(await getHandshakeErrorCode()).toBe('rate_limited');
});
