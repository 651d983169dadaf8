// Who is signed in.
import type { UserProfile } from '@noonward/shared';

export interface AccountState {
  /** 'signInRequired': the token was rejected; the profile and cache remain. */
  status: 'guest' | 'signedIn' | 'signInRequired';
  profile: UserProfile | null;
}

export const INITIAL_ACCOUNT_STATE: AccountState = {
  status: 'guest',
  profile: null,
};
