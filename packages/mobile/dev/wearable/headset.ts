// The simulated wearable's headset, which the phone's own settings pair with.
import type { CancelTimer, Clock } from '../../src/devices/clock';
import type { WearableStore } from './wearableState';

const DISCOVERABLE_DURATION_MS = 180_000;

interface SimulatedHeadset {
  startPairing: () => void;
  /** The user picks the headset in the phone's Bluetooth settings. */
  connectHeadset: () => void;
}

export function createSimulatedHeadset(
  store: WearableStore,
  clock: Clock
): SimulatedHeadset {
  let cancelTimeout: CancelTimer | undefined;
  let isPaired = false;

  function stopPairing(): void {
    store.setState({ headsetState: isPaired ? 'disconnected' : 'unpaired' });
  }

  return {
    startPairing: () => {
      cancelTimeout?.();
      cancelTimeout = clock.startTimeout(stopPairing, DISCOVERABLE_DURATION_MS);
      store.setState({ headsetState: 'discoverable' });
    },
    connectHeadset: () => {
      const { isPoweredOn, headsetState } = store.getState();
      if (!isPoweredOn || headsetState === 'unpaired') return;
      cancelTimeout?.();
      isPaired = true;
      store.setState({ headsetState: 'connected' });
    },
  };
}
