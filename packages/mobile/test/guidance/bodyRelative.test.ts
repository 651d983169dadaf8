// Haptic patterns, and directions from the wearable's body heading.
import {
  CROSSING,
  CROSSING_ROUTE,
  drawRoute,
  RIGHT_TURN_ROUTE,
} from './drawnRoute';
import { startTestWalk } from './testWalk';

test('each kind of cue has its own pattern, on the phone and the wearable', async () => {
  const walk = await startTestWalk(
    drawRoute(
      [0, 0],
      [0, 60],
      [60, 60],
      [60, 120],
      [60, 180, CROSSING],
      [60, 300]
    )
  );
  for (const [eastM, northM] of [
    [0, 60],
    [60, 60],
    [60, 120],
    [60, 180],
    [100, 220],
    [60, 295],
  ]) {
    await walk.jumpTo(eastM, northM, 10);
  }
  const expected = [
    'right',
    'left',
    'ahead',
    'crossing',
    'offRoute',
    'arrival',
  ];
  expect(walk.getHapticPatterns()).toEqual(expected);
  expect(walk.onHaptic.mock.calls.flat()).toEqual(expected);
});

test('the approach gives the hour from the incoming leg, wherever the body faces', async () => {
  const walk = await startTestWalk(RIGHT_TURN_ROUTE);
  walk.faceBearing(60);
  await walk.jumpTo(0, 85);
  expect(walk.getSpokenTexts()).toEqual([
    expect.stringContaining("turn right, 3 o'clock"),
  ]);
});

test.each([
  [30, "Now turn right, 2 o'clock, on Street 1."],
  [180, "Now turn left, 9 o'clock, on Street 1."],
  [90, 'Now walk along Street 1.'],
])(
  'at the turn, a body that faces %i° hears "%s"',
  async (bodyDeg, expected) => {
    const walk = await startTestWalk(RIGHT_TURN_ROUTE, {
      settings: { verbosity: 'brief' },
    });
    walk.faceBearing(bodyDeg);
    await walk.jumpTo(0, 100);
    expect(walk.getSpokenTexts()).toEqual([expected]);
  }
);

test('the haptic at the turn agrees with the spoken side', async () => {
  const walk = await startTestWalk(RIGHT_TURN_ROUTE);
  walk.faceBearing(180);
  await walk.jumpTo(0, 100);
  expect(walk.getHapticPatterns()).toEqual(['left']);
});

test('the compass does not change the hour at the turn', async () => {
  const walk = await startTestWalk(RIGHT_TURN_ROUTE);
  walk.store.setState({ compassDeg: 140 });
  await walk.jumpTo(0, 100);
  expect(walk.getSpokenTexts()).toEqual([
    expect.stringMatching(/^Now turn right, 3 o'clock/),
  ]);
});

describe('the aligned pulse', () => {
  async function reachStep(route) {
    const walk = await startTestWalk(route);
    await walk.jumpTo(0, 99, 5);
    walk.clearOutput();
    return walk;
  }

  test('comes once, as soon as the body faces the new leg', async () => {
    const walk = await reachStep(RIGHT_TURN_ROUTE);
    walk.faceBearing(60);
    expect(walk.getHapticPatterns()).toEqual([]);
    [80, 90, 40, 90].forEach(walk.faceBearing);
    expect(walk.getHapticPatterns()).toEqual(['aligned']);
  });

  test('confirms the direction for setting off', async () => {
    const walk = await startTestWalk(CROSSING_ROUTE);
    walk.faceBearing(0);
    expect(walk.getHapticPatterns()).toEqual(['aligned']);
  });

  test.each([
    ['at a crossing', drawRoute([0, 0], [0, 100, CROSSING], [200, 100])],
    [
      'at a turn just before a crossing',
      drawRoute([0, 0], [0, 100], [6, 100, CROSSING], [200, 100]),
    ],
  ])('never comes %s', async (_, route) => {
    const walk = await reachStep(route);
    walk.faceBearing(90);
    await walk.walkTo(30, 100);
    expect(walk.getHapticPatterns()).not.toContain('aligned');
  });

  test('does not come from the compass', async () => {
    const walk = await reachStep(RIGHT_TURN_ROUTE);
    walk.store.setState({ compassDeg: 90 });
    await walk.standFor(2);
    expect(walk.getHapticPatterns()).toEqual([]);
  });
});
