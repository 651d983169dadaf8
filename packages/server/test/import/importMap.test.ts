// What an import produces, and how it replaces the map under a running service.
import { placeSchema } from '@noonward/shared';
import { describe, expect, test } from 'vitest';
import {
  drawMultipolygon,
  drawNode,
  drawRectangle,
  toMapPoint,
  toXY,
} from '../../dev/mapDrawing';
import { withTemporaryFile } from '../../dev/temporaryFiles';
import { hasMap, importMap } from '../../src/services/maps';
import { createMapReader } from '../../src/services/maps/activeMap';
import { geocodeText } from '../../src/services/maps/search/geocode';
import {
  drawStreet,
  importDrawing,
  searchMap,
  searchNames,
  setUpMap,
} from '../support/drawnMap';
import { drawCafeMap, listMapSchemas } from './cafeMap';
import { VILLAGE_XML } from './village';

const STREET = drawStreet('Mill Street', [0, 0], [300, 0]);

const fixture = setUpMap();

function importXml(xml, onProgress) {
  return withTemporaryFile('map.osm', xml, filePath =>
    importMap(fixture.database, filePath, onProgress)
  );
}

function createSquareRing(min, max) {
  return [
    [min, min],
    [max, min],
    [max, max],
    [min, max],
    [min, min],
  ];
}

describe('before any import', () => {
  const emptyFixture = setUpMap();

  test('there is no map', async () => {
    expect(await hasMap(emptyFixture.database)).toBe(false);
  });

  test('a search is refused with 503', async () => {
    await expect(searchMap(emptyFixture, 'cafe')).rejects.toMatchObject({
      status: 503,
      code: 'no_map',
    });
  });
});

test('counts places and addresses from nodes, ways and multipolygons', async () => {
  const createTags = number => ({
    shop: 'books',
    name: `Shop ${number}`,
    'addr:housenumber': number,
    'addr:street': 'Mill Street',
  });

  const counts = await importDrawing(fixture.database, [
    STREET,
    drawNode(createTags('1'), [10, 10]),
    drawRectangle(createTags('2'), [30, 10], [50, 30]),
    drawMultipolygon(createTags('3'), [createSquareRing(60, 100)]),
  ]);

  expect(counts).toEqual({ streetCount: 1, addressCount: 3, placeCount: 3 });
});

test('positions a building with a courtyard on the building', async () => {
  const museum = drawMultipolygon(
    { tourism: 'museum', name: 'Cloister' },
    [createSquareRing(10, 110)],
    [createSquareRing(30, 90)]
  );
  await importDrawing(fixture.database, [STREET, museum]);

  const [x, y] = toXY((await searchMap(fixture, 'cloister'))[0]);

  expect(Math.hypot(x - 60, y - 60)).toBeCloseTo(30, 0);
});

test.each(['Joe\'s "Best", \\N; {Café} 100%', '😀', '\\.'])(
  'stores the name %j unchanged',
  async name => {
    await importDrawing(fixture.database, drawCafeMap(name));
    expect(await searchNames(fixture, 'coffee')).toEqual([name]);
  }
);

test('overlong tag values still give a valid place', async () => {
  const text = '図'.repeat(5000);
  const tags = {
    shop: text,
    name: text,
    'addr:street': text,
    'addr:housenumber': text,
    'addr:city': text,
  };
  await importDrawing(fixture.database, [STREET, drawNode(tags, [10, 10])]);

  const [place] = await fixture.maps.findNearbyPlaces({
    ...toMapPoint([0, 0]),
    radiusM: 100,
  });

  expect(placeSchema.safeParse(place).error).toBeUndefined();
});

test('reports progress that rises to 1', async () => {
  const fractions = [];
  await importXml(VILLAGE_XML, fraction => fractions.push(fraction));
  expect(fractions).toEqual(fractions.toSorted());
  expect(fractions.at(-1)).toBe(1);
});

test('a providerId survives an import that adds other objects', async () => {
  const searchIds = () =>
    Promise.all(
      ['village library', '12 mill street', 'mill street'].map(
        async text => (await searchMap(fixture, text))[0].providerId
      )
    );
  const newNode =
    '<node id="-1" lat="52.001" lon="-1"><tag k="amenity" v="atm"/></node>';
  await importXml(VILLAGE_XML);
  const originalIds = await searchIds();

  await importXml(VILLAGE_XML.replace('<node ', `${newNode}<node `));

  expect(await searchIds()).toEqual(originalIds);
});

test('a map in another format counts as no map', async () => {
  await importXml(VILLAGE_XML);
  await fixture.database.pool.query('update active_map set format_version = 0');
  expect(await hasMap(fixture.database)).toBe(false);
});

describe('replacing the map', () => {
  test('a running service uses the new map as soon as the import ends', async () => {
    await importDrawing(fixture.database, drawCafeMap('Old'));
    await searchNames(fixture, 'cafe');

    await importDrawing(fixture.database, drawCafeMap('New'));

    expect(await searchNames(fixture, 'cafe')).toEqual(['New']);
  });

  test('every request during the switch is answered from one of the maps', async () => {
    await importDrawing(fixture.database, drawCafeMap('Old'));
    const answers = new Set();
    let isImporting = true;
    async function requestUntilImported() {
      while (isImporting) {
        const places = await searchMap(fixture, 'cafe');
        await fixture.maps.reverseGeocode(places[0]);
        await fixture.maps.findRoute({
          from: toMapPoint([200, 3]),
          to: places[0],
        });
        answers.add(places.map(place => place.name).join());
      }
    }

    await Promise.all([
      requestUntilImported(),
      requestUntilImported(),
      importDrawing(fixture.database, drawCafeMap('New')).finally(
        () => (isImporting = false)
      ),
    ]);

    expect(['Old', 'New']).toEqual(expect.arrayContaining([...answers]));
  });

  test('a request whose map is dropped under it is rerun on the new map', async () => {
    await importDrawing(fixture.database, drawCafeMap('Old'));
    let replacement;

    const places = await createMapReader(fixture.database)(async map => {
      replacement ??= importDrawing(fixture.database, drawCafeMap('New'));
      await replacement;
      return geocodeText(map, { text: 'cafe' });
    });

    expect(places).toMatchObject([{ name: 'New' }]);
  });

  test('old and abandoned schemas are dropped', async () => {
    await importDrawing(fixture.database, drawCafeMap('Old'));
    await fixture.database.pool.query('create schema map_0123456789abcdef');

    await importDrawing(fixture.database, drawCafeMap('New'));

    expect(await listMapSchemas(fixture.database)).toHaveLength(1);
  });

  test('two imports at once both succeed and leave one whole map', async () => {
    await Promise.all(
      ['First', 'Second'].map(name =>
        importDrawing(fixture.database, drawCafeMap(name))
      )
    );

    expect(await searchNames(fixture, 'cafe')).toEqual([
      expect.stringMatching(/^(First|Second)$/),
    ]);
    expect(await listMapSchemas(fixture.database)).toHaveLength(1);
  });
});
