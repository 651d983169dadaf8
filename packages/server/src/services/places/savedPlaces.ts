// My Places. Every write is idempotent; docs/api.md lists the retry cases.
import {
  MAX_SAVED_PLACE_COUNT,
  resolveLabel,
  type SavedPlace,
  type SavedPlaceCreation,
} from '@noonward/shared';
import { runWithAccountLock } from '../accounts/accountLock';
import type { Queryable, Row } from '../db/tables';
import { createRefusal } from '../httpError';

function convertRow(row: Row<'savedPlaces'>): SavedPlace {
  return { ...row, createdAt: row.createdAt.toISOString() };
}

function selectLabels(
  db: Queryable,
  uid: string
): Promise<{ id: string; label: string }[]> {
  return db
    .selectFrom('savedPlaces')
    .select(['id', 'label'])
    .where('uid', '=', uid)
    .execute();
}

async function insertPlace(
  db: Queryable,
  uid: string,
  creation: SavedPlaceCreation
): Promise<Row<'savedPlaces'>> {
  const tombstone = await db
    .selectFrom('deletedPlaceIds')
    .select('id')
    .where('uid', '=', uid)
    .where('id', '=', creation.id)
    .executeTakeFirst();
  if (tombstone) throw createRefusal('already_deleted');

  const labels = await selectLabels(db, uid);
  if (labels.length >= MAX_SAVED_PLACE_COUNT) {
    throw createRefusal('too_many_places');
  }
  const label = resolveLabel(labels, creation);
  return db
    .insertInto('savedPlaces')
    .values({ ...creation, uid, label, createdAt: new Date() })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export class SavedPlaceService {
  constructor(private readonly db: Queryable) {}

  async listPlaces(uid: string): Promise<SavedPlace[]> {
    const rows = await this.db
      .selectFrom('savedPlaces')
      .selectAll()
      .where('uid', '=', uid)
      .orderBy('createdAt')
      .orderBy('id')
      .execute();
    return rows.map(convertRow);
  }

  createPlace(uid: string, creation: SavedPlaceCreation): Promise<SavedPlace> {
    return runWithAccountLock(this.db, uid, async transaction => {
      const existing = await transaction
        .selectFrom('savedPlaces')
        .selectAll()
        .where('uid', '=', uid)
        .where('id', '=', creation.id)
        .executeTakeFirst();
      return convertRow(
        existing ?? (await insertPlace(transaction, uid, creation))
      );
    });
  }

  renamePlace(uid: string, id: string, label: string): Promise<SavedPlace> {
    return runWithAccountLock(this.db, uid, async transaction => {
      const labels = await selectLabels(transaction, uid);
      const row = await transaction
        .updateTable('savedPlaces')
        .set({ label: resolveLabel(labels, { id, label }) })
        .where('uid', '=', uid)
        .where('id', '=', id)
        .returningAll()
        .executeTakeFirstOrThrow(() => createRefusal('place_not_found'));
      return convertRow(row);
    });
  }

  deletePlace(uid: string, id: string): Promise<void> {
    return runWithAccountLock(this.db, uid, async transaction => {
      await transaction
        .deleteFrom('savedPlaces')
        .where('uid', '=', uid)
        .where('id', '=', id)
        .execute();
      await transaction
        .insertInto('deletedPlaceIds')
        .values({ uid, id })
        .onConflict(conflict => conflict.doNothing())
        .execute();
    });
  }
}
