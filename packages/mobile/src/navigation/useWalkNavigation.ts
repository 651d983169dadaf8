// Opens Guidance when a walk starts and returns to Navigate when it ends. A walk
// can end with no screen involved: by arrival, or from the notification.
import type {
  InitialState,
  NavigationContainerRefWithCurrent,
} from '@react-navigation/native';
import { useEffect } from 'react';
import { useRuntime } from '../hooks/useRuntime';
import type { ScreenParams } from './screenParams';

const HOME_STATE = { routes: [{ name: 'Tabs' }] };
const WALK_STATE = { routes: [{ name: 'Tabs' }, { name: 'Guidance' }] };

/** Returns the initial state: Android can recreate the screens during a walk. */
export function useWalkNavigation(
  container: NavigationContainerRefWithCurrent<ScreenParams>
): InitialState {
  const { guidance } = useRuntime().stores;

  useEffect(
    () =>
      guidance.subscribe(({ session, state }, previous) => {
        if (
          Boolean(session) === Boolean(previous.session) ||
          !container.isReady()
        )
          return;
        if (session) {
          container.resetRoot(WALK_STATE);
          return;
        }
        // A form above the tabs stays open, so that typed text is not lost.
        const rootState = container.getRootState();
        const name = rootState?.routes[rootState.index].name;
        if (name === 'Guidance' || (name === 'Tabs' && state === 'arrived'))
          container.resetRoot(HOME_STATE);
      }),
    [container, guidance]
  );

  return guidance.getState().session ? WALK_STATE : HOME_STATE;
}
