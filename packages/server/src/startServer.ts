// Migrates the database and listens. The production and dev entry points both call this.
import { buildApi } from './app';
import type { ServerConfig } from './config/environment';
import { startHttpServer, type RunningServer } from './httpServer';
import { startJobs } from './jobs';
import { buildServices } from './services';
import {
  closeDatabase,
  connectDatabase,
  openDatabase,
} from './services/db/connection';
import { migrateDatabase } from './services/db/migrate';
import { createLogger } from './services/logger';

// On its own pool, because a migration can take longer than a request may.
async function runMigrations(databaseUrl: string): Promise<void> {
  const database = await connectDatabase(databaseUrl);
  try {
    await migrateDatabase(database);
  } finally {
    await closeDatabase(database);
  }
}

export async function startServer(
  config: ServerConfig
): Promise<RunningServer> {
  await runMigrations(config.DATABASE_URL);
  const logger = createLogger(config.LOG_LEVEL);
  const database = openDatabase(
    config.DATABASE_URL,
    config.DATABASE_TIMEOUT_MS
  );
  const services = buildServices(config, database);
  await services.maps.warmUpRouter().catch((error: unknown) => {
    logger.error({ error }, 'Router warm-up failed');
  });
  const api = buildApi(config, services, logger);
  const httpServer = await startHttpServer(api, config.HOST, config.PORT);
  const stopJobs = startJobs(config, database.kysely, logger);
  return {
    url: httpServer.url,
    stop: async () => {
      await Promise.all([httpServer.stop(), stopJobs()]);
      await closeDatabase(database);
    },
  };
}
