// The account session and its synced lists, as the screens and the runtime see them.
import type {
  Credentials,
  HistoryEntry,
  Place,
  ResetConfirmation,
  SavedPlace,
  Settings,
} from '@noonward/shared';

/** Each action speaks its success, and rejects with an error for `describeError`. */
export interface AuthActions {
  signUp: (credentials: Credentials) => Promise<void>;
  signIn: (credentials: Credentials) => Promise<void>;
  requestResetCode: (email: string) => Promise<void>;
  resetPassword: (confirmation: ResetConfirmation) => Promise<void>;
  /** Removes the account from the phone, unsent writes included. Works offline. */
  signOut: () => Promise<void>;
  deleteAccount: () => Promise<void>;
  /** After a 401: asks for a sign-in, and keeps the cache and the queue. */
  handleRejectedToken: (token: string) => void;
}

export interface AccountSession extends AuthActions {
  /** Reads the token, cache and write queue. It does not wait for the network. */
  restoreState: () => Promise<void>;
  getToken: () => string | undefined;
  /** Sends the queue, then fetches the profile and both lists. Never rejects. */
  refreshProfile: () => Promise<void>;
  /** Does nothing for a guest. */
  syncSettings: (changes: Partial<Settings>) => void;
}

/** An edit shows at once, and is confirmed aloud once it is stored on the phone. */
export interface PlacesRepository {
  savePlace: (place: Place) => void;
  /** "Save where I am". Never rejects: it speaks the reason for a failure. */
  saveCurrentPosition: () => Promise<void>;
  renamePlace: (id: string, label: string) => void;
  deletePlace: (savedPlace: SavedPlace) => void;
  /** Adds or updates the history entry and the recent destinations, silently. */
  recordDestination: (place: Place, completed: boolean) => void;
  deleteHistoryEntry: (entry: HistoryEntry) => void;
  clearHistory: () => void;
  dismissRefusals: () => void;
}
