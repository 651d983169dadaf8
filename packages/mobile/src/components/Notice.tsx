// A short message with an icon: a quiet Notice, or a yellow Banner for a problem.
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { usePalette } from '../hooks/usePalette';
import { RADII, SPACING, type ColorName } from '../theme/tokens';
import { AccessibleGroup } from './AccessibleGroup';
import type { Action } from './actions';
import { AppText } from './AppText';
import { Control } from './Control';
import { Icon } from './Icon';

interface NoticeProps {
  text: string;
  icon: LucideIcon;
  /** A button under the text. */
  action?: Action;
  hasAutoFocus?: boolean;
}

interface MessageBoxProps extends NoticeProps {
  background: ColorName;
  foreground: ColorName;
}

function MessageBox({
  text,
  icon,
  action,
  hasAutoFocus,
  background,
  foreground,
}: MessageBoxProps): ReactElement {
  const palette = usePalette();
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.box, { backgroundColor: palette[background] }]}>
      <AccessibleGroup hasAutoFocus={hasAutoFocus} style={styles.message}>
        {!isLargeText && <Icon icon={icon} color={foreground} />}
        <AppText color={foreground} style={styles.text}>
          {text}
        </AppText>
      </AccessibleGroup>
      {action && (
        <Control
          {...action}
          role="button"
          style={[styles.action, { borderColor: palette[foreground] }]}
        >
          <AppText variant="bodyStrong" color={foreground} isCentered>
            {action.label}
          </AppText>
        </Control>
      )}
    </View>
  );
}

export function Notice(props: NoticeProps): ReactElement {
  return <MessageBox {...props} background="fill" foreground="text" />;
}

export function Banner(props: NoticeProps): ReactElement {
  return <MessageBox {...props} background="banner" foreground="onBanner" />;
}

const styles = StyleSheet.create({
  box: { gap: SPACING.m, padding: SPACING.m, borderRadius: RADII.m },
  message: { flexDirection: 'row', alignItems: 'center', gap: SPACING.m },
  text: { fontWeight: '500' },
  action: {
    justifyContent: 'center',
    padding: SPACING.s,
    borderRadius: RADII.m,
    borderWidth: 2,
  },
});
