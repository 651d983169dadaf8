// Lower bounds on the cost and the distance from any corner to the goal.
import { createRuler } from '@noonward/shared';
import { getBounds, type Bounds } from '../../geometry';
import {
  ANCHOR_COUNT,
  UNITS_PER_DEGREE,
  type CornerTable,
  type CostProfile,
  type Tile,
} from '../tiles/format';
import type { Terminal } from './terminals';

export interface GoalBounds {
  /** By anchor: the least of a sink's anchor cost plus its own cost. */
  ceilingsM: number[];
  /** By anchor: the greatest of a sink's anchor cost minus its own cost. */
  floorsM: number[];
  /** Contains every goal. */
  box: Bounds;
  lonDegreeM: number;
  latDegreeM: number;
}

/** `tiles` must include the tile of every sink. */
export function createGoalBounds(
  sinks: Terminal[],
  tiles: Tile[],
  profile: CostProfile
): GoalBounds {
  const ceilingsM = new Array<number>(ANCHOR_COUNT).fill(Infinity);
  const floorsM = new Array<number>(ANCHOR_COUNT).fill(-Infinity);
  for (const { key, corners } of tiles) {
    const anchorCostsM = corners.anchorCostsM[profile];
    for (const { tileKey, corner, costM } of sinks) {
      if (tileKey !== key) continue;
      for (let anchor = 0; anchor < ANCHOR_COUNT; anchor++) {
        const anchorCostM = anchorCostsM[corner * ANCHOR_COUNT + anchor];
        ceilingsM[anchor] = Math.min(ceilingsM[anchor], anchorCostM + costM);
        floorsM[anchor] = Math.max(floorsM[anchor], anchorCostM - costM);
      }
    }
  }
  const box = getBounds(sinks.map(({ snap }) => snap.point));
  const ruler = createRuler(box[1]);
  return {
    ceilingsM,
    floorsM,
    box,
    lonDegreeM: ruler.distance([0, 0], [1, 0]),
    latDegreeM: ruler.distance([0, 0], [0, 1]),
  };
}

export function estimateCostM(
  { ceilingsM, floorsM }: GoalBounds,
  anchorCostsM: Float32Array,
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
  { box, lonDegreeM, latDegreeM }: GoalBounds,
  { lons, lats }: CornerTable,
  corner: number
): number {
  const lon = lons[corner] / UNITS_PER_DEGREE;
  const lat = lats[corner] / UNITS_PER_DEGREE;
  const eastM = Math.max(box[0] - lon, 0, lon - box[2]) * lonDegreeM;
  const northM = Math.max(box[1] - lat, 0, lat - box[3]) * latDegreeM;
  return Math.sqrt(eastM * eastM + northM * northM);
}
