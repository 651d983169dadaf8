// Tells whether a rerouted walker was on a bridge, which a fix cannot show.
import { toLonLat, type RouteRequest } from '@noonward/shared';
import { getAxisAngle } from '../../geometry';
import type { TileLoader } from '../tiles/cache';
import { getEdgeBearingDeg, ON_WAY_M, projectOntoEdges } from './projections';

const MAX_WAY_ANGLE_DEG = 20;

export async function wasOnBridge(
  loadTiles: TileLoader,
  previous: NonNullable<RouteRequest['previous']>
): Promise<boolean> {
  const followedWay = (
    await projectOntoEdges(loadTiles, toLonLat(previous), ON_WAY_M)
  ).find(
    projection =>
      getAxisAngle(getEdgeBearingDeg(projection), previous.bearingDeg) <=
      MAX_WAY_ANGLE_DEG
  );
  return followedWay?.edge.way.level === 'bridge';
}
