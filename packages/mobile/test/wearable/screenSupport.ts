// Shared steps of the Device tab's tests, through the rendered App.
import { openApp } from '../support/screenActions';

export async function renderDeviceTab(wearableState = {}) {
  const app = await openApp();
  app.wearable.store.setState({ isPoweredOn: true, ...wearableState });
  await app.openTab('Device');
  return app;
}

export async function pairOnScreen(app) {
  await app.pressButton('Scan');
  await app.pressButton('Pair Noonward NW000001');
}

export async function renderPairedDeviceTab(wearableState) {
  const app = await renderDeviceTab(wearableState);
  await pairOnScreen(app);
  return app;
}
