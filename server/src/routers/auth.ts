import { requestCodeSchema, signInResponseSchema, verifyCodeSchema } from '@waypact/core';

import type { ServerContext } from '../context';
import { endAllSessions, endSession } from '../services/sessions';
import { sendSignInCode, verifySignInCode } from '../services/sign-in';
import type { ApiRouter } from './router';

/** Routes that need no session accept small bodies only. */
export const SIGN_IN_ROUTE_OPTIONS = { config: { isPublic: true }, bodyLimit: 64 * 1024 };

export function registerAuthRoutes(router: ApiRouter, context: ServerContext): void {
  router.post(
    '/auth/code',
    { ...SIGN_IN_ROUTE_OPTIONS, schema: { body: requestCodeSchema } },
    async (request, reply) => {
      await sendSignInCode(context, request.body.email, request.ip);
      return reply.code(204).send();
    },
  );

  router.post(
    '/auth/verify',
    { ...SIGN_IN_ROUTE_OPTIONS, schema: { body: verifyCodeSchema, response: { 200: signInResponseSchema } } },
    ({ body }) => verifySignInCode(context, body.email, body.code),
  );

  router.post('/auth/logout', async ({ session }, reply) => {
    await endSession(context, session.sessionId);
    return reply.code(204).send();
  });

  router.post('/auth/logout-all', async ({ session }, reply) => {
    await endAllSessions(context, session.userId);
    return reply.code(204).send();
  });
}
