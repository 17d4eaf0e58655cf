import { grantableRoleSchema, idSchema, memberSchema, planParamsSchema, planSchema } from '@waypact/core';
import * as z from 'zod';

import type { ServerContext } from '../context';
import { changeMemberRole, removeMember, transferOwnership } from '../services/members';
import { type ApiRouter, getPlanCaller } from './router';

export function registerMemberRoutes(router: ApiRouter, context: ServerContext): void {
  const params = planParamsSchema.extend({ userId: idSchema });

  router.patch(
    '/plans/:planId/members/:userId',
    {
      schema: {
        params,
        body: z.object({ role: grantableRoleSchema }),
        response: { 200: memberSchema.extend({ revokedQrCount: z.int() }) },
      },
    },
    (request) => changeMemberRole(context, getPlanCaller(request), request.params.userId, request.body.role),
  );

  router.delete('/plans/:planId/members/:userId', { schema: { params } }, async (request, reply) => {
    await removeMember(context, getPlanCaller(request), request.params.userId);
    return reply.code(204).send();
  });

  router.post(
    '/plans/:planId/transfer',
    { schema: { params: planParamsSchema, body: z.object({ userId: idSchema }), response: { 200: planSchema } } },
    (request) => transferOwnership(context, getPlanCaller(request), request.body.userId),
  );
}
