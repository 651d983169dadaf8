import { fireEvent, screen } from '@testing-library/react-native';
import { CAFE, LIBRARY } from '../support/fixedMaps';
import { getHistoryNames, getLabels, startSignedInProcess } from './appProcess';
import {
  expectScreenTitle,
  renderGuestApp,
  renderSignedInApp,
} from './screenDriver';

async function openMyPlaces() {
  const app = await renderSignedInApp({
    savedPlaces: [LIBRARY, CAFE],
    destinations: [CAFE, LIBRARY],
  });
  await app.openTab('My Places');
  return app;
}

function getLibraryRow() {
  return screen.getByRole('button', { name: /^Central Library/ });
}

async function pressLibraryAction(app, actionName) {
  await app.pressButton('More actions for Central Library');
  await app.pressButton(`${actionName}, Central Library`);
}

test('a place saved on one phone appears in My Places on a second', async () => {
  const { backend, clock, places, record } = await startSignedInProcess();
  places.savePlace(LIBRARY);
  const app = await renderGuestApp({ backend, clock });

  await app.openTab('My Places');
  await app.pressButton('Sign In');
  await app.submitForm('Sign In', {
    Email: record.email,
    Password: record.password,
  });

  expect(getLibraryRow()).toHaveAccessibleName(
    'Central Library, 2 Market Square'
  );
});

describe.each([
  ['Saved', ['Go', 'Rename', 'Delete'], getLabels],
  ['History', ['Go', 'Delete'], getHistoryNames],
])('a row under %s', (segmentName, expectedActions, getNames) => {
  async function openSegment() {
    const app = await openMyPlaces();
    await app.openTab(segmentName);
    return app;
  }

  test('offers its actions to a screen reader', async () => {
    await openSegment();

    expect(
      getLibraryRow().props.accessibilityActions.map(({ label }) => label)
    ).toEqual(expectedActions);
  });

  test('opens Route Preview with the screen-reader action Go', async () => {
    const app = await openSegment();

    await app.applyChange(() =>
      fireEvent(getLibraryRow(), 'accessibilityAction', {
        nativeEvent: { actionName: 'Go' },
      })
    );

    expectScreenTitle(LIBRARY.name);
  });

  test.each([
    [true, [CAFE.name]],
    [false, [LIBRARY.name, CAFE.name]],
  ])(
    'with Delete answered %s leaves %j',
    async (isConfirmed, expectedNames) => {
      const app = await openSegment();
      await pressLibraryAction(app, 'Delete');

      await app.answerDialog(isConfirmed);

      expect(getNames(app.record)).toEqual(expectedNames);
    }
  );

  test('passes focus to the next row when it is deleted', async () => {
    const app = await openSegment();
    await pressLibraryAction(app, 'Delete');

    await app.answerDialog(true);
    await app.advanceTime(1000);

    expect(app.getFocusedLabel()).toMatch(CAFE.name);
  });
});

test('Clear History asks first, then empties the history', async () => {
  const app = await openMyPlaces();
  await app.openTab('History');
  await app.pressButton('Clear History');
  expect(app.record.history).toHaveLength(2);

  await app.answerDialog(true);

  expect(screen.getByText('No history')).toBeOnTheScreen();
  expect(app.record.history).toEqual([]);
});

test('"Save where I am" adds a row for the current position', async () => {
  const app = await openMyPlaces();

  await app.pressButton('Save where I am');

  expect(
    screen.getByRole('button', { name: /^Spot near 14 Mill Street/ })
  ).toBeOnTheScreen();
});

test('the location stays current while "Save where I am" is shown', async () => {
  const app = await openMyPlaces();

  await app.advanceTime(5000);

  expect(app.runtime.stores.position.getState().fix).not.toBeNull();
});

test('signing out closes the route to a saved place', async () => {
  const app = await openMyPlaces();
  await pressLibraryAction(app, 'Go');
  await app.openTab('Settings');
  await app.pressButton(/^Account/);
  await app.pressButton('Sign Out');
  await app.answerDialog(true);

  await app.openTab('My Places');

  expectScreenTitle('My Places');
});

describe('Rename', () => {
  async function openRename() {
    const app = await openMyPlaces();
    await pressLibraryAction(app, 'Rename');
    return app;
  }

  test('shows the new label in the list', async () => {
    const app = await openRename();

    await app.submitForm('Save', { Name: '  Work ' });

    expect(
      screen.getByRole('button', { name: 'Work, 2 Market Square' })
    ).toBeOnTheScreen();
  });

  test.each([
    [' ', 'Enter a name for this place.'],
    ['x'.repeat(61), 'The name can have at most 60 characters.'],
  ])('refuses "%s" aloud', async (label, expectedText) => {
    const app = await openRename();

    await app.submitForm('Save', { Name: label });

    expect(app.getSpokenTexts().at(-1)).toBe(expectedText);
  });

  test.each([
    [true, 'My Places'],
    [false, 'Rename'],
  ])(
    'asks before discarding typed text; %s leads to %s',
    async (isConfirmed, expectedTitle) => {
      const app = await openRename();
      await app.fillFields({ Name: 'Work' });
      await app.pressButton('Back');

      await app.answerDialog(isConfirmed);

      expectScreenTitle(expectedTitle);
    }
  );
});

test('an offline change shows as pending until it has synced', async () => {
  const app = await renderSignedInApp();
  await app.openTab('My Places');
  await app.setOnline(false);
  await app.applyChange(() => app.runtime.places.savePlace(LIBRARY));
  expect(
    screen.getByText('No connection. 1 change will sync later.')
  ).toBeOnTheScreen();
  expect(getLibraryRow()).toHaveAccessibleName(/Waiting to sync/);

  await app.setOnline(true);

  expect(screen.queryByText(/sync/)).toBeNull();
});

test('a refusal shows until it is dismissed', async () => {
  const app = await openMyPlaces();
  app.backend.setFailureMode(
    'too_many_places',
    ({ method }) => method === 'POST'
  );
  await app.applyChange(() => app.runtime.places.savePlace(CAFE));
  expect(screen.getByText(/^Could not save Millstone Cafe/)).toBeOnTheScreen();

  await app.pressButton('Dismiss');

  expect(screen.queryByText(/^Could not save/)).toBeNull();
});

test('after a 401, Sign In opens with the email filled in', async () => {
  const app = await renderSignedInApp();
  app.record.tokens.clear();

  await app.openTab('My Places');
  await app.pressButton('Sign In');

  expect(screen.getByLabelText('Email')).toHaveDisplayValue(app.record.email);
});

test('a list that could not be fetched is not called empty', async () => {
  const app = await renderGuestApp();
  app.backend.setFailureMode('unavailable', ({ method }) => method === 'GET');
  await app.applyChange(() =>
    app.runtime.account.signIn(app.backend.seedAccount())
  );

  await app.openTab('My Places');

  expect(screen.getByText('Not loaded yet')).toBeOnTheScreen();
});
