// A route's time, distance and step count, then its crossings, stairs and warnings.
import {
  abbreviateDistance,
  abbreviateDuration,
  describeCount,
  describeDistance,
  describeDuration,
  joinClauses,
  summarizeRoute,
  type Route,
} from '@noonward/shared';
import Footprints from 'lucide-react-native/icons/footprints';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AccessibleGroup } from '../../components/AccessibleGroup';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Banner, Notice } from '../../components/Notice';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { usePalette } from '../../hooks/usePalette';
import { useSettings } from '../../hooks/useSettings';
import { SPACING } from '../../theme/tokens';

interface RouteOverviewProps {
  route: Route;
}

function RouteTotals({
  route: { distanceM, steps },
}: RouteOverviewProps): ReactElement {
  const palette = usePalette();
  const isLargeText = useIsLargeText();
  const { units, walkSpeedMps } = useSettings();
  const durationS = distanceM / walkSpeedMps;
  const totals = [
    { figure: abbreviateDuration(durationS), caption: 'walking' },
    { figure: abbreviateDistance(distanceM, units), caption: 'distance' },
    { figure: String(steps.length), caption: 'route steps' },
  ];
  const label = joinClauses(
    `${describeDuration(durationS)} walking`,
    describeDistance(distanceM, units),
    describeCount(steps.length, 'route step')
  );
  return (
    <AccessibleGroup
      label={label}
      hasAutoFocus
      style={[styles.totals, isLargeText ? styles.stacked : styles.sideBySide]}
    >
      {totals.map(({ figure, caption }, index) => (
        <View
          key={caption}
          style={[
            styles.total,
            index > 0 && !isLargeText && styles.divided,
            { borderColor: palette.divider },
          ]}
        >
          <AppText variant="heading" isCentered>
            {figure}
          </AppText>
          <AppText variant="detail" color="secondaryText" isCentered>
            {caption}
          </AppText>
        </View>
      ))}
    </AccessibleGroup>
  );
}

export function RouteOverview({ route }: RouteOverviewProps): ReactElement {
  const { summary, warnings } = summarizeRoute(route);
  return (
    <>
      <Card>
        <RouteTotals route={route} />
      </Card>
      <Notice icon={Footprints} text={summary} />
      {warnings.map(warning => (
        <Banner key={warning} icon={TriangleAlert} text={warning} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  totals: { paddingVertical: SPACING.m },
  sideBySide: { flexDirection: 'row' },
  stacked: { gap: SPACING.m },
  total: { flexGrow: 1, flexShrink: 1 },
  divided: { borderLeftWidth: 1 },
});
