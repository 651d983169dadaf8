// Cues for crossings and stairs.
import { CROSSING, CROSSING_ROUTE, drawRoute, STAIRS } from './drawnRoute';
import { startTestWalk } from './testWalk';

test('a crossing is described, never commanded', async () => {
  const walk = await startTestWalk(CROSSING_ROUTE);
  await walk.walkTo(0, 115);
  expect(walk.getSpokenTexts()).toEqual([
    'In 50 metres, a crossing: Park Road.',
    'In 15 metres, a crossing: Park Road.',
    'Crossing ahead: Park Road, signals with sound.',
  ]);
});

test('stairs are described, never commanded', async () => {
  const walk = await startTestWalk(
    drawRoute([0, 0], [0, 100, STAIRS], [0, 300])
  );
  await walk.walkTo(0, 100);
  expect(walk.getSpokenTexts().slice(1)).toEqual([
    'In 15 metres, stairs down.',
    'Stairs down ahead: 12 steps, handrail.',
  ]);
});

test('a crossing to the side is located, with no command to turn into the road', async () => {
  const walk = await startTestWalk(
    drawRoute([0, 0], [0, 100, CROSSING], [200, 100])
  );
  await walk.jumpTo(0, 96);
  expect(walk.getSpokenTexts()).toEqual([
    "Crossing ahead, to your right, 3 o'clock: Park Road, signals with sound.",
  ]);
});

test('a crossing to the side is described in full at 50 m', async () => {
  const walk = await startTestWalk(
    drawRoute([0, 0], [0, 100, CROSSING], [200, 100])
  );
  await walk.walkTo(0, 60);
  expect(walk.getSpokenTexts()).toEqual([
    "In 50 metres, turn right, 3 o'clock, for a crossing: Park Road, signals with sound.",
  ]);
});

test.each([
  [3, 5],
  [8, 10],
  [18, 20],
])(
  'at an accuracy of %i m, a crossing is cued %i m early',
  async (accuracyM, leadM) => {
    const walk = await startTestWalk(CROSSING_ROUTE);
    await walk.jumpTo(0, 99 - leadM, 10, { accuracyM });
    expect(walk.findSpokenTexts(/^Crossing ahead/)).toHaveLength(0);
    await walk.jumpTo(0, 101 - leadM, 1, { accuracyM });
    expect(walk.findSpokenTexts(/^Crossing ahead/)).toHaveLength(1);
  }
);

test('a crossing that is cued very early gets its distance', async () => {
  const walk = await startTestWalk(CROSSING_ROUTE);
  await walk.jumpTo(0, 80, 1, { accuracyM: 30 });
  expect(walk.getSpokenTexts()).toEqual([
    'Crossing ahead in about 20 metres: Park Road, signals with sound.',
  ]);
});

test('a turn at the far kerb is never "now"', async () => {
  const walk = await startTestWalk(
    drawRoute([0, 0], [0, 100, CROSSING], [0, 110], [-70, 110])
  );
  await walk.walkTo(0, 110);
  expect(walk.getSpokenTexts().slice(-2)).toEqual([
    "Crossing ahead: Park Road, signals with sound. Then, just after it, turn left, 9 o'clock.",
    "After the crossing, turn left, 9 o'clock, on Street 2.",
  ]);
});

describe('on a road that is mapped as one line', () => {
  const route = drawRoute(
    [0, 0],
    [0, 100, { ...CROSSING, turn: 'right', bearingAfter: 90 }],
    [0, 100, { maneuverType: 'turn', turn: 'left', bearingBefore: 90 }],
    [0, 170]
  );

  test('a walker at the kerb hears the whole crossing before the turn beyond it', async () => {
    const walk = await startTestWalk(route);
    await walk.jumpTo(0, 99, 20);
    expect(walk.store.getState().utterances).toMatchObject([
      {
        text: expect.stringMatching(/^Crossing ahead, to your right/),
        result: 'finished',
      },
      { text: "After the crossing, turn left, 9 o'clock, on Street 2." },
    ]);
  });

  test('the turn is still cued beyond the far kerb', async () => {
    const walk = await startTestWalk(route);
    await walk.jumpTo(0, 97, 10);
    await walk.jumpTo(0, 112);
    expect(walk.getSpokenTexts().at(-1)).toMatch(
      /^After the crossing, turn left/
    );
  });

  test('the turn beyond the crossing gives no haptic at the near kerb', async () => {
    const walk = await startTestWalk(route);
    await walk.walkTo(0, 100);
    expect(walk.getHapticPatterns()).toEqual(['crossing']);
  });
});

test('a crossing at the very start follows the whole of how to set off', async () => {
  const walk = await startTestWalk(
    drawRoute([0, 0], [0, 0, CROSSING], [0, 200])
  );
  expect(walk.settingOffTexts).toEqual([
    'Head north. Walk along Street 0.',
    'Crossing ahead: Park Road, signals with sound.',
  ]);
});

test.each([
  ['at the kerb', 99],
  ['in the road', 105],
])('nothing optional is said %s', async (_, northM) => {
  const walk = await startTestWalk(CROSSING_ROUTE);
  await walk.walkTo(0, northM);
  walk.clearOutput();
  await walk.standFor(90);
  expect(walk.getSpokenTexts()).toEqual([]);
  expect(walk.guidance.isOptionalSpeechAllowed()).toBe(false);
});

test('optional speech is allowed again beyond the far kerb', async () => {
  const walk = await startTestWalk(CROSSING_ROUTE);
  await walk.walkTo(0, 120);
  expect(walk.guidance.isOptionalSpeechAllowed()).toBe(true);
});

test('a crossing that one displaced fix skipped is still cued', async () => {
  const walk = await startTestWalk(CROSSING_ROUTE);
  await walk.walkTo(0, 90);
  await walk.jumpTo(0, 120);
  await walk.jumpTo(0, 90, 5);
  await walk.walkTo(0, 99);
  expect(walk.findSpokenTexts(/^Crossing ahead/)).toHaveLength(1);
});

test('a returning connection is not announced at the kerb', async () => {
  const walk = await startTestWalk(CROSSING_ROUTE);
  walk.setOnline(false);
  await walk.walkTo(0, 99);
  walk.setOnline(true);
  await walk.standFor(20);
  expect(walk.findSpokenTexts(/^Connection is back/)).toHaveLength(0);
  await walk.walkTo(0, 120);
  expect(walk.findSpokenTexts(/^Connection is back/)).toHaveLength(1);
});

test('stairs behind a gate are cued before their edge', async () => {
  const walk = await startTestWalk(
    drawRoute(
      [0, 0],
      [0, 100, { maneuverType: 'gate' }],
      [0, 100, STAIRS],
      [0, 300]
    )
  );
  await walk.walkTo(0, 96);
  expect(walk.getSpokenTexts().slice(-2)).toEqual([
    expect.stringMatching(/^Just ahead, go through the gate/),
    expect.stringMatching(/^Stairs down ahead/),
  ]);
});

test('stairs at a hairpin are ahead, with their side', async () => {
  const walk = await startTestWalk(
    drawRoute([0, 0], [0, 100, STAIRS], [50, -100])
  );
  await walk.walkTo(0, 97);
  expect(walk.getSpokenTexts().at(-1)).toMatch(
    /^Stairs down ahead, to your right, 6 o'clock/
  );
});
