// Account steps on a phone that `openPreview` returned.
import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';

export function createLogin() {
  return {
    email: `walker-${randomUUID().slice(0, 8)}@example.test`,
    password: 'correct horse',
  };
}

export function getField({ phone }, label) {
  return phone.getByRole('textbox', { name: new RegExp(`^${label}`) });
}

export async function submitLogin(app, { email, password }) {
  await getField(app, 'Email').fill(email);
  await getField(app, 'Password').fill(password);
  await getField(app, 'Password').press('Enter');
}

/** `buttonName` is "Sign In" or "Create Account". It ends on My Places. */
export async function authenticate(app, buttonName, login) {
  await app.openTab('My Places');
  await app.pressButton(buttonName);
  await submitLogin(app, login);
  await expect(app.phone.getByRole('tab', { name: 'History' })).toBeVisible();
}

export function answerDialog({ phone }, buttonName) {
  return phone
    .getByRole('alertdialog')
    .getByRole('button', { name: buttonName })
    .click();
}

/** `buttonName` is "Sign Out" or "Delete Account". */
export async function confirmAccountAction(app, buttonName) {
  await app.openTab('Settings');
  await app.pressButton(/^Account/);
  await app.pressButton(buttonName);
  await answerDialog(app, buttonName);
}
