// Divides the walk between two crossings or structures into roughly straight legs.
import {
  createRuler,
  findSegmentIndex,
  getLonLatAtOffset,
} from '@noonward/shared';
import { getLengthM, MIN_LEG_M, type Interval, type Span } from './spans';
import { measureChordBearingDeg, type Trace } from './trace';
import { listWayChanges } from './ways';

/** A line that strays less than this from straight has no bend. */
const BEND_TOLERANCE_M = 3;
/**
 * A leg's direction is measured between these distances from its end, clear of
 * a rounded corner.
 */
const BEARING_INSET_M = 4;
const BEARING_REACH_M = 18;

/**
 * Douglas-Peucker: returns the offsets of the bends strictly inside the
 * interval, in order.
 */
function findBends(trace: Trace, startM: number, endM: number): number[] {
  const { line } = trace;
  const start = getLonLatAtOffset(line, startM);
  const end = getLonLatAtOffset(line, endM);
  const ruler = createRuler(start[1]);
  let farthestM = BEND_TOLERANCE_M;
  let bendM = null;
  for (
    let index = findSegmentIndex(line, startM) + 1;
    line.offsetsM[index] < endM;
    index++
  ) {
    const distanceM = ruler.pointToSegmentDistance(
      line.vertices[index],
      start,
      end
    );
    if (distanceM <= farthestM) continue;
    farthestM = distanceM;
    bendM = line.offsetsM[index];
  }
  return bendM === null
    ? []
    : [
        ...findBends(trace, startM, bendM),
        bendM,
        ...findBends(trace, bendM, endM),
      ];
}

export function createLeg(trace: Trace, startM: number, endM: number): Span {
  const insetM = Math.min(BEARING_INSET_M, (endM - startM) / 4);
  const reachM = Math.min(BEARING_REACH_M, endM - startM - insetM);
  return {
    type: 'leg',
    startM,
    endM,
    startBearingDeg: measureChordBearingDeg(
      trace,
      startM + insetM,
      startM + reachM
    ),
    endBearingDeg: measureChordBearingDeg(trace, endM - reachM, endM - insetM),
  };
}

/** Omits kinks, so consecutive legs can have a gap between them. */
export function listLegs(trace: Trace, interval: Interval): Span[] {
  if (getLengthM(interval) < MIN_LEG_M) return [];
  const { startM, endM } = interval;
  const cornersM = [startM, ...findBends(trace, startM, endM), endM];
  const changesM = listWayChanges(trace, interval).filter(changeM =>
    cornersM.every(cornerM => Math.abs(cornerM - changeM) >= MIN_LEG_M)
  );
  const breaksM =
    changesM.length === 0
      ? cornersM
      : [...cornersM, ...changesM].sort((first, second) => first - second);
  const legs: Span[] = [];
  for (let index = 1; index < breaksM.length; index++) {
    if (breaksM[index] - breaksM[index - 1] >= MIN_LEG_M) {
      legs.push(createLeg(trace, breaksM[index - 1], breaksM[index]));
    }
  }
  return legs;
}
