// The account session and its synced lists, as the screens and the runtime see them.
import type { Place, Settings } from '@noonward/shared';

export interface AccountSession {
  /** Reads the token, cache and write queue. It does not wait for the network. */
  restoreState: () => Promise<void>;
  getToken: () => string | undefined;
  handleRejectedToken: (token: string) => void;
  /** Never rejects: on failure the cached profile stays. */
  refreshProfile: () => Promise<void>;
  /** Does nothing for a guest. */
  syncSettings: (changes: Partial<Settings>) => void;
}

export interface PlacesRepository {
  /** Adds or updates the history entry and the recent destinations. */
  recordDestination: (place: Place, completed: boolean) => void;
}
