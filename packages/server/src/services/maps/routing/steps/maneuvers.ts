// Decides which spans begin a step, and what each step says.
import { getAngleBetween, type RouteStep, type Side } from '@noonward/shared';
import { getRelativeSide } from '../../geometry';
import { getLengthM, MIN_LEG_M, type Span } from './spans';
import { measureChordBearingDeg, type Trace } from './trace';
import { findWayRun, isSameWay, MIN_WAY_M, type WayDescription } from './ways';

/** The least change of direction that is called a turn. */
const MIN_FORK_TURN_DEG = 16;
const MIN_NEW_WAY_TURN_DEG = 35;
const MIN_BEND_TURN_DEG = 50;
/** Beyond this, the two bearings no longer show which way round the walker turns. */
const HAIRPIN_DEG = 167;
/** A structure is described by the way that begins at it. */
const STRUCTURE_REACH_M = 2;

/** A step before it is numbered, measured and worded. */
export interface Maneuver extends Pick<
  RouteStep,
  | 'maneuverType'
  | 'offsetM'
  | 'bearingBefore'
  | 'bearingAfter'
  | 'turn'
  | 'crossing'
  | 'stairs'
  | 'barrier'
  | 'arrival'
  | 'assumedSideDeg'
  | 'assumesGround'
  | 'staysOnStreet'
> {
  way: WayDescription;
}

const UNMAPPED_WAY: WayDescription = {
  street: null,
  wayKind: 'unmapped',
  roadSide: null,
};

function isAtFork({ stretches }: Trace, offsetM: number): boolean {
  return stretches.some(
    ({ startM, move }) =>
      move.startsAtFork && Math.abs(startM - offsetM) < MIN_LEG_M
  );
}

function getTurn(
  trace: Trace,
  previous: Span,
  span: Span,
  minAngleDeg: number
): Side | null {
  const angleDeg = getAngleBetween(
    previous.endBearingDeg,
    span.startBearingDeg
  );
  if (angleDeg < minAngleDeg) return null;
  const towardsDeg =
    angleDeg > HAIRPIN_DEG && !span.crossing && !previous.crossing
      ? measureChordBearingDeg(
          trace,
          previous.endM - MIN_LEG_M,
          span.startM + MIN_LEG_M
        )
      : span.startBearingDeg;
  return getRelativeSide(previous.endBearingDeg, towardsDeg);
}

function describeSpan(
  trace: Trace,
  span: Span,
  next: Span | undefined
): WayDescription {
  if (span.type === 'leg') {
    const isStraightLeg =
      span.endM <= trace.startM || span.startM >= trace.endM;
    return isStraightLeg ? UNMAPPED_WAY : findWayRun(trace, span).description;
  }
  if (span.type === 'stairs') return findWayRun(trace, span).description;
  const leadsOntoLeg =
    (span.type === 'cross' || span.type === 'gate') && next?.type === 'leg';
  return findWayRun(
    trace,
    leadsOntoLeg
      ? next
      : { startM: span.endM, endM: span.endM + STRUCTURE_REACH_M }
  ).description;
}

function getMinTurnDeg(trace: Trace, span: Span, isNewWay: boolean): number {
  if (span.type !== 'leg') return MIN_NEW_WAY_TURN_DEG;
  if (isAtFork(trace, span.startM)) return MIN_FORK_TURN_DEG;
  return isNewWay ? MIN_NEW_WAY_TURN_DEG : MIN_BEND_TURN_DEG;
}

function getLegType(
  turn: Side | null,
  isFirst: boolean
): Maneuver['maneuverType'] {
  if (isFirst) return 'depart';
  return turn ? 'turn' : 'continue';
}

/**
 * A walker who goes straight on is not told of a connector, or of a nameless
 * part of the street.
 */
function isWorthSaying(
  trace: Trace,
  span: Span,
  way: WayDescription,
  spokenWay: WayDescription
): boolean {
  if (way.wayKind === 'unmapped' || spokenWay.wayKind === 'unmapped') {
    return true;
  }
  const onlyLosesName =
    way.roadSide !== null && isSameWay(way, { ...spokenWay, street: null });
  return !onlyLosesName && getLengthM(findWayRun(trace, span)) >= MIN_WAY_M;
}

/** `spans` must begin with a leg. The arrival is not included. */
export function listManeuvers(trace: Trace, spans: Span[]): Maneuver[] {
  const maneuvers: Maneuver[] = [];
  let spokenWay = UNMAPPED_WAY;
  spans.forEach((span, index) => {
    const previous = index > 0 ? spans[index - 1] : null;
    const way = describeSpan(trace, span, spans.at(index + 1));
    const isNewWay = !isSameWay(way, spokenWay);
    const turn =
      previous &&
      getTurn(
        trace,
        previous,
        span,
        getMinTurnDeg(trace, span, isNewWay || previous.type !== 'leg')
      );
    const maneuverType =
      span.type === 'leg' ? getLegType(turn, !previous) : span.type;
    if (
      maneuverType === 'continue' &&
      !(isNewWay && isWorthSaying(trace, span, way, spokenWay))
    ) {
      return;
    }
    // A crossing's or a flight's instruction does not name the way beyond it.
    if (!span.crossing && !span.stairs) spokenWay = way;
    maneuvers.push({
      maneuverType,
      offsetM: previous ? span.startM : 0,
      bearingBefore: previous?.endBearingDeg ?? null,
      bearingAfter: span.startBearingDeg,
      turn,
      way,
      staysOnStreet: (!isNewWay && way.street !== null) || undefined,
      crossing: span.crossing ?? null,
      stairs: span.stairs ?? null,
      barrier: span.barrier,
      arrival: null,
    });
  });
  return maneuvers;
}
