// argon2id for passwords and reset codes, and the queue that bounds its cost.
import argon2 from 'argon2';
import pLimit from 'p-limit';
import { createRefusal } from '../httpError';

// OWASP's recommended parameters: 19 MiB, two passes, one lane.
const ARGON2_OPTIONS = {
  type: argon2.argon2id,
  memoryCost: 19 * 1024,
  timeCost: 2,
  parallelism: 1,
} as const;

// argon2 runs on libuv's four threads. New database connections need them too,
// for DNS and SCRAM, so hashing must never occupy all four.
const MAX_CONCURRENT_TASK_COUNT = 3;
const MAX_QUEUE_WAIT_MS = 15_000;

// Keyboards differ in whether they send composed or decomposed accents.
function normalizeSecret(secret: string): string {
  return secret.normalize('NFKC');
}

export function hashSecret(secret: string): Promise<string> {
  return argon2.hash(normalizeSecret(secret), ARGON2_OPTIONS);
}

/** Takes the same time when `hash` is undefined, to hide which accounts exist. */
export async function verifySecret(
  hash: string | undefined,
  secret: string
): Promise<boolean> {
  if (hash) return argon2.verify(hash, normalizeSecret(secret));
  await hashSecret(secret);
  return false;
}

export class HashingQueue {
  private readonly limit = pLimit(MAX_CONCURRENT_TASK_COUNT);

  /** Runs a request that hashes. Refuses with 503 if it was queued for too long. */
  run<Result>(task: () => Promise<Result>): Promise<Result> {
    const deadlineMs = performance.now() + MAX_QUEUE_WAIT_MS;
    return this.limit(() => {
      if (performance.now() > deadlineMs) throw createRefusal('unavailable');
      return task();
    });
  }
}
