// A past destination, with Go and Delete.
import { describeDate, joinClauses, type HistoryEntry } from '@noonward/shared';
import Flag from 'lucide-react-native/icons/flag';
import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { useRuntime } from '../../hooks/useRuntime';
import { DestinationRow } from './DestinationRow';

interface HistoryRowProps {
  entry: HistoryEntry;
  hasAutoFocus: boolean;
  onDeleted: () => void;
}

export function HistoryRow({
  entry,
  hasAutoFocus,
  onDeleted,
}: HistoryRowProps): ReactElement {
  const { places } = useRuntime();
  const { id, place, completed, visitedAt } = entry;
  return (
    <DestinationRow
      id={id}
      place={place}
      detail={joinClauses(
        place.address,
        `${completed ? 'arrived' : 'searched'} ${describeDate(visitedAt)}`
      )}
      icon={completed ? Flag : History}
      listName="your history"
      hasAutoFocus={hasAutoFocus}
      onDelete={() => {
        places.deleteHistoryEntry(entry);
        onDeleted();
      }}
    />
  );
}
