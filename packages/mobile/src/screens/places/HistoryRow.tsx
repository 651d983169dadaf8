// A past destination, with Go and Delete.
import { describeDate, type HistoryEntry } from '@noonward/shared';
import Flag from 'lucide-react-native/icons/flag';
import History from 'lucide-react-native/icons/history';
import { memo, type ReactElement } from 'react';
import { useRuntime } from '../../hooks/useRuntime';
import { DestinationRow } from './DestinationRow';

interface HistoryRowProps {
  entry: HistoryEntry;
  hasAutoFocus: boolean;
  onBeforeDelete: (id: string) => void;
}

export const HistoryRow = memo(function HistoryRow({
  entry,
  hasAutoFocus,
  onBeforeDelete,
}: HistoryRowProps): ReactElement {
  const { places } = useRuntime();
  const { id, place, completed, visitedAt } = entry;
  return (
    <DestinationRow
      id={id}
      place={place}
      note={`${completed ? 'Arrived' : 'Searched'} ${describeDate(visitedAt)}`}
      icon={completed ? Flag : History}
      listName="your history"
      hasAutoFocus={hasAutoFocus}
      onDelete={() => {
        onBeforeDelete(id);
        places.deleteHistoryEntry(entry);
      }}
    />
  );
});
