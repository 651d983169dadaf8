// When the sensors run, and which fixes are passed on.
import { createTestTracker } from './testTracker';

function listRunningSensors({ fixes, compassReadings }) {
  return [
    ...Array(fixes.getListenerCount()).fill('location'),
    ...Array(compassReadings.getListenerCount()).fill('compass'),
  ];
}

describe('leases', () => {
  test('share one watch, which stops with the last of them', () => {
    const tracker = createTestTracker();
    const releaseFirst = tracker.position.acquireSensors('foreground');
    const releaseSecond = tracker.position.acquireSensors('background');
    releaseFirst();
    releaseFirst();
    expect(listRunningSensors(tracker)).toEqual(['location', 'compass']);
    releaseSecond();
    expect(listRunningSensors(tracker)).toEqual([]);
  });

  test.each([
    ['foreground', []],
    ['background', ['location']],
  ])('of %s scope run %j while the screen is locked', (scope, expected) => {
    const tracker = createTestTracker();
    tracker.position.acquireSensors(scope);
    tracker.store.setState({ isInPocket: true });
    expect(listRunningSensors(tracker)).toEqual(expected);
  });

  test.each(['undetermined', 'denied', 'approximate'])(
    'wait while the permission is %s',
    status => {
      const tracker = createTestTracker();
      tracker.setLocationPermission(status);
      tracker.position.acquireSensors('foreground');
      expect(listRunningSensors(tracker)).toEqual([]);
      tracker.setLocationPermission('granted');
      expect(listRunningSensors(tracker)).toEqual(['location', 'compass']);
    }
  );
});

describe('fixes', () => {
  /** Emits one fix a second, stamped with each offset from the start, and returns those passed on. */
  async function filterTimestamps(offsetsS) {
    const tracker = createTestTracker();
    const startMs = tracker.clock.getTimeMs();
    const accepted = [];
    tracker.position.acquireSensors('foreground');
    tracker.position.watchFixes(({ timeMs }) =>
      accepted.push((timeMs - startMs) / 1000)
    );
    for (const offsetS of offsetsS) {
      tracker.emitFix({ timeMs: startMs + offsetS * 1000 });
      await tracker.clock.advanceTime(1000);
    }
    return accepted;
  }

  test('that are repeated or out of order are ignored', async () => {
    expect(await filterTimestamps([0, 3, 3, 1, 2, 4])).toEqual([0, 3, 4]);
  });

  test('that repeat for ever never count as new', async () => {
    expect(await filterTimestamps(Array(30).fill(0))).toEqual([0]);
  });

  test('from the cache at the start of a watch are ignored', async () => {
    expect(await filterTimestamps([-600, 1, 2])).toEqual([1, 2]);
  });

  test("resume after the receiver's clock is set back", async () => {
    const setBackS = Array.from({ length: 12 }, (_, index) => index - 3600);
    expect(await filterTimestamps([0, ...setBackS])).toEqual([
      0,
      ...setBackS.slice(-2),
    ]);
  });

  test('leave the store after 10 s', async () => {
    const tracker = createTestTracker();
    tracker.position.acquireSensors('foreground');
    tracker.emitFix();
    await tracker.clock.advanceTime(11_000);
    expect(tracker.stores.position.getState().fix).toBeNull();
  });
});

describe('waitForFix', () => {
  test('runs the sensors only until a fix has come', async () => {
    const tracker = createTestTracker();
    const pendingFix = tracker.position.waitForFix();
    const fix = tracker.emitFix();
    expect(await pendingFix).toBe(fix);
    expect(listRunningSensors(tracker)).toEqual([]);
  });

  test('resolves null after 10 s', async () => {
    const tracker = createTestTracker();
    const pendingFix = tracker.position.waitForFix();
    await tracker.clock.advanceTime(10_000);
    expect(await pendingFix).toBeNull();
  });

  test('resolves null at once when location is denied', async () => {
    const tracker = createTestTracker();
    tracker.setLocationPermission('denied');
    expect(await tracker.position.waitForFix()).toBeNull();
  });
});
