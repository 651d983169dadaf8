// Changes the settings and keeps them on the phone.
import { settingsSchema, type Settings } from '@noonward/shared';
import { z } from 'zod';
import type { Devices } from '../devices';
import { createStoredValue } from '../services/storedValue';
import type { SpeechQueue } from '../speech/types';
import type { Stores } from '../stores';
import {
  APPEARANCES,
  type Appearance,
  type SettingsState,
} from '../stores/settings';

const storedSettingsSchema = z.object({
  settings: settingsSchema,
  appearance: z.enum(APPEARANCES),
  isSafetyNoticeDismissed: z.boolean(),
});

export interface SettingsManager {
  restoreState: () => Promise<void>;
  /** A change by the user. It is reported through `onUserChange`. */
  updateSettings: (changes: Partial<Settings>) => void;
  /** Settings that came from the account. They are not reported back. */
  replaceSettings: (settings: Settings) => void;
  setAppearance: (appearance: Appearance) => void;
  dismissSafetyNotice: () => void;
}

interface SettingsDependencies {
  devices: Pick<Devices, 'storage'>;
  stores: Pick<Stores, 'settings'>;
  speech: SpeechQueue;
  onUserChange: (changes: Partial<Settings>) => void;
}

export function createSettingsManager({
  devices,
  stores,
  speech,
  onUserChange,
}: SettingsDependencies): SettingsManager {
  const stored = createStoredValue(
    devices.storage,
    'settings',
    storedSettingsSchema
  );

  function saveState(changes: Partial<SettingsState>): void {
    stores.settings.setState(changes);
    stored.writeValue(stores.settings.getState()).catch(() =>
      speech.enqueueSpeech({
        text: 'That setting could not be saved. The phone may be out of space.',
        priority: 'status',
      })
    );
  }

  return {
    restoreState: async () => {
      const state = await stored.readValue();
      if (state) stores.settings.setState(state);
    },
    updateSettings: changes => {
      const { settings } = stores.settings.getState();
      saveState({
        settings: settingsSchema.parse({ ...settings, ...changes }),
      });
      onUserChange(changes);
    },
    replaceSettings: settings => saveState({ settings }),
    setAppearance: appearance => saveState({ appearance }),
    dismissSafetyNotice: () => saveState({ isSafetyNoticeDismissed: true }),
  };
}
