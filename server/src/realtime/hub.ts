import type { Server as HttpServer } from 'node:http';

import { MAX_SOCKET_MESSAGE_BYTES, type UserEvents } from '@waypact/core';
import type { FastifyBaseLogger } from 'fastify';
import { type DefaultEventsMap, Server } from 'socket.io';

import type { ServerConfig } from '../config';
import type { PlanAudience } from '../db/delivery-reads';
import { advanceCursor, type PlanCursor, type PlanEvent, type SocketData, type UserSocket } from './cursors';
import { connectProcessBus, type ProcessBus } from './process-bus';

type UserEvent = { [Name in keyof UserEvents]: [name: Name, payload: UserEvents[Name]] }[keyof UserEvents];

type HubMessage =
  | { kind: 'plan'; audience: PlanAudience; event: PlanEvent }
  | { kind: 'user'; userIds: string[]; event: UserEvent }
  | { kind: 'disconnect'; sessionIds: string[] };

// A half-open connection is detected within the sum of the two, on the device too.
const PING_INTERVAL_MS = 15_000;
const PING_TIMEOUT_MS = 10_000;

/** Owns the Socket.IO server. `publish…` methods reach every process; `emit…` methods reach local sockets only. */
export class RealtimeHub {
  readonly io: Server<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, SocketData>;
  private readonly bus?: ProcessBus<HubMessage>;

  constructor(httpServer: HttpServer, config: ServerConfig, logger: FastifyBaseLogger) {
    this.io = new Server(httpServer, {
      serveClient: false,
      maxHttpBufferSize: MAX_SOCKET_MESSAGE_BYTES,
      pingInterval: PING_INTERVAL_MS,
      pingTimeout: PING_TIMEOUT_MS,
    });
    if (config.REDIS_URL) {
      this.bus = connectProcessBus(this.io, config.REDIS_URL, logger, (message) => this.handleMessage(message));
    }
    this.io.on('connection', (socket) => {
      // A user's room has no prefix, which saves building one string per recipient of each event.
      void socket.join([socket.data.userId, `session:${socket.data.sessionId}`]);
    });
  }

  /** Call after COMMIT, with the audience that was read in the same snapshot as the event's data. */
  publishPlanEvent(audience: PlanAudience, ...event: PlanEvent): void {
    this.publishMessage({ kind: 'plan', audience, event });
  }

  publishUserEvent(userIds: string[], ...event: UserEvent): void {
    this.publishMessage({ kind: 'user', userIds, event });
  }

  disconnectSessions(sessionIds: string[]): void {
    this.publishMessage({ kind: 'disconnect', sessionIds });
  }

  /** The only code that emits to a plan room. The room grants nothing: `audience` decides who receives. */
  emitPlanEvent(audience: PlanAudience, ...event: PlanEvent): void {
    const room = `plan:${audience.planId}`;
    const excludedSocketIds: string[] = [];
    const recipients = new Set<UserSocket>();
    for (const userId of audience.memberIds) {
      for (const socket of this.getRoomSockets(userId)) {
        const cursor = this.admitSocket(socket, audience);
        if (cursor.isMember && advanceCursor(cursor, audience, event)) recipients.add(socket);
      }
    }
    for (const socket of this.getRoomSockets(room)) {
      if (recipients.has(socket)) continue;
      excludedSocketIds.push(socket.id);
      if (!audience.memberIds.includes(socket.data.userId))
        this.evictSocket(socket, audience.planId, audience.stateVersion);
    }
    if (recipients.size > 0) this.io.local.to(room).except(excludedSocketIds).emit(event[0], event[1]);
  }

  /** Joins `socket` to the plan's room, unless its user was removed after `audience` was read. */
  admitSocket(socket: UserSocket, { planId, stateVersion, status }: Omit<PlanAudience, 'memberIds'>): PlanCursor {
    let cursor = socket.data.cursors.get(planId);
    if (!cursor?.isMember) {
      if (cursor && cursor.membershipVersion > stateVersion) return cursor;
      cursor = {
        version: 0,
        stateVersion: 0,
        status,
        receiptSum: 0,
        positionTimes: new Map(),
        alertKeys: new Set(),
        alertVersion: stateVersion,
        hasReconciledAlerts: false,
        isMember: true,
        membershipVersion: 0,
        confirmedAtMs: 0,
      };
      socket.data.cursors.set(planId, cursor);
      void socket.join(`plan:${planId}`);
    }
    cursor.membershipVersion = Math.max(cursor.membershipVersion, stateVersion);
    cursor.confirmedAtMs = performance.now();
    return cursor;
  }

  /** Removes `socket` from the plan's room, unless its user is known to be a member at `stateVersion` or later. */
  evictSocket(socket: UserSocket, planId: string, stateVersion: number): void {
    const cursor = socket.data.cursors.get(planId);
    if (!cursor?.isMember || cursor.membershipVersion >= stateVersion) return;
    Object.assign(cursor, { isMember: false, membershipVersion: stateVersion, confirmedAtMs: performance.now() });
    void socket.leave(`plan:${planId}`);
    socket.emit('plan:removed', { planId });
  }

  getLocalSockets(): UserSocket[] {
    return [...this.io.sockets.sockets.values()];
  }

  /** Closes the transports, after which clients reconnect on their own. */
  closeConnections(): void {
    this.io.engine.close();
  }

  async close(): Promise<void> {
    await this.bus?.close();
  }

  private getRoomSockets(room: string): UserSocket[] {
    const { adapter, sockets } = this.io.sockets;
    const roomSockets: UserSocket[] = [];
    adapter.rooms.get(room)?.forEach((socketId) => roomSockets.push(sockets.get(socketId)!));
    return roomSockets;
  }

  private publishMessage(message: HubMessage): void {
    this.handleMessage(message);
    this.bus?.publishMessage(message);
  }

  private handleMessage(message: HubMessage): void {
    if (message.kind === 'plan') {
      this.emitPlanEvent(message.audience, ...message.event);
    } else if (message.kind === 'user') {
      const sockets = message.userIds.flatMap((userId) => this.getRoomSockets(userId));
      for (const socket of sockets) socket.emit(message.event[0], message.event[1]);
    } else {
      const sockets = message.sessionIds.flatMap((sessionId) => this.getRoomSockets(`session:${sessionId}`));
      for (const socket of sockets) socket.disconnect(true);
    }
  }
}
