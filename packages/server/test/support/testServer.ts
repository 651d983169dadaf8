// The real server on a free loopback port.
import { parseServerConfig } from '../../src/config/env';
import { startServer } from '../../src/startServer';

export const TEST_ENVIRONMENT = {
  PORT: '0',
  SMTP_URL: 'smtp://127.0.0.1:0',
  MAIL_FROM: 'Noonward <no-reply@noonward.test>',
  WEARABLE_SECRET: 'test-factory-key',
  REQUESTS_PER_MINUTE: '1000000',
  DATABASE_TIMEOUT_MS: '30000',
  LOG_LEVEL: 'silent',
};

export function startTestServer(databaseUrl, overrides = {}) {
  return startServer(
    parseServerConfig({
      ...TEST_ENVIRONMENT,
      DATABASE_URL: databaseUrl,
      ...overrides,
    })
  );
}
