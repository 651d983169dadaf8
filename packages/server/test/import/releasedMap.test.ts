// A map that an earlier release imported is served without a new import.
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { beforeAll, expect, test } from 'vitest';
import { toMapPoint } from '../../dev/mapDrawing';
import { searchMap, searchNames, setUpMap } from '../support/drawnMap';

const fixture = setUpMap();

beforeAll(async () => {
  const dumpPath = path.join(import.meta.dirname, 'fixtures/map-0.1.0.sql');
  await fixture.database.pool.query(await readFile(dumpPath, 'utf8'));
});

test('search finds its places', async () => {
  expect(await searchNames(fixture, 'centrl library')).toEqual([
    'Central Library',
  ]);
});

test('My Location names its streets', async () => {
  expect(
    await fixture.maps.reverseGeocode(toMapPoint([296, 440]))
  ).toMatchObject({
    street: 'Mill Street',
    crossStreet: { name: 'Park Road' },
  });
});

test('routes use its tiles', async () => {
  const [library] = await searchMap(fixture, 'central library');

  const { steps } = await fixture.maps.findRoute({
    from: toMapPoint([295, 150]),
    to: library,
  });

  expect(steps.slice(1).map(step => step.instruction)).toEqual([
    'Cross Park Road at signals.',
    'Arrive at the nearest point to Central Library, on your left.',
  ]);
});
