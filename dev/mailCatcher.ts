import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';
import type { Mail } from '../server/core/mail';

/** A real SMTP server on loopback that keeps what it receives. */
export async function openMailCatcher(onMail?: (mail: Mail) => void) {
  const inbox: Mail[] = [];
  let refusing = false;
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (_session, done) => done(refusing ? new Error('Out of service') : undefined),
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address: to } of envelope.rcptTo) {
          inbox.push({ to, subject, text });
          onMail?.({ to, subject, text });
        }
        done();
      }, done);
    },
  });
  smtp.on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  const mailsTo = (address: string) => inbox.filter(mail => mail.to === address.toLowerCase());
  return {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    inbox,
    mailsTo,
    lastCode: (address: string) => /\b\d{6,}\b/.exec(mailsTo(address).at(-1)?.text ?? '')?.[0],
    /** Plays a mail server that is down. */
    setRefusing: (value: boolean) => void (refusing = value),
    close: () => new Promise<void>(resolve => smtp.close(resolve)),
  };
}
export type MailCatcher = Awaited<ReturnType<typeof openMailCatcher>>;
