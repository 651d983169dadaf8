// Works out what a walker meets when crossing one arm of a junction.
import { measureDistanceM, type Crossing, type Mapped } from '@noonward/shared';
import { getAxisAngle } from '../../geometry';
import type { OsmNodes, Tags } from '../../osm/types';
import {
  createUnmappedCrossing,
  isCarriageway,
  type CrossingFacts,
} from '../facts';
import {
  hasIsland,
  parseControl,
  parseSound,
  parseTactilePaving,
  rulesOutSignals,
} from '../tags/crossings';
import { parseVertexFeature } from '../tags/nodes';
import {
  getFarArm,
  isServiceRoadCrossing,
  STREET_JUNCTION_REACH_M,
  orientAlongArm,
  type Arm,
  type Junction,
} from './junctions';
import { getNodeTags } from './lines';

/**
 * Away from a junction of streets, only a crossing that is practically at the
 * same spot counts.
 */
const PATH_JUNCTION_REACH_M = 8;
const MAX_KERB_DISTANCE_M = 20;
const MAX_STOP_LINE_DISTANCE_M = 20;
const MAX_TRACK_ANGLE_DEG = 15;
/** From a road's centreline to a track that lies in it. */
const MAX_TRACK_OFFSET_M = 10;
/** Bounds a search over edges of almost no length. */
const MIN_HOP_M = 2;

interface MappedCrossing {
  junction: Junction;
  tags: Tags;
  control: Crossing['control'];
  distanceM: number;
}

/** Signals on the road alone, with a crossing just beyond, are where the traffic stops. */
function isStopLine({ tags, arms }: Junction): boolean {
  return (
    tags.highway === 'traffic_signals' &&
    tags.crossing === undefined &&
    arms.length === 2 &&
    arms.some(
      arm =>
        arm.edge.lengthM <= MAX_STOP_LINE_DISTANCE_M &&
        getFarArm(arm).junction.tags.highway === 'crossing'
    )
  );
}

/** The node's tags override those of the footway that crosses there. */
function readCrossingAt(
  junction: Junction,
  distanceM: number
): MappedCrossing | null {
  if (isStopLine(junction)) return null;
  const footway = junction.arms.find(
    ({ edge }) => edge.facts.kind === 'crossing'
  );
  const tags = footway
    ? { ...footway.edge.tags, ...junction.tags }
    : junction.tags;
  const control = parseControl(tags);
  return control && { junction, tags, control, distanceM };
}

function readJunctionSignals(junction: Junction): MappedCrossing | null {
  const { tags, arms } = junction;
  const hasSignals = tags.highway === 'traffic_signals' && arms.length > 2;
  return hasSignals
    ? { junction, tags, control: 'signals', distanceM: 0 }
    : null;
}

function listCarriageways({ arms }: Junction): Arm[] {
  return arms.filter(({ edge }) => isCarriageway(edge.facts));
}

function findCrossingUpArm(firstArm: Arm): MappedCrossing | null {
  const reachM =
    listCarriageways(firstArm.junction).length > 2
      ? STREET_JUNCTION_REACH_M
      : PATH_JUNCTION_REACH_M;
  let arm = firstArm;
  let distanceM = 0;
  do {
    distanceM += arm.edge.lengthM;
    if (distanceM > reachM) return null;
    const farArm = getFarArm(arm);
    const onward = listCarriageways(farArm.junction).filter(
      other => other !== farArm
    );
    if (onward.length !== 1) return null;
    const crossing = readCrossingAt(farArm.junction, distanceM);
    if (crossing) return crossing;
    [arm] = onward;
  } while (arm !== firstArm);
  return null;
}

function findMappedCrossing(arm: Arm): MappedCrossing | null {
  const { edge, junction } = arm;
  const crossing = readCrossingAt(junction, 0);
  if (crossing || !edge.facts.road) return crossing;
  if (isCarriageway(edge.facts)) {
    return readJunctionSignals(junction) ?? findCrossingUpArm(arm);
  }
  const farJunction = getFarArm(arm).junction;
  const isAtMouth =
    edge.lengthM <= STREET_JUNCTION_REACH_M &&
    listCarriageways(junction).length > 0 &&
    isServiceRoadCrossing(farJunction);
  return isAtMouth ? readCrossingAt(farJunction, edge.lengthM) : null;
}

/**
 * Tactile paving is often tagged only on the kerbs. Kerbs that disagree give
 * 'unknown'.
 */
function readKerbPaving(nodes: OsmNodes, junction: Junction): Mapped {
  const values = new Set<Mapped>();
  for (const arm of junction.arms.filter(({ edge }) => !edge.facts.road)) {
    const points = orientAlongArm(arm, arm.edge.points);
    const kerbTags = orientAlongArm(arm, arm.edge.nodeIndexes)
      .filter(
        (_, index) =>
          index > 0 &&
          measureDistanceM(junction.point, points[index]) <= MAX_KERB_DISTANCE_M
      )
      .map(nodeIndex => getNodeTags(nodes, nodeIndex))
      .find(
        tags =>
          parseVertexFeature(tags) === 'kerb' ||
          (tags.tactile_paving && !tags.highway)
      );
    if (kerbTags) values.add(parseTactilePaving(kerbTags));
  }
  values.delete('unknown');
  return values.size === 1 ? [...values][0] : 'unknown';
}

/** At a street corner, the crossing is in line with the other road's sidewalk. */
function estimateArmOffsetM(arm: Arm): number {
  const { dividers } = arm.junction;
  const widthsM = dividers
    .filter(other => other.edge.facts.name !== arm.edge.facts.name)
    .map(({ edge }) => edge.facts.road?.widthM ?? 0);
  return dividers.length > 2 ? Math.max(0, ...widthsM) / 2 : 0;
}

function hasParallelTramway({ junction, bearingDeg }: Arm): boolean {
  return junction.arms.some(
    other =>
      other.edge.facts.kind === 'tramway' &&
      getAxisAngle(other.bearingDeg, bearingDeg) <= MAX_TRACK_ANGLE_DEG
  );
}

/** True when one of `arms`, or a way within `reachM` along them, is a road with tram tracks. */
function reachesTramRoad(arms: Arm[], reachM: number): boolean {
  return arms.some(arm => {
    const { facts, lengthM } = arm.edge;
    if (facts.road?.hasTramTracks) return true;
    if (facts.access === 'none' || lengthM > reachM) return false;
    const farArm = getFarArm(arm);
    return reachesTramRoad(
      farArm.junction.arms.filter(other => other !== farArm),
      reachM - Math.max(lengthM, MIN_HOP_M)
    );
  });
}

export function describeArmCrossing(nodes: OsmNodes, arm: Arm): CrossingFacts {
  const { edge, junction } = arm;
  const crossing = createUnmappedCrossing(edge.facts);
  crossing.armOffsetM = estimateArmOffsetM(arm);
  if (edge.facts.road && hasParallelTramway(arm)) crossing.hasTramTracks = true;
  // A track that mostly runs in a road can have left it at this end.
  crossing.runsInStreet &&= reachesTramRoad(junction.arms, MAX_TRACK_OFFSET_M);
  const mapped = findMappedCrossing(arm);
  crossing.tactilePaving = parseTactilePaving(mapped?.tags ?? junction.tags);
  if (!mapped) return crossing;

  const { tags, control } = mapped;
  crossing.isMapped = true;
  crossing.control = control;
  if (control === 'signals') crossing.sound = parseSound(tags);
  if (control === 'marked' && rulesOutSignals(tags)) {
    crossing.isUnsignalled = true;
  }
  if (crossing.tactilePaving === 'unknown') {
    crossing.tactilePaving = readKerbPaving(nodes, mapped.junction);
  }
  if (hasIsland(tags)) crossing.stageCount = 2;
  if (mapped.distanceM > 0) crossing.armOffsetM = Math.ceil(mapped.distanceM);
  return crossing;
}
