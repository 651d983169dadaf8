// The frame of a screen whose content scrolls as one piece.
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../theme/tokens';
import { FrameShell, type FrameProps } from './FrameShell';

export function ScreenFrame({
  children,
  ...frameProps
}: FrameProps): ReactElement {
  return (
    <FrameShell
      {...frameProps}
      renderBody={(inlineHeader, inlineFooter) => (
        <ScrollView
          focusable
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {inlineHeader}
          {children}
          {inlineFooter}
        </ScrollView>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.m, padding: SPACING.l, paddingTop: 0 },
});
