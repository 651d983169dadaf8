// A saved place, with Go, Rename and Delete.
import type { SavedPlace } from '@noonward/shared';
import Star from 'lucide-react-native/icons/star';
import { memo, type ReactElement } from 'react';
import { useRuntime } from '../../hooks/useRuntime';
import { useScreenNavigation } from '../../hooks/useScreenNavigation';
import { DestinationRow } from './DestinationRow';

interface SavedPlaceRowProps {
  savedPlace: SavedPlace;
  hasAutoFocus: boolean;
  onBeforeDelete: (id: string) => void;
}

export const SavedPlaceRow = memo(function SavedPlaceRow({
  savedPlace,
  hasAutoFocus,
  onBeforeDelete,
}: SavedPlaceRowProps): ReactElement {
  const { places } = useRuntime();
  const navigation = useScreenNavigation();
  const { id, label, place } = savedPlace;
  return (
    <DestinationRow
      id={id}
      // The route and the arrival use the user's own name for the place.
      place={{ ...place, name: label }}
      icon={Star}
      listName="My Places"
      extraActions={[
        {
          label: 'Rename',
          hint: 'Opens a form to change the name',
          onPress: () => navigation.navigate('RenamePlace', { id, label }),
        },
      ]}
      hasAutoFocus={hasAutoFocus}
      onDelete={() => {
        onBeforeDelete(id);
        places.deletePlace(savedPlace);
      }}
    />
  );
});
