// Derives what the screens show: the confirmed snapshot with the queue applied. Pure.
import type { Place } from '@noonward/shared';
import { INITIAL_ACCOUNT_STATE, type AccountState } from '../stores/account';
import { INITIAL_PLACES_STATE, type PlacesState } from '../stores/places';
import type { LocalState } from './localStore';
import { applyWrite } from './writeQueue';

const RECENT_PLACE_COUNT = 3;

interface AccountView {
  account: AccountState;
  places: Partial<PlacesState>;
}

/** Returns the first three distinct places of `places`, which is newest first. */
export function selectRecentPlaces(places: Place[]): Place[] {
  return places
    .filter(
      (place, index) =>
        index ===
        places.findIndex(({ providerId }) => providerId === place.providerId)
    )
    .slice(0, RECENT_PLACE_COUNT);
}

export function deriveAccountView({
  cache,
  token,
  guestRecentPlaces,
}: LocalState): AccountView {
  if (!cache) {
    return {
      account: INITIAL_ACCOUNT_STATE,
      places: { ...INITIAL_PLACES_STATE, recentPlaces: guestRecentPlaces },
    };
  }
  const { queue, snapshot, hasFetchedLists } = cache;
  const { profile, savedPlaces, history } = queue.reduce(applyWrite, snapshot);
  return {
    account: { status: token ? 'signedIn' : 'signInRequired', profile },
    places: {
      savedPlaces,
      history,
      recentPlaces: selectRecentPlaces([
        ...history.map(({ place }) => place),
        ...guestRecentPlaces,
      ]),
      pendingWriteCount: queue.length,
      pendingIds: queue.flatMap(write => ('id' in write ? write.id : [])),
      hasFetchedLists,
    },
  };
}
