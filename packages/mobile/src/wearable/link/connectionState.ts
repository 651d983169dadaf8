// Observes whether the wearable is connected.
import type { Unsubscribe } from '../../devices/emitter';
import type { Stores } from '../../stores';
import { watchDerivedValue } from '../watchDerivedValue';

export function watchConnected(
  store: Stores['wearable'],
  listener: (isConnected: boolean) => void
): Unsubscribe {
  return watchDerivedValue(
    [store],
    () => store.getState().connection === 'connected',
    listener
  );
}
