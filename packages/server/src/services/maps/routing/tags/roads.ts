// Reads a road's class, width and sidewalks from its tags.
import type { Side } from '@noonward/shared';
import type { Tags } from '../../osm/types';
import type { RoadClass, RoadFacts, Sidewalk } from '../facts';
import { isOneOf, isSet } from './values';

const LANE_WIDTH_M = 3;
/** Gutters and parked cars. */
const ROAD_MARGIN_M = 2;
const MAX_ROAD_WIDTH_M = 30;

const ROAD_CLASS_PATTERNS: [RoadClass, RegExp][] = [
  ['motorway', /^motorway$/],
  ['main', /^((trunk|primary|secondary|tertiary)(_link)?|motorway_link)$/],
  ['side', /^(residential|unclassified|living_street|road|busway)$/],
  ['service', /^service$/],
];

export function isRoundabout(tags: Tags): boolean {
  return isOneOf(tags.junction, ['roundabout', 'circular']);
}

function parseSidewalk(tags: Tags, side: Side): Sidewalk {
  const value =
    tags[`sidewalk:${side}`] ?? tags['sidewalk:both'] ?? tags.sidewalk;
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
  const [roadClass] =
    ROAD_CLASS_PATTERNS.find(([, pattern]) =>
      pattern.test(tags.highway ?? '')
    ) ?? [];
  if (!roadClass) return undefined;
  const isOneWay = isSet(tags.oneway) || isRoundabout(tags);
  return {
    roadClass,
    widthM: estimateWidthM(tags, isOneWay || roadClass === 'service' ? 1 : 2),
    isOneWay,
    hasTramTracks:
      tags.railway === 'tram' || isSet(tags.embedded_rails) || undefined,
    sidewalks: {
      left: parseSidewalk(tags, 'left'),
      right: parseSidewalk(tags, 'right'),
    },
  };
}
