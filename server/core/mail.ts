import { createTransport } from 'nodemailer';
import { SECOND } from '../../domain/time';
import type { MailSettings } from './settings';

const TIMEOUT_MS = 8 * SECOND;

/** Mail is plain text, so that nothing a user typed can become markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

export function createSmtpMailer({ SMTP_URL, MAIL_FROM }: MailSettings): Mailer {
  const transport = createTransport({
    url: SMTP_URL,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async send(mail) {
      await transport.sendMail({ ...mail, from: MAIL_FROM });
    },
  };
}
