// Migrates the database and listens. The production and dev entry points both call this.
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buildApi } from './app';
import type { ServerConfig } from './config/env';
import { buildServices } from './services';
import { closeDatabase, connectDatabase } from './services/db/connection';
import { migrateDatabase } from './services/db/migrate';

export interface RunningServer {
  url: string;
  stop: () => Promise<void>;
}

export async function startServer(
  config: ServerConfig
): Promise<RunningServer> {
  const database = await connectDatabase(config.DATABASE_URL);
  await migrateDatabase(database);
  const server = buildApi(config, buildServices(database)).listen(
    config.PORT,
    config.HOST
  );
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return {
    url: `http://${config.HOST}:${port}`,
    stop: async () => {
      await once(server.close(), 'close');
      await closeDatabase(database);
    },
  };
}
