// Creates the stores, services and features, and connects them by callbacks.
// It runs outside React, so guidance outlives the screens.
import { createAccount } from './account/account';
import type { AccountSession, PlacesRepository } from './account/types';
import type { Devices } from './devices';
import { createDiagnostics } from './diagnostics/diagnostics';
import {
  createPlaceAnnouncer,
  type PlaceAnnouncer,
} from './explore/placeAnnouncer';
import { createGuidanceRunner } from './guidance/guidanceRunner';
import type { GuidanceRunner } from './guidance/types';
import {
  createPermissionsManager,
  type PermissionsManager,
} from './permissions/permissionsManager';
import { createPositionTracker } from './position/positionTracker';
import type { PositionTracker } from './position/types';
import {
  createLocationAnnouncer,
  type LocationAnnouncer,
} from './search/locationAnnouncer';
import { createApiClient } from './services/apiClient';
import { createBackgroundExecution } from './services/backgroundExecution';
import { createMapsService, type MapsService } from './services/maps';
import type { Transport } from './services/transport';
import {
  createSettingsManager,
  type SettingsManager,
} from './settings/settingsManager';
import { createSpeechQueue } from './speech/speechQueue';
import type { SpeechQueue } from './speech/types';
import { createStores, type Stores } from './stores';
import {
  createWearableController,
  type WearableController,
} from './wearable/wearableController';

export interface Runtime {
  devices: Devices;
  stores: Stores;
  account: AccountSession;
  guidance: GuidanceRunner;
  locationAnnouncer: LocationAnnouncer;
  maps: MapsService;
  permissions: PermissionsManager;
  placeAnnouncer: PlaceAnnouncer;
  places: PlacesRepository;
  position: PositionTracker;
  settings: SettingsManager;
  speech: SpeechQueue;
  wearable: WearableController;
  /** Resolves once the stored state has been read. */
  ready: Promise<void>;
}

interface RuntimeDependencies {
  devices: Devices;
  transport: Transport;
}

interface Restorable {
  restoreState: () => Promise<void>;
}

/** Restores in order. One feature's storage failure must not block the others. */
async function restoreFeatures(
  features: Restorable[],
  stores: Stores
): Promise<void> {
  for (const feature of features) {
    await feature.restoreState().catch(console.warn);
  }
  stores.system.setState({ isReady: true });
}

export function buildRuntime({
  devices,
  transport,
}: RuntimeDependencies): Runtime {
  const { connectivity } = devices;
  const stores = createStores();
  stores.system.setState({ isOnline: connectivity.isOnline() });
  connectivity.watchOnline(isOnline => stores.system.setState({ isOnline }));

  const api = createApiClient({
    transport,
    connectivity,
    onTokenRejected: token => account.handleRejectedToken(token),
  });
  const maps = createMapsService(api, () => account.getToken());
  const background = createBackgroundExecution(devices.foregroundService);
  const permissions = createPermissionsManager({ devices, stores });
  const position = createPositionTracker({ devices, stores });
  const speech = createSpeechQueue({ devices, stores });
  const diagnostics = createDiagnostics({ devices, stores, api });
  const core = {
    devices,
    stores,
    api,
    maps,
    background,
    permissions,
    position,
    speech,
    recordEvent: diagnostics.recordEvent,
  };

  const settings = createSettingsManager({
    ...core,
    onUserChange: changes => account.syncSettings(changes),
  });
  const { account, places } = createAccount({
    ...core,
    onSettingsReceived: settings.replaceSettings,
    // The cards of an ended walk can name one of the account's saved places.
    onAccountRemoved: () => {
      guidance.discardStoredWalk();
      guidance.dismissArrival();
    },
    onAccountDeleted: uid => wearable.handleAccountDeleted(uid),
  });
  const locationAnnouncer = createLocationAnnouncer(core);
  const guidance = createGuidanceRunner({
    ...core,
    onHaptic: pattern => wearable.playPattern(pattern),
    onArrival: place => places.recordDestination(place, true),
  });
  const placeAnnouncer = createPlaceAnnouncer({
    ...core,
    isOptionalSpeechAllowed: guidance.isOptionalSpeechAllowed,
    refreshProfile: account.refreshProfile,
  });
  const wearable = createWearableController({
    ...core,
    getToken: account.getToken,
    onRegistered: account.refreshProfile,
    onButtonPress: () => {
      if (stores.guidance.getState().session) guidance.repeatInstruction();
      else void locationAnnouncer.announceLocation();
    },
  });

  const ready = restoreFeatures(
    [settings, permissions, account, diagnostics, guidance, wearable],
    stores
  );

  return {
    devices,
    stores,
    account,
    guidance,
    locationAnnouncer,
    maps,
    permissions,
    placeAnnouncer,
    places,
    position,
    settings,
    speech,
    wearable,
    ready,
  };
}
