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
import { isObstacle, isWall, type WayFacts } from '../facts';
import { parseLayer } from '../tags/values';
import type { Line } from './lines';
import {
  findIntersectedSegments,
  type Segment,
  type SegmentIndex,
} from './segments';
import { getOutlines, type Square, type Waypoint } from './squareShapes';

/** Bounds the work for one square, which is quadratic in its waypoints. */
const MAX_WAYPOINT_COUNT = 48;
/**
 * A line that stays this near a road or track would lead along it, not across
 * the square.
 */
const OBSTACLE_CLEARANCE_M = 2;
const MIN_CROSSING_ANGLE_DEG = 45;
/** Half the width of a broad flight. */
const STAIRS_CLEARANCE_M = 3;
/** In a smaller square every point is near the outline. */
const MIN_CENTRED_DIAGONAL_M = 50;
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

function findGrazedSegments(segments: SegmentIndex, point: LonLat): Segment[] {
  const ruler = createRuler(point[1]);
  return segments(getBounds([point], OBSTACLE_CLEARANCE_M)).filter(
    ({ start, end }) =>
      ruler.pointToSegmentDistance(point, start, end) < OBSTACLE_CLEARANCE_M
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
  const grazed = findGrazedSegments(segments, middle);
  return [...grazed, ...findIntersectedSegments(segments, from, to)].every(
    ({ line, start, end }) =>
      !blocksSquare(line.facts, facts) ||
      (crossableKinds.includes(line.facts.kind) &&
        parseLayer(line.tags) === parseLayer(tags) &&
        getAxisAngle(ruler.bearing(from, to), ruler.bearing(start, end)) >=
          MIN_CROSSING_ANGLE_DEG)
  );
}

/** A line that ends at a flight, or short of its middle, does not pass it. */
function passesStairs(pair: WaypointPair, stairs: Segment[]): boolean {
  const points = trimEnds(pair);
  return stairs.some(({ start, end }) => {
    const { t: fraction, dist: distanceM } = createRuler(start[1]).pointOnLine(
      points,
      interpolatePoint(start, end, 0.5)
    );
    return fraction > 0 && fraction < 1 && distanceM < STAIRS_CLEARANCE_M;
  });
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

/** The centre lets a route start or end inside a large square, if nothing is mapped there. */
function listCentres(
  outlines: LonLat[][],
  segments: SegmentIndex,
  nodeIndex: number
): Waypoint[] {
  const [west, south, east, north] = getBounds(outlines.flat());
  const point = interpolatePoint([west, south], [east, north], 0.5);
  const isOpenSpace =
    measureDistanceM([west, south], [east, north]) >= MIN_CENTRED_DIAGONAL_M &&
    findGrazedSegments(segments, point).length === 0;
  return isOpenSpace ? [{ nodeIndex, point }] : [];
}

function listChords(
  square: Square,
  segments: SegmentIndex,
  centreNodeIndex: number
): WaypointPair[] {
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
  const waypoints = [
    ...unique.filter((_, index) => index % stride === 0),
    ...listCentres(outlines, segments, centreNodeIndex),
  ];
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

function listWalkablePairs(
  square: Square,
  segments: SegmentIndex,
  centreNodeIndex: number
): WaypointPair[] {
  const stairs = segments(getBounds(getOutlines(square).flat())).filter(
    ({ line }) => line.facts.kind === 'stairs'
  );
  return [
    ...listOutlineSides(square).filter(pair =>
      isClearOfObstacles(pair, square, segments, ['tramway', 'street'])
    ),
    ...listChords(square, segments, centreNodeIndex).filter(
      pair =>
        isClearOfObstacles(pair, square, segments, []) &&
        !passesStairs(pair, stairs) &&
        !meetsWall(pair, segments)
    ),
  ];
}

/**
 * `segments` indexes every selected line. Each square reserves one new node,
 * numbered from `nodeCount`.
 */
export function buildSquareLines(
  squares: Square[],
  segments: SegmentIndex,
  nodeCount: number
): Line[] {
  return squares.flatMap((square, index) =>
    listWalkablePairs(square, segments, nodeCount + index).map(pair => ({
      tags: square.tags,
      facts: square.facts,
      nodeIndexes: pair.map(({ nodeIndex }) => nodeIndex),
      points: pair.map(({ point }) => point),
    }))
  );
}
