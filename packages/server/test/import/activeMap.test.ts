// How the name of the active map is cached between requests.
import { setTimeout } from 'node:timers/promises';
import { expect, test } from 'vitest';
import {
  ACTIVE_SCHEMA_TTL_MS,
  createMapReader,
} from '../../src/services/maps/activeMap';
import { setUpMap } from '../support/drawnMap';
import { drawCafeMap, listMapSchemas } from './cafeMap';

const fixture = setUpMap(drawCafeMap('Old'));

test('every request succeeds when a refresh outlasts the cached name', async () => {
  const slowPool = {
    query: async (...parameters) => {
      await setTimeout(ACTIVE_SCHEMA_TTL_MS / 2);
      return fixture.database.pool.query(...parameters);
    },
  };
  const readMap = createMapReader({ pool: slowPool });
  const startTimesMs = Array.from({ length: 80 }, (_, index) => index * 10);

  const schemas = await Promise.all(
    startTimesMs.map(async startMs => {
      await setTimeout(startMs);
      return readMap(async ({ schema }) => schema);
    })
  );

  expect([...new Set(schemas)]).toEqual(await listMapSchemas(fixture.database));
});
