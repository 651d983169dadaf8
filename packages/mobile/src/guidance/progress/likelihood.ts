// How well a hypothesis about the walker explains a fix. Every distribution has
// heavy tails, so one wild measurement cannot override the others.
import type { Fix } from '../../devices/sensors';
import { getMovingCourseDeg } from '../../position/fixQuality';
import type { Motion } from './motionModel';
import { getErrorCorrelation } from './noiseLevel';
import {
  createVector,
  getDotProduct,
  projectOntoPlane,
  type RouteLine,
  type Segment,
  type Vector,
} from './routeLine';

// Wider than one reading's error, because consecutive readings share their errors.
const SPEED_SIGMA_MPS = 0.33;
const COURSE_SIGMA_RAD = 0.3;
// Reflections disturb the velocity too: this much position noise doubles both.
const DOUBLING_SIGMA_M = 8;
// Density at the peak, relative to a course that is uniformly random.
const COURSE_PEAK_DENSITY = 6.5;

export interface Observation {
  fix: Fix;
  previousFix: Fix;
  elapsedS: number;
  sigmaM: number;
  /** The fix is displaced as a whole, so only its movement is informative. */
  isOutlier: boolean;
}

/** A point on `segment`, or on its extension beyond either end. */
export interface Placement {
  segment: Segment;
  offsetM: number;
}

export interface Likelihood {
  weighMove: (from: Placement, to: Placement) => number;
  weighSpeed: (speedMps: number) => number;
  weighCourse: (segment: Segment, motion: Motion) => number;
}

/** Student's t kernel: close to exp(-x / 2) for small `squaredError`. */
function weighSquaredError(squaredError: number): number {
  const base = 1 + squaredError / 8;
  return 1 / (base * base * base * base);
}

function getResidual(
  position: Vector,
  { segment, offsetM }: Placement
): Vector {
  const { start, direction, startM } = segment;
  return {
    east: position.east - start.east - direction.east * (offsetM - startM),
    north: position.north - start.north - direction.north * (offsetM - startM),
  };
}

export function createLikelihood(
  line: RouteLine,
  { fix, previousFix, elapsedS, sigmaM, isOutlier }: Observation
): Likelihood {
  const position = projectOntoPlane(line.polyline, fix);
  const previousPosition = projectOntoPlane(line.polyline, previousFix);
  const correlation = getErrorCorrelation(elapsedS);
  const retainedShare = isOutlier ? 1 : correlation;
  const innovationVariance = sigmaM ** 2 * (1 - correlation ** 2);
  const errorScale = 1 + sigmaM / DOUBLING_SIGMA_M;
  const speedSigmaMps = SPEED_SIGMA_MPS * errorScale;
  const courseSigmaRad = COURSE_SIGMA_RAD * errorScale;
  const courseDeg = getMovingCourseDeg(fix);
  const course = courseDeg === null ? null : createVector(1, courseDeg);

  return {
    // Most of the previous fix's error persists, so only its change is new evidence.
    weighMove: (from, to) => {
      const before = getResidual(previousPosition, from);
      const after = getResidual(position, to);
      const east = after.east - retainedShare * before.east;
      const north = after.north - retainedShare * before.north;
      return weighSquaredError(
        (east * east + north * north) / innovationVariance
      );
    },
    weighSpeed: speedMps => {
      if (fix.speedMps === null) return 1;
      const error = (fix.speedMps - speedMps) / speedSigmaMps;
      return weighSquaredError(error * error);
    },
    weighCourse: ({ direction }, { courseSign }) => {
      if (!course || courseSign === 0) return 1;
      const cosine = courseSign * getDotProduct(course, direction);
      return (
        (COURSE_PEAK_DENSITY / errorScale) *
        weighSquaredError((2 - 2 * cosine) / (courseSigmaRad * courseSigmaRad))
      );
    },
  };
}
