// Whether the account may use Explore, as the server last reported it.
import type { AccountState } from '../stores/account';
import { ApiError } from '../services/apiError';

export type ExploreAccess = 'guest' | 'signInRequired' | 'expired' | 'active';

export function getExploreAccess({
  status,
  profile,
}: AccountState): ExploreAccess {
  if (status !== 'signedIn') return status;
  return profile?.entitled ? 'active' : 'expired';
}

export function isEntitlementRefusal(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'not_entitled';
}
