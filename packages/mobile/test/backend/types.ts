// The data and route shapes of the in-memory backend.
import type {
  DiagnosticsReport,
  HistoryEntry,
  SavedPlace,
  Settings,
  Wearable,
} from '@noonward/shared';
import type { MapsService } from '../../src/services/maps';
import type { ApiRequest } from '../../src/services/transport';

export interface AccountRecord {
  uid: string;
  email: string;
  password: string;
  createdAt: Date;
  trialEndsAt: Date;
  deviceAccessEndsAt: Date | null;
  settings: Settings;
  tokens: Set<string>;
  resetCode: { code: string; expiresAtMs: number; attemptCount: number } | null;
  savedPlaces: SavedPlace[];
  deletedPlaceIds: Set<string>;
  history: HistoryEntry[];
  /** Maps every id that was ever used to its entry's id, even after deletion. */
  historyEntryIds: Map<string, string>;
  wearables: Wearable[];
}

export interface BackendData {
  /** Keyed by normalized email. */
  accounts: Map<string, AccountRecord>;
  /** Keyed by serial. */
  warrantyEnds: Map<string, Date>;
  /** Keyed by version. */
  firmwareImages: Map<string, Uint8Array>;
  diagnosticsReports: DiagnosticsReport[];
}

interface RequestContext {
  data: BackendData;
  maps: MapsService;
  now: Date;
  body: unknown;
  /** The value of the path's `:parameter` segment. */
  parameter: string;
  query: Record<string, string>;
  token: string;
  /** Set on the routes that require a token. */
  account: AccountRecord;
}

export type BackendRoute = [
  method: ApiRequest['method'],
  path: string,
  successStatus: number,
  handleRequest: (context: RequestContext) => unknown,
];
