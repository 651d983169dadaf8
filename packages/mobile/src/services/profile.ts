// The /profile routes of the account that `token` belongs to.
import {
  userProfileSchema,
  type Settings,
  type UserProfile,
} from '@noonward/shared';
import type { ApiClient } from './apiClient';

interface ProfileService {
  fetchProfile: () => Promise<UserProfile>;
  updateSettings: (settings: Partial<Settings>) => Promise<UserProfile>;
}

export function createProfileService(
  { callApi }: ApiClient,
  token: string
): ProfileService {
  return {
    fetchProfile: () =>
      callApi({ method: 'GET', path: '/profile', token }, userProfileSchema),
    updateSettings: settings =>
      callApi(
        { method: 'PUT', path: '/profile', body: { settings }, token },
        userProfileSchema
      ),
  };
}
