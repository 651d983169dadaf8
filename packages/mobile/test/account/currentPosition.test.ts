import { getPointFromStart } from '../support/fixedMaps';
import { startSignedInProcess, SYNC_DURATION_MS } from './appProcess';

const DOOR = getPointFromStart(7, 3);

async function savePosition(app, accuracyM) {
  void app.places.saveCurrentPosition();
  await app.clock.advanceTime(0);
  app.phone.fixes.emit({
    ...DOOR,
    accuracyM,
    speedMps: 0,
    courseDeg: null,
    timeMs: app.clock.getTimeMs(),
  });
  await app.clock.advanceTime(SYNC_DURATION_MS);
}

async function answerDialog(app, isConfirmed) {
  app.phone.store.getState().dialog.answer(isConfirmed);
  await app.clock.advanceTime(0);
}

test('the exact position is saved, named after the nearest address', async () => {
  const app = await startSignedInProcess();

  await savePosition(app, 20);

  expect(app.record.savedPlaces).toMatchObject([
    {
      label: 'Spot near 14 Mill Street',
      place: { ...DOOR, address: '14 Mill Street' },
    },
  ]);
});

test('the position is saved while offline, without an address', async () => {
  const app = await startSignedInProcess();
  app.setOnline(false);

  await savePosition(app, 5);

  expect(app.getPlacesState().savedPlaces).toMatchObject([
    { label: 'Unnamed spot', place: DOOR },
  ]);
});

test.each([
  [35, 'could be 35 metres from where you are'],
  [null, 'cannot tell how accurate'],
])(
  'an accuracy of %s gets a warning first',
  async (accuracyM, expectedText) => {
    const app = await startSignedInProcess();

    await savePosition(app, accuracyM);

    expect(app.phone.store.getState().dialog.message).toMatch(expectedText);
  }
);

test.each([
  [true, 1],
  [false, 0],
])(
  'answering the warning with %s saves %i places',
  async (isConfirmed, expectedCount) => {
    const app = await startSignedInProcess();
    await savePosition(app, 35);

    await answerDialog(app, isConfirmed);

    expect(app.record.savedPlaces).toHaveLength(expectedCount);
  }
);

test('the position is not saved in an account that signed in meanwhile', async () => {
  const app = await startSignedInProcess();
  await savePosition(app, 35);
  await app.account.signOut();
  await app.account.signIn(
    app.backend.seedAccount({ email: 'other@example.com' })
  );

  await answerDialog(app, true);

  expect(app.getLabels()).toEqual([]);
});

test.each([
  ['no fix arrives', 'granted', 'Not saved. No GPS signal'],
  ['location is denied', 'denied', 'needs your precise location'],
  ['location is approximate', 'approximate', 'needs your precise location'],
])(
  'when %s, the app says why nothing was saved',
  async (_name, location, expectedText) => {
    const app = await startSignedInProcess({
      phoneState: { permissions: { location } },
    });

    void app.places.saveCurrentPosition();
    await app.clock.advanceTime(SYNC_DURATION_MS);

    expect(app.getSpokenTexts().at(-1)).toMatch(expectedText);
    expect(app.getLabels()).toEqual([]);
  }
);
