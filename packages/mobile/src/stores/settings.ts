// The user's settings. Appearance belongs to the phone, not the account.
import { DEFAULT_SETTINGS, type Settings } from '@noonward/shared';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

export interface SettingsState {
  settings: Settings;
  appearance: Appearance;
  /** Whether the "complements a cane or guide dog" card has been dismissed. */
  isSafetyNoticeDismissed: boolean;
}

export const INITIAL_SETTINGS_STATE: SettingsState = {
  settings: DEFAULT_SETTINGS,
  appearance: 'system',
  isSafetyNoticeDismissed: false,
};
