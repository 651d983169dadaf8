// Shows a request that is loading, or why it failed and what to do next.
import { joinSentences } from '@noonward/shared';
import type { LucideIcon } from 'lucide-react-native';
import LocateOff from 'lucide-react-native/icons/locate-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import type { RequestResult } from '../hooks/useRequest';
import { useVoiceFallback } from '../hooks/useVoiceFallback';
import { LocationError } from '../position/locateWalker';
import { ApiError, describeError } from '../services/apiError';
import { LocationBanner } from './LocationBanner';
import { EmptyState, LoadingState } from './StateViews';

interface RequestStatusProps {
  request: RequestResult<unknown>;
  loadingLabel: string;
  /** Shown above the server's own explanation. */
  failureTitle: string;
}

interface Failure {
  icon: LucideIcon;
  title: string;
  message: string;
}

function describeFailure(error: unknown, title: string): Failure {
  if (error instanceof LocationError)
    return {
      icon: LocateOff,
      title: 'Location unknown',
      message: error.message,
    };
  if (error instanceof ApiError && error.kind === 'offline') {
    return {
      icon: WifiOff,
      title: 'No connection',
      message: 'This will load as soon as you are back online.',
    };
  }
  return { icon: TriangleAlert, title, message: describeError(error) };
}

function FailureState({
  onRetry,
  ...failure
}: Failure & { onRetry: () => void }): ReactElement {
  useVoiceFallback(joinSentences(failure.title, failure.message));
  return (
    <EmptyState
      {...failure}
      action={{
        label: 'Try again',
        hint: 'Loads this again',
        onPress: onRetry,
      }}
      hasAutoFocus
    />
  );
}

export function RequestStatus({
  request,
  loadingLabel,
  failureTitle,
}: RequestStatusProps): ReactElement | null {
  if (request.status === 'success') return null;
  if (request.status === 'loading')
    return <LoadingState label={loadingLabel} />;
  const { error, retry } = request;
  if (error instanceof LocationError && error.reason === 'permission')
    return <LocationBanner hasAutoFocus />;
  return (
    <FailureState {...describeFailure(error, failureTitle)} onRetry={retry} />
  );
}
