// A loopback SMTP server that passes each mail to a callback.
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer, type SMTPServerSession } from 'smtp-server';
import type { Mail } from '../src/services/mail/mailer';

export interface MailboxOptions {
  onMail: (mail: Mail) => void;
  /** A free port by default. */
  port?: number;
}

export interface Mailbox {
  url: string;
  port: number;
  stop: () => Promise<void>;
}

async function readMail(
  stream: Readable,
  { envelope }: SMTPServerSession
): Promise<Mail> {
  const { subject = '', text = '' } = await PostalMime.parse(
    await buffer(stream)
  );
  const to = envelope.rcptTo.map(({ address }) => address).join(', ');
  return { to, subject, text };
}

export async function startMailbox({
  onMail,
  port = 0,
}: MailboxOptions): Promise<Mailbox> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, session, callback) => {
      readMail(stream, session)
        .then(onMail)
        .then(() => callback(), callback);
    },
  });
  // A client that disconnects in the middle of a mail must not end the process.
  smtpServer.on('error', () => {});
  const listener = smtpServer.listen(port, '127.0.0.1');
  await once(listener, 'listening');
  const address = listener.address() as AddressInfo;
  return {
    url: `smtp://127.0.0.1:${address.port}`,
    port: address.port,
    stop: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
