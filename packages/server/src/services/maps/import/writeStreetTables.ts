// Writes the tables behind My Location: ways, junctions and each street's addresses.
import { toPoint, type Point } from '@noonward/shared';
import type pg from 'pg';
import { copyRows, type CopyRow } from '../copyRows';
import { formatSqlBox, formatSqlPoint } from '../mercator';
import type { OsmExtract } from '../osm/types';
import type { NamedSidewalk } from '../routing';
import { getShapeBounds, type Shape } from '../shapes';
import { findJunctions } from './junctions';
import type { EntrySources } from './searchEntries';
import {
  findStreetByName,
  isAtStreetLevel,
  isRoad,
  type Street,
  type StreetNetwork,
} from './streets';

const MAX_SIDEWALK_OFFSET_M = 50;

type StreetSources = Pick<EntrySources, 'network' | 'streetsByAddress'>;

function createWayRow(
  street: Street | null,
  shape: Shape,
  isPath: boolean
): CopyRow {
  return [
    street?.id ?? null,
    street?.names[0] ?? null,
    isPath,
    formatSqlBox(getShapeBounds(shape)),
    JSON.stringify(shape),
  ];
}

function* listWayRows({ highways }: StreetNetwork): Generator<CopyRow> {
  for (const { street, shape, tags } of highways) {
    yield createWayRow(
      isAtStreetLevel(tags) ? street : null,
      shape,
      !isRoad(tags)
    );
  }
}

function* listSidewalkRows(
  network: StreetNetwork,
  sidewalks: NamedSidewalk[]
): Generator<CopyRow> {
  for (const { name, points } of sidewalks) {
    const street = findStreetByName(
      network,
      name,
      toPoint(points[0]),
      MAX_SIDEWALK_OFFSET_M
    );
    if (street)
      yield createWayRow(street, { lines: [points], isArea: false }, false);
  }
}

function createStreetPointRow(
  street: Street,
  name: string,
  position: Point
): CopyRow {
  return [
    street.id,
    name,
    position.lat,
    position.lon,
    formatSqlPoint(position),
  ];
}

function* listJunctionRows(
  { nodes }: OsmExtract,
  { highways }: StreetNetwork
): Generator<CopyRow> {
  for (const { street, crossStreet, position } of findJunctions(
    nodes,
    highways
  )) {
    yield createStreetPointRow(street, crossStreet.names[0], position);
  }
}

function* listAddressRows({
  streetsByAddress,
}: StreetSources): Generator<CopyRow> {
  for (const [{ names, object }, street] of streetsByAddress) {
    if (street) yield createStreetPointRow(street, names[0], object.position);
  }
}

export async function writeStreetTables(
  client: pg.ClientBase,
  schema: string,
  extract: OsmExtract,
  sources: StreetSources
): Promise<void> {
  await client.query(`
    create table ${schema}.ways (
      street_id integer,
      name text,
      is_path boolean not null,
      bounds box not null,
      shape json not null
    );
    create table ${schema}.junctions (
      street_id integer not null,
      name text not null,
      lat float8 not null,
      lon float8 not null,
      position point not null
    );
    create table ${schema}.street_addresses (like ${schema}.junctions)`);
  await copyRows(client, `${schema}.ways`, listWayRows(sources.network));
  await copyRows(
    client,
    `${schema}.junctions`,
    listJunctionRows(extract, sources.network)
  );
  await copyRows(
    client,
    `${schema}.street_addresses`,
    listAddressRows(sources)
  );
}

/** On the sidewalk of a wide road, a side street's centreline can be nearer than the road's own. */
export async function writeSidewalkRows(
  client: pg.ClientBase,
  schema: string,
  network: StreetNetwork,
  sidewalks: NamedSidewalk[]
): Promise<void> {
  await copyRows(
    client,
    `${schema}.ways`,
    listSidewalkRows(network, sidewalks)
  );
}

export async function indexStreetTables(
  client: pg.ClientBase,
  schema: string
): Promise<void> {
  await client.query(`
    create index on ${schema}.ways using gist (bounds);
    create index on ${schema}.ways (street_id);
    create index on ${schema}.junctions (street_id);
    create index on ${schema}.street_addresses (street_id);
    analyze ${schema}.ways (street_id), ${schema}.junctions (street_id), ${schema}.street_addresses (street_id)`);
}
