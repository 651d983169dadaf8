// Joins the carriageways and tracks that a walker crosses in one go into one crossing.
import {
  getAngleBetween,
  getLonLatAtOffset,
  getTurnAngle,
  measureBearingDeg,
  measureDistanceM,
  type Crossing,
  type Side,
} from '@noonward/shared';
import { isCarriageway, isMinorCrossing, type CrossingFacts } from '../facts';
import { listStages, type Stage } from './kerbs';
import {
  getCommonValue,
  getLengthM,
  groupConsecutive,
  joinIntervals,
  type Span,
} from './spans';
import type { Trace } from './trace';

const MAX_ISLAND_WIDTH_M = 20;
/** For tracks and slip lanes, which have no name to show that they belong to a road. */
const MAX_ADJACENT_GAP_M = 7;
/**
 * A carriageway farther than this from the near kerb is announced as a crossing
 * of its own.
 */
const MAX_STAGE_DISTANCE_M = 29;
const MAX_STAGE_ANGLE_DEG = 50;
const MIN_STAGGER_M = 4;
const MAX_RESERVATION_WALK_M = 60;
/** Worst first: a crossing in stages is only as good as its worst stage. */
const CONTROL_ORDER: Crossing['control'][] = [
  'unmarked',
  'unknown',
  'marked',
  'signals',
];

function isRoadStage({ crossing }: Stage): boolean {
  return crossing.over === 'road' || crossing.over === 'serviceRoad';
}

function isSlipLane({ name, over, isOneWay }: CrossingFacts): boolean {
  return name === null && (isOneWay || over === 'serviceRoad');
}

/** Returns where `stage`'s centreline lies from the near kerb of `first`. */
function locateStage(
  { line }: Trace,
  first: Stage,
  stage: Stage
): { aheadM: number; rightwardM: number } {
  const kerb = getLonLatAtOffset(line, first.startM);
  const centre = getLonLatAtOffset(line, stage.centreM);
  const angle =
    (getTurnAngle(first.bearingDeg, measureBearingDeg(kerb, centre)) *
      Math.PI) /
    180;
  const distanceM = measureDistanceM(kerb, centre);
  return {
    aheadM: distanceM * Math.cos(angle),
    rightwardM: distanceM * Math.sin(angle),
  };
}

function continuesCrossing(
  trace: Trace,
  previous: Stage,
  next: Stage,
  group: Stage[]
): boolean {
  if (
    isMinorCrossing(previous.crossing) ||
    isMinorCrossing(next.crossing) ||
    getAngleBetween(previous.bearingDeg, next.bearingDeg) >
      MAX_STAGE_ANGLE_DEG ||
    next.startM - previous.endM > MAX_ISLAND_WIDTH_M ||
    locateStage(trace, group[0], next).aheadM > MAX_STAGE_DISTANCE_M ||
    (previous.crossing.over === 'railway') !==
      (next.crossing.over === 'railway')
  ) {
    return false;
  }
  const gapM = next.startM - previous.endM;
  const road = group.findLast(isRoadStage)?.crossing;
  if (
    !road ||
    !isRoadStage(next) ||
    isSlipLane(road) ||
    isSlipLane(next.crossing)
  ) {
    return gapM <= MAX_ADJACENT_GAP_M;
  }
  return road.name !== null && road.name === next.crossing.name;
}

function findStagger(trace: Trace, roads: Stage[]): Side | undefined {
  if (roads.length !== 2) return undefined;
  const { rightwardM } = locateStage(trace, roads[0], roads[1]);
  if (Math.abs(rightwardM) < MIN_STAGGER_M) return undefined;
  return rightwardM < 0 ? 'left' : 'right';
}

function combineStages(trace: Trace, stages: Stage[]): Crossing {
  const roads = stages.filter(isRoadStage);
  const parts = (roads.length > 0 ? roads : stages).map(
    stage => stage.crossing
  );
  const [worst] = parts.toSorted(
    (first, second) =>
      CONTROL_ORDER.indexOf(first.control) -
      CONTROL_ORDER.indexOf(second.control)
  );
  const hasTramTracks =
    roads.length > 0 &&
    (roads.length < stages.length || parts.some(part => part.hasTramTracks));
  return {
    over: parts.some(part => part.over === 'road') ? 'road' : worst.over,
    name: parts.find(part => part.name)?.name ?? null,
    isMainRoad: parts.some(part => part.isMainRoad),
    control: worst.control,
    isUnsignalled: worst.isUnsignalled,
    sound: getCommonValue(parts.map(part => part.sound)),
    tactilePaving: getCommonValue(parts.map(part => part.tactilePaving)),
    stageCount: Math.max(roads.length, ...parts.map(part => part.stageCount)),
    hasTramTracks: hasTramTracks || undefined,
    setback: stages[0].setback,
    stagger: findStagger(trace, roads),
    // Along a centreline, a change of sides has no length in the geometry.
    lengthM: Math.round(
      Math.max(getLengthM(joinIntervals(stages)), parts[0].lengthM)
    ),
  };
}

/**
 * A line to a road's centreline passes over the tracks in it; the walker stays
 * on the sidewalk.
 */
function isOnlyDrawnOverTracks({ stretches }: Trace, stages: Stage[]): boolean {
  if (!stages.every(({ crossing }) => crossing.runsInStreet)) return false;
  const { startM, endM } = joinIntervals(stages);
  return stretches.some(
    stretch =>
      isCarriageway(stretch.move.way) &&
      stretch.endM >= startM - MAX_ADJACENT_GAP_M &&
      stretch.startM <= endM + MAX_ADJACENT_GAP_M
  );
}

function areTwinCarriageways(first: Stage, second: Stage): boolean {
  return (
    first !== second &&
    first.crossing.isOneWay &&
    second.crossing.isOneWay &&
    first.crossing.name !== null &&
    first.crossing.name === second.crossing.name &&
    Math.abs(first.centreM - second.centreM) <= MAX_RESERVATION_WALK_M
  );
}

/** The walker already shares that road with its vehicles, and has no side of it to change. */
function isMetOnServiceRoad(
  { stretches }: Trace,
  { crossing, centreM }: Stage
): boolean {
  return (
    isMinorCrossing(crossing) &&
    stretches.some(
      ({ move, startM, endM }) =>
        move.way.kind === 'serviceRoad' && startM <= centreM && endM >= centreM
    )
  );
}

/** An island that is tagged on one of two carriageways lies between them, not in it. */
function removeSharedIslands(stages: Stage[]): Stage[] {
  return stages.map(stage =>
    stage.crossing.stageCount > 1 &&
    stages.some(other => areTwinCarriageways(stage, other))
      ? { ...stage, crossing: { ...stage.crossing, stageCount: 1 } }
      : stage
  );
}

export function listCrossingSpans(trace: Trace): Span[] {
  const spokenStages = listStages(trace).filter(
    stage => !isMetOnServiceRoad(trace, stage)
  );
  return groupConsecutive(
    removeSharedIslands(spokenStages),
    (previous, next, group) => continuesCrossing(trace, previous, next, group)
  )
    .filter(stages => !isOnlyDrawnOverTracks(trace, stages))
    .map(stages => ({
      type: 'cross',
      startM: stages[0].startM,
      endM: stages[stages.length - 1].endM,
      startBearingDeg: stages[0].bearingDeg,
      endBearingDeg: stages[stages.length - 1].bearingDeg,
      crossing: combineStages(trace, stages),
    }));
}
