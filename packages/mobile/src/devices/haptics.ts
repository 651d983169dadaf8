// The phone's vibration motor. The wearable plays the same patterns.
export type HapticPattern =
  | 'left'
  | 'right'
  | 'ahead'
  | 'crossing'
  | 'offRoute'
  | 'arrival'
  /** The body now faces the new leg. */
  | 'aligned'
  /** The microphone is about to open. */
  | 'listening';

export interface Haptics {
  playPattern: (pattern: HapticPattern) => void;
}
