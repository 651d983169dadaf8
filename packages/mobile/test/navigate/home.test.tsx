// The tabs, and the note on Navigate about the cane or guide dog.
import { screen } from '@testing-library/react-native';
import { getButtonLabels, openApp } from '../support/screenActions';

const SAFETY_NOTE = /complements your cane or guide dog/;

test('shows the five tabs in order', async () => {
  await openApp();
  expect(getButtonLabels(/./).slice(-5)).toEqual([
    'Navigate',
    'Explore',
    'My Places',
    'Device',
    'Settings',
  ]);
});

test("opening a tab moves focus to the screen's title", async () => {
  const app = await openApp();
  await app.openTab('Settings');
  expect(app.getFocusedLabel()).toBe('Settings');
});

test('the sensors stop on a tab that shows no directions', async () => {
  const app = await openApp();
  await app.openTab('Settings');
  expect(app.phone.fixes.getListenerCount()).toBe(0);
  expect(app.phone.compassReadings.getListenerCount()).toBe(0);
});

test('the cane note stays dismissed after a restart', async () => {
  const app = await openApp();
  expect(screen.getByText(SAFETY_NOTE)).toBeVisible();
  await app.pressButton('Dismiss');
  screen.unmount();
  await openApp({ storedItems: app.storedItems });
  expect(screen.queryByText(SAFETY_NOTE)).toBeNull();
});

test('focus moves to the title when the pressed control disappears', async () => {
  const app = await openApp();
  const focusMove = jest.fn();
  app.phone.focusMoves.subscribe(focusMove);
  await app.pressButton('Dismiss');
  expect(focusMove).toHaveBeenCalledTimes(1);
  expect(app.getFocusedLabel()).toBe('Where to?');
});

test('focus stays on a pressed control that remains', async () => {
  const app = await openApp();
  const focusMove = jest.fn();
  app.phone.focusMoves.subscribe(focusMove);
  await app.pressButton('My Location');
  expect(focusMove).not.toHaveBeenCalled();
});
