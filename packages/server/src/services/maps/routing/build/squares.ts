// Makes pedestrian areas walkable: along their outline, and straight across
// between the points where other ways meet them.
import {
  createRuler,
  interpolatePoint,
  measureDistanceM,
  type LonLat,
} from '@noonward/shared';
import {
  getAxisAngle,
  getBounds,
  intersectsLine,
  isInsideRings,
} from '../../geometry';
import type { OsmExtract } from '../../osm/types';
import { isObstacle, isWall, type WayFacts } from '../facts';
import { parseLayer } from '../tags/values';
import type { Line } from './lines';
import { findIntersectedSegments, type SegmentIndex } from './segments';
import {
  getOutlines,
  selectSquares,
  type Square,
  type Waypoint,
} from './squareShapes';

/** Bounds the work for one square, which is quadratic in its waypoints. */
const MAX_WAYPOINT_COUNT = 48;
/**
 * A line that stays this near a road or track would lead along it, not across
 * the square.
 */
const OBSTACLE_CLEARANCE_M = 2;
const MIN_CROSSING_ANGLE_DEG = 45;
/**
 * Intersection tests omit this much of each end, where a line touches what it
 * joins.
 */
const END_FRACTION = 0.001;

type WaypointPair = [Waypoint, Waypoint];

function trimEnds([{ point: from }, { point: to }]: WaypointPair): [
  LonLat,
  LonLat,
] {
  return [
    interpolatePoint(from, to, END_FRACTION),
    interpolatePoint(to, from, END_FRACTION),
  ];
}

/** Stairs count too: a line over or along them would hide them from the walker. */
function blocksSquare(way: WayFacts, square: WayFacts): boolean {
  return (
    way.kind === 'stairs' || (square.level === 'ground' && isObstacle(way))
  );
}

/**
 * A line may pass over the `crossableKinds`, where it later gets a crossing,
 * but never along them.
 */
function isClearOfObstacles(
  pair: WaypointPair,
  { facts, tags }: Square,
  segments: SegmentIndex,
  crossableKinds: WayFacts['kind'][]
): boolean {
  const [from, to] = trimEnds(pair);
  const middle = interpolatePoint(from, to, 0.5);
  const ruler = createRuler(middle[1]);
  const grazed = segments(getBounds([middle], OBSTACLE_CLEARANCE_M)).filter(
    ({ start, end }) =>
      ruler.pointToSegmentDistance(middle, start, end) < OBSTACLE_CLEARANCE_M
  );
  return [...grazed, ...findIntersectedSegments(segments, from, to)].every(
    ({ line, start, end }) =>
      !blocksSquare(line.facts, facts) ||
      (crossableKinds.includes(line.facts.kind) &&
        parseLayer(line.tags) === parseLayer(tags) &&
        getAxisAngle(ruler.bearing(from, to), ruler.bearing(start, end)) >=
          MIN_CROSSING_ANGLE_DEG)
  );
}

function meetsWall(pair: WaypointPair, segments: SegmentIndex): boolean {
  return findIntersectedSegments(segments, ...trimEnds(pair)).some(({ line }) =>
    isWall(line.facts)
  );
}

function staysInside(pair: WaypointPair, outlines: LonLat[][]): boolean {
  const [from, to] = trimEnds(pair);
  return (
    isInsideRings(interpolatePoint(from, to, 0.5), outlines) &&
    !outlines.some(ring => intersectsLine(from, to, ring))
  );
}

/** Returns the nodes where a walkable way meets the outline or ends inside it. */
function findEntries(
  { facts, rings }: Square,
  outlines: LonLat[][],
  segments: SegmentIndex
): Waypoint[] {
  const outlineNodes = new Set(rings.flat().map(({ nodeIndex }) => nodeIndex));
  const nearbyLines = new Set(
    segments(getBounds(outlines.flat())).map(({ line }) => line)
  );
  return [...nearbyLines]
    .filter(line => line.facts.access !== 'none')
    .flatMap(line =>
      line.points.flatMap((point, index) => {
        const nodeIndex = line.nodeIndexes[index];
        const isEnd = index === 0 || index === line.points.length - 1;
        const endsInside =
          isEnd &&
          line.facts.level === facts.level &&
          isInsideRings(point, outlines);
        return outlineNodes.has(nodeIndex) || endsInside
          ? { nodeIndex, point }
          : [];
      })
    );
}

function listChords(square: Square, segments: SegmentIndex): WaypointPair[] {
  const outlines = getOutlines(square);
  const entries = findEntries(square, outlines, segments);
  // The outline's own corners let a route bend round a building or a fountain.
  const corners = square.rings.flat();
  const candidates =
    entries.length + corners.length <= MAX_WAYPOINT_COUNT / 2
      ? [...entries, ...corners]
      : entries;
  const unique = [
    ...new Map(
      candidates.map(waypoint => [waypoint.nodeIndex, waypoint])
    ).values(),
  ];
  const stride = Math.ceil(unique.length / MAX_WAYPOINT_COUNT);
  const waypoints = unique.filter((_, index) => index % stride === 0);
  return waypoints
    .flatMap((from, index) =>
      waypoints.slice(index + 1).map((to): WaypointPair => [from, to])
    )
    .filter(
      pair =>
        measureDistanceM(pair[0].point, pair[1].point) > 0 &&
        staysInside(pair, outlines)
    );
}

function listOutlineSides({ rings }: Square): WaypointPair[] {
  return rings.flatMap(ring =>
    ring.slice(1).map((to, index): WaypointPair => [ring[index], to])
  );
}

/** `segments` indexes every selected line. */
export function buildSquareLines(
  extract: OsmExtract,
  segments: SegmentIndex
): Line[] {
  return selectSquares(extract).flatMap(square =>
    [
      ...listOutlineSides(square).filter(pair =>
        isClearOfObstacles(pair, square, segments, ['tramway', 'street'])
      ),
      ...listChords(square, segments).filter(
        pair =>
          isClearOfObstacles(pair, square, segments, []) &&
          !meetsWall(pair, segments)
      ),
    ].map(pair => ({
      tags: square.tags,
      facts: square.facts,
      nodeIndexes: pair.map(({ nodeIndex }) => nodeIndex),
      points: pair.map(({ point }) => point),
    }))
  );
}
