// What shows in place of an empty list. A list that was never fetched is not called empty.
import CloudOff from 'lucide-react-native/icons/cloud-off';
import History from 'lucide-react-native/icons/history';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { EmptyState, LoadingState } from '../../components/StateViews';
import { useAppStore } from '../../hooks/useAppStore';
import { useRuntime } from '../../hooks/useRuntime';

const EMPTY_STATES = {
  savedPlaces: {
    icon: Star,
    title: 'No saved places yet',
    message: 'Find a destination and choose Save, or save where you are now.',
  },
  history: {
    icon: History,
    title: 'No history',
    message: 'The destinations that you choose will be listed here.',
  },
};

export type ListName = keyof typeof EMPTY_STATES;

interface EmptyListProps {
  listName: ListName;
  hasAutoFocus: boolean;
}

export function EmptyList({
  listName,
  hasAutoFocus,
}: EmptyListProps): ReactElement {
  const { account } = useRuntime();
  const isSignedIn = useAppStore(
    'account',
    ({ status }) => status === 'signedIn'
  );
  const isOnline = useAppStore('system', state => state.isOnline);
  const hasFetchedLists = useAppStore('places', state => state.hasFetchedLists);
  const isSyncDelayed = useAppStore('places', state => state.isSyncDelayed);

  if (hasFetchedLists)
    return (
      <EmptyState {...EMPTY_STATES[listName]} hasAutoFocus={hasAutoFocus} />
    );
  if (isSignedIn && isOnline && !isSyncDelayed)
    return <LoadingState label="Loading your places" />;
  const retryAction = {
    label: 'Try again',
    hint: 'Loads your places now',
    onPress: () => void account.refreshProfile(),
  };
  return (
    <EmptyState
      icon={CloudOff}
      title="Not loaded yet"
      message="Your places will appear once this phone can sync."
      action={isSignedIn ? retryAction : undefined}
    />
  );
}
