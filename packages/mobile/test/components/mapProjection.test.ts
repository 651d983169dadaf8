// Fitting a route into the simplified map.
import { toLonLat } from '@noonward/shared';
import { createMapProjection } from '../../src/components/mapProjection';
import { createFixedRoute, getPointFromStart } from '../support/fixedMaps';

const { geometry } = createFixedRoute();
const projectPoint = createMapProjection(geometry, { width: 312, height: 500 });

test('centres the route, north up, with one scale on both axes', () => {
  expect(geometry.map(point => projectPoint(point).map(Math.round))).toEqual([
    [56, 300],
    [56, 200],
    [156, 200],
    [256, 200],
  ]);
});

test('holds a walker who is far off route at the edge of the view', () => {
  expect(projectPoint(toLonLat(getPointFromStart(-2000, 2000)))).toEqual([
    20, 20,
  ]);
});

test('a route of no length lies at the centre', () => {
  const [start] = geometry;
  expect(
    createMapProjection([start, start], { width: 300, height: 500 })(start)
  ).toEqual([150, 250]);
});
