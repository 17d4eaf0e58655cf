import type { AddressInfo } from 'node:net';

import Fastify, { type FastifyInstance, LogController } from 'fastify';

import { ConfigurationError, type ServerConfig } from './config';
import type { ServerContext, ServerDependencies } from './context';
import { openDatabase } from './db/client';
import { startJobRunner } from './jobs/runner';
import { RealtimeHub } from './realtime/hub';
import { startReconciliation } from './realtime/reconciliation';
import { registerApi } from './routers/api';
import { createProxyTrust } from './routers/proxy-trust';
import { registerSocketHandlers } from './routers/sockets';
import { registerWebApp } from './routers/web-app';
import { serializeLoggedError } from './services/error-classification';

export interface WaypactServer {
  app: FastifyInstance;
  context: ServerContext;
  /** Listens on `HOST` and `PORT`, and returns the bound port. */
  listen(): Promise<number>;
  close(): Promise<void>;
}

// A plan at the limits (200 checkpoints with 2,000 characters, each escaped as \uXXXX) is 2.6 MB.
const MAX_BODY_BYTES = 3 * 1024 * 1024;
const REQUEST_TIMEOUT_MS = 300_000;

/** Migrates the database and builds the server. */
export async function createServer(config: ServerConfig, dependencies: ServerDependencies): Promise<WaypactServer> {
  const app = Fastify({
    logger: { level: config.LOG_LEVEL, serializers: { err: serializeLoggedError } },
    // Request URLs hold coordinates and search text.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.TRUSTED_PROXY_COUNT > 0 && createProxyTrust(config),
  });
  const db = await openDatabase(config.DATABASE_URL, config.DATABASE_POOL_SIZE, config.DATABASE_TIMEOUT_MS);
  const shutdownHandlers: (() => unknown)[] = [() => db.$client.end()];
  const realtime = new RealtimeHub(app.server, config, app.log);
  const context: ServerContext = {
    ...dependencies,
    config,
    db,
    logger: app.log,
    push: dependencies.createPushGateway(realtime, db),
    realtime,
    addShutdownHandler: (handler) => void shutdownHandlers.unshift(handler),
  };

  app.addHook('preClose', async () => context.realtime.closeConnections());
  app.addHook('onClose', async () => {
    for (const handler of shutdownHandlers) await handler();
  });
  context.addShutdownHandler(() => context.realtime.close());
  context.addShutdownHandler(startReconciliation(context.realtime, db, app.log));

  await registerWebApp(app);
  await registerApi(app, context);
  registerSocketHandlers(context);
  await startJobRunner(context);
  await app.ready();

  return {
    app,
    context,
    async listen() {
      await app.listen({ host: config.HOST, port: config.PORT }).catch((error: Error) => {
        throw new ConfigurationError(`Cannot listen on HOST=${config.HOST} PORT=${config.PORT}: ${error.message}`);
      });
      return (app.server.address() as AddressInfo).port;
    },
    close: () => app.close(),
  };
}
