// Asks for a new sign-in after the server has rejected the token.
import LogIn from 'lucide-react-native/icons/log-in';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Notice';
import { useAppStore } from '../../hooks/useAppStore';
import { useScreenNavigation } from '../../hooks/useScreenNavigation';

/** Renders nothing unless a sign-in is required. */
export function SignInBanner(): ReactElement | null {
  const navigation = useScreenNavigation();
  const status = useAppStore('account', state => state.status);
  if (status !== 'signInRequired') return null;
  return (
    <Banner
      icon={LogIn}
      text="Sign in again to sync your places. Your changes are kept on this phone."
      action={{
        label: 'Sign In',
        hint: 'Opens the sign-in form',
        onPress: () => navigation.navigate('SignIn'),
      }}
    />
  );
}
