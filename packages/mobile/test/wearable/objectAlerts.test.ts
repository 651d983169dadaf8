// Object alerts, from the wearable's packet to the spoken sentence.
import {
  changePhone,
  changeWearable,
  getVibrationPatterns,
  reportDistances,
  SETTLE_MS,
  startPairedRuntime,
  startWalk,
} from './support';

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
