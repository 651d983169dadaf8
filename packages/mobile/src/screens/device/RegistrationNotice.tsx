// Says why the paired wearable is not registered to the current account.
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Banner, Notice } from '../../components/Notice';
import { useAppStore } from '../../hooks/useAppStore';
import { useScreenNavigation } from '../../hooks/useScreenNavigation';
import { REGISTRATION_RESULTS } from '../../wearable/wording';
import { useRegistration } from './useRegistration';

export function RegistrationNotice(): ReactElement | null {
  const navigation = useScreenNavigation();
  const isSignedIn = useAppStore(
    'account',
    state => state.status === 'signedIn'
  );
  const status = useRegistration()?.status ?? 'pending';

  if (status === 'registered') return null;
  if (!isSignedIn) {
    return (
      <Notice
        icon={ShieldCheck}
        text="Sign in to register this wearable for its warranty. Your first one includes three months of Explore."
        action={{
          label: 'Sign In',
          hint: 'Opens the sign-in form',
          onPress: () => navigation.navigate('SignIn'),
        }}
      />
    );
  }
  if (status === 'pending') {
    return (
      <Notice
        icon={ShieldCheck}
        text="Not registered yet. It registers by itself once the server can be reached."
      />
    );
  }
  return <Banner icon={TriangleAlert} text={REGISTRATION_RESULTS[status]} />;
}
