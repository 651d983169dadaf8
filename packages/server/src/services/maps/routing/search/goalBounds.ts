// Lower bounds on the cost and the distance from any corner to the goal.
import { createRuler, type LonLat, type Ruler } from '@noonward/shared';
import {
  ANCHOR_COUNT,
  UNITS_PER_DEGREE,
  type CornerTable,
  type Tile,
} from '../tiles/format';
import type { Terminal } from './terminals';

export interface GoalBounds {
  /** By anchor: the least of a sink's anchor cost plus its own cost. */
  ceilingsM: number[];
  /** By anchor: the greatest of a sink's anchor cost minus its own cost. */
  floorsM: number[];
  point: LonLat;
  ruler: Ruler;
}

/** `tiles` must include the tile of every sink. */
export function createGoalBounds(sinks: Terminal[], tiles: Tile[]): GoalBounds {
  const ceilingsM = new Array<number>(ANCHOR_COUNT).fill(Infinity);
  const floorsM = new Array<number>(ANCHOR_COUNT).fill(-Infinity);
  for (const { key, corners } of tiles) {
    for (const { corner, costM } of sinks.filter(
      sink => sink.tileKey === key
    )) {
      for (let anchor = 0; anchor < ANCHOR_COUNT; anchor++) {
        const anchorCostM =
          corners.anchorCostsM[corner * ANCHOR_COUNT + anchor];
        ceilingsM[anchor] = Math.min(ceilingsM[anchor], anchorCostM + costM);
        floorsM[anchor] = Math.max(floorsM[anchor], anchorCostM - costM);
      }
    }
  }
  const { point } = sinks[0].snap;
  return { ceilingsM, floorsM, point, ruler: createRuler(point[1]) };
}

export function estimateCostM(
  { ceilingsM, floorsM }: GoalBounds,
  { anchorCostsM }: CornerTable,
  corner: number
): number {
  let estimateM = 0;
  for (let anchor = 0; anchor < ANCHOR_COUNT; anchor++) {
    const anchorCostM = anchorCostsM[corner * ANCHOR_COUNT + anchor];
    const outboundM = ceilingsM[anchor] - anchorCostM;
    const inboundM = anchorCostM - floorsM[anchor];
    if (outboundM > estimateM) estimateM = outboundM;
    if (inboundM > estimateM) estimateM = inboundM;
  }
  return estimateM;
}

export function estimateDistanceM(
  { point, ruler }: GoalBounds,
  { lons, lats }: CornerTable,
  corner: number
): number {
  return ruler.distance(point, [
    lons[corner] / UNITS_PER_DEGREE,
    lats[corner] / UNITS_PER_DEGREE,
  ]);
}
