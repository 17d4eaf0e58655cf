import type { FastifyInstance } from 'fastify';

import type { ServerContext } from '../context';
import { defineRateLimit } from '../services/rate-limits';

const DRAIN_TIMEOUT_MS = 20_000;
/** Matches the paths whose rate limit the REST router applies. */
const REST_PATH_PATTERN = /^\/api\/(?!docs)/;

const fileLimit = defineRateLimit({
  name: 'files',
  maxCount: ({ config }) => 4 * config.API_REQUESTS_PER_MINUTE,
  windowSec: 60,
  store: 'memory',
});

/** Adds what applies to every HTTP request: the request log, a rate limit for files, and draining at shutdown. */
export function registerHttpHooks(app: FastifyInstance, context: ServerContext): void {
  let drainTimer: NodeJS.Timeout | undefined;

  app.addHook('onRequest', async (request) => {
    if (!REST_PATH_PATTERN.test(request.routeOptions.url ?? request.url)) {
      await fileLimit.consumeQuota(context, request.ip);
    }
  });

  app.addHook('onResponse', async ({ log, method, routeOptions }, { statusCode, elapsedTime }) => {
    // The route's pattern stands for the URL, which holds IDs, coordinates and search text.
    const fields = { method, route: routeOptions.url, statusCode, durationMs: Math.round(elapsedTime) };
    log[statusCode < 400 ? 'debug' : 'info'](fields, 'request completed');
    // `server.close` closes idle connections once, so one that becomes idle later would wait for its keep-alive timeout.
    if (drainTimer) app.server.closeIdleConnections();
  });

  app.addHook('preClose', async () => {
    drainTimer = setTimeout(() => app.server.closeAllConnections(), DRAIN_TIMEOUT_MS).unref();
  });
}
