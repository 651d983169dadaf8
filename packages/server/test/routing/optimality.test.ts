// The anchor costs make the search faster, and never change the cost that it finds.
import { toLonLat } from '@noonward/shared';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { drawWay, toMapPoint } from '../../dev/mapDrawing';
import { findEndpoints } from '../../src/services/maps/routing/search/endpoints';
import { findPath } from '../../src/services/maps/routing/search/findPath';
import {
  buildDrawnTileLoader,
  drawCrossingNode,
  FOOTWAY,
  MARKED,
  MILL_STREET,
  PARK_ROAD,
  SIGNALS,
  SOUND,
} from './support';

const SEED = 3;
const GRID_SIZE = 14;
const BLOCK_M = 100;
const JITTER_M = 35;

/** A crooked grid, so that turns are a large part of each route's cost. */
function drawRandomTown() {
  const jitter = fc.noBias(fc.integer({ min: -JITTER_M, max: JITTER_M }));
  const wayTags = fc.constantFrom(PARK_ROAD, MILL_STREET, FOOTWAY);
  const cell = fc.record({
    x: jitter,
    y: jitter,
    eastTags: wayTags,
    northTags: wayTags,
    crossingTags: fc.constantFrom(SOUND, SIGNALS, MARKED, {}),
  });
  const cells = fc.sample(cell, { seed: SEED, numRuns: GRID_SIZE ** 2 });
  const positions = cells.map(({ x, y }, index) => [
    (index % GRID_SIZE) * BLOCK_M + x,
    Math.floor(index / GRID_SIZE) * BLOCK_M + y,
  ]);
  return cells
    .slice(0, -GRID_SIZE)
    .flatMap((tags, index) =>
      index % GRID_SIZE === GRID_SIZE - 1
        ? []
        : [
            drawCrossingNode(tags.crossingTags, positions[index]),
            drawWay(tags.eastTags, positions[index], positions[index + 1]),
            drawWay(
              tags.northTags,
              positions[index],
              positions[index + GRID_SIZE]
            ),
          ]
    );
}

const loadTiles = await buildDrawnTileLoader(drawRandomTown());

async function loadTilesWithoutAnchors(keys) {
  const anchorCostsM = { base: new Float32Array(), detour: new Float32Array() };
  return (await loadTiles(keys)).map(tile => ({
    ...tile,
    corners: { ...tile.corners, anchorCostsM },
  }));
}

function createRouteEnd(kind, position) {
  return { kind, point: toLonLat(toMapPoint(position)), accuracyM: 0 };
}

test('a guided search finds the same cost as an unguided one', async () => {
  const coordinate = fc.noBias(fc.nat((GRID_SIZE - 2) * BLOCK_M));
  const position = fc.tuple(coordinate, coordinate);
  await fc.assert(
    fc.asyncProperty(position, position, async (from, to) => {
      const endpoints = await findEndpoints(
        loadTiles,
        createRouteEnd('origin', from),
        createRouteEnd('nearestPoint', to),
        []
      );

      const guided = await findPath(loadTiles, endpoints, false);
      const unguided = await findPath(
        loadTilesWithoutAnchors,
        endpoints,
        false
      );

      expect(guided.costM).toBeCloseTo(unguided.costM, 2);
    }),
    { seed: SEED, numRuns: 300 }
  );
});
