// What a screen shows in place of its content: empty, loading or failed.
import { joinSentences } from '@noonward/shared';
import type { LucideIcon } from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { usePalette } from '../hooks/usePalette';
import { ApiError, describeError } from '../services/apiError';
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

interface ErrorStateProps {
  /** What failed, such as "Search did not work". Offline, "No connection" replaces it. */
  title: string;
  error: unknown;
  onRetry: () => void;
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

export function ErrorState({
  title,
  error,
  onRetry,
}: ErrorStateProps): ReactElement {
  const isOffline = error instanceof ApiError && error.kind === 'offline';
  return (
    <EmptyState
      icon={isOffline ? WifiOff : TriangleAlert}
      title={isOffline ? 'No connection' : title}
      message={
        isOffline
          ? 'Check mobile data or Wi-Fi. This loads again once you are back online.'
          : describeError(error)
      }
      action={{
        label: 'Try again',
        hint: 'Loads this again',
        onPress: onRetry,
      }}
      hasAutoFocus
    />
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
