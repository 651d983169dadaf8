// Ends a successful sign-in: saves the waiting place, and closes the account forms.
import type { Place } from '@noonward/shared';
import { useRuntime } from '../../hooks/useRuntime';
import { useScreenNavigation } from '../../hooks/useScreenNavigation';
import type { ScreenParams } from '../../navigation/screenParams';

const FORM_SCREEN_NAMES: (keyof ScreenParams)[] = [
  'SignIn',
  'CreateAccount',
  'ResetPassword',
  'ResetCode',
];

export function useFinishSignIn(placeToSave: Place | undefined): () => void {
  const { places } = useRuntime();
  const navigation = useScreenNavigation();
  return () => {
    // The user left the form while its request was in flight.
    if (!navigation.isFocused()) return;
    if (placeToSave) places.savePlace(placeToSave);
    const { routes } = navigation.getState();
    navigation.pop(
      routes.filter(({ name }) => FORM_SCREEN_NAMES.includes(name)).length
    );
  };
}
