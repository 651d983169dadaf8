// A path through the graph, as a list of walks and crossings.
import { getAngleBetween, type LonLat, type Side } from '@noonward/shared';
import { measureLengthM } from '../../geometry';
import {
  isUnsignalledMainRoad,
  type Surcharges,
  getCrossingCostM,
  getWalkCostM,
  MID_BLOCK_CROSSING_FACTOR,
} from '../costs';
import {
  orientSide,
  type CrossingFacts,
  type VertexFeature,
  type WayFacts,
} from '../facts';
import { readEdge, type Edge } from '../tiles/edges';
import { LINK_FLAGS, type Tile } from '../tiles/format';
import type { Snap } from './snapRanks';

/**
 * Another way that leaves a corner within this angle of the chosen one makes a
 * fork.
 */
const MAX_FORK_ANGLE_DEG = 60;

export interface WalkMove {
  type: 'walk';
  way: WayFacts;
  /** The side of the way that is walked, relative to its node order. */
  side: Side;
  isReversed: boolean;
  /** In walking order. */
  points: LonLat[];
  features: VertexFeature[];
  startsAtFork: boolean;
}

export interface CrossingMove {
  type: 'cross';
  crossing: CrossingFacts;
  /** At right angles to what is crossed. */
  bearingDeg: number;
  /**
   * The side of the walker that the crossed arm leads away to; null between
   * junctions.
   */
  armSide: Side | null;
}

export type Move = WalkMove | CrossingMove;

export interface Path {
  start: Snap;
  moves: Move[];
  goal: Snap;
  costM: number;
  lengthM: number;
}

export function createWalkMove(
  { way, points, features }: Pick<Edge, 'way' | 'points' | 'features'>,
  side: Side,
  isReversed: boolean
): WalkMove {
  return {
    type: 'walk',
    way,
    side,
    isReversed,
    points: isReversed ? points.toReversed() : points,
    features: isReversed ? features.toReversed() : features,
    startsAtFork: false,
  };
}

/** True when an edge other than `edgeId` leaves `corner` close to `bearingDeg`. */
export function isFork(
  { corners: { firstLinks }, links, edges }: Tile,
  corner: number,
  edgeId: number,
  bearingDeg: number
): boolean {
  for (let link = firstLinks[corner]; link < firstLinks[corner + 1]; link++) {
    const isOtherEdge =
      !(links.flags[link] & LINK_FLAGS.crossing) &&
      edges.ids[links.subjects[link]] !== edgeId;
    const angleDeg = getAngleBetween(links.startBearingsDeg[link], bearingDeg);
    if (isOtherEdge && angleDeg < MAX_FORK_ANGLE_DEG) return true;
  }
  return false;
}

/** `corner` is the corner that `link` leaves. */
export function readLinkMove(tile: Tile, corner: number, link: number): Move {
  const flags = tile.links.flags[link];
  const subject = tile.links.subjects[link];
  if (flags & LINK_FLAGS.crossing) {
    return {
      type: 'cross',
      crossing: tile.crossings[subject],
      bearingDeg: tile.links.startBearingsDeg[link],
      armSide: flags & LINK_FLAGS.armOnRight ? 'right' : 'left',
    };
  }
  const isReversed = Boolean(flags & LINK_FLAGS.reversed);
  const side = orientSide(
    flags & LINK_FLAGS.keepsRight ? 'right' : 'left',
    isReversed
  );
  const edge = readEdge(tile, subject);
  const move = createWalkMove(edge, side, isReversed);
  move.startsAtFork = isFork(
    tile,
    corner,
    edge.id,
    tile.links.startBearingsDeg[link]
  );
  return move;
}

function getMoveCostM(move: Move, surcharges: Surcharges): number {
  if (move.type === 'walk') {
    const { way, side, points } = move;
    return (
      getWalkCostM(way, side, measureLengthM(points)) +
      (way.stairs ? surcharges.stairsM : 0)
    );
  }
  const surchargeM = isUnsignalledMainRoad(move.crossing)
    ? surcharges.unsignalledMainRoadM
    : 0;
  return (
    getCrossingCostM(move.crossing) * MID_BLOCK_CROSSING_FACTOR + surchargeM
  );
}

export function getPartialLengthM(moves: Move[]): number {
  return moves.reduce(
    (lengthM, move) =>
      lengthM + (move.type === 'walk' ? measureLengthM(move.points) : 0),
    0
  );
}

/** Prices the moves within a route's first or last edge, which have no stored cost. */
export function getPartialCostM(moves: Move[], surcharges: Surcharges): number {
  return moves.reduce(
    (costM, move) => costM + getMoveCostM(move, surcharges),
    0
  );
}
