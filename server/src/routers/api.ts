import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import { ERROR_STATUS_BY_CODE, type ErrorResponse, MAX_PHOTO_BYTES } from '@waypact/core';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';

import type { ServerContext } from '../context';
import { ApiError } from '../errors';
import { classifyError } from '../services/error-classification';
import { defineRateLimit } from '../services/rate-limits';
import { authenticateToken, type Session } from '../services/sessions';
import { registerAccountRoutes } from './account';
import { registerAchievementRoutes } from './achievements';
import { registerAssociationRoutes } from './associations';
import { registerAuthRoutes } from './auth';
import { registerBlockRoutes } from './blocks';
import { registerGeoRoutes } from './geo';
import { registerGroupTripRoutes } from './group-trips';
import { registerHealthRoutes } from './health';
import { registerHttpHooks } from './http-hooks';
import { registerInvitationRoutes } from './invitations';
import { registerMemberRoutes } from './members';
import { registerPasskeyRoutes } from './passkeys';
import { registerPhotoRoutes } from './photos';
import { registerPlanRoutes } from './plans';
import { registerReportRoutes } from './reports';
import { registerTripRoutes } from './trips';
import type { ApiRouter } from './router';

const ROUTERS: ((router: ApiRouter, context: ServerContext) => void)[] = [
  registerAccountRoutes,
  registerAchievementRoutes,
  registerAuthRoutes,
  registerBlockRoutes,
  registerGeoRoutes,
  registerGroupTripRoutes,
  registerHealthRoutes,
  registerInvitationRoutes,
  registerMemberRoutes,
  registerPasskeyRoutes,
  registerPhotoRoutes,
  registerPlanRoutes,
  registerReportRoutes,
  registerTripRoutes,
];

const requestLimit = defineRateLimit({
  name: 'requests',
  maxCount: ({ config }) => config.API_REQUESTS_PER_MINUTE,
  windowSec: 60,
  store: 'memory',
});

async function authenticateRequest(context: ServerContext, request: FastifyRequest): Promise<Session> {
  try {
    return await authenticateToken(context, /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1]);
  } catch (error) {
    await requestLimit.consumeQuota(context, request.ip);
    throw error;
  }
}

function registerRoutes(router: ApiRouter, context: ServerContext): void {
  router.setValidatorCompiler(validatorCompiler);
  // Response schemas type the handlers and document the API. Services build the wire forms, so none is parsed again.
  router.setSerializerCompiler(() => (payload) => JSON.stringify(payload));
  router.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'route is unknown');
  });

  router.decorateRequest('session');
  router.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    const { isPublic = request.is404, hasOwnRateLimit } = request.routeOptions.config;
    if (!isPublic) request.session = await authenticateRequest(context, request);
    if (!hasOwnRateLimit) await requestLimit.consumeQuota(context, isPublic ? request.ip : request.session.userId);
  });

  // Many HTTP clients send a content type with an empty body, which Fastify would parse and refuse.
  router.addHook('onRequest', async ({ raw: { headers } }) => {
    if (!headers['transfer-encoding'] && !Number(headers['content-length'])) delete headers['content-type'];
  });

  for (const registerRouter of ROUTERS) registerRouter(router, context);
}

/** Mounts the REST API at `/api`, with its OpenAPI reference at `/api/docs`. */
export async function registerApi(app: FastifyInstance, context: ServerContext): Promise<void> {
  app.setErrorHandler((error, request, reply): ErrorResponse => {
    const { code, message, retryAfterSec } = classifyError(error, request.log);
    if (retryAfterSec !== undefined) reply.header('retry-after', retryAfterSec);
    reply.code(ERROR_STATUS_BY_CODE[code]).type('application/json').header('cache-control', 'no-store');
    return { error: { code, message } };
  });
  registerHttpHooks(app, context);
  registerAssociationRoutes(app, context);
  await app.register(multipart, { limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 4, fieldSize: 256 } });
  await app.register(swagger, {
    openapi: {
      info: { title: 'Waypact API', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
      security: [{ session: [] }],
    },
    transform: jsonSchemaTransform,
  });
  await app.register(swaggerUi, { routePrefix: '/api/docs' });
  await app.register(async (router) => registerRoutes(router.withTypeProvider(), context), { prefix: '/api' });
}
