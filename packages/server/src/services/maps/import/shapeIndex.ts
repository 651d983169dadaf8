// Finds the items whose shapes overlap a box, or are nearest to a point.
import type { Point } from '@noonward/shared';
import { createSpatialIndex, type SpatialIndex } from '../spatialIndex';
import {
  getShapeBounds,
  getBoundsAround,
  getDistanceToShapeM,
  type Shape,
} from '../shapes';

export class ShapeIndex<Item extends { shape: Shape }> {
  readonly findOverlapping: SpatialIndex<Item>;

  constructor(items: Item[]) {
    this.findOverlapping = createSpatialIndex(items, item =>
      getShapeBounds(item.shape)
    );
  }

  findNearest(
    point: Point,
    maxDistanceM: number,
    isEligible: (item: Item) => boolean = () => true
  ): Item | undefined {
    let nearest: Item | undefined;
    let nearestDistanceM = maxDistanceM;
    for (const item of this.findOverlapping(
      getBoundsAround(point, maxDistanceM)
    )) {
      if (!isEligible(item)) continue;
      const distanceM = getDistanceToShapeM(item.shape, point);
      if (distanceM <= nearestDistanceM) {
        nearest = item;
        nearestDistanceM = distanceM;
      }
    }
    return nearest;
  }
}
