import { parseConfig, runEntryPoint, serverConfigSchema } from './config';
import { createSmtpMailGateway } from './gateways/mail';
import { ConnectionPushGateway } from './gateways/push';
import { createOpenMeteoGateway } from './gateways/weather';
import { createServer } from './server';

await runEntryPoint(async () => {
  const config = parseConfig(serverConfigSchema, process.env);
  const server = await createServer(config, {
    clock: { getTime: () => new Date() },
    createPushGateway: (realtime, db) => new ConnectionPushGateway(realtime, db),
    mail: createSmtpMailGateway(config.SMTP_URL, config.MAIL_FROM),
    weather: createOpenMeteoGateway(config.WEATHER_URL),
  });
  await server.listen();
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
});
