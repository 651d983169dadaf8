// Describes places, addresses and streets as entries of the search index.
import type { Category, Point } from '@noonward/shared';
import type { Tags } from '../osm/types';
import { getCellScopes, GLOBAL_SCOPE } from '../search/tokens';
import { startsWithDigit } from '../search/words';
import type { Bounds } from '../geometry';
import { createPointShape, getShapeBounds, getShapeCenter } from '../shapes';
import { isGenericKind } from '../spokenKinds';
import { classifyPlace, type Classification } from './classifyPlace';
import type { Entrance } from './entranceNodes';
import { getHouseNumberScopes } from './houseNumbers';
import type { Locality, LocalityFinder } from './localities';
import type { MappedPlace } from './mappedPlace';
import {
  findAddressStreet,
  findFrontingStreet,
  isRoad,
  type Street,
  type StreetNetwork,
} from './streets';
import { cleanText, formatAddress } from './tagText';
import type { SearchTerms } from './tokenizer';

export interface SearchEntry {
  providerId: string;
  name: string;
  kind: string;
  category: Category | null;
  address: string;
  position: Point;
  bounds: Bounds;
  /** Set only for a street. */
  streetId: number | null;
  /** Where a route ends when there is no entrance: the street of the address. */
  addressStreetName: string | null;
  entrances: Entrance[];
  terms: SearchTerms;
}

export interface EntrySources {
  network: StreetNetwork;
  findLocality: LocalityFinder;
  entrancesByPlace: Map<MappedPlace, Entrance[]>;
  /** The mapped street that each address names. */
  streetsByAddress: Map<MappedPlace, Street | null>;
}

function getNameScopes(bounds: Bounds): string[] {
  return [GLOBAL_SCOPE, ...getCellScopes(bounds)];
}

function pluralizeKind(kind: string): string {
  return kind
    .replace(/([^aeiou])y$/, '$1ie')
    .replace(/(ch|sh|x)$/, '$1e')
    .replace(/s?$/, 's');
}

function listKindTerms({ kind, synonyms }: Classification): string[] {
  return isGenericKind(kind) ? [] : [kind, pluralizeKind(kind), ...synonyms];
}

/** A place is also found by a cash machine in it, by its cuisines and by its former names. */
function listLabels({
  classification,
  object: { tags },
}: MappedPlace): string[] {
  const cashMachine = tags.atm === 'yes' && classifyPlace({ amenity: 'atm' });
  return [
    ...listKindTerms(classification),
    ...(cashMachine ? listKindTerms(cashMachine) : []),
    ...(tags.cuisine?.split(';') ?? []),
    ...(tags.old_name?.split(';') ?? []),
  ];
}

/** A station is mapped as "Newport", but is asked for as "Newport station". */
function listNameTerms({
  names,
  classification,
  object,
}: MappedPlace): string[] {
  const { railway } = object.tags;
  if (railway !== 'station' && railway !== 'halt') return names;
  const kinds = [classification.kind, ...classification.synonyms];
  return names.flatMap(name => [name, ...kinds.map(kind => `${name} ${kind}`)]);
}

function listContext(tags: Tags, locality: Locality): string[] {
  const taggedTexts = [
    tags['addr:city'],
    tags['addr:suburb'],
    tags['addr:postcode'],
    tags.amenity === 'atm' ? tags.operator : undefined,
  ];
  return [
    ...taggedTexts.filter(text => text !== undefined),
    ...locality.searchNames,
  ];
}

function appendLocality(
  name: string,
  localityName: string | undefined
): string {
  return localityName && localityName !== name
    ? `${name}, ${localityName}`
    : name;
}

function createBaseEntry(
  place: MappedPlace,
  { entrancesByPlace }: EntrySources
): Omit<SearchEntry, 'address' | 'addressStreetName' | 'terms'> {
  const {
    object,
    names,
    classification: { kind, category, isListedUnnamed },
  } = place;
  return {
    providerId: object.id,
    name: names.at(0) ?? kind,
    kind,
    // Without a category, search finds the place but nearby lists omit it.
    category: names.length > 0 || isListedUnnamed ? category : null,
    position: object.position,
    bounds: getShapeBounds(createPointShape(object.position)),
    streetId: null,
    entrances: entrancesByPlace.get(place) ?? [],
  };
}

export function createPlaceEntry(
  place: MappedPlace,
  sources: EntrySources
): SearchEntry {
  const { object, address } = place;
  const entry = createBaseEntry(place, sources);
  const locality = sources.findLocality(object.position);
  const streetName =
    address?.street ??
    findFrontingStreet(sources.network, object.position)?.names[0];
  // A town or a neighbourhood is not on any one street.
  const inferredAddress = object.tags.place
    ? undefined
    : (streetName ?? locality.spokenName);
  const context = listContext(object.tags, locality);
  return {
    ...entry,
    address: address ? formatAddress(address) : (inferredAddress ?? ''),
    addressStreetName:
      findAddressStreet(sources.network, place)?.names[0] ?? null,
    terms: {
      scopes: getNameScopes(entry.bounds),
      names: listNameTerms(place),
      labels: listLabels(place),
      context: [address?.houseNumber, streetName, ...context].filter(
        text => text !== undefined
      ),
    },
  };
}

/** An address is indexed under its number alone, so houses never crowd a search for their street. */
export function createAddressEntry(
  place: MappedPlace,
  sources: EntrySources
): SearchEntry {
  const { tags, position } = place.object;
  const { houseNumber = '', street = '' } = place.address ?? {};
  const entry = createBaseEntry(place, sources);
  const locality = sources.findLocality(position);
  const mappedStreetNames = sources.streetsByAddress.get(place)?.names ?? [];
  const context = listContext(tags, locality);
  return {
    ...entry,
    providerId: `address/${entry.providerId}`,
    address: appendLocality(
      entry.name,
      cleanText(tags['addr:city']) ?? locality.spokenName
    ),
    addressStreetName: mappedStreetNames.at(0) ?? null,
    terms: {
      scopes: getHouseNumberScopes(houseNumber),
      names: [...new Set([street, ...mappedStreetNames])],
      labels: [],
      // The "Unit" of "Unit 5".
      context: startsWithDigit(houseNumber)
        ? context
        : [houseNumber, ...context],
    },
  };
}

function getStreetKind({ ways }: Street): string {
  if (ways.every(way => way.shape.isArea)) return 'Square';
  return ways.some(way => isRoad(way.tags)) ? 'Street' : 'Path';
}

/** A street is also found by the postcodes of its `addresses`. */
export function createStreetEntry(
  street: Street,
  addresses: MappedPlace[],
  { findLocality }: EntrySources
): SearchEntry {
  const { id, names, ways } = street;
  const shape = { lines: ways.flatMap(way => way.shape.lines), isArea: false };
  const position = getShapeCenter(shape);
  const bounds = getShapeBounds(shape);
  const locality = findLocality(position);
  const postcodes = new Set(
    addresses.flatMap(({ object }) => object.tags['addr:postcode'] ?? [])
  );
  return {
    providerId: `street/${ways[0].id}`,
    name: names[0],
    kind: getStreetKind(street),
    category: null,
    address: appendLocality(names[0], locality.spokenName),
    position,
    bounds,
    streetId: id,
    addressStreetName: null,
    entrances: [],
    terms: {
      scopes: getNameScopes(bounds),
      names,
      labels: [...postcodes].flatMap(postcode => [
        postcode,
        postcode.replaceAll(' ', ''),
      ]),
      context: locality.searchNames,
    },
  };
}
