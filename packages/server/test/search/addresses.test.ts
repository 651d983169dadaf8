// Search by address.
import { expect, test } from 'vitest';
import { drawNode, drawWay, toXY } from '../../dev/mapDrawing';
import {
  drawAddress,
  drawStreet,
  searchMap,
  searchNames,
  setUpMap,
} from '../support/drawnMap';

const fixture = setUpMap([
  drawWay(
    { highway: 'residential', name: 'Mill Street', 'name:cy': 'Stryd y Felin' },
    [0, 0],
    [1000, 0]
  ),
  drawStreet('Hill Street', [0, 0], [0, 1000]),
  drawStreet('31st Avenue', [0, 0], [0, -1000]),
  drawNode({ place: 'town', name: 'Eastwick' }, [500, 500]),
  drawAddress('1-3', 'Mill Street', [20, 15]),
  drawAddress('12A', 'Mill Street', [100, 15]),
  drawAddress('12', 'Mill Street', [120, 15]),
  drawNode(
    {
      shop: 'books',
      name: 'Chapters',
      'addr:housenumber': '12',
      'addr:street': 'Mill Street',
    },
    [125, 20]
  ),
  drawAddress('20-24', 'Mill Street', [200, 15]),
  drawAddress('30;32', 'Mill Street', [300, 15]),
  drawAddress('40, 3rd floor', 'Mill Street', [400, 15]),
  drawAddress('Unit 7', 'Mill Street', [500, 15]),
  drawNode(
    {
      'addr:housenumber': '60',
      'addr:street': 'Mill Street',
      'addr:postcode': 'EW1 4AB',
    },
    [600, 15]
  ),
  drawAddress('120', 'Mill Street', [900, 15]),
  drawAddress('12', 'Hill Street', [15, 50]),
  drawAddress('99', 'Hill Street', [15, 90]),
  drawAddress('242', 'Hill Street', [15, 400]),
  drawAddress('202', 'Hill Street', [15, 200]),
  drawWay({ 'addr:interpolation': 'even' }, [15, 400], [15, 200]),
  drawAddress('37-12', '31st Avenue', [15, -100]),
  drawAddress('12-37', '31st Avenue', [15, -50]),
]);

test.each([
  ['12 Mill Street', '12 Mill Street'],
  ['Mill Street 12', '12 Mill Street'],
  ['12, mill st.', '12 Mill Street'],
  ['take me to number twelve mill street', '12 Mill Street'],
  ['12 mill street eastwick', '12 Mill Street'],
  ['Mill Street, 12, Eastwick, ZZ1 2AB', '12 Mill Street'],
  ['12 mill stret', '12 Mill Street'],
  ['12 stryd y felin', '12 Mill Street'],
  ['12a mill street', '12A Mill Street'],
  ['mill street 12 A', '12A Mill Street'],
  ['120b mill street', '120 Mill Street'],
  ['22 mill street', '20-24 Mill Street'],
  ['22 mill stret', '20-24 Mill Street'],
  ['22 mill stre', '20-24 Mill Street'],
  ['32 mill street', '30, 32 Mill Street'],
  ['40 mill street', '40 Mill Street'],
  ['unit 7 mill street', 'Unit 7 Mill Street'],
  ['60 mill street ew1 4ab', '60 Mill Street'],
  ['ew14ab', 'Mill Street'],
  ['37-12 31st Avenue', '37-12 31st Avenue'],
  ['37 12 31 ave', '37-12 31st Avenue'],
  ['3712 31st Avenue', '37-12 31st Avenue'],
  ['31st Avenue 37-12', '37-12 31st Avenue'],
])('%j finds %s first', async (text, expectedName) => {
  const [name] = await searchNames(fixture, text);
  expect(name).toBe(expectedName);
});

test('an address result has its kind and its town', async () => {
  const [place] = await searchMap(fixture, '12 mill street');
  expect(place).toMatchObject({
    kind: 'Address',
    category: null,
    address: '12 Mill Street, Eastwick',
  });
});

test('an interpolated number lies in proportion between its ends', async () => {
  const [place] = await searchMap(fixture, '212 hill street');
  expect(toXY(place).map(Math.round)).toEqual([15, 250]);
});

test('an even interpolation has no odd number', async () => {
  expect(await searchNames(fixture, '213 hill street')).toEqual([
    'Hill Street',
  ]);
});

test('a house number is never matched as a prefix', async () => {
  expect(await searchNames(fixture, 'mill street 12')).not.toContain(
    '120 Mill Street'
  );
});

test('13 does not match the range 1-3', async () => {
  expect(await searchNames(fixture, '13 mill street')).toEqual(['Mill Street']);
});

test('an unmapped number gives its street before that number on a similar street', async () => {
  expect(await searchNames(fixture, '99 mill street')).toEqual([
    'Mill Street',
    '99 Hill Street',
  ]);
});

test('an address that a house and a shop share is listed once', async () => {
  const names = await searchNames(fixture, '12 mill street');
  expect(names.filter(name => name === '12 Mill Street')).toHaveLength(1);
});

test('a search for a street does not list its houses', async () => {
  expect(await searchNames(fixture, 'mill street')).toEqual(['Mill Street']);
});
