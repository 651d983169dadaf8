// Two phones on one account, under random edits, outages, lost responses and kills.
import fc from 'fast-check';
import { CAFE, createPlace, LIBRARY, PHARMACY } from '../support/fixedMaps';
import {
  startSecondPhone,
  startSignedInProcess,
  SYNC_DURATION_MS,
} from './appProcess';

const DESTINATIONS = [LIBRARY, CAFE, PHARMACY];
const LABELS = ['Home', 'Work', 'Gym'];
const NUMERIC_SETTINGS = ['speechRate', 'walkSpeedMps'];
const FAILURE_MODES = [
  'none',
  'none',
  'unreachable',
  'lostResponse',
  'lostResponse',
  'rate_limited',
  'internal',
];

const pickItem = (items, choice) => items[choice % items.length];

// An edit returns the `target` that it changed, or nothing if its list was empty.
const EDITS = {
  save: (app, _choice, stepIndex) => {
    const place = { ...createPlace(`Door ${stepIndex}`, 0, 0), name: 'Door' };
    app.places.savePlace(place);
    return { target: place.providerId, value: place.name };
  },
  rename: (app, choice, stepIndex) => {
    const savedPlace = pickItem(app.getPlacesState().savedPlaces, choice);
    const value = pickItem(LABELS, stepIndex);
    if (savedPlace) app.places.renamePlace(savedPlace.id, value);
    return savedPlace && { target: savedPlace.place.providerId, value };
  },
  deletePlace: (app, choice) => {
    const savedPlace = pickItem(app.getPlacesState().savedPlaces, choice);
    if (savedPlace) app.places.deletePlace(savedPlace);
    return savedPlace && { target: savedPlace.place.providerId };
  },
  visit: (app, choice) => {
    const place = pickItem(DESTINATIONS, choice);
    app.places.recordDestination(place, choice % 2 === 0);
    return { target: place.providerId, value: choice % 2 === 0 };
  },
  deleteVisit: (app, choice) => {
    const entry = pickItem(app.getPlacesState().history, choice);
    if (entry) app.places.deleteHistoryEntry(entry);
    return entry && { target: entry.place.providerId };
  },
  clearHistory: app => {
    app.places.clearHistory();
    return { target: 'history' };
  },
  changeSetting: (app, choice) => {
    const edit = {
      target: pickItem(NUMERIC_SETTINGS, choice),
      value: 1 + choice / 100,
    };
    app.settings.updateSettings({ [edit.target]: edit.value });
    return edit;
  },
};

const EVENTS = {
  setOnline: (app, choice) => app.setOnline(choice % 3 > 0),
  setFailureMode: (app, choice) =>
    app.backend.setFailureMode(pickItem(FAILURE_MODES, choice)),
  setDelay: (app, choice) =>
    app.backend.setDelay(pickItem([0, 0, 3000, 9000], choice)),
  refresh: app => void app.account.refreshProfile(),
  kill: (app, choice) => app.killAfterWrites(choice % 3),
};

const stepArbitrary = fc.record({
  phoneIndex: fc.nat(1),
  type: fc.constantFrom(
    'save',
    'visit',
    ...Object.keys({ ...EDITS, ...EVENTS })
  ),
  choice: fc.nat(99),
  pauseMs: fc.constantFrom(100, 2500, 10_000),
});

async function runScenario(steps) {
  const firstApp = await startSignedInProcess();
  const { backend, clock, record } = firstApp;
  const apps = [
    firstApp,
    await startSecondPhone(firstApp, { clockErrorMs: 3_600_000 }),
  ];
  const edits = [];
  for (const [
    stepIndex,
    { phoneIndex, type, choice, pauseMs },
  ] of steps.entries()) {
    const app = apps[phoneIndex];
    const edit = (EDITS[type] ?? EVENTS[type])(app, choice, stepIndex);
    if (edit) edits.push({ ...edit, type, phoneIndex });
    await clock.advanceTime(pauseMs);
    if (type === 'kill') apps[phoneIndex] = await app.restart();
  }

  backend.setDelay(0);
  backend.setFailureMode('none');
  apps.forEach(app => app.setOnline(true));
  await clock.advanceTime(SYNC_DURATION_MS);
  for (const app of [...apps, ...apps]) await app.account.refreshProfile();
  return { apps, record, edits };
}

/** Either phone's last edit may reach the server last. */
function getLastEditOfEachPhone(edits) {
  return [0, 1].flatMap(
    index => edits.findLast(({ phoneIndex }) => phoneIndex === index) ?? []
  );
}

function expectPhoneToEqualServer(app, { savedPlaces, history, settings }) {
  expect(app.getPlacesState()).toMatchObject({
    savedPlaces,
    history,
    pendingWriteCount: 0,
  });
  expect(app.getSettings()).toEqual(settings);
}

function expectSavedPlaceOutcome({ savedPlaces }, edits, providerId) {
  const ownEdits = edits.filter(({ target }) => target === providerId);
  const rows = savedPlaces.filter(
    ({ place }) => place.providerId === providerId
  );
  const isDeleted = ownEdits.some(({ type }) => type === 'deletePlace');
  expect(rows).toHaveLength(isDeleted ? 0 : 1);
  const renames = getLastEditOfEachPhone(
    ownEdits.filter(({ type }) => type === 'rename')
  );
  if (isDeleted || renames.length === 0) return;
  expect(renames.map(({ value }) => value)).toContain(
    rows[0].label.replace(/ \d+$/, '')
  );
}

function expectHistoryOutcome({ history }, edits, providerId) {
  const ownEdits = edits.filter(({ target }) =>
    [providerId, 'history'].includes(target)
  );
  const entries = history.filter(
    ({ place }) => place.providerId === providerId
  );
  const visits = ownEdits.filter(({ type }) => type === 'visit');
  const isEveryVisitRemoved = visits.every(
    visit =>
      ownEdits.findLast(({ phoneIndex }) => phoneIndex === visit.phoneIndex)
        .type !== 'visit'
  );
  if (isEveryVisitRemoved) expect(entries).toEqual([]);

  const lastEdit = ownEdits.at(-1);
  if (lastEdit?.type === 'visit') {
    expect(entries).toMatchObject([{ completed: lastEdit.value }]);
  }
}

function expectSettingOutcome({ settings }, edits, name) {
  const lastEdits = getLastEditOfEachPhone(
    edits.filter(({ target }) => target === name)
  );
  if (lastEdits.length > 0)
    expect(lastEdits.map(({ value }) => value)).toContain(settings[name]);
}

test('both phones end equal to the server, with no accepted write lost or doubled', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 60, size: 'max' }),
    async steps => {
      const { apps, record, edits } = await runScenario(steps);

      apps.forEach(app => expectPhoneToEqualServer(app, record));
      edits
        .filter(({ type }) => type === 'save')
        .forEach(({ target }) =>
          expectSavedPlaceOutcome(record, edits, target)
        );
      DESTINATIONS.forEach(({ providerId }) =>
        expectHistoryOutcome(record, edits, providerId)
      );
      NUMERIC_SETTINGS.forEach(name =>
        expectSettingOutcome(record, edits, name)
      );
    }
  );

  await fc.assert(property, { seed: 20270108, numRuns: 100 });
});
