// Reads a road's class, width and sidewalks from its tags.
import type { Side } from '@noonward/shared';
import type { Tags } from '../../osm/types';
import type { RoadClass, RoadFacts, Sidewalk } from '../facts';
import { isOneOf, isSet } from './values';

const LANE_WIDTH_M = 3;
/** Gutters and parked cars. */
const ROAD_MARGIN_M = 2;
const MAX_ROAD_WIDTH_M = 30;

const MIN_FAST_ROAD_KPH = 70;
const KPH_PER_MPH = 1.609;

const DRIVEWAY_SERVICES = [
  'driveway',
  'parking_aisle',
  'parking',
  'drive-through',
  'emergency_access',
];
const SIDEWALK_KEYS = { left: 'sidewalk:left', right: 'sidewalk:right' };

const MAIN_ROAD_PATTERN =
  /^((trunk|primary|secondary|tertiary)(_link)?|motorway_link)$/;
const SIDE_ROAD_PATTERN =
  /^(residential|unclassified|living_street|road|busway)$/;

function parseRoadClass({ highway = '' }: Tags): RoadClass | null {
  if (highway === 'motorway') return 'motorway';
  if (highway === 'service') return 'service';
  if (SIDE_ROAD_PATTERN.test(highway)) return 'side';
  return MAIN_ROAD_PATTERN.test(highway) ? 'main' : null;
}

export function isRoundabout(tags: Tags): boolean {
  return isOneOf(tags.junction, ['roundabout', 'circular']);
}

/** True for a service road that leads only to one property or its parking. */
export function isDriveway(tags: Tags): boolean {
  return (
    isOneOf(tags.service, DRIVEWAY_SERVICES) ||
    tags.access === 'private' ||
    isSet(tags.tunnel)
  );
}

function parseSpeedLimitKph({ maxspeed = '' }: Tags): number {
  return (
    Number.parseFloat(maxspeed) * (maxspeed.endsWith('mph') ? KPH_PER_MPH : 1)
  );
}

function isBuiltForVehicles(tags: Tags): boolean {
  return (
    isOneOf(tags.highway, ['motorway_link', 'trunk_link']) ||
    tags.tunnel === 'yes' ||
    tags.expressway === 'yes' ||
    parseSpeedLimitKph(tags) >= MIN_FAST_ROAD_KPH
  );
}

function parseSidewalk(tags: Tags, side: Side): Sidewalk {
  const value =
    tags[SIDEWALK_KEYS[side]] ?? tags['sidewalk:both'] ?? tags.sidewalk;
  if (value === 'separate') return 'separate';
  if (isOneOf(value, ['yes', 'both', side])) return 'yes';
  return isOneOf(value, ['no', 'none', 'left', 'right']) ? 'no' : 'unknown';
}

function estimateWidthM(tags: Tags, defaultLaneCount: number): number {
  const laneCount =
    Number(tags.lanes) >= 1 ? Number(tags.lanes) : defaultLaneCount;
  const widthM =
    Number(tags.width) >= 1
      ? Number(tags.width)
      : laneCount * LANE_WIDTH_M + ROAD_MARGIN_M;
  return Math.min(Math.round(widthM), MAX_ROAD_WIDTH_M);
}

/** Returns undefined for a way that carries no motor traffic. */
export function parseRoad(tags: Tags): RoadFacts | undefined {
  const roadClass = parseRoadClass(tags);
  if (!roadClass) return undefined;
  const isOneWay = isSet(tags.oneway) || isRoundabout(tags);
  return {
    roadClass,
    widthM: estimateWidthM(tags, isOneWay || roadClass === 'service' ? 1 : 2),
    isOneWay,
    hasTramTracks:
      tags.railway === 'tram' || isSet(tags.embedded_rails) || undefined,
    mayLackSidewalk:
      (roadClass === 'main' && isBuiltForVehicles(tags)) || undefined,
    sidewalks: {
      left: parseSidewalk(tags, 'left'),
      right: parseSidewalk(tags, 'right'),
    },
  };
}
