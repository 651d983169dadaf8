// Finds the paths that run beside a road, and gives them its name and side.
import {
  measureBearingDeg,
  measureDistanceM,
  type LonLat,
  type Side,
} from '@noonward/shared';
import { getBounds, sampleSegment } from '../../geometry';
import { isCarriageway, type WayFacts } from '../facts';
import { sliceLine, type Line } from './lines';
import {
  findParallelNeighbours,
  indexSegments,
  listSegments,
  type Segment,
  type SegmentIndex,
} from './segments';

export const SIDEWALK_RADIUS_M = 25;
/** A path that is not tagged as a sidewalk must be nearer to count as one. */
const UNTAGGED_SIDEWALK_RADIUS_M = 18;
export const SAMPLE_SPACING_M = 20;
const MIN_MATCHED_SHARE = 0.6;
/** A shorter run, such as the curve round a corner, joins the run beside it. */
const MIN_RUN_LENGTH_M = 15;
/**
 * A shorter untagged path may be a ramp or a link that is parallel to a road by
 * chance.
 */
const MIN_UNTAGGED_SIDEWALK_M = 20;
const SIDEWALK_KINDS: WayFacts['kind'][] = ['sidewalk', 'path', 'cyclePath'];

/** A stretch of footway beside a named road, with the name that routes give it. */
export interface NamedSidewalk {
  name: string;
  points: LonLat[];
}

interface RoadMatch {
  name: string | null;
  side: Side;
}

interface Run {
  match: RoadMatch | null;
  firstIndex: number;
  lastIndex: number;
  lengthM: number;
  /** The part of `lengthM` for which `match` holds. */
  matchedM: number;
}

function isSameMatch(
  first: RoadMatch | null,
  second: RoadMatch | null
): boolean {
  return first?.name === second?.name && first?.side === second?.side;
}

/** Bridges and their sidewalks seldom end together, so only tunnels are told apart. */
export function isSameStorey(first: WayFacts, second: WayFacts): boolean {
  return (first.level === 'underground') === (second.level === 'underground');
}

function matchSample(
  roads: Segment[],
  { facts }: Line,
  point: LonLat,
  headingDeg: number
): RoadMatch | null {
  const isTagged = facts.kind === 'sidewalk';
  const radiusM = isTagged ? SIDEWALK_RADIUS_M : UNTAGGED_SIDEWALK_RADIUS_M;
  const road = findParallelNeighbours(roads, point, headingDeg, radiusM).find(
    ({ line }) => isSameStorey(line.facts, facts)
  );
  if (!road) return null;
  const { name } = road.line.facts;
  const isOwnWay = !isTagged && facts.name !== null && facts.name !== name;
  return isOwnWay ? null : { name, side: road.side };
}

function matchSegment(
  roads: SegmentIndex,
  { line, vertexIndex, start, end }: Segment
): Run {
  const headingDeg = measureBearingDeg(start, end);
  const nearbyRoads = roads(getBounds([start, end], SIDEWALK_RADIUS_M));
  const matches = sampleSegment(start, end, SAMPLE_SPACING_M).map(point =>
    matchSample(nearbyRoads, line, point, headingDeg)
  );
  const found = matches.filter(match => match !== null);
  const lengthM = measureDistanceM(start, end);
  return {
    match:
      found.length >= matches.length * MIN_MATCHED_SHARE
        ? found[Math.floor(found.length / 2)]
        : null,
    firstIndex: vertexIndex,
    lastIndex: vertexIndex + 1,
    lengthM,
    matchedM: lengthM,
  };
}

/** A merged run keeps the match of the longer part. */
function mergeRuns(
  runs: Run[],
  shouldMerge: (previous: Run, next: Run) => boolean
): Run[] {
  const merged: Run[] = [];
  for (const run of runs) {
    const previous = merged.at(-1);
    if (previous && shouldMerge(previous, run)) {
      if (isSameMatch(previous.match, run.match)) {
        previous.matchedM += run.matchedM;
      } else if (run.matchedM > previous.matchedM) {
        previous.match = run.match;
        previous.matchedM = run.matchedM;
      }
      previous.lastIndex = run.lastIndex;
      previous.lengthM += run.lengthM;
    } else merged.push({ ...run });
  }
  return merged;
}

function splitIntoRuns(roads: SegmentIndex, line: Line): Run[] {
  const exactRuns = mergeRuns(
    listSegments(line).map(segment => matchSegment(roads, segment)),
    (previous, next) => isSameMatch(previous.match, next.match)
  );
  return mergeRuns(
    exactRuns,
    (previous, next) =>
      isSameMatch(previous.match, next.match) ||
      Math.min(previous.lengthM, next.lengthM) < MIN_RUN_LENGTH_M
  );
}

function isConvincing({ matchedM, lengthM }: Run, { kind }: WayFacts): boolean {
  return (
    kind === 'sidewalk' ||
    matchedM >= Math.max(MIN_UNTAGGED_SIDEWALK_M, lengthM * MIN_MATCHED_SHARE)
  );
}

export function indexRoads(lines: Line[]): SegmentIndex {
  return indexSegments(
    lines.filter(
      ({ facts }) =>
        isCarriageway(facts) && facts.road?.roadClass !== 'motorway'
    )
  );
}

/**
 * Splits each path where the road beside it changes. Other lines are returned
 * as they are.
 */
export function nameSidewalks(lines: Line[], roads: SegmentIndex): Line[] {
  return lines.flatMap(line => {
    const { facts } = line;
    if (facts.access === 'none' || !SIDEWALK_KINDS.includes(facts.kind)) {
      return line;
    }
    return splitIntoRuns(roads, line).map(run => {
      const { match, firstIndex, lastIndex } = run;
      const part = sliceLine(line, firstIndex, lastIndex);
      if (match && isConvincing(run, facts)) {
        part.facts = {
          ...facts,
          kind: 'sidewalk',
          name: facts.name ?? match.name,
          roadSide: match.side,
        };
      }
      return part;
    });
  });
}

export function listNamedSidewalks(edges: Line[]): NamedSidewalk[] {
  const sidewalks: NamedSidewalk[] = [];
  for (const { facts, points } of edges) {
    const { name, roadSide } = facts;
    if (roadSide && name) sidewalks.push({ name, points });
  }
  return sidewalks;
}
