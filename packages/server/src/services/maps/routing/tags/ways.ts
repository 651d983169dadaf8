// Reads what a way means to a walker from its tags.
import type { LonLat, Mapped, Stairs } from '@noonward/shared';
import { measureLengthM } from '../../geometry';
import type { Tags } from '../../osm/types';
import type { RoadFacts, StairsFacts, WayFacts } from '../facts';
import { parseRoad } from './roads';
import { isOneOf, isSet, parseAccess, parseLayer } from './values';

const FOOT_HIGHWAYS = [
  'footway',
  'path',
  'pedestrian',
  'steps',
  'track',
  'corridor',
  'elevator',
  'platform',
];
const UNBUILT_HIGHWAYS = [
  'construction',
  'proposed',
  'abandoned',
  'razed',
  'raceway',
];
const RAILWAYS = [
  'rail',
  'light_rail',
  'narrow_gauge',
  'subway',
  'funicular',
  'preserved',
];
const WATERWAYS = [
  'river',
  'riverbank',
  'canal',
  'stream',
  'drain',
  'ditch',
  'dock',
];
const HANDRAIL_KEYS = [
  'handrail',
  'handrail:left',
  'handrail:right',
  'handrail:center',
  'handrail:both',
];

/** A tunnel that is tagged as leading through a building at street level. */
function isPassage(tags: Tags): boolean {
  const isRoofed =
    tags.tunnel === 'covered' ||
    (isSet(tags.tunnel) && (isSet(tags.covered) || isSet(tags.indoor)));
  return (
    tags.tunnel === 'building_passage' || (isRoofed && parseLayer(tags) >= 0)
  );
}

function parseLevel(tags: Tags): WayFacts['level'] {
  if (isSet(tags.bridge)) return 'bridge';
  const isTunnel = isSet(tags.tunnel) && tags.tunnel !== 'building_passage';
  const isBelowGround =
    tags.location === 'underground' ||
    Number.parseFloat(tags.level ?? '') <= -1 ||
    (parseLayer(tags) < 0 && (isSet(tags.covered) || isSet(tags.indoor)));
  return isTunnel || isBelowGround ? 'underground' : 'ground';
}

function isMotorRoad(tags: Tags, { roadClass, sidewalks }: RoadFacts): boolean {
  if (roadClass === 'motorway' || tags.motorroad === 'yes') return true;
  return (
    tags.highway === 'motorway_link' &&
    !Object.values(sidewalks).includes('yes')
  );
}

function parseHighwayAccess(
  tags: Tags,
  road: RoadFacts | undefined
): WayFacts['access'] {
  if (tags.sac_scale && !isOneOf(tags.sac_scale, ['strolling', 'hiking'])) {
    return 'none';
  }
  if (isSet(tags.ford)) return 'none';
  const footAccess = parseAccess(tags.foot);
  if (footAccess) return footAccess;
  const isWalkableByDefault = road
    ? !isMotorRoad(tags, road)
    : isOneOf(tags.highway, FOOT_HIGHWAYS) || tags.segregated !== undefined;
  return isWalkableByDefault ? (parseAccess(tags.access) ?? 'public') : 'none';
}

function getPathRole(tags: Tags): string | undefined {
  return tags.footway ?? tags.path ?? tags.cycleway;
}

export function isTaggedSidewalk(tags: Tags): boolean {
  return getPathRole(tags) === 'sidewalk';
}

function parseHighwayKind(
  tags: Tags,
  road: RoadFacts | undefined
): WayFacts['kind'] {
  if (road) return road.roadClass === 'service' ? 'serviceRoad' : 'street';
  if (tags.highway === 'steps') return 'stairs';
  if (tags.highway === 'elevator') return 'lift';
  if (tags.highway === 'corridor' || isSet(tags.indoor)) return 'corridor';

  if (
    isOneOf(getPathRole(tags), ['crossing', 'traffic_island']) ||
    isSet(tags.crossing)
  ) {
    return 'crossing';
  }
  if (isTaggedSidewalk(tags)) return 'sidewalk';
  if (isPassage(tags)) return 'passage';
  return tags.highway === 'cycleway' ? 'cyclePath' : 'path';
}

function parseIncline(incline: string = ''): Stairs['direction'] {
  const slope = Number.parseFloat(incline);
  if (incline === 'up' || slope > 0) return 'up';
  return incline === 'down' || slope < 0 ? 'down' : 'unknown';
}

function parseHandrail(tags: Tags): Mapped {
  if (HANDRAIL_KEYS.some(key => isSet(tags[key]))) return 'yes';
  const hasNone =
    tags.handrail === 'no' ||
    (tags['handrail:left'] === 'no' && tags['handrail:right'] === 'no');
  return hasNone ? 'no' : 'unknown';
}

function parseStairs(tags: Tags, points: LonLat[]): StairsFacts {
  return {
    direction: parseIncline(tags.incline),
    stepCount: /^[1-9]\d{0,3}$/.test(tags.step_count ?? '')
      ? Number(tags.step_count)
      : null,
    handrail: parseHandrail(tags),
    isEscalator: isSet(tags.conveying) || undefined,
    flightLengthM: measureLengthM(points),
  };
}

function parseOnlyDirection(tags: Tags): WayFacts['onlyDirection'] {
  if (tags.conveying === 'forward' || tags['oneway:foot'] === 'yes') {
    return 'forward';
  }
  return tags.conveying === 'backward' || tags['oneway:foot'] === '-1'
    ? 'backward'
    : undefined;
}

export function isLinearHighway(tags: Tags): boolean {
  return (
    tags.highway !== undefined &&
    tags.area !== 'yes' &&
    !isOneOf(tags.highway, UNBUILT_HIGHWAYS)
  );
}

export function parseHighway(tags: Tags, points: LonLat[]): WayFacts {
  const road = parseRoad(tags);
  const kind = parseHighwayKind(tags, road);
  const name =
    tags.name ??
    (kind === 'street' ? tags.ref : undefined) ??
    tags['bridge:name'];
  return {
    kind,
    name: name?.split(';')[0] ?? null,
    access: parseHighwayAccess(tags, road),
    level: parseLevel(tags),
    onlyDirection: parseOnlyDirection(tags),
    road,
    stairs: kind === 'stairs' ? parseStairs(tags, points) : undefined,
  };
}

/** Returns the facts of an area that may be walked across, else null. */
export function parseSquare(tags: Tags): WayFacts | null {
  if (!isOneOf(tags.highway, ['pedestrian', 'footway'])) return null;
  const access = parseHighwayAccess(tags, undefined);
  if (access === 'none') return null;
  return {
    kind: isSet(tags.indoor) ? 'corridor' : 'square',
    name: tags.name ?? null,
    access,
    level: parseLevel(tags),
  };
}

function parseObstacleKind(tags: Tags): WayFacts['kind'] | null {
  if (tags.railway === 'tram') return 'tramway';
  if (isOneOf(tags.railway, RAILWAYS)) return 'railway';
  const isWater =
    isOneOf(tags.waterway, WATERWAYS) ||
    isOneOf(tags.natural, ['water', 'coastline']) ||
    isOneOf(tags.landuse, ['reservoir', 'basin']);
  return isWater ? 'water' : null;
}

/** Returns the facts of a railway, tramway or body of water, else null. */
export function parseObstacle(tags: Tags): WayFacts | null {
  const kind = parseObstacleKind(tags);
  if (!kind) return null;
  const name = kind === 'water' ? (tags.name ?? null) : null;
  return { kind, name, access: 'none', level: parseLevel(tags) };
}
