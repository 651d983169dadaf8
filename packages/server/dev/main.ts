// The dev entry point: prepares the database, then starts a local mailbox and
// the server with dev settings. Any setting in the environment takes precedence.
import {
  loadEnvironment,
  parseDatabaseUrl,
  parseServerConfig,
} from '../src/config/environment';
import { runCommand } from '../src/scripts/runCommand';
import { closeDatabase } from '../src/services/db/connection';
import { connectOrCreateDatabase } from '../src/services/db/createDatabase';
import { migrateDatabase } from '../src/services/db/migrate';
import type { Mail } from '../src/services/mail/mailer';
import { hasMap } from '../src/services/maps';
import { startServer } from '../src/startServer';
import { DEV_WEARABLE_SECRET } from './devKeys';
import { startMailbox } from './mailbox';
import { importSampleTown } from './sampleTown';
import {
  describeTestLogins,
  seedFirmware,
  seedTestLogins,
} from './seedDatabase';

const DEV_SETTINGS = {
  MAIL_FROM: 'Noonward <no-reply@noonward.test>',
  WEARABLE_SECRET: DEV_WEARABLE_SECRET,
  LOG_LEVEL: 'warn',
  PREVIEW_PORT: '5173',
};

/** Returns a line for each test login that the database holds. */
async function prepareDatabase(databaseUrl: string): Promise<string[]> {
  const database = await connectOrCreateDatabase(databaseUrl);
  await migrateDatabase(database);
  if (!(await hasMap(database))) await importSampleTown(database);
  await seedFirmware(database.kysely);
  await seedTestLogins(database.kysely);
  const testLogins = await describeTestLogins(database.kysely);
  await closeDatabase(database);
  return testLogins;
}

function printMail({ to, subject, text }: Mail): void {
  console.log(`\nMail to ${to}\nSubject: ${subject}\n\n${text}`);
}

runCommand(async () => {
  const environment = loadEnvironment();
  const databaseUrl = parseDatabaseUrl(environment);
  const testLogins = await prepareDatabase(databaseUrl);
  const mailbox = environment.SMTP_URL
    ? null
    : await startMailbox({ onMail: printMail });
  const settings = {
    ...DEV_SETTINGS,
    DATABASE_URL: databaseUrl,
    SMTP_URL: mailbox?.url,
    ...environment,
  };
  const server = await startServer(parseServerConfig(settings));

  const mailTarget = mailbox
    ? `${mailbox.url} (each mail is printed here)`
    : 'sent through SMTP_URL';
  const lines = [
    `Preview     http://127.0.0.1:${settings.PREVIEW_PORT}`,
    `Server      ${server.url}`,
    `Mail        ${mailTarget}`,
    ...testLogins.map(login => `Test login  ${login}`),
  ];
  console.log(`\n${lines.join('\n')}\n`);
});
