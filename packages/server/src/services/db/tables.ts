// Row types of the migrated tables. Each map import creates its own tables.
import type {
  DiagnosticEvent,
  FirmwareRelease,
  Place,
  Settings,
  WearableSettings,
} from '@noonward/shared';
import type { ColumnType, Generated, Kysely, Selectable } from 'kysely';

interface AccountsTable {
  uid: Generated<string>;
  email: string;
  passwordHash: string;
  createdAt: Date;
  trialEndsAt: Date;
  deviceAccessEndsAt: Date | null;
  settings: Settings;
}

interface SessionsTable {
  tokenHash: string;
  uid: string;
  lastUsedAt: Date;
}

interface ResetCodesTable {
  uid: string;
  codeHash: string;
  expiresAt: Date;
  attemptCount: number;
}

interface ResetRequestsTable {
  email: string;
  requestId: string;
  requestedAt: Date;
  nextAttemptAt: Date;
  attemptCount: number;
}

interface RateLimitsTable {
  key: string;
  points: number;
  /** Milliseconds since the epoch. */
  expire: number | null;
}

interface RecordKey {
  uid: string;
  id: string;
}

interface SavedPlacesTable extends RecordKey {
  label: string;
  place: Place;
  createdAt: Date;
}

interface HistoryEntriesTable extends RecordKey {
  place: Place;
  visitedAt: ColumnType<Date, string, string>;
  completed: boolean;
}

interface WearablesTable extends WearableSettings {
  serial: string;
  uid: string;
  registeredAt: Date;
  firmware: string;
  battery: number | null;
}

interface DiagnosticReportsTable {
  installId: string;
  appVersion: string | null;
  osVersion: string | null;
  events: DiagnosticEvent[];
  receivedOn: Date;
}

/** Names are in camel case here and in snake case in PostgreSQL. */
export interface Tables {
  accounts: AccountsTable;
  sessions: SessionsTable;
  resetCodes: ResetCodesTable;
  resetRequests: ResetRequestsTable;
  rateLimits: RateLimitsTable;
  savedPlaces: SavedPlacesTable;
  deletedPlaceIds: RecordKey;
  historyEntries: HistoryEntriesTable;
  historyVisitIds: RecordKey & { entryId: string };
  warranties: { serial: string; warrantyEndsAt: Date };
  wearables: WearablesTable;
  firmwareReleases: FirmwareRelease & { image: Buffer };
  diagnosticReports: DiagnosticReportsTable;
}

export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;

/** The pooled query builder, or a transaction. */
export type Queryable = Kysely<Tables>;
