import type { AddressInfo } from 'node:net';

import type { MailMessage } from '@waypact/server/gateways/mail';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface LocalMailServer {
  url: string;
  messages: MailMessage[];
  /** Returns the sign-in code in the last message to `email`. */
  getLastCode(email: string): string | undefined;
  close(): Promise<void>;
}

/** Starts an SMTP server on loopback that keeps messages in memory. */
export async function startMailServer(): Promise<LocalMailServer> {
  const messages: MailMessage[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        messages.push(...envelope.rcptTo.map(({ address }) => ({ to: address, subject, text })));
        callback();
      }, callback);
    },
  });
  // A client that is killed mid-session resets its connection, which is emitted as `error`.
  smtpServer.on('error', () => {});
  await new Promise<void>((resolve) => smtpServer.listen(0, '127.0.0.1', resolve));
  return {
    url: `smtp://127.0.0.1:${(smtpServer.server.address() as AddressInfo).port}`,
    messages,
    getLastCode: (email) => messages.findLast(({ to }) => to === email)?.subject.match(/\d{6}/)?.[0],
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
