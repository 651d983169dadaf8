// Finds the edges near a point, and the nearest point on each.
import {
  createRuler,
  measureBearingDeg,
  type LonLat,
  type Side,
} from '@noonward/shared';
import { getBounds, getRelativeSide } from '../../geometry';
import type { TileLoader } from '../tiles/cache';
import { findEdges, type Edge } from '../tiles/edges';
import { roundPoint } from '../tiles/format';
import { listTileKeys } from '../tiles/grid';

/** Nearer than this, a point is on the way and has no side. */
export const ON_WAY_M = 1;

export interface EdgePosition {
  segmentIndex: number;
  point: LonLat;
}

export interface EdgeProjection extends EdgePosition {
  edge: Edge;
  distanceM: number;
}

export function getEdgeBearingDeg({
  edge: { points },
  segmentIndex,
}: EdgeProjection): number {
  return measureBearingDeg(points[segmentIndex], points[segmentIndex + 1]);
}

export function getSideOfEdge(
  projection: EdgeProjection,
  target: LonLat
): Side {
  return getRelativeSide(
    getEdgeBearingDeg(projection),
    measureBearingDeg(projection.point, target)
  );
}

/** Returns every edge and obstacle within `radiusM` of `target`, nearest first. */
export async function projectOntoEdges(
  loadTiles: TileLoader,
  target: LonLat,
  radiusM: number
): Promise<EdgeProjection[]> {
  const bounds = getBounds([target], radiusM);
  const ruler = createRuler(target[1]);
  const projections: EdgeProjection[] = [];
  for (const edge of findEdges(await loadTiles(listTileKeys(bounds)), bounds)) {
    const { point, index, dist } = ruler.pointOnLine(edge.points, target);
    if (dist <= radiusM) {
      projections.push({
        edge,
        segmentIndex: index,
        point: roundPoint(point),
        distanceM: dist,
      });
    }
  }
  return projections.sort(
    (first, second) => first.distanceM - second.distanceM
  );
}
