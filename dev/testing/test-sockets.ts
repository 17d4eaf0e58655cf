import { EventEmitter, once } from 'node:events';

import type { ServerEvents } from '@waypact/core';
import { io, type Socket } from 'socket.io-client';

import type { ApiClient } from './test-users';

const EVENT_TIMEOUT_MS = 15_000;

/** A Socket.IO client that records every event. */
export class TestSocket {
  readonly socket: Socket;
  readonly events: { name: string; payload: unknown }[] = [];
  private readonly emitter = new EventEmitter().setMaxListeners(0);

  constructor({ origin, token }: Pick<ApiClient, 'origin' | 'token'>) {
    this.socket = io(origin, { auth: { token }, transports: ['websocket'], forceNew: true, reconnection: false });
    this.socket.onAny((name: string, payload: unknown) => {
      this.events.push({ name, payload });
      this.emitter.emit('event');
    });
  }

  getPayloads<Name extends keyof ServerEvents>(name: Name): ServerEvents[Name][] {
    return this.events.filter((event) => event.name === name).map(({ payload }) => payload as ServerEvents[Name]);
  }

  /** Completes a round trip, whose acknowledgement follows every event that the server has emitted to this socket. */
  async waitForEmittedEvents(): Promise<void> {
    await this.socket.emitWithAck('sync:request', {});
  }

  /** Returns the first matching payload, whether it has already arrived or arrives later. */
  async waitForEvent<Name extends keyof ServerEvents>(
    name: Name,
    predicate: (payload: ServerEvents[Name]) => boolean = () => true,
    timeoutMs = EVENT_TIMEOUT_MS,
  ): Promise<ServerEvents[Name]> {
    const signal = AbortSignal.timeout(timeoutMs);
    for (;;) {
      const payload = this.getPayloads(name).find(predicate);
      if (payload) return payload;
      await once(this.emitter, 'event', { signal }).catch(() => {
        throw new Error(`no matching ${name} event within timeoutMs=${timeoutMs}`);
      });
    }
  }
}

/** Connects and waits for `sync:state`. */
export async function connectTestSocket(user: Pick<ApiClient, 'origin' | 'token'>): Promise<TestSocket> {
  const testSocket = new TestSocket(user);
  await testSocket.waitForEvent('sync:state');
  return testSocket;
}
