import { REFUSALS } from '@noonward/shared';
import {
  authenticate,
  createLogin,
  getField,
  submitLogin,
} from '../support/accountFlows';
import { auditWhenShown } from '../support/audit';
import { test } from '../support/fixtures';

test('the sign-in and sign-up forms are accessible', async ({ app }) => {
  await app.openTab('My Places');
  await auditWhenShown(app, 'Keep your favourite places', 'places-guest');
  await app.pressButton('Sign In');
  await auditWhenShown(app, 'Reset Password', 'sign-in');
  await app.pressButton('Sign In');
  await auditWhenShown(app, 'Enter a password.', 'sign-in-errors');
  await app.pressButton('Create Account');
  await auditWhenShown(app, 'three months of Explore', 'create-account');
  await app.simulator.getByLabel('Offline').check();
  await submitLogin(app, createLogin());
  await auditWhenShown(app, /^No connection\.$/, 'create-account-offline');
});

test('the reset forms are accessible', async ({ app }) => {
  await app.openTab('My Places');
  await app.pressButton('Sign In');
  await app.pressButton('Reset Password');
  await auditWhenShown(app, 'Send Code', 'reset-password');
  await getField(app, 'Email').fill(createLogin().email);
  await app.pressButton('Send Code');
  await auditWhenShown(app, 'Send New Code', 'reset-code');
});

test('the Account screen is accessible', async ({ app }) => {
  await authenticate(app, 'Create Account', createLogin());
  await app.openTab('Settings');
  await app.pressButton(/^Account/);
  await auditWhenShown(app, 'Explore access', 'account');
  await app.pressButton('Delete Account');
  await auditWhenShown(app, 'Delete your account?', 'account-delete');
});

test('the saved places and Rename are accessible', async ({ app }) => {
  await authenticate(app, 'Create Account', createLogin());
  await auditWhenShown(app, 'No saved places yet', 'places-empty');
  await app.pressButton('Save where I am');
  await app.pressButton(/^More actions/);
  await auditWhenShown(app, 'Rename', 'places-actions');
  await app.simulator.getByLabel('Offline').check();
  await app.pressButton('Save where I am');
  await auditWhenShown(app, 'Waiting to sync', 'places-offline');
  await app.pressButton(/^Rename/);
  await auditWhenShown(app, /^Name$/, 'rename');
});

test('the history is accessible', async ({ app }) => {
  await authenticate(app, 'Create Account', createLogin());
  await app.openTab('History');
  await auditWhenShown(app, 'No history', 'history-empty');
  await app.openTab('Navigate');
  await app.previewRoute();
  await app.openTab('My Places');
  await auditWhenShown(app, 'Clear History', 'history');
});

test('a refused write is accessible', async ({ app }) => {
  await authenticate(app, 'Create Account', createLogin());
  const code = 'too_many_places';
  const { status, message } = REFUSALS[code];
  await app.page.route('**/api/places', route =>
    route.request().method() === 'POST'
      ? route.fulfill({ status, json: { error: { code, message } } })
      : route.continue()
  );
  await app.pressButton('Save where I am');
  await auditWhenShown(app, 'Could not save', 'places-refused');
});

test('My Places is accessible when it cannot sync', async ({ app, stack }) => {
  const login = createLogin();
  const response = await app.page.request.post(`${stack.apiUrl}/auth/signup`, {
    data: login,
  });
  const { token } = await response.json();
  // The request gets no response, so it times out.
  await app.page.route('**/api/places', () => {});
  await authenticate(app, 'Sign In', login);
  await auditWhenShown(app, 'Loading your places', 'places-loading');
  await auditWhenShown(app, 'Not loaded yet', 'places-unavailable');

  await app.page.request.delete(`${stack.apiUrl}/account`, {
    headers: { Authorization: `Bearer ${token}` },
  });
  await app.openTab('Navigate');
  await app.openTab('My Places');
  await auditWhenShown(app, 'Sign in again', 'places-sign-in-required');
  await app.openTab('Explore');
  await auditWhenShown(
    app,
    'Your sign-in has ended',
    'explore-sign-in-required'
  );
});
