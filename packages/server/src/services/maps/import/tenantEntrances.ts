// Shares out a building's entrances among the places inside it. A wrong door
// is worse than none, since a route without one ends at the nearest point.
import { getDistanceM } from '@noonward/shared';
import { appendToMultimap } from '../multimap';
import { getCanonicalKey } from '../search/synonyms';
import { getDistanceToShapeM } from '../shapes';
import { classifyPlace } from './classifyPlace';
import {
  isTaggedForOtherPlace,
  type Building,
  type Entrance,
  type EntranceNode,
} from './entranceNodes';
import type { MappedPlace } from './mappedPlace';
import { formatAddress, readAddress } from './tagText';

/** How much farther from a tenant than its nearest wall an entrance can be. */
const SHARED_BUILDING_REACH_M = 15;
const SOLE_TENANT_REACH_M = 45;
/** Nearer than this to the wall, a shop in a mall can have its own door to the street. */
const MIN_INTERIOR_DEPTH_M = 12;

const RESIDENTIAL_BUILDING_PATTERN = /^(apartments|residential|terrace)$/;

interface Tenant {
  place: MappedPlace;
  /** Distance to the nearest wall. */
  depthM: number;
}

function getDistanceToEntranceM({ place }: Tenant, node: EntranceNode): number {
  return getDistanceM(place.object.position, node.entrance);
}

function hasOtherAddress({ tags }: EntranceNode, place: MappedPlace): boolean {
  const address = readAddress(tags);
  if (!address?.houseNumber || !place.address?.houseNumber) return false;
  return (
    getCanonicalKey(formatAddress(address)) !==
    getCanonicalKey(formatAddress(place.address))
  );
}

function canUseEntrance({ place }: Tenant, node: EntranceNode): boolean {
  return !isTaggedForOtherPlace(node, place) && !hasOtherAddress(node, place);
}

/** Flats, or a business that is the building itself, also use its doors. */
function hasOtherOccupants({ tags }: Building): boolean {
  return (
    RESIDENTIAL_BUILDING_PATTERN.test(tags.building ?? '') ||
    Boolean(classifyPlace(tags)?.category)
  );
}

function hasConcourse({ tags }: Building): boolean {
  return (
    tags.shop === 'mall' ||
    tags.shop === 'department_store' ||
    tags.building === 'train_station'
  );
}

/** An entrance belongs to the tenant that it names, else to the nearest one within reach. */
function findOwner(
  node: EntranceNode,
  building: Building,
  tenants: Tenant[]
): Tenant | undefined {
  const nameKey = getCanonicalKey(node.tags.name ?? '');
  const namedTenant = tenants.find(({ place }) => place.nameKey === nameKey);
  if (namedTenant) return namedTenant;
  const isShared =
    tenants.length > 1 ||
    node.tags.entrance === 'shop' ||
    hasOtherOccupants(building);
  const reachM = isShared ? SHARED_BUILDING_REACH_M : SOLE_TENANT_REACH_M;
  return tenants
    .filter(tenant => canUseEntrance(tenant, node))
    .sort(
      (first, second) =>
        getDistanceToEntranceM(first, node) -
        getDistanceToEntranceM(second, node)
    )
    .find(
      tenant => getDistanceToEntranceM(tenant, node) <= tenant.depthM + reachM
    );
}

function findConcourseEntrance(
  building: Building,
  tenant: Tenant
): Entrance | undefined {
  if (!hasConcourse(building) || tenant.depthM < MIN_INTERIOR_DEPTH_M)
    return undefined;
  const nearestNode = building.entranceNodes
    .filter(
      node =>
        node.tags.entrance !== 'shop' &&
        !isTaggedForOtherPlace(node, tenant.place)
    )
    .sort(
      (first, second) =>
        getDistanceToEntranceM(tenant, first) -
        getDistanceToEntranceM(tenant, second)
    )
    .at(0);
  // The building's main entrance is not the tenant's own.
  return nearestNode && { ...nearestNode.entrance, kind: 'entrance' };
}

export function assignTenantEntrances(
  building: Building,
  places: MappedPlace[]
): Map<MappedPlace, Entrance[]> {
  const walls = { ...building.shape, isArea: false };
  const tenants = places.map(place => ({
    place,
    depthM: getDistanceToShapeM(walls, place.object.position),
  }));
  const entrancesByPlace = new Map<MappedPlace, Entrance[]>();
  for (const node of building.entranceNodes) {
    const owner = findOwner(node, building, tenants);
    if (owner) appendToMultimap(entrancesByPlace, owner.place, node.entrance);
  }
  for (const tenant of tenants) {
    if (entrancesByPlace.has(tenant.place)) continue;
    const entrance = findConcourseEntrance(building, tenant);
    if (entrance) entrancesByPlace.set(tenant.place, [entrance]);
  }
  return entrancesByPlace;
}
