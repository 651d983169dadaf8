// Finds the public entrances and gates of places: on their own outline, in
// their grounds, or on the building that they stand in.
import { toPoint } from '@noonward/shared';
import type { OsmNodes } from '../osm/types';
import { getDistanceToShapeM, getShapeBounds, type Shape } from '../shapes';
import { isAncillaryKind } from '../spokenKinds';
import {
  isTaggedForOtherPlace,
  listEntranceNodes,
  type Building,
  type Entrance,
} from './entranceNodes';
import type { MapObject } from './mapObjects';
import type { MappedPlace } from './mappedPlace';
import { ShapeIndex } from './shapeIndex';
import { assignTenantEntrances } from './tenantEntrances';

/** Mappers often put a node on the wall, or just outside it. */
const WALL_TOLERANCE_M = 1;

function containsShape(area: Shape, { lines: [outline] }: Shape): boolean {
  return outline.every(
    vertex => getDistanceToShapeM(area, toPoint(vertex)) <= WALL_TOLERANCE_M
  );
}

function canBeTenant({
  object: { tags },
  classification,
}: MappedPlace): boolean {
  return !tags.building && !tags.place && !isAncillaryKind(classification.kind);
}

/** A school or a hospital is often mapped as its grounds. One main entrance in them is unambiguous. */
function listGroundsEntrances(
  { shape, tags }: MapObject,
  buildingIndex: ShapeIndex<Building>
): Entrance[] {
  if (!shape.isArea || !tags.amenity || tags.building) return [];
  const mainEntrances = buildingIndex
    .findOverlapping(getShapeBounds(shape))
    .filter(building => containsShape(shape, building.shape))
    .flatMap(building => building.entranceNodes.map(node => node.entrance))
    .filter(entrance => entrance.kind === 'mainEntrance');
  return mainEntrances.length === 1 ? mainEntrances : [];
}

function listOwnEntrances(
  nodes: OsmNodes,
  buildingIndex: ShapeIndex<Building>,
  place: MappedPlace
): Entrance[] {
  const { category, kind } = place.classification;
  const isShop =
    ['food', 'shops', 'health'].includes(category ?? '') &&
    place.object.tags.shop !== 'mall';
  return [place.object, ...place.duplicates].flatMap(object => [
    ...listEntranceNodes(nodes, object)
      .filter(node => !isTaggedForOtherPlace(node, place))
      .filter(node => isShop || node.tags.entrance !== 'shop')
      .map(node => node.entrance),
    ...(isAncillaryKind(kind)
      ? []
      : listGroundsEntrances(object, buildingIndex)),
  ]);
}

/** A place that is absent from the result has no known entrance. */
export function findEntrances(
  nodes: OsmNodes,
  buildings: Building[],
  places: MappedPlace[]
): Map<MappedPlace, Entrance[]> {
  const tenantIndex = new ShapeIndex(
    places
      .filter(canBeTenant)
      .map(place => ({ place, shape: place.object.shape }))
  );
  const entrancesByPlace = new Map(
    buildings.flatMap(building => {
      const tenants = tenantIndex
        .findOverlapping(getShapeBounds(building.shape, WALL_TOLERANCE_M))
        .filter(({ shape }) => containsShape(building.shape, shape))
        .map(({ place }) => place);
      return [...assignTenantEntrances(building, tenants)];
    })
  );
  const buildingIndex = new ShapeIndex(buildings);
  for (const place of places) {
    const ownEntrances = listOwnEntrances(nodes, buildingIndex, place);
    if (ownEntrances.length > 0) entrancesByPlace.set(place, ownEntrances);
  }
  return entrancesByPlace;
}
