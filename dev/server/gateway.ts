import proxy from '@fastify/http-proxy';
import type { Coordinates } from '@waypact/core';
import type { ServerContext } from '@waypact/server/context';
import Fastify, { type FastifyInstance } from 'fastify';

import { type DevState, TEST_LOGINS } from '../dev-state';
import type { LocalMailServer } from './mail-server';
import { simulateMembers } from './member-simulation';
import { createLoginClients, openLoginSession } from './test-logins';

interface GatewayOptions {
  context: ServerContext;
  mailServer: LocalMailServer;
  apiOrigin: string;
  bundlerOrigin: string;
  startPosition: Coordinates;
}

function registerToolbarRoutes(
  app: FastifyInstance,
  { context, mailServer, apiOrigin, startPosition }: GatewayOptions,
): void {
  app.get('/dev/state', (): DevState => {
    const email = mailServer.messages.at(-1)?.to;
    return { startPosition, lastSignIn: email ? { email, code: mailServer.getLastCode(email) } : undefined };
  });

  for (const login of TEST_LOGINS)
    app.put(`/dev/sessions/${login.displayName}`, () => openLoginSession(context, login));

  let stopSimulation: (() => Promise<void>) | undefined;
  // An empty `userIds` only stops the simulation.
  app.put<{ Body: { planId: string; userIds: string[] } }>('/dev/member-simulation', async ({ body }) => {
    await stopSimulation?.();
    const members = (await createLoginClients(context, apiOrigin)).filter(({ id }) => body.userIds.includes(id));
    stopSimulation = members.length > 0 ? await simulateMembers(members, body.planId) : undefined;
    return { memberCount: members.length };
  });
}

/** One origin for the API, the bundler and the toolbar's routes, as production has one for the API and the web app. */
export async function createGateway(options: GatewayOptions): Promise<FastifyInstance> {
  const app = Fastify({ forceCloseConnections: true });
  registerToolbarRoutes(app, options);
  for (const [prefix, upstream] of [
    ['/api', options.apiOrigin],
    ['/socket.io', options.apiOrigin],
    ['', options.bundlerOrigin],
  ] as const) {
    await app.register(proxy, { prefix, rewritePrefix: prefix, upstream, websocket: true, retryMethods: [] });
  }
  return app;
}
