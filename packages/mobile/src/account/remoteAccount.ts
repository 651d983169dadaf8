// One account on the server: fetches its snapshot and sends its queued writes.
import type { ApiClient } from '../services/apiClient';
import { createHistoryService } from '../services/history';
import { createPlacesService } from '../services/places';
import { createProfileService } from '../services/profile';
import type { QueuedWrite, Snapshot } from './storedState';
import { applyWrite, upsertSavedPlace, upsertVisit } from './writeQueue';

export interface RemoteAccount {
  fetchSnapshot: () => Promise<Snapshot>;
  /** Resolves `snapshot` with the result that the server confirmed. */
  sendWrite: (snapshot: Snapshot, write: QueuedWrite) => Promise<Snapshot>;
}

export function createRemoteAccount(
  api: ApiClient,
  token: string
): RemoteAccount {
  const profileService = createProfileService(api, token);
  const placesService = createPlacesService(api, token);
  const historyService = createHistoryService(api, token);

  return {
    fetchSnapshot: async () => {
      const [profile, savedPlaces, history] = await Promise.all([
        profileService.fetchProfile(),
        placesService.fetchPlaces(),
        historyService.fetchHistory(),
      ]);
      return { profile, savedPlaces, history };
    },
    sendWrite: async (snapshot, write) => {
      switch (write.type) {
        case 'createPlace':
          return upsertSavedPlace(
            snapshot,
            await placesService.createPlace(write)
          );
        case 'renamePlace':
          return upsertSavedPlace(
            snapshot,
            await placesService.renamePlace(write.id, write.label)
          );
        case 'recordVisit':
          return upsertVisit(snapshot, await historyService.recordVisit(write));
        case 'updateSettings':
          return {
            ...snapshot,
            profile: await profileService.updateSettings(write.changes),
          };
        case 'deletePlace':
          await placesService.deletePlace(write.id);
          return applyWrite(snapshot, write);
        case 'deleteHistoryEntry':
          await historyService.deleteEntry(write.id, write.before);
          return applyWrite(snapshot, write);
        case 'clearHistory':
          await historyService.clearHistory(write.before);
          return applyWrite(snapshot, write);
      }
    },
  };
}
