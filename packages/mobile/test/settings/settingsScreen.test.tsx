// Each setting, changed on the Settings screen, takes effect and is kept.
import { screen } from '@testing-library/react-native';
import { PALETTES } from '../../src/theme/tokens';
import { getButtonLabels, openApp } from '../support/screenActions';

let app;

beforeEach(async () => {
  app = await openApp();
  await app.openTab('Settings');
});

async function chooseOption(title, option) {
  await app.pressButton(new RegExp(`^${title},`));
  await app.pressControl('radio', new RegExp(`^${option}`));
}

async function restartOnSettings() {
  screen.unmount();
  app = await openApp({ storedItems: app.storedItems });
  await app.openTab('Settings');
}

describe('taking effect', () => {
  test('speech rate sets the rate of the voice', async () => {
    await app.pressButton(/^Increase Speech rate/);
    await app.pressButton(/^Increase Speech rate/);
    await app.openTab('Navigate');
    await app.pressButton('My Location');
    expect(app.phone.store.getState().utterances.at(-1)).toMatchObject({
      text: expect.stringMatching(/^14 Mill/),
      rate: 1.2,
    });
  });

  test('brief verbosity keeps a crossing and drops its detail', async () => {
    await chooseOption('Verbosity', 'Brief');
    await app.openTab('Navigate');
    await app.previewRoute();
    expect(screen.getByText('Cross Chapel Lane')).toBeVisible();
    expect(screen.queryByText(/tactile/i)).toBeNull();
  });

  test('imperial units and cardinal directions reword Results', async () => {
    await chooseOption('Units', 'Imperial');
    await chooseOption('Direction style', 'Cardinal');
    await app.openTab('Navigate');
    await app.searchFor('pharmacy');
    expect(getButtonLabels(/^Riverside/)).toEqual([
      'Riverside Pharmacy, 31 Quay Lane, 620 feet, south-east',
    ]);
  });

  test('imperial units and cardinal directions reword Guidance', async () => {
    await chooseOption('Units', 'Imperial');
    await chooseOption('Direction style', 'Cardinal');
    await app.openTab('Navigate');
    await app.startGuidance();
    expect(screen.getByText('330 ft')).toBeVisible();
    expect(screen.getByText('Turn right, east, on Park Road')).toBeVisible();
  });

  test('walking speed changes the estimated time', async () => {
    await chooseOption('Walking speed', '0.6');
    await app.openTab('Navigate');
    await app.previewRoute();
    expect(screen.getByText('8 min')).toBeVisible();
  });

  test('the default view is the one that a walk starts in', async () => {
    await chooseOption('Default view', 'Simplified Map');
    await app.openTab('Navigate');
    await app.startGuidance();
    expect(
      screen.getByRole('button', { name: 'Simplified Map' })
    ).toBeSelected();
  });

  test('a wider Explore radius lists places further away', async () => {
    await app.signIn();
    await chooseOption('Explore radius', '500');
    await app.openTab('Explore');
    await app.pressButton('Food');
    expect(getButtonLabels(/^The Ferryman/)).toHaveLength(1);
  });

  test('"Avoid stairs" goes with the route request', async () => {
    await app.pressControl('switch', 'Avoid stairs');
    await app.openTab('Navigate');
    await app.previewRoute();
    expect(app.getRequests('/maps/route')).toMatchObject([
      { body: { avoidStairs: true } },
    ]);
  });

  test('the dark appearance recolours the screens', async () => {
    await chooseOption('Appearance', 'Dark');
    expect(screen.getByText('Speech rate')).toHaveStyle({
      color: PALETTES.dark.text,
    });
  });
});

describe('after a restart', () => {
  test.each([
    ['Verbosity', 'Brief'],
    ['Direction style', 'Cardinal'],
    ['Units', 'Imperial'],
    ['Walking speed', '0.8 metres per second'],
    ['Default view', 'Simplified Map'],
    ['Explore radius', '1 kilometre'],
    ['Appearance', 'Dark'],
  ])('%s is still %s', async (title, option) => {
    await chooseOption(title, option);
    await restartOnSettings();
    expect(
      screen.getByRole('button', { name: `${title}, ${option}` })
    ).toBeVisible();
  });

  test.each([/^Avoid stairs/, /^Share diagnostics/])(
    '%s is still on',
    async name => {
      await app.pressControl('switch', name);
      await restartOnSettings();
      expect(screen.getByRole('switch', { name })).toBeChecked();
    }
  );

  test('the speech rate is kept', async () => {
    await app.pressButton(/^Decrease Speech rate/);
    await restartOnSettings();
    expect(screen.getByLabelText('Speech rate, 0.9 times')).toBeVisible();
  });
});

test('after a choice, focus returns to its row, which reads the new value', async () => {
  await chooseOption('Units', 'Imperial');
  expect(app.getFocusedLabel()).toBe('Units, Imperial');
});

test('the speech rate stops at its lower limit', async () => {
  for (let pressCount = 0; pressCount < 6; pressCount++)
    await app.pressButton(/^Decrease Speech rate/);
  expect(
    screen.getByRole('button', { name: 'Decrease Speech rate, now 0.5 times' })
  ).toBeDisabled();
});

test('credits OpenStreetMap', () => {
  expect(screen.getByText(/© OpenStreetMap contributors/)).toBeVisible();
});

test('the Account row takes a guest to Sign In', async () => {
  await app.pressButton(/^Account/);
  expect(screen.getByRole('header', { name: 'Sign In' })).toBeVisible();
});
