import { createListSchema, createReportSchema, reportSchema, reportTargetSchema } from '@waypact/core';

import type { ServerContext } from '../context';
import { createReport, listOwnReports, setTargetHidden } from '../services/reports';
import type { ApiRouter } from './router';

export function registerReportRoutes(router: ApiRouter, context: ServerContext): void {
  router.get('/reports', { schema: { response: { 200: createListSchema(reportSchema) } } }, ({ session }) =>
    listOwnReports(context, session.userId),
  );

  router.post(
    '/reports',
    { schema: { body: createReportSchema, response: { 201: reportSchema } } },
    async ({ session, body }, reply) => reply.code(201).send(await createReport(context, session.userId, body)),
  );

  router.route({
    method: ['PUT', 'DELETE'],
    url: '/hidden-content/:targetType/:targetId',
    schema: { params: reportTargetSchema },
    async handler({ session, params, method }, reply) {
      await setTargetHidden(context, session.userId, params, method === 'PUT');
      return reply.code(204).send();
    },
  });
}
