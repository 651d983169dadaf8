// A walk, as the Guidance screen shows and speaks it.
import { screen } from '@testing-library/react-native';
import { openApp } from '../support/screenActions';

const FIRST_TURN = "Turn right, 3 o'clock, on Park Road";

async function openGuidance() {
  const app = await openApp();
  await app.startGuidance();
  return {
    ...app,
    getSession: () => app.runtime.stores.guidance.getState().session,
  };
}

test('turn cues are heard at 50 m, at 15 m and at the turn', async () => {
  const app = await openGuidance();
  await app.walkFor(90_000);
  expect(app.getSpokenTexts().slice(-3)).toEqual([
    expect.stringMatching(/^In 50 metres, turn right/),
    expect.stringMatching(/^In 15 metres, turn right/),
    expect.stringMatching(/^Now turn right/),
  ]);
});

test('straying 40 m announces "Off route" and loads a new route', async () => {
  const app = await openGuidance();
  await app.walkFor(20_000);
  const firstRouteId = app.getSession().route.id;
  app.walker.leaveRoute(40);
  await app.advanceTime(4000);
  expect(app.getSpokenTexts()).toContainEqual(
    expect.stringMatching(/^Off route/)
  );
  expect(app.getSession().route.id).not.toBe(firstRouteId);
});

test('Simplified Map gets only the route, position and destination, and guidance continues', async () => {
  const app = await openGuidance();
  await app.openTab('Simplified Map');
  await app.walkFor(45_000);
  const { route, position } = app.getSession();
  expect(screen.getByTestId('route-map').props.mapProps).toEqual({
    geometry: route.geometry,
    destination: route.destination,
    position,
  });
  expect(app.getSpokenTexts().at(-1)).toMatch(/^In 50 metres/);
});

test('the Arrow view shows the distance, the next instruction and what follows', async () => {
  await openGuidance();
  expect(screen.getByText('100 m')).toBeVisible();
  expect(
    screen.getByLabelText(`${FIRST_TURN}. Then a crossing: Chapel Lane.`)
  ).toBeVisible();
  expect(screen.getByText('Central Library · 300 m · 4 min')).toBeVisible();
});

test('a crossing is described, never commanded', async () => {
  const app = await openGuidance();
  await app.walkFor(100_000);
  expect(
    screen.getByLabelText(
      'Crossing: Chapel Lane. Signals with sound, tactile paving.'
    )
  ).toBeVisible();
});

test("the distance's screen-reader label changes once in 80 m", async () => {
  const app = await openGuidance();
  const labels = new Set();
  await app.walkFor(5000);
  for (let second = 0; second < 66; second++) {
    await app.walkFor(1000);
    labels.add(screen.getByLabelText(/^Within/).props.accessibilityLabel);
  }
  expect([...labels]).toEqual(['Within 100 metres', 'Within 50 metres']);
});

test('focus starts on Repeat, so the screen reader does not double the first cue', async () => {
  const app = await openGuidance();
  expect(app.getFocusedLabel()).toBe('Repeat');
});

test('Repeat speaks the current instruction', async () => {
  const app = await openGuidance();
  await app.advanceTime(20_000);
  await app.pressButton('Repeat');
  expect(app.getSpokenTexts().at(-1)).toMatch(/turn right/i);
  expect(app.phone.store.getState().utterances.at(-1).result).toBeNull();
});

test('offline, a banner says that rerouting is unavailable', async () => {
  const app = await openGuidance();
  await app.setPhoneState({ isOnline: false });
  expect(
    screen.getByText('No connection. Rerouting is unavailable.')
  ).toBeVisible();
  expect(screen.getByText(FIRST_TURN)).toBeVisible();
});

test("off route, it shows the route's distance and direction in place of the turn", async () => {
  const app = await openGuidance();
  await app.setPhoneState({ isOnline: false });
  await app.walkFor(20_000);
  app.walker.leaveRoute(40);
  await app.advanceTime(4000);
  expect(screen.getByText('40 m')).toBeVisible();
  expect(
    screen.getByLabelText(/^Off route\. Direction of the route: 9 o'clock/)
  ).toBeVisible();
  expect(screen.queryByText(FIRST_TURN)).toBeNull();
});

test('without GPS, it shows "Location uncertain" in place of the turn', async () => {
  const app = await openGuidance();
  app.walker.store.setState({ gps: 'Lost' });
  await app.advanceTime(12_000);
  expect(screen.getByText('Location uncertain')).toBeVisible();
  expect(screen.queryByText(FIRST_TURN)).toBeNull();
});

test('walking backwards shows "Wrong way"', async () => {
  const app = await openGuidance();
  await app.walkFor(35_000);
  await app.walkFor(25_000, 'backwards');
  expect(screen.getByText('Wrong way')).toBeVisible();
});
