import {
  type ClientEvents,
  type ErrorCode,
  type EventAcknowledgement,
  MAX_SOCKET_MESSAGE_BYTES,
  type ServerEvents,
} from '@waypact/core';
import { io, type Socket } from 'socket.io-client';
import { createStore } from 'zustand/vanilla';

import { isSessionErrorCode, type SessionErrorCode } from '@/api/client';
import type { LifecycleService } from '@/platform/lifecycle-types';

/** `connecting` lasts only until the first attempt succeeds or fails. */
export type ConnectionStatus = 'connecting' | 'online' | 'offline';

const CONNECT_TIMEOUT_MS = 10_000;
const ACKNOWLEDGEMENT_TIMEOUT_MS = 5000;
const MAX_RECONNECT_DELAY_MS = 4000;
/** A UTF-16 code unit takes up to 3 bytes, and the packet has a header. */
const MAX_PAYLOAD_LENGTH = MAX_SOCKET_MESSAGE_BYTES / 4;

/** The account's socket. It is online from each `sync:state` until the transport closes or stops answering. */
export class Connection {
  readonly store = createStore<{ status: ConnectionStatus }>(() => ({ status: 'connecting' }));
  private readonly socket: Socket;
  private isProbing = false;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private unsubscribeFromLifecycle?: () => void;

  constructor(serverOrigin: string, token: string, onUnauthenticated: (code: SessionErrorCode) => void) {
    this.socket = io(serverOrigin, {
      auth: { token },
      autoConnect: false,
      forceNew: true,
      transports: ['websocket'],
      timeout: CONNECT_TIMEOUT_MS,
      reconnectionDelay: 500,
      reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
    });
    this.socket.on('sync:state', () => this.setStatus('online'));
    this.socket.on('disconnect', (reason) => {
      this.setStatus('offline');
      // The next handshake tells whether the server ended the session.
      if (reason === 'io server disconnect') this.scheduleReconnect(0);
    });
    this.socket.on('connect_error', (error: Error & { data?: { code: ErrorCode } }) => {
      this.setStatus('offline');
      if (isSessionErrorCode(error.data?.code)) onUnauthenticated(error.data.code);
      // Socket.IO does not retry a handshake that the server refused.
      else if (!this.socket.active) this.scheduleReconnect(MAX_RECONNECT_DELAY_MS);
    });
  }

  open(lifecycle: LifecycleService): void {
    this.socket.connect();
    this.unsubscribeFromLifecycle = lifecycle.subscribe((state, previous) => {
      const isHandover = previous.networkType !== undefined && state.networkType !== previous.networkType;
      // Attempts continue without a network too, in case the system misreports it.
      if (state.hasNetwork !== previous.hasNetwork || isHandover) this.reconnectSocket();
      else if (state.isForeground && !previous.isForeground) {
        if (this.socket.connected) void this.probeConnection();
        else this.reconnectSocket();
      }
    });
  }

  close(): void {
    this.unsubscribeFromLifecycle?.();
    clearTimeout(this.retryTimer);
    this.socket.off().disconnect();
  }

  /** Returns a function that removes `listener`. Closing the connection removes every listener. */
  addEventListener<Name extends keyof ServerEvents>(
    name: Name,
    listener: (payload: ServerEvents[Name]) => void,
  ): () => void {
    this.socket.on<string>(name, listener);
    return () => void this.socket.off<string>(name, listener);
  }

  /** Drops the event while the socket is disconnected. */
  emitEvent<Name extends keyof ClientEvents>(name: Name, payload: ClientEvents[Name]): void {
    if (this.socket.connected) this.socket.emit(name, payload);
  }

  /** Returns undefined if the socket is disconnected, the payload is too large, or no acknowledgement arrives. */
  async requestAcknowledgement<Name extends keyof ClientEvents>(
    name: Name,
    payload: ClientEvents[Name],
  ): Promise<EventAcknowledgement | undefined> {
    if (!this.socket.connected || JSON.stringify(payload).length > MAX_PAYLOAD_LENGTH) return undefined;
    return this.socket
      .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
      .emitWithAck(name, payload)
      .catch(() => undefined);
  }

  /** Requests `sync:state`. No acknowledgement means a half-open connection, which is then replaced. */
  async probeConnection(): Promise<void> {
    if (this.isProbing || !this.socket.connected) return;
    this.isProbing = true;
    const acknowledgement = await this.requestAcknowledgement('sync:request', {});
    this.isProbing = false;
    if (!(acknowledgement && 'ok' in acknowledgement) && this.socket.connected) this.reconnectSocket();
  }

  private setStatus(status: ConnectionStatus): void {
    if (status !== this.store.getState().status) this.store.setState({ status });
  }

  private scheduleReconnect(delayMs: number): void {
    clearTimeout(this.retryTimer);
    this.retryTimer = setTimeout(() => this.reconnectSocket(), delayMs);
  }

  private reconnectSocket(): void {
    clearTimeout(this.retryTimer);
    this.socket.disconnect().connect();
  }
}
