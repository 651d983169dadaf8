// The simplified map on a plain background: the route line, the walker's dot
// and the destination, north up.
import { toLonLat } from '@noonward/shared';
import Flag from 'lucide-react-native/icons/flag';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Polyline } from 'react-native-svg';
import type { RouteMapProps } from '../devices/routeMap';
import { PALETTES, RADII, ICON_SIZES } from '../theme/tokens';
import { createMapProjection, type Size } from './mapProjection';

const COLORS = PALETTES.guidance;
const ROUTE_WIDTH = 12;
const DOT_RADIUS = 15;
const MARKER_SIZE = 48;

export function SvgRouteMap({
  geometry,
  position,
  destination,
}: RouteMapProps): ReactElement {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const projectPoint = useMemo(
    () => createMapProjection(geometry, size),
    [geometry, size]
  );
  const routeLine = useMemo(
    () => (
      <Polyline
        testID="route-line"
        points={geometry.flatMap(projectPoint).join(' ')}
        fill="none"
        stroke={COLORS.route}
        strokeWidth={ROUTE_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    ),
    [geometry, projectPoint]
  );
  const [markerX, markerY] = projectPoint(toLonLat(destination));
  const dot = position && projectPoint(toLonLat(position));

  return (
    <View
      style={styles.map}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <Svg
        width={size.width}
        height={size.height}
        style={StyleSheet.absoluteFill}
      >
        {routeLine}
        {dot && (
          <G testID="position-dot">
            <Circle
              cx={dot[0]}
              cy={dot[1]}
              r={DOT_RADIUS * 2}
              fill={COLORS.action}
              opacity={0.25}
            />
            <Circle
              cx={dot[0]}
              cy={dot[1]}
              r={DOT_RADIUS}
              fill={COLORS.action}
              stroke={COLORS.text}
              strokeWidth={5}
            />
          </G>
        )}
      </Svg>
      <View
        testID="destination-marker"
        style={[styles.marker, { left: markerX, top: markerY }]}
      >
        <Flag color={COLORS.ground} size={ICON_SIZES.m} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden', backgroundColor: COLORS.ground },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    margin: -MARKER_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.m,
    backgroundColor: COLORS.text,
  },
});
