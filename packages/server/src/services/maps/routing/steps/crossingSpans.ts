// Joins the carriageways and tracks that a walker crosses in one go into one crossing.
import type { Crossing } from '@noonward/shared';
import type { CrossingFacts } from '../facts';
import { getAngleBetween } from '../../geometry';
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
const MAX_TRACK_GAP_M = 7;
const MAX_STAGE_ANGLE_DEG = 50;
/** Worst first: a crossing in stages is only as good as its worst stage. */
const CONTROL_ORDER: Crossing['control'][] = [
  'unmarked',
  'unknown',
  'marked',
  'signals',
];

function isRoadStage({ crossing }: Stage): boolean {
  return crossing.over === 'road';
}

function areOneRoad(first: CrossingFacts, second: CrossingFacts): boolean {
  if (first.name === null || second.name === null)
    return first.isOneWay && second.isOneWay;
  return first.name === second.name;
}

function continuesCrossing(
  previous: Stage,
  next: Stage,
  group: Stage[]
): boolean {
  if (
    getAngleBetween(previous.bearingDeg, next.bearingDeg) > MAX_STAGE_ANGLE_DEG
  )
    return false;
  const gapM = next.startM - previous.endM;
  const previousRoad = group.findLast(isRoadStage);
  if (previousRoad && isRoadStage(next)) {
    return (
      gapM <= MAX_ISLAND_WIDTH_M &&
      areOneRoad(previousRoad.crossing, next.crossing)
    );
  }
  const kinds = [previous.crossing.over, next.crossing.over];
  return (
    gapM <= MAX_TRACK_GAP_M &&
    (kinds[0] === kinds[1] ||
      (kinds.includes('tramway') && kinds.includes('road')))
  );
}

function combineStages(stages: Stage[]): Crossing {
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
    over: worst.over,
    name: parts.find(part => part.name)?.name ?? null,
    isMainRoad: parts.some(part => part.isMainRoad),
    control: worst.control,
    isUnsignalled: worst.isUnsignalled,
    sound: getCommonValue(parts.map(part => part.sound)),
    tactilePaving: getCommonValue(parts.map(part => part.tactilePaving)),
    stageCount: Math.max(roads.length, ...parts.map(part => part.stageCount)),
    hasTramTracks: hasTramTracks || undefined,
    setback: parts[0].setback,
    // Along a centreline, a change of sides has no length in the geometry.
    lengthM: Math.round(
      Math.max(getLengthM(joinIntervals(stages)), parts[0].lengthM)
    ),
  };
}

export function listCrossingSpans(trace: Trace): Span[] {
  return groupConsecutive(listStages(trace), continuesCrossing).map(stages => ({
    type: 'cross',
    ...joinIntervals(stages),
    startBearingDeg: stages[0].bearingDeg,
    endBearingDeg: stages[stages.length - 1].bearingDeg,
    crossing: combineStages(stages),
  }));
}
