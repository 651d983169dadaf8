import {
  authenticate,
  confirmAccountAction,
  createLogin,
  getField,
  submitLogin,
} from './support/accountFlows';
import { expect, test } from './support/fixtures';

function getRow({ phone }, name) {
  return phone.getByRole('button', { name });
}

async function readResetCode(stack, email) {
  const findCode = () =>
    stack
      .getServerOutput()
      .split(`Mail to ${email}`)[1]
      ?.match(/\b\d{8}\b/)?.[0];
  await expect.poll(findCode).toBeDefined();
  return findCode();
}

test('a saved place appears in My Places after signing in on a second phone', async ({
  app,
  openPhone,
}) => {
  const login = createLogin();
  await authenticate(app, 'Create Account', login);
  await app.openTab('Navigate');
  await app.previewRoute();
  const response = app.page.waitForResponse(
    result => result.url().endsWith('/places') && result.status() === 201
  );
  await app.pressButton('Save');
  await response;

  const secondApp = await openPhone();
  await authenticate(secondApp, 'Sign In', login);

  await expect(getRow(secondApp, /^Central Library/)).toBeVisible();
});

test("a guest's Save finishes after creating an account", async ({ app }) => {
  await app.previewRoute();
  await app.pressButton('Save');

  await app.pressButton('Create Account');
  await submitLogin(app, createLogin());

  await app.waitForSpeech('Saved Central Library in My Places.');
  await expect(getRow(app, /^Start/)).toBeVisible();
});

test('writes made while the server is unreachable survive a reload and then sync', async ({
  app,
  openPhone,
}) => {
  const login = createLogin();
  await authenticate(app, 'Create Account', login);
  await app.page.route('**/api/places**', route => route.abort());
  await app.pressButton('Save where I am');
  await app.pressButton(/^More actions/);
  await app.pressButton(/^Rename/);
  await getField(app, 'Name').fill('Front door');
  await app.pressButton('Save');
  await expect(getRow(app, /^Front door.*Waiting to sync/)).toBeVisible();

  await app.page.reload();
  await app.page.unrouteAll();
  await app.openTab('My Places');
  await expect(getRow(app, /^Front door/)).not.toContainText('Waiting to sync');

  const secondApp = await openPhone();
  await authenticate(secondApp, 'Sign In', login);
  await expect(getRow(secondApp, /^Front door/)).toHaveCount(1);
});

test('a password reset by email signs this phone in and the other one out', async ({
  app,
  openPhone,
  stack,
}) => {
  const login = createLogin();
  const otherApp = await openPhone();
  await authenticate(otherApp, 'Create Account', login);
  await app.openTab('My Places');
  await app.pressButton('Sign In');
  await getField(app, 'Email').fill(login.email);
  await app.pressButton('Reset Password');
  await app.pressButton('Send Code');

  await getField(app, 'Code').fill(await readResetCode(stack, login.email));
  await getField(app, 'New password').fill('a new password');
  await app.pressButton('Change Password');

  await expect(app.phone.getByText('No saved places yet')).toBeVisible();
  await otherApp.openTab('Navigate');
  await otherApp.openTab('My Places');
  await otherApp.waitForSpeech('Please sign in again');
});

test('signing out leaves nothing of the account on the phone', async ({
  app,
}) => {
  const login = createLogin();
  await authenticate(app, 'Create Account', login);
  const readStorage = () =>
    app.page.evaluate(() => JSON.stringify([localStorage, sessionStorage]));
  expect(await readStorage()).toContain(login.email);

  await confirmAccountAction(app, 'Sign Out');

  await app.waitForSpeech('Signed out.');
  expect(await readStorage()).not.toContain(login.email);
});

test('a deleted account can no longer sign in', async ({ app }) => {
  const login = createLogin();
  await authenticate(app, 'Create Account', login);

  await confirmAccountAction(app, 'Delete Account');

  await app.openTab('My Places');
  await app.pressButton('Sign In');
  await submitLogin(app, login);
  await app.waitForSpeech('do not match an account');
});

test('arriving at a saved spot marks its history entry as arrived', async ({
  app,
}) => {
  await authenticate(app, 'Create Account', createLogin());
  await app.pressButton('Save where I am');
  await app.waitForSpeech('Saved Spot near');

  await app.pressButton(/^Spot near/);
  await app.pressButton(/^Start/);
  await expect(app.speech).toContainText(/arrived/i);

  await app.openTab('My Places');
  await app.openTab('History');
  await expect(getRow(app, /^Spot near.*Arrived/)).toBeVisible();
});
