// The order of search results, and what is listed once or twice.
import { describe, expect, test } from 'vitest';
import { drawNode, drawRectangle, drawWay, toXY } from '../../dev/mapDrawing';
import {
  drawStreet,
  searchMap,
  searchNames,
  setUpMap,
} from '../support/drawnMap';

const fixture = setUpMap([
  drawStreet('Mill Street', [0, 0], [500, 0]),
  drawStreet('Mill Street', [500, 0], [1000, 0]),
  drawStreet('Church Lane', [0, 0], [0, 200]),
  drawStreet('Church Lane', [5000, 0], [5000, 200]),
  drawStreet('Oakfield', [0, 300], [200, 300]),
  drawWay(
    { highway: 'motorway', name: 'Coast Motorway' },
    [0, -2000],
    [1000, -2000]
  ),
  drawNode({ amenity: 'school', name: 'Oakfield' }, [100, 320]),

  ...[900, 300, 600].map(x =>
    drawNode({ amenity: 'cafe', name: 'Beans' }, [x, 20])
  ),
  drawNode({ amenity: 'cafe', name: 'Beans Kiosk' }, [50, 20]),
  drawNode({ amenity: 'cafe', name: 'Beanstalk' }, [10, 20]),

  drawNode({ amenity: 'bank', name: 'North Branch' }, [0, 2400]),
  drawNode({ amenity: 'bank', name: 'East Branch' }, [2000, 0]),

  drawNode({ highway: 'bus_stop', name: 'Central Library' }, [380, -8]),
  drawNode({ amenity: 'library', name: 'Central Library' }, [410, -30]),
  drawRectangle(
    {
      amenity: 'library',
      building: 'yes',
      name: 'Central Library',
      'name:cy': 'Llyfrgell Ganolog',
    },
    [400, -120],
    [500, -20]
  ),
  drawNode({ amenity: 'pub', name: 'The Anchor' }, [710, -30]),
  drawRectangle({ building: 'yes', name: 'Anchor' }, [700, -40], [720, -20]),

  ...[3000, 4000, 6000, 7000].map(x =>
    drawNode({ shop: 'supermarket', name: 'Grocers' }, [x, 500])
  ),
  drawNode({ shop: 'convenience', name: 'Grocers Express' }, [200, 20]),

  drawNode({ amenity: 'cafe', name: 'Costa Coffee' }, [30, 10]),
  drawNode({ amenity: 'cafe', name: 'Costa' }, [9000, 10]),
  drawNode({ highway: 'bus_stop', name: 'Costa, SW-bound' }, [9000, 40]),

  ...Array.from({ length: 70 }, (_, index) =>
    drawNode({ amenity: 'fuel', name: 'Fuelco' }, [3000 + index * 100, 800])
  ),
  drawNode({ shop: 'convenience', name: 'Fuelco Local' }, [250, 20]),

  ...[12_000, 13_000, 14_000].map(x =>
    drawStreet('Via Verdi', [x, 0], [x, 200])
  ),
  drawStreet('Via Giuseppe Verdi', [-300, 0], [-300, 200]),

  ...['Marco', 'Marcel', 'Marcia', 'Marcus', 'Mark'].map((name, index) =>
    drawNode({ shop: 'hairdresser', name }, [index * 50, -400])
  ),

  drawNode({ shop: 'bakery', name: 'Loaves' }, [800, 8]),
  drawNode({ shop: 'bakery', name: 'Loaves' }, [800, -8]),

  drawNode({ railway: 'station', name: 'Eastwick' }, [900, 900]),
  drawNode({ amenity: 'police', name: 'Eastwick Police Station' }, [90, 90]),

  drawNode({ tourism: 'zoo', name: 'Distant Zoo' }, [0, 150_000]),
  drawNode({ amenity: 'cafe', name: 'Beans' }, [100, 150_000]),
]);

async function searchEastings(text, near) {
  const places = await searchMap(fixture, text, near);
  return places.map(place => Math.round(toXY(place)[0]));
}

async function searchKinds(text) {
  return (await searchMap(fixture, text)).map(place => place.kind);
}

describe('order', () => {
  test('the nearest of equal matches is first', async () => {
    const eastings = await searchEastings('beans', [1000, 0]);
    expect(eastings.slice(0, 3)).toEqual([900, 600, 300]);
  });

  test('distance is in metres, not degrees', async () => {
    expect(await searchNames(fixture, 'bank')).toEqual([
      'East Branch',
      'North Branch',
    ]);
  });

  test('a whole name precedes a whole word, which precedes a prefix', async () => {
    expect(await searchNames(fixture, 'beans')).toEqual([
      'Beans',
      'Beans',
      'Beans',
      'Beans Kiosk',
      'Beanstalk',
    ]);
  });

  test('a place precedes the bus stop named after it', async () => {
    expect(await searchKinds('central library')).toEqual([
      'Library',
      'Bus stop',
    ]);
  });

  test('a town and "station" is its railway station', async () => {
    expect(await searchKinds('eastwick station')).toEqual([
      'Railway station',
      'Police station',
    ]);
  });

  test.each(['grocers', 'gorcers'])(
    'a nearby branch follows only one distant whole-name match of %j',
    async text => {
      const names = await searchNames(fixture, text);
      expect(names.slice(0, 2)).toEqual(['Grocers', 'Grocers Express']);
    }
  );

  test.each(['cotsa', 'costas', "Costa's"])(
    'the typo in %j keeps a nearby place with a longer name',
    async text => {
      const names = await searchNames(fixture, text);
      expect(names.slice(0, 2)).toEqual(['Costa', 'Costa Coffee']);
    }
  );

  test('a nearby branch is listed when distant exact matches exceed the row limit', async () => {
    const names = await searchNames(fixture, 'fuelco');
    expect(names.slice(0, 2)).toEqual(['Fuelco', 'Fuelco Local']);
  });

  test.each(['via verdi', 'via verdi 12'])(
    'a nearby street with a longer name is second for %j',
    async text => {
      const names = await searchNames(fixture, text);
      expect(names.slice(0, 2)).toEqual(['Via Verdi', 'Via Giuseppe Verdi']);
    }
  );

  test('a corrected whole name is third behind many prefix matches', async () => {
    expect((await searchNames(fixture, 'marc')).indexOf('Mark')).toBe(2);
  });

  test('a place beyond walking range is found when nothing nearer matches', async () => {
    expect(await searchNames(fixture, 'distant zoo')).toEqual(['Distant Zoo']);
  });
});

describe('duplicates', () => {
  test('a place mapped as a node and an outline is listed once, with the names of both', async () => {
    expect(await searchKinds('llyfrgell ganolog')).toEqual(['Library']);
  });

  test('a business and its named building are listed once, as the business', async () => {
    expect(await searchKinds('anchor')).toEqual(['Pub']);
  });

  test('two branches that face each other across a road are both listed', async () => {
    expect(await searchKinds('loaves')).toEqual(['Bakery', 'Bakery']);
  });

  test('a school and a street of one name are both listed, each with its kind', async () => {
    expect(await searchKinds('oakfield')).toEqual(['Street', 'School']);
  });

  test('a street drawn as several ways is listed once', async () => {
    expect(await searchKinds('mill street')).toEqual(['Street']);
  });

  test('two separate streets of one name are both listed', async () => {
    expect(await searchEastings('church lane', [4000, 0])).toEqual([5000, 0]);
  });
});

test('a street is placed at its point nearest to the searcher', async () => {
  expect(await searchEastings('mill street', [820, 100])).toEqual([820]);
});

test('a motorway is not offered as a destination', async () => {
  expect(await searchNames(fixture, 'coast motorway')).toEqual([]);
});

test('a place without address tags gives the street that it is on', async () => {
  const [place] = await searchMap(fixture, 'grocers express');
  expect(place.address).toBe('Mill Street');
});
