// The one location watch and the choice of heading, as the other features see them.
import type { Subscribe } from '../devices/emitter';
import type { Fix } from '../devices/sensors';
import type { Heading } from '../stores/position';

export interface PositionTracker {
  /**
   * Runs the sensors until the returned function is called. A 'foreground'
   * lease is suspended while the app is inactive.
   */
  acquireSensors: (scope: 'foreground' | 'background') => () => void;
  /** Emits new fixes in order, without duplicates. It does not start the sensors. */
  watchFixes: Subscribe<Fix>;
  /** Resolves a current fix, starting the sensors if needed; null on timeout. */
  waitForFix: () => Promise<Fix | null>;
  getHeading: () => Heading;
  /** Null when the wearable disconnects. */
  setWearableHeading: (magneticDeg: number | null) => void;
}
