// Which mapped objects become one search result, and the tags that find them.
import { describe, expect, test } from 'vitest';
import { drawNode, drawRectangle, toMapPoint } from '../../dev/mapDrawing';
import {
  drawAddress,
  drawStreet,
  searchMap,
  searchNames,
  setUpMap,
} from '../support/drawnMap';

function drawNestedPlaces(nodeTags, outlineTags, x) {
  return [
    drawNode(nodeTags, [x, -30]),
    drawRectangle(outlineTags, [x - 10, -40], [x + 10, -20]),
  ];
}

function drawNamesakes(name, nodeTags, outlineTags, x) {
  return drawNestedPlaces({ ...nodeTags, name }, { ...outlineTags, name }, x);
}

const fixture = setUpMap([
  drawStreet('Mill Street', [0, 0], [1000, 0]),
  drawRectangle(
    { amenity: 'school', name: 'Oak School' },
    [200, 20],
    [400, 200]
  ),
  drawNode({ amenity: 'school', name: 'Oak School' }, [300, 120]),
  drawRectangle(
    { building: 'school', name: 'Oak School' },
    [220, 40],
    [260, 60]
  ),
  ...drawNamesakes('Boots', { amenity: 'pharmacy' }, { shop: 'chemist' }, 100),
  ...drawNamesakes(
    'Elm Practice',
    { amenity: 'doctors' },
    { amenity: 'clinic' },
    200
  ),
  ...drawNamesakes(
    'Old Castle',
    { tourism: 'museum' },
    { tourism: 'attraction' },
    300
  ),
  ...drawNamesakes(
    'St Anne',
    { amenity: 'place_of_worship' },
    { amenity: 'place_of_worship', religion: 'christian' },
    400
  ),
  ...drawNamesakes(
    'Asda',
    { amenity: 'dentist' },
    { shop: 'supermarket' },
    500
  ),
  ...drawNestedPlaces(
    { amenity: 'pharmacy' },
    { amenity: 'pharmacy', name: 'Well' },
    600
  ),
  ...drawNestedPlaces(
    { shop: 'supermarket', name: 'Tesco Express', brand: 'Tesco' },
    { shop: 'supermarket', name: 'Tesco', brand: 'Tesco' },
    700
  ),
  ...drawNestedPlaces(
    { amenity: 'restaurant', name: 'Luigi', cuisine: 'pizza;italian' },
    { amenity: 'restaurant' },
    800
  ),
  drawNode({ amenity: 'restaurant', name: 'Akiko' }, [805, -30]),

  drawNode({ shop: 'bakery' }, [0, 2000]),
  drawNode({ amenity: 'hospital' }, [20, 2000]),
  drawNode({ amenity: 'cafe' }, [40, 2000]),
  drawNode({ amenity: 'pub', access: 'private' }, [60, 2000]),
  drawNode({ amenity: 'toilets' }, [80, 2000]),

  drawNode({ amenity: 'bank', name: 'Barclays', atm: 'yes' }, [500, 20]),
  drawNode({ amenity: 'atm', operator: 'HSBC' }, [600, 20]),
  drawNode(
    {
      amenity: 'library',
      name: 'Central Library',
      old_name: 'Carnegie Hall',
      'addr:housenumber': '30',
      'addr:street': 'Mill Street',
    },
    [700, 20]
  ),
  drawAddress('٤٥', 'Mill Street', [800, 20]),
]);

describe('one place inside another', () => {
  test.each([
    ['Oak School', 'School'],
    ['Boots', 'Pharmacy'],
    ['Elm Practice', 'Doctor'],
    ['Old Castle', 'Museum'],
    ['St Anne', 'Church'],
    ['Tesco', 'Supermarket'],
  ])('%s is listed once, as a %s', async (text, kind) => {
    expect(await searchMap(fixture, text)).toMatchObject([{ kind }]);
  });

  test('an unnamed node is the named outline of its kind', async () => {
    expect(await searchNames(fixture, 'pharmacy')).toEqual(['Boots', 'Well']);
  });

  test('the merged place is found by either kind', async () => {
    expect(await searchNames(fixture, 'clinic')).toEqual(['Elm Practice']);
  });

  test('unrelated kinds of one name stay two', async () => {
    expect(await searchNames(fixture, 'asda')).toEqual(['Asda', 'Asda']);
  });

  test('two businesses in one unnamed outline stay two', async () => {
    expect(await searchNames(fixture, 'restaurant')).toEqual([
      'Luigi',
      'Akiko',
    ]);
  });
});

describe('an unnamed business', () => {
  test.each(['Bakery', 'Hospital', 'Café'])(
    'is found by its kind, %s',
    async kind => {
      expect(await searchNames(fixture, kind)).toEqual([kind]);
    }
  );

  test('is omitted when it is private', async () => {
    expect(await searchMap(fixture, 'pub')).not.toContainEqual(
      expect.objectContaining({ kind: 'Pub' })
    );
  });

  test('is not listed as nearby', async () => {
    const places = await fixture.maps.findNearbyPlaces({
      ...toMapPoint([0, 2000]),
      radiusM: 300,
    });
    expect(places.map(place => place.name)).toEqual(['Toilets']);
  });
});

test.each([
  ['a cash machine inside it', 'atm', 'Barclays'],
  ['the operator of a cash machine', 'hsbc atm', 'Cash machine'],
  ['one of its cuisines', 'italian', 'Luigi'],
  ['its cuisine and kind', 'pizza restaurant', 'Luigi'],
  ['its former name', 'carnegie hall', 'Central Library'],
  ['its name and address', 'Central Library 30 Mill Street', 'Central Library'],
  [
    'ASCII digits for those of another script',
    '45 mill street',
    '٤٥ Mill Street',
  ],
])('finds a place by %s', async (_description, text, expectedName) => {
  const [name] = await searchNames(fixture, text);
  expect(name).toBe(expectedName);
});

test('a nearer cash machine precedes a bank that has one', async () => {
  expect(await searchNames(fixture, 'atm', [620, 0])).toEqual([
    'Cash machine',
    'Barclays',
  ]);
});
