// How signing in changes the account data on the phone. Pure.
import {
  DEFAULT_SETTINGS,
  type Session,
  type Settings,
} from '@noonward/shared';
import { shallow } from 'zustand/vanilla/shallow';
import type { LocalState } from './localStore';
import type { AccountCache, QueuedWrite } from './storedState';

type SignedInState = LocalState & { cache: AccountCache };

/** `phoneSettings` are the settings in effect before the sign-in. */
export function applySignIn(
  state: LocalState,
  { token, profile }: Session,
  phoneSettings: Settings
): SignedInState {
  const previous = state.cache;
  if (previous?.snapshot.profile.uid === profile.uid) {
    return { ...state, token, cache: previous };
  }

  const { [profile.uid]: queue = [], ...suspendedQueues } =
    state.suspendedQueues;
  if (previous && previous.queue.length > 0) {
    suspendedQueues[previous.snapshot.profile.uid] = previous.queue;
  }
  const cache: AccountCache = {
    snapshot: { profile, savedPlaces: [], history: [] },
    queue,
    hasFetchedLists: false,
    clockOffsetMs: 0,
    guestSettings: previous?.guestSettings ?? phoneSettings,
  };
  return { ...state, token, cache, suspendedQueues };
}

/** A new account has empty lists, and takes the guest's settings. */
export function applySignUp(
  state: LocalState,
  session: Session,
  phoneSettings: Settings
): SignedInState {
  const { cache, ...rest } = applySignIn(state, session, phoneSettings);
  // A retried sign-up can reach an older account, whose own settings must stay.
  const hasSettingsToCarry =
    shallow(session.profile.settings, DEFAULT_SETTINGS) &&
    !shallow(cache.guestSettings, DEFAULT_SETTINGS);
  const queue: QueuedWrite[] = hasSettingsToCarry
    ? [...cache.queue, { type: 'updateSettings', changes: cache.guestSettings }]
    : cache.queue;
  return { ...rest, cache: { ...cache, queue, hasFetchedLists: true } };
}
