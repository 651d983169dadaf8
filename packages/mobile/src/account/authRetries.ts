// Retries of account requests. If a sign-up or deletion succeeded but its response
// was lost, the server refuses the user's second attempt; this recognises that.
import type { Clock } from '../devices/clock';
import { ApiError, isRefusal } from '../services/apiError';
import type { AuthService } from '../services/auth';

const REVOCATION_RETRY_DELAY_MS = 10_000;

export function addRetryRecovery(auth: AuthService, clock: Clock): AuthService {
  let unconfirmedSignUpEmail: string | null = null;
  let unconfirmedDeletionToken: string | null = null;

  /** Sign-out removes `token` from the keychain, so retries end with the process. */
  async function revokeToken(token: string): Promise<void> {
    try {
      await auth.revokeToken(token);
    } catch (error) {
      if (isRefusal(error)) return;
      clock.startTimeout(
        () => void revokeToken(token),
        REVOCATION_RETRY_DELAY_MS
      );
    }
  }

  return {
    ...auth,
    revokeToken,
    signUp: async credentials => {
      const isRetry = credentials.email === unconfirmedSignUpEmail;
      try {
        return await auth.signUp(credentials);
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        if (isRetry && error.code === 'email_taken') {
          return auth.signIn(credentials).catch(() => Promise.reject(error));
        }
        if (error.kind === 'unavailable')
          unconfirmedSignUpEmail = credentials.email;
        throw error;
      }
    },
    deleteAccount: async token => {
      const isRetry = token === unconfirmedDeletionToken;
      try {
        await auth.deleteAccount(token);
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        if (isRetry && error.status === 401) return;
        if (error.kind === 'unavailable') unconfirmedDeletionToken = token;
        throw error;
      }
    },
  };
}
