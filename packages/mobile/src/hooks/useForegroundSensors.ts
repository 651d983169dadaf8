// Runs location and compass while the enclosing screen is focused.
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useRuntime } from './useRuntime';

export function useForegroundSensors(): void {
  const { position } = useRuntime();
  useFocusEffect(
    useCallback(() => position.acquireSensors('foreground'), [position])
  );
}
