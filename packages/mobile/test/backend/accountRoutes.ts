// The in-memory backend's /auth, /account and /profile routes.
import { randomInt, randomUUID } from 'node:crypto';
import {
  ACCESS_PERIOD_MONTHS,
  addUtcMonths,
  credentialsSchema,
  DEFAULT_SETTINGS,
  getAccessEnd,
  isEntitled,
  profileUpdateSchema,
  resetConfirmationSchema,
  resetRequestSchema,
  signInSchema,
} from '@noonward/shared';
import { createRefusal, validateInput } from './refusals';
import type { AccountRecord, BackendRoute } from './types';

const RESET_CODE_LIFETIME_MS = 15 * 60_000;
const MAX_RESET_ATTEMPT_COUNT = 5;

export function insertAccount(data, { email, password }, createdAt) {
  const account: AccountRecord = {
    uid: randomUUID(),
    email,
    password,
    createdAt,
    trialEndsAt: addUtcMonths(createdAt, ACCESS_PERIOD_MONTHS),
    deviceAccessEndsAt: null,
    settings: DEFAULT_SETTINGS,
    tokens: new Set(),
    resetCode: null,
    savedPlaces: [],
    deletedPlaceIds: new Set(),
    history: [],
    historyEntryIds: new Map(),
    wearables: [],
  };
  data.accounts.set(email, account);
  return account;
}

function getProfile({ account, now }) {
  return {
    uid: account.uid,
    email: account.email,
    createdAt: account.createdAt,
    trialEndsAt: account.trialEndsAt,
    deviceAccessEndsAt: account.deviceAccessEndsAt,
    settings: account.settings,
    entitled: isEntitled(account, now),
    accessEndsAt: getAccessEnd(account),
  };
}

function createSession(account, now) {
  const token = randomUUID();
  account.tokens.add(token);
  return { token, profile: getProfile({ account, now }) };
}

function signUp({ data, body, now }) {
  const credentials = validateInput(credentialsSchema, body);
  if (data.accounts.has(credentials.email)) throw createRefusal('email_taken');
  return createSession(insertAccount(data, credentials, now), now);
}

function signIn({ data, body, now }) {
  const { email, password } = validateInput(signInSchema, body);
  const account = data.accounts.get(email);
  if (account?.password !== password)
    throw createRefusal('invalid_credentials');
  return createSession(account, now);
}

function requestReset({ data, body, now }) {
  const account = data.accounts.get(
    validateInput(resetRequestSchema, body).email
  );
  if (!account) return;
  account.resetCode = {
    code: String(randomInt(1e8)).padStart(8, '0'),
    expiresAtMs: now.getTime() + RESET_CODE_LIFETIME_MS,
    attemptCount: 0,
  };
}

function confirmReset({ data, body, now }) {
  const { email, code, password } = validateInput(
    resetConfirmationSchema,
    body
  );
  const account = data.accounts.get(email);
  const resetCode = account?.resetCode;
  if (!resetCode) throw createRefusal('invalid_code');
  resetCode.attemptCount++;
  const isValid =
    resetCode.code === code &&
    resetCode.attemptCount <= MAX_RESET_ATTEMPT_COUNT &&
    now.getTime() < resetCode.expiresAtMs;
  if (!isValid) throw createRefusal('invalid_code');
  Object.assign(account, { password, resetCode: null, tokens: new Set() });
}

function signOut({ account, token }) {
  account.tokens.delete(token);
}

function deleteAccount({ data, account }) {
  data.accounts.delete(account.email);
}

function updateProfile({ account, body, now }) {
  const { settings } = validateInput(profileUpdateSchema, body);
  account.settings = { ...account.settings, ...settings };
  return getProfile({ account, now });
}

export const PUBLIC_ACCOUNT_ROUTES: BackendRoute[] = [
  ['POST', '/auth/signup', 201, signUp],
  ['POST', '/auth/signin', 200, signIn],
  ['POST', '/auth/reset', 204, requestReset],
  ['POST', '/auth/reset/confirm', 204, confirmReset],
];

export const ACCOUNT_ROUTES: BackendRoute[] = [
  ['POST', '/auth/signout', 204, signOut],
  ['DELETE', '/account', 204, deleteAccount],
  ['GET', '/profile', 200, getProfile],
  ['PUT', '/profile', 200, updateProfile],
];
