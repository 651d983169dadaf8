// The large My Location button, with its last answer shown beneath it.
import { useFocusEffect } from '@react-navigation/native';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useCallback, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Control } from '../../components/Control';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { usePalette } from '../../hooks/usePalette';
import { useRuntime } from '../../hooks/useRuntime';
import { ICON_SIZES, RADII, SPACING } from '../../theme/tokens';

export function MyLocationButton(): ReactElement {
  const { locationAnnouncer } = useRuntime();
  const palette = usePalette();
  const [isLocating, setIsLocating] = useState(false);
  const [answer, setAnswer] = useState<string | null>(null);
  useFocusEffect(useCallback(() => () => setAnswer(null), []));

  async function announceLocation(): Promise<void> {
    setIsLocating(true);
    setAnswer(await locationAnnouncer.announceLocation());
    setIsLocating(false);
  }

  return (
    <>
      <Control
        label="My Location"
        role="button"
        hint="Speaks your street address and the nearest cross street"
        onPress={() => void announceLocation()}
        style={[styles.button, { backgroundColor: palette.action }]}
      >
        {isLocating ? (
          <ActivityIndicator
            aria-hidden
            size="large"
            color={palette.onAction}
            style={styles.spinner}
          />
        ) : (
          <Icon icon={LocateFixed} color="onAction" size="l" />
        )}
        <AppText variant="headline" color="onAction" isCentered>
          My Location
        </AppText>
      </Control>
      {answer !== null && <Notice icon={Volume2} text={answer} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 172,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.s,
    padding: SPACING.l,
    borderRadius: RADII.xl,
  },
  spinner: { height: ICON_SIZES.l },
});
