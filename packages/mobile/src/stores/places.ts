// Saved places and history, with unsent writes already applied.
import type { HistoryEntry, Place, SavedPlace } from '@noonward/shared';

export interface PlacesState {
  savedPlaces: SavedPlace[];
  history: HistoryEntry[];
  /** The last three destinations, for guests too. */
  recentPlaces: Place[];
  pendingWriteCount: number;
  /** The saved places and history entries that have an unsent write. */
  pendingIds: string[];
  /** False from sign-in until the server has first sent the lists. */
  hasFetchedLists: boolean;
  /** The phone was online, but its last attempt to sync got no answer, a 429 or a 5xx. */
  isSyncDelayed: boolean;
  /** Why writes were refused, until the user dismisses them. */
  refusalMessages: string[];
}

export const INITIAL_PLACES_STATE: PlacesState = {
  savedPlaces: [],
  history: [],
  recentPlaces: [],
  pendingWriteCount: 0,
  pendingIds: [],
  hasFetchedLists: false,
  isSyncDelayed: false,
  refusalMessages: [],
};
