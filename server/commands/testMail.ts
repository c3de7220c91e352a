import { emailSchema } from '../../domain/input';
import { OperatorError } from '../core/errors';
import { parseInput } from '../core/http/route';
import { createSmtpMailer } from '../core/mail';
import { loadEnvironment, readMailSettings } from '../core/settings';
import type { Command } from './command';

export const testMailCommand: Command = {
  usage: 'test-mail ADDRESS',
  async run([address]) {
    const to = parseInput(emailSchema, address);
    const settings = readMailSettings(loadEnvironment());
    const { host } = new URL(settings.SMTP_URL);
    await createSmtpMailer(settings)
      .send({ to, subject: 'Roadstead mail test', text: 'Roadstead can send mail to you.\n' })
      .catch((error: Error) => {
        throw new OperatorError(
          `${host} did not take the mail (${error.message}). Check SMTP_URL and MAIL_FROM.`,
        );
      });
    console.log(`${host} took a mail for ${to}.`);
  },
};
