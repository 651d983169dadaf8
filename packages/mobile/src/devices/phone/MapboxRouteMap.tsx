// The simplified map on Mapbox: the route line, the walker's dot and the destination.
import { toLonLat, type LonLat } from '@noonward/shared';
import {
  Camera,
  CircleLayer,
  LineLayer,
  MapView,
  ShapeSource,
  type CameraBounds,
} from '@rnmapbox/maps';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PALETTES, SPACING } from '../../theme/tokens';
import type { RouteMapProps } from '../routeMap';

const COLORS = PALETTES.guidance;

// A style without sources needs no tiles, so it works offline and its requests
// reveal no position.
const MAP_STYLE_JSON = JSON.stringify({
  version: 8,
  sources: {},
  layers: [
    {
      id: 'ground',
      type: 'background',
      paint: { 'background-color': COLORS.ground },
    },
  ],
});
const CAMERA_PADDING = {
  paddingTop: SPACING.xxl,
  paddingRight: SPACING.xxl,
  // Clears the Mapbox logo and attribution.
  paddingBottom: 2 * SPACING.xxl,
  paddingLeft: SPACING.xxl,
};
const ROUTE_STYLE = {
  lineColor: COLORS.route,
  lineWidth: 12,
  lineCap: 'round',
  lineJoin: 'round',
} as const;
// A ring, so that it differs from the dot by shape as well as colour.
const DESTINATION_STYLE = {
  circleRadius: 8,
  circleColor: COLORS.ground,
  circleStrokeColor: COLORS.text,
  circleStrokeWidth: 16,
};
const POSITION_STYLE = {
  circleRadius: 13,
  circleColor: COLORS.action,
  circleStrokeColor: COLORS.text,
  circleStrokeWidth: 5,
};

interface MapboxRouteMapProps extends RouteMapProps {
  onLoad: () => void;
  onError: () => void;
}

function computeBounds(geometry: LonLat[]): CameraBounds {
  const lons = geometry.map(([lon]) => lon);
  const lats = geometry.map(([, lat]) => lat);
  return {
    sw: [Math.min(...lons), Math.min(...lats)],
    ne: [Math.max(...lons), Math.max(...lats)],
  };
}

export function MapboxRouteMap({
  geometry,
  position,
  destination,
  onLoad,
  onError,
}: MapboxRouteMapProps): ReactElement {
  const bounds = useMemo(() => computeBounds(geometry), [geometry]);
  const routeShape = useMemo(
    () => ({ type: 'LineString' as const, coordinates: geometry }),
    [geometry]
  );
  return (
    <MapView
      style={styles.map}
      styleJSON={MAP_STYLE_JSON}
      pitchEnabled={false}
      rotateEnabled={false}
      scaleBarEnabled={false}
      onDidFinishLoadingStyle={onLoad}
      onMapLoadingError={onError}
    >
      <Camera bounds={bounds} padding={CAMERA_PADDING} animationMode="none" />
      <ShapeSource id="route" shape={routeShape}>
        <LineLayer id="route-line" style={ROUTE_STYLE} />
      </ShapeSource>
      <ShapeSource
        id="destination"
        shape={{ type: 'Point', coordinates: toLonLat(destination) }}
      >
        <CircleLayer id="destination-marker" style={DESTINATION_STYLE} />
      </ShapeSource>
      {position && (
        <ShapeSource
          id="position"
          shape={{ type: 'Point', coordinates: toLonLat(position) }}
        >
          <CircleLayer id="position-dot" style={POSITION_STYLE} />
        </ShapeSource>
      )}
    </MapView>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
