// Holds the places of the area ahead of the walker, and fetches the next area
// well before its edge, so that a short loss of connection goes unnoticed.
import {
  getDistanceM,
  movePoint,
  type Place,
  type Point,
} from '@noonward/shared';
import type { Clock } from '../devices/clock';
import type { Fix } from '../devices/sensors';
import { getMovingCourseDeg } from '../position/fixQuality';
import type { MapsService } from '../services/maps';
import { PASSING_RADIUS_M } from './placeSelection';

const AREA_RADIUS_M = 350;
const AREA_LEAD_M = 120;
// 100 s of walking remain in the old area when the next one is requested.
const PREFETCH_MARGIN_M = 150;
const RETRY_INTERVAL_MS = 15_000;

interface AreaCache {
  getPlaces: () => Place[];
  /** Starts a request if the fix is near the area's edge. */
  updateArea: (fix: Fix) => void;
}

interface AreaCacheDependencies {
  clock: Clock;
  maps: Pick<MapsService, 'placesNear'>;
  onLoad: () => void;
  /** `isExhausted`: the cached area no longer covers the walker. */
  onError: (error: unknown, isExhausted: boolean) => void;
}

export function createAreaCache({
  clock,
  maps,
  onLoad,
  onError,
}: AreaCacheDependencies): AreaCache {
  let area: { center: Point; places: Place[] } | null = null;
  let nextRequestMs = 0;

  function getEdgeDistanceM(point: Point): number {
    return area ? AREA_RADIUS_M - getDistanceM(area.center, point) : 0;
  }

  async function fetchArea(fix: Fix): Promise<void> {
    const courseDeg = getMovingCourseDeg(fix);
    const { lat, lon } =
      courseDeg === null ? fix : movePoint(fix, AREA_LEAD_M, courseDeg);
    nextRequestMs = Infinity;
    try {
      const places = await maps.placesNear({
        lat,
        lon,
        radiusM: AREA_RADIUS_M,
      });
      area = { center: { lat, lon }, places };
      nextRequestMs = 0;
      onLoad();
    } catch (error) {
      nextRequestMs = clock.getTimeMs() + RETRY_INTERVAL_MS;
      onError(error, getEdgeDistanceM(fix) < PASSING_RADIUS_M);
    }
  }

  return {
    getPlaces: () => area?.places ?? [],
    updateArea: fix => {
      if (
        getEdgeDistanceM(fix) < PREFETCH_MARGIN_M &&
        clock.getTimeMs() >= nextRequestMs
      )
        void fetchArea(fix);
    },
  };
}
