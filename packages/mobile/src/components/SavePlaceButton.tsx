// Adds a place to My Places. A guest is taken through sign-in first.
import type { Place } from '@noonward/shared';
import Check from 'lucide-react-native/icons/check';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useSavePlace } from '../hooks/useSavePlace';
import { Button } from './Button';

export function SavePlaceButton({ place }: { place: Place }): ReactElement {
  const { savePlace, savedLabel } = useSavePlace(place);
  const isSaved = savedLabel !== null;
  return (
    <Button
      variant="secondary"
      icon={isSaved ? Check : Star}
      label={isSaved ? 'Saved' : 'Save'}
      hint={
        isSaved
          ? `In My Places as ${savedLabel}`
          : 'Adds this place to My Places'
      }
      isDisabled={isSaved}
      onPress={savePlace}
    />
  );
}
