import { createListSchema, idSchema, publicUserSchema } from '@waypact/core';
import * as z from 'zod';

import type { ServerContext } from '../context';
import { blockUser, listBlockedUsers, unblockUser } from '../services/blocks';
import type { ApiRouter } from './router';

export function registerBlockRoutes(router: ApiRouter, context: ServerContext): void {
  const params = z.object({ userId: idSchema });

  router.get('/blocks', { schema: { response: { 200: createListSchema(publicUserSchema) } } }, ({ session }) =>
    listBlockedUsers(context, session.userId),
  );

  router.put('/blocks/:userId', { schema: { params } }, async (request, reply) => {
    await blockUser(context, request.session.userId, request.params.userId);
    return reply.code(204).send();
  });

  router.delete('/blocks/:userId', { schema: { params } }, async (request, reply) => {
    await unblockUser(context, request.session.userId, request.params.userId);
    return reply.code(204).send();
  });
}
