// Sums up a route's crossings and stairs, and lists what to know before starting.
import type { Crossing, Mapped, Route, RouteStep } from '../../model';
import { describeCount } from '../quantities';
import { joinClauses, joinSentences } from './sentences';

export interface RouteSummary {
  summary: string;
  warnings: string[];
}

const UNNAMED_ROAD = 'an unnamed road';

function describeSignalShare(
  signalledCount: number,
  totalCount: number
): string | null {
  if (signalledCount === 0) return null;
  if (signalledCount < totalCount) return `${signalledCount} with signals`;
  if (totalCount === 1) return 'with signals';
  return totalCount === 2 ? 'both with signals' : 'all with signals';
}

function summarizeCrossings(crossings: Crossing[]): string {
  if (crossings.length === 0) return 'no crossings mapped';
  const signalled = crossings.filter(({ control }) => control === 'signals');
  return joinClauses(
    describeCount(crossings.length, 'crossing'),
    describeSignalShare(signalled.length, crossings.length)
  );
}

function summarizeStairs(steps: RouteStep[]): string {
  const flights = steps.flatMap(step => step.stairs ?? []);
  if (flights.length === 0) return 'no stairs mapped';
  const escalatorCount = flights.filter(flight => flight.isEscalator).length;
  const flightCount = flights.length - escalatorCount;
  return joinClauses(
    flightCount > 0 && `${describeCount(flightCount, 'flight')} of stairs`,
    escalatorCount > 0 && describeCount(escalatorCount, 'escalator')
  );
}

function listRoadNames(names: (string | null)[]): string {
  return joinClauses(...new Set(names.map(name => name ?? UNNAMED_ROAD)));
}

function getSignals({ control, isUnsignalled }: Crossing): Mapped {
  if (control === 'signals') return 'yes';
  return control === 'unmarked' || isUnsignalled ? 'no' : 'unknown';
}

function warnOfCrossings(
  crossings: Crossing[],
  signals: Mapped,
  qualifier: string
): string | null {
  const names = crossings
    .filter(crossing => crossing.isMainRoad && getSignals(crossing) === signals)
    .map(crossing => crossing.name);
  if (names.length === 0) return null;
  return `${describeCount(names.length, 'main-road crossing')} ${qualifier}: ${listRoadNames(names)}`;
}

function warnOfSidewalks(
  steps: RouteStep[],
  sidewalk: Mapped,
  warning: string
): string | null {
  const names = steps
    .filter(({ road }) => road?.isMain && road.sidewalk === sidewalk)
    .map(step => step.street);
  return names.length > 0 ? `${warning}: ${listRoadNames(names)}` : null;
}

export function summarizeRoute(route: Route): RouteSummary {
  const { steps } = route;
  const crossings = steps.flatMap(step => step.crossing ?? []);
  const warnings = [
    warnOfCrossings(crossings, 'no', 'without signals'),
    warnOfCrossings(crossings, 'unknown', 'without signals on the map'),
    warnOfSidewalks(steps, 'no', 'main road with no sidewalk'),
    warnOfSidewalks(
      steps,
      'unknown',
      'main road where the sidewalk is unknown'
    ),
    route.hasUnavoidableStairs &&
      'this route has stairs: no way round them was found',
  ];
  return {
    summary: joinSentences(
      summarizeCrossings(crossings),
      summarizeStairs(steps)
    ),
    warnings: warnings.filter(Boolean).map(warning => joinSentences(warning)),
  };
}
