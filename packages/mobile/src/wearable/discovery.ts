// Scans for wearables and pairs with the chosen one.
import type { Devices } from '../devices';
import type { Advertisement } from '../devices/wearableLink';
import type { PermissionsManager } from '../permissions/permissionsManager';
import { speakResult } from '../speech/speakResult';
import type { SpeechQueue } from '../speech/types';
import type { Stores } from '../stores';
import type { Discovery, WearableState } from '../stores/wearable';
import { getBluetoothState } from './link/bluetooth';
import type { LinkSupervisor } from './link/supervisor';
import { NOONWARD_SERVICE_UUID } from './protocol/characteristics';
import { watchDerivedValue } from './watchDerivedValue';
import {
  BLUETOOTH_PROBLEMS,
  DISCOVERY_FAILURES,
  getAdvertisedName,
  PAIRING_INSTRUCTION,
} from './wording';

const SCAN_DURATION_MS = 8000;
const SPEECH_KEY = 'wearableDiscovery';

export interface WearableDiscovery {
  /** Asks for the Bluetooth permission first, if it is undecided. */
  startScan: () => Promise<void>;
  pairDevice: (deviceId: string) => void;
}

interface DiscoveryDependencies {
  devices: Pick<Devices, 'clock' | 'wearableLink'>;
  stores: Pick<Stores, 'system' | 'wearable'>;
  permissions: Pick<PermissionsManager, 'ensurePermission'>;
  speech: SpeechQueue;
  supervisor: LinkSupervisor;
  monitorRadio: () => Promise<void>;
}

export function createDiscovery({
  devices,
  stores,
  permissions,
  speech,
  supervisor,
  monitorRadio,
}: DiscoveryDependencies): WearableDiscovery {
  const { clock, wearableLink } = devices;
  let scanCleanups: (() => void)[] = [];

  function getDiscovery(): Discovery {
    return stores.wearable.getState().discovery;
  }

  function updateDiscovery(changes: Partial<Discovery>): void {
    stores.wearable.setState({ discovery: { ...getDiscovery(), ...changes } });
  }

  function stopScan(): void {
    scanCleanups.forEach(cleanUp => cleanUp());
    scanCleanups = [];
  }

  function describeBluetoothProblem(): string | null {
    // The state stays unknown when the permission prompt is dismissed.
    const bluetoothState = getBluetoothState(stores) ?? 'unauthorized';
    return bluetoothState === 'on' ? null : BLUETOOTH_PROBLEMS[bluetoothState];
  }

  function reportFailure(status: keyof typeof DISCOVERY_FAILURES): void {
    stopScan();
    updateDiscovery({ status });
    speakResult(
      speech,
      SPEECH_KEY,
      describeBluetoothProblem() ?? DISCOVERY_FAILURES[status]
    );
  }

  function addAdvertisement(found: Advertisement): void {
    const { advertisements } = getDiscovery();
    if (advertisements.some(({ deviceId }) => deviceId === found.deviceId))
      return;
    updateDiscovery({ advertisements: [...advertisements, found] });
    speakResult(speech, SPEECH_KEY, `Found ${getAdvertisedName(found)}.`);
  }

  function finishScan(): void {
    if (getDiscovery().advertisements.length === 0)
      return reportFailure('nothingFound');
    stopScan();
    updateDiscovery({ status: 'idle' });
  }

  async function startScan(): Promise<void> {
    if (await permissions.ensurePermission('bluetooth')) await monitorRadio();
    const problem = describeBluetoothProblem();
    if (problem) return speakResult(speech, SPEECH_KEY, problem);
    if (getDiscovery().status === 'pairing') return;
    stopScan();
    updateDiscovery({ status: 'scanning', advertisements: [] });
    scanCleanups = [
      clock.startTimeout(finishScan, SCAN_DURATION_MS),
      wearableLink.scanForDevices(NOONWARD_SERVICE_UUID, addAdvertisement, () =>
        reportFailure('scanFailed')
      ),
    ];
  }

  function pairDevice(deviceId: string): void {
    if (
      stores.wearable.getState().pairing ||
      getDiscovery().status === 'pairing'
    )
      return;
    stopScan();
    updateDiscovery({ status: 'pairing' });
    speakResult(speech, SPEECH_KEY, PAIRING_INSTRUCTION);
    supervisor.connectToDevice(deviceId);
  }

  function finishPairing(connection: WearableState['connection']): void {
    if (getDiscovery().status !== 'pairing' || connection === 'connecting')
      return;
    speech.cancelSpeech(SPEECH_KEY);
    if (connection === 'disconnected') reportFailure('pairingFailed');
    else updateDiscovery({ status: 'idle', advertisements: [] });
  }

  watchDerivedValue(
    [stores.wearable],
    () => stores.wearable.getState().connection,
    finishPairing
  );
  return { startScan, pairDevice };
}
