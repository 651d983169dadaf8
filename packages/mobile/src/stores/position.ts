// Where the walker is and which way they face.
import type { Fix } from '../devices/sensors';

/** Null when no source can be trusted. */
export type Heading = {
  source: 'wearable' | 'compass' | 'course';
  trueDeg: number;
} | null;

export interface PositionState {
  /** Null while the sensors are stopped or the last fix is stale. */
  fix: Fix | null;
  heading: Heading;
}

export const INITIAL_POSITION_STATE: PositionState = {
  fix: null,
  heading: null,
};
