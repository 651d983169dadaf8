// Explore's gate and lists, on the sample town.
import { addUtcMonths } from '@noonward/shared';
import { EXPIRED_LOGIN } from '../packages/server/dev/testLogins';
import { authenticate, createLogin, submitLogin } from './support/accountFlows';
import { expect, test } from './support/fixtures';

const PLACE_ROW = /(\d+) metres, \d+ o'clock$/;

test('a guest gets an explanation and Create Account, and no place list loads', async ({
  app,
}) => {
  const requestUrls = [];
  app.page.on('request', request => requestUrls.push(request.url()));
  await app.openTab('Explore');
  await expect(
    app.phone.getByRole('heading', { name: 'Explore' })
  ).toBeFocused();
  await expect(app.phone.getByText('need an account')).toBeVisible();
  await expect(
    app.phone.getByRole('button', { name: 'Create Account' })
  ).toBeVisible();
  expect(requestUrls.filter(url => url.includes('/api/'))).toEqual([]);
});

test('a new account has three months of access and sees food within 300 m', async ({
  app,
}) => {
  await app.openTab('Explore');
  await app.pressButton('Create Account');
  const signUp = app.page.waitForResponse('**/auth/signup');
  await submitLogin(app, createLogin());
  const { profile } = await (await signUp).json();
  expect(new Date(profile.trialEndsAt)).toEqual(
    addUtcMonths(new Date(profile.createdAt), 3)
  );

  await app.pressButton('Food');
  const rows = app.phone.getByRole('button', { name: PLACE_ROW });
  await expect(rows.first()).toBeFocused();
  const labels = await rows.evaluateAll(elements =>
    elements.map(element => element.ariaLabel)
  );
  const distancesM = labels.map(label => Number(PLACE_ROW.exec(label)[1]));
  expect(distancesM).toEqual(
    distancesM.toSorted((first, second) => first - second)
  );
  expect(distancesM.at(-1)).toBeLessThanOrEqual(300);
});

test('an expired account sees the expiry message on Ahead of Me', async ({
  app,
}) => {
  await authenticate(app, 'Sign In', EXPIRED_LOGIN);
  await app.openTab('Explore');
  await app.openTab('Ahead of Me');
  await expect(
    app.phone.getByText(/Your access expired on \d+ \w+ \d{4}/)
  ).toBeVisible();
  await expect(app.phone.getByRole('button', { name: PLACE_ROW })).toHaveCount(
    0
  );
});

test('auto-announce speaks passing places during a walk, with the phone in a pocket', async ({
  app,
}) => {
  await app.openTab('Explore');
  await app.pressButton('Create Account');
  await submitLogin(app, createLogin());
  await app.openTab('Points of Interest');
  await app.phone.getByRole('switch', { name: 'Auto-announce' }).click();
  await app.openTab('Navigate');
  await app.startGuidance();
  await app.simulator.getByLabel('In pocket').check();
  await app.walkFast();
  await app.waitForSpeech(/Millstone Caf.*, \d+ metres, \d+ o'clock/);
});
