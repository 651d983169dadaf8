// Shared steps of the Device tab's tests, through the rendered App.
import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';

export async function pressControl(app, name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await app.advanceTime(1000);
}

export async function renderDeviceTab(wearableState = {}) {
  const app = await renderApp();
  app.wearable.store.setState({ isPoweredOn: true, ...wearableState });
  await pressControl(app, /^Device/, 'tab');
  return app;
}

export async function pairOnScreen(app) {
  await pressControl(app, 'Scan');
  await pressControl(app, 'Pair Noonward NW000001');
}

export async function renderPairedDeviceTab(wearableState) {
  const app = await renderDeviceTab(wearableState);
  await pairOnScreen(app);
  return app;
}
