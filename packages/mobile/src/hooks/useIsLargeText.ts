// Reports whether the system text size calls for stacked layouts.
import { useSyncExternalStore } from 'react';
import { FONT_SCALES } from '../theme/tokens';
import { useRuntime } from './useRuntime';

export function useIsLargeText(
  threshold: keyof typeof FONT_SCALES = 'large'
): boolean {
  const { display } = useRuntime().devices;
  return useSyncExternalStore(
    display.watchFontScale,
    () => display.getFontScale() >= FONT_SCALES[threshold]
  );
}
