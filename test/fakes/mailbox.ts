import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

const HOST = '127.0.0.1';
const MAX_KEPT = 1_000;

export interface ReceivedMail {
  to: string;
  replyTo: string | null;
  subject: string;
  text: string;
  /** The sign-in code, if the message holds one. */
  code: string | null;
  receivedAt: number;
}

export interface Mailbox {
  url: string;
  /** Newest first. */
  messages: ReceivedMail[];
  /** The newest code mailed to that address. */
  codeFor: (email: string) => string;
  stop: () => Promise<void>;
  /** Listens again on the same port. */
  restart: () => Promise<void>;
}

async function readMail(stream: AsyncIterable<Buffer>): Promise<ReceivedMail> {
  const { to, replyTo, subject = '', text = '' } = await PostalMime.parse(await buffer(stream));
  return {
    to: to?.[0]?.address ?? '',
    replyTo: replyTo?.[0]?.address ?? null,
    subject,
    text,
    code: /^\d{6}$/m.exec(text)?.[0] ?? null,
    receivedAt: Date.now(),
  };
}

async function listen(port: number, messages: ReceivedMail[]): Promise<SMTPServer> {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, _session, done) {
      readMail(stream).then((mail) => {
        messages.unshift(mail);
        messages.splice(MAX_KEPT);
        done();
      }, done);
    },
  });
  // A sender that is killed halfway through a message is no fault of the mailbox.
  smtp.on('error', () => undefined);
  await once(smtp.listen(port, HOST), 'listening');
  return smtp;
}

/** A real SMTP server on a free local port, which keeps what it is sent. */
export async function startMailbox(): Promise<Mailbox> {
  const messages: ReceivedMail[] = [];
  let smtp = await listen(0, messages);
  const { port } = smtp.server.address() as AddressInfo;
  const stop = async (): Promise<void> => {
    if (smtp.server.listening) await new Promise<void>((resolve) => smtp.close(() => resolve()));
  };

  return {
    url: `smtp://${HOST}:${port}`,
    messages,
    codeFor(email) {
      const code = messages.find((mail) => mail.to === email && mail.code)?.code;
      if (!code) throw new Error(`No code was mailed to ${email}.`);
      return code;
    },
    stop,
    async restart() {
      await stop();
      smtp = await listen(port, messages);
    },
  };
}
