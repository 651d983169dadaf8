// The walk in progress. Leaving this screen does not end the walk; only Stop does.
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Square from 'lucide-react-native/icons/square';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useState, type ReactElement } from 'react';
import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { IconButton } from '../../../components/IconButton';
import { Banner } from '../../../components/Notice';
import { Segments } from '../../../components/Segments';
import { FocusScopeContext } from '../../../context/FocusScopeContext';
import { PaletteContext } from '../../../context/PaletteContext';
import { useAppStore } from '../../../hooks/useAppStore';
import { useFocusScope } from '../../../hooks/useFocusScope';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useRuntime } from '../../../hooks/useRuntime';
import { useScreenNavigation } from '../../../hooks/useScreenNavigation';
import { useSettings } from '../../../hooks/useSettings';
import { PALETTES, SPACING } from '../../../theme/tokens';
import { ArrowView } from './ArrowView';
import {
  SimplifiedMapView,
  type SimplifiedMapViewProps,
} from './SimplifiedMapView';

const VIEWS = [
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
] as const;

function WalkButtons(): ReactElement {
  const { guidance } = useRuntime();
  const isLarge = !useIsLargeText();
  // Focus starts on Repeat: on the instruction it would double the first spoken cue.
  return (
    <ButtonRow>
      <Button
        icon={RotateCcw}
        label="Repeat"
        hint="Speaks the current instruction"
        isLarge={isLarge}
        hasAutoFocus
        onPress={guidance.repeatInstruction}
      />
      <Button
        variant="danger"
        icon={Square}
        label="Stop"
        hint="Ends guidance"
        isLarge={isLarge}
        onPress={guidance.stopGuidance}
      />
    </ButtonRow>
  );
}

function OfflineBanner(): ReactElement | null {
  const isOnline = useAppStore('system', state => state.isOnline);
  if (isOnline) return null;
  return (
    <View style={styles.banner}>
      <Banner icon={WifiOff} text="No connection. Rerouting is unavailable." />
    </View>
  );
}

function useLeaveAnnouncement(): void {
  const { speech, stores } = useRuntime();
  const navigation = useScreenNavigation();
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (stores.guidance.getState().session)
          void speech.enqueueSpeech({
            text: 'Guidance continues.',
            priority: 'requested',
          });
      }),
    [navigation, speech, stores]
  );
}

export function GuidanceScreen({
  RouteMap,
}: SimplifiedMapViewProps): ReactElement {
  const navigation = useScreenNavigation();
  const insets = useSafeAreaInsets();
  const focusScope = useFocusScope();
  // With large text the banner goes last, or it would push the instruction off screen.
  const isLargeText = useIsLargeText();
  const [view, setView] = useState(useSettings().defaultView);
  useLeaveAnnouncement();

  return (
    <PaletteContext value={PALETTES.guidance}>
      <FocusScopeContext value={focusScope}>
        <StatusBar barStyle="light-content" />
        <View
          collapsable={false}
          onAccessibilityEscape={() => navigation.goBack()}
          style={[
            styles.screen,
            {
              paddingTop: Math.max(insets.top, SPACING.l),
              paddingLeft: insets.left,
              paddingRight: insets.right,
            },
          ]}
        >
          <ScrollView contentContainerStyle={styles.content}>
            <View style={styles.viewBar}>
              <IconButton
                icon={ChevronLeft}
                label="Back"
                hint="Shows the tabs. Guidance continues"
                onPress={() => navigation.goBack()}
              />
              <View style={styles.segments}>
                <Segments segments={VIEWS} value={view} onChange={setView} />
              </View>
            </View>
            {!isLargeText && <OfflineBanner />}
            {view === 'arrow' ? (
              <ArrowView />
            ) : (
              <SimplifiedMapView RouteMap={RouteMap} />
            )}
            {isLargeText && <OfflineBanner />}
          </ScrollView>
          <View
            style={[
              styles.footer,
              view === 'map' && styles.panelFooter,
              { paddingBottom: Math.max(insets.bottom, SPACING.l) },
            ]}
          >
            <WalkButtons />
          </View>
        </View>
      </FocusScopeContext>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: PALETTES.guidance.ground },
  content: { flexGrow: 1 },
  viewBar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.l,
    paddingVertical: SPACING.s,
  },
  banner: { paddingHorizontal: SPACING.l, paddingVertical: SPACING.s },
  segments: { flex: 1 },
  footer: { paddingHorizontal: SPACING.l, paddingTop: SPACING.m },
  panelFooter: { backgroundColor: PALETTES.guidance.card },
});
