// The real server on a free loopback port.
import { startMailbox } from '../../dev/mailbox';
import { parseServerConfig } from '../../src/config/environment';
import { startServer } from '../../src/startServer';

export const TEST_ENVIRONMENT = {
  HOST: '127.0.0.1',
  PORT: '0',
  MAIL_FROM: 'Noonward <no-reply@noonward.test>',
  WEARABLE_SECRET: 'test-factory-key',
  TRUST_PROXY: 'loopback',
  REQUESTS_PER_MINUTE: '1000000',
  DATABASE_TIMEOUT_MS: '30000',
  LOG_LEVEL: 'silent',
};

/** Unless `overrides` sets SMTP_URL, mail goes to a mailbox that discards it. */
export async function prepareTestSettings(
  databaseUrl: string,
  overrides: Record<string, string>
) {
  const mailbox = await startMailbox({ onMail: () => {} });
  const settings = {
    ...TEST_ENVIRONMENT,
    DATABASE_URL: databaseUrl,
    SMTP_URL: mailbox.url,
    ...overrides,
  };
  return { settings, stopMailbox: mailbox.stop };
}

export async function startTestServer(databaseUrl: string, overrides = {}) {
  const { settings, stopMailbox } = await prepareTestSettings(
    databaseUrl,
    overrides
  );
  const server = await startServer(parseServerConfig(settings));
  return { url: server.url, stop: () => server.stop().then(stopMailbox) };
}
