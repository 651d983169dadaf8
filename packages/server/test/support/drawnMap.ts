// Imports drawn streets through the real importer, into a temporary database.
import { afterAll, beforeAll } from 'vitest';
import {
  drawNode,
  drawWay,
  toMapPoint,
  toOsmXml,
  type MapFeature,
  type XY,
} from '../../dev/mapDrawing';
import { withTemporaryFile } from '../../dev/temporaryFiles';
import type { Database } from '../../src/services/db/connection';
import {
  createMapsService,
  importMap,
  type MapsService,
} from '../../src/services/maps';
import { createTestDatabase } from './testDatabase';

export function importDrawing(database: Database, features: MapFeature[]) {
  return withTemporaryFile('drawing.osm', toOsmXml(features), filePath =>
    importMap(database, filePath)
  );
}

export interface MapFixture {
  databaseUrl: string;
  database: Database;
  maps: MapsService;
}

/**
 * Gives the enclosing suite one database, holding `features` if they are given.
 * The fixture's fields are set once its `beforeAll` hook has run.
 */
export function setUpMap(features?: MapFeature[]): MapFixture {
  const fixture = {} as MapFixture;
  let dropDatabase: () => Promise<void>;
  beforeAll(async () => {
    const { url, database, drop } = await createTestDatabase();
    dropDatabase = drop;
    Object.assign(fixture, {
      databaseUrl: url,
      database,
      maps: createMapsService(database),
    });
    if (features) await importDrawing(database, features);
  });
  afterAll(() => dropDatabase());
  return fixture;
}

export function drawStreet(name: string, ...positions: XY[]): MapFeature {
  return drawWay({ highway: 'residential', name }, ...positions);
}

export function drawAddress(
  houseNumber: string,
  street: string,
  position: XY
): MapFeature {
  return drawNode(
    { 'addr:housenumber': houseNumber, 'addr:street': street },
    position
  );
}

export function searchMap(
  { maps }: MapFixture,
  text: string,
  near: XY = [0, 0]
) {
  return maps.geocodeText({ text, near: toMapPoint(near) });
}

export async function searchNames(
  fixture: MapFixture,
  text: string,
  near?: XY
) {
  return (await searchMap(fixture, text, near)).map(place => place.name);
}
