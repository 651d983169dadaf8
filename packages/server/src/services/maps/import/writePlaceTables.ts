// Writes the tables behind search and nearby places.
import type pg from 'pg';
import { copyRows, type CopyRow } from '../copyRows';
import { formatSqlBox } from '../mercator';
import { getDeletionVariants } from '../search/spelling';
import type { SearchEntry } from './searchEntries';
import { Tokenizer } from './tokenizer';

function* listPlaceRows(
  entries: Iterable<SearchEntry>,
  tokenizer: Tokenizer
): Generator<CopyRow> {
  for (const entry of entries) {
    yield [
      entry.providerId,
      entry.name,
      entry.kind,
      entry.category,
      entry.address,
      entry.position.lat,
      entry.position.lon,
      formatSqlBox(entry.bounds),
      entry.streetId,
      entry.addressStreetName,
      JSON.stringify(entry.entrances),
      tokenizer.formatTsvector(entry.terms),
    ];
  }
}

function* listWordRows({ useCountsByWord }: Tokenizer): Generator<CopyRow> {
  for (const [word, useCount] of useCountsByWord) {
    yield [word, useCount, `{"${getDeletionVariants(word).join('","')}"}`];
  }
}

export async function writePlaceTables(
  client: pg.ClientBase,
  schema: string,
  entries: Iterable<SearchEntry>
): Promise<void> {
  await client.query(`
    create table ${schema}.places (
      provider_id text collate "C" not null,
      name text not null,
      kind text not null,
      category text,
      address text not null,
      lat float8 not null,
      lon float8 not null,
      bounds box not null,
      street_id integer,
      address_street_name text,
      entrances json not null,
      tokens tsvector not null
    );
    create table ${schema}.words (
      word text not null,
      use_count integer not null,
      deletion_variants text[] collate "C" not null
    )`);
  const tokenizer = new Tokenizer();
  await copyRows(client, `${schema}.places`, listPlaceRows(entries, tokenizer));
  await copyRows(client, `${schema}.words`, listWordRows(tokenizer));
  await client.query(`
    alter table ${schema}.places add primary key (provider_id);
    create index on ${schema}.places using gin (tokens);
    create index on ${schema}.places using gist (center(bounds)) where category is not null;
    create index on ${schema}.words using gin (deletion_variants);
    analyze ${schema}.places (category), ${schema}.words (word)`);
}
