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

/** True once the profile's access period is over, so the server should be asked again. */
export function hasAccessEndPassed(
  { profile }: AccountState,
  timeMs: number
): boolean {
  return (
    profile !== null &&
    (!profile.entitled || timeMs >= Date.parse(profile.accessEndsAt))
  );
}

export function isEntitlementRefusal(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'not_entitled';
}
