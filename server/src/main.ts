import { parseConfig, runEntryPoint, serverConfigSchema } from './config';
import { createSmtpMailGateway } from './gateways/mail';
import { createServer } from './server';

await runEntryPoint(async () => {
  const config = parseConfig(serverConfigSchema, process.env);
  const server = await createServer(config, {
    clock: { getTime: () => new Date() },
    mail: createSmtpMailGateway(config.SMTP_URL, config.MAIL_FROM),
  });
  await server.listen();
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
});
