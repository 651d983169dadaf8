// The in-memory backend's /places and /history routes.
import {
  applyHistoryUpdate,
  historyCreationSchema,
  historyDeletionSchema,
  historyUpdateSchema,
  MAX_SAVED_PLACE_COUNT,
  mergeVisit,
  recordIdSchema,
  removeEntriesBefore,
  resolveLabel,
  savedPlaceCreationSchema,
  savedPlaceUpdateSchema,
  upsertHistoryEntry,
} from '@noonward/shared';
import { createRefusal, validateInput } from './refusals';
import type { BackendRoute } from './types';

function createPlace({ account, body, now }) {
  const creation = validateInput(savedPlaceCreationSchema, body);
  const existing = account.savedPlaces.find(({ id }) => id === creation.id);
  if (existing) return existing;
  if (account.deletedPlaceIds.has(creation.id))
    throw createRefusal('already_deleted');
  if (account.savedPlaces.length >= MAX_SAVED_PLACE_COUNT)
    throw createRefusal('too_many_places');
  const savedPlace = {
    ...creation,
    uid: account.uid,
    label: resolveLabel(account.savedPlaces, creation),
    createdAt: now.toISOString(),
  };
  account.savedPlaces.push(savedPlace);
  return savedPlace;
}

function renamePlace({ account, body, parameter }) {
  const id = validateInput(recordIdSchema, parameter);
  const { label } = validateInput(savedPlaceUpdateSchema, body);
  const savedPlace = account.savedPlaces.find(row => row.id === id);
  if (!savedPlace) throw createRefusal('place_not_found');
  savedPlace.label = resolveLabel(account.savedPlaces, { id, label });
  return savedPlace;
}

function deletePlace({ account, parameter }) {
  const id = validateInput(recordIdSchema, parameter);
  account.savedPlaces = account.savedPlaces.filter(row => row.id !== id);
  account.deletedPlaceIds.add(id);
}

function findHistoryEntry(account, idOrAlias) {
  const entryId = account.historyEntryIds.get(idOrAlias);
  return account.history.find(({ id }) => id === entryId);
}

function recordVisit({ account, body, now }) {
  const visit = validateInput(historyCreationSchema, body);
  const retried = findHistoryEntry(account, visit.id);
  if (!retried && account.historyEntryIds.has(visit.id))
    throw createRefusal('already_deleted');
  const entry = mergeVisit(
    account.history,
    { ...visit, id: retried?.id ?? visit.id, uid: account.uid },
    now
  );
  account.historyEntryIds.set(visit.id, entry.id);
  account.history = upsertHistoryEntry(account.history, entry);
  return entry;
}

function updateHistoryEntry({ account, body, parameter, now }) {
  const id = validateInput(recordIdSchema, parameter);
  const update = validateInput(historyUpdateSchema, body);
  const existing = findHistoryEntry(account, id);
  if (!existing) throw createRefusal('history_entry_not_found');
  const entry = applyHistoryUpdate(existing, update, now);
  account.history = upsertHistoryEntry(account.history, entry);
  return entry;
}

function deleteHistoryEntry({ account, parameter, query }) {
  const id = validateInput(recordIdSchema, parameter);
  const { before } = validateInput(historyDeletionSchema, query);
  const entry = findHistoryEntry(account, id);
  account.history = removeEntriesBefore(
    account.history,
    before,
    row => row === entry
  );
  account.historyEntryIds.set(id, entry?.id ?? id);
}

function clearHistory({ account, query }) {
  const { before } = validateInput(historyDeletionSchema, query);
  account.history = removeEntriesBefore(account.history, before);
}

export const PLACE_ROUTES: BackendRoute[] = [
  ['GET', '/places', 200, ({ account }) => account.savedPlaces],
  ['POST', '/places', 201, createPlace],
  ['PUT', '/places/:parameter', 200, renamePlace],
  ['DELETE', '/places/:parameter', 204, deletePlace],
  ['GET', '/history', 200, ({ account }) => account.history],
  ['POST', '/history', 201, recordVisit],
  ['DELETE', '/history', 204, clearHistory],
  ['PUT', '/history/:parameter', 200, updateHistoryEntry],
  ['DELETE', '/history/:parameter', 204, deleteHistoryEntry],
];
