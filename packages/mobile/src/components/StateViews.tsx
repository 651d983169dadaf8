// What a screen shows in place of its content: a message or a spinner.
import { joinSentences } from '@noonward/shared';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { usePalette } from '../hooks/usePalette';
import { SPACING } from '../theme/tokens';
import { AccessibleGroup } from './AccessibleGroup';
import type { Action } from './actions';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconCircle } from './Icon';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  /** What to do next. */
  message?: string;
  action?: Action;
  hasAutoFocus?: boolean;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
  hasAutoFocus,
}: EmptyStateProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.state}>
      <AccessibleGroup
        label={joinSentences(title, message)}
        hasAutoFocus={hasAutoFocus}
        style={styles.message}
      >
        {!isLargeText && <IconCircle icon={icon} size="l" />}
        <AppText variant="heading" isCentered>
          {title}
        </AppText>
        {Boolean(message) && (
          <AppText color="secondaryText" isCentered>
            {message}
          </AppText>
        )}
      </AccessibleGroup>
      {action && <Button {...action} variant="secondary" />}
    </View>
  );
}

export function LoadingState({ label }: { label: string }): ReactElement {
  const palette = usePalette();
  return (
    <AccessibleGroup style={[styles.state, styles.message]}>
      <ActivityIndicator aria-hidden size="large" color={palette.action} />
      <AppText color="secondaryText" isCentered>
        {label}
      </AppText>
    </AccessibleGroup>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.xl,
    paddingVertical: SPACING.xl,
  },
  message: { alignItems: 'center', gap: SPACING.m },
});
