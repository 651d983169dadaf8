// Ahead of Me without a heading: says how to get one, and reports when it comes.
import Compass from 'lucide-react-native/icons/compass';
import { useEffect, type ReactElement } from 'react';
import { EmptyState } from '../../components/StateViews';
import { useAppStore } from '../../hooks/useAppStore';

export function NoHeadingState({
  onHeading,
}: {
  onHeading: () => void;
}): ReactElement {
  const hasHeading = useAppStore('position', state => state.heading !== null);
  useEffect(() => {
    if (hasHeading) onHeading();
  }, [hasHeading, onHeading]);
  return (
    <EmptyState
      icon={Compass}
      title="No heading yet"
      message="Noonward cannot tell which way you are facing. Hold the phone flat in front of you, walk a few steps, or connect your wearable."
      hasAutoFocus
    />
  );
}
