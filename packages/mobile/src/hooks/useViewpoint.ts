// Returns the walker's settled position and heading, or null before the first fix.
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { watchSettledViewpoint, type Viewpoint } from '../explore/viewpoint';
import { useForegroundSensors } from './useForegroundSensors';
import { useRuntime } from './useRuntime';

export function useViewpoint(isEnabled = true): Viewpoint | null {
  const { devices, stores } = useRuntime();
  const [viewpoint, setViewpoint] = useState<Viewpoint | null>(null);
  useForegroundSensors(isEnabled);
  useFocusEffect(
    useCallback(
      () =>
        isEnabled
          ? watchSettledViewpoint(devices.clock, stores.position, setViewpoint)
          : undefined,
      [devices, isEnabled, stores]
    )
  );
  return viewpoint;
}
