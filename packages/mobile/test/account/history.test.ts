import {
  CAFE,
  createPlace,
  LIBRARY,
  LIBRARY_STOP,
  PHARMACY,
} from '../support/fixedMaps';
import {
  getHistoryNames,
  startAppProcess,
  startSecondPhone,
  startSignedInProcess,
} from './appProcess';

const HOUR_MS = 3_600_000;

async function visitPlaces(app, ...places) {
  places.forEach(place => app.places.recordDestination(place, false));
  await app.clock.advanceTime(1000);
}

function getRecentNames(app) {
  return app.getPlacesState().recentPlaces.map(({ name }) => name);
}

test('choosing a place again moves its one entry to the top', async () => {
  const app = await startSignedInProcess();

  await visitPlaces(app, LIBRARY, CAFE, LIBRARY);

  expect(app.getHistoryNames()).toEqual([LIBRARY.name, CAFE.name]);
  expect(app.getPlacesState().history).toEqual(app.record.history);
});

test('arrival marks the entry as completed', async () => {
  const app = await startSignedInProcess();
  await visitPlaces(app, LIBRARY);

  app.places.recordDestination(LIBRARY, true);
  await app.clock.advanceTime(0);

  expect(app.record.history).toMatchObject([{ completed: true }]);
});

test('history keeps the newest 100 entries while offline', async () => {
  const app = await startSignedInProcess();
  app.setOnline(false);
  const places = Array.from({ length: 101 }, (_, index) =>
    createPlace(`Shop ${index}`, index, 0)
  );

  await visitPlaces(app, ...places);

  expect(app.getHistoryNames()).toEqual(
    places
      .slice(1)
      .reverse()
      .map(({ name }) => name)
  );
});

describe.each([
  ['right', 0],
  ['an hour ahead', HOUR_MS],
  ['an hour behind', -HOUR_MS],
])('on a phone whose clock is %s', (_name, clockErrorMs) => {
  test('a late Clear History removes only the visits before the tap', async () => {
    const app = await startSignedInProcess({ clockErrorMs });
    const secondApp = await startSecondPhone(app);
    app.setOnline(false);
    const restarted = await app.restart();
    await visitPlaces(secondApp, LIBRARY);
    restarted.places.clearHistory();
    await app.clock.advanceTime(60_000);
    await visitPlaces(secondApp, CAFE);

    restarted.setOnline(true);
    await app.clock.advanceTime(0);

    expect(getHistoryNames(app.record)).toEqual([CAFE.name]);
  });

  test("a late Delete keeps another phone's newer visit to that place", async () => {
    const app = await startSignedInProcess({ clockErrorMs });
    await visitPlaces(app, LIBRARY);
    app.setOnline(false);
    app.places.deleteHistoryEntry(app.getPlacesState().history[0]);
    await visitPlaces(await startSecondPhone(app), LIBRARY);

    app.setOnline(true);
    await app.clock.advanceTime(0);

    expect(getHistoryNames(app.record)).toEqual([LIBRARY.name]);
  });
});

test('deleting an unsent visit works after another phone cleared the old entry', async () => {
  const app = await startSignedInProcess();
  await visitPlaces(app, LIBRARY);
  const secondApp = await startSecondPhone(app);
  app.setOnline(false);
  secondApp.places.clearHistory();
  await visitPlaces(app, LIBRARY);

  app.places.deleteHistoryEntry(app.getPlacesState().history[0]);
  app.setOnline(true);
  await app.clock.advanceTime(0);

  expect(app.record.history).toEqual([]);
});

test("a guest's last three distinct destinations survive a restart", async () => {
  const app = await startAppProcess();
  await visitPlaces(app, LIBRARY_STOP, LIBRARY, CAFE, PHARMACY, CAFE);

  const restarted = await app.restart();

  expect(getRecentNames(restarted)).toEqual([
    CAFE.name,
    PHARMACY.name,
    LIBRARY.name,
  ]);
});

describe("a guest's recent destinations after sign-in", () => {
  async function visitAsGuestThenSignIn() {
    const app = await startAppProcess();
    await visitPlaces(app, LIBRARY, CAFE);
    const record = app.backend.seedAccount();
    await app.account.signIn(record);
    await visitPlaces(app, CAFE);
    return { ...app, record };
  }

  test('stay on the phone and are not uploaded', async () => {
    const app = await visitAsGuestThenSignIn();

    expect(getRecentNames(app)).toEqual([CAFE.name, LIBRARY.name]);
    expect(getHistoryNames(app.record)).toEqual([CAFE.name]);
  });

  test('lose a place that is deleted from the history', async () => {
    const app = await visitAsGuestThenSignIn();

    app.places.deleteHistoryEntry(app.getPlacesState().history[0]);

    expect(getRecentNames(app)).toEqual([LIBRARY.name]);
  });

  test('are removed by Clear History', async () => {
    const app = await visitAsGuestThenSignIn();

    app.places.clearHistory();

    expect(getRecentNames(app)).toEqual([]);
  });
});
