// Reads and writes the history tables. The rules are in the shared package.
import type { HistoryEntry } from '@noonward/shared';
import type { Queryable } from '../db/tables';

export async function selectEntries(
  db: Queryable,
  uid: string
): Promise<HistoryEntry[]> {
  const rows = await db
    .selectFrom('historyEntries')
    .selectAll()
    .where('uid', '=', uid)
    .orderBy('visitedAt', 'desc')
    .orderBy('id')
    .execute();
  return rows.map(row => ({ ...row, visitedAt: row.visitedAt.toISOString() }));
}

export async function upsertEntry(
  db: Queryable,
  entry: HistoryEntry
): Promise<void> {
  const { place, visitedAt, completed } = entry;
  await db
    .insertInto('historyEntries')
    .values(entry)
    .onConflict(conflict =>
      conflict
        .columns(['uid', 'id'])
        .doUpdateSet({ place, visitedAt, completed })
    )
    .execute();
}

export async function deleteEntries(
  db: Queryable,
  uid: string,
  entryIds: string[]
): Promise<void> {
  if (entryIds.length === 0) return;
  await db
    .deleteFrom('historyEntries')
    .where('uid', '=', uid)
    .where('id', 'in', entryIds)
    .execute();
}

/** Returns the id of the entry, live or deleted, that `visitId` was merged into. */
export async function findEntryId(
  db: Queryable,
  uid: string,
  visitId: string
): Promise<string | undefined> {
  const row = await db
    .selectFrom('historyVisitIds')
    .select('entryId')
    .where('uid', '=', uid)
    .where('id', '=', visitId)
    .executeTakeFirst();
  return row?.entryId;
}

export async function insertVisitId(
  db: Queryable,
  uid: string,
  visitId: string,
  entryId: string
): Promise<void> {
  await db
    .insertInto('historyVisitIds')
    .values({ uid, id: visitId, entryId })
    .execute();
}
