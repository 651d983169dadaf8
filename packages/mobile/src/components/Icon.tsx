// A decorative icon, plain or in a circle. Screen readers skip both.
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../hooks/usePalette';
import { ICON_SIZES, RADII, type ColorName } from '../theme/tokens';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: keyof typeof ICON_SIZES;
}

const CIRCLE_PADDING_RATIO = 0.58;

export function Icon({
  icon: Glyph,
  color = 'action',
  size = 'm',
}: IconProps): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Glyph color={palette[color]} size={ICON_SIZES[size]} />
    </View>
  );
}

export function IconCircle({
  size = 's',
  ...iconProps
}: IconProps): ReactElement {
  const palette = usePalette();
  const padding = Math.round(ICON_SIZES[size] * CIRCLE_PADDING_RATIO);
  return (
    <View style={[styles.circle, { padding, backgroundColor: palette.fill }]}>
      <Icon size={size} {...iconProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: RADII.round },
});
