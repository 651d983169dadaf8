// Keeps the app running with the screen locked, for object alerts and the button.
import type { Devices } from '../../devices';
import type { CancelTimer } from '../../devices/clock';
import type { BackgroundExecution } from '../../services/backgroundExecution';
import type { Stores } from '../../stores';
import { watchConnected } from './connectionState';

// Android needs the service to speak a drop, and does not let it start again
// from the background, so the lease has to span the reconnection.
const RECONNECT_GRACE_PERIOD_MS = 15 * 60_000;

interface BackgroundLeaseDependencies {
  devices: Pick<Devices, 'clock'>;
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

  function endLease(): void {
    releaseLease?.();
    releaseLease = undefined;
  }

  watchConnected(stores.wearable, isConnected => {
    cancelRelease?.();
    if (isConnected) {
      releaseLease ??= background.acquireLease({
        title: 'Listening for your wearable',
        actions: [],
      });
    } else {
      cancelRelease = devices.clock.startTimeout(
        endLease,
        RECONNECT_GRACE_PERIOD_MS
      );
    }
  });
  stores.wearable.subscribe(({ pairing }) => {
    if (!pairing) endLease();
  });
}
