// Finds the public entrances and gates of places: on their own outline, or on
// the building that they stand in.
import { getDistanceM, toPoint, type Point } from '@noonward/shared';
import { appendToMultimap } from '../multimap';
import { getNodePoint } from '../osm/geometry';
import type { OsmExtract, OsmNodes, Tags } from '../osm/types';
import type { TargetPlace } from '../routing';
import { getCanonicalKey } from '../search/synonyms';
import { getShapeBounds, getDistanceToShapeM, type Shape } from '../shapes';
import { classifyPlace, isPrivate } from './classifyPlace';
import { listMapObjects, type MapObject } from './mapObjects';
import type { MappedPlace } from './mappedPlace';
import { ShapeIndex } from './shapeIndex';
import { formatAddress, readAddress } from './tagText';

export type Entrance = TargetPlace['entrances'][number];

/** Mappers often put a node on the wall, or just outside it. */
const WALL_TOLERANCE_M = 1;
const SHARED_BUILDING_MAX_DISTANCE_M = 20;
const SOLE_TENANT_MAX_DISTANCE_M = 50;

const NON_PUBLIC_ENTRANCE_PATTERN =
  /^(no|exit|emergency|service|delivery|garage|parking|staff|private)$/;
const RESIDENTIAL_ENTRANCE_PATTERN = /^(home|staircase)$/;
const SHARED_BUILDING_PATTERN = /^(apartments|residential|terrace)$/;
/** These stand outdoors, or face the street from a wall. */
const OUTDOOR_KIND_PATTERN =
  /(stop|entrance|cash machine|post box|telephone|taxi rank|neighbourhood|historic site|artwork)$/i;

interface EntranceNode {
  entrance: Entrance;
  tags: Tags;
}

export interface Building {
  shape: Shape;
  tags: Tags;
  entranceNodes: EntranceNode[];
}

function getEntranceKind(tags: Tags): Entrance['kind'] | null {
  const { entrance, barrier, locked } = tags;
  if (
    isPrivate(tags) ||
    locked === 'yes' ||
    NON_PUBLIC_ENTRANCE_PATTERN.test(entrance ?? '')
  )
    return null;
  if (entrance === 'main') return 'mainEntrance';
  if (barrier?.endsWith('gate')) return 'gate';
  return entrance || barrier === 'entrance' ? 'entrance' : null;
}

function createEntranceNode(position: Point, tags: Tags): EntranceNode | null {
  const kind = getEntranceKind(tags);
  return kind && { entrance: { ...position, kind }, tags };
}

/** Returns the entrances on an outline, or a node itself if it is one. */
function listEntranceNodes(
  nodes: OsmNodes,
  { outline, position, tags }: MapObject
): EntranceNode[] {
  if (!outline)
    return [createEntranceNode(position, tags)].filter(node => node !== null);
  const taggedIndexes = new Set(
    outline.flatMap(line => [
      ...line.filter(index => nodes.tagsByIndex.has(index)),
    ])
  );
  return [...taggedIndexes]
    .map(index =>
      createEntranceNode(
        getNodePoint(nodes, index),
        nodes.tagsByIndex.get(index) ?? {}
      )
    )
    .filter(node => node !== null);
}

export function listBuildingsWithEntrances(extract: OsmExtract): Building[] {
  const buildings: Building[] = [];
  for (const object of listMapObjects(extract, tags => 'building' in tags)) {
    const entranceNodes = object.shape.isArea
      ? listEntranceNodes(extract.nodes, object)
      : [];
    if (entranceNodes.length > 0)
      buildings.push({ shape: object.shape, tags: object.tags, entranceNodes });
  }
  return buildings;
}

/** Returns whether an entrance's own tags assign it to another business, another address or the flats above. */
function isTaggedForOtherPlace(
  { tags }: EntranceNode,
  place: MappedPlace
): boolean {
  if (tags === place.object.tags) return false;
  if (tags.name && classifyPlace(tags))
    return getCanonicalKey(tags.name) !== place.nameKey;
  const address = readAddress(tags);
  if (
    address?.houseNumber &&
    place.address?.houseNumber &&
    !place.object.outline
  ) {
    return (
      getCanonicalKey(formatAddress(address)) !==
      getCanonicalKey(formatAddress(place.address))
    );
  }
  return (
    place.classification.category !== null &&
    RESIDENTIAL_ENTRANCE_PATTERN.test(tags.entrance ?? '')
  );
}

/** An entrance belongs to the tenant that it names, else to the nearest one within reach. */
function findEntranceOwner(
  node: EntranceNode,
  building: Building,
  tenants: MappedPlace[]
): MappedPlace | undefined {
  const nameKey = getCanonicalKey(node.tags.name ?? '');
  const namedTenant = tenants.find(tenant => tenant.nameKey === nameKey);
  if (namedTenant) return namedTenant;
  const isShared =
    tenants.length > 1 ||
    node.tags.entrance === 'shop' ||
    SHARED_BUILDING_PATTERN.test(building.tags.building ?? '');
  const maxDistanceM = isShared
    ? SHARED_BUILDING_MAX_DISTANCE_M
    : SOLE_TENANT_MAX_DISTANCE_M;
  return tenants
    .map(tenant => ({
      tenant,
      distanceM: getDistanceM(tenant.object.position, node.entrance),
    }))
    .filter(
      ({ tenant, distanceM }) =>
        distanceM <= maxDistanceM && !isTaggedForOtherPlace(node, tenant)
    )
    .sort((first, second) => first.distanceM - second.distanceM)
    .at(0)?.tenant;
}

function listOwnEntrances(nodes: OsmNodes, place: MappedPlace): Entrance[] {
  const isShop =
    ['food', 'shops', 'health'].includes(place.classification.category ?? '') &&
    place.object.tags.shop !== 'mall';
  return [place.object, ...place.duplicates]
    .flatMap(object => listEntranceNodes(nodes, object))
    .filter(
      node =>
        !isTaggedForOtherPlace(node, place) &&
        (isShop || node.tags.entrance !== 'shop')
    )
    .map(node => node.entrance);
}

/** A place that is absent from the result has no known entrance. */
export function findEntrances(
  nodes: OsmNodes,
  buildings: Building[],
  places: MappedPlace[]
): Map<MappedPlace, Entrance[]> {
  const entrancesByPlace = new Map<MappedPlace, Entrance[]>();
  const tenantIndex = new ShapeIndex(
    places
      .filter(
        ({ object, classification }) =>
          !object.tags.building &&
          !OUTDOOR_KIND_PATTERN.test(classification.kind)
      )
      .map(place => ({ place, shape: place.object.shape }))
  );
  for (const building of buildings) {
    const tenants = tenantIndex
      .findOverlapping(getShapeBounds(building.shape, WALL_TOLERANCE_M))
      .filter(({ shape }) =>
        shape.lines[0].every(
          vertex =>
            getDistanceToShapeM(building.shape, toPoint(vertex)) <=
            WALL_TOLERANCE_M
        )
      )
      .map(({ place }) => place);
    for (const node of building.entranceNodes) {
      const owner = findEntranceOwner(node, building, tenants);
      if (owner) appendToMultimap(entrancesByPlace, owner, node.entrance);
    }
  }
  for (const place of places) {
    const ownEntrances = listOwnEntrances(nodes, place);
    if (ownEntrances.length > 0) entrancesByPlace.set(place, ownEntrances);
  }
  return entrancesByPlace;
}
