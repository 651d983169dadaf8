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
