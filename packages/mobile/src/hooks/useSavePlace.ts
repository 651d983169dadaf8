// The Save button's behaviour. A guest signs in first, and the save then finishes.
import type { Place } from '@noonward/shared';
import { useAppStore } from './useAppStore';
import { useRuntime } from './useRuntime';
import { useScreenNavigation } from './useScreenNavigation';

interface SavePlaceControl {
  savePlace: () => void;
  /** The label of `place` in My Places; null if it is not there. */
  savedLabel: string | null;
}

export function useSavePlace(place: Place): SavePlaceControl {
  const { places } = useRuntime();
  const navigation = useScreenNavigation();
  const isGuest = useAppStore('account', ({ status }) => status === 'guest');
  const savedLabel = useAppStore(
    'places',
    ({ savedPlaces }) =>
      savedPlaces
        .filter(saved => saved.place.providerId === place.providerId)
        .at(-1)?.label ?? null
  );
  return {
    savedLabel,
    savePlace: () => {
      // The place travels as a screen param, so leaving the sign-in screens drops it.
      if (isGuest) navigation.navigate('SignIn', { placeToSave: place });
      else places.savePlace(place);
    },
  };
}
