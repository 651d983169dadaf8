// Text in one of the theme's sizes and colours. The OS scales it.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, type StyleProp, type TextStyle } from 'react-native';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { usePalette } from '../hooks/usePalette';
import { TYPE_SCALE, type ColorName, type TextVariant } from '../theme/tokens';

interface AppTextProps {
  children: ReactNode;
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  isHeading?: boolean;
  style?: StyleProp<TextStyle>;
}

// As in the system's own type ramps, display sizes grow less than body text.
const VERY_LARGE_TEXT_VARIANTS: Partial<Record<TextVariant, TextVariant>> = {
  figure: 'smallFigure',
  title: 'heading',
  headline: 'subheading',
  heading: 'subheading',
};

export function AppText({
  children,
  variant = 'body',
  color = 'text',
  isCentered,
  isHeading,
  style,
}: AppTextProps): ReactElement {
  const palette = usePalette();
  const isVeryLarge = useIsLargeText('veryLarge');
  const shownVariant =
    (isVeryLarge && VERY_LARGE_TEXT_VARIANTS[variant]) || variant;
  return (
    <Text
      accessibilityRole={isHeading ? 'header' : undefined}
      style={[
        styles.text,
        styles[shownVariant],
        { color: palette[color] },
        isCentered && styles.centered,
        style,
      ]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  ...TYPE_SCALE,
  text: { flexShrink: 1, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
