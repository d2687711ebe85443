import { createTransport } from 'nodemailer';

const STEP_TIMEOUT_MS = 8_000;

export interface Mail {
  to: string;
  replyTo?: string;
  subject: string;
  text: string;
  priority?: 'high' | 'normal';
}

export interface Mailer {
  /** Rejects unless the SMTP server has accepted the message. */
  send: (mail: Mail) => Promise<void>;
}

export function createMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: STEP_TIMEOUT_MS,
    connectionTimeout: STEP_TIMEOUT_MS,
    greetingTimeout: STEP_TIMEOUT_MS,
    socketTimeout: STEP_TIMEOUT_MS,
  });
  return {
    async send(mail) {
      await transport.sendMail({ ...mail, from });
    },
  };
}
