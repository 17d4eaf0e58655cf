import {
  alertListSchema,
  alertSchema,
  coordinatesSchema,
  idSchema,
  planParamsSchema,
  planSchema,
  positionListSchema,
  positionReportSchema,
  sendAlertSchema,
} from '@waypact/core';

import type { ServerContext } from '../context';
import { acknowledgeAlert, listOpenAlerts, sendAlert } from '../services/alerts';
import { acknowledgeWarning, endGroupTrip, startGroupTrip } from '../services/group-trips';
import { deletePosition, listPositions, storePosition } from '../services/positions';
import { type ApiRouter, getPlanCaller } from './router';

export function registerGroupTripRoutes(router: ApiRouter, context: ServerContext): void {
  const params = planParamsSchema;

  router.put('/plans/:planId/warning-ack', { schema: { params } }, async (request, reply) => {
    await acknowledgeWarning(context, getPlanCaller(request));
    return reply.code(204).send();
  });

  router.post(
    '/plans/:planId/start',
    { schema: { params, body: coordinatesSchema, response: { 200: planSchema } } },
    (request) => startGroupTrip(context, getPlanCaller(request), request.body),
  );

  router.post('/plans/:planId/end', { schema: { params, response: { 200: planSchema } } }, (request) =>
    endGroupTrip(context, getPlanCaller(request)),
  );

  router.put('/plans/:planId/position', { schema: { params, body: positionReportSchema } }, async (request, reply) => {
    await storePosition(context, getPlanCaller(request), request.body);
    return reply.code(204).send();
  });

  router.delete('/plans/:planId/position', { schema: { params } }, async (request, reply) => {
    await deletePosition(context, getPlanCaller(request));
    return reply.code(204).send();
  });

  router.get('/plans/:planId/positions', { schema: { params, response: { 200: positionListSchema } } }, (request) =>
    listPositions(context, getPlanCaller(request)),
  );

  router.post(
    '/plans/:planId/alerts',
    { schema: { params, body: sendAlertSchema, response: { 200: alertSchema, 201: alertSchema } } },
    async (request, reply) => {
      const { alert, isCreated } = await sendAlert(context, getPlanCaller(request), request.body);
      return reply.code(isCreated ? 201 : 200).send(alert);
    },
  );

  router.put(
    '/plans/:planId/alerts/:alertId/ack',
    { schema: { params: params.extend({ alertId: idSchema }) } },
    async (request, reply) => {
      await acknowledgeAlert(context, getPlanCaller(request), request.params.alertId);
      return reply.code(204).send();
    },
  );

  router.get('/plans/:planId/alerts', { schema: { params, response: { 200: alertListSchema } } }, (request) =>
    listOpenAlerts(context, getPlanCaller(request)),
  );
}
