// Requests a list of nearby places from where the walker now stands.
import { useCallback } from 'react';
import { isEntitlementRefusal } from '../../explore/access';
import {
  loadNearbyList,
  type NearbyList,
  type NearbyScope,
} from '../../explore/nearbyPlaces';
import { useRequest, type RequestResult } from '../../hooks/useRequest';
import { useRuntime } from '../../hooks/useRuntime';
import { useSettings } from '../../hooks/useSettings';
import { locateWalker } from '../../position/locateWalker';

/** A null `scope` makes no request. */
export function useNearbyList(
  scope: NearbyScope | null
): RequestResult<NearbyList | null> {
  const runtime = useRuntime();
  const radiusM = useSettings().exploreRadiusM;
  return useRequest(
    useCallback(async () => {
      if (scope === null) return null;
      const fix = await locateWalker(runtime);
      const headingDeg =
        runtime.stores.position.getState().heading?.trueDeg ?? null;
      try {
        return await loadNearbyList(runtime.maps, {
          fix,
          scope,
          radiusM,
          headingDeg,
        });
      } catch (error) {
        // The new profile makes the screen show the expiry date.
        if (isEntitlementRefusal(error)) await runtime.account.refreshProfile();
        throw error;
      }
    }, [radiusM, runtime, scope])
  );
}
