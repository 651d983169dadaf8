// Explore's gate, Around Me, Ahead of Me and Place Detail.
import { screen } from '@testing-library/react-native';
import {
  CAFE,
  createFixedMaps,
  createPlace,
  getPointFromStart,
} from '../support/fixedMaps';
import { getButtonLabels, openApp } from '../support/screenActions';

const PLACE_ROW = /metres, /;
const CAFE_ROW = "Millstone Cafe, Cafe, 120 metres, 12 o'clock";
const BAKERY = createPlace('Crumbs', 0, 200, {
  category: 'food',
  kind: 'Bakery',
});

async function openExplore(appOptions, accountOptions) {
  const app = await openApp(appOptions);
  const account = await app.signIn(accountOptions);
  await app.openTab('Explore');
  return { ...app, account };
}

describe('the gate', () => {
  test('a guest gets an explanation and Create Account, and no request is made', async () => {
    const app = await openApp();
    await app.openTab('Explore');
    expect(screen.getByText(/need an account/)).toBeVisible();
    await app.pressButton('Create Account');
    expect(
      screen.getByRole('header', { name: 'Create Account' })
    ).toBeVisible();
    expect(app.backend.requests).toEqual([]);
  });

  test('a new account has three months of access and sees food within 300 m', async () => {
    const app = await openApp();
    await app.applyChange(() =>
      app.runtime.account.signUp({
        email: 'new@example.com',
        password: 'correct horse',
      })
    );
    await app.openTab('Explore');
    expect(
      screen.getByText('Your access runs until 8 April 2027.')
    ).toBeVisible();
    await app.pressButton('Food');
    expect(getButtonLabels(PLACE_ROW)).toEqual([CAFE_ROW]);
  });

  test('an expired account sees its expiry date on Ahead of Me', async () => {
    const app = await openExplore({}, { isExpired: true });
    await app.openTab('Ahead of Me');
    expect(
      screen.getByText(/^Your access expired on \d+ \w+ \d{4}/)
    ).toBeVisible();
    expect(app.getRequests('/maps/nearby')).toEqual([]);
  });

  test("the server's refusal overrides a cached entitlement", async () => {
    const app = await openExplore();
    app.account.trialEndsAt = new Date('2027-01-02T12:00:00Z');
    await app.pressButton('Food');
    expect(
      screen.getByText('Your access expired on 2 January 2027')
    ).toBeVisible();
  });

  test('a rejected token asks for sign-in', async () => {
    const app = await openExplore();
    app.backend.setFailureMode('not_signed_in');
    await app.pressButton('Food');
    expect(screen.getByRole('button', { name: 'Sign In' })).toBeVisible();
  });
});

describe('Around Me', () => {
  test('a row is one sentence: name, kind, distance and direction', async () => {
    const app = await openExplore();
    await app.pressButton('Transport');
    expect(app.getFocusedLabel()).toBe(
      "Central Library stop, Bus stop, 240 metres, 3 o'clock"
    );
  });

  test('an empty category says how to look further', async () => {
    const app = await openExplore();
    await app.pressButton('Shops');
    expect(app.getFocusedLabel()).toBe(
      'Nothing found within 300 metres. You can widen the Explore radius in Settings.'
    );
  });

  test('reports "No connection" when offline', async () => {
    const app = await openExplore();
    await app.setPhoneState({ isOnline: false });
    await app.pressButton('Food');
    expect(screen.getByText('No connection')).toBeVisible();
  });

  test('warns when the list comes from a poor fix', async () => {
    const app = await openExplore();
    app.walker.store.setState({ gps: 'Lost' });
    await app.advanceTime(1000);
    const { fix } = app.runtime.stores.position.getState();
    app.phone.fixes.emit({
      ...fix,
      accuracyM: 120,
      timeMs: app.clock.getTimeMs(),
    });
    await app.pressButton('Food');
    expect(screen.getByText(/^Location uncertain/)).toBeVisible();
  });

  test('"Read nearest" speaks the rows', async () => {
    const app = await openExplore();
    await app.pressButton('Food');
    await app.pressButton('Read nearest');
    expect(app.getSpokenTexts().at(-1)).toBe(
      "Millstone Cafe, 120 metres, 12 o'clock."
    );
  });
});

describe('Ahead of Me', () => {
  async function turnWalker(app, pose) {
    await app.applyChange(() => app.walker.setPose(pose));
    await app.advanceTime(3000);
  }

  test('lists only the places that the walker faces', async () => {
    const app = await openExplore();
    await app.openTab('Ahead of Me');
    expect(getButtonLabels(PLACE_ROW)).toEqual([CAFE_ROW]);
  });

  test('keeps its order as the walker moves, with true distances and directions', async () => {
    const app = await openExplore({ maps: createFixedMaps([CAFE, BAKERY]) });
    await app.openTab('Ahead of Me');
    await turnWalker(app, { ...getPointFromStart(0, 180), bearingDeg: 90 });
    expect(getButtonLabels(PLACE_ROW)).toEqual([
      "Millstone Cafe, Cafe, 60 metres, 3 o'clock",
      "Crumbs, Bakery, 20 metres, 9 o'clock",
    ]);
  });

  test("uses the wearable's heading in place of the phone's compass", async () => {
    const app = await openExplore();
    await app.openTab('Device');
    await app.applyChange(() =>
      app.wearable.store.setState({ isPoweredOn: true })
    );
    await app.pressButton(/^Scan/);
    await app.pressButton(/NW\d+/);
    await app.setPhoneState({ compassDeg: 180 });
    await app.openTab('Explore');
    await app.openTab('Ahead of Me');
    expect(getButtonLabels(PLACE_ROW)).toEqual([CAFE_ROW]);
  });

  test('is complete in a dense centre, however many nearer places lie behind', async () => {
    const placesBehind = Array.from({ length: 1500 }, (_, index) =>
      createPlace(`Shop ${index}`, 0, -10 - index / 20)
    );
    const app = await openExplore({
      maps: createFixedMaps([...placesBehind, CAFE]),
    });
    await app.openTab('Ahead of Me');
    expect(getButtonLabels(PLACE_ROW)).toEqual([CAFE_ROW]);
  });

  test('Refresh lists what is ahead after a turn', async () => {
    const app = await openExplore();
    await app.openTab('Ahead of Me');
    await turnWalker(app, { bearingDeg: 135 });
    await app.pressButton('Refresh');
    expect(getButtonLabels(PLACE_ROW)).toEqual([
      expect.stringMatching(/^Riverside Pharmacy/),
    ]);
  });

  test('without a heading it says how to get one, and lists once it has one', async () => {
    const app = await openExplore();
    // The last compass reading stands until the sensors stop, as they do on Settings.
    await app.openTab('Settings');
    await app.setPhoneState({ compassDeg: null });
    await app.openTab('Explore');
    await app.openTab('Ahead of Me');
    expect(app.getFocusedLabel()).toMatch(/^No heading.*Hold the phone/);
    await turnWalker(app, { bearingDeg: 0 });
    expect(getButtonLabels(PLACE_ROW)).toEqual([CAFE_ROW]);
  });
});

test('the Points of Interest switch turns auto-announce on', async () => {
  const app = await openExplore({
    start: { ...getPointFromStart(0, 100), bearingDeg: 0 },
  });
  await app.openTab('Points of Interest');
  await app.pressControl('switch', 'Auto-announce');
  await app.advanceTime(3000);
  expect(screen.getByRole('switch', { name: 'Auto-announce' })).toBeChecked();
  expect(app.getSpokenTexts().at(-1)).toBe(
    "Millstone Cafe, 20 metres, 11 o'clock."
  );
});

describe('Place Detail', () => {
  async function openCafe() {
    const app = await openExplore();
    await app.pressButton('Food');
    await app.pressButton(CAFE_ROW);
    return app;
  }

  test('shows the name, category, address, distance and direction', async () => {
    await openCafe();
    expect(
      screen.getByRole('header', { name: 'Millstone Cafe' })
    ).toBeVisible();
    for (const label of [
      'Category, Food, Cafe',
      'Address, 28 Mill Street',
      "120 metres, 12 o'clock",
    ]) {
      expect(screen.getByLabelText(label)).toBeVisible();
    }
  });

  test('Go previews the route to the place', async () => {
    const app = await openCafe();
    await app.pressButton('Go');
    expect(app.getRequests('/maps/route')).toMatchObject([
      { body: { to: { providerId: CAFE.providerId } } },
    ]);
    expect(getButtonLabels('Start')).toEqual(['Start']);
  });

  test('Save adds the place to the account', async () => {
    const app = await openCafe();
    await app.pressButton('Save');
    expect(app.account.savedPlaces).toMatchObject([
      { label: 'Millstone Cafe' },
    ]);
    expect(screen.getByRole('button', { name: 'Saved' })).toBeDisabled();
  });
});
