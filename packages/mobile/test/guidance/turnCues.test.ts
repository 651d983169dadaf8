// When turn cues come, and what they say.
import { LIBRARY } from '../support/fixedMaps';
import { drawRoute, RIGHT_TURN_ROUTE, STRAIGHT_ROUTE } from './drawnRoute';
import { createTestGuidance, startTestWalk } from './testWalk';

const CLOSE_TURNS_ROUTE = drawRoute([0, 0], [0, 100], [10, 100], [10, 300]);

describe('setting off', () => {
  test('gives a compass point, the way and the first turn when there is no heading', async () => {
    const walk = await startTestWalk(RIGHT_TURN_ROUTE);
    expect(walk.settingOffTexts).toEqual([
      'Head north. Walk along Street 0.',
      "Next, in 100 metres, turn right, 3 o'clock, on Street 1.",
    ]);
  });

  test('gives a clock hour when the phone is held', async () => {
    const app = await createTestGuidance({ phoneState: { compassDeg: 90 } });
    app.guidance.startGuidance(LIBRARY, RIGHT_TURN_ROUTE);
    await app.clock.advanceTime(0);
    expect(app.getSpokenTexts()).toEqual([
      "Head towards 9 o'clock. Walk along Street 0.",
    ]);
  });

  test('states the side of the street that the route assumes', async () => {
    const walk = await startTestWalk(
      drawRoute([0, 0, { roadSide: 'right', assumedSideDeg: 270 }], [0, 200])
    );
    expect(walk.settingOffTexts[0]).toMatch(
      /road on your right.*west side of the street/
    );
  });
});

describe('a turn', () => {
  test('is cued at 50 m, at 15 m and at the turn', async () => {
    const walk = await startTestWalk(RIGHT_TURN_ROUTE);
    await walk.walkTo(0, 100);
    expect(walk.getSpokenTexts()).toEqual([
      "In 50 metres, turn right, 3 o'clock, on Street 1.",
      "In 15 metres, turn right, 3 o'clock, on Street 1.",
      "Now turn right, 3 o'clock, on Street 1. Continue for 200 metres.",
    ]);
  });

  test('gets only the later cue when one fix passes two thresholds', async () => {
    const walk = await startTestWalk(RIGHT_TURN_ROUTE);
    await walk.jumpTo(0, 86, 10);
    expect(walk.getSpokenTexts()).toEqual([
      expect.stringMatching(/^In 15 metres/),
    ]);
  });

  test('is given its true distance, rounded to 5 m', async () => {
    const walk = await startTestWalk(RIGHT_TURN_ROUTE);
    await walk.jumpTo(0, 66);
    expect(walk.getSpokenTexts()).toEqual([
      expect.stringMatching(/^In 35 metres/),
    ]);
  });

  test('is still cued when a fix lands just beyond it', async () => {
    const walk = await startTestWalk(RIGHT_TURN_ROUTE);
    await walk.jumpTo(5, 100);
    expect(walk.getSpokenTexts()).toEqual([
      expect.stringMatching(/^Now turn right/),
    ]);
  });

  test('is reported, not commanded, when a fix lands far beyond it', async () => {
    const walk = await startTestWalk(RIGHT_TURN_ROUTE);
    await walk.jumpTo(60, 100);
    expect(walk.getSpokenTexts()).toEqual([
      'Meanwhile the route turned right on Street 1.',
    ]);
  });

  test.each([
    [15, /^Now turn right/],
    [16, /^About here, turn right/],
  ])('at an accuracy of %i m matches %s', async (accuracyM, expected) => {
    const walk = await startTestWalk(RIGHT_TURN_ROUTE);
    await walk.jumpTo(0, 100, 1, { accuracyM });
    expect(walk.getSpokenTexts()).toEqual([expect.stringMatching(expected)]);
  });

  test.each([
    [{ units: 'imperial' }, "In 160 feet, turn right, 3 o'clock, on Street 1."],
    [
      { directionStyle: 'cardinal' },
      'In 50 metres, turn right, east, on Street 1.',
    ],
  ])('follows the setting %j', async (settings, expected) => {
    const walk = await startTestWalk(RIGHT_TURN_ROUTE, { settings });
    await walk.jumpTo(0, 50);
    expect(walk.getSpokenTexts()).toEqual([expected]);
  });

  test('chains a turn close behind it, with the gap', async () => {
    const walk = await startTestWalk(CLOSE_TURNS_ROUTE);
    await walk.walkTo(0, 100);
    await walk.walkTo(10, 100);
    expect(walk.getSpokenTexts().slice(1)).toEqual([
      "In 15 metres, turn right, 3 o'clock, on Street 1. Then after 10 metres, turn left, 9 o'clock.",
      "Now turn right, 3 o'clock, on Street 1. Then after 10 metres, turn left, 9 o'clock.",
      "Now turn left, 9 o'clock, on Street 2. Continue for 200 metres.",
    ]);
  });

  test('keeps its 50 m cue when the street changes its name before it', async () => {
    const walk = await startTestWalk(
      drawRoute([0, 0], [0, 70], [0, 100], [200, 100])
    );
    await walk.walkTo(0, 90);
    expect(walk.getSpokenTexts()).toEqual([
      "In 50 metres, turn right, 3 o'clock, on Street 2.",
      'Now walk along Street 1.',
      "In 15 metres, turn right, 3 o'clock, on Street 2.",
    ]);
  });

  test('is not cued late behind its own 15 m cue in slow speech', async () => {
    const walk = await startTestWalk(CLOSE_TURNS_ROUTE);
    walk.changeSettings({ speechRate: 0.5 });
    await walk.jumpTo(0, 92);
    await walk.walkTo(0, 99);
    expect(walk.getSpokenTexts().at(-1)).toMatch(/^Now turn right/);
  });
});

describe('Repeat', () => {
  test('works the distance out afresh', async () => {
    const walk = await startTestWalk(RIGHT_TURN_ROUTE);
    await walk.walkTo(0, 70);
    walk.guidance.repeatInstruction();
    await walk.clock.advanceTime(0);
    expect(walk.getSpokenTexts().at(-1)).toBe(
      "In 30 metres, turn right, 3 o'clock, on Street 1."
    );
  });

  test('gives the turn again to a walker who is standing at it', async () => {
    const walk = await startTestWalk(RIGHT_TURN_ROUTE);
    await walk.jumpTo(0, 100, 10);
    walk.guidance.repeatInstruction();
    await walk.standFor(1);
    expect(walk.findSpokenTexts(/^Now turn right/)).toHaveLength(2);
  });

  test('first says which way to face when the body is turned away', async () => {
    const walk = await startTestWalk(RIGHT_TURN_ROUTE);
    walk.faceBearing(180);
    walk.guidance.repeatInstruction();
    await walk.standFor(1);
    expect(walk.getSpokenTexts()).toEqual([
      expect.stringMatching(/^Head towards 6 o'clock\. Next, in 100 metres/),
    ]);
  });
});

describe('reassurance', () => {
  test.each([
    ['full', 60],
    ['brief', 120],
  ])(
    'in %s verbosity comes after %i s of silence',
    async (verbosity, delayS) => {
      const walk = await startTestWalk(STRAIGHT_ROUTE, {
        settings: { verbosity },
      });
      await walk.standFor(
        delayS - 1 - Math.ceil(walk.speech.getSilenceDurationMs() / 1000)
      );
      expect(walk.getSpokenTexts()).toEqual([]);
      await walk.standFor(3);
      expect(walk.getSpokenTexts()).toEqual([
        expect.stringMatching(/^Still on Street 0\. Next, in 600 metres/),
      ]);
    }
  );

  test('and other optional speech wait when a cue is about to be due', async () => {
    const walk = await startTestWalk(RIGHT_TURN_ROUTE);
    await walk.walkTo(0, 30);
    expect(walk.guidance.isOptionalSpeechAllowed()).toBe(true);
    await walk.walkTo(0, 45);
    expect(walk.guidance.isOptionalSpeechAllowed()).toBe(false);
  });
});
