// Groups highway ways into streets: nearby ways that have the same name.
import type { Point } from '@noonward/shared';
import { LRUCache } from 'lru-cache';
import { groupByKey } from '../multimap';
import type { OsmExtract, OsmNodes, Tags } from '../osm/types';
import { isTaggedSidewalk } from '../routing';
import { getCanonicalKey } from '../search/synonyms';
import { splitWords } from '../search/words';
import { getShapeBounds, getShapeCenter, type Shape } from '../shapes';
import {
  createOutlineShape,
  listOutlinedObjects,
  type OutlinedObject,
} from './mapObjects';
import type { MappedPlace } from './mappedPlace';
import { ShapeIndex } from './shapeIndex';
import { cleanText, readNames } from './tagText';

/** A street continues across a gap, such as a square or a roundabout, up to this length. */
const MAX_STREET_GAP_M = 150;
const MAX_FRONTAGE_DISTANCE_M = 60;
const MAX_ADDRESS_SETBACK_M = 150;
const CACHED_STREET_KEY_COUNT = 10_000;

const ROAD_PATTERN =
  /^((motorway|trunk|primary|secondary|tertiary)(_link)?|unclassified|residential|living_street|pedestrian|service|busway|road)$/;
const PATH_PATTERN = /^(footway|path|cycleway|bridleway|steps|track)$/;

export interface Street {
  /** From 1. Valid within one import only. */
  id: number;
  /** Every name of its ways. The first is the one to speak. */
  names: string[];
  nameKeys: Set<string>;
  ways: Highway[];
}

export interface Highway extends OutlinedObject {
  shape: Shape;
  names: string[];
  street: Street | null;
}

export interface StreetNetwork {
  streets: Street[];
  highways: Highway[];
  highwayIndex: ShapeIndex<Highway>;
}

export function isRoad({ highway = '' }: Tags): boolean {
  return ROAD_PATTERN.test(highway);
}

export function isMotorway({ highway = '' }: Tags): boolean {
  return highway.startsWith('motorway');
}

/** A walker is not on the tunnel below them, or on the motorway beside them. */
export function isAtStreetLevel(tags: Tags): boolean {
  return (
    tags.tunnel !== 'yes' &&
    tags.location !== 'underground' &&
    !isMotorway(tags)
  );
}

export function isHighway(tags: Tags): boolean {
  return isRoad(tags) || PATH_PATTERN.test(tags.highway ?? '');
}

/** A road without a name is known by its number. */
function readStreetNames(tags: Tags): string[] {
  const names = readNames(tags);
  const roadNumber = isRoad(tags) && cleanText(tags.ref?.split(';')[0]);
  return names.length === 0 && roadNumber ? [roadNumber] : names;
}

function createHighway(
  nodes: OsmNodes,
  { id, tags, outline }: OutlinedObject
): Highway {
  const shape = createOutlineShape(nodes, outline);
  // A closed way is a loop of road unless it is tagged as an area.
  shape.isArea &&= tags.area === 'yes' || tags.type === 'multipolygon';
  return {
    id,
    tags,
    outline,
    shape,
    names: readStreetNames(tags),
    street: null,
  };
}

function containsWords(text: string, part: string): boolean {
  return ` ${splitWords(text).join(' ')} `.includes(
    ` ${splitWords(part).join(' ')} `
  );
}

/** Gives a sidewalk such as "Home Road (east side)" the names of its road, so that it joins that street. */
function adoptRoadNames(
  sidewalk: Highway,
  highwayIndex: ShapeIndex<Highway>
): void {
  const [sidewalkName] = sidewalk.names;
  const road = highwayIndex.findNearest(
    getShapeCenter(sidewalk.shape),
    MAX_FRONTAGE_DISTANCE_M,
    ({ names, tags }) =>
      names.length > 0 && isRoad(tags) && containsWords(sidewalkName, names[0])
  );
  if (road) sidewalk.names = road.names;
}

/** Groups by spelling first, so that each spelling's key is computed once. */
function groupByName(ways: Highway[]): Highway[][] {
  const spellingGroups = groupByKey(ways, way => way.names[0]).values();
  const groupsByKey = groupByKey(spellingGroups, ([way]) =>
    getCanonicalKey(way.names[0])
  );
  return Array.from(groupsByKey.values(), groups => groups.flat());
}

/** Splits ways of one name into clusters that are more than MAX_STREET_GAP_M apart. */
function clusterWays(ways: Highway[]): Highway[][] {
  if (ways.length === 1) return [ways];
  const index = new ShapeIndex(ways);
  const unassignedWays = new Set(ways);
  const clusters: Highway[][] = [];
  for (const firstWay of unassignedWays) {
    unassignedWays.delete(firstWay);
    const cluster = [firstWay];
    for (const { shape } of cluster) {
      for (const neighbor of index.findOverlapping(
        getShapeBounds(shape, MAX_STREET_GAP_M)
      )) {
        if (unassignedWays.delete(neighbor)) cluster.push(neighbor);
      }
    }
    clusters.push(cluster);
  }
  return clusters;
}

function createStreet(ways: Highway[], index: number): Street {
  const names = [...new Set(ways.flatMap(way => way.names))];
  const street = {
    id: index + 1,
    names,
    nameKeys: new Set(names.map(getCanonicalKey)),
    ways,
  };
  for (const way of ways) way.street = street;
  return street;
}

export function buildStreetNetwork(extract: OsmExtract): StreetNetwork {
  const highways = Array.from(listOutlinedObjects(extract, isHighway), object =>
    createHighway(extract.nodes, object)
  );
  const namedHighways = highways.filter(way => way.names.length > 0);
  const highwayIndex = new ShapeIndex(highways);
  const roadNames = new Set(
    namedHighways.filter(way => isRoad(way.tags)).map(way => way.names[0])
  );
  for (const way of namedHighways) {
    if (isTaggedSidewalk(way.tags) && !roadNames.has(way.names[0]))
      adoptRoadNames(way, highwayIndex);
  }
  const streets = groupByName(namedHighways)
    .flatMap(clusterWays)
    .map(createStreet);
  return { streets, highways, highwayIndex };
}

/** Addresses and sidewalks repeat their street's name many times. */
const streetKeyCache = new LRUCache<string, string>({
  max: CACHED_STREET_KEY_COUNT,
  memoMethod: name => getCanonicalKey(name),
});

export function findStreetByName(
  { highwayIndex }: StreetNetwork,
  name: string,
  point: Point,
  maxDistanceM: number
): Street | null {
  const key = streetKeyCache.memo(name);
  return (
    highwayIndex.findNearest(
      point,
      maxDistanceM,
      way => way.street?.nameKeys.has(key) ?? false
    )?.street ?? null
  );
}

/** Returns the nearest named road at ground level, for a place that has no address. */
export function findFrontingStreet(
  { highwayIndex }: StreetNetwork,
  position: Point
): Street | null {
  const isFrontage = ({ street, tags }: Highway): boolean =>
    street !== null && isRoad(tags) && isAtStreetLevel(tags);
  return (
    highwayIndex.findNearest(position, MAX_FRONTAGE_DISTANCE_M, isFrontage)
      ?.street ?? null
  );
}

/** Returns the mapped street that the place's address names. */
export function findAddressStreet(
  network: StreetNetwork,
  { address, object }: MappedPlace
): Street | null {
  return address
    ? findStreetByName(
        network,
        address.street,
        object.position,
        MAX_ADDRESS_SETBACK_M
      )
    : null;
}
