// History. Every write is idempotent; docs/api.md lists the retry cases.
import {
  applyHistoryUpdate,
  mergeVisit,
  removeEntriesBefore,
  upsertHistoryEntry,
  type HistoryCreation,
  type HistoryEntry,
  type HistoryUpdate,
} from '@noonward/shared';
import { runWithAccountLock } from '../accounts/accountLock';
import type { Queryable } from '../db/tables';
import { createRefusal } from '../httpError';
import {
  deleteEntries,
  findEntryId,
  insertVisitId,
  selectEntries,
  upsertEntry,
} from './historyQueries';

function getRemovedIds(
  entries: HistoryEntry[],
  remaining: HistoryEntry[]
): string[] {
  const remainingIds = new Set(remaining.map(({ id }) => id));
  return entries.map(({ id }) => id).filter(id => !remainingIds.has(id));
}

export class HistoryService {
  constructor(private readonly db: Queryable) {}

  listEntries(uid: string): Promise<HistoryEntry[]> {
    return selectEntries(this.db, uid);
  }

  recordVisit(uid: string, visit: HistoryCreation): Promise<HistoryEntry> {
    return runWithAccountLock(this.db, uid, async transaction => {
      const entries = await selectEntries(transaction, uid);
      const entryId = await findEntryId(transaction, uid, visit.id);
      if (entryId && !entries.some(({ id }) => id === entryId)) {
        throw createRefusal('already_deleted');
      }

      const id = entryId ?? visit.id;
      const entry = mergeVisit(entries, { ...visit, id, uid }, new Date());
      await upsertEntry(transaction, entry);
      if (!entryId) await insertVisitId(transaction, uid, visit.id, entry.id);

      const remaining = upsertHistoryEntry(entries, entry);
      const removedIds = getRemovedIds([...entries, entry], remaining);
      await deleteEntries(transaction, uid, removedIds);
      return entry;
    });
  }

  updateEntry(
    uid: string,
    visitId: string,
    update: HistoryUpdate
  ): Promise<HistoryEntry> {
    return runWithAccountLock(this.db, uid, async transaction => {
      const entries = await selectEntries(transaction, uid);
      const entryId = await findEntryId(transaction, uid, visitId);
      const existing = entries.find(({ id }) => id === entryId);
      if (!existing) throw createRefusal('history_entry_not_found');
      const entry = applyHistoryUpdate(existing, update, new Date());
      await upsertEntry(transaction, entry);
      return entry;
    });
  }

  deleteEntry(
    uid: string,
    visitId: string,
    before: string | undefined
  ): Promise<void> {
    return runWithAccountLock(this.db, uid, async transaction => {
      const entryId = await findEntryId(transaction, uid, visitId);
      // The delete overtook its create, which this tombstone will refuse.
      if (!entryId) return insertVisitId(transaction, uid, visitId, visitId);

      const entries = await selectEntries(transaction, uid);
      const remaining = removeEntriesBefore(
        entries,
        before,
        ({ id }) => id === entryId
      );
      await deleteEntries(transaction, uid, getRemovedIds(entries, remaining));
    });
  }

  clearEntries(uid: string, before: string | undefined): Promise<void> {
    return runWithAccountLock(this.db, uid, async transaction => {
      const entries = await selectEntries(transaction, uid);
      const remaining = removeEntriesBefore(entries, before);
      await deleteEntries(transaction, uid, getRemovedIds(entries, remaining));
    });
  }
}
