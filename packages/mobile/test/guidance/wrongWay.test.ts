// "Wrong way": 20 m of lost progress with a reversed course or body heading.
import { createGpsNoise } from '../../dev/walker/gpsNoise';
import { RIGHT_TURN_ROUTE, STRAIGHT_ROUTE } from './drawnRoute';
import { startTestWalk } from './testWalk';

const WRONG_WAY = /^Wrong way/;

async function startWalkAt100Metres(options) {
  const walk = await startTestWalk(STRAIGHT_ROUTE, options);
  await walk.walkTo(0, 100);
  walk.clearOutput();
  return walk;
}

test('comes after 20 m of walking back, not before', async () => {
  const walk = await startWalkAt100Metres();
  await walk.walkTo(0, 81);
  expect(walk.findSpokenTexts(WRONG_WAY)).toEqual([]);
  await walk.walkTo(0, 79);
  expect(walk.findSpokenTexts(WRONG_WAY)).toEqual([
    "Wrong way. The route continues behind you, 6 o'clock.",
  ]);
});

test('comes when the walker sets off in the opposite direction', async () => {
  const walk = await startTestWalk(STRAIGHT_ROUTE);
  await walk.walkTo(0, -22);
  expect(walk.findSpokenTexts(WRONG_WAY)).toHaveLength(1);
});

test('does not come when the fixes drift back under a forward course', async () => {
  const walk = await startWalkAt100Metres();
  await walk.walkTo(0, 60, { courseDeg: 0 });
  expect(walk.findSpokenTexts(WRONG_WAY)).toEqual([]);
});

test('does not come when a fix jumps back', async () => {
  const walk = await startWalkAt100Metres();
  await walk.jumpTo(0, 60, 10);
  expect(walk.findSpokenTexts(WRONG_WAY)).toEqual([]);
});

test('comes from the body heading when there is no course', async () => {
  const walk = await startWalkAt100Metres();
  walk.faceBearing(180);
  await walk.jumpTo(0, 75);
  expect(walk.findSpokenTexts(WRONG_WAY)).toHaveLength(1);
});

test('comes from the track when the receiver gives no course', async () => {
  const walk = await startWalkAt100Metres();
  await walk.walkTo(0, 75, { speedMps: null, courseDeg: null });
  expect(walk.findSpokenTexts(WRONG_WAY)).toEqual([
    'Wrong way. The route continues behind you, north.',
  ]);
});

test.each(['Open', 'Town'])('comes within 35 m in %s noise', async profile => {
  const walk = await startWalkAt100Metres({
    addNoise: createGpsNoise(profile, 4),
  });
  await walk.walkTo(0, 65);
  expect(walk.findSpokenTexts(WRONG_WAY)).toHaveLength(1);
});

test('is repeated for each further 20 m', async () => {
  const walk = await startWalkAt100Metres();
  await walk.walkTo(0, 50);
  expect(walk.findSpokenTexts(WRONG_WAY)).toHaveLength(2);
});

test('ends with a confirmation once the walker has turned round', async () => {
  const walk = await startWalkAt100Metres();
  await walk.walkTo(0, 70);
  await walk.walkTo(0, 76);
  expect(walk.getSpokenTexts().slice(-2)).toEqual([
    'Back on route.',
    expect.stringMatching(/^Next, in 5[23]0 metres/),
  ]);
});

test('a turn that was walked back over is cued again', async () => {
  const walk = await startTestWalk(RIGHT_TURN_ROUTE);
  await walk.walkTo(0, 100);
  await walk.walkTo(12, 100);
  await walk.walkTo(0, 100);
  await walk.walkTo(0, 85);
  await walk.walkTo(0, 100);
  expect(walk.findSpokenTexts(/^Now turn right/)).toHaveLength(2);
});

test('Repeat does not turn a walker around a second time', async () => {
  const walk = await startWalkAt100Metres();
  await walk.walkTo(0, 70);
  walk.faceBearing(0);
  walk.guidance.repeatInstruction();
  await walk.standFor(1);
  expect(walk.getSpokenTexts().at(-1)).toBe(
    "You were going the wrong way. Head towards 12 o'clock."
  );
});
