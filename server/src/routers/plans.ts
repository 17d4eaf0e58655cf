import {
  createListSchema,
  createPlanSchema,
  idSchema,
  patchPlanSchema,
  planParamsSchema,
  planSchema,
  planUpdateSchema,
  planVersionSchema,
  planVersionSummarySchema,
  savePlanSchema,
  versionSchema,
} from '@waypact/core';
import * as z from 'zod';

import type { ServerContext } from '../context';
import { getVersion, listChanges, listVersions } from '../services/plan-history';
import { savePlan } from '../services/plan-saves';
import { createPlan, deletePlan, duplicatePlan, getPlan, listPlans } from '../services/plans';
import { type ApiRouter, getPlanCaller } from './router';

export function registerPlanRoutes(router: ApiRouter, context: ServerContext): void {
  const params = planParamsSchema;
  const creationResponse = { 200: planSchema, 201: planSchema };
  const summariesResponse = { 200: createListSchema(planVersionSummarySchema) };
  const versionParameter = z.coerce.number().pipe(versionSchema);

  router.get(
    '/plans',
    {
      schema: {
        querystring: z.object({ cursor: idSchema.optional() }),
        response: { 200: createListSchema(planSchema) },
      },
    },
    ({ session, query }) => listPlans(context, session.userId, query.cursor),
  );

  router.post('/plans', { schema: { body: createPlanSchema, response: creationResponse } }, async (request, reply) => {
    const { plan, isCreated } = await createPlan(context, request.session.userId, request.body);
    return reply.code(isCreated ? 201 : 200).send(plan);
  });

  router.get('/plans/:planId', { schema: { params, response: { 200: planSchema } } }, (request) =>
    getPlan(context, getPlanCaller(request)),
  );

  router.put(
    '/plans/:planId',
    { schema: { params, body: savePlanSchema, response: { 200: planSchema.extend({ savedVersion: versionSchema }) } } },
    async (request) => {
      const { version } = await savePlan(context, { ...request.params, ...request.session }, request.body);
      return { ...(await getPlan(context, getPlanCaller(request))), savedVersion: version };
    },
  );

  router.patch(
    '/plans/:planId',
    { schema: { params, body: patchPlanSchema, response: { 200: planUpdateSchema } } },
    (request) => savePlan(context, { ...request.params, ...request.session }, request.body),
  );

  router.delete('/plans/:planId', { schema: { params } }, async (request, reply) => {
    await deletePlan(context, getPlanCaller(request));
    return reply.code(204).send();
  });

  router.post(
    '/plans/:planId/duplicate',
    { schema: { params, body: z.object({ id: idSchema }), response: creationResponse } },
    async (request, reply) => {
      const { plan, isCreated } = await duplicatePlan(context, getPlanCaller(request), request.body.id);
      return reply.code(isCreated ? 201 : 200).send(plan);
    },
  );

  router.get(
    '/plans/:planId/changes',
    { schema: { params, querystring: z.object({ since: versionParameter }), response: summariesResponse } },
    (request) => listChanges(context, getPlanCaller(request), request.query.since),
  );

  router.get('/plans/:planId/versions', { schema: { params, response: summariesResponse } }, (request) =>
    listVersions(context, getPlanCaller(request)),
  );

  router.get(
    '/plans/:planId/versions/:version',
    { schema: { params: params.extend({ version: versionParameter }), response: { 200: planVersionSchema } } },
    (request) => getVersion(context, getPlanCaller(request), request.params.version),
  );
}
