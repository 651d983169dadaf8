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
  for (const item of items) tree.add(...getItemBounds(item));
  tree.finish();
  return bounds => tree.search(...bounds).map(index => items[index]);
}
