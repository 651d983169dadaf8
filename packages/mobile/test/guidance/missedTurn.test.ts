// A walker who goes past a corner is told where it is, and never to turn there.
import { drawRoute, RIGHT_TURN_ROUTE } from './drawnRoute';
import { startTestWalk } from './testWalk';

const MISSED = /^You may have missed the turn/;

async function overshootTo(northM, route = RIGHT_TURN_ROUTE) {
  const walk = await startTestWalk(route);
  await walk.walkTo(0, northM);
  await walk.standFor(10);
  return walk;
}

async function pressRepeat(walk) {
  walk.guidance.repeatInstruction();
  await walk.clock.advanceTime(0);
  return walk.getSpokenTexts().at(-1);
}

test('going straight on is reported once, with the way back', async () => {
  const walk = await overshootTo(118);
  expect(walk.findSpokenTexts(MISSED)).toEqual([
    expect.stringMatching(/It is [89] metres away, 6 o'clock\.$/),
  ]);
});

test('Repeat gives the way back, not the turn', async () => {
  expect(await pressRepeat(await overshootTo(115))).toBe(
    'You may have missed the turn. It is 15 metres away, south.'
  );
});

test('turning to the wrong side is reported too', async () => {
  const walk = await overshootTo(100);
  await walk.walkTo(-18, 100);
  expect(await pressRepeat(walk)).toBe(
    "You may have missed the turn. It is 20 metres away, 6 o'clock."
  );
});

test('a turn that was passed without GPS is not commanded when it returns', async () => {
  const walk = await overshootTo(70);
  await walk.clock.advanceTime(40_000);
  walk.clearOutput();
  await walk.jumpTo(0, 118, 5);
  expect(walk.getSpokenTexts()).toEqual([expect.stringMatching(MISSED)]);
  expect(walk.getHapticPatterns()).toEqual(['offRoute']);
});

test.each([
  [{}, /^Now turn left, 9 o'clock, on Street 1/],
  [{ courseDeg: null }, /^Now head east, walk along Street 1/],
])(
  'back at the corner with fixes like %j, the cue matches %s',
  async (overrides, expected) => {
    const walk = await overshootTo(115);
    walk.clearOutput();
    await walk.walkTo(0, 101, overrides);
    expect(walk.getSpokenTexts()).toEqual([expect.stringMatching(expected)]);
  }
);

test('returning from off route gives the way to the corner, then the turn', async () => {
  const walk = await overshootTo(130);
  walk.clearOutput();
  await walk.walkTo(0, 101);
  expect(walk.getSpokenTexts()).toEqual([
    expect.stringMatching(
      /^Nearly back on route\. The route is 25 metres away, 12 o'clock/
    ),
    expect.stringMatching(/^Now turn left, 9 o'clock/),
  ]);
});

test('the far sidewalk of a street that is mapped as one line is not a missed turn', async () => {
  const road = { isMain: true, sidewalk: 'yes' };
  const walk = await overshootTo(
    115,
    drawRoute([0, 0], [0, 100, { road }], [200, 100])
  );
  expect(walk.findSpokenTexts(MISSED)).toEqual([]);
});

test('Repeat just after taking the turn does not command it again', async () => {
  const walk = await overshootTo(100);
  await walk.walkTo(1, 100);
  expect(await pressRepeat(walk)).toMatch(/^Now walk along Street 1/);
});
