// Guidance through the whole app, from the search field.
import { screen } from '@testing-library/react-native';
import { openApp } from '../support/screenActions';

async function startGuidedApp() {
  const app = await openApp();
  await app.startGuidance();
  await app.advanceTime(10_000);
  app.phone.store.setState({ utterances: [] });
  return app;
}

test('turn cues are heard at 50 m, at 15 m and at the turn', async () => {
  const app = await startGuidedApp();
  await app.walkFor(85_000);
  expect(app.getSpokenTexts()).toEqual([
    expect.stringMatching(/^In 50 metres, turn right/),
    expect.stringMatching(/^In 15 metres, turn right/),
    expect.stringMatching(/^Now turn right/),
  ]);
});

test('straying 40 m for two fixes is announced and loads a new route', async () => {
  const app = await startGuidedApp();
  const getRouteId = () =>
    app.runtime.stores.guidance.getState().session.route.id;
  const firstRouteId = getRouteId();
  await app.applyChange(() => app.walker.leaveRoute(40));
  await app.advanceTime(2000);
  expect(app.getSpokenTexts()).toEqual([expect.stringMatching(/^Off route/)]);
  expect(getRouteId()).not.toBe(firstRouteId);
});

test('going offline says that rerouting is unavailable, and guidance continues', async () => {
  const app = await startGuidedApp();
  await app.walkFor(20_000);
  await app.setPhoneState({ isOnline: false });
  expect(app.getSpokenTexts()).toEqual([
    expect.stringContaining('Rerouting is unavailable'),
  ]);
  await app.walkFor(225_000);
  expect(app.getSpokenTexts()).toContainEqual(
    expect.stringMatching(/^Now turn right/)
  );
  expect(screen.getByRole('button', { name: /^Find the door/ })).toBeTruthy();
});
