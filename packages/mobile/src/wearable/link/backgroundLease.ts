// Keeps the app running with the screen locked, for object alerts and the button.
import type { Devices } from '../../devices';
import type { CancelTimer } from '../../devices/clock';
import type { BackgroundExecution } from '../../services/backgroundExecution';
import type { Stores } from '../../stores';
import { watchDerivedValue } from '../watchDerivedValue';
import { watchConnected } from './connectionState';

// Android needs the service to speak, and does not let it start from the
// background, so the lease also covers the wait for the wearable to connect.
const CONNECT_GRACE_PERIOD_MS = 60 * 60_000;

interface BackgroundLeaseDependencies {
  devices: Pick<Devices, 'clock' | 'lifecycle'>;
  stores: Pick<Stores, 'wearable'>;
  background: BackgroundExecution;
}

export function startBackgroundLease({
  devices,
  stores,
  background,
}: BackgroundLeaseDependencies): void {
  let releaseLease: (() => void) | undefined;
  let cancelRelease: CancelTimer | undefined;

  function isPaired(): boolean {
    return stores.wearable.getState().pairing !== null;
  }

  function endLease(): void {
    releaseLease?.();
    releaseLease = undefined;
  }

  function updateLease(): void {
    cancelRelease?.();
    if (!isPaired()) return endLease();
    releaseLease ??= background.acquireLease({
      title: 'Listening for your wearable',
      actions: [],
    });
    const isConnected = stores.wearable.getState().connection === 'connected';
    if (isConnected || devices.lifecycle.isActive()) return;
    cancelRelease = devices.clock.startTimeout(
      endLease,
      CONNECT_GRACE_PERIOD_MS
    );
  }

  watchDerivedValue([stores.wearable], isPaired, updateLease);
  watchConnected(stores.wearable, updateLease);
  devices.lifecycle.watchActive(updateLease);
}
