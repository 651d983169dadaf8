// Builds the services that the routes call.
import type { ServerConfig } from '../config/environment';
import { AttemptLimiter } from './accounts/attemptLimits';
import { CredentialService } from './accounts/credentials';
import { PasswordResetService } from './accounts/passwordReset';
import { ProfileService } from './accounts/profiles';
import { HashingQueue } from './accounts/secretHashing';
import { SessionService } from './accounts/sessions';
import { pingDatabase, type Database } from './db/connection';
import { DiagnosticsService } from './diagnostics/diagnostics';
import { createMapsService, type MapsService } from './maps';
import { HistoryService } from './places/history';
import { SavedPlaceService } from './places/savedPlaces';
import { FirmwareService } from './wearables/firmware';
import { WearableService } from './wearables/wearables';

export interface Services {
  checkHealth: () => Promise<void>;
  maps: MapsService;
  sessions: SessionService;
  credentials: CredentialService;
  passwordReset: PasswordResetService;
  profiles: ProfileService;
  savedPlaces: SavedPlaceService;
  history: HistoryService;
  wearables: WearableService;
  firmware: FirmwareService;
  diagnostics: DiagnosticsService;
}

export function buildServices(
  config: ServerConfig,
  database: Database
): Services {
  const db = database.kysely;
  const sessions = new SessionService(db);
  const limiter = new AttemptLimiter(database.pool);
  const hashingQueue = new HashingQueue();
  return {
    checkHealth: () => pingDatabase(database),
    maps: createMapsService(database),
    sessions,
    credentials: new CredentialService(db, sessions, limiter, hashingQueue),
    passwordReset: new PasswordResetService(db, limiter, hashingQueue),
    profiles: new ProfileService(db),
    savedPlaces: new SavedPlaceService(db),
    history: new HistoryService(db),
    wearables: new WearableService(
      db,
      config.WEARABLE_SECRET,
      config.WARRANTY_MONTHS
    ),
    firmware: new FirmwareService(db),
    diagnostics: new DiagnosticsService(db),
  };
}
