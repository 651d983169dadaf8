// Drives the rendered app's account and My Places screens by their accessible names.
import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';

// Long enough for a focus move and a spoken sentence.
const SETTLE_DURATION_MS = 4000;

export async function renderGuestApp(options) {
  const app = await renderApp(options);
  const focusedViews = [];
  app.phone.focusMoves.subscribe(view => focusedViews.push(view));

  async function pressControl(role, name) {
    await app.applyChange(() =>
      fireEvent.press(screen.getByRole(role, { name }))
    );
    await app.advanceTime(SETTLE_DURATION_MS);
  }
  const pressButton = name => pressControl('button', name);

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
    pressButton,
    fillFields,
    openTab: name => pressControl('tab', name),
    submitForm: async (buttonName, textsByLabel) => {
      await fillFields(textsByLabel);
      await pressButton(buttonName);
    },
    getFocusedLabel: () => focusedViews.at(-1).props.accessibilityLabel,
    getDialog: () => app.phone.store.getState().dialog,
    getStatus: () => app.runtime.stores.account.getState().status,
    setOnline: isOnline =>
      app.applyChange(() => app.phone.store.setState({ isOnline })),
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
