// Guidance's back control and view toggle, with a banner while offline.
import type { Settings } from '@noonward/shared';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { Banner } from '../../../components/Notice';
import { Segments, type Segment } from '../../../components/Segments';
import { useAppStore } from '../../../hooks/useAppStore';
import { SPACING } from '../../../theme/tokens';

type GuidanceView = Settings['defaultView'];

interface ViewBarProps {
  view: GuidanceView;
  onViewChange: (view: GuidanceView) => void;
  onBack: () => void;
}

const VIEWS: Segment<GuidanceView>[] = [
  {
    value: 'arrow',
    label: 'Arrow',
    hint: 'Shows one large arrow and the next instruction',
  },
  {
    value: 'map',
    label: 'Simplified Map',
    hint: 'Shows only the route, your position and the destination',
  },
];

export function ViewBar({
  view,
  onViewChange,
  onBack,
}: ViewBarProps): ReactElement {
  const isOnline = useAppStore('system', state => state.isOnline);
  return (
    <View style={styles.bar}>
      <View style={styles.controls}>
        <IconButton
          icon={ChevronLeft}
          label="Back"
          hint="Shows the tabs. Guidance continues"
          onPress={onBack}
        />
        <View style={styles.segments}>
          <Segments segments={VIEWS} value={view} onChange={onViewChange} />
        </View>
      </View>
      {!isOnline && (
        <Banner
          icon={WifiOff}
          text="No connection. Rerouting is unavailable."
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: SPACING.m,
    paddingHorizontal: SPACING.l,
    paddingVertical: SPACING.s,
  },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: -SPACING.m,
  },
  segments: { flex: 1 },
});
