// The tabs, and the note on Navigate about the cane or guide dog.
import { screen } from '@testing-library/react-native';
import { openApp } from '../support/screenActions';

const SAFETY_NOTE = /complements your cane or guide dog/;

test('shows the five tabs in order', async () => {
  await openApp();
  expect(
    screen.getAllByRole('tab').map(tab => tab.props.accessibilityLabel)
  ).toEqual(['Navigate', 'Explore', 'My Places', 'Device', 'Settings']);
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
