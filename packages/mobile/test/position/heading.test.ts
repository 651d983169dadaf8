// The choice of heading.
import { createTestTracker } from './testTracker';

const WALKING_EAST = { speedMps: 1.2, courseDeg: 90 };

function startTracker(phoneState, fix) {
  const tracker = createTestTracker();
  tracker.position.acquireSensors('background');
  tracker.store.setState(phoneState);
  tracker.emitFix(fix);
  return tracker;
}

function expectHeading({ position }, source, trueDeg) {
  expect(position.getHeading()).toEqual({
    source,
    trueDeg: expect.closeTo(trueDeg, 0),
  });
}

test('the wearable comes first, corrected to true north', () => {
  const tracker = startTracker({ compassDeg: 80 }, WALKING_EAST);
  tracker.position.setWearableHeading(350);
  expectHeading(tracker, 'wearable', 5);
});

test('a wearable heading older than 2 s is not used', async () => {
  const tracker = startTracker({}, WALKING_EAST);
  tracker.position.setWearableHeading(350);
  await tracker.clock.advanceTime(2001);
  expectHeading(tracker, 'course', 90);
});

test('a disconnected wearable is dropped at once', () => {
  const tracker = startTracker({}, WALKING_EAST);
  tracker.position.setWearableHeading(350);
  tracker.position.setWearableHeading(null);
  expect(tracker.stores.position.getState().heading.source).toBe('course');
});

test('a held phone gives the compass, corrected to true north', () => {
  expectHeading(startTracker({ compassDeg: 100 }), 'compass', 115);
});

test('a moving phone is held when the compass is within 60° of the course', () => {
  expectHeading(
    startTracker({ compassDeg: 130 }, WALKING_EAST),
    'compass',
    145
  );
});

test.each([false, true])(
  'a compass 140° out changes nothing (screen locked: %s)',
  isInPocket => {
    expectHeading(
      startTracker({ compassDeg: 215, isInPocket }, WALKING_EAST),
      'course',
      90
    );
  }
);

test.each([
  ['a pocketed phone at rest', { compassDeg: 100, isInPocket: true }, {}],
  ['a course below walking speed', {}, { speedMps: 0.3, courseDeg: 90 }],
  ['the course of a poor fix', {}, { ...WALKING_EAST, accuracyM: 80 }],
])('%s gives no heading', (_, phoneState, fix) => {
  expect(startTracker(phoneState, fix).position.getHeading()).toBeNull();
});

test('an uncalibrated compass gives no heading', () => {
  const tracker = startTracker({});
  tracker.compassReadings.emit({ magneticDeg: 100, accuracyDeg: 90 });
  expect(tracker.position.getHeading()).toBeNull();
});

test('the course expires when the fixes stop', async () => {
  const tracker = startTracker({}, WALKING_EAST);
  await tracker.clock.advanceTime(6000);
  expect(tracker.stores.position.getState().heading).toBeNull();
});
