// Loads the lists of Around Me and Ahead of Me. A list is a snapshot: it keeps
// its order until it is loaded again.
import type { Category, Place, Point } from '@noonward/shared';
import type { MapsService } from '../services/maps';
import { filterPlacesAhead } from './placeSelection';

/** A category for Around Me, or 'ahead' for Ahead of Me. */
export type NearbyScope = Category | 'ahead';

export interface NearbyList {
  places: Place[];
  radiusM: number;
  /** The way that the walker faced, for Ahead of Me. */
  headingDeg: number | null;
}

interface NearbyQuery extends Point, Omit<NearbyList, 'places'> {
  scope: NearbyScope;
}

/** Resolves null, with no request, for Ahead of Me without a heading. */
export async function loadNearbyList(
  maps: Pick<MapsService, 'placesNear'>,
  { scope, lat, lon, radiusM, headingDeg }: NearbyQuery
): Promise<NearbyList | null> {
  const area = { lat, lon, radiusM };
  if (scope !== 'ahead') {
    const places = await maps.placesNear({ ...area, category: scope });
    return { places, radiusM, headingDeg: null };
  }
  if (headingDeg === null) return null;
  const places = filterPlacesAhead(
    await maps.placesNear(area),
    area,
    headingDeg
  );
  return { places, radiusM, headingDeg };
}
