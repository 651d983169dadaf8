// Object alerts, from the wearable's packet to the spoken sentence.
import fc from 'fast-check';
import {
  changePhone,
  changeWearable,
  getVibrationPatterns,
  SETTLE_MS,
  startPairedRuntime,
  startWalk,
} from './support';

const REPORT_INTERVAL_MS = 250;

/** Reports each distance in turn, as the wearable does while an object stays in range. */
async function reportDistances({ wearable, clock }, bearingDeg, distancesM) {
  for (const distanceM of distancesM) {
    wearable.reportObstacle({ bearingDeg, distanceM });
    await clock.advanceTime(REPORT_INTERVAL_MS);
  }
}

describe('wording', () => {
  test.each([
    [0, 2, "Object at 12 o'clock, 2 metres."],
    [60, 1, "Object at 2 o'clock, 1 metre."],
    [-30, 0.4, "Object at 11 o'clock, very close."],
  ])(
    'gives %d degrees and %d m relative to the body, whichever way it faces',
    async (bearingDeg, distanceM, expected) => {
      const app = await startPairedRuntime();
      app.walker.setPose({ bearingDeg: 200 });
      await reportDistances(app, bearingDeg, [distanceM]);
      expect(app.getSpokenTexts()).toEqual([expected]);
    }
  );

  test('follows the units setting', async () => {
    const app = await startPairedRuntime();
    app.runtime.settings.updateSettings({ units: 'imperial' });
    await reportDistances(app, 0, [1]);
    expect(app.getSpokenTexts()).toEqual(["Object at 12 o'clock, 3 feet."]);
  });

  test('puts the side of the body before the compass point in the cardinal style', async () => {
    const app = await startPairedRuntime();
    app.runtime.settings.updateSettings({ directionStyle: 'cardinal' });
    app.walker.setPose({ bearingDeg: 180 });
    await reportDistances(app, -45, [1]);
    expect(app.getSpokenTexts()).toEqual([
      'Object ahead left, south-east, 1 metre.',
    ]);
  });

  test('gives no compass point while the body heading is unknown', async () => {
    const app = await startPairedRuntime();
    app.runtime.settings.updateSettings({ directionStyle: 'cardinal' });
    app.wearable.store.setState({ headingDeg: null });
    await reportDistances(app, 90, [1]);
    expect(app.getSpokenTexts()).toEqual(['Object right, 1 metre.']);
  });
});

describe('delivery', () => {
  test('works with no route and the screen locked', async () => {
    const app = await startPairedRuntime();
    await changePhone(app, { isInPocket: true });
    await reportDistances(app, 0, [2]);
    expect(app.getSpokenTexts()).toEqual(["Object at 12 o'clock, 2 metres."]);
  });

  test('cuts off a turn cue', async () => {
    const app = await startPairedRuntime();
    const cueOutcome = app.runtime.speech.enqueueSpeech({
      text: 'In 50 metres, turn right',
      priority: 'maneuver',
    });
    await app.clock.advanceTime(100);
    await reportDistances(app, 0, [2]);
    expect(await cueOutcome).toBe('interrupted');
    expect(app.getSpokenTexts().at(-1)).toMatch(/^Object/);
  });

  test('cuts off the alert for a farther object elsewhere', async () => {
    const app = await startPairedRuntime();
    await reportDistances(app, 90, [2]);
    await reportDistances(app, 0, [1, 1, 1]);
    expect(app.getSpokenTexts()).toEqual([
      "Object at 3 o'clock, 2 metres.",
      "Object at 12 o'clock, 1 metre.",
    ]);
  });

  test('vibrates the wearable without the phone', async () => {
    const app = await startPairedRuntime();
    await changeWearable(app, { radioState: 'off' });
    await reportDistances(app, 0, [2]);
    expect(getVibrationPatterns(app)).toEqual(['obstacle']);
  });

  test.each([
    ['alerts are off', { objectAlerts: false }],
    ['the object is beyond the alert distance', { objectAlertDistanceM: 1 }],
  ])(
    'is silent when %s, even before the wearable has the setting',
    async (_condition, changes) => {
      const app = await startPairedRuntime();
      app.runtime.wearable.updateSettings(changes);
      await reportDistances(app, 0, [1.5, 1.5]);
      expect(app.getSpokenTexts()).toEqual([]);
    }
  );

  test('says nothing when the object has gone', async () => {
    const app = await startPairedRuntime();
    await reportDistances(app, 0, [2]);
    await app.clock.advanceTime(SETTLE_MS);
    expect(app.getSpokenTexts()).toHaveLength(1);
  });
});

describe('during guidance', () => {
  test('a tree every 6 m beside the path silences no turn or crossing cue', async () => {
    const app = await startPairedRuntime();
    await startWalk(app);
    app.walker.store.setState({ motion: 'forwards' });

    for (let treeCount = 0; treeCount < 38; treeCount++) {
      await reportDistances(app, 40, [1.9, 1.7]);
      await reportDistances(app, 75, [1.4, 1.3, 1.2]);
      await app.clock.advanceTime(3750);
    }

    const finishedTexts = app.phone.store
      .getState()
      .utterances.filter(({ result }) => result === 'finished')
      .map(({ text }) => text);
    expect(finishedTexts.join(' ')).toMatch(
      /In 50 metres, turn.*In 15 metres, turn.*Now turn right.*Crossing ahead/
    );
  });

  test.each([
    ['in the path', 5000, 0, 'interrupted'],
    ['beside the path', 5000, 60, 'spoken'],
    ['beside the path', 15_000, 60, 'interrupted'],
  ])(
    'an object %s, %d ms after an alert and at %d degrees, leaves a cue %s',
    async (_position, intervalMs, bearingDeg, expectedOutcome) => {
      const app = await startPairedRuntime();
      await startWalk(app);
      await reportDistances(app, -90, [2]);
      await app.clock.advanceTime(intervalMs);
      const cueOutcome = app.runtime.speech.enqueueSpeech({
        text: 'In 50 metres, turn right',
        priority: 'maneuver',
      });
      await app.clock.advanceTime(100);

      await reportDistances(app, bearingDeg, Array(12).fill(2));

      expect(await cueOutcome).toBe(expectedOutcome);
    }
  );
});

describe('age', () => {
  test.each([
    [900, 1],
    [1100, 0],
  ])(
    'an event delayed by %d ms gives %d alerts',
    async (notificationDelayMs, expectedCount) => {
      const app = await startPairedRuntime();
      app.wearable.store.setState({ notificationDelayMs });
      app.wearable.reportObstacle({ bearingDeg: 0, distanceM: 2 });
      await changeWearable(app, { notificationDelayMs: 0 });
      expect(app.getSpokenTexts()).toHaveLength(expectedCount);
    }
  );

  test('drops an event that has waited over 1 s for its turn', async () => {
    const app = await startPairedRuntime();
    await reportDistances(app, 0, [1]);
    await reportDistances(app, 90, [2]);
    await app.clock.advanceTime(SETTLE_MS);
    expect(app.getSpokenTexts()).toEqual(["Object at 12 o'clock, 1 metre."]);
  });
});

describe('repeats', () => {
  test('merges them while the object stays at the same distance', async () => {
    const app = await startPairedRuntime();
    await reportDistances(app, 0, Array(20).fill([1.9, 1.7, 2]).flat());
    expect(app.getSpokenTexts()).toHaveLength(1);
  });

  test('speaks the latest distance when the object comes closer', async () => {
    const app = await startPairedRuntime();
    await reportDistances(app, 0, [2, 1.8, 1.6, 1.4, 1.3, 1.2, 1.1, 1, 1, 1]);
    await app.clock.advanceTime(SETTLE_MS);
    expect(app.getSpokenTexts()).toEqual([
      "Object at 12 o'clock, 2 metres.",
      "Object at 12 o'clock, 1 metre.",
    ]);
  });

  test('does not let one cut off other speech', async () => {
    const app = await startPairedRuntime();
    await reportDistances(app, 0, Array(12).fill(2));
    const cueOutcome = app.runtime.speech.enqueueSpeech({
      text: 'Turn right',
      priority: 'maneuver',
    });
    await reportDistances(app, 0, Array(12).fill(2));
    expect(await cueOutcome).toBe('spoken');
  });

  test('speaks two objects once each, the nearer first', async () => {
    const app = await startPairedRuntime();
    for (let reportCount = 0; reportCount < 40; reportCount++) {
      app.wearable.reportObstacle({ bearingDeg: 60, distanceM: 2 });
      await reportDistances(app, 0, [1]);
    }
    expect(app.getSpokenTexts()).toEqual([
      "Object at 12 o'clock, 1 metre.",
      "Object at 2 o'clock, 2 metres.",
    ]);
  });

  test('speaks an object in the path before a nearer one beside it', async () => {
    const app = await startPairedRuntime();
    app.wearable.reportObstacle({ bearingDeg: 90, distanceM: 1 });
    await reportDistances(app, 0, [2]);
    expect(app.getSpokenTexts()).toEqual(["Object at 12 o'clock, 2 metres."]);
  });

  test('speaks at most one whole alert for each of any set of still objects', async () => {
    const obstacle = fc.record({
      bearingDeg: fc.nat(359),
      distanceM: fc
        .integer({ min: 3, max: 20 })
        .map(decimetres => decimetres / 10),
    });
    await fc.assert(
      fc.asyncProperty(
        fc.array(obstacle, { minLength: 1, maxLength: 4 }),
        async obstacles => {
          const app = await startPairedRuntime();
          app.clock.startInterval(
            () => obstacles.forEach(app.wearable.reportObstacle),
            REPORT_INTERVAL_MS
          );
          await app.clock.advanceTime(20_000);
          const { utterances } = app.phone.store.getState();
          expect(utterances.length).toBeLessThanOrEqual(obstacles.length);
          expect(new Set(utterances.map(({ result }) => result))).toEqual(
            new Set(['finished'])
          );
        }
      ),
      { seed: 7, numRuns: 25 }
    );
  });

  test('speaks an object again when the user turns to face it', async () => {
    const app = await startPairedRuntime();
    for (let bearingDeg = 30; bearingDeg >= 0; bearingDeg -= 2)
      await reportDistances(app, bearingDeg, [1]);
    expect(app.getSpokenTexts()).toEqual([
      "Object at 1 o'clock, 1 metre.",
      "Object at 12 o'clock, 1 metre.",
    ]);
  });

  test('treats an object that returns later as new', async () => {
    const app = await startPairedRuntime();
    await reportDistances(app, 0, [2]);
    await app.clock.advanceTime(6000);
    await reportDistances(app, 0, [2]);
    expect(app.getSpokenTexts()).toHaveLength(2);
  });

  test('does not merge into an alert that a phone call silenced', async () => {
    const app = await startPairedRuntime();
    app.phone.store.setState({ isInCall: true });
    await reportDistances(app, 0, [2, 2]);
    app.phone.store.setState({ isInCall: false });
    await reportDistances(app, 0, [2]);
    expect(app.getSpokenTexts()).toHaveLength(1);
  });
});

describe('a sensor fault', () => {
  test('is spoken as the loss of alerts, and so is its end', async () => {
    const app = await startPairedRuntime();
    await changeWearable(app, { isObjectSensorWorking: false });
    await changeWearable(app, { isObjectSensorWorking: true });
    expect(app.getSpokenTexts()).toEqual([
      "Object alerts are off. The wearable's sensor is covered or not working.",
      'Object alerts are on.',
    ]);
  });

  test('stops a reconnection from claiming that alerts are on', async () => {
    const app = await startPairedRuntime();
    await changeWearable(app, { isPoweredOn: false });
    await changeWearable(app, {
      isPoweredOn: true,
      isObjectSensorWorking: false,
    });
    expect(app.getSpokenTexts().at(-1)).toMatch(
      /^Wearable reconnected\. Object alerts are off\./
    );
  });
});
