// The one location watch and the choice of heading, as the other features see them.
import type { Subscribe } from '../devices/emitter';
import type { Fix } from '../devices/sensors';
import type { Heading } from '../stores/position';

export type SensorScope = 'foreground' | 'background';

export interface PositionTracker {
  /**
   * Runs the sensors until the returned function is called. A 'foreground'
   * lease is suspended while the app is inactive.
   */
  acquireSensors: (scope: SensorScope) => () => void;
  /** Emits new fixes in order, without duplicates. It does not start the sensors. */
  watchFixes: Subscribe<Fix>;
  /**
   * Resolves a current fix, or null on timeout. It runs the sensors only while
   * it waits, so a caller that also needs the heading holds its own lease.
   */
  waitForFix: () => Promise<Fix | null>;
  getHeading: () => Heading;
  /** Null when the wearable disconnects. */
  setWearableHeading: (magneticDeg: number | null) => void;
}
