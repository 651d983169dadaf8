// Moves screen-reader focus when a screen opens: to the control that the user
// left it by, else to content that asked for focus, else to the title.
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useRef } from 'react';
import type { FocusScope, FocusTarget } from '../context/FocusScopeContext';
import type { CancelTimer } from '../devices/clock';
import { useRuntime } from './useRuntime';

// Both platforms ignore a focus move made during the screen transition.
const FOCUS_DELAY_MS = 550;

export function useFocusScope(titleRef?: FocusTarget): FocusScope {
  const { clock, screenReader } = useRuntime().devices;
  const navigation = useNavigation();
  const nextTarget = useRef<FocusTarget>(null);
  const cancelMove = useRef<CancelTimer>(null);

  // With `currentTarget`, focus moves only if that view has unmounted by then.
  const scheduleMove = useCallback(
    (currentTarget?: FocusTarget) => {
      cancelMove.current?.();
      cancelMove.current = clock.startTimeout(() => {
        const view = nextTarget.current?.current ?? titleRef?.current;
        nextTarget.current = null;
        if (view && !currentTarget?.current) screenReader.moveFocus(view);
      }, FOCUS_DELAY_MS);
    },
    [clock, screenReader, titleRef]
  );

  useFocusEffect(
    useCallback(() => {
      scheduleMove();
      return () => cancelMove.current?.();
    }, [scheduleMove])
  );

  return useMemo(
    () => ({
      requestFocus: target => {
        if (!navigation.isFocused()) return;
        nextTarget.current = target;
        scheduleMove();
      },
      reportInteraction: target => {
        const hasLeftScreen = !navigation.isFocused();
        nextTarget.current = hasLeftScreen ? target : null;
        if (!hasLeftScreen) scheduleMove(target);
      },
    }),
    [navigation, scheduleMove]
  );
}
