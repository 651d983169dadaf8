// Builds the services that the routes call.
import { pingDatabase, type Database } from './db/connection';

export interface Services {
  checkHealth: () => Promise<void>;
}

export function buildServices(database: Database): Services {
  return { checkHealth: () => pingDatabase(database) };
}
