// Limits on sign-in and reset attempts, counted in PostgreSQL so that they hold
// across server processes. Keys contain only hashes of emails and addresses.
import { secondsInHour, secondsInMinute } from 'date-fns/constants';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database } from '../db/connection';
import type { Queryable } from '../db/tables';
import { HttpError } from '../httpError';
import { computeSha256 } from '../sha256';

const FAILURE_WINDOW_S = 15 * secondsInMinute;

export const ATTEMPT_LIMITS = {
  // Lower than signInsPerEmail, so that one address cannot lock the owner out.
  signInsPerEmailAndAddress: { points: 10, duration: FAILURE_WINDOW_S },
  signInsPerEmail: { points: 30, duration: FAILURE_WINDOW_S },
  failuresPerAddress: { points: 100, duration: FAILURE_WINDOW_S },
  resetsPerEmail: { points: 5, duration: secondsInHour },
  resetsPerAddress: { points: 50, duration: secondsInHour },
};

/** A limit's name, then the values that it counts by. An email comes first. */
type Counter = [name: keyof typeof ATTEMPT_LIMITS, ...subjects: string[]];

function getKey([name, ...subjects]: Counter): string {
  return [...subjects.map(computeSha256), name].join(':');
}

function createLimitError({ msBeforeNext }: RateLimiterRes): HttpError {
  const retryAfterS = Math.max(1, Math.ceil(msBeforeNext / 1000));
  const minuteCount = Math.ceil(retryAfterS / secondsInMinute);
  const delay = minuteCount === 1 ? 'a minute' : `${minuteCount} minutes`;
  return new HttpError(
    429,
    'rate_limited',
    `Too many attempts. Try again in ${delay}.`,
    retryAfterS
  );
}

export async function clearEmailCounters(
  db: Queryable,
  email: string
): Promise<void> {
  await db
    .deleteFrom('rateLimits')
    .where('key', 'like', `${computeSha256(email)}:%`)
    .execute();
}

export class AttemptLimiter {
  constructor(private readonly pool: Database['pool']) {}

  /** Increments `counters` in order. Throws a 429 at the first one over its limit. */
  async countAttempt(counters: Counter[]): Promise<void> {
    try {
      for (const counter of counters) {
        await this.createStore(counter).consume(getKey(counter));
      }
    } catch (error) {
      throw error instanceof RateLimiterRes ? createLimitError(error) : error;
    }
  }

  /**
   * Counts `attempt` only if it throws. It is counted first and refunded on
   * success, so that concurrent guesses cannot exceed a limit.
   */
  async countFailure<Result>(
    counters: Counter[],
    attempt: () => Promise<Result>
  ): Promise<Result> {
    await this.countAttempt(counters);
    const result = await attempt();
    for (const counter of counters) {
      await this.createStore(counter).reward(getKey(counter));
    }
    return result;
  }

  private createStore([name]: Counter): RateLimiterPostgres {
    return new RateLimiterPostgres({
      ...ATTEMPT_LIMITS[name],
      storeClient: this.pool,
      tableName: 'rate_limits',
      keyPrefix: '',
      // A migration creates the table, and the purge job clears it.
      tableCreated: true,
      clearExpiredByTimeout: false,
    });
  }
}
