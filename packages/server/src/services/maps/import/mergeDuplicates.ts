// Merges the objects that map one place twice, such as a node and its building.
import { groupByKey } from '../multimap';
import { getShapeBounds, getDistanceToShapeM } from '../shapes';
import type { MappedPlace } from './mappedPlace';
import { ShapeIndex } from './shapeIndex';

export const MAX_DUPLICATE_GAP_M = 150;

/** `gapM` is 0 when one lies inside the other. */
export type DuplicateTest = (
  original: MappedPlace,
  candidate: MappedPlace,
  gapM: number
) => boolean;

function getGapM(
  { object: first }: MappedPlace,
  { object: second }: MappedPlace
): number {
  return Math.min(
    getDistanceToShapeM(first.shape, second.position),
    getDistanceToShapeM(second.shape, first.position)
  );
}

export function mergePlace(
  original: MappedPlace,
  duplicate: MappedPlace
): void {
  original.duplicates.push(duplicate.object);
  original.names = [...new Set([...original.names, ...duplicate.names])];
  original.address ??= duplicate.address;
}

function mergeGroup(
  group: MappedPlace[],
  isDuplicate: DuplicateTest
): MappedPlace[] {
  if (group.length === 1) return group;
  const index = new ShapeIndex(
    group.map(place => ({ place, shape: place.object.shape }))
  );
  const originals = new Set<MappedPlace>();
  for (const candidate of group) {
    const original = index
      .findOverlapping(
        getShapeBounds(candidate.object.shape, MAX_DUPLICATE_GAP_M)
      )
      .filter(({ place }) => originals.has(place))
      .map(({ place }) => ({ place, gapM: getGapM(place, candidate) }))
      .sort((first, second) => first.gapM - second.gapM)
      .find(({ place, gapM }) => isDuplicate(place, candidate, gapM));
    if (original) mergePlace(original.place, candidate);
    else originals.add(candidate);
  }
  return [...originals];
}

/** Of two duplicates, the earlier one in `places` is kept. */
export function mergeDuplicates(
  places: MappedPlace[],
  isDuplicate: DuplicateTest
): MappedPlace[] {
  return [...groupByKey(places, place => place.nameKey).values()].flatMap(
    group => mergeGroup(group, isDuplicate)
  );
}
