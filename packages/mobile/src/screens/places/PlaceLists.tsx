// An account's saved places and history, as two segments of one list.
import type { HistoryEntry, SavedPlace } from '@noonward/shared';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { ListFrame } from '../../components/ListFrame';
import { Segments, type Segment } from '../../components/Segments';
import { useAppStore } from '../../hooks/useAppStore';
import { useRuntime } from '../../hooks/useRuntime';
import { EmptyList, type ListName } from './EmptyList';
import { HistoryRow } from './HistoryRow';
import { ClearHistoryButton, SavePositionButton } from './ListButtons';
import { SavedPlaceRow } from './SavedPlaceRow';
import { SyncBanners } from './SyncBanners';

type ListItem = SavedPlace | HistoryEntry;

const SEGMENTS: Segment<ListName>[] = [
  { value: 'savedPlaces', label: 'Saved', hint: 'Lists your saved places' },
  { value: 'history', label: 'History', hint: 'Lists your past destinations' },
];
const EMPTY_LIST_KEY = 'emptyList';

// A history entry's id can change when it syncs; its place does not.
function getItemKey(item: ListItem): string {
  return 'label' in item ? item.id : item.place.providerId;
}

export function PlaceLists(): ReactElement {
  const { account, stores } = useRuntime();
  const [listName, setListName] = useState<ListName>('savedPlaces');
  // Where screen-reader focus goes once the focused row has been deleted.
  const [focusKey, setFocusKey] = useState<string>();
  const items: ListItem[] = useAppStore('places', state => state[listName]);

  useFocusEffect(
    useCallback(() => {
      void account.refreshProfile();
    }, [account])
  );

  function selectList(name: ListName): void {
    setListName(name);
    setFocusKey(undefined);
  }

  // Its identity is stable, so an edit renders only the row that changed.
  const focusNeighbour = useCallback(
    (id: string) => {
      const list = stores.places.getState()[listName];
      const index = list.findIndex(item => item.id === id);
      const neighbour: ListItem | undefined =
        list[index + 1] ?? list[index - 1];
      setFocusKey(neighbour ? getItemKey(neighbour) : EMPTY_LIST_KEY);
    },
    [listName, stores]
  );

  function renderItem(item: ListItem): ReactElement {
    const rowProps = {
      hasAutoFocus: getItemKey(item) === focusKey,
      onBeforeDelete: focusNeighbour,
    };
    return 'label' in item ? (
      <SavedPlaceRow {...rowProps} savedPlace={item} />
    ) : (
      <HistoryRow {...rowProps} entry={item} />
    );
  }

  const footer =
    listName === 'savedPlaces' ? (
      <SavePositionButton />
    ) : (
      items.length > 0 && (
        <ClearHistoryButton onCleared={() => setFocusKey(EMPTY_LIST_KEY)} />
      )
    );
  return (
    <ListFrame
      title="My Places"
      items={items}
      getKey={getItemKey}
      renderItem={renderItem}
      footer={footer}
    >
      <SyncBanners />
      <Segments segments={SEGMENTS} value={listName} onChange={selectList} />
      {items.length === 0 && (
        <EmptyList
          listName={listName}
          hasAutoFocus={focusKey === EMPTY_LIST_KEY}
        />
      )}
    </ListFrame>
  );
}
