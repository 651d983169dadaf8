// How well a hypothesis about the walker explains a fix. Every distribution has
// heavy tails, so one wild measurement cannot override the others.
import type { Fix } from '../../devices/sensors';
import { getMovingCourseDeg } from '../../position/fixQuality';
import { getErrorCorrelation } from './noiseLevel';
import {
  createVector,
  getSegmentAt,
  projectOntoPlane,
  type RouteLine,
  type Vector,
} from './routeLine';

// Wider than one reading's error, because consecutive readings share their errors.
const SPEED_SIGMA_MPS = 0.6;
const COURSE_SIGMA_RAD = 0.6;
// Density at the peak, relative to a course that is uniformly random.
const COURSE_PEAK_DENSITY = 3.5;

export interface Observation {
  fix: Fix;
  previousFix: Fix;
  elapsedS: number;
  sigmaM: number;
  /** The fix is displaced as a whole, so only its movement is informative. */
  isOutlier: boolean;
}

export interface Likelihood {
  weighMove: (fromM: number, toM: number) => number;
  weighSpeed: (speedMps: number) => number;
  /** `progressSign` is 1 along the route, -1 against it and 0 for any direction. */
  weighCourse: (offsetM: number, progressSign: number) => number;
}

/** Student's t kernel: close to exp(-x / 2) for small `squaredError`. */
function weighSquaredError(squaredError: number): number {
  const base = 1 + squaredError / 8;
  return 1 / (base * base * base * base);
}

function getResidual(
  line: RouteLine,
  position: Vector,
  offsetM: number
): Vector {
  const { start, direction, startM } = getSegmentAt(line, offsetM);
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
  const courseDeg = getMovingCourseDeg(fix);
  const course = courseDeg === null ? null : createVector(1, courseDeg);

  return {
    // Most of the previous fix's error persists, so only its change is new evidence.
    weighMove: (fromM, toM) => {
      const before = getResidual(line, previousPosition, fromM);
      const after = getResidual(line, position, toM);
      const east = after.east - retainedShare * before.east;
      const north = after.north - retainedShare * before.north;
      return weighSquaredError(
        (east * east + north * north) / innovationVariance
      );
    },
    weighSpeed: speedMps => {
      if (fix.speedMps === null) return 1;
      const error = (fix.speedMps - speedMps) / SPEED_SIGMA_MPS;
      return weighSquaredError(error * error);
    },
    weighCourse: (offsetM, progressSign) => {
      if (!course || progressSign === 0) return 1;
      const { direction } = getSegmentAt(line, offsetM);
      const cosine =
        progressSign *
        (course.east * direction.east + course.north * direction.north);
      return (
        COURSE_PEAK_DENSITY *
        weighSquaredError(
          (2 - 2 * cosine) / (COURSE_SIGMA_RAD * COURSE_SIGMA_RAD)
        )
      );
    },
  };
}
