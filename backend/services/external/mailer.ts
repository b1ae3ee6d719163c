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
  /** `refused` is for good. A failure that another try may mend is thrown. */
  send(mail: Mail): Promise<'sent' | 'refused'>;
  close(): void;
}

type SmtpError = Error & { code?: string; command?: string; responseCode?: number };

/** A server that wants us to sign in, will not relay or has had its day's fill says nothing of this mail. */
const OUR_OWN_FAULT =
  /\b53[0458]\b|relay(ing)? (access )?(denied|not)|to relay|authenticat|sending (limit|quota)/i;

const isRefusedForGood = ({ command, responseCode = 0, message }: SmtpError) =>
  responseCode >= 500 &&
  (command === 'RCPT TO' || command === 'DATA') &&
  !OUR_OWN_FAULT.test(message);

export function createSmtpMailer(settings: Settings): Mailer {
  const from = settings.MAIL_FROM ?? `Prumo <no-reply@${new URL(settings.PUBLIC_URL).hostname}>`;
  const transport = createTransport({
    url: settings.SMTP_URL,
    pool: true,
    // At 300 ms a mail, some 30 a second.
    maxConnections: 10,
    // The defaults run to minutes, during which a silent server would hold a job worker.
    connectionTimeout: 10_000,
    greetingTimeout: 10_000,
    socketTimeout: 30_000,
  });
  return {
    send: (mail) =>
      transport.sendMail({ from, ...mail }).then(
        () => 'sent',
        (error: SmtpError) => {
          if (isRefusedForGood(error)) return 'refused';
          // It will be logged, and servers quote the address.
          throw new Error(error.message.replaceAll(mail.to.address, 'the recipient'));
        },
      ),
    close: () => transport.close(),
  };
}
