// Runs a background job until it is aborted. Runs never overlap.
import { setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from 'pino';

export interface Job {
  name: string;
  intervalMs: number;
  /** Resolves to true to run again without waiting for the interval. */
  run: () => Promise<boolean | void>;
}

export async function repeatJob(
  { name, intervalMs, run }: Job,
  logger: Logger,
  signal: AbortSignal
): Promise<void> {
  let isFailing = false;
  while (!signal.aborted) {
    try {
      const hasMoreWork = await run();
      isFailing = false;
      if (hasMoreWork) continue;
    } catch (error) {
      // One line for each outage, not one for each run.
      if (!isFailing) logger.error({ error, job: name }, 'Job failed');
      isFailing = true;
    }
    // The only rejection is the abort, which the loop condition handles.
    await sleep(intervalMs, undefined, { signal }).catch(() => {});
  }
}
