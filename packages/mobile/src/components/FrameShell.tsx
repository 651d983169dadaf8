// What ScreenFrame and ListFrame share: safe areas, keyboard avoidance, focus,
// and a header and footer that are either fixed or handed to the scrolling body.
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useContext, useRef, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FocusScopeContext } from '../context/FocusScopeContext';
import { useFocusScope } from '../hooks/useFocusScope';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { usePalette } from '../hooks/usePalette';
import { SPACING } from '../theme/tokens';
import { ScreenHeader } from './ScreenHeader';

export interface FrameProps {
  title: string;
  hasBack?: boolean;
  /** The screen's main buttons. */
  footer?: ReactNode;
  children?: ReactNode;
}

interface FrameShellProps extends Omit<FrameProps, 'children'> {
  prefersInlineFooter?: boolean;
  hasFooterDivider?: boolean;
  renderBody: (inlineHeader: ReactNode, inlineFooter: ReactNode) => ReactNode;
}

export function FrameShell({
  title,
  hasBack,
  footer,
  prefersInlineFooter,
  hasFooterDivider,
  renderBody,
}: FrameShellProps): ReactElement {
  const navigation = useNavigation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const titleRef = useRef<View>(null);
  const focusScope = useFocusScope(titleRef);
  // With large text, fixed bars would leave a small phone no room for content.
  const isLargeText = useIsLargeText();
  const isFooterInline = isLargeText || prefersInlineFooter;
  const header = (
    <ScreenHeader title={title} hasBack={hasBack} titleRef={titleRef} />
  );
  const safeArea = {
    paddingTop: Math.max(insets.top, SPACING.l) + SPACING.s,
    paddingBottom: isAboveTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <FocusScopeContext value={focusScope}>
      <View
        collapsable={false}
        onAccessibilityEscape={hasBack ? () => navigation.goBack() : undefined}
        style={[styles.fill, safeArea, { backgroundColor: palette.ground }]}
      >
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          {!isLargeText && <View style={styles.header}>{header}</View>}
          {renderBody(isLargeText && header, isFooterInline && footer)}
          {!isFooterInline && Boolean(footer) && (
            <View
              style={[
                styles.footer,
                {
                  borderColor: hasFooterDivider
                    ? palette.divider
                    : palette.ground,
                },
              ]}
            >
              {footer}
            </View>
          )}
        </KeyboardAvoidingView>
      </View>
    </FocusScopeContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { paddingHorizontal: SPACING.l, paddingBottom: SPACING.m },
  footer: {
    gap: SPACING.m,
    padding: SPACING.l,
    paddingTop: SPACING.m,
    borderTopWidth: 1,
  },
});
