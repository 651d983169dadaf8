import { CAFE, LIBRARY } from '../support/fixedMaps';
import {
  getLabels,
  startSecondPhone,
  startSignedInProcess,
  SYNC_DURATION_MS,
} from './appProcess';

const OUTAGES = [
  ['slow', ({ backend }) => backend.setDelay(8000)],
  ['unreachable', ({ backend }) => backend.setFailureMode('unreachable')],
  ['answering 429', ({ backend }) => backend.setFailureMode('rate_limited')],
  ['answering 500', ({ backend }) => backend.setFailureMode('internal')],
  ['answering 503', ({ backend }) => backend.setFailureMode('unavailable')],
  ['losing responses', ({ backend }) => backend.setFailureMode('lostResponse')],
];

function getFirstPlace(app) {
  return app.getPlacesState().savedPlaces[0];
}

describe.each(OUTAGES)('while the server is %s', (_name, startOutage) => {
  async function saveDuringOutage() {
    const app = await startSignedInProcess();
    app.places.savePlace(LIBRARY);
    await app.clock.advanceTime(0);
    startOutage(app);
    app.places.savePlace(CAFE);
    await app.clock.advanceTime(20_000);
    return app;
  }

  test('the cache shows, with the new write as pending', async () => {
    const app = await saveDuringOutage();

    const state = app.getPlacesState();
    expect(getLabels(state)).toEqual([LIBRARY.name, CAFE.name]);
    expect(state).toMatchObject({
      pendingWriteCount: 1,
      pendingIds: [state.savedPlaces[1].id],
      isSyncDelayed: true,
    });
  });

  test('a write is stored once when the server recovers', async () => {
    const app = await saveDuringOutage();

    app.backend.setDelay(0);
    app.backend.setFailureMode('none');
    await app.clock.advanceTime(SYNC_DURATION_MS);

    expect(getLabels(app.record)).toEqual([LIBRARY.name, CAFE.name]);
    expect(app.getPlacesState()).toMatchObject({
      pendingWriteCount: 0,
      isSyncDelayed: false,
    });
  });
});

test('the queue survives a restart and keeps its order', async () => {
  const app = await startSignedInProcess();
  app.setOnline(false);
  app.places.savePlace(LIBRARY);
  app.places.renamePlace(getFirstPlace(app).id, 'Books');
  app.places.renamePlace(getFirstPlace(app).id, 'Work');
  app.places.savePlace(CAFE);
  await app.clock.advanceTime(0);

  const restarted = await app.restart();
  expect(restarted.getLabels()).toEqual(['Work', CAFE.name]);
  restarted.setOnline(true);
  await app.clock.advanceTime(0);

  expect(getLabels(app.record)).toEqual(['Work', CAFE.name]);
});

test('retries slow down to one a minute', async () => {
  const app = await startSignedInProcess();
  app.backend.setFailureMode('rate_limited');
  app.places.savePlace(LIBRARY);
  await app.clock.advanceTime(SYNC_DURATION_MS);
  const requestCount = app.backend.requests.length;

  await app.clock.advanceTime(10 * 60_000);

  expect(app.backend.requests.length - requestCount).toBe(10);
});

test('a duplicate label gets its suffix while offline, and is spoken with it', async () => {
  const app = await startSignedInProcess();
  app.setOnline(false);

  app.places.savePlace(LIBRARY);
  app.places.savePlace(LIBRARY);
  await app.clock.advanceTime(5000);

  expect(app.getLabels()).toEqual(['Central Library', 'Central Library 2']);
  expect(app.getSpokenTexts()).toContain(
    'Saved Central Library 2 in My Places. This will sync later.'
  );
});

test('a name over 60 characters is shortened to a valid label', async () => {
  const app = await startSignedInProcess();

  app.places.savePlace({ ...LIBRARY, name: `${'a'.repeat(59)}😀 annex` });
  await app.clock.advanceTime(0);

  expect(getLabels(app.record)).toEqual([`${'a'.repeat(59)}😀`]);
});

test('a slow refresh does not undo an edit made meanwhile', async () => {
  const app = await startSignedInProcess();
  app.backend.setDelay(5000);
  void app.account.refreshProfile();
  await app.clock.advanceTime(1000);
  app.places.savePlace(LIBRARY);
  const rowCounts = new Set();
  app.stores.places.subscribe(state => rowCounts.add(state.savedPlaces.length));

  await app.clock.advanceTime(SYNC_DURATION_MS);

  expect([...rowCounts]).toEqual([1]);
});

test('returning to the app fetches the changes of another phone', async () => {
  const app = await startSignedInProcess({ phoneState: { isInPocket: true } });
  const secondApp = await startSecondPhone(app);
  secondApp.places.savePlace(CAFE);
  await app.clock.advanceTime(0);

  app.phone.store.setState({ isInPocket: false });
  await app.clock.advanceTime(0);

  expect(app.getLabels()).toEqual([CAFE.name]);
});

describe('a refused write', () => {
  const REFUSAL_MESSAGE =
    'Could not rename a place to Work. The request could not be read.';

  async function refuseRename() {
    const app = await startSignedInProcess();
    app.places.savePlace(LIBRARY);
    app.backend.setFailureMode('bad_request', ({ method }) => method === 'PUT');
    app.places.renamePlace(getFirstPlace(app).id, 'Work');
    app.places.savePlace(CAFE);
    await app.clock.advanceTime(20_000);
    return app;
  }

  test('is spoken and shown', async () => {
    const app = await refuseRename();

    expect(app.getSpokenTexts().at(-1)).toBe(REFUSAL_MESSAGE);
    expect(app.getPlacesState().refusalMessages).toEqual([REFUSAL_MESSAGE]);
  });

  test('leaves the cache unchanged', async () => {
    const app = await refuseRename();

    expect(getFirstPlace(app).label).toBe(LIBRARY.name);
  });

  test('does not block later writes', async () => {
    const app = await refuseRename();

    expect(getLabels(app.record)).toEqual([LIBRARY.name, CAFE.name]);
  });
});

test('renaming a place that another phone deleted says so and removes it', async () => {
  const app = await startSignedInProcess();
  app.places.savePlace(LIBRARY);
  await app.clock.advanceTime(0);
  const secondApp = await startSecondPhone(app);
  secondApp.places.deletePlace(getFirstPlace(secondApp));
  await app.clock.advanceTime(0);

  app.places.renamePlace(getFirstPlace(app).id, 'Work');
  await app.clock.advanceTime(20_000);

  expect(app.getSpokenTexts().at(-1)).toMatch(
    'That place is no longer in My Places.'
  );
  expect(app.getLabels()).toEqual([]);
});

test('a retried save does not revive a deleted place or report an error', async () => {
  const app = await startSignedInProcess();
  app.backend.setFailureMode('lostResponse');
  app.places.savePlace(LIBRARY);
  await app.clock.advanceTime(0);
  app.backend.setFailureMode('none');
  const secondApp = await startSecondPhone(app);

  secondApp.places.deletePlace(getFirstPlace(secondApp));
  await app.clock.advanceTime(SYNC_DURATION_MS);

  expect(app.record.savedPlaces).toEqual([]);
  expect(app.getPlacesState()).toMatchObject({
    savedPlaces: [],
    refusalMessages: [],
  });
});
