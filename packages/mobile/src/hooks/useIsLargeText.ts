// Reports whether the system text size calls for stacked layouts.
import { useSyncExternalStore } from 'react';
import { useRuntime } from './useRuntime';

const LARGE_FONT_SCALE = 1.2;

export function useIsLargeText(): boolean {
  const { display } = useRuntime().devices;
  return useSyncExternalStore(
    display.watchFontScale,
    () => display.getFontScale() >= LARGE_FONT_SCALE
  );
}
