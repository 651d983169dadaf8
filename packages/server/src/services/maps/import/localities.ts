// Names the neighbourhood and the town around a position.
import type { Point } from '@noonward/shared';
import type { OsmExtract } from '../osm/types';
import { listMapObjects, type MapObject } from './mapObjects';
import { ShapeIndex } from './shapeIndex';
import { cleanText } from './tagText';

const NEIGHBORHOOD_PATTERN = /^(suburb|village)$/;
const NEIGHBORHOOD_RADIUS_M = 1000;
const TOWN_PATTERN = /^(city|town)$/;
const TOWN_RADIUS_M = 8000;

export interface Locality {
  /** The most specific name, which tells two streets of one name apart. */
  spokenName: string | undefined;
  /** Every name that someone might add to a search. */
  searchNames: string[];
}

export type LocalityFinder = (position: Point) => Locality;

export function createLocalityFinder(extract: OsmExtract): LocalityFinder {
  const settlements = [
    ...listMapObjects(extract, tags => Boolean(tags.place && tags.name)),
  ];
  const indexSettlements = (pattern: RegExp): ShapeIndex<MapObject> =>
    new ShapeIndex(
      settlements.filter(({ tags }) => pattern.test(tags.place ?? ''))
    );
  const neighborhoodIndex = indexSettlements(NEIGHBORHOOD_PATTERN);
  const townIndex = indexSettlements(TOWN_PATTERN);

  return position => {
    const neighborhood = neighborhoodIndex.findNearest(
      position,
      NEIGHBORHOOD_RADIUS_M
    )?.tags;
    const town = townIndex.findNearest(position, TOWN_RADIUS_M)?.tags;
    const searchNames = [
      neighborhood?.name,
      town?.name,
      town?.['name:en'],
    ].filter(name => name !== undefined);
    return { spokenName: cleanText(searchNames.at(0)), searchNames };
  };
}
