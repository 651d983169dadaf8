// Says which way a part of the route follows, as the walker meets it.
import {
  WAY_KINDS,
  type Mapped,
  type RouteStep,
  type Side,
  type WayKind,
} from '@noonward/shared';
import {
  getOppositeSide,
  isCarriageway,
  isSidewalkDoubtful,
  orientSide,
  type Sidewalk,
} from '../facts';
import type { WalkMove } from '../search/moves';
import { findDominant, getLengthM, type Interval } from './spans';
import type { Stretch, Trace } from './trace';

/** A shorter way is a connector, not worth a step of its own. */
export const MIN_WAY_M = 15;

const SPOKEN_SIDEWALKS: Record<Sidewalk, Mapped> = {
  yes: 'yes',
  separate: 'yes',
  no: 'no',
  unknown: 'unknown',
  path: 'unknown',
  median: 'unknown',
};

export type WayDescription = Pick<
  RouteStep,
  'street' | 'wayKind' | 'landmark' | 'road' | 'roadSide'
>;

/** Consecutive stretches that sound the same to the walker. */
export interface WayRun extends Interval {
  description: WayDescription;
}

function getRoadSide({ way, side, isReversed }: WalkMove): Side | null {
  const roadSide = isCarriageway(way) ? getOppositeSide(side) : way.roadSide;
  return roadSide ? orientSide(roadSide, isReversed) : null;
}

function getWayKind({ way }: WalkMove): WayKind {
  return WAY_KINDS.find(kind => kind === way.kind) ?? 'path';
}

function describeMove(move: WalkMove): WayDescription {
  const { way, side } = move;
  const road = isCarriageway(way) ? way.road : undefined;
  return {
    street: way.name,
    wayKind: getWayKind(move),
    landmark: way.landmark,
    road: road && {
      isMain: road.roadClass !== 'side',
      sidewalk: SPOKEN_SIDEWALKS[road.sidewalks[side]],
      mayLackSidewalk: isSidewalkDoubtful(road, side) || undefined,
    },
    roadSide: getRoadSide(move),
  };
}

export function isSameWay(
  first: WayDescription,
  second: WayDescription
): boolean {
  return (
    first.street === second.street &&
    first.roadSide === second.roadSide &&
    (first.road?.sidewalk === 'no') === (second.road?.sidewalk === 'no') &&
    first.road?.mayLackSidewalk === second.road?.mayLackSidewalk &&
    (first.street !== null ||
      first.roadSide !== null ||
      first.wayKind === second.wayKind)
  );
}

/**
 * A crossing's own footway is left out, so that the street on both sides of it
 * is one run.
 */
export function listWayRuns(stretches: Stretch[]): WayRun[] {
  const runs: WayRun[] = [];
  for (const { startM, endM, move } of stretches) {
    if (move.way.kind === 'crossing') continue;
    const description = describeMove(move);
    const run = runs.at(-1);
    if (!run || !isSameWay(run.description, description)) {
      runs.push({ startM, endM, description });
    } else {
      if (endM - startM > getLengthM(run)) run.description = description;
      run.endM = endM;
    }
  }
  return runs;
}

/** Returns the offsets inside `interval` at which a way of some length begins. */
export function listWayChanges(
  { wayRuns }: Trace,
  interval: Interval
): number[] {
  return wayRuns
    .filter(
      run =>
        run.startM > interval.startM &&
        run.startM < interval.endM &&
        getLengthM(run) >= MIN_WAY_M
    )
    .map(run => run.startM);
}

/**
 * Returns the run that most of `interval` follows, with the landmark of that
 * very part.
 */
export function findWayRun(
  { wayRuns, stretches }: Trace,
  interval: Interval
): WayRun {
  const run = findDominant(wayRuns, interval);
  if (!run) {
    return {
      startM: interval.startM,
      endM: interval.endM,
      description: { street: null, wayKind: 'path', roadSide: null },
    };
  }
  const landmark = findDominant(stretches, interval)?.move.way.landmark;
  return {
    startM: run.startM,
    endM: run.endM,
    description: { ...run.description, landmark },
  };
}
