// Repeated reports of one object are merged into one alert.
import fc from 'fast-check';
import {
  REPORT_INTERVAL_MS,
  reportDistances,
  SETTLE_MS,
  startPairedRuntime,
} from './support';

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
