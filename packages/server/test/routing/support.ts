// Plans routes on drawn streets. The drawing goes through the real reader, graph
// build and tile encoding; only the trip through PostgreSQL is left out.
import { toPoint, type LonLat, type Route } from '@noonward/shared';
import {
  drawNode,
  drawWay,
  toMapPoint,
  toOsmXml,
  toXY,
  type MapFeature,
  type XY,
} from '../../dev/mapDrawing';
import { connectWays } from '../../dev/sampleTown/drawing';
import { withTemporaryFile } from '../../dev/temporaryFiles';
import { readExtract } from '../../src/services/maps/osm/readExtract';
import type { Tags } from '../../src/services/maps/osm/types';
import { addAnchorCosts } from '../../src/services/maps/routing/build/anchors';
import {
  buildEdgeLines,
  buildGraph,
} from '../../src/services/maps/routing/build/graph';
import { packTiles } from '../../src/services/maps/routing/build/packTiles';
import { planRoute } from '../../src/services/maps/routing/planRoute';
import {
  decodeTile,
  encodeTile,
} from '../../src/services/maps/routing/tiles/format';

export const PARK_ROAD = { highway: 'primary', name: 'Park Road' };
export const MILL_STREET = { highway: 'residential', name: 'Mill Street' };
export const FOOTWAY = { highway: 'footway' };
export const SIDEWALK = { highway: 'footway', footway: 'sidewalk' };

export const SIGNALS = { crossing: 'traffic_signals' };
export const SOUND = { ...SIGNALS, 'traffic_signals:sound': 'yes' };
export const MARKED = { crossing: 'marked' };
export const UNMARKED = { crossing: 'unmarked' };

export function drawPath(...positions: XY[]) {
  return drawWay(FOOTWAY, ...positions);
}

export function drawCrossingNode(tags: Tags, position: XY) {
  return drawNode({ highway: 'crossing', ...tags }, position);
}

/** Park Road along the x axis, with a mapped sidewalk 8 m to each side. */
export function drawParkRoadWithSidewalks() {
  return [
    drawWay(PARK_ROAD, [-500, 0], [500, 0]),
    drawWay(SIDEWALK, [-500, 8], [500, 8]),
    drawWay(SIDEWALK, [-500, -8], [500, -8]),
  ];
}

export async function buildTileLoader(filePath: string) {
  const edgeLines = buildEdgeLines(await readExtract(filePath));
  const packedTiles = new Map(packTiles(buildGraph(edgeLines)));
  addAnchorCosts(packedTiles);
  const tiles = [...packedTiles].map(([key, data]) =>
    decodeTile(key, encodeTile(data))
  );
  return async (keys: number[]) =>
    tiles.filter(({ key }) => keys.includes(key));
}

export function buildDrawnTileLoader(features: MapFeature[]) {
  return withTemporaryFile(
    'drawing.osm',
    toOsmXml(connectWays(features)),
    buildTileLoader
  );
}

/** Returns a function that routes between two positions of the drawing. */
export async function createDrawnRouter(features: MapFeature[]) {
  const loadTiles = await buildDrawnTileLoader(features);
  return (from: XY, to: XY, { accuracyM, place = null, ...preferences } = {}) =>
    planRoute(
      loadTiles,
      {
        from: { ...toMapPoint(from), accuracyM },
        to: toMapPoint(to),
        ...preferences,
      },
      place
    );
}

export async function findDrawnRoute(
  features: MapFeature[],
  from: XY,
  to: XY,
  options = {}
) {
  const findRoute = await createDrawnRouter(features);
  return findRoute(from, to, options);
}

/** Rounds to whole metres. Adding 0 turns -0 into 0. */
export function toRoundedXY(position: LonLat) {
  return toXY(toPoint(position)).map(metres => Math.round(metres) + 0);
}

export function listPositions({ geometry }: Route) {
  return geometry.map(toRoundedXY);
}

export function listManeuverTypes({ steps }: Route) {
  return steps.map(step => step.maneuverType);
}

/** Omits the departure and the arrival. */
export function listMiddleInstructions({ steps }: Route) {
  return steps.slice(1, -1).map(step => step.instruction);
}

export function listCrossingSteps({ steps }: Route) {
  return steps.filter(step => step.crossing);
}

/** Walks north along x = 0, over whatever `features` puts in the way. */
export function walkNorthOver(...features: MapFeature[]) {
  return findDrawnRoute(
    [drawPath([0, -60], [0, 0], [0, 60]), ...features],
    [0, -60],
    [0, 60]
  );
}

export function drawLineAt(tags: Tags, y: number) {
  return drawWay(tags, [-200, y], [0, y], [200, y]);
}
