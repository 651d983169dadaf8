// The wearable feature, as the screens and the runtime see it.
import {
  wearableSettingsSchema,
  type DiagnosticEvent,
  type WearableSettings,
} from '@noonward/shared';
import type { Devices } from '../devices';
import type { PermissionsManager } from '../permissions/permissionsManager';
import type { PositionTracker } from '../position/types';
import type { BackgroundExecution } from '../services/backgroundExecution';
import type { Stores } from '../stores';
import { startBatteryAnnouncer } from './alerts/batteryAnnouncer';
import { startHeadsetAnnouncer } from './alerts/headsetAnnouncer';
import { createObjectAlerts } from './alerts/objectAlerts';
import { startStatusAnnouncer } from './alerts/statusAnnouncer';
import { createDiscovery, type WearableDiscovery } from './discovery';
import {
  createFirmwareUpdater,
  type FirmwareUpdater,
} from './firmware/updater';
import { startBackgroundLease } from './link/backgroundLease';
import { createRadioMonitor } from './link/bluetooth';
import { watchConnected } from './link/connectionState';
import type { NotificationListeners } from './link/notifications';
import { createLinkSupervisor } from './link/supervisor';
import { startPersistence } from './persistence';
import { CHARACTERISTICS } from './protocol/characteristics';
import {
  encodeHeadsetPairingRequest,
  encodePattern,
  encodeSettings,
} from './protocol/codec';
import type { WearablePattern } from './protocol/packetFormat';
import { deleteAccountRegistrations } from './registration/records';
import {
  startRegistrationSync,
  type RegistrationDependencies,
} from './registration/registrationSync';

export interface WearableController extends WearableDiscovery, FirmwareUpdater {
  /** Reads the stored pairing. It does not wait for the wearable to connect. */
  restoreState: () => Promise<void>;
  /** The account is unlinked on the server as soon as it can be reached. */
  unpairDevice: () => void;
  /** A disconnected wearable gets the changes when it reconnects. */
  updateSettings: (changes: Partial<WearableSettings>) => void;
  /** Does nothing while the wearable is disconnected. */
  playPattern: (pattern: WearablePattern) => void;
  startHeadsetPairing: () => void;
  /** Removes a deleted account's records from the phone. The pairing stays. */
  handleAccountDeleted: (uid: string) => void;
}

interface WearableDependencies extends RegistrationDependencies {
  devices: Pick<Devices, 'clock' | 'lifecycle' | 'storage' | 'wearableLink'>;
  stores: Stores;
  background: BackgroundExecution;
  permissions: Pick<PermissionsManager, 'ensurePermission'>;
  position: Pick<PositionTracker, 'getHeading' | 'setWearableHeading'>;
  recordEvent: (event: DiagnosticEvent) => void;
  onButtonPress: () => void;
}

function createListeners(
  dependencies: WearableDependencies
): NotificationListeners {
  const { position, onButtonPress } = dependencies;
  const store = dependencies.stores.wearable;
  return {
    onButtonPress,
    onObjectEvent: createObjectAlerts(dependencies),
    onBatteryLevel: batteryPercent => store.setState({ batteryPercent }),
    onHeadsetState: headsetState => store.setState({ headsetState }),
    onHeading: ({ magneticDeg, isObjectSensorWorking }) => {
      position.setWearableHeading(magneticDeg);
      if (isObjectSensorWorking !== store.getState().isObjectSensorWorking) {
        store.setState({ isObjectSensorWorking });
      }
    },
  };
}

export function createWearableController(
  dependencies: WearableDependencies
): WearableController {
  const { devices, position, recordEvent } = dependencies;
  const store = dependencies.stores.wearable;
  const monitorRadio = createRadioMonitor(devices.wearableLink, store);
  const supervisor = createLinkSupervisor({
    ...dependencies,
    listeners: createListeners(dependencies),
  });
  const discovery = createDiscovery({
    ...dependencies,
    supervisor,
    monitorRadio,
  });
  const updater = createFirmwareUpdater({ ...dependencies, supervisor });
  const readStoredState = startPersistence(dependencies);
  const requestSync = startRegistrationSync(dependencies);
  startBackgroundLease(dependencies);
  startStatusAnnouncer(dependencies);
  startBatteryAnnouncer(dependencies);
  startHeadsetAnnouncer(dependencies);

  watchConnected(store, isConnected => {
    if (!isConnected) position.setWearableHeading(null);
    recordEvent(isConnected ? 'wearable_connected' : 'wearable_disconnected');
  });

  function playPattern(pattern: WearablePattern): void {
    supervisor
      .getSession()
      ?.sendPacket(CHARACTERISTICS.haptic, encodePattern(pattern));
  }

  return {
    ...discovery,
    ...updater,
    playPattern,
    restoreState: async () => {
      await readStoredState();
      requestSync();
      if (store.getState().pairing) void monitorRadio();
    },
    unpairDevice: () => store.setState({ pairing: null }),
    handleAccountDeleted: uid => deleteAccountRegistrations(store, uid),
    updateSettings: changes => {
      const { pairing } = store.getState();
      if (!pairing) return;
      const settings = wearableSettingsSchema.parse({
        ...pairing.settings,
        ...changes,
      });
      store.setState({ pairing: { ...pairing, settings } });
      supervisor
        .getSession()
        ?.sendPacket(CHARACTERISTICS.settings, encodeSettings(settings));
      if (changes.hapticLevel !== undefined) playPattern('preview');
    },
    startHeadsetPairing: () =>
      supervisor
        .getSession()
        ?.sendPacket(CHARACTERISTICS.headset, encodeHeadsetPairingRequest()),
  };
}
