// What the router knows about a way or a crossing. The import derives these
// from tags and stores them in the tiles.
import type {
  Crossing,
  Landmark,
  Mapped,
  Side,
  Stairs,
  WayKind,
} from '@noonward/shared';

/**
 * 'separate': the sidewalk on this side is mapped as its own way.
 * 'path': an untagged path or a cut-off sidewalk runs along this side.
 * 'median': this side faces a central reservation or a roundabout's island.
 */
export type Sidewalk = Mapped | 'separate' | 'path' | 'median';

export type RoadClass = 'motorway' | 'main' | 'side' | 'service';

export interface RoadFacts {
  roadClass: RoadClass;
  widthM: number;
  isOneWay: boolean;
  hasTramTracks?: boolean;
  /** A fast road, a ramp or a road tunnel, where an unmapped sidewalk is unlikely. */
  mayLackSidewalk?: boolean;
  sidewalks: Record<Side, Sidewalk>;
}

export interface StairsFacts extends Stairs {
  /** The length of the whole mapped flight, to which `stepCount` applies. */
  flightLengthM: number;
}

/** Every side and direction is relative to the order of the way's nodes. */
export interface WayFacts {
  kind:
    | WayKind
    | 'crossing'
    | 'stairs'
    | 'lift'
    | 'railway'
    | 'tramway'
    | 'water'
    | 'wall'
    | 'building';
  name: string | null;
  /** 'limited' is open only to people with business there, such as customers. */
  access: 'public' | 'limited' | 'none';
  level: 'ground' | 'bridge' | 'underground';
  /** Set when walkers may go only one way, as on an escalator. */
  onlyDirection?: 'forward' | 'backward';

  road?: RoadFacts;
  /** For a sidewalk: the side that its road is on. */
  roadSide?: Side;
  /** For a tramway: it lies within a road's carriageway. */
  runsInStreet?: boolean;
  stairs?: StairsFacts;
  landmark?: Landmark;
}

export interface CrossingFacts extends Crossing {
  /** How far from the junction's centre the crossing lies, along what is crossed. */
  armOffsetM: number;
  /** False when the map has no crossing here and the road is simply crossed. */
  isMapped: boolean;
  /** Set for one carriageway of several, so an island can follow. */
  isOneWay: boolean;
  runsInStreet?: boolean;
}

/**
 * A vertex's feature is stored as its index in this list. 'blocked' is closed to
 * the public, and 'locked' also to someone who is leaving.
 */
export const VERTEX_FEATURES = [
  null,
  'kerb',
  'gate',
  'lift',
  'blocked',
  'locked',
  'stile',
  'barrier',
] as const;
export type VertexFeature = (typeof VERTEX_FEATURES)[number];

const TRACK_WIDTH_M = 4;
/** From a junction's centre to the line of its sidewalks. */
const SIDEWALK_OFFSET_M = 8;
const MIN_SETBACK_M = 8;

export const SIDES: readonly Side[] = ['left', 'right'];

export function getOppositeSide(side: Side): Side {
  return side === 'left' ? 'right' : 'left';
}

/** Converts a side between a way's node order and the direction of travel. */
export function orientSide(side: Side, isReversed: boolean): Side {
  return isReversed ? getOppositeSide(side) : side;
}

/** A carriageway has two sides, and changing between them is a crossing. */
export function isCarriageway(way: WayFacts): boolean {
  return way.kind === 'street';
}

/** A path has no sides to choose between, and is walked as its left. */
export function listSides(way: WayFacts): readonly Side[] {
  return way.road ? SIDES : ['left'];
}

export function isSidewalkDoubtful(road: RoadFacts, side: Side): boolean {
  return road.mayLackSidewalk === true && road.sidewalks[side] === 'unknown';
}

export function isTrack({ kind }: WayFacts): boolean {
  return kind === 'railway' || kind === 'tramway';
}

/** No straight leg and no line across a square may intersect an obstacle. */
export function isObstacle(way: WayFacts): boolean {
  return (
    way.level !== 'underground' &&
    (isCarriageway(way) || isTrack(way) || way.kind === 'water')
  );
}

export function isWall({ kind }: WayFacts): boolean {
  return kind === 'wall' || kind === 'building';
}

export function allowsDirection(way: WayFacts, isReversed: boolean): boolean {
  return way.onlyDirection !== (isReversed ? 'forward' : 'backward');
}

function getCrossedKind({ kind }: WayFacts): Crossing['over'] {
  return kind === 'railway' || kind === 'tramway' || kind === 'serviceRoad'
    ? kind
    : 'road';
}

/** Describes crossing `way` at a point where the map has no crossing. */
export function createUnmappedCrossing(way: WayFacts): CrossingFacts {
  const { road } = way;
  return {
    over: getCrossedKind(way),
    name: way.name,
    isMainRoad: road?.roadClass === 'main' || road?.roadClass === 'motorway',
    control: 'unknown',
    sound: 'unknown',
    tactilePaving: 'unknown',
    stageCount: 1,
    lengthM: road?.widthM ?? TRACK_WIDTH_M,
    armOffsetM: 0,
    hasTramTracks: road?.hasTramTracks,
    isMapped: false,
    isOneWay: road?.isOneWay ?? false,
    runsInStreet: way.runsInStreet,
  };
}

/** True for a nameless service road with no mapped crossing, which has no kerb to line up with. */
export function isMinorCrossing({
  over,
  name,
  isMapped,
  hasTramTracks,
}: CrossingFacts): boolean {
  return over === 'serviceRoad' && name === null && !isMapped && !hasTramTracks;
}

/**
 * Returns how far the crossing is out of the sidewalk's line, or 0 if not
 * enough to matter.
 */
export function getSetbackM({ armOffsetM, isMapped }: CrossingFacts): number {
  const setbackM = armOffsetM - SIDEWALK_OFFSET_M;
  return isMapped && setbackM >= MIN_SETBACK_M ? setbackM : 0;
}
