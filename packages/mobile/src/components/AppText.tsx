// Text in one of the theme's sizes and colours. The OS scales it.
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, Text, type StyleProp, type TextStyle } from 'react-native';
import { usePalette } from '../hooks/usePalette';
import { TYPE_SCALE, type ColorName, type TextVariant } from '../theme/tokens';

interface AppTextProps {
  children: ReactNode;
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  isHeading?: boolean;
  style?: StyleProp<TextStyle>;
  ref?: Ref<Text>;
}

export function AppText({
  children,
  variant = 'body',
  color = 'text',
  isCentered,
  isHeading,
  style,
  ref,
}: AppTextProps): ReactElement {
  const palette = usePalette();
  return (
    <Text
      ref={ref}
      accessibilityRole={isHeading ? 'header' : undefined}
      style={[
        styles.text,
        styles[variant],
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
