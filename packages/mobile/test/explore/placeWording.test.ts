// When a spoken place includes its kind.
import { getDistinctKind } from '../../src/explore/placeWording';

test.each([
  ['Crumbs', 'Bakery', 'Bakery'],
  ['Barnaby', 'Bar', 'Bar'],
  ['Bus stop', 'Bus stop', null],
  ['Foto Cafe', 'Café', null],
  ['K-Supermarket', 'Supermarket', null],
])('"%s" of kind "%s" is followed by %s', (name, kind, expected) => {
  expect(getDistinctKind({ name, kind })).toBe(expected);
});
