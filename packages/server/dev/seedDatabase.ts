// Adds the test logins and the sample firmware to a database that has none.
import { ACCESS_PERIOD_MONTHS, addUtcMonths } from '@noonward/shared';
import { insertAccount } from '../src/services/accounts/credentials';
import type { Queryable } from '../src/services/db/tables';
import { FirmwareService } from '../src/services/wearables/firmware';
import { verifyFirmwareImage } from '../src/services/wearables/firmwareImage';
import { buildSampleFirmware } from './sampleFirmware';
import { EXPIRED_LOGIN, TRIAL_LOGIN } from './testLogins';

/** Does nothing if any account exists, so a real database never gains a known password. */
export async function seedTestLogins(db: Queryable): Promise<void> {
  const account = await db
    .selectFrom('accounts')
    .select('uid')
    .limit(1)
    .executeTakeFirst();
  if (account) return;
  const now = new Date();
  const beforeTrialPeriod = addUtcMonths(now, -(ACCESS_PERIOD_MONTHS + 1));
  await db.transaction().execute(async transaction => {
    await insertAccount(transaction, TRIAL_LOGIN, now);
    await insertAccount(transaction, EXPIRED_LOGIN, beforeTrialPeriod);
  });
}

export async function describeTestLogins(db: Queryable): Promise<string[]> {
  const logins = [
    { ...TRIAL_LOGIN, state: 'in its trial' },
    { ...EXPIRED_LOGIN, state: 'expired' },
  ];
  const accounts = await db
    .selectFrom('accounts')
    .select('email')
    .where('email', 'in', [TRIAL_LOGIN.email, EXPIRED_LOGIN.email])
    .execute();
  return logins
    .filter(login => accounts.some(({ email }) => email === login.email))
    .map(({ email, password, state }) => `${email} / ${password} (${state})`);
}

export async function seedFirmware(db: Queryable): Promise<void> {
  const firmware = new FirmwareService(db);
  const releases = await firmware.listReleases();
  if (releases.length > 0) return;
  await firmware.publishRelease(verifyFirmwareImage(buildSampleFirmware()));
}
