// Turns the user's edits of My Places and History into queued writes.
import {
  getHistoryTimestamp,
  labelSchema,
  MAX_LABEL_LENGTH,
  placeSchema,
  resolveLabel,
  type Place,
} from '@noonward/shared';
import type { Devices } from '../devices';
import type { Stores } from '../stores';
import { selectRecentPlaces } from './accountView';
import type { LocalStore } from './localStore';
import type { QueuedWrite } from './storedState';
import type { PlacesRepository } from './types';

interface PlacesDependencies {
  devices: Pick<Devices, 'clock' | 'random'>;
  stores: Pick<Stores, 'account' | 'places'>;
  local: LocalStore;
  enqueueWrite: (write: QueuedWrite, confirmation?: string) => void;
  getCurrentPlace: () => Promise<Place | null>;
}

function getDefaultLabel({ name }: Place): string {
  return [...name.trim()].slice(0, MAX_LABEL_LENGTH).join('').trimEnd();
}

export function createPlacesRepository({
  devices: { clock, random },
  stores,
  local,
  enqueueWrite,
  getCurrentPlace,
}: PlacesDependencies): PlacesRepository {
  function getServerTime(): Date {
    return new Date(
      clock.getTimeMs() + (local.getState().cache?.clockOffsetMs ?? 0)
    );
  }

  function createHistoryTimestamp(): string {
    return getHistoryTimestamp(
      stores.places.getState().history,
      getServerTime()
    );
  }

  function predictLabel(id: string, label: string): string {
    return resolveLabel(stores.places.getState().savedPlaces, { id, label });
  }

  function updateGuestRecentPlaces(update: (places: Place[]) => Place[]): void {
    void local.updateState({
      guestRecentPlaces: update(local.getState().guestRecentPlaces),
    });
  }

  function savePlace(place: Place): void {
    const id = random.createUuid();
    const label = getDefaultLabel(place);
    const createdAt = getServerTime().toISOString();
    enqueueWrite(
      {
        type: 'createPlace',
        id,
        label,
        place: placeSchema.parse(place),
        createdAt,
      },
      `Saved ${predictLabel(id, label)} in My Places.`
    );
  }

  return {
    savePlace,
    saveCurrentPosition: async () => {
      const uid = stores.account.getState().profile?.uid;
      const place = await getCurrentPlace();
      if (place && uid === stores.account.getState().profile?.uid)
        savePlace(place);
    },
    renamePlace: (id, text) => {
      const label = labelSchema.parse(text);
      enqueueWrite(
        { type: 'renamePlace', id, label },
        `Renamed to ${predictLabel(id, label)}.`
      );
    },
    deletePlace: ({ id, label }) =>
      enqueueWrite({ type: 'deletePlace', id, label }, `Deleted ${label}.`),
    recordDestination: (destination, completed) => {
      const place = placeSchema.parse(destination);
      if (!local.getState().cache) {
        updateGuestRecentPlaces(places =>
          selectRecentPlaces([place, ...places])
        );
        return;
      }
      const visitedAt = createHistoryTimestamp();
      enqueueWrite({
        type: 'recordVisit',
        id: random.createUuid(),
        place,
        completed,
        visitedAt,
      });
    },
    deleteHistoryEntry: ({ id, place }) => {
      updateGuestRecentPlaces(places =>
        places.filter(({ providerId }) => providerId !== place.providerId)
      );
      enqueueWrite(
        {
          type: 'deleteHistoryEntry',
          id,
          place,
          before: createHistoryTimestamp(),
        },
        `Deleted ${place.name} from your history.`
      );
    },
    clearHistory: () => {
      updateGuestRecentPlaces(() => []);
      enqueueWrite(
        { type: 'clearHistory', before: createHistoryTimestamp() },
        'History cleared.'
      );
    },
    dismissRefusals: () => stores.places.setState({ refusalMessages: [] }),
  };
}
