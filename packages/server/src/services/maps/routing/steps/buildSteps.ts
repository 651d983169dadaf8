// Turns a path into the steps that a walker hears.
import {
  DEFAULT_SETTINGS,
  describeStep,
  getLonLatAtOffset,
  type RouteStep,
} from '@noonward/shared';
import { roundBearing } from '../../geometry';
import type { Path } from '../search/moves';
import { roundPoint } from '../tiles/format';
import { completeDeparture, createArrival } from './ends';
import { locateNamelessWays } from './landmarks';
import { listManeuvers, type Maneuver } from './maneuvers';
import { listSpans } from './outline';
import type { Trace } from './trace';

function createStep(
  trace: Trace,
  maneuver: Maneuver,
  index: number,
  endM: number
): RouteStep {
  const { way, offsetM, bearingBefore, assumedSideDeg } = maneuver;
  const step: RouteStep = {
    index,
    instruction: '',
    maneuverType: maneuver.maneuverType,
    location: roundPoint(getLonLatAtOffset(trace.line, offsetM)),
    offsetM,
    distanceM: endM - offsetM,
    bearingBefore: bearingBefore && roundBearing(bearingBefore),
    bearingAfter: roundBearing(maneuver.bearingAfter),
    turn: maneuver.turn,
    street: way.street,
    staysOnStreet: maneuver.staysOnStreet,
    wayKind: way.wayKind,
    landmark: way.landmark,
    road: way.road,
    roadSide: way.roadSide,
    assumedSideDeg: assumedSideDeg && roundBearing(assumedSideDeg),
    assumesGround: maneuver.assumesGround,
    crossing: maneuver.crossing,
    stairs: maneuver.stairs,
    barrier: maneuver.barrier,
    arrival: maneuver.arrival,
  };
  step.instruction = describeStep(step, DEFAULT_SETTINGS);
  return step;
}

export function buildSteps(
  trace: Trace,
  path: Path,
  placeName: string | null
): RouteStep[] {
  const spans = listSpans(trace, path);
  const arrival = createArrival(
    trace,
    spans[spans.length - 1],
    path.goal,
    placeName
  );
  const [departure, ...rest] = [...listManeuvers(trace, spans), arrival];
  const maneuvers = locateNamelessWays([
    completeDeparture(departure, rest[0], path.start),
    ...rest,
  ]);
  return maneuvers.map((maneuver, index) =>
    createStep(
      trace,
      maneuver,
      index,
      (maneuvers.at(index + 1) ?? arrival).offsetM
    )
  );
}
