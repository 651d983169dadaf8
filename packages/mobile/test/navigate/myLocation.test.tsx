// My Location, from the Navigate screen.
import { screen } from '@testing-library/react-native';
import { createFixedMaps } from '../support/fixedMaps';
import { ApiError } from '../../src/services/apiError';
import { openApp } from '../support/screenActions';

const ANSWER =
  "14 Mill Street. Nearest cross street: Park Road, 100 metres, 12 o'clock.";

test('a guest hears the street address within three seconds of one press', async () => {
  const app = await openApp();
  const pressTimeMs = app.clock.getTimeMs();
  await app.pressButton('My Location');
  const [utterance] = app.phone.store.getState().utterances;
  expect(utterance.text).toBe(ANSWER);
  expect(utterance.startMs - pressTimeMs).toBeLessThan(3000);
});

test('shows the answer under the button', async () => {
  const app = await openApp();
  await app.pressButton('My Location');
  expect(screen.getByText(ANSWER)).toBeVisible();
});

test('says "No connection" when offline', async () => {
  const app = await openApp({ phoneState: { isOnline: false } });
  await app.pressButton('My Location');
  expect(app.getSpokenTexts()).toEqual(['No connection.']);
});

test('names GPS as the fault when no fix arrives', async () => {
  const app = await openApp();
  app.walker.store.setState({ gps: 'Lost' });
  await app.advanceTime(12_000);
  await app.pressButton('My Location');
  await app.advanceTime(10_000);
  expect(app.getSpokenTexts()).toEqual([
    expect.stringMatching(/^No GPS signal/),
  ]);
});

test("speaks the server's refusal outside the map", async () => {
  const refusal = new ApiError(
    'refused',
    'You are outside the map.',
    422,
    'outside_map'
  );
  const app = await openApp({
    maps: { ...createFixedMaps(), reverse: () => Promise.reject(refusal) },
  });
  await app.pressButton('My Location');
  expect(app.getSpokenTexts()).toEqual([refusal.message]);
});

test('a second press during a slow lookup makes no second request', async () => {
  const app = await openApp();
  app.backend.setDelay(3000);
  await app.pressButton('My Location');
  await app.pressButton('My Location');
  expect(app.getRequests('/maps/reverse')).toHaveLength(1);
  expect(app.getSpokenTexts()).toEqual([ANSWER]);
});
