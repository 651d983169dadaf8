// Chooses the phone's map: Mapbox when it has a token and loads, otherwise SVG.
import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { useEffect, useState, type ReactElement } from 'react';
import type { Clock } from '../clock';
import type { RouteMapComponent, RouteMapProps } from '../routeMap';
import { MapboxRouteMap } from './MapboxRouteMap';

const LOAD_TIMEOUT_MS = 5000;

interface RouteMapDependencies {
  mapboxToken: string | null;
  clock: Clock;
  FallbackMap: RouteMapComponent;
}

async function configureMapbox(token: string): Promise<void> {
  await setAccessToken(token);
  // On Android this creates a hidden map, which crashes until the token is set.
  setTelemetryEnabled(false);
}

export function createPhoneRouteMap({
  mapboxToken,
  clock,
  FallbackMap,
}: RouteMapDependencies): RouteMapComponent {
  if (mapboxToken === null) return FallbackMap;
  // Deferred to the first mount, so that Mapbox never starts for Arrow-only users.
  let configuration: Promise<void> | null = null;

  return function PhoneRouteMap(props: RouteMapProps): ReactElement {
    const [isConfigured, setIsConfigured] = useState(false);
    const [isLoaded, setIsLoaded] = useState(false);
    const [hasFailed, setHasFailed] = useState(false);

    useEffect(() => {
      configuration ??= configureMapbox(mapboxToken);
      configuration.then(() => setIsConfigured(true), console.warn);
    }, []);

    useEffect(() => {
      if (isLoaded) return;
      return clock.startTimeout(() => setHasFailed(true), LOAD_TIMEOUT_MS);
    }, [isLoaded]);

    if (!isConfigured || hasFailed) return <FallbackMap {...props} />;
    return (
      <MapboxRouteMap
        {...props}
        onLoad={() => setIsLoaded(true)}
        onError={() => setHasFailed(true)}
      />
    );
  };
}
