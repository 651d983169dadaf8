// The Route Preview screen.
import { screen } from '@testing-library/react-native';
import { ApiError } from '../../src/services/apiError';
import { createFixedMaps, createFixedRoute } from '../support/fixedMaps';
import { getButtonLabels, openApp } from '../support/screenActions';

async function openPreview(mapsOverrides = {}) {
  const app = await openApp({
    maps: { ...createFixedMaps(), ...mapsOverrides },
  });
  await app.previewRoute();
  return app;
}

test('focus lands on the time, distance and step count', async () => {
  const app = await openPreview();
  expect(app.getFocusedLabel()).toBe(
    '4 minutes walking, 300 metres, 4 route steps'
  );
});

test('sums up crossings and stairs', async () => {
  await openPreview();
  expect(
    screen.getByText('1 crossing, with signals. No stairs mapped.')
  ).toBeVisible();
});

test('points out a main-road crossing without signals', async () => {
  const route = createFixedRoute();
  const step = route.steps[2];
  step.crossing = { ...step.crossing, isMainRoad: true, control: 'unmarked' };
  await openPreview({ route: async () => route });
  expect(
    screen.getByText(/main-road crossing without signals: Chapel Lane/)
  ).toBeVisible();
});

test('lists each step with its length', async () => {
  await openPreview();
  expect(
    screen.getByLabelText(/^Turn right, 3 o'clock, on Park Road.* 100 metres/)
  ).toBeVisible();
});

test('"Read all steps" speaks every step in order', async () => {
  const app = await openPreview();
  await app.pressButton('Read all steps');
  await app.advanceTime(40_000);
  expect(app.getSpokenTexts()).toEqual(
    createFixedRoute().steps.map(step =>
      expect.stringContaining(step.instruction)
    )
  );
});

test.each(['Stop reading', 'Back'])(
  '"%s" ends the reading',
  async buttonName => {
    const app = await openPreview();
    await app.pressButton('Read all steps');
    await app.pressButton(buttonName);
    await app.advanceTime(40_000);
    expect(app.phone.store.getState().utterances).toMatchObject([
      { result: 'interrupted' },
    ]);
  }
);

test('reports "No connection" when routing offline', async () => {
  const app = await openApp();
  await app.searchFor('pharmacy');
  await app.setPhoneState({ isOnline: false });
  await app.pressButton(/^Riverside/);
  expect(screen.getByText('No connection')).toBeVisible();
});

test("shows the server's reason when there is no route, and still offers Save", async () => {
  const refusal = new ApiError(
    'refused',
    'That is too far to walk.',
    422,
    'too_far'
  );
  await openPreview({ route: () => Promise.reject(refusal) });
  expect(screen.getByText(refusal.message)).toBeVisible();
  expect(getButtonLabels(/^(Save|Start)$/)).toEqual(['Save']);
});

test('Save asks a guest to sign in', async () => {
  const app = await openPreview();
  await app.pressButton('Save');
  expect(screen.getByRole('header', { name: 'Sign In' })).toBeVisible();
});

test('Back returns focus to the result that was chosen', async () => {
  const app = await openApp();
  await app.searchFor('central library');
  await app.pressButton(/^Central Library stop/);
  await app.pressButton('Back');
  expect(app.getFocusedLabel()).toMatch(/^Central Library stop/);
});
