// Guidance with the wearable: the body's heading, haptic cues and the button.
import { getBearingDeg } from '@noonward/shared';
import fc from 'fast-check';
import { createFixedRoute, LIBRARY } from '../support/fixedMaps';
import { startTestRuntime } from '../support/testRuntime';
import {
  changePhone,
  changeWearable,
  clearSpeech,
  getVibrationPatterns,
  startPairedRuntime,
  startWalk,
} from './support';

const WALK_DURATION_MS = 260_000;
const NORTH_DEG = 0;
const EAST_DEG = 90;

/** Turns the phone's compass at random three times a second. */
function randomizeCompass({ phone, clock }, seed) {
  const readings = fc.sample(fc.noBias(fc.nat(359)), { seed, numRuns: 997 });
  let index = 0;
  clock.startInterval(
    () =>
      phone.store.setState({ compassDeg: readings[index++ % readings.length] }),
    333
  );
}

/** The true angle behind each sentence of a walk along the fixed route. */
function getRelativeBearingDeg(sentence, pose) {
  if (sentence.includes('away'))
    return getBearingDeg(pose, LIBRARY) - pose.bearingDeg;
  if (sentence.startsWith('Head towards')) return NORTH_DEG - pose.bearingDeg;
  if (sentence.startsWith('Now')) return EAST_DEG - pose.bearingDeg;
  // A turn that is still ahead is given from the incoming leg.
  return EAST_DEG - NORTH_DEG;
}

/** Pairs each spoken clock hour with the one that the walker's true pose gives. */
function recordClockHours({ phone, walker }) {
  const hours = { spoken: [], expected: [] };
  phone.store.subscribe(({ utterances }, previous) => {
    const text = utterances[previous.utterances.length]?.text ?? '';
    for (const [sentence, hour] of text.matchAll(/\w[^.]* (\d+) o'clock/g)) {
      const relativeDeg = getRelativeBearingDeg(
        sentence,
        walker.store.getState().pose
      );
      hours.spoken.push(Number(hour));
      hours.expected.push(Math.round(((relativeDeg + 360) % 360) / 30) || 12);
    }
  });
  return hours;
}

async function walkRoute({ walker, clock }) {
  walker.store.setState({ motion: 'forwards' });
  await clock.advanceTime(WALK_DURATION_MS);
}

/** Sets off facing `bearingDeg`, turns on the spot asking for repeats, then walks. */
async function recordWalk(app, bearingDeg) {
  const hours = recordClockHours(app);
  randomizeCompass(app, bearingDeg);
  app.walker.setPose({ bearingDeg });
  await startWalk(app);
  for (const turnedDeg of [65, 150, 215, 300]) {
    app.walker.setPose({ bearingDeg: turnedDeg });
    await app.clock.advanceTime(500);
    app.runtime.guidance.repeatInstruction();
    await app.clock.advanceTime(10_000);
  }
  await walkRoute(app);
  return hours;
}

describe("while the phone's compass turns at random", () => {
  test.each([
    [25, 'locked'],
    [115, 'locked'],
    [235, 'locked'],
    [185, 'left unlocked'],
    [305, 'left unlocked'],
  ])(
    'every clock direction is right, from %d degrees with the phone %s',
    async (bearingDeg, phoneState) => {
      const app = await startPairedRuntime();
      await changePhone(app, { isInPocket: phoneState === 'locked' });
      const { spoken, expected } = await recordWalk(app, bearingDeg);
      expect(spoken.length).toBeGreaterThanOrEqual(9);
      expect(spoken).toEqual(expected);
    }
  );

  test('an unlocked phone without the wearable gets some wrong', async () => {
    const { spoken, expected } = await recordWalk(
      await startTestRuntime(),
      185
    );
    expect(spoken).not.toEqual(expected);
  });
});

describe('the heading', () => {
  test.each([
    ['2 s after the link goes silent', { isInRange: false }, 2000],
    ['at once when the wearable is switched off', { isPoweredOn: false }, 0],
    ["while the wearable's compass is uncalibrated", { headingDeg: null }, 0],
  ])('comes from the phone %s', async (_condition, changes, durationMs) => {
    const app = await startPairedRuntime();
    await startWalk(app);
    expect(app.runtime.position.getHeading().source).toBe('wearable');
    await changeWearable(app, changes, durationMs);
    expect(app.runtime.position.getHeading().source).toBe('compass');
  });
});

describe('haptic cues', () => {
  test('mark the turn, facing the new leg, the crossing and the arrival', async () => {
    const app = await startPairedRuntime();
    await startWalk(app);
    app.wearable.store.setState({ vibrations: [] });
    await walkRoute(app);
    expect(getVibrationPatterns(app)).toEqual([
      'right',
      'aligned',
      'crossing',
      'arrival',
    ]);
  });

  test('mark leaving the route', async () => {
    const app = await startPairedRuntime();
    await startWalk(app);
    app.walker.leaveRoute(40);
    await app.clock.advanceTime(3000);
    expect(getVibrationPatterns(app)).toContain('offRoute');
  });
});

describe('the button', () => {
  test('repeats the instruction during guidance', async () => {
    const app = await startPairedRuntime();
    app.runtime.guidance.startGuidance(LIBRARY, createFixedRoute());
    await app.clock.advanceTime(30_000);
    clearSpeech(app);
    app.wearable.pressButton();
    await app.clock.advanceTime(1000);
    expect(app.getSpokenTexts()).toEqual([
      expect.stringContaining('100 metres, turn right'),
    ]);
  });

  test('speaks My Location when idle, with the phone in a pocket', async () => {
    const app = await startPairedRuntime();
    await changePhone(app, { isInPocket: true });
    app.wearable.pressButton();
    await app.clock.advanceTime(3000);
    expect(app.getSpokenTexts()).toEqual([
      expect.stringContaining('14 Mill Street'),
    ]);
  });
});
