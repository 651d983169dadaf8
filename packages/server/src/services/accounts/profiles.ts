// A signed-in account's profile: its entitlement, its settings and its deletion.
import {
  getAccessEnd,
  isEntitled,
  type Settings,
  type UserProfile,
} from '@noonward/shared';
import { sql } from 'kysely';
import type { Queryable, Row } from '../db/tables';
import { createRefusal } from '../httpError';
import { clearEmailCounters } from './attemptLimits';

export function buildProfile(account: Row<'accounts'>): UserProfile {
  return {
    uid: account.uid,
    email: account.email,
    createdAt: account.createdAt.toISOString(),
    trialEndsAt: account.trialEndsAt.toISOString(),
    deviceAccessEndsAt: account.deviceAccessEndsAt?.toISOString() ?? null,
    settings: account.settings,
    entitled: isEntitled(account, new Date()),
    accessEndsAt: getAccessEnd(account).toISOString(),
  };
}

export class ProfileService {
  constructor(private readonly db: Queryable) {}

  /** Merges in the database, so concurrent changes to different settings both apply. */
  async updateSettings(
    uid: string,
    changes: Partial<Settings>
  ): Promise<UserProfile> {
    const account = await this.db
      .updateTable('accounts')
      .set({ settings: sql`settings || ${changes}` })
      .where('uid', '=', uid)
      .returningAll()
      .executeTakeFirstOrThrow(() => createRefusal('not_signed_in'));
    return buildProfile(account);
  }

  async deleteAccount({ uid, email }: UserProfile): Promise<void> {
    await this.db.transaction().execute(async transaction => {
      // Foreign keys cascade to every table that is not keyed by the email.
      await transaction.deleteFrom('accounts').where('uid', '=', uid).execute();
      await transaction
        .deleteFrom('resetRequests')
        .where('email', '=', email)
        .execute();
      await clearEmailCounters(transaction, email);
    });
  }
}
