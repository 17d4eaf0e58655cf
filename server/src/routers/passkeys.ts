import {
  createListSchema,
  createPasskeySchema,
  idSchema,
  passkeyAssertionSchema,
  passkeySchema,
  signInResponseSchema,
} from '@waypact/core';
import * as z from 'zod';

import type { ServerContext } from '../context';
import {
  createAuthenticationOptions,
  createRegistrationOptions,
  deletePasskey,
  listPasskeys,
  registerPasskey,
  signInWithPasskey,
} from '../services/passkeys';
import { SIGN_IN_ROUTE_OPTIONS } from './auth';
import type { ApiRouter } from './router';

export function registerPasskeyRoutes(router: ApiRouter, context: ServerContext): void {
  router.post('/auth/passkey/options', SIGN_IN_ROUTE_OPTIONS, ({ ip }) => createAuthenticationOptions(context, ip));

  router.post(
    '/auth/passkey',
    { ...SIGN_IN_ROUTE_OPTIONS, schema: { body: passkeyAssertionSchema, response: { 200: signInResponseSchema } } },
    ({ body }) => signInWithPasskey(context, body),
  );

  router.get('/passkeys', { schema: { response: { 200: createListSchema(passkeySchema) } } }, ({ session }) =>
    listPasskeys(context, session.userId),
  );

  router.post('/passkeys/options', ({ session }) => createRegistrationOptions(context, session.userId));

  router.post(
    '/passkeys',
    { schema: { body: createPasskeySchema, response: { 201: passkeySchema } } },
    async ({ session, body }, reply) => reply.code(201).send(await registerPasskey(context, session.userId, body)),
  );

  router.delete(
    '/passkeys/:passkeyId',
    { schema: { params: z.object({ passkeyId: idSchema }) } },
    async ({ session, params }, reply) => {
      await deletePasskey(context, session.userId, params.passkeyId);
      return reply.code(204).send();
    },
  );
}
