// Makes sign-up and account deletion safe to retry. If the first attempt succeeded
// but its response was lost, the server refuses the second; this recognises that.
import { ApiError } from '../services/apiError';
import type { AuthService } from '../services/auth';

export function addRetryRecovery(auth: AuthService): AuthService {
  let unconfirmedSignUpEmail: string | null = null;
  let unconfirmedDeletionToken: string | null = null;

  return {
    ...auth,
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
