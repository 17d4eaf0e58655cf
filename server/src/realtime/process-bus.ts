import { createAdapter } from '@socket.io/redis-adapter';
import type { FastifyBaseLogger } from 'fastify';
import { Redis } from 'ioredis';
import type { Server } from 'socket.io';

/** Best-effort messages to the other server processes. The reconciliation poll repairs any loss. */
export interface ProcessBus<Message> {
  publishMessage(message: Message): void;
  close(): Promise<void>;
}

const BUS_EVENT_NAME = 'bus:message';

export function connectProcessBus<Message>(
  io: Server,
  redisUrl: string,
  logger: FastifyBaseLogger,
  handleMessage: (message: Message) => void,
): ProcessBus<Message> {
  // The adapter ignores the promises of its commands, so a command must never reject during an outage.
  const publisher = new Redis(redisUrl, { maxRetriesPerRequest: null });
  const subscriber = publisher.duplicate();
  const clients = [publisher, subscriber];
  for (const client of clients) client.on('error', (error) => logger.warn({ err: error }, 'Redis connection failed'));
  io.adapter(createAdapter(publisher, subscriber, { key: 'waypact' }));
  io.on(BUS_EVENT_NAME, handleMessage);

  return {
    publishMessage(message) {
      // Dropping messages during an outage bounds the client's offline queue.
      if (publisher.status === 'ready') io.serverSideEmit(BUS_EVENT_NAME, message);
    },
    async close() {
      await Promise.allSettled(
        clients.map((client) => (client.status === 'ready' ? client.quit() : client.disconnect())),
      );
    },
  };
}
