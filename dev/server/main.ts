import { ConfigurationError, parseConfig, runEntryPoint, serverConfigSchema } from '@waypact/server/config';
import { createSmtpMailGateway } from '@waypact/server/gateways/mail';
import { createServer } from '@waypact/server/server';

import { TEST_LOGINS } from '../dev-state';
import { startBundler, waitForWebBundle } from './bundler';
import { acquireProcessLock, checkDatabaseAccess, ensureDatabase } from './databases';
import { ensureRegion } from './demo-region/ensure-region';
import { FakePushGateway } from './fake-push-gateway';
import { createFakeWeatherGateway } from './fake-weather-gateway';
import { createGateway } from './gateway';
import { startMailServer } from './mail-server';
import { startSimulatedHeartbeats } from './member-simulation';
import { findFreePort, reserveFirstFreePort, reservePort } from './ports';
import { ensureSeedData } from './seed';
import { readDevSettings } from './settings';
import { createLoginClients } from './test-logins';

const DEFAULT_PORT = 3000;
const DEFAULT_BUNDLER_PORT = 8081;

await runEntryPoint(async () => {
  const { lanAddress, port: requestedPort, extractPath, instanceName } = readDevSettings();
  const host = lanAddress ? '0.0.0.0' : '127.0.0.1';
  const databaseName = `waypact_dev_${instanceName}`;
  await checkDatabaseAccess();
  if (!(await acquireProcessLock(databaseName)))
    throw new ConfigurationError(`npm run dev is already running on the database ${databaseName}. Stop it first.`);

  const reservation = await (requestedPort
    ? reservePort(requestedPort, host)
    : reserveFirstFreePort(DEFAULT_PORT, host));
  if (!reservation)
    throw new ConfigurationError(`PORT=${requestedPort} is in use or privileged. Set PORT to a free port.`);
  const { port } = reservation;
  const appOrigin = `http://localhost:${port}`;

  const mailServer = await startMailServer();
  const config = parseConfig(serverConfigSchema, {
    DATABASE_URL: await ensureDatabase(databaseName),
    DATA_DIRECTORY: `.data/${databaseName}`,
    SMTP_URL: mailServer.url,
    MAIL_FROM: 'Waypact <sign-in@waypact.test>',
    PUBLIC_URL: appOrigin,
    PORT: '0',
    LOG_LEVEL: 'warn',
  });
  const { center: startPosition } = await ensureRegion(config, extractPath);

  // Expo binds its port seconds after this probe. The offset separates entries that start together.
  const bundlerPort = await findFreePort(DEFAULT_BUNDLER_PORT + (port % 10), host);
  const bundlerOrigin = `http://127.0.0.1:${bundlerPort}`;
  const serverOrigin = `http://${lanAddress ?? 'localhost'}:${port}`;
  const bundler = startBundler({ port: bundlerPort, serverOrigin, isOnLan: lanAddress !== undefined });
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
  await ensureSeedData(context, apiOrigin, startPosition);
  startSimulatedHeartbeats(await createLoginClients(context, apiOrigin));

  const gateway = await createGateway({ context, mailServer, apiOrigin, bundlerOrigin, startPosition });
  await waitForWebBundle(bundlerOrigin);
  await reservation.release();
  await gateway.listen({ host, port });

  console.log(`\nWaypact is running at ${appOrigin}`);
  if (lanAddress) console.log(`In a development build on a phone, open http://${lanAddress}:${bundlerPort}`);
  console.log(`Database: ${databaseName}`);
  console.log(`Test logins: ${TEST_LOGINS.map(({ email }) => email).join(', ')}`);
  console.log('The Dev button in the app signs you in, shows e-mail codes and moves your position. Ctrl-C stops.');
});
