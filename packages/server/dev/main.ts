// The dev entry point: prepares the database and starts the server with dev settings.
import {
  loadEnvironment,
  parseDatabaseUrl,
  parseServerConfig,
} from '../src/config/env';
import { runCommand } from '../src/scripts/runCommand';
import { closeDatabase } from '../src/services/db/connection';
import { connectOrCreateDatabase } from '../src/services/db/createDatabase';
import { startServer } from '../src/startServer';
import { DEV_WEARABLE_SECRET } from './devKeys';

runCommand(async () => {
  const environment = loadEnvironment();
  const databaseUrl = parseDatabaseUrl(environment);
  await closeDatabase(await connectOrCreateDatabase(databaseUrl));
  const server = await startServer(
    parseServerConfig({
      DATABASE_URL: databaseUrl,
      SMTP_URL: 'smtp://127.0.0.1:0',
      MAIL_FROM: 'Noonward <no-reply@noonward.test>',
      WEARABLE_SECRET: DEV_WEARABLE_SECRET,
      LOG_LEVEL: 'warn',
      ...environment,
    })
  );
  console.log(`Server   ${server.url}`);
});
