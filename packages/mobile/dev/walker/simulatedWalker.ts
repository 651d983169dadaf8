// A simulated person who carries the phone: moves along the guided route and
// produces one location fix a second.
import {
  createPolyline,
  getBearingAtOffset,
  getBearingDeg,
  getDistanceM,
  getPointAtOffset,
  movePoint,
  normalizeBearing,
  projectOntoPolyline,
  type LonLat,
  type Point,
  type Polyline,
} from '@noonward/shared';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Clock } from '../../src/devices/clock';
import type { Fix } from '../../src/devices/sensors';
import { createGpsNoise, type GpsNoise, type GpsProfile } from './gpsNoise';

const FIX_INTERVAL_MS = 1000;
const WALK_SPEED_MPS = 1.2;
const STRIDE_M = (WALK_SPEED_MPS * FIX_INTERVAL_MS) / 1000;
const NOISE_SEED = 1;

export interface Pose extends Point {
  /** The way the body faces, from true north. */
  bearingDeg: number;
}

export interface WalkerState {
  pose: Pose;
  motion: 'standing' | 'forwards' | 'backwards';
  gps: GpsProfile | 'Lost';
}

export interface SimulatedWalker {
  store: StoreApi<WalkerState>;
  /** Sets the line that 'forwards' and 'backwards' follow. */
  setRoute: (geometry: LonLat[]) => void;
  setPose: (pose: Partial<Pose>) => void;
  /** Stands at the nearest point that is `distanceM` from the whole route. */
  leaveRoute: (distanceM: number) => void;
}

function findPointOffLine(
  line: Polyline,
  pose: Pose,
  clearanceM: number
): Point {
  for (let radiusM = clearanceM; ; radiusM += 1) {
    for (let angleDeg = 90; angleDeg < 450; angleDeg += 15) {
      const point = movePoint(pose, radiusM, pose.bearingDeg + angleDeg);
      if (Math.round(projectOntoPolyline(line, point).distanceM) >= clearanceM)
        return point;
    }
  }
}

function createReceiver(gps: WalkerState['gps']): GpsNoise | null {
  return gps === 'Lost' ? null : createGpsNoise(gps, NOISE_SEED);
}

export function createSimulatedWalker(
  clock: Clock,
  start: Pose,
  onFix: (fix: Fix) => void
): SimulatedWalker {
  const store = createStore<WalkerState>(() => ({
    pose: start,
    motion: 'standing',
    gps: 'Exact',
  }));
  let receiver = createReceiver('Exact');
  let line: Polyline | null = null;
  let offsetM = 0;

  function projectOntoRoute(): void {
    if (line)
      offsetM = projectOntoPolyline(line, store.getState().pose).offsetM;
  }

  /** Returns the pose after one stride, or null when the walker stays still. */
  function takeStride({ pose, motion }: WalkerState): Pose | null {
    if (!line || motion === 'standing') return null;
    const routePoint = getPointAtOffset(line, offsetM);
    if (getDistanceM(pose, routePoint) > STRIDE_M) {
      const bearingDeg = getBearingDeg(pose, routePoint);
      return { ...movePoint(pose, STRIDE_M, bearingDeg), bearingDeg };
    }
    const isForwards = motion === 'forwards';
    const nextOffsetM = isForwards
      ? Math.min(line.lengthM, offsetM + STRIDE_M)
      : Math.max(0, offsetM - STRIDE_M);
    if (nextOffsetM === offsetM) return null;
    offsetM = nextOffsetM;
    const bearingDeg = normalizeBearing(
      getBearingAtOffset(line, offsetM) + (isForwards ? 0 : 180)
    );
    return { ...getPointAtOffset(line, offsetM), bearingDeg };
  }

  function advanceOneSecond(): void {
    const nextPose = takeStride(store.getState());
    if (nextPose) store.setState({ pose: nextPose });
    if (!receiver) return;
    const { lat, lon, bearingDeg } = store.getState().pose;
    const speedMps = nextPose ? WALK_SPEED_MPS : 0;
    onFix(
      receiver({
        lat,
        lon,
        speedMps,
        courseDeg: bearingDeg,
        timeMs: clock.getTimeMs(),
      })
    );
  }

  function setPose(changes: Partial<Pose>): void {
    store.setState(({ pose }) => ({ pose: { ...pose, ...changes } }));
    projectOntoRoute();
  }

  clock.startInterval(advanceOneSecond, FIX_INTERVAL_MS);
  store.subscribe(({ gps }, previous) => {
    if (gps !== previous.gps) receiver = createReceiver(gps);
  });

  return {
    store,
    setPose,
    setRoute: geometry => {
      line = createPolyline(geometry);
      projectOntoRoute();
    },
    leaveRoute: distanceM => {
      store.setState({ motion: 'standing' });
      if (line)
        setPose(findPointOffLine(line, store.getState().pose, distanceM));
    },
  };
}
