// Points of Interest: which places are spoken, and when.
import { createFixedRoute, createPlace, LIBRARY } from '../support/fixedMaps';
import { startAutoAnnounce } from './autoAnnounceSupport';

const KIOSK = createPlace('Corner News', 10, 0, { kind: 'Kiosk' });
const KIOSK_SENTENCE = "Corner News, Kiosk, 10 metres, 3 o'clock.";

function createShops(shopCount, spacingM) {
  return Array.from({ length: shopCount }, (_, index) =>
    createPlace(`Shop ${index}`, 8, index * spacingM)
  );
}

test('speaks a place within 30 m once, and not one beyond it', async () => {
  const app = await startAutoAnnounce([
    createPlace('Near', -25, 60),
    createPlace('Far', 35, 60),
  ]);
  await app.moveNorth(100);
  expect(app.getSpokenTexts()).toEqual(["Near, 30 metres, 10 o'clock."]);
});

test('keeps speaking with the screen locked, under the foreground service', async () => {
  const app = await startAutoAnnounce([createPlace('Near', 5, 60)]);
  app.phone.store.setState({ isInPocket: true });
  await app.moveNorth(60);
  expect(app.getSpokenTexts()).toEqual(["Near, 30 metres, 12 o'clock."]);
  expect(app.phone.store.getState().notification).not.toBeNull();
});

test('turning it off stops the sensors and the foreground service', async () => {
  const app = await startAutoAnnounce([KIOSK]);
  await app.runtime.placeAnnouncer.setAutoAnnounce(false);
  expect(app.phone.fixes.getListenerCount()).toBe(0);
  expect(app.phone.store.getState().notification).toBeNull();
});

test('speaks two stops of one name separately', async () => {
  const stops = [-8, 8].map(eastM =>
    createPlace('Bus stop', eastM, 0, {
      providerId: `stop/${eastM}`,
      kind: 'Bus stop',
    })
  );
  const app = await startAutoAnnounce(stops);
  await app.standStill(30);
  expect(app.getSpokenTexts().sort()).toEqual([
    "Bus stop, 8 metres, 3 o'clock.",
    "Bus stop, 8 metres, 9 o'clock.",
  ]);
});

describe('the ten-minute limit', () => {
  test('repeats a place only after ten minutes', async () => {
    const app = await startAutoAnnounce([KIOSK]);
    await app.standStill(595);
    expect(app.getSpokenTexts()).toEqual([KIOSK_SENTENCE]);
    await app.standStill(15);
    expect(app.getSpokenTexts()).toEqual([KIOSK_SENTENCE, KIOSK_SENTENCE]);
  });

  test('does not count a place that a call cut off', async () => {
    const app = await startAutoAnnounce([KIOSK]);
    await app.standStill(2);
    app.phone.store.setState({ isInCall: true });
    await app.standStill(60);
    app.phone.store.setState({ isInCall: false });
    await app.standStill(15);
    expect(
      app.phone.store.getState().utterances.map(({ result }) => result)
    ).toEqual(['interrupted', 'finished']);
  });

  test('holds when auto-announce is switched off and on', async () => {
    const app = await startAutoAnnounce([KIOSK]);
    await app.standStill(20);
    await app.runtime.placeAnnouncer.setAutoAnnounce(false);
    await app.runtime.placeAnnouncer.setAutoAnnounce(true);
    await app.standStill(20);
    expect(app.getSpokenTexts()).toEqual([KIOSK_SENTENCE]);
  });
});

describe('on a busy high street', () => {
  test('leaves at least ten seconds between places', async () => {
    const app = await startAutoAnnounce(createShops(100, 2));
    await app.moveNorth(120);
    const timesMs = app.getStartTimesMs();
    const gapsMs = timesMs
      .slice(1)
      .map((timeMs, index) => timeMs - timesMs[index]);
    expect(gapsMs.length).toBeGreaterThan(5);
    expect(Math.min(...gapsMs)).toBeGreaterThanOrEqual(10_000);
  });

  test('every turn cue is spoken in full, as it is without auto-announce', async () => {
    async function listCues(places) {
      const app = await startAutoAnnounce(places);
      app.runtime.guidance.startGuidance(LIBRARY, createFixedRoute());
      await app.moveNorth(90);
      return app.phone.store
        .getState()
        .utterances.filter(({ text }) => !text.startsWith('Shop'));
    }
    const cues = await listCues([]);
    expect(cues.length).toBeGreaterThan(3);
    expect(await listCues(createShops(100, 2))).toEqual(cues);
  });

  test('stays silent while the walker is off route', async () => {
    const app = await startAutoAnnounce(createShops(100, 2));
    await app.standStill(1);
    app.phone.store.setState({ isOnline: false });
    app.runtime.guidance.startGuidance(LIBRARY, createFixedRoute());
    await app.moveNorth(110);
    app.phone.store.setState({ utterances: [] });
    await app.moveNorth(40);
    expect(app.runtime.stores.guidance.getState().state).toBe('offRoute');
    expect(app.getSpokenTexts()).not.toContainEqual(
      expect.stringMatching(/^Shop/)
    );
  });

  test.each([
    ['above 5 m/s', { speedMps: 5.5 }],
    ['when the location is uncertain', { accuracyM: 60 }],
  ])('pauses %s, and resumes afterwards', async (_, conditions) => {
    const app = await startAutoAnnounce(createShops(100, 2));
    await app.moveNorth(20, conditions);
    expect(app.getSpokenTexts()).toEqual([]);
    await app.moveNorth(5);
    expect(app.getSpokenTexts()).toHaveLength(1);
  });
});

describe('fetching by area', () => {
  test('a kilometre takes four requests and misses no place', async () => {
    const app = await startAutoAnnounce(createShops(11, 100));
    await app.moveNorth(834);
    expect(app.getSpokenTexts()).toHaveLength(11);
    expect(app.getNearbyRequestCount()).toBe(4);
  });

  test('rides out 90 s without a connection just as the next area is due', async () => {
    const app = await startAutoAnnounce(createShops(13, 50));
    await app.moveNorth(265);
    app.phone.store.setState({ isOnline: false });
    await app.moveNorth(90);
    app.phone.store.setState({ isOnline: true });
    await app.moveNorth(145);
    expect(app.getSpokenTexts()).toEqual(
      Array(13).fill(expect.stringMatching(/^Shop/))
    );
  });

  test('says once that it is paused after a long outage, and that it is back', async () => {
    const app = await startAutoAnnounce([]);
    await app.moveNorth(5);
    app.phone.store.setState({ isOnline: false });
    await app.moveNorth(500);
    app.phone.store.setState({ isOnline: true });
    await app.moveNorth(20);
    expect(app.getSpokenTexts()).toEqual([
      'Points of Interest is paused. No connection.',
      'Points of Interest is back.',
    ]);
  });
});

describe('losing access', () => {
  const EXPIRY_SENTENCE =
    'Your Explore access has ended. Points of Interest is off.';

  test('expiry during a walk stops it with a word, and guidance goes on', async () => {
    const app = await startAutoAnnounce([]);
    app.account.trialEndsAt = new Date(app.clock.getTimeMs() + 20_000);
    await app.runtime.account.refreshProfile();
    app.runtime.guidance.startGuidance(LIBRARY, createFixedRoute());
    await app.moveNorth(75);
    expect(app.isOn()).toBe(false);
    expect(app.getSpokenTexts()).toContain(EXPIRY_SENTENCE);
    expect(app.getSpokenTexts().at(-1)).toMatch(/^In 15 metres/);
  });

  test("the server's refusal stops it, and updates the profile", async () => {
    const app = await startAutoAnnounce([KIOSK]);
    app.account.trialEndsAt = new Date(0);
    await app.standStill(60);
    expect(app.getSpokenTexts()).toEqual([EXPIRY_SENTENCE]);
    expect(app.runtime.stores.account.getState().profile.entitled).toBe(false);
  });

  test('signing out stops it, and a guest cannot turn it on', async () => {
    const app = await startAutoAnnounce([KIOSK]);
    await app.runtime.account.signOut();
    await app.runtime.placeAnnouncer.setAutoAnnounce(true);
    await app.standStill(10);
    expect(app.isOn()).toBe(false);
    expect(app.getNearbyRequestCount()).toBe(0);
  });
});
