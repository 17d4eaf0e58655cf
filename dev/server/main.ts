import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { ConfigurationError, parseConfig, runEntryPoint, serverConfigSchema } from '@waypact/server/config';
import { createSmtpMailGateway } from '@waypact/server/gateways/mail';
import { createServer } from '@waypact/server/server';

import { TEST_LOGINS } from '../dev-state';
import { startBundler, waitForWebBundle } from './bundler';
import { ensureDatabase } from './databases';
import { ensureRegion } from './demo-region/ensure-region';
import { listLandmarks } from './demo-region/landmarks';
import { FakePushGateway } from './fake-push-gateway';
import { createFakeWeatherGateway } from './fake-weather-gateway';
import { createGateway } from './gateway';
import { startMailServer } from './mail-server';
import { isPortFree } from './ports';
import { SEED_LANDMARK_COUNT, seedAccounts } from './seed';
import { createLoginClients } from './test-logins';

const DEFAULT_PORT = 3000;
const DEFAULT_BUNDLER_PORT = 8081;

async function findPortFrom(firstPort: number, host: string): Promise<number> {
  return (await isPortFree(firstPort, host)) ? firstPort : findPortFrom(firstPort + 1, host);
}

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const address = addresses.find((candidate) => candidate?.family === 'IPv4' && !candidate.internal)?.address;
  if (!address) throw new ConfigurationError('--lan requires a network interface with an IPv4 address');
  return address;
}

function getExtractPath(): string | undefined {
  const { OSM_EXTRACT, INIT_CWD = '.' } = process.env;
  if (!OSM_EXTRACT) return undefined;
  const extractPath = path.resolve(INIT_CWD, OSM_EXTRACT);
  if (!existsSync(extractPath)) throw new ConfigurationError(`OSM_EXTRACT=${extractPath} does not exist`);
  return extractPath;
}

await runEntryPoint(async () => {
  const isOnLan = parseArgs({ options: { lan: { type: 'boolean', default: false } } }).values.lan;
  const host = isOnLan ? '0.0.0.0' : '127.0.0.1';
  const port = Number(process.env.PORT) || (await findPortFrom(DEFAULT_PORT, host));
  if (!(await isPortFree(port, host))) throw new ConfigurationError(`PORT=${port} is in use. Set PORT to a free port.`);
  const appOrigin = `http://localhost:${port}`;
  const phoneHost = isOnLan ? getLanAddress() : 'localhost';

  // Each region has its own database, so that the seeded plans always lie on the map.
  const extractPath = getExtractPath();
  const regionName = path
    .basename(extractPath ?? 'demo')
    .split('.')[0]!
    .replace(/\W/g, '_')
    .slice(0, 40);
  const databaseUrl = await ensureDatabase(`waypact_dev_${regionName}`);
  const mailServer = await startMailServer();
  const config = parseConfig(serverConfigSchema, {
    DATABASE_URL: databaseUrl,
    DATA_DIRECTORY: `.data/dev-${regionName}`,
    SMTP_URL: mailServer.url,
    MAIL_FROM: 'Waypact <sign-in@waypact.test>',
    PUBLIC_URL: appOrigin,
    PORT: '0',
    LOG_LEVEL: 'warn',
  });
  const { center: startPosition } = await ensureRegion(config, extractPath);

  const bundlerPort = await findPortFrom(Math.max(DEFAULT_BUNDLER_PORT, port + 1), host);
  const bundlerOrigin = `http://127.0.0.1:${bundlerPort}`;
  const bundler = startBundler({ port: bundlerPort, serverOrigin: `http://${phoneHost}:${port}`, isOnLan });
  // Everything else runs in this process, which ends with the bundler.
  void bundler.then(({ exitCode }) => process.exit(exitCode));
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => bundler.kill());

  const server = await createServer(config, {
    clock: { getTime: () => new Date() },
    createPushGateway: (realtime, db) => new FakePushGateway(realtime, db),
    mail: createSmtpMailGateway(config.SMTP_URL, config.MAIL_FROM),
    weather: createFakeWeatherGateway(),
  });
  const { context } = server;
  const apiOrigin = `http://127.0.0.1:${await server.listen()}`;

  const { rowCount: usedPlanIdCount } = await context.db.$client.query('select from used_plan_ids limit 1');
  if (!usedPlanIdCount) {
    const landmarks = await listLandmarks(context, SEED_LANDMARK_COUNT);
    await seedAccounts(await createLoginClients(context, apiOrigin), landmarks, startPosition);
  }

  const gateway = await createGateway({ context, mailServer, apiOrigin, bundlerOrigin, startPosition });
  await gateway.listen({ host, port });
  await waitForWebBundle(bundlerOrigin);

  console.log(`\nWaypact is running at ${appOrigin}`);
  if (isOnLan) console.log(`In a development build on a phone, open http://${phoneHost}:${bundlerPort}`);
  console.log(`Test logins: ${TEST_LOGINS.map(({ email }) => email).join(', ')}`);
  console.log('The Dev button in the app signs you in, shows e-mail codes and moves your position. Ctrl-C stops.');
});
