// Crossings for a walker who does not simply follow the route.
import { CROSSING, CROSSING_ROUTE, drawRoute } from './drawnRoute';
import { startTestWalk } from './testWalk';

const KERB_CUE = /^Crossing ahead/;
const POOR = { accuracyM: 60 };

async function standAt(northM, route = CROSSING_ROUTE) {
  const walk = await startTestWalk(route);
  await walk.walkTo(0, northM);
  await walk.standFor(10);
  walk.clearOutput();
  return walk;
}

test.each([1, 0.5])(
  'at speech rate %d, the sentence ends before the kerb',
  async speechRate => {
    const crossing = {
      ...CROSSING.crossing,
      stageCount: 2,
      hasTramTracks: true,
    };
    const walk = await startTestWalk(
      drawRoute([0, 0], [0, 100, { ...CROSSING, crossing }], [0, 300])
    );
    walk.changeSettings({ speechRate });
    await walk.walkTo(0, 100);
    expect(walk.store.getState().utterances.at(-1)).toMatchObject({
      text: expect.stringMatching(KERB_CUE),
      result: 'finished',
    });
  }
);

test('a walker who turns back is warned before the far kerb', async () => {
  const walk = await standAt(123);
  await walk.walkTo(0, 115);
  expect(walk.getSpokenTexts()).toEqual([
    'You are heading back to a crossing: Park Road.',
  ]);
  expect(walk.getHapticPatterns()).toEqual(['crossing']);
});

test('"Wrong way" in the road commands nothing', async () => {
  const walk = await standAt(125);
  await walk.walkTo(0, 103);
  expect(walk.getSpokenTexts().at(-1)).toBe(
    "Wrong way. You may be on a crossing: Park Road. The route continues behind you, 6 o'clock."
  );
});

test('the kerb is cued again after a retreat', async () => {
  const walk = await standAt(99);
  await walk.walkTo(0, 83);
  await walk.walkTo(0, 97);
  expect(walk.findSpokenTexts(KERB_CUE)).toHaveLength(1);
});

test('the kerb is cued again when the accuracy improves after a very early cue', async () => {
  const walk = await standAt(70);
  await walk.walkTo(0, 83, { accuracyM: 25 });
  await walk.walkTo(0, 99);
  expect(walk.findSpokenTexts(KERB_CUE)).toHaveLength(2);
});

test('Repeat in the road gives no side to a walker who has already turned', async () => {
  const walk = await standAt(
    100,
    drawRoute([0, 0], [0, 100, CROSSING], [200, 100])
  );
  await walk.walkTo(4, 100);
  walk.guidance.repeatInstruction();
  await walk.clock.advanceTime(0);
  expect(walk.getSpokenTexts()).toEqual([
    'Crossing here: Park Road, signals with sound.',
  ]);
});

test.each([
  [270, /^Crossing ahead, to your right, 3 o'clock/],
  [180, /^Crossing behind you, 6 o'clock/],
])('at the kerb, a body that faces %i° hears %s', async (bodyDeg, expected) => {
  const walk = await standAt(99);
  walk.faceBearing(bodyDeg);
  walk.guidance.repeatInstruction();
  await walk.standFor(1);
  expect(walk.getSpokenTexts()).toEqual([expect.stringMatching(expected)]);
});

test('a crossing is mentioned when cues are held again and the warning is rate-limited', async () => {
  const walk = await standAt(65);
  await walk.standFor(5, POOR);
  await walk.standFor(15);
  walk.clearOutput();
  await walk.walkTo(0, 95, POOR);
  expect(walk.getSpokenTexts()).toEqual([
    'GPS is weak again. Somewhere ahead, a crossing: Park Road.',
  ]);
});
