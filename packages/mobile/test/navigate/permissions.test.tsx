// Navigate with the location or microphone permission refused.
import { screen } from '@testing-library/react-native';
import { changePermissionInSettings } from '../../dev/devices/phoneState';
import { getButtonLabels, openApp } from '../support/screenActions';

const ALL_GRANTED = {
  location: 'granted',
  microphone: 'granted',
  bluetooth: 'granted',
  notifications: 'granted',
};

function openAppWith(permissions, promptAnswer = 'granted') {
  return openApp({
    phoneState: {
      permissions: { ...ALL_GRANTED, ...permissions },
      promptAnswer,
    },
  });
}

test.each(['denied', 'approximate'])(
  '%s location shows a banner that links to the phone settings',
  async location => {
    const app = await openAppWith({ location });
    expect(screen.getByText(/^Guidance needs location/)).toBeVisible();
    await app.pressButton('Open phone settings');
    expect(app.phone.store.getState().openedSettings).toBe('app');
  }
);

test('search works with location denied, without distances', async () => {
  const app = await openAppWith({ location: 'denied' });
  await app.searchFor('pharmacy');
  expect(getButtonLabels(/^Riverside/)).toEqual([
    'Riverside Pharmacy, 31 Quay Lane',
  ]);
});

test('Route Preview offers the banner in place of Start when location is denied', async () => {
  const app = await openAppWith({ location: 'denied' });
  await app.previewRoute();
  expect(screen.getByText(/^Guidance needs location/)).toBeVisible();
  expect(getButtonLabels('Start')).toEqual([]);
});

test('Route Preview loads once location is allowed in the phone settings', async () => {
  const app = await openAppWith({ location: 'denied' });
  await app.previewRoute();
  await app.applyChange(() =>
    changePermissionInSettings(app.phone.store, 'location', 'granted')
  );
  await app.advanceTime(2000);
  expect(getButtonLabels('Start')).toEqual(['Start']);
});

test('My Location asks for the permission on first use, then answers', async () => {
  const app = await openAppWith({ location: 'undetermined' });
  await app.pressButton('My Location');
  expect(app.getSpokenTexts()).toEqual([
    expect.stringMatching(/^14 Mill Street/),
  ]);
});

test('My Location says what it needs when location is denied', async () => {
  const app = await openAppWith({ location: 'denied' });
  await app.pressButton('My Location');
  expect(app.getSpokenTexts()).toEqual([
    expect.stringMatching(/needs your precise location/),
  ]);
});

test('the voice button is hidden when the microphone is denied', async () => {
  await openAppWith({ microphone: 'denied' });
  expect(getButtonLabels('Voice search')).toEqual([]);
});

test('refusing the microphone prompt hides the voice button and says why', async () => {
  const app = await openAppWith({ microphone: 'undetermined' }, 'denied');
  await app.pressButton('Voice search');
  expect(getButtonLabels('Voice search')).toEqual([]);
  expect(app.getSpokenTexts()).toEqual([
    expect.stringMatching(/needs the microphone/),
  ]);
});
