// The /auth and /account routes.
import {
  sessionSchema,
  type Credentials,
  type ResetConfirmation,
  type Session,
} from '@noonward/shared';
import { noContentSchema, type ApiClient } from './apiClient';

export interface AuthService {
  signUp: (credentials: Credentials) => Promise<Session>;
  signIn: (credentials: Credentials) => Promise<Session>;
  requestResetCode: (email: string) => Promise<void>;
  resetPassword: (confirmation: ResetConfirmation) => Promise<void>;
  revokeToken: (token: string) => Promise<void>;
  deleteAccount: (token: string) => Promise<void>;
}

export function createAuthService({ callApi }: ApiClient): AuthService {
  return {
    signUp: ({ email, password }) =>
      callApi(
        { method: 'POST', path: '/auth/signup', body: { email, password } },
        sessionSchema
      ),
    signIn: ({ email, password }) =>
      callApi(
        { method: 'POST', path: '/auth/signin', body: { email, password } },
        sessionSchema
      ),
    requestResetCode: email =>
      callApi(
        { method: 'POST', path: '/auth/reset', body: { email } },
        noContentSchema
      ),
    resetPassword: body =>
      callApi(
        { method: 'POST', path: '/auth/reset/confirm', body },
        noContentSchema
      ),
    revokeToken: token =>
      callApi(
        { method: 'POST', path: '/auth/signout', token },
        noContentSchema
      ),
    deleteAccount: token =>
      callApi({ method: 'DELETE', path: '/account', token }, noContentSchema),
  };
}
