import getClientAddress from '@fastify/proxy-addr';
import {
  type ClientEvents,
  type EventAcknowledgement,
  planReceiptSchema,
  planSaveEventSchema,
  positionEventSchema,
} from '@waypact/core';

import type { ServerContext } from '../context';
import { ApiError } from '../errors';
import type { UserSocket } from '../realtime/cursors';
import { classifyError } from '../services/error-classification';
import { savePlan } from '../services/plan-saves';
import { storePosition } from '../services/positions';
import { defineRateLimit } from '../services/rate-limits';
import { recordReceipt } from '../services/receipts';
import { authenticateToken } from '../services/sessions';
import { sendSyncState } from '../services/sync-state';
import { createProxyTrust } from './proxy-trust';

/** The result's fields are added to the acknowledgement. */
type EventHandler = (context: ServerContext, socket: UserSocket, payload: unknown) => Promise<object | void>;

export const SOCKET_EVENT_HANDLERS: Record<keyof ClientEvents, EventHandler> = {
  'sync:request': (context, socket) => sendSyncState(context, socket),
  'plan:save': async (context, { data: { userId, sessionId } }, payload) => {
    const request = planSaveEventSchema.parse(payload);
    const { version } = await savePlan(context, { planId: request.planId, userId, sessionId }, request);
    return { version };
  },
  'plan:received': (context, socket, payload) => recordReceipt(context, socket.data, planReceiptSchema.parse(payload)),
  'position:update': (context, socket, payload) => {
    const { planId, ...report } = positionEventSchema.parse(payload);
    return storePosition(context, { planId, userId: socket.data.userId }, report);
  },
};

const eventLimit = defineRateLimit({
  name: 'socket-events',
  maxCount: ({ config }) => config.API_REQUESTS_PER_MINUTE,
  windowSec: 60,
  store: 'memory',
});

async function handleEvent(
  context: ServerContext,
  socket: UserSocket,
  name: keyof ClientEvents,
  payload: unknown,
): Promise<EventAcknowledgement> {
  try {
    await eventLimit.consumeQuota(context, socket.data.userId);
    if (!Object.hasOwn(SOCKET_EVENT_HANDLERS, name)) throw new ApiError('not_found', 'event name is unknown');
    return { ok: true, ...(await SOCKET_EVENT_HANDLERS[name](context, socket, payload)) };
  } catch (error) {
    const { code, message } = classifyError(error, context.logger);
    return { error: { code, message } };
  }
}

async function authenticateSocket(context: ServerContext, socket: UserSocket): Promise<void> {
  const session = await authenticateToken(context, socket.handshake.auth.token).catch(async (error: unknown) => {
    await eventLimit.consumeQuota(context, getClientAddress(socket.request, createProxyTrust(context.config)));
    throw error;
  });
  await eventLimit.consumeQuota(context, session.userId);
  socket.data = { ...session, cursors: new Map() };
}

export function registerSocketHandlers(context: ServerContext): void {
  const { io } = context.realtime;

  io.use((socket, next) => {
    authenticateSocket(context, socket).then(
      () => next(),
      (error: unknown) => {
        const { code, message } = classifyError(error, context.logger);
        next(Object.assign(new Error(message), { data: { code } }));
      },
    );
  });

  io.on('connection', (socket) => {
    socket.onAny(async (name: keyof ClientEvents, ...parameters: unknown[]) => {
      const acknowledgement = await handleEvent(context, socket, name, parameters[0]);
      const callback = parameters.at(-1);
      if (typeof callback === 'function') callback(acknowledgement);
    });
    sendSyncState(context, socket)
      .then(() => context.push.register(socket.id))
      .catch((error: unknown) => {
        classifyError(error, context.logger);
        // Closing the transport, unlike `disconnect`, makes the client reconnect.
        socket.conn.close();
      });
  });
}
