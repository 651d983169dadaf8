// Works out what a walker meets when crossing one arm of a junction.
import type { Crossing, Mapped } from '@noonward/shared';
import type { Tags } from '../../osm/types';
import {
  createUnmappedCrossing,
  isCarriageway,
  isTrack,
  type CrossingFacts,
} from '../facts';
import { measureDistanceM, measureLengthM } from '../../geometry';
import {
  hasIsland,
  parseControl,
  parseSound,
  parseTactilePaving,
  rulesOutSignals,
} from '../tags/crossings';
import { parseVertexFeature } from '../tags/nodes';
import { isSet } from '../tags/values';
import {
  areOverlaid,
  getFarArm,
  orientAlongArm,
  type Arm,
  type Junction,
  type Network,
} from './junctions';
import { getNodeTags } from './lines';

/** A crossing this far up an arm serves the junction of streets. */
const STREET_JUNCTION_REACH_M = 25;
/** Elsewhere, only a crossing that is practically at the same spot counts. */
const PATH_JUNCTION_REACH_M = 8;
/** From a junction's centre to the line of its sidewalks. */
const SIDEWALK_OFFSET_M = 8;
const MIN_SETBACK_M = 7;
const MAX_KERB_DISTANCE_M = 20;

interface MappedCrossing {
  junction: Junction;
  tags: Tags;
  control: Crossing['control'];
  distanceM: number;
}

/** The node's tags override those of the footway that crosses there. */
function readCrossingAt(
  junction: Junction,
  distanceM: number
): MappedCrossing | null {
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

function findCrossingUpArm(
  network: Network,
  firstArm: Arm
): MappedCrossing | null {
  const reachM =
    listCarriageways(firstArm.junction).length > 2
      ? STREET_JUNCTION_REACH_M
      : PATH_JUNCTION_REACH_M;
  let arm = firstArm;
  let distanceM = 0;
  do {
    distanceM += measureLengthM(arm.edge.points);
    if (distanceM > reachM) return null;
    const farArm = getFarArm(network, arm);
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

/** Tactile paving is often tagged only on the kerbs. Kerbs that disagree give 'unknown'. */
function readKerbPaving({ nodes }: Network, junction: Junction): Mapped {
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

function hasTramTracks(arm: Arm): boolean {
  const { tags } = arm.edge;
  return (
    tags.railway === 'tram' ||
    isSet(tags.embedded_rails) ||
    arm.junction.arms.some(
      other => isTrack(other.edge.facts) && areOverlaid(arm, other)
    )
  );
}

/** The setback's side is for a walker who crosses from the arm's left to its right. */
export function describeArmCrossing(network: Network, arm: Arm): CrossingFacts {
  const { facts } = arm.edge;
  const crossing = createUnmappedCrossing(facts);
  if (facts.road && hasTramTracks(arm)) crossing.hasTramTracks = true;
  const mapped =
    readCrossingAt(arm.junction, 0) ??
    (isCarriageway(facts)
      ? (readJunctionSignals(arm.junction) ?? findCrossingUpArm(network, arm))
      : null);
  if (!mapped)
    return {
      ...crossing,
      tactilePaving: parseTactilePaving(arm.junction.tags),
    };

  const { tags, control } = mapped;
  const tactilePaving = parseTactilePaving(tags);
  const setbackM = Math.round(mapped.distanceM - SIDEWALK_OFFSET_M);
  return {
    ...crossing,
    isMapped: true,
    control,
    isUnsignalled: (control === 'marked' && rulesOutSignals(tags)) || undefined,
    sound: control === 'signals' ? parseSound(tags) : 'unknown',
    tactilePaving:
      tactilePaving === 'unknown'
        ? readKerbPaving(network, mapped.junction)
        : tactilePaving,
    stageCount: hasIsland(tags) ? 2 : 1,
    setback:
      setbackM >= MIN_SETBACK_M
        ? { side: 'left', distanceM: setbackM }
        : undefined,
  };
}
