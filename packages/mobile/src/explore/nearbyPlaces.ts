// Loads the lists of Around Me and Ahead of Me. A list is a snapshot: it keeps
// its order until it is loaded again.
import type { Category, Place } from '@noonward/shared';
import type { Fix } from '../devices/sensors';
import { isPoorFix } from '../position/fixQuality';
import type { MapsService } from '../services/maps';
import { filterPlacesAhead } from './placeSelection';

/** A category for Around Me, or 'ahead' for Ahead of Me. */
export type NearbyScope = Category | 'ahead';

export interface NearbyList {
  places: Place[];
  radiusM: number;
  /** The way that the walker faced, for Ahead of Me. */
  headingDeg: number | null;
  isLocationUncertain: boolean;
}

interface NearbyQuery {
  scope: NearbyScope;
  fix: Fix;
  radiusM: number;
  headingDeg: number | null;
}

/** Resolves null, with no request, for Ahead of Me without a heading. */
export async function loadNearbyList(
  maps: Pick<MapsService, 'placesNear'>,
  { scope, fix, radiusM, headingDeg }: NearbyQuery
): Promise<NearbyList | null> {
  const area = { lat: fix.lat, lon: fix.lon, radiusM };
  const isLocationUncertain = isPoorFix(fix);
  if (scope !== 'ahead') {
    const places = await maps.placesNear({ ...area, category: scope });
    return { places, radiusM, headingDeg: null, isLocationUncertain };
  }
  if (headingDeg === null) return null;
  const places = filterPlacesAhead(
    await maps.placesNear(area),
    fix,
    headingDeg
  );
  return { places, radiusM, headingDeg, isLocationUncertain };
}
