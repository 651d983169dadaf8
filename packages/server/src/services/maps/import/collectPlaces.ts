// Collects an extract's places and addresses, each listed once.
import type { OsmExtract, Tags } from '../osm/types';
import { getCanonicalKey } from '../search/synonyms';
import {
  classifyPlace,
  isSearchableUnnamed,
  type Classification,
} from './classifyPlace';
import { getDuplicateRank, isSamePlace } from './duplicateRules';
import { listInterpolatedHouses } from './interpolation';
import { listMapObjects } from './mapObjects';
import type { MappedPlace } from './mappedPlace';
import { MAX_DUPLICATE_GAP_M, mergeDuplicates } from './mergeDuplicates';
import { mergeNestedPlaces } from './nestedPlaces';
import { findStreetByName, isHighway, type StreetNetwork } from './streets';
import { formatAddress, readAddress, readNames } from './tagText';

const ADDRESS_CLASSIFICATION: Classification = {
  kind: 'Address',
  category: null,
  synonyms: [],
  isListedUnnamed: false,
};

function isListedPlace(tags: Tags): boolean {
  const classification = classifyPlace(tags);
  if (!classification || (isHighway(tags) && !classification.category))
    return false;
  return isSearchableUnnamed(classification) || readNames(tags).length > 0;
}

function isListedAsStreet(
  network: StreetNetwork,
  { object, names }: MappedPlace
): boolean {
  return (
    object.tags.place === 'square' &&
    names.some(name =>
      findStreetByName(network, name, object.position, MAX_DUPLICATE_GAP_M)
    )
  );
}

export function collectPlaces(
  extract: OsmExtract,
  network: StreetNetwork
): MappedPlace[] {
  const places: MappedPlace[] = [];
  for (const object of listMapObjects(extract, isListedPlace)) {
    const classification = classifyPlace(object.tags);
    if (!classification) continue;
    const names = readNames(object.tags);
    const nameKey = getCanonicalKey(names.at(0) ?? classification.kind);
    places.push({
      object,
      duplicates: [],
      names,
      nameKey,
      classification,
      address: readAddress(object.tags),
    });
  }
  const rankedPlaces = places
    .filter(place => !isListedAsStreet(network, place))
    .sort(
      (first, second) => getDuplicateRank(first) - getDuplicateRank(second)
    );
  return mergeNestedPlaces(
    mergeDuplicates(rankedPlaces, (original, candidate, gapM) =>
      isSamePlace(network, original, candidate, gapM)
    )
  );
}

/** A house or its door represents an address better than a business that shares it. */
function getAddressRank({ object: { tags } }: MappedPlace): number {
  return tags.name && !tags.building ? 1 : 0;
}

export function collectAddresses(extract: OsmExtract): MappedPlace[] {
  const addresses: MappedPlace[] = [];
  const mappedHouses = listMapObjects(
    extract,
    tags => 'addr:housenumber' in tags
  );
  for (const object of [...mappedHouses, ...listInterpolatedHouses(extract)]) {
    const address = readAddress(object.tags);
    if (!address?.houseNumber) continue;
    const name = formatAddress(address);
    addresses.push({
      object,
      duplicates: [],
      names: [name],
      nameKey: getCanonicalKey(name),
      classification: ADDRESS_CLASSIFICATION,
      address,
    });
  }
  addresses.sort(
    (first, second) => getAddressRank(first) - getAddressRank(second)
  );
  return mergeDuplicates(
    addresses,
    (_original, _candidate, gapM) => gapM <= MAX_DUPLICATE_GAP_M
  );
}
