import { createTransport } from 'nodemailer';
import type { Settings } from '../../settings';

export interface Mail {
  to: { name: string; address: string };
  subject: string;
  text: string;
  html: string;
  attachments?: { filename: string; content: Buffer; contentType: string }[];
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
  close(): void;
}

export function createSmtpMailer(settings: Settings): Mailer {
  const from = settings.MAIL_FROM ?? `Prumo <no-reply@${new URL(settings.PUBLIC_URL).hostname}>`;
  const transport = createTransport({
    url: settings.SMTP_URL,
    pool: true,
    // The defaults run to minutes, during which a silent server would hold a job worker.
    connectionTimeout: 10_000,
    greetingTimeout: 10_000,
    socketTimeout: 30_000,
  });
  return {
    async send(mail) {
      await transport.sendMail({ from, ...mail });
    },
    close: () => transport.close(),
  };
}
