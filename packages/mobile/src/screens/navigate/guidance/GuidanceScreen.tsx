// The walk in progress. Leaving this screen does not end the walk; only Stop does.
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Square from 'lucide-react-native/icons/square';
import { useEffect, useState, type ReactElement } from 'react';
import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { FocusScopeContext } from '../../../context/FocusScopeContext';
import { PaletteContext } from '../../../context/PaletteContext';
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
import { ViewBar } from './ViewBar';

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
  // With very large text, a bar on top would push the instruction off screen.
  const isBarLast = useIsLargeText('veryLarge');
  const [view, setView] = useState(useSettings().defaultView);
  useLeaveAnnouncement();

  const goBack = (): void => navigation.goBack();
  const viewBar = (
    <ViewBar view={view} onViewChange={setView} onBack={goBack} />
  );

  return (
    <PaletteContext value={PALETTES.guidance}>
      <FocusScopeContext value={focusScope}>
        <StatusBar barStyle="light-content" />
        <View
          collapsable={false}
          onAccessibilityEscape={goBack}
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
            {!isBarLast && viewBar}
            {view === 'arrow' ? (
              <ArrowView />
            ) : (
              <SimplifiedMapView RouteMap={RouteMap} />
            )}
            {isBarLast && viewBar}
          </ScrollView>
          <View
            style={[
              styles.footer,
              view === 'map' && !isBarLast && styles.panelFooter,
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
  footer: { paddingHorizontal: SPACING.l, paddingTop: SPACING.m },
  panelFooter: { backgroundColor: PALETTES.guidance.card },
});
