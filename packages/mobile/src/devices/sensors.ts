// The phone's location and compass sensors.
import type { Point } from '@noonward/shared';
import type { Subscribe } from './emitter';

/** A null field is one that the phone did not report. */
export interface Fix extends Point {
  accuracyM: number | null;
  speedMps: number | null;
  /** Direction of travel from true north. */
  courseDeg: number | null;
  /** The receiver's timestamp, which can be offset from the Clock. */
  timeMs: number;
}

export interface LocationSource {
  /** Runs the receiver at about 1 Hz while subscribed. One subscriber only. */
  watchFixes: Subscribe<Fix>;
}

export interface CompassReading {
  magneticDeg: number;
  accuracyDeg: number | null;
}

export interface HeadingSource {
  /** Emits on change, so an old reading is still current. One subscriber only. */
  watchCompass: Subscribe<CompassReading>;
}
