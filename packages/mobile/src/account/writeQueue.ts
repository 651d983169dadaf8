// What a queued write does to the account's data. Pure.
import {
  removeEntriesBefore,
  resolveLabel,
  upsertHistoryEntry,
  type HistoryEntry,
  type SavedPlace,
} from '@noonward/shared';
import type { QueuedWrite, Snapshot } from './storedState';

/** Appends `write`. Consecutive settings changes become one write. */
export function appendWrite(
  queue: QueuedWrite[],
  write: QueuedWrite
): QueuedWrite[] {
  const lastWrite = queue.at(-1);
  if (write.type !== 'updateSettings' || lastWrite?.type !== 'updateSettings') {
    return [...queue, write];
  }
  const changes = { ...lastWrite.changes, ...write.changes };
  return [...queue.slice(0, -1), { ...write, changes }];
}

/** Adds `savedPlace`, or replaces the row with its id. */
export function upsertSavedPlace(
  snapshot: Snapshot,
  savedPlace: SavedPlace
): Snapshot {
  const savedPlaces = snapshot.savedPlaces.some(
    ({ id }) => id === savedPlace.id
  )
    ? snapshot.savedPlaces.map(row =>
        row.id === savedPlace.id ? savedPlace : row
      )
    : [...snapshot.savedPlaces, savedPlace];
  return { ...snapshot, savedPlaces };
}

/** Makes `entry` the one history entry of its place, whatever id that had. */
export function upsertVisit(snapshot: Snapshot, entry: HistoryEntry): Snapshot {
  const otherEntries = snapshot.history.filter(
    ({ place }) => place.providerId !== entry.place.providerId
  );
  return { ...snapshot, history: upsertHistoryEntry(otherEntries, entry) };
}

/** Predicts the account's data once the server has accepted `write`. */
export function applyWrite(snapshot: Snapshot, write: QueuedWrite): Snapshot {
  const { profile, savedPlaces, history } = snapshot;
  switch (write.type) {
    case 'createPlace': {
      const { id, place, createdAt } = write;
      const label = resolveLabel(savedPlaces, write);
      return upsertSavedPlace(snapshot, {
        id,
        uid: profile.uid,
        label,
        place,
        createdAt,
      });
    }
    case 'renamePlace': {
      const savedPlace = savedPlaces.find(({ id }) => id === write.id);
      if (!savedPlace) return snapshot;
      const label = resolveLabel(savedPlaces, write);
      return upsertSavedPlace(snapshot, { ...savedPlace, label });
    }
    case 'deletePlace':
      return {
        ...snapshot,
        savedPlaces: savedPlaces.filter(({ id }) => id !== write.id),
      };
    case 'recordVisit': {
      // The entry takes the visit's id, which the server will know even if
      // another phone has deleted the place's earlier entry.
      const { id, place, visitedAt, completed } = write;
      return upsertVisit(snapshot, {
        id,
        uid: profile.uid,
        place,
        visitedAt,
        completed,
      });
    }
    case 'deleteHistoryEntry':
      return {
        ...snapshot,
        history: removeEntriesBefore(
          history,
          write.before,
          ({ place }) => place.providerId === write.place.providerId
        ),
      };
    case 'clearHistory':
      return {
        ...snapshot,
        history: removeEntriesBefore(history, write.before),
      };
    case 'updateSettings': {
      const settings = { ...profile.settings, ...write.changes };
      return { ...snapshot, profile: { ...profile, settings } };
    }
  }
}

/** Completes the sentence "Could not ...". */
export function describeWrite(write: QueuedWrite): string {
  switch (write.type) {
    case 'createPlace':
      return `save ${write.label}`;
    case 'renamePlace':
      return `rename a place to ${write.label}`;
    case 'deletePlace':
      return `delete ${write.label}`;
    case 'recordVisit':
      return `add ${write.place.name} to your history`;
    case 'deleteHistoryEntry':
      return `delete ${write.place.name} from your history`;
    case 'clearHistory':
      return 'clear your history';
    case 'updateSettings':
      return 'change your settings';
  }
}
