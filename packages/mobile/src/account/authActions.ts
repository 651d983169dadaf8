// Sign up, sign in, reset, sign out and delete.
import type { Session, Settings } from '@noonward/shared';
import { ApiError } from '../services/apiError';
import type { AuthService } from '../services/auth';
import type { Stores } from '../stores';
import type { AccountAnnouncer } from './announcer';
import type { LocalStore } from './localStore';
import { applySignIn, applySignUp } from './sessionChanges';
import type { AuthActions } from './types';

const SIGN_IN_REQUIRED_MESSAGE = 'Please sign in again to sync your places.';
const UNREADABLE_STORAGE_MESSAGE =
  'Noonward could not read its data on this phone. Restart the phone, then try again.';
const INCOMPLETE_REMOVAL_MESSAGE =
  'Some of your data could not be removed from this phone yet. Keep Noonward open while it tries again.';

export interface AccountCallbacks {
  onSettingsReceived: (settings: Settings) => void;
  onAccountDeleted: (uid: string) => void;
}

interface AuthDependencies extends AccountCallbacks {
  auth: AuthService;
  local: LocalStore;
  announcer: AccountAnnouncer;
  stores: Pick<Stores, 'account' | 'settings'>;
}

export function createAuthActions({
  auth,
  local,
  announcer: { announceResult, announceProblem },
  stores,
  onSettingsReceived,
  onAccountDeleted,
}: AuthDependencies): AuthActions {
  // Incremented by each sign-in and sign-out, so that a late response can tell it is stale.
  let sessionVersion = 0;
  let isDeleting = false;

  async function startSession(
    requestSession: () => Promise<Session>,
    applySession: typeof applySignIn
  ): Promise<void> {
    const version = ++sessionVersion;
    await local.loadState().catch(() => {
      throw new ApiError('unavailable', UNREADABLE_STORAGE_MESSAGE);
    });
    const session = await requestSession();
    if (version !== sessionVersion) {
      void auth.revokeToken(session.token);
      throw new Error('A later sign-in or sign-out superseded this sign-in.');
    }
    const previous = local.getState();
    if (previous.token) void auth.revokeToken(previous.token);
    await local.updateState(
      applySession(previous, session, stores.settings.getState().settings)
    );
  }

  async function removeAccount(confirmation: string): Promise<void> {
    sessionVersion++;
    const { cache } = local.getState();
    // Settings first: after a kill in between, the cache applies the account's again.
    if (cache) onSettingsReceived(cache.guestSettings);
    const isStored = await local.updateState({
      cache: null,
      token: null,
      guestRecentPlaces: [],
    });
    announceResult(
      isStored ? confirmation : `${confirmation} ${INCOMPLETE_REMOVAL_MESSAGE}`
    );
  }

  return {
    signUp: async credentials => {
      await startSession(() => auth.signUp(credentials), applySignUp);
      announceResult('Account created.');
    },
    signIn: async credentials => {
      await startSession(() => auth.signIn(credentials), applySignIn);
      announceResult('Signed in.');
    },
    requestResetCode: async email => {
      await auth.requestResetCode(email);
      announceResult('Check your email for the code.');
    },
    resetPassword: async confirmation => {
      await auth.resetPassword(confirmation);
      announceResult('Password changed.');
    },
    signOut: () => {
      const { token } = local.getState();
      if (token) void auth.revokeToken(token);
      return removeAccount('Signed out.');
    },
    deleteAccount: async () => {
      const { cache, token } = local.getState();
      if (!cache || !token)
        throw new ApiError('refused', 'Sign in again to delete your account.');
      const version = sessionVersion;
      isDeleting = true;
      await auth.deleteAccount(token).finally(() => {
        isDeleting = false;
      });
      onAccountDeleted(cache.snapshot.profile.uid);
      if (version === sessionVersion)
        await removeAccount('Your account was deleted.');
    },
    handleRejectedToken: token => {
      if (token !== local.getState().token) return;
      void local.updateState({ token: null });
      // A deletion reports its own outcome.
      if (isDeleting) return;
      announceProblem(
        SIGN_IN_REQUIRED_MESSAGE,
        () => stores.account.getState().status === 'signInRequired'
      );
    },
  };
}
