// Derives streets, addresses and places from an extract, and writes their tables.
import { setImmediate } from 'node:timers/promises';
import type pg from 'pg';
import { groupByKey } from '../multimap';
import type { ProgressListener } from '../osm/readExtract';
import type { OsmExtract } from '../osm/types';
import type { NamedSidewalk } from '../routing';
import { collectAddresses, collectPlaces } from './collectPlaces';
import { listBuildingsWithEntrances } from './entranceNodes';
import { findEntrances } from './entrances';
import { createLocalityFinder } from './localities';
import type { MappedPlace } from './mappedPlace';
import {
  createAddressEntry,
  createPlaceEntry,
  createStreetEntry,
  type EntrySources,
  type SearchEntry,
} from './searchEntries';
import { buildStreetNetwork, findAddressStreet, isMotorway } from './streets';
import { writePlaceTables } from './writePlaceTables';
import {
  indexStreetTables,
  writeSidewalkRows,
  writeStreetTables,
} from './writeStreetTables';

const CLUSTER_CELL_SIZE_DEG = 0.005;

export interface MapCounts {
  streetCount: number;
  addressCount: number;
  placeCount: number;
}

/** Puts neighbours on the same table pages, so a nearby query reads few of them. */
function clusterByPosition(places: MappedPlace[]): MappedPlace[] {
  const cells = groupByKey(places, ({ object: { position } }) =>
    [position.lat, position.lon]
      .map(degrees => Math.floor(degrees / CLUSTER_CELL_SIZE_DEG))
      .join()
  );
  return [...cells.values()].flat();
}

function* listEntries(
  places: MappedPlace[],
  addresses: MappedPlace[],
  sources: EntrySources
): Generator<SearchEntry> {
  for (const place of clusterByPosition(places))
    yield createPlaceEntry(place, sources);
  for (const address of addresses) yield createAddressEntry(address, sources);
  const addressesByStreet = groupByKey(addresses, address =>
    sources.streetsByAddress.get(address)
  );
  for (const street of sources.network.streets) {
    if (street.ways.some(way => !isMotorway(way.tags)))
      yield createStreetEntry(
        street,
        addressesByStreet.get(street) ?? [],
        sources
      );
  }
}

export async function writeSearchTables(
  client: pg.ClientBase,
  schema: string,
  extract: OsmExtract,
  readSidewalks: () => Promise<NamedSidewalk[]>,
  onProgress: ProgressListener
): Promise<MapCounts> {
  const network = buildStreetNetwork(extract);
  const addresses = collectAddresses(extract);
  const streetsByAddress = new Map(
    addresses.map(address => [address, findAddressStreet(network, address)])
  );
  await writeStreetTables(client, schema, extract, {
    network,
    streetsByAddress,
  });
  onProgress(1 / 3);
  // PostgreSQL builds the indexes while this thread collects the places.
  const [, places] = await Promise.all([
    indexStreetTables(client, schema),
    setImmediate().then(() => collectPlaces(extract, network)),
  ]);
  const buildings = listBuildingsWithEntrances(extract);
  const sources: EntrySources = {
    network,
    findLocality: createLocalityFinder(extract),
    entrancesByPlace: new Map([
      ...findEntrances(extract.nodes, buildings, places),
      ...findEntrances(extract.nodes, buildings, addresses),
    ]),
    streetsByAddress,
  };
  onProgress(2 / 3);
  await writePlaceTables(
    client,
    schema,
    listEntries(places, addresses, sources)
  );
  await writeSidewalkRows(client, schema, network, await readSidewalks());
  onProgress(1);
  return {
    streetCount: network.streets.length,
    addressCount: addresses.length,
    placeCount: places.length,
  };
}
