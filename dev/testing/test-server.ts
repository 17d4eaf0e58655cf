import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { parseConfig, serverConfigSchema } from '@waypact/server/config';
import type { Clock, ServerDependencies } from '@waypact/server/context';
import { createSmtpMailGateway } from '@waypact/server/gateways/mail';
import { createServer, type WaypactServer } from '@waypact/server/server';

import { dropDatabase, ensureDatabase } from '../server/databases';
import { FakePushGateway } from '../server/fake-push-gateway';
import { createFakeWeatherGateway } from '../server/fake-weather-gateway';
import { type LocalMailServer, startMailServer } from '../server/mail-server';
import { findFreePort } from '../server/ports';
import { installTestRegion } from './test-region';

/** Real time plus an offset. */
export class TestClock implements Clock {
  offsetMs = 0;

  getTime(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  advanceTime(durationMs: number): void {
    this.offsetMs += durationMs;
  }
}

export interface TestEnvironment {
  /** Every required setting except `PUBLIC_URL`. */
  settings: Record<string, string> & { DATABASE_URL: string; DATA_DIRECTORY: string };
  mailServer: LocalMailServer;
  close(): Promise<void>;
}

/** Creates an empty database, a data directory and an SMTP server. */
export async function createTestEnvironment(): Promise<TestEnvironment> {
  const databaseName = `waypact_test_${randomUUID().replaceAll('-', '')}`;
  const mailServer = await startMailServer();
  const settings = {
    DATABASE_URL: await ensureDatabase(databaseName),
    DATA_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'waypact-test-')),
    SMTP_URL: mailServer.url,
    MAIL_FROM: 'Waypact <sign-in@waypact.test>',
    // Lets each test user present its own client address to the sign-in rate limit.
    TRUSTED_PROXY_COUNT: '1',
    LOG_LEVEL: 'error',
  };
  return {
    settings,
    mailServer,
    async close() {
      await Promise.all([
        mailServer.close(),
        dropDatabase(databaseName),
        rm(settings.DATA_DIRECTORY, { recursive: true }),
      ]);
    },
  };
}

export interface TestServer extends WaypactServer {
  origin: string;
  clock: TestClock;
  mailServer: LocalMailServer;
}

interface TestServerOptions {
  settings?: Record<string, string>;
  dependencies?: Partial<ServerDependencies>;
  /** Starts with the demo region imported. */
  hasRegion?: boolean;
}

/** Starts the server in this process, on its own database and port. */
export async function startTestServer({
  settings,
  dependencies,
  hasRegion,
}: TestServerOptions = {}): Promise<TestServer> {
  const environment = await createTestEnvironment();
  if (hasRegion) await installTestRegion(environment.settings);
  const port = await findFreePort();
  const origin = `http://localhost:${port}`;
  const config = parseConfig(serverConfigSchema, {
    ...environment.settings,
    PORT: String(port),
    PUBLIC_URL: origin,
    ...settings,
  });
  const clock = new TestClock();
  const server = await createServer(config, {
    clock,
    createPushGateway: (realtime, db) => new FakePushGateway(realtime, db),
    mail: createSmtpMailGateway(config.SMTP_URL, config.MAIL_FROM),
    weather: createFakeWeatherGateway(),
    ...dependencies,
  });
  await server.listen();
  return {
    ...server,
    origin,
    clock,
    mailServer: environment.mailServer,
    async close() {
      await server.close();
      await environment.close();
    },
  };
}
