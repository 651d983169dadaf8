// Search text as dictation writes it: padding, spelled numbers, typos and a trailing locality.
import { describe, expect, test } from 'vitest';
import { drawNode, toXY } from '../../dev/mapDrawing';
import {
  drawAddress,
  drawStreet,
  searchMap,
  searchNames,
  setUpMap,
} from '../support/drawnMap';

const fixture = setUpMap([
  drawNode({ place: 'town', name: 'Milltown' }, [100, 100]),
  drawStreet('Mill Street', [0, 0], [1000, 0]),
  drawStreet('Hill Street', [0, 0], [0, 1000]),
  drawStreet('1st Street', [-100, 0], [-100, 200]),
  drawStreet('21st Street', [-200, 0], [-200, 200]),
  drawStreet('94th Avenue', [-300, 0], [-300, 200]),
  drawStreet('Twenty Acre Road', [-400, 0], [-400, 200]),
  drawStreet('Broadway', [-500, 0], [-500, 200]),
  ...['12', '14', '25', '100'].map((number, index) =>
    drawAddress(number, 'Mill Street', [100 + index * 50, 15])
  ),
  drawNode(
    {
      'addr:housenumber': '60',
      'addr:street': 'Mill Street',
      'addr:postcode': 'MT1 4AB',
    },
    [600, 15]
  ),
  drawAddress('12', 'Hill Street', [15, 50]),
  drawAddress('7', 'Broadway', [-490, 50]),
  drawAddress('37-12', '94th Avenue', [-290, 50]),
  drawNode({ amenity: 'library', name: 'Central Library' }, [100, -20]),
  drawNode({ amenity: 'pharmacy', name: 'Boots' }, [200, -20]),
  drawNode({ amenity: 'pharmacy', name: 'Patel' }, [20, 100]),
  drawNode({ amenity: 'pub', name: 'The Red Lion' }, [300, -20]),
  drawNode({ amenity: 'pub', name: 'Rose and Crown' }, [350, -20]),
  drawNode({ amenity: 'cafe', name: 'Red' }, [400, -20]),
  drawNode({ shop: 'furniture', name: 'Home Comforts' }, [450, -20]),
  drawNode({ amenity: 'bar', name: 'Take Me Home' }, [500, -20]),
  drawNode({ leisure: 'park', name: 'Kings County Plaza' }, [550, -20]),

  drawNode({ place: 'town', name: 'Farham' }, [15_000, 0]),
  drawStreet('Mill Street', [15_000, 0], [15_500, 0]),
]);

async function expectFirstResult(text, expectedName) {
  const [name] = await searchNames(fixture, text);
  expect(name).toBe(expectedName);
}

describe('padding', () => {
  test.each([
    'take me to, the library',
    'Take me to... the library',
    'Please. Take me to the library',
    'help me find the library',
    'to the library',
    'take me too the library',
    'walking directions to the library',
    'show me the way to the library',
    'find the way to the library',
    'would you take me to the library',
    'I wanna go to the library',
    "I'm going to the library",
    "I'm going to go to the library",
    'head to the library',
    'Library. Thank you.',
    'kindly escort me to the library',
    'take me to, the library, Wales',
  ])('%j finds the library', text =>
    expectFirstResult(text, 'Central Library')
  );

  test.each([
    "what's the nearest pharmacy",
    'where can I find a pharmacy',
    'I need to find my nearest pharmacy',
    'pharmacy close to me',
  ])('%j finds the nearest pharmacy', text => expectFirstResult(text, 'Patel'));

  test.each(['take me home', 'take me to Take Me Home'])(
    '%j finds the place whose name is padding',
    text => expectFirstResult(text, 'Take Me Home')
  );
});

describe('numbers', () => {
  test.each([
    ['Mill Street number 12', '12 Mill Street'],
    ['Mill Street no. 12', '12 Mill Street'],
    ['fourteen mill street', '14 Mill Street'],
    ['twenty-five mill street', '25 Mill Street'],
    ['one hundred mill street', '100 Mill Street'],
    ['a hundred mill street', '100 Mill Street'],
    ['twenty first street', '21st Street'],
    ['ninety fourth avenue', '94th Avenue'],
    ['thirty seven twelve ninety fourth avenue', '37-12 94th Avenue'],
    ['take me to twenty acre road', 'Twenty Acre Road'],
    ['١٢ mill street', '12 Mill Street'],
    ['Flat 2, 12 Mill Street', '12 Mill Street'],
    ['flat two fourteen mill street', '14 Mill Street'],
    ['12 Mill Street apartment 14', '12 Mill Street'],
    ['Flat 2, 12 Mill Street, Wales', '12 Mill Street'],
  ])('%j finds %s first', expectFirstResult);
});

describe('typos and prefixes', () => {
  test.each([
    ['Boots Mill Stret', 'Boots'],
    ['Boots on Mil Street', 'Boots'],
    ['Bots on Mil Stret', 'Boots'],
    ['pharmacy on mill str', 'Boots'],
    ['12 Mill Street Miltown', '12 Mill Street'],
    ['12 mlil stret', '12 Mill Street'],
    ['teh red lion', 'The Red Lion'],
    ['rose adn crown', 'Rose and Crown'],
    ['99 mlil stret', 'Mill Street'],
    ['99 mill str', 'Mill Street'],
    ['99 mill stret', 'Mill Street'],
  ])('%j finds %s first', expectFirstResult);
});

describe('a locality without commas', () => {
  test.each([
    ['99 Mill Street Milltown', 'Mill Street'],
    ['12 Mill Street New York', '12 Mill Street'],
    ['12 Mill St Milltown NY 11428', '12 Mill Street'],
    ['Mill Street 12 00100 Milltown Finland', '12 Mill Street'],
    ['fourteen mill stret New York', '14 Mill Street'],
    ['Mill Street New York', 'Mill Street'],
    ['Central Library Milltown Wales', 'Central Library'],
    ['Central Library ZZ1 2AB', 'Central Library'],
  ])('%j finds %s first', expectFirstResult);

  test.each([
    '12 Mill Street MT1 4AB',
    '12 Mill Street, MT1 4AB',
    '12 Mill Street MT1 4AB Wales',
  ])('%j finds a house that lacks the postcode of its street', text =>
    expectFirstResult(text, '12 Mill Street')
  );

  test('lists the street when a place on it is named after the locality', async () => {
    const names = await searchNames(fixture, 'Mill Street Kings County');
    expect(names.slice(0, 2)).toEqual(['Kings County Plaza', 'Mill Street']);
  });

  test.each(['12 Mill Street Farham', '12 Mill Street Farham Wales'])(
    '%j gives the street in that town, not the house in another',
    async text => {
      const places = await searchMap(fixture, text);
      expect(places.map(place => Math.round(toXY(place)[0]))).toEqual([15_000]);
    }
  );

  test.each([
    '7 Broadway Farham',
    'Central Library Farham',
    '7 Broadway Close',
    '12 Mill Grove',
    'Red Dragon',
    'Mill Street dentist',
    'Broadway and Ocean Avenue',
    'Sand Cafe',
  ])('%j returns no places', async text => {
    expect(await searchNames(fixture, text)).toEqual([]);
  });

  test('is ignored without a position too', async () => {
    const [place] = await fixture.maps.geocodeText({
      text: '12 Mill Street New York',
    });
    expect(place.name).toBe('12 Mill Street');
  });
});
