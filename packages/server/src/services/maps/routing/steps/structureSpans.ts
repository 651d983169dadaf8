// Finds a route's stairs, lifts, gates, barriers, bridges and underpasses.
import type { Stairs } from '@noonward/shared';
import type { VertexFeature } from '../facts';
import {
  getCommonValue,
  getLengthM,
  groupConsecutive,
  joinIntervals,
  MIN_LEG_M,
  type Span,
} from './spans';
import { measureChordBearingDeg, type Stretch, type Trace } from './trace';

/** The distance over which the direction of stairs or of a gate is measured. */
const BEARING_BASE_M = 4;
/**
 * A gate this near an end of the route is where the walker stands, not one to
 * go through.
 */
const END_MARGIN_M = 1;
const REVERSED_DIRECTIONS = {
  up: 'down',
  down: 'up',
  unknown: 'unknown',
} as const;

function getStairsDirection({
  move: { way, isReversed },
}: Stretch): Stairs['direction'] {
  const direction = way.stairs?.direction ?? 'unknown';
  return isReversed ? REVERSED_DIRECTIONS[direction] : direction;
}

function continuesFlight(previous: Stretch, next: Stretch): boolean {
  return (
    next.startM === previous.endM &&
    getStairsDirection(previous) === getStairsDirection(next) &&
    previous.move.way.stairs?.isEscalator === next.move.way.stairs?.isEscalator
  );
}

/** A stretch can cover part of a mapped flight, and has that share of its steps. */
function countSteps(flight: Stretch[]): number | null {
  let stepCount = 0;
  for (const stretch of flight) {
    const { stairs } = stretch.move.way;
    if (!stairs?.stepCount) return null;
    stepCount +=
      (stairs.stepCount * getLengthM(stretch)) / stairs.flightLengthM;
  }
  return Math.round(stepCount) || null;
}

export function listStairsSpans(trace: Trace): Span[] {
  const stretches = trace.stretches.filter(({ move }) => move.way.stairs);
  return groupConsecutive(stretches, continuesFlight).map(flight => {
    const { startM, endM } = joinIntervals(flight);
    return {
      type: 'stairs',
      startM,
      endM,
      startBearingDeg: measureChordBearingDeg(
        trace,
        startM,
        Math.min(endM, startM + BEARING_BASE_M)
      ),
      endBearingDeg: measureChordBearingDeg(
        trace,
        Math.max(startM, endM - BEARING_BASE_M),
        endM
      ),
      stairs: {
        direction: getStairsDirection(flight[0]),
        stepCount: countSteps(flight),
        handrail: getCommonValue(
          flight.map(({ move }) => move.way.stairs?.handrail ?? 'unknown')
        ),
        isEscalator: flight[0].move.way.stairs?.isEscalator,
      },
    };
  });
}

function createPointSpan(
  trace: Trace,
  type: Span['type'],
  offsetM: number
): Span {
  const bearingDeg = measureChordBearingDeg(
    trace,
    offsetM,
    offsetM + BEARING_BASE_M
  );
  return {
    type,
    startM: offsetM,
    endM: offsetM,
    startBearingDeg: bearingDeg,
    endBearingDeg: bearingDeg,
  };
}

function isOnlyPassage({ move: { way } }: Stretch): boolean {
  return way.kind === 'passage' && way.landmark?.relation !== 'under';
}

function listLevelSpans(trace: Trace): Span[] {
  const stretches = trace.stretches.filter(({ move }) => !move.way.stairs);
  return groupConsecutive(
    stretches,
    (previous, next) => previous.move.way.level === next.move.way.level
  )
    .filter(
      group =>
        group[0].move.way.level !== 'ground' && !group.every(isOnlyPassage)
    )
    .map(([{ move, startM }]) =>
      createPointSpan(
        trace,
        move.way.level === 'bridge' ? 'bridge' : 'underpass',
        startM
      )
    );
}

function createFeatureSpan(
  trace: Trace,
  feature: VertexFeature,
  offsetM: number
): Span | null {
  if (feature === 'gate' || feature === 'lift') {
    return createPointSpan(trace, feature, offsetM);
  }
  return feature === 'stile' || feature === 'barrier'
    ? { ...createPointSpan(trace, 'gate', offsetM), barrier: feature }
    : null;
}

function listGateAndLiftSpans(trace: Trace): Span[] {
  const spans = trace.stretches
    .filter(({ move }) => move.way.kind === 'lift')
    .map(({ startM }) => createPointSpan(trace, 'lift', startM));
  for (const [vertexIndex, feature] of trace.featuresByVertex) {
    const offsetM = trace.line.offsetsM[vertexIndex];
    const isPassed =
      offsetM > END_MARGIN_M && offsetM < trace.line.lengthM - END_MARGIN_M;
    const span = isPassed && createFeatureSpan(trace, feature, offsetM);
    if (span) spans.push(span);
  }
  return spans;
}

/** These spans have no length, because a turn or a crossing can follow on a bridge. */
export function listPointSpans(trace: Trace): Span[] {
  const spans = [...listGateAndLiftSpans(trace), ...listLevelSpans(trace)].sort(
    (first, second) => first.startM - second.startM
  );
  return groupConsecutive(
    spans,
    (previous, next) =>
      previous.type === next.type &&
      previous.barrier === next.barrier &&
      next.startM - previous.startM < MIN_LEG_M
  ).map(([first]) => first);
}
