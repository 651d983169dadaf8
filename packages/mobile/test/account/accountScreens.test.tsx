import { screen, waitFor } from '@testing-library/react-native';
import { LIBRARY } from '../support/fixedMaps';
import { getLabels } from './appProcess';
import {
  expectScreenTitle,
  renderGuestApp,
  renderSignedInApp,
} from './screenDriver';

const CREDENTIALS = { email: 'walker@example.com', password: 'correct horse' };
const FIELDS = { Email: CREDENTIALS.email, Password: CREDENTIALS.password };
const EMAIL_ERROR = 'Enter an email address, like name@example.com.';

async function openForm(buttonName, options?) {
  const app = await renderGuestApp(options);
  const record = app.backend.seedAccount(CREDENTIALS);
  await app.openTab('My Places');
  await app.pressButton(buttonName);
  return { ...app, record };
}

describe('the sign-in form', () => {
  test('accepts a pasted email with capitals and spaces', async () => {
    const app = await openForm('Sign In');

    await app.submitForm('Sign In', {
      ...FIELDS,
      Email: ' Walker@Example.com ',
    });

    expect(screen.getByText('No saved places yet')).toBeOnTheScreen();
  });

  test('is marked up for password managers', async () => {
    await openForm('Sign In');

    expect(screen.getByLabelText('Email').props).toMatchObject({
      autoComplete: 'email',
      textContentType: 'username',
    });
    expect(screen.getByLabelText('Password').props).toMatchObject({
      autoComplete: 'current-password',
      textContentType: 'password',
    });
  });

  test.each([
    ['none', [EMAIL_ERROR]],
    ['voiceOver', []],
  ])(
    'with the screen reader %s, focuses the first error and speaks %j',
    async (screenReader, expectedTexts) => {
      const app = await openForm('Sign In', { phoneState: { screenReader } });

      await app.pressButton('Sign In');

      await waitFor(() =>
        expect(app.getFocusedLabel()).toBe(`Email. ${EMAIL_ERROR}`)
      );
      expect(app.getSpokenTexts()).toEqual(expectedTexts);
    }
  );

  test('shows a wrong password beside that field', async () => {
    const app = await openForm('Sign In');

    await app.submitForm('Sign In', { ...FIELDS, Password: 'wrong' });

    await waitFor(() =>
      expect(app.getFocusedLabel()).toMatch(/^Password\. .* do not match/)
    );
  });

  test('reports "No connection" and keeps the text for a retry', async () => {
    const app = await openForm('Sign In', { phoneState: { isOnline: false } });
    await app.submitForm('Sign In', FIELDS);
    expect(screen.getByText('No connection.')).toBeOnTheScreen();

    await app.setOnline(true);
    await app.pressButton('Sign In');

    expect(app.getSpokenTexts()).toEqual(['No connection.', 'Signed in.']);
  });
});

test.each([
  [
    'a short password',
    { ...FIELDS, Password: 'short' },
    /^Password\. .* at least 8/,
  ],
  ['a taken email', FIELDS, /^Email\. .* already exists/],
])(
  'Create Account shows %s beside its field',
  async (_name, fields, expectedLabel) => {
    const app = await openForm('Create Account');

    await app.submitForm('Create Account', fields);

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  }
);

describe("a guest's Save", () => {
  async function pressSaveAsGuest() {
    const app = await renderGuestApp();
    const record = app.backend.seedAccount(CREDENTIALS);
    await app.applyChange(() =>
      app.runtime.places.recordDestination(LIBRARY, false)
    );
    await app.pressButton(/^Central Library/);
    await app.pressButton('Save');
    return { ...app, record };
  }

  test('finishes by itself after sign-in, back on Route Preview', async () => {
    const app = await pressSaveAsGuest();

    await app.submitForm('Sign In', FIELDS);

    expectScreenTitle(LIBRARY.name);
    expect(getLabels(app.record)).toEqual([LIBRARY.name]);
  });

  test('finishes by itself after creating an account', async () => {
    const app = await pressSaveAsGuest();

    await app.pressButton('Create Account');
    await app.submitForm('Create Account', {
      ...FIELDS,
      Email: 'new@example.com',
    });

    expect(getLabels(app.backend.getAccount('new@example.com'))).toEqual([
      LIBRARY.name,
    ]);
  });

  test('is dropped when the guest leaves the form', async () => {
    const app = await pressSaveAsGuest();
    await app.pressButton('Back');

    await app.openTab('My Places');
    await app.pressButton('Sign In');
    await app.submitForm('Sign In', FIELDS);

    expect(screen.getByText('No saved places yet')).toBeOnTheScreen();
  });

  test('is dropped when the guest leaves during a slow sign-in', async () => {
    const app = await pressSaveAsGuest();
    app.backend.setDelay(3000);
    await app.submitForm('Sign In', FIELDS);

    await app.pressButton('Back');

    expectScreenTitle(LIBRARY.name);
    expect(app.getStatus()).toBe('signedIn');
    expect(app.runtime.stores.places.getState().savedPlaces).toEqual([]);
  });
});

describe('a password reset', () => {
  async function requestCode() {
    const app = await openForm('Sign In');
    await app.submitForm('Reset Password', { Email: CREDENTIALS.email });
    await app.pressButton('Send Code');
    return app;
  }

  function submitCode(app, code = app.record.resetCode.code) {
    return app.submitForm('Change Password', {
      Code: code,
      'New password': 'a new password',
    });
  }

  test('accepts a dictated code with spaces, and signs in', async () => {
    const app = await requestCode();

    await submitCode(app, [...app.record.resetCode.code].join(' '));

    expect(app.record.password).toBe('a new password');
    expect(screen.getByText('No saved places yet')).toBeOnTheScreen();
  });

  test('refuses the old code after Send New Code', async () => {
    const app = await requestCode();
    const { code } = app.record.resetCode;
    await app.pressButton('Send New Code');

    await submitCode(app, code);

    expect(
      screen.getByLabelText(/^Code\. That code is wrong/)
    ).toBeOnTheScreen();
  });

  test('returns to Sign In when only the sign-in fails', async () => {
    const app = await requestCode();
    app.backend.setFailureMode(
      'unavailable',
      ({ path }) => path === '/auth/signin'
    );

    await submitCode(app);

    expectScreenTitle('Sign In');
    expect(app.getSpokenTexts().at(-1)).toBe('Password changed.');
  });
});

describe('the Account screen', () => {
  async function openAccount() {
    const app = await renderSignedInApp();
    await app.openTab('Settings');
    await app.pressButton(/^Account/);
    return app;
  }

  test('warns of unsent changes before signing out', async () => {
    const app = await openAccount();
    await app.setOnline(false);
    await app.applyChange(() => app.runtime.places.savePlace(LIBRARY));

    await app.pressButton('Sign Out');

    expect(app.getDialog().message).toMatch('You will lose 1 change');
  });

  test.each([
    ['Sign Out', true, 'guest', 'Settings'],
    ['Sign Out', false, 'signedIn', 'Account'],
    ['Delete Account', true, 'guest', 'Settings'],
    ['Delete Account', false, 'signedIn', 'Account'],
  ])(
    '%s answered with %s leaves the status %s',
    async (buttonName, isConfirmed, expectedStatus, expectedTitle) => {
      const app = await openAccount();
      await app.pressButton(buttonName);

      await app.answerDialog(isConfirmed);

      expect(app.getStatus()).toBe(expectedStatus);
      expectScreenTitle(expectedTitle);
    }
  );

  test('says why a deletion failed', async () => {
    const app = await openAccount();
    await app.setOnline(false);
    await app.pressButton('Delete Account');

    await app.answerDialog(true);

    expect(screen.getByText('No connection.')).toBeOnTheScreen();
  });
});
