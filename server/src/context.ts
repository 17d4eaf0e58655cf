import type { FastifyBaseLogger } from 'fastify';

import type { ServerConfig } from './config';
import type { Database } from './db/client';
import type { MailGateway } from './gateways/mail';
import type { PushGateway } from './gateways/push';
import type { WeatherGateway } from './gateways/weather';
import type { RealtimeHub } from './realtime/hub';

export interface Clock {
  getTime(): Date;
}

/** The outside world, as an entry point hands it to `createServer`. */
export interface ServerDependencies {
  clock: Clock;
  mail: MailGateway;
  weather: WeatherGateway;
  /** A factory, because the production gateway delivers over the server's own connections. */
  createPushGateway(realtime: RealtimeHub, db: Database): PushGateway;
}

/** The first argument of every service function. */
export interface ServerContext extends Omit<ServerDependencies, 'createPushGateway'> {
  config: ServerConfig;
  db: Database;
  logger: FastifyBaseLogger;
  push: PushGateway;
  realtime: RealtimeHub;
  /** Registers `handler` to run at shutdown, after requests have drained, in reverse order of registration. */
  addShutdownHandler(handler: () => unknown): void;
}

/** Declares state that is created on first use, once per server: a cache, a queue, a rate limiter. */
export function defineServerState<State>(
  createState: (context: ServerContext) => State,
): (context: ServerContext) => State {
  const stateByContext = new WeakMap<ServerContext, State>();
  return (context) => {
    if (!stateByContext.has(context)) stateByContext.set(context, createState(context));
    return stateByContext.get(context)!;
  };
}
