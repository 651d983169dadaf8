// Lower bounds on the cost and the distance from any corner to the goal.
import { createRuler } from '@noonward/shared';
import { getBounds, type Bounds } from '../../geometry';
import { TURN_COST_M } from '../costs';
import { type CostProfile, type Tile } from '../tiles/format';
import type { Terminal } from './terminals';

export interface GoalBounds {
  /** By anchor: the anchor cost at which its bound is lowest. */
  goalCostsM: number[];
  /** By anchor: the value of its bound at that cost. */
  minBoundsM: number[];
  /** Contains every goal. */
  box: Bounds;
  lonDegreeM: number;
  latDegreeM: number;
}

/** `tiles` must be the tiles of `sinks`. */
export function createGoalBounds(
  sinks: Terminal[],
  tiles: Tile[],
  profile: CostProfile
): GoalBounds {
  /** By anchor: the least of a sink's anchor cost plus its own cost. */
  const ceilingsM: number[] = [];
  /** By anchor: the greatest of a sink's anchor cost minus its own cost. */
  const floorsM: number[] = [];
  for (const { key, corners } of tiles) {
    const anchorCostsM = corners.anchorCostsM[profile];
    const anchorCount = anchorCostsM.length / corners.lons.length;
    for (const { tileKey, corner, costM } of sinks) {
      if (tileKey !== key) continue;
      for (let anchor = 0; anchor < anchorCount; anchor++) {
        const anchorCostM = anchorCostsM[corner * anchorCount + anchor];
        ceilingsM[anchor] = Math.min(
          ceilingsM.at(anchor) ?? Infinity,
          anchorCostM + costM
        );
        floorsM[anchor] = Math.max(
          floorsM.at(anchor) ?? -Infinity,
          anchorCostM - costM
        );
      }
    }
  }
  const box = getBounds(sinks.map(({ snap }) => snap.point));
  const ruler = createRuler(box[1]);
  return {
    goalCostsM: ceilingsM.map(
      (ceilingM, anchor) => (ceilingM + floorsM[anchor]) / 2
    ),
    // The path from an anchor may have to turn where it joins the walker's.
    minBoundsM: ceilingsM.map(
      (ceilingM, anchor) => (ceilingM - floorsM[anchor]) / 2 - TURN_COST_M
    ),
    box,
    lonDegreeM: ruler.distance([0, 0], [1, 0]),
    latDegreeM: ruler.distance([0, 0], [0, 1]),
  };
}

export function estimateCostM(
  { goalCostsM, minBoundsM }: GoalBounds,
  anchorCostsM: Float32Array,
  corner: number
): number {
  const anchorCount = goalCostsM.length;
  let estimateM = 0;
  for (let anchor = 0; anchor < anchorCount; anchor++) {
    const anchorCostM = anchorCostsM[corner * anchorCount + anchor];
    const boundM =
      minBoundsM[anchor] + Math.abs(anchorCostM - goalCostsM[anchor]);
    // The greater of the two, without a branch that the CPU would mispredict.
    estimateM = (estimateM + boundM + Math.abs(estimateM - boundM)) / 2;
  }
  return estimateM;
}

export function estimateDistanceM(
  { box, lonDegreeM, latDegreeM }: GoalBounds,
  lon: number,
  lat: number
): number {
  const eastM = Math.max(box[0] - lon, 0, lon - box[2]) * lonDegreeM;
  const northM = Math.max(box[1] - lat, 0, lat - box[3]) * latDegreeM;
  return Math.sqrt(eastM * eastM + northM * northM);
}
