// Sends plain-text mail through the SMTP server in the settings.
import { createTransport } from 'nodemailer';

const SMTP_TIMEOUT_MS = 10_000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export type SendMail = (mail: Mail) => Promise<void>;

export function createMailSender(smtpUrl: string, from: string): SendMail {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return async mail => {
    await transport.sendMail({ ...mail, from });
  };
}

/** True for a permanent (5xx) reply to RCPT TO, which no retry can change. */
export function isRecipientRejected(error: unknown): boolean {
  const { command, responseCode = 0 } = error as {
    command?: string;
    responseCode?: number;
  };
  return command === 'RCPT TO' && responseCode >= 500;
}
