// Drives the rendered app's account and My Places screens by their accessible names.
import { fireEvent, screen } from '@testing-library/react-native';
import { openApp } from '../support/screenActions';

export async function renderGuestApp(options?) {
  const app = await openApp(options);

  function fillFields(textsByLabel) {
    return app.applyChange(() => {
      for (const [label, text] of Object.entries(textsByLabel)) {
        fireEvent.changeText(
          screen.getByLabelText(new RegExp(`^${label}`)),
          text
        );
      }
    });
  }

  return {
    ...app,
    fillFields,
    submitForm: async (buttonName, textsByLabel) => {
      await fillFields(textsByLabel);
      await app.pressButton(buttonName);
    },
    getDialog: () => app.phone.store.getState().dialog,
    getStatus: () => app.runtime.stores.account.getState().status,
    setOnline: isOnline => app.setPhoneState({ isOnline }),
  };
}

export async function renderSignedInApp({
  savedPlaces = [],
  destinations = [],
} = {}) {
  const app = await renderGuestApp();
  const record = app.backend.seedAccount();
  const { account, places } = app.runtime;
  await app.applyChange(() => account.signIn(record));
  await app.applyChange(() => {
    savedPlaces.forEach(place => places.savePlace(place));
    destinations.forEach(place => places.recordDestination(place, false));
  });
  return { ...app, record };
}

export function expectScreenTitle(name) {
  expect(screen.getByRole('header', { name })).toBeOnTheScreen();
}
