// A real SMTP server that keeps the mail it receives.
import { vi } from 'vitest';
import { startMailbox } from '../../dev/mailbox';

export const POLL_OPTIONS = { timeout: 30_000, interval: 25 };

export async function startTestMailbox(port?) {
  const mails = [];
  const mailbox = await startMailbox({
    port,
    onMail: mail => mails.push(mail),
  });

  /** Waits for the next mail to `email`, removes it and returns its code. */
  const takeResetCode = email =>
    vi.waitFor(() => {
      const index = mails.findIndex(mail => mail.to === email);
      if (index === -1) throw new Error(`No mail to ${email}.`);
      return /\b\d{8}\b/.exec(mails.splice(index, 1)[0].text)[0];
    }, POLL_OPTIONS);

  return { ...mailbox, mails, takeResetCode };
}
