import { requestCodeSchema, signInResponseSchema, verifyCodeSchema } from '@waypact/core';

import type { ServerContext } from '../context';
import { endSession } from '../services/sessions';
import { sendSignInCode, verifySignInCode } from '../services/sign-in';
import type { ApiRouter } from './router';

export function registerAuthRoutes(router: ApiRouter, context: ServerContext): void {
  router.post(
    '/auth/code',
    { config: { isPublic: true }, schema: { body: requestCodeSchema } },
    async (request, reply) => {
      await sendSignInCode(context, request.body.email, request.ip);
      return reply.code(204).send();
    },
  );

  router.post(
    '/auth/verify',
    { config: { isPublic: true }, schema: { body: verifyCodeSchema, response: { 200: signInResponseSchema } } },
    ({ body }) => verifySignInCode(context, body.email, body.code),
  );

  router.post('/auth/logout', async ({ session }, reply) => {
    await endSession(context, session.sessionId);
    return reply.code(204).send();
  });
}
