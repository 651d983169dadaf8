// Search by name and kind, as people type and dictate them.
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { drawNode } from '../../dev/mapDrawing';
import {
  drawStreet,
  searchMap,
  searchNames,
  setUpMap,
} from '../support/drawnMap';

const fixture = setUpMap([
  drawStreet('Mill Street', [0, 0], [1000, 0]),
  drawStreet('Park Rd', [0, 0], [0, 1000]),
  drawStreet('Friedrichstraße', [0, 0], [0, -1000]),
  drawStreet('5th Avenue', [0, 0], [-1000, 0]),
  drawNode({ place: 'town', name: 'Eastwick' }, [500, 500]),
  drawNode({ amenity: 'library', name: 'Central Library' }, [100, 20]),
  drawNode(
    {
      tourism: 'museum',
      name: 'Amgueddfa',
      'name:en': 'Harbour Collection',
      alt_name: 'Old Customs;Tollhouse',
      'name:etymology': 'Jane Doe',
    },
    [150, 20]
  ),
  drawNode({ amenity: 'pharmacy', name: 'Hughes', brand: 'Boots' }, [200, 20]),
  drawNode({ amenity: 'pharmacy', name: 'Patel' }, [20, 100]),
  drawNode({ highway: 'bus_stop' }, [250, 8]),
  drawNode({ amenity: 'cafe', name: 'Café Zoë' }, [300, 20]),
  drawNode(
    { amenity: 'place_of_worship', religion: 'christian', name: 'St. Mary’s' },
    [350, 20]
  ),
  drawNode({ shop: 'clothes', name: 'Marks & Spencer' }, [400, 20]),
  drawNode({ shop: 'convenience', name: 'Village Co-op' }, [450, 20]),
  drawNode({ shop: 'travel_agency', name: 'Go To Travel' }, [500, 20]),
  drawNode({ amenity: 'pub', name: 'The Crown' }, [550, 20]),
  drawNode({ amenity: 'restaurant', name: 'Smørrebrød' }, [600, 20]),
  drawNode({ amenity: 'bank', name: 'Сбербанк' }, [650, 20]),
  drawNode({ amenity: 'school', name: '渋谷区立中央図書館' }, [700, 20]),
  drawNode({ shop: 'kiosk', name: 'ローソン' }, [750, 20]),
  drawNode({ shop: 'books', name: 'مَكتبة النور' }, [800, 20]),
  drawNode({ shop: 'bakery', name: 'Φούρνος Αθηνάς' }, [850, 20]),
  drawNode({ amenity: 'marketplace', name: 'ตลาดนัดจตุจักร' }, [900, 20]),
  drawNode({ shop: 'tea', name: 'चाय घर' }, [950, 20]),
]);

async function expectFirstResult(text, expectedName) {
  const [name] = await searchNames(fixture, text);
  expect(name).toBe(expectedName);
}

describe('finds a place by', () => {
  test.each([
    ['its name', 'Central Library', 'Central Library'],
    ['its name in another language', 'harbour collection', 'Amgueddfa'],
    ['one of its alternative names', 'tollhouse', 'Amgueddfa'],
    ['its brand', 'boots', 'Hughes'],
    ['its kind', 'pharmacy', 'Patel'],
    ['its kind when it has no name', 'bus stop', 'Bus stop'],
    ['the plural of its kind', 'pharmacies', 'Patel'],
    ['a synonym of its kind', 'coffee shop', 'Café Zoë'],
    ['its name and kind', 'st marys church', 'St. Mary’s'],
    ['its kind and street', 'pharmacy on mill street', 'Hughes'],
    ['its name and town', 'central library eastwick', 'Central Library'],
    [
      'its name and an unknown locality after a comma',
      'Central Library, Wales, UK',
      'Central Library',
    ],
    ['its words in another order', 'library central', 'Central Library'],
  ])('%s', (_description, text, expectedName) =>
    expectFirstResult(text, expectedName)
  );
});

test.each([
  ['CENTRAL LIBRARY', 'Central Library'],
  ['cafe zoe', 'Café Zoë'],
  ['Cafe\u0301 Zoe\u0308', 'Café Zoë'],
  ['smorrebrod', 'Smørrebrød'],
  ["st mary's", 'St. Mary’s'],
  ['marks and spencer', 'Marks & Spencer'],
  ['coop', 'Village Co-op'],
  ['co op', 'Village Co-op'],
  ['crown', 'The Crown'],
  ['“central”\u00a0 library!', 'Central Library'],
  ['friedrich strasse', 'Friedrichstraße'],
])('ignores case, accents, punctuation and spacing in %j', expectFirstResult);

test.each([
  ['Take me to the central library.', 'Central Library'],
  ['I’d like to go to the central library please', 'Central Library'],
  ['how do I get to mill street', 'Mill Street'],
  ['Where is the nearest pharmacy?', 'Patel'],
  ['find a pharmacy near me', 'Patel'],
])('ignores the dictated padding in %j', expectFirstResult);

test('finds a name that looks like padding', () =>
  expectFirstResult('go to travel', 'Go To Travel'));

test.each([
  ['centr', 'Central Library'],
  ['central l', 'Central Library'],
  ['cent lib', 'Central Library'],
  ['pharm', 'Patel'],
])('accepts the prefix %j', expectFirstResult);

test.each([
  ['centrl library', 'Central Library'],
  ['central libraary', 'Central Library'],
  ['sentral library', 'Central Library'],
  ['central lbirary', 'Central Library'],
  ['centrel libary', 'Central Library'],
  ['mlil st', 'Mill Street'],
  ['Сбирбанк', 'Сбербанк'],
])('accepts one typo a word in %j', expectFirstResult);

test('rejects two typos in one word', async () => {
  expect(await searchNames(fixture, 'sentrel library')).toEqual([]);
});

test.each([
  ['mill st', 'Mill Street'],
  ['park road', 'Park Rd'],
  ['saint marys', 'St. Mary’s'],
  ['fifth ave', '5th Avenue'],
  ['Friedrichstr.', 'Friedrichstraße'],
])('treats abbreviations as equal in %j', expectFirstResult);

test.each([
  ['сбербанк', 'Сбербанк'],
  ['渋谷区立中央図書館', '渋谷区立中央図書館'],
  ['中央図書', '渋谷区立中央図書館'],
  ['ﾛｰｿﾝ', 'ローソン'],
  ['ろーそん', 'ローソン'],
  ['مكتبة', 'مَكتبة النور'],
  ['ΦΟΥΡΝΟΣ', 'Φούρνος Αθηνάς'],
  ['จตุจักร', 'ตลาดนัดจตุจักร'],
  ['चाय', 'चाय घर'],
])('searches in the script of %j', expectFirstResult);

test('does not treat other name: tags as names', async () => {
  expect(await searchNames(fixture, 'jane doe')).toEqual([]);
});

test('searches without a position', async () => {
  const places = await fixture.maps.geocodeText({ text: 'central library' });
  expect(places).toMatchObject([
    { name: 'Central Library', kind: 'Library', category: 'services' },
  ]);
});

test.each([
  'zzzzzz',
  '?!',
  "'; drop table places; --",
  "q':* | !'z",
  '\\',
  '%',
])('returns no places for %j', async text => {
  expect(await searchNames(fixture, text)).toEqual([]);
});

test('returns a list for any text', async () => {
  const fragment = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 4 }),
    fc.constantFrom(
      ' ',
      ', ',
      "'",
      '\\',
      ':*',
      '&',
      '12',
      '3-4',
      'a',
      'st',
      'the',
      'take me to ',
      'mill',
      'ﷺ',
      'ŉ'
    )
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(fragment, { maxLength: 40, size: 'max' }),
      async fragments => {
        expect(await searchMap(fixture, fragments.join(''))).toBeInstanceOf(
          Array
        );
      }
    ),
    { seed: 1, numRuns: 100 }
  );
});
