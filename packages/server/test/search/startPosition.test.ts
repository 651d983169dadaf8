// Where the preview's walker starts on an imported map.
import { expect, test } from 'vitest';
import { drawNode, drawWay, toXY } from '../../dev/mapDrawing';
import { findStartPosition } from '../../dev/startPosition';
import {
  drawAddress,
  drawStreet,
  importDrawing,
  setUpMap,
} from '../support/drawnMap';

const fixture = setUpMap();

test('starts on the street by the most central place that has an address near, facing along it', async () => {
  await importDrawing(fixture.database, [
    drawStreet('Mill Street', [0, 5], [1000, 5]),
    ...[100, 300, 500, 700, 990].map(x =>
      drawNode({ shop: 'books', name: `Shop ${x}` }, [x, 20])
    ),
    drawAddress('1', 'Mill Street', [90, 20]),
    drawAddress('7', 'Mill Street', [710, 20]),
  ]);

  const start = await findStartPosition(fixture.database);

  expect([...toXY(start), start.headingDeg].map(Math.round)).toEqual([
    700, 5, 90,
  ]);
});

test('starts on a path when the map names nothing', async () => {
  await importDrawing(fixture.database, [
    drawWay({ highway: 'path' }, [0, 5], [100, 5]),
  ]);

  const [, northM] = toXY(await findStartPosition(fixture.database));

  expect(northM).toBeCloseTo(5, 1);
});
