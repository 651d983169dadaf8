// The wearable, as the Device tab shows it.
export interface WearableState {
  connection: 'disconnected' | 'connecting' | 'connected';
}

export const INITIAL_WEARABLE_STATE: WearableState = {
  connection: 'disconnected',
};
