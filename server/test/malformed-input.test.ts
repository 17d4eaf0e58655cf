import { randomUUID } from 'node:crypto';

import { ERROR_STATUS_BY_CODE, MAX_PHOTO_BYTES } from '@waypact/core';
import { dumpTables } from '@waypact/dev/testing/database-rows';
import { createPositionReport } from '@waypact/dev/testing/test-group-trips';
import { createLandscapeJpeg } from '@waypact/dev/testing/test-images';
import { startTestServer } from '@waypact/dev/testing/test-server';
import { connectTestSocket, TestSocket } from '@waypact/dev/testing/test-sockets';
import { createTestUsers } from '@waypact/dev/testing/test-users';
import fc from 'fast-check';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';

import { SOCKET_EVENT_HANDLERS } from '../src/routers/sockets';
import { createFieldSamples, createSample, listKeyPaths, replaceValue } from './support/request-samples';

const PROPERTY_OPTIONS = { seed: 20_270_107, numRuns: 25, endOnFailure: true };
/** No field accepts any of these. */
const MALFORMED_VALUES = ['a\0b', 'a\ud800', '\udc00a', 'x'.repeat(20_000), [[['nested']]]];
/** Some field accepts each of these. */
const EXTREME_VALUES = [
  ...[null, '', {}, -1, 0.5, 2 ** 31 - 1, 2 ** 53 - 1, Number.MAX_VALUE, Number.MIN_VALUE],
  ...['0000-01-01T00:00:00Z', '0001-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59', '\'"\\%_:*&|<b>'],
];
const MALFORMED_BODIES = ['{"a":', '\0', '{"__proto__":{"a":1}}', '['.repeat(50_000), `"${'x'.repeat(4_000_000)}"`];

const server = await startTestServer({ hasRegion: true, settings: { API_REQUESTS_PER_MINUTE: '1000000' } });
const [owner, member] = await createTestUsers(server, 2);
afterAll(() => server.close());

const operations = Object.entries(server.app.swagger().paths)
  .filter(([path]) => path.startsWith('/api/'))
  .flatMap(([path, item]) =>
    Object.entries(item).map(([method, { parameters = [], requestBody }]) => ({
      method: method.toUpperCase(),
      path,
      parameters,
      bodySchema: requestBody?.content['application/json']?.schema,
    })),
  );

function encodeParameter(value: unknown) {
  const text = typeof value === 'string' ? value : JSON.stringify(value);
  // `encodeURIComponent` refuses a lone surrogate, which is sent as its generalized UTF-8 bytes.
  return text.replace(/\W/gsu, (character) => (character.isWellFormed() ? encodeURIComponent(character) : '%ED%A0%80'));
}

function sendRequest({ method, path }, input, payload = JSON.stringify(input.body), contentType = 'application/json') {
  const query = Object.entries(input.query)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${encodeParameter(value)}`);
  return server.app.inject({
    method,
    url: `${path.replace(/\{(\w+)\}/g, (_match, name) => encodeParameter(input.path[name]))}?${query.join('&')}`,
    headers: { authorization: `Bearer ${owner.token}`, ...(payload && { 'content-type': contentType }) },
    payload,
  });
}

/** Builds a valid request from the route's OpenAPI description. */
async function createInput({ path, parameters, bodySchema }) {
  const samples = await createFieldSamples(owner, member, path.endsWith('/start') ? 'draft' : 'active');
  const input = { path: {}, query: {}, ...(bodySchema && { body: createSample(bodySchema, samples) }) };
  for (const { in: location, name, schema } of parameters) input[location][name] = createSample(schema, samples, name);
  return input;
}

async function expectNothingStored(sendInputs: () => Promise<void>) {
  const readUserTables = () => dumpTables(server.context.db, /^public\.(?!rate_limits|place|address_points)/);
  const expectedTables = await readUserTables();
  await sendInputs();
  expect(await readUserTables()).toEqual(expectedTables);
}

/** Replaces each field of `input` in turn. `sendInput` returns the HTTP status, or its equivalent. */
async function checkFields(input, keyPaths: string[][], sendInput: (input) => Promise<number>, acceptsAnyText = false) {
  async function expectStatusInRange(keyPath: string[], value: unknown, minStatus: number) {
    const status = await sendInput(replaceValue(input, keyPath, value));
    const description = `status=${status} for ${keyPath.join('.')}=${JSON.stringify(value).slice(0, 80)}`;
    expect(status >= minStatus && status < 500, description).toBe(true);
  }
  await expectNothingStored(async () => {
    for (const keyPath of keyPaths) {
      for (const value of MALFORMED_VALUES) await expectStatusInRange(keyPath, value, acceptsAnyText ? 200 : 400);
    }
  });
  for (const keyPath of keyPaths) for (const value of EXTREME_VALUES) await expectStatusInRange(keyPath, value, 200);
  if (keyPaths.length === 0) return;
  const arbitraryValue = fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' });
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...keyPaths), arbitraryValue, (keyPath, value) =>
      expectStatusInRange(keyPath, value, 200),
    ),
    PROPERTY_OPTIONS,
  );
}

describe('routes', () => {
  it('are enumerated from the server', () => expect(operations.length).toBeGreaterThan(60));

  it.each(operations.map((operation) => [operation.method, operation.path, operation]))(
    '%s %s',
    async (method, path, operation) => {
      const input = await createInput(operation);
      if (method !== 'GET') {
        await expectNothingStored(async () => {
          for (const payload of MALFORMED_BODIES) {
            expect([400, 413]).toContain((await sendRequest(operation, input, payload)).statusCode);
          }
        });
      }
      const keyPaths = listKeyPaths(input).filter((keyPath) => keyPath.length > 1 || keyPath[0] === 'body');
      if (keyPaths.length === 0) return;
      async function sendInput(changedInput) {
        // A repeated client-generated ID would skip the write.
        if (input.body?.id && changedInput.body?.id === input.body.id) changedInput.body.id = randomUUID();
        return (await sendRequest(operation, changedInput)).statusCode;
      }
      await checkFields(input, keyPaths, sendInput, path === '/api/search');
      expect((await sendRequest(operation, input)).body, 'createFieldSamples must give a valid request').not.toContain(
        'invalid_input',
      );
    },
  );

  it.each([
    { method: 'POST', path: '/api/photos' },
    { method: 'PUT', path: '/api/account/avatar' },
  ])('$method $path refuses a malformed or oversized upload', async (operation) => {
    const { planId } = await createFieldSamples(owner, member, 'draft');
    const jpeg = await createLandscapeJpeg({ width: 64, height: 64 });
    const createBody = (file: Uint8Array) =>
      Buffer.concat([
        Buffer.from(`--b\r\ncontent-disposition: form-data; name="planId"\r\n\r\n${planId}\r\n`),
        Buffer.from('--b\r\ncontent-disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n'),
        file,
        Buffer.from('\r\n--b--'),
      ]);
    const sendBody = async (body) =>
      (await sendRequest(operation, { query: {} }, body, 'multipart/form-data; boundary=b')).statusCode;
    const malformedBody = fc.oneof(
      fc.uint8Array().map(createBody),
      fc.nat(jpeg.length - 50).map((length) => createBody(jpeg.subarray(0, length))),
      fc.nat(jpeg.length).map((length) => createBody(jpeg).subarray(0, length)),
    );
    await expectNothingStored(async () => {
      expect(await sendBody(createBody(Buffer.alloc(MAX_PHOTO_BYTES + 1)))).toBe(413);
      await fc.assert(
        fc.asyncProperty(malformedBody, async (body) => (await sendBody(body)) === 400),
        PROPERTY_OPTIONS,
      );
    });
    expect(await sendBody(createBody(jpeg))).toBeLessThan(300);
  });
});

describe('socket events', () => {
  const PAYLOAD_FACTORIES = {
    'sync:request': () => ({}),
    'plan:save': ({ planId, version, diff }) => ({ planId, version, diff, saveId: randomUUID() }),
    'plan:received': ({ planId, version }) => ({ planId, version }),
    'position:update': ({ planId }) => ({ planId, ...createPositionReport({ heading: 0, nextCheckpointId: null }) }),
  };

  it.each(Object.keys(SOCKET_EVENT_HANDLERS))('%s', async (name) => {
    const input = { payload: PAYLOAD_FACTORIES[name](await createFieldSamples(owner, member, 'active')) };
    let { socket } = await connectTestSocket(owner);
    onTestFinished(() => void socket.close());
    async function sendInput({ payload }) {
      if (!socket.connected) ({ socket } = await connectTestSocket(owner));
      // The server closes a connection that exceeds the message size, which rejects the acknowledgement.
      const { error } = await socket.emitWithAck(name, payload).catch(() => ({ error: { code: 'payload_too_large' } }));
      return error ? ERROR_STATUS_BY_CODE[error.code] : 200;
    }
    await checkFields(input, listKeyPaths(input), sendInput, name === 'sync:request');
    expect(await sendInput(input)).not.toBe(400);
  });

  it('refuses unknown event names', async () => {
    const { socket } = await connectTestSocket(owner);
    for (const name of ['constructor', '__proto__', 'a\0b', 'error', 'bus:message', 42]) {
      expect((await socket.emitWithAck(name, {})).error.code).toBe('not_found');
    }
  });

  it.each([null, 42, 'a\0b', 'a\ud800', { token: 'a' }])('refuses the handshake token %j', async (token) => {
    const { socket } = new TestSocket({ origin: server.origin, token });
    const error = await new Promise((resolve) => socket.once('connect_error', resolve));
    expect(error.data).toEqual({ code: 'unauthenticated' });
  });
});
