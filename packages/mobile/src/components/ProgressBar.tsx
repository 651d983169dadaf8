// A bar that shows how much of a long task is done. It announces nothing itself.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../hooks/usePalette';
import { RADII, SPACING } from '../theme/tokens';

interface ProgressBarProps {
  label: string;
  /** A whole number from 0 to 100. */
  percent: number;
}

export function ProgressBar({
  label,
  percent,
}: ProgressBarProps): ReactElement {
  const palette = usePalette();
  return (
    <View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel={label}
      accessibilityValue={{ min: 0, max: 100, now: percent }}
      style={[styles.bar, { backgroundColor: palette.divider }]}
    >
      <View
        style={[
          styles.bar,
          { width: `${percent}%`, backgroundColor: palette.action },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: SPACING.m, borderRadius: RADII.round },
});
