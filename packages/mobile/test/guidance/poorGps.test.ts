// Poor GPS holds cues, and says so without nagging.
import { RIGHT_TURN_ROUTE, STRAIGHT_ROUTE } from './drawnRoute';
import { startTestWalk } from './testWalk';

const POOR = { accuracyM: 51 };
const UNCERTAIN = /^Location uncertain/;
const RECOVERED = /^GPS signal is back/;

test.each([51, null])(
  'an accuracy of %s holds the cues and says why',
  async accuracyM => {
    const walk = await startTestWalk(RIGHT_TURN_ROUTE);
    await walk.jumpTo(0, 50, 1, { accuracyM });
    await walk.walkTo(0, 100, { accuracyM });
    expect(walk.getSpokenTexts()).toEqual([
      'Location uncertain. Weak GPS signal. Cues are paused.',
    ]);
    expect(walk.getHapticPatterns()).toEqual([]);
  }
);

test('an accuracy of exactly 50 m is not poor', async () => {
  const walk = await startTestWalk(RIGHT_TURN_ROUTE);
  await walk.jumpTo(0, 50, 1, { accuracyM: 50 });
  expect(walk.getSpokenTexts()).toEqual([
    expect.stringMatching(/^In 50 metres/),
  ]);
});

test('10 s without a fix counts as poor GPS', async () => {
  const walk = await startTestWalk(RIGHT_TURN_ROUTE);
  await walk.clock.advanceTime(8000);
  expect(walk.getSpokenTexts()).toEqual([]);
  await walk.clock.advanceTime(2000);
  expect(walk.getSpokenTexts()).toEqual([
    'Location uncertain. No GPS signal. Cues are paused.',
  ]);
});

test('a turn is not cued by dead reckoning after the fixes stop', async () => {
  const walk = await startTestWalk(RIGHT_TURN_ROUTE);
  await walk.walkTo(0, 93);
  await walk.clock.advanceTime(30_000);
  expect(walk.findSpokenTexts(/^Now/)).toEqual([]);
});

test('the warning comes at most once a minute, however often the signal fails', async () => {
  const walk = await startTestWalk(STRAIGHT_ROUTE);
  for (let episode = 0; episode < 9; episode++) {
    await walk.standFor(5, POOR);
    await walk.standFor(15);
  }
  expect(walk.findSpokenTexts(UNCERTAIN)).toHaveLength(3);
});

test('recovery is said only after 10 s of good fixes', async () => {
  const walk = await startTestWalk(STRAIGHT_ROUTE);
  await walk.standFor(5, POOR);
  await walk.standFor(8);
  await walk.standFor(1, POOR);
  await walk.standFor(9);
  expect(walk.findSpokenTexts(RECOVERED)).toEqual([]);
  await walk.standFor(2);
  expect(walk.findSpokenTexts(RECOVERED)).toHaveLength(1);
});

test('recovery names a turn that was passed meanwhile, then the next step', async () => {
  const walk = await startTestWalk(RIGHT_TURN_ROUTE);
  await walk.jumpTo(0, 100, 5, POOR);
  await walk.jumpTo(40, 100, 20);
  expect(walk.getSpokenTexts().slice(1)).toEqual([
    'GPS signal is back. Meanwhile the route turned right on Street 1.',
    expect.stringMatching(/^Next, in 160 metres/),
  ]);
});

test('a cue does not wait for the recovery to be confirmed', async () => {
  const walk = await startTestWalk(RIGHT_TURN_ROUTE);
  await walk.standFor(5, POOR);
  await walk.jumpTo(0, 100);
  expect(walk.getSpokenTexts().at(-1)).toMatch(/^Now turn right/);
});

test('Repeat gives no distance while the location is uncertain', async () => {
  const walk = await startTestWalk(RIGHT_TURN_ROUTE);
  await walk.standFor(5, POOR);
  walk.guidance.repeatInstruction();
  await walk.standFor(1, POOR);
  expect(walk.getSpokenTexts().at(-1)).toBe(
    'Your location is still uncertain. Weak GPS signal. Cues are paused.'
  );
});

test('a warning that a cue cut off is not repeated within the minute', async () => {
  const walk = await startTestWalk(RIGHT_TURN_ROUTE);
  await walk.standFor(1, POOR);
  await walk.jumpTo(0, 100);
  await walk.standFor(30, POOR);
  expect(walk.findSpokenTexts(UNCERTAIN)).toHaveLength(1);
});

test('inaccurate fixes far from the route get no "Still on"', async () => {
  const walk = await startTestWalk(STRAIGHT_ROUTE);
  await walk.jumpTo(80, 0, 60, { accuracyM: 40 });
  expect(walk.getSpokenTexts()).toEqual([
    expect.stringMatching(/^GPS cannot confirm that you are on the route/),
  ]);
});
