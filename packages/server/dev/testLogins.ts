// The logins that the dev entry point seeds. Browser tests import this file too.
export const TRIAL_LOGIN = {
  email: 'trial@noonward.test',
  password: 'walk-to-the-library',
};

export const EXPIRED_LOGIN = {
  email: 'expired@noonward.test',
  password: 'walk-to-the-library',
};
