// Returns the user's current settings.
import type { Settings } from '@noonward/shared';
import { useAppStore } from './useAppStore';

export function useSettings(): Settings {
  return useAppStore('settings', state => state.settings);
}
