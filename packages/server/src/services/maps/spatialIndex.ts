// An in-memory index of items by their bounding boxes.
import Flatbush from 'flatbush';
import type { Bounds } from './geometry';

/** Returns the items whose bounding box overlaps `bounds`. */
export type SpatialIndex<Item> = (bounds: Bounds) => Item[];

export function createSpatialIndex<Item>(
  items: Item[],
  getItemBounds: (item: Item) => Bounds
): SpatialIndex<Item> {
  if (items.length === 0) return () => [];
  const tree = new Flatbush(items.length);
  // Spreading `bounds` into the arguments would box each of its numbers.
  for (const item of items) {
    const bounds = getItemBounds(item);
    tree.add(bounds[0], bounds[1], bounds[2], bounds[3]);
  }
  tree.finish();
  return bounds =>
    tree
      .search(bounds[0], bounds[1], bounds[2], bounds[3])
      .map(index => items[index]);
}
