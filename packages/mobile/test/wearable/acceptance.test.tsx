// The wearable's two acceptance checks, through the rendered App.
import { addUtcMonths } from '@noonward/shared';
import { screen } from '@testing-library/react-native';
import { createFixedRoute, LIBRARY } from '../support/fixedMaps';
import {
  pairOnScreen,
  renderDeviceTab,
  renderPairedDeviceTab,
} from './screenSupport';

test('pairing while signed in registers the wearable, with a warranty and three months of access', async () => {
  const app = await renderDeviceTab();
  const account = await app.signIn();

  await pairOnScreen(app);

  expect(account.wearables).toMatchObject([{ serial: 'NW000001' }]);
  expect(
    screen.getByLabelText('Connected, Warranty until 8 January 2029')
  ).toBeOnTheScreen();
  const registeredAt = new Date(account.wearables[0].registeredAt);
  expect(app.runtime.stores.account.getState().profile.deviceAccessEndsAt).toBe(
    addUtcMonths(registeredAt, 3).toISOString()
  );
});

test('switching the wearable off during guidance announces the fallback to phone heading', async () => {
  const app = await renderPairedDeviceTab();
  await app.applyChange(() =>
    app.runtime.guidance.startGuidance(LIBRARY, createFixedRoute())
  );
  await app.advanceTime(30_000);

  await app.applyChange(() =>
    app.wearable.store.setState({ isPoweredOn: false })
  );

  expect(app.getSpokenTexts().at(-1)).toBe(
    'Wearable disconnected. Guidance is using phone heading. Object alerts are off.'
  );
  expect(app.runtime.stores.guidance.getState().state).toBe('guiding');
});
