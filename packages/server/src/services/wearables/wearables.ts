// Links wearables to accounts, and starts the warranty and the access period.
import {
  ACCESS_PERIOD_MONTHS,
  addUtcMonths,
  DEFAULT_WEARABLE_SETTINGS,
  type Wearable,
  type WearableRegistration,
  type WearableUpdate,
} from '@noonward/shared';
import { runWithAccountLock } from '../accounts/accountLock';
import type { Queryable } from '../db/tables';
import { createRefusal } from '../httpError';
import { isValidProof } from './proof';

async function selectWearables(
  db: Queryable,
  uid: string
): Promise<Wearable[]> {
  const rows = await db
    .selectFrom('wearables')
    .innerJoin('warranties', 'warranties.serial', 'wearables.serial')
    .selectAll('wearables')
    .select('warrantyEndsAt')
    .where('uid', '=', uid)
    .orderBy('registeredAt')
    .execute();
  return rows.map(row => ({
    ...row,
    registeredAt: row.registeredAt.toISOString(),
    warrantyEndsAt: row.warrantyEndsAt.toISOString(),
  }));
}

async function getWearable(
  db: Queryable,
  uid: string,
  serial: string
): Promise<Wearable> {
  const wearables = await selectWearables(db, uid);
  const wearable = wearables.find(candidate => candidate.serial === serial);
  if (!wearable) throw createRefusal('wearable_not_found');
  return wearable;
}

async function linkWearable(
  db: Queryable,
  uid: string,
  { serial, firmware }: WearableRegistration,
  registeredAt: Date
): Promise<void> {
  await db
    .insertInto('wearables')
    .values({
      ...DEFAULT_WEARABLE_SETTINGS,
      serial,
      uid,
      firmware,
      registeredAt,
    })
    .onConflict(conflict =>
      conflict
        .column('serial')
        .doUpdateSet({ firmware })
        .where('wearables.uid', '=', uid)
    )
    .returning('serial')
    .executeTakeFirstOrThrow(() => createRefusal('wearable_linked'));
}

export class WearableService {
  constructor(
    private readonly db: Queryable,
    private readonly factorySecret: string,
    private readonly warrantyMonths: number
  ) {}

  listWearables(uid: string): Promise<Wearable[]> {
    return selectWearables(this.db, uid);
  }

  /** Sets the serial's warranty end and the account's access end only if unset. */
  async registerWearable(
    uid: string,
    registration: WearableRegistration
  ): Promise<Wearable> {
    const { serial, proof } = registration;
    if (!isValidProof(proof, serial, this.factorySecret)) {
      throw createRefusal('invalid_proof');
    }
    return runWithAccountLock(this.db, uid, async transaction => {
      const now = new Date();
      const warrantyEndsAt = addUtcMonths(now, this.warrantyMonths);
      await transaction
        .insertInto('warranties')
        .values({ serial, warrantyEndsAt })
        .onConflict(conflict => conflict.doNothing())
        .execute();
      await linkWearable(transaction, uid, registration, now);
      await transaction
        .updateTable('accounts')
        .set({ deviceAccessEndsAt: addUtcMonths(now, ACCESS_PERIOD_MONTHS) })
        .where('uid', '=', uid)
        .where('deviceAccessEndsAt', 'is', null)
        .execute();
      return getWearable(transaction, uid, serial);
    });
  }

  async updateWearable(
    uid: string,
    serial: string,
    update: WearableUpdate
  ): Promise<Wearable> {
    if (Object.keys(update).length > 0) {
      await this.db
        .updateTable('wearables')
        .set(update)
        .where('uid', '=', uid)
        .where('serial', '=', serial)
        .execute();
    }
    return getWearable(this.db, uid, serial);
  }

  async unlinkWearable(uid: string, serial: string): Promise<void> {
    await this.db
      .deleteFrom('wearables')
      .where('uid', '=', uid)
      .where('serial', '=', serial)
      .execute();
  }
}
