import { createTransport } from 'nodemailer';

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface MailGateway {
  sendMail(message: MailMessage): Promise<void>;
}

const SMTP_TIMEOUT_MS = 8000;

export function createSmtpMailGateway(smtpUrl: string, from: string): MailGateway {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(message) {
      await transport.sendMail({ ...message, from });
    },
  };
}
