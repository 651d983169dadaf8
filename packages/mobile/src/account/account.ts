// Assembles the account feature, and publishes its data to the stores.
import type { Place } from '@noonward/shared';
import { shallow } from 'zustand/vanilla/shallow';
import type { Devices } from '../devices';
import { LocationError } from '../position/locateWalker';
import { describeError } from '../services/apiError';
import { createAuthService } from '../services/auth';
import type { SpeechQueue } from '../speech/types';
import { deriveAccountView } from './accountView';
import { createAccountAnnouncer } from './announcer';
import { createAuthActions, type AccountCallbacks } from './authActions';
import { addRetryRecovery } from './authRetries';
import {
  captureCurrentPlace,
  type CurrentPlaceDependencies,
} from './currentPlace';
import {
  createLocalStore,
  STORAGE_RETRY_DELAY_MS,
  type LocalState,
} from './localStore';
import { createPlacesRepository } from './placesRepository';
import { createSyncController, type SyncDependencies } from './syncController';
import type { AccountSession, PlacesRepository } from './types';

type AccountDependencies = AccountCallbacks &
  SyncDependencies &
  CurrentPlaceDependencies & {
    devices: Pick<Devices, 'keychain' | 'storage'>;
    speech: SpeechQueue;
    /** After a sign-out, a deletion, or a sign-in that replaces another account. */
    onAccountRemoved: () => void;
  };

export function createAccount(dependencies: AccountDependencies): {
  account: AccountSession;
  places: PlacesRepository;
} {
  const { devices, stores, api, speech, onSettingsReceived } = dependencies;
  const announcer = createAccountAnnouncer(speech);
  const local = createLocalStore(devices, publishState);
  const sync = createSyncController(dependencies, local, announcer);

  function publishState(state: LocalState): void {
    sync.setToken(state.token);
    const { account, places } = deriveAccountView(state);
    const previousUid = stores.account.getState().profile?.uid;
    if (previousUid && previousUid !== account.profile?.uid)
      dependencies.onAccountRemoved();
    stores.places.setState(places);
    if (!shallow(account, stores.account.getState()))
      stores.account.setState(account);
    const settings = account.profile?.settings;
    if (settings && !shallow(settings, stores.settings.getState().settings)) {
      onSettingsReceived(settings);
    }
  }

  async function restoreState(): Promise<void> {
    try {
      await local.loadState();
    } catch {
      // Meanwhile the app works as it does for a guest.
      devices.clock.startTimeout(
        () => void restoreState(),
        STORAGE_RETRY_DELAY_MS
      );
    }
  }

  async function getCurrentPlace(): Promise<Place | null> {
    try {
      return await captureCurrentPlace(dependencies);
    } catch (error) {
      const reason =
        error instanceof LocationError ? error.message : describeError(error);
      announcer.announceResult(`Not saved. ${reason}`);
      return null;
    }
  }

  return {
    account: {
      ...createAuthActions({
        ...dependencies,
        auth: addRetryRecovery(createAuthService(api), devices.clock),
        local,
        announcer,
      }),
      restoreState,
      getToken: () => local.getState().token ?? undefined,
      refreshProfile: sync.refreshSnapshot,
      syncSettings: changes =>
        sync.enqueueWrite({ type: 'updateSettings', changes }),
    },
    places: createPlacesRepository({
      devices,
      stores,
      local,
      enqueueWrite: sync.enqueueWrite,
      getCurrentPlace,
    }),
  };
}
