// Moves screen-reader focus to a view when it appears.
import { useContext, useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import { FocusScopeContext } from '../context/FocusScopeContext';

/** Returns the ref to attach. Focus moves each time `hasAutoFocus` becomes true. */
export function useAutoFocus(hasAutoFocus = false): RefObject<View | null> {
  const scope = useContext(FocusScopeContext);
  const ref = useRef<View>(null);
  useEffect(() => {
    if (hasAutoFocus) scope?.requestFocus(ref);
  }, [hasAutoFocus, scope]);
  return ref;
}
