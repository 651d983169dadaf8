// Saved places and history, with unsent writes already applied.
import type { HistoryEntry, Place, SavedPlace } from '@noonward/shared';

export interface PlacesState {
  savedPlaces: SavedPlace[];
  history: HistoryEntry[];
  /** The last three destinations, for guests too. */
  recentPlaces: Place[];
  pendingWriteCount: number;
}

export const INITIAL_PLACES_STATE: PlacesState = {
  savedPlaces: [],
  history: [],
  recentPlaces: [],
  pendingWriteCount: 0,
};
