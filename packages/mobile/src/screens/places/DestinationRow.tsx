// What saved places and history entries share: Go, Delete and the pending mark.
import { getAddressDetail, joinClauses, type Place } from '@noonward/shared';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Row } from '../../components/Row';
import type { RowAction } from '../../components/RowActions';
import { useAppStore } from '../../hooks/useAppStore';
import { useScreenNavigation } from '../../hooks/useScreenNavigation';
import { useConfirmedDeletion } from './useConfirmedDeletion';

interface DestinationRowProps {
  id: string;
  place: Place;
  /** Shown under the address. */
  note?: string;
  icon: LucideIcon;
  /** Completes "will be removed from ...". */
  listName: string;
  /** Offered between Go and Delete. */
  extraActions?: RowAction[];
  hasAutoFocus: boolean;
  onDelete: () => void;
}

export function DestinationRow({
  id,
  place,
  note,
  listName,
  extraActions = [],
  onDelete,
  ...rowProps
}: DestinationRowProps): ReactElement {
  const navigation = useScreenNavigation();
  const isPending = useAppStore('places', ({ pendingIds }) =>
    pendingIds.includes(id)
  );
  const confirmDeletion = useConfirmedDeletion(
    {
      title: `Delete ${place.name}?`,
      message: `It will be removed from ${listName} on all your phones.`,
      confirmLabel: 'Delete',
    },
    onDelete
  );
  const goAction: RowAction = {
    label: 'Go',
    hint: 'Previews the walking route to this place',
    onPress: () => navigation.navigate('RoutePreview', { place }),
  };
  const deleteAction: RowAction = {
    label: 'Delete',
    hint: `Asks first, then removes this place from ${listName}`,
    isDestructive: true,
    onPress: confirmDeletion,
  };
  const detailLines = [getAddressDetail(place), note];
  const pendingMark = isPending ? 'Waiting to sync' : undefined;

  return (
    <Row
      {...rowProps}
      title={place.name}
      detail={detailLines.filter(Boolean).join('\n')}
      emphasis={pendingMark}
      spokenLabel={joinClauses(place.name, ...detailLines, pendingMark)}
      hint={goAction.hint}
      onPress={goAction.onPress}
      actions={[goAction, ...extraActions, deleteAction]}
    />
  );
}
