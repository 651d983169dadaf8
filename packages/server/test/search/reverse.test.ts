// My Location. Each scene is drawn 2 km north of the previous one.
import { expect, test } from 'vitest';
import {
  drawArea,
  drawRectangle,
  drawWay,
  toMapPoint,
} from '../../dev/mapDrawing';
import { drawAddress, drawStreet, setUpMap } from '../support/drawnMap';

const fixture = setUpMap([
  drawStreet('Mill Street', [-100, 0], [0, 0], [900, 0]),
  drawStreet('Park Road', [0, -100], [0, 0], [0, 100]),
  drawAddress('1', 'Park Road', [18, 8]),
  drawAddress('4', 'Mill Street', [45, 12]),
  drawAddress('16', 'Mill St.', [150, 12]),
  drawWay({ highway: 'footway' }, [700, 0], [700, 300]),

  drawStreet('Bridge Street', [-200, 2000], [-30, 2000]),
  drawWay(
    {
      highway: 'residential',
      name: 'Bridge Street',
      bridge: 'yes',
      layer: '1',
    },
    [-30, 2000],
    [60, 2000]
  ),
  drawStreet('Lower Road', [0, 1900], [0, 2100]),
  drawStreet('West Lane', [-200, 1900], [-200, 2000], [-200, 2100]),

  drawStreet('Surface Street', [-100, 4010], [100, 4010]),
  drawWay(
    { highway: 'primary', name: 'Deep Tunnel', tunnel: 'yes' },
    [0, 3900],
    [0, 4100]
  ),

  drawWay(
    { highway: 'primary', name: 'Broad Avenue' },
    [-200, 6000],
    [0, 6000],
    [200, 6000]
  ),
  drawStreet('Side Street', [0, 6000], [0, 6016], [0, 6200]),
  drawWay({ highway: 'footway', footway: 'sidewalk' }, [5, 6016], [200, 6016]),

  drawStreet('Spoke Street', [-200, 8000], [-15, 8000]),
  drawArea(
    { highway: 'residential', junction: 'roundabout' },
    [-15, 8000],
    [0, 8015],
    [15, 8000],
    [0, 7985]
  ),
  drawStreet('North Road', [0, 8015], [0, 8200]),

  drawStreet('Old Street', [-200, 10_000], [0, 10_000]),
  drawStreet('New Street', [0, 10_000], [200, 10_000]),
  drawStreet('Far Lane', [-200, 10_000], [-200, 10_100]),

  drawRectangle(
    { highway: 'pedestrian', area: 'yes', name: 'Market Square' },
    [0, 12_000],
    [200, 12_200]
  ),

  drawWay({ highway: 'primary', ref: 'A48' }, [0, 14_000], [200, 14_000]),

  drawWay({ highway: 'path' }, [0, 16_000], [200, 16_000]),

  drawStreet('Stem Road', [-400, 18_000], [0, 18_000]),
  drawStreet('Left Road', [0, 18_000], [300, 18_100]),
  drawStreet('Right Road', [0, 18_000], [300, 17_900]),

  drawStreet(
    'Main Road',
    [-600, 20_000],
    [-20, 20_000],
    [20, 20_000],
    [600, 20_000]
  ),
  drawStreet('Fork Lane', [0, 20_025], [0, 20_300]),
  drawWay({ highway: 'primary_link' }, [-20, 20_000], [0, 20_025]),
  drawWay({ highway: 'primary_link' }, [20, 20_000], [8, 20_010], [0, 20_025]),

  drawWay(
    { highway: 'primary', name: 'Flyover', bridge: 'yes', layer: '1' },
    [-200, 22_000],
    [30, 22_000]
  ),
  drawStreet('Flyover', [30, 22_000], [200, 22_000]),
  drawStreet('Low Lane', [0, 21_800], [0, 22_030], [0, 22_200]),
  drawWay({ highway: 'primary_link' }, [30, 22_000], [0, 22_030]),

  drawStreet(
    'Through Road',
    [-200, 24_000],
    [0, 24_000],
    [30, 24_000],
    [200, 24_000]
  ),
  drawStreet('Corner Lane', [0, 24_000], [0, 24_030], [0, 24_200]),
  drawWay({ highway: 'primary_link' }, [30, 24_000], [0, 24_030]),

  drawStreet('Home Road', [0, 26_000], [0, 26_200]),
  drawStreet('End Street', [-100, 26_000], [0, 26_000], [100, 26_000]),
  drawWay(
    { highway: 'footway', footway: 'sidewalk', name: 'Home Road (east side)' },
    [7, 26_010],
    [7, 26_190]
  ),
  drawWay(
    { highway: 'footway', footway: 'sidewalk', name: 'Poets Walk' },
    [-12, 26_010],
    [-12, 26_190]
  ),

  drawStreet('Forge Street', [-300, 28_000], [0, 28_000], [300, 28_000]),
  drawWay({ highway: 'residential' }, [0, 28_000], [0, 28_300]),
  drawAddress('8', 'Forge Street', [20, 28_012]),
]);

function reverseAt(x, y) {
  return fixture.maps.reverseGeocode(toMapPoint([x, y]));
}

test('gives the address with its number first, the street and the cross street', async () => {
  expect(await reverseAt(50, 0)).toEqual({
    address: '4 Mill Street',
    street: 'Mill Street',
    crossStreet: {
      name: 'Park Road',
      distanceM: expect.closeTo(50, 0),
      bearingDeg: expect.closeTo(270, 0),
    },
  });
});

test('ignores a nearer corner house that is addressed to the other street', async () => {
  expect(await reverseAt(18, 4)).toMatchObject({ address: '4 Mill Street' });
});

test('accepts an address that abbreviates its street', async () => {
  expect((await reverseAt(150, 4)).address).toMatch(/^16 Mill St/);
});

test('gives the street alone when no address is near', async () => {
  expect(await reverseAt(300, 4)).toMatchObject({
    address: 'Mill Street',
    street: 'Mill Street',
  });
});

test('finds a cross street 490 m away', async () => {
  expect((await reverseAt(490, 0)).crossStreet.name).toBe('Park Road');
});

test('gives no cross street beyond 500 m', async () => {
  expect((await reverseAt(510, 0)).crossStreet).toBeNull();
});

test('the road under a bridge is not a cross street', async () => {
  expect(await reverseAt(20, 2002)).toMatchObject({
    street: 'Bridge Street',
    crossStreet: { name: 'West Lane' },
  });
});

test('a tunnel below the walker is not their street', async () => {
  expect((await reverseAt(0, 4002)).street).toBe('Surface Street');
});

test('a sidewalk belongs to its own road where a side street is nearer', async () => {
  expect((await reverseAt(10, 6016)).street).toBe('Broad Avenue');
});

test('streets that meet at a roundabout are cross streets', async () => {
  expect((await reverseAt(-100, 8000)).crossStreet.name).toBe('North Road');
});

test('a street that only continues under another name is not a cross street', async () => {
  expect((await reverseAt(-30, 10_000)).crossStreet.name).toBe('Far Lane');
});

test('a branch of a fork is a cross street', async () => {
  expect((await reverseAt(-20, 18_000)).crossStreet).toMatchObject({
    name: expect.stringMatching(/^(Left|Right) Road$/),
    distanceM: expect.closeTo(20, 0),
  });
});

test.each([
  [100, 20_000, 'Fork Lane'],
  [0, 20_100, 'Main Road'],
])(
  'at %i, %i short slip roads make %s a cross street',
  async (x, y, expectedName) => {
    expect((await reverseAt(x, y)).crossStreet.name).toBe(expectedName);
  }
);

test.each([
  [100, 22_000],
  [0, 22_100],
])(
  'at %i, %i a slip road does not join a bridge to the road under it',
  async (x, y) => {
    expect(await reverseAt(x, y)).toMatchObject({
      street: expect.any(String),
      crossStreet: null,
    });
  }
);

test('a slip road that cuts a corner does not move the junction', async () => {
  expect((await reverseAt(100, 24_000)).crossStreet.distanceM).toBeCloseTo(
    100,
    -1
  );
});

test('a sidewalk that is named after its road is part of that road', async () => {
  expect(await reverseAt(7, 26_100)).toMatchObject({
    street: 'Home Road',
    crossStreet: { name: 'End Street' },
  });
});

test('a sidewalk with a name of its own keeps it', async () => {
  expect((await reverseAt(-12, 26_100)).street).toBe('Poets Walk');
});

test('28 m along an unnamed side road, says near the street and not on it', async () => {
  expect(await reverseAt(0, 28_028)).toMatchObject({
    address: 'Near Forge Street',
    street: null,
  });
});

test('crossing an unnamed side road, stays on the street', async () => {
  expect((await reverseAt(0, 28_010)).address).toBe('8 Forge Street');
});

test('names the square that the walker is in the middle of', async () => {
  expect((await reverseAt(100, 12_100)).street).toBe('Market Square');
});

test('names an unnamed road by its number', async () => {
  expect((await reverseAt(100, 14_003)).street).toBe('A48');
});

test.each([40, 200])(
  'on a path %i m from a street, says near it and not on it',
  async y => {
    expect(await reverseAt(700, y)).toEqual({
      address: 'Near Mill Street',
      street: null,
      crossStreet: null,
    });
  }
);

test('on a remote path, says that no named street is nearby', async () => {
  expect(await reverseAt(100, 16_000)).toMatchObject({
    address: 'No named street is nearby',
    street: null,
  });
});

test.each([
  { lat: 48, lon: 2 },
  { lat: 90, lon: 180 },
  { lat: -90, lon: -180 },
])('refuses %j as outside the map', async point => {
  await expect(fixture.maps.reverseGeocode(point)).rejects.toMatchObject({
    status: 422,
    code: 'outside_map',
  });
});
