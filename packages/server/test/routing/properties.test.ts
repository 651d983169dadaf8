// Properties of routes between random points of a grid of streets.
import { setImmediate } from 'node:timers/promises';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { drawWay } from '../../dev/mapDrawing';
import { drawStreet } from '../support/drawnMap';
import { expectWellFormedRoute } from './invariants';
import { createDrawnRouter, listCrossingSteps } from './support';

const BLOCK_M = 100;
const RUN_OPTIONS = { seed: 3, numRuns: 150 };

function drawStreetGrid(blockCount) {
  const offsetsM = Array.from(
    { length: blockCount + 1 },
    (_, index) => index * BLOCK_M
  );
  return offsetsM.flatMap((offsetM, index) => [
    drawStreet(`Avenue ${index}`, ...offsetsM.map(y => [offsetM, y])),
    drawStreet(`Street ${index}`, ...offsetsM.map(x => [x, offsetM])),
  ]);
}

const findRoute = await createDrawnRouter([
  ...drawStreetGrid(30),
  drawWay({ highway: 'steps' }, [0, 0], [-100, 0]),
]);

/**
 * At least 2 m from every centreline, so that the point has a side, and far
 * from the grid's edge.
 */
const coordinate = fc
  .tuple(
    fc.integer({ min: 10, max: 19 }),
    fc.integer({ min: 2, max: BLOCK_M - 2 })
  )
  .map(([block, insideM]) => block * BLOCK_M + insideM);
const position = fc.tuple(coordinate, coordinate);

function checkRoutes(check) {
  return fc.assert(
    fc.asyncProperty(position, position, async (from, to) =>
      check(await findRoute(from, to), from, to)
    ),
    RUN_OPTIONS
  );
}

test('steps lie in order along the geometry', () =>
  checkRoutes(expectWellFormedRoute));

test('exactly the streets between the two blocks are crossed', () =>
  checkRoutes((route, from, to) => {
    const [avenueCount, streetCount] = [0, 1].map(axis =>
      Math.abs(
        Math.floor(from[axis] / BLOCK_M) - Math.floor(to[axis] / BLOCK_M)
      )
    );
    expect(listCrossingSteps(route)).toHaveLength(avenueCount + streetCount);
  }));

test('the first step states the side assumed', () =>
  checkRoutes(({ steps }) => {
    expect(steps[0].instruction).toMatch(
      /This assumes you are on the \w+ side/
    );
  }));

test('a long search lets other work run', async () => {
  // Looking for a way round the stairs searches the whole grid.
  const longRoute = findRoute([1505, 1505], [-100, 0], {
    avoidStairs: true,
  }).then(() => 'route');
  expect(await Promise.race([longRoute, setImmediate('other work')])).toBe(
    'other work'
  );
  await longRoute;
});
