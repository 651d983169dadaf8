// The position and heading that lists are worded from. It changes only after a
// real move or a finished turn, because a screen reader re-reads changed rows.
import { getAngleBetween, getDistanceM, type Point } from '@noonward/shared';
import type { Clock } from '../devices/clock';
import type { Unsubscribe } from '../devices/emitter';
import type { Stores } from '../stores';
import type { PositionState } from '../stores/position';

const SAMPLE_INTERVAL_MS = 500;
const MIN_MOVE_M = 15;
const MIN_TURN_DEG = 15;

export interface Viewpoint extends Point {
  /** Null when the way that the walker faces is unknown. */
  headingDeg: number | null;
}

export function getCurrentViewpoint(
  { fix, heading }: PositionState,
  fallback: Point | null = null
): Viewpoint | null {
  const point = fix ?? fallback;
  return (
    point && {
      lat: point.lat,
      lon: point.lon,
      headingDeg: heading?.trueDeg ?? null,
    }
  );
}

function hasTurned(
  { headingDeg: fromDeg }: Viewpoint,
  { headingDeg: toDeg }: Viewpoint
): boolean {
  if (fromDeg === null || toDeg === null) return fromDeg !== toDeg;
  return getAngleBetween(fromDeg, toDeg) >= MIN_TURN_DEG;
}

/** Emits as soon as there is a fix. While there is none, the last position stands. */
export function watchSettledViewpoint(
  clock: Clock,
  store: Stores['position'],
  listener: (viewpoint: Viewpoint) => void
): Unsubscribe {
  let emitted: Viewpoint | null = null;
  let lastSample: Viewpoint | null = null;

  function takeSample(): void {
    const sample = getCurrentViewpoint(store.getState(), lastSample);
    if (!sample) return;
    const isTurning = lastSample !== null && hasTurned(lastSample, sample);
    const hasChanged =
      !emitted ||
      hasTurned(emitted, sample) ||
      getDistanceM(emitted, sample) >= MIN_MOVE_M;
    lastSample = sample;
    if (isTurning || !hasChanged) return;
    emitted = sample;
    listener(sample);
  }

  takeSample();
  const cancelSampling = clock.startInterval(takeSample, SAMPLE_INTERVAL_MS);
  const unsubscribe = store.subscribe(() => {
    if (!emitted) takeSample();
  });
  return () => {
    cancelSampling();
    unsubscribe();
  };
}
