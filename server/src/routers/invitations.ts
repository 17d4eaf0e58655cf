import {
  createInvitationSchema,
  createListSchema,
  idSchema,
  invitationPreviewSchema,
  invitationSchema,
  invitationTokenSchema,
  planParamsSchema,
  planSchema,
} from '@waypact/core';
import * as z from 'zod';

import type { ServerContext } from '../context';
import {
  acceptInvitation,
  declineInvitation,
  listReceivedInvitations,
  previewInvitation,
  redeemInvitation,
} from '../services/received-invitations';
import { createInvitation, listSentInvitations, revokeInvitation } from '../services/sent-invitations';
import { type ApiRouter, getPlanCaller } from './router';

export function registerInvitationRoutes(router: ApiRouter, context: ServerContext): void {
  const params = z.object({ id: idSchema });
  const listResponse = { 200: createListSchema(invitationSchema) };

  router.get(
    '/plans/:planId/invitations',
    { schema: { params: planParamsSchema, response: listResponse } },
    (request) => listSentInvitations(context, getPlanCaller(request)),
  );

  router.post(
    '/plans/:planId/invitations',
    { schema: { params: planParamsSchema, body: createInvitationSchema, response: { 201: invitationSchema } } },
    async (request, reply) =>
      reply.code(201).send(await createInvitation(context, getPlanCaller(request), request.body)),
  );

  router.get(
    '/invitations',
    { schema: { querystring: z.object({ cursor: idSchema.optional() }), response: listResponse } },
    ({ session, query }) => listReceivedInvitations(context, session.userId, query.cursor),
  );

  router.post('/invitations/:id/accept', { schema: { params, response: { 200: planSchema } } }, (request) =>
    acceptInvitation(context, request.session.userId, request.params.id),
  );

  router.post('/invitations/:id/decline', { schema: { params } }, async (request, reply) => {
    await declineInvitation(context, request.session.userId, request.params.id);
    return reply.code(204).send();
  });

  router.delete('/invitations/:id', { schema: { params } }, async (request, reply) => {
    await revokeInvitation(context, request.session.userId, request.params.id);
    return reply.code(204).send();
  });

  router.post(
    '/invitations/preview',
    { schema: { body: invitationTokenSchema, response: { 200: invitationPreviewSchema } } },
    ({ session, body }) => previewInvitation(context, session.userId, body.token),
  );

  router.post(
    '/invitations/redeem',
    { schema: { body: invitationTokenSchema, response: { 200: planSchema } } },
    ({ session, body }) => redeemInvitation(context, session.userId, body.token),
  );
}
