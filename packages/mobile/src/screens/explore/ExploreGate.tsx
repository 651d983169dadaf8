// What Explore shows without an entitlement: why, and the way to an account.
import { describeDate, joinSentences } from '@noonward/shared';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/StateViews';
import { getExploreAccess } from '../../explore/access';
import { useAppStore } from '../../hooks/useAppStore';
import { useScreenNavigation } from '../../hooks/useScreenNavigation';

const FEATURE_NAMES = 'Around Me, Ahead of Me and Points of Interest';

export function AccessExplanation(): ReactElement | null {
  const account = useAppStore('account', state => state);
  const access = getExploreAccess(account);
  if (access === 'active') return null;
  if (access === 'signInRequired') {
    return (
      <EmptyState
        icon={Compass}
        title="Sign in again"
        message={`Your sign-in has ended. ${FEATURE_NAMES} need an account.`}
      />
    );
  }
  if (!account.profile) {
    return (
      <EmptyState
        icon={Compass}
        title="Hear what is around you"
        message={`${FEATURE_NAMES} need an account. New accounts get three months free.`}
      />
    );
  }
  const { accessEndsAt, deviceAccessEndsAt } = account.profile;
  return (
    <EmptyState
      icon={CalendarClock}
      title={`Your access expired on ${describeDate(accessEndsAt)}`}
      message={joinSentences(
        `${FEATURE_NAMES} need an active access period`,
        deviceAccessEndsAt === null &&
          'Pairing your first wearable adds three months',
        'Search and guidance stay free'
      )}
      hasAutoFocus
    />
  );
}

export function AccountButtons(): ReactElement {
  const navigation = useScreenNavigation();
  const { status, profile } = useAppStore('account', state => state);
  const isGuest = status === 'guest';
  return (
    <>
      {isGuest && (
        <Button
          label="Create Account"
          hint="Opens the form for a new, free account"
          onPress={() => navigation.navigate('CreateAccount')}
        />
      )}
      <Button
        variant={isGuest ? 'secondary' : 'primary'}
        label="Sign In"
        hint="Opens the sign-in form"
        onPress={() => navigation.navigate('SignIn', { email: profile?.email })}
      />
    </>
  );
}
