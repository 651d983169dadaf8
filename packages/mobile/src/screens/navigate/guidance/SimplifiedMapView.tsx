// The Simplified Map view: the route, the walker and the destination, above a
// panel with the next instruction.
import { capitalizeFirst } from '@noonward/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AccessibleGroup } from '../../../components/AccessibleGroup';
import { AppText } from '../../../components/AppText';
import type { RouteMapComponent } from '../../../devices/routeMap';
import { useAppStore } from '../../../hooks/useAppStore';
import { usePalette } from '../../../hooks/usePalette';
import { RADII, SPACING } from '../../../theme/tokens';
import type { InstructionDisplay } from './guidanceDisplay';
import { TripSummary } from './TripSummary';
import { useInstructionDisplay } from './useInstructionDisplay';

export interface SimplifiedMapViewProps {
  RouteMap: RouteMapComponent;
}

function getPanelText({
  symbol,
  distance,
  instruction,
}: InstructionDisplay): string {
  if (distance === null) return instruction;
  const isOffRoute = symbol === 'routeDirection' || symbol === 'offRoute';
  return isOffRoute
    ? `${instruction} by ${distance}`
    : `In ${distance}, ${instruction}`;
}

function LiveMap({ RouteMap }: SimplifiedMapViewProps): ReactElement | null {
  const mapProps = useAppStore(
    'guidance',
    ({ session }) =>
      session && {
        geometry: session.route.geometry,
        destination: session.route.destination,
        position: session.position,
      }
  );
  return mapProps && <RouteMap {...mapProps} />;
}

function InstructionPanel(): ReactElement | null {
  const palette = usePalette();
  const display = useInstructionDisplay();
  return (
    display && (
      <View style={[styles.panel, { backgroundColor: palette.card }]}>
        <AccessibleGroup label={capitalizeFirst(display.instruction)}>
          <AppText variant="heading">{getPanelText(display)}</AppText>
        </AccessibleGroup>
        <TripSummary />
      </View>
    )
  );
}

export function SimplifiedMapView({
  RouteMap,
}: SimplifiedMapViewProps): ReactElement {
  return (
    <>
      <View
        accessible
        accessibilityRole="image"
        accessibilityLabel="Map of the route, your position and the destination"
        style={styles.map}
      >
        <LiveMap RouteMap={RouteMap} />
      </View>
      <InstructionPanel />
    </>
  );
}

const styles = StyleSheet.create({
  map: { flexGrow: 1, minHeight: 240 },
  panel: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.l,
    paddingTop: SPACING.xl,
    borderTopLeftRadius: RADII.xl,
    borderTopRightRadius: RADII.xl,
  },
});
