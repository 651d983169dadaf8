// Runs location and compass while the enclosing screen is focused.
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useRuntime } from './useRuntime';

// The lease overlaps the next screen's, so the receiver keeps its fix between them.
const RELEASE_DELAY_MS = 1000;

export function useForegroundSensors(isEnabled = true): void {
  const { devices, position } = useRuntime();
  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) return undefined;
      const releaseSensors = position.acquireSensors('foreground');
      return () => devices.clock.startTimeout(releaseSensors, RELEASE_DELAY_MS);
    }, [devices, isEnabled, position])
  );
}
