// The queue that keeps a burst of sign-ins from stalling other requests.
import { expect, onTestFinished, test, vi } from 'vitest';
import { HashingQueue } from '../../src/services/accounts/secretHashing';

test('tasks run three at a time, and one queued for over 15 seconds is refused', async () => {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const queue = new HashingQueue();
  const runTenSecondTask = () =>
    new Promise(resolve => setTimeout(resolve, 10_000, 'done'));

  const results = Array.from({ length: 7 }, () =>
    queue.run(runTenSecondTask).catch(error => error.code)
  );
  await vi.runAllTimersAsync();

  expect(await Promise.all(results)).toEqual([
    ...Array(6).fill('done'),
    'unavailable',
  ]);
});
