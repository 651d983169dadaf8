// Drives the rendered App by role and name, as a screen-reader user would.
import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from './renderApp';

// Long enough for a first fix, a reply and the focus move that follows it.
const SETTLE_TIME_MS = 2000;

export function getButtonLabels(name) {
  return screen
    .queryAllByRole('button', { name })
    .map(button => button.props.accessibilityLabel);
}

export async function openApp(options) {
  const app = await renderApp(options);
  const focusedViews = [];
  app.phone.focusMoves.subscribe(view => focusedViews.push(view));

  async function pressControl(role, name) {
    await app.applyChange(() =>
      fireEvent.press(screen.getByRole(role, { name }))
    );
    await app.advanceTime(SETTLE_TIME_MS);
  }
  const pressButton = name => pressControl('button', name);

  async function searchFor(text) {
    fireEvent.changeText(screen.getByLabelText('Search for a place'), text);
    await app.applyChange(() =>
      fireEvent(screen.getByLabelText('Search for a place'), 'submitEditing')
    );
    await app.advanceTime(SETTLE_TIME_MS);
  }

  async function previewRoute() {
    await searchFor('central library');
    await pressButton(/^Central Library, /);
  }

  await app.advanceTime(SETTLE_TIME_MS);
  return {
    ...app,
    pressControl,
    pressButton,
    searchFor,
    previewRoute,
    // Jest runs as iOS, where a tab has the button role.
    openTab: pressButton,
    startGuidance: async () => {
      await previewRoute();
      await pressButton('Start');
    },
    walkFor: async (durationMs, motion = 'forwards') => {
      app.walker.store.setState({ motion });
      await app.advanceTime(durationMs);
    },
    signIn: async accountOptions => {
      const account = app.backend.seedAccount(accountOptions);
      await app.applyChange(() => app.runtime.account.signIn(account));
      await app.advanceTime(SETTLE_TIME_MS);
      return account;
    },
    setPhoneState: state =>
      app.applyChange(() => app.phone.store.setState(state)),
    /** Returns the label, or a title's text, of the view that was last given focus. */
    getFocusedLabel: () => {
      const { accessibilityLabel, children } = focusedViews.at(-1).props;
      return accessibilityLabel ?? children.props.children;
    },
    getRequests: path =>
      app.backend.requests.filter(request => request.path === path),
  };
}
