// Shows who is signed in, with Sign Out and Delete Account.
import { describeCount, describeDate } from '@noonward/shared';
import { useFocusEffect } from '@react-navigation/native';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Compass from 'lucide-react-native/icons/compass';
import Mail from 'lucide-react-native/icons/mail';
import { useCallback, type ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { ScreenFrame } from '../../components/ScreenFrame';
import type { Confirmation } from '../../devices/system';
import { useAppStore } from '../../hooks/useAppStore';
import { useRuntime } from '../../hooks/useRuntime';
import type { ScreenProps } from '../../navigation/screenParams';
import { RequestButton } from './RequestButton';
import { SignInBanner } from './SignInBanner';

// Every tab starts afresh, since one may be showing the route to a saved place.
const SIGNED_OUT_STATE = {
  routes: [{ name: 'Tabs' as const, params: { screen: 'SettingsTab' } }],
};

const DELETE_CONFIRMATION: Confirmation = {
  title: 'Delete your account?',
  message:
    'This deletes your saved places, history and settings, and unlinks your wearables. It cannot be undone.',
  confirmLabel: 'Delete Account',
  cancelLabel: 'Cancel',
  isDestructive: true,
};

function getSignOutConfirmation(pendingWriteCount: number): Confirmation {
  const hasPendingWrites = pendingWriteCount > 0;
  return {
    title: 'Sign out?',
    message: hasPendingWrites
      ? `You will lose ${describeCount(pendingWriteCount, 'change')} not yet sent to your account.`
      : 'Your places, history and settings stay in your account, and are removed from this phone.',
    confirmLabel: 'Sign Out',
    cancelLabel: 'Cancel',
    isDestructive: hasPendingWrites,
  };
}

export function AccountScreen({
  navigation,
}: ScreenProps<'Account'>): ReactElement {
  const { account, devices } = useRuntime();
  const profile = useAppStore('account', state => state.profile);
  const pendingWriteCount = useAppStore(
    'places',
    state => state.pendingWriteCount
  );

  useFocusEffect(
    useCallback(() => {
      if (!profile) navigation.reset(SIGNED_OUT_STATE);
    }, [navigation, profile])
  );

  async function confirmSignOut(): Promise<void> {
    const confirmation = getSignOutConfirmation(pendingWriteCount);
    if (await devices.dialogs.confirmAction(confirmation))
      await account.signOut();
  }

  async function confirmDeletion(): Promise<void> {
    if (await devices.dialogs.confirmAction(DELETE_CONFIRMATION))
      await account.deleteAccount();
  }

  const isSynced = pendingWriteCount === 0;
  return (
    <ScreenFrame
      title="Account"
      hasBack
      footer={
        <>
          <RequestButton
            label="Sign Out"
            hint="Asks first, then removes your account from this phone"
            variant="secondary"
            sendRequest={confirmSignOut}
          />
          <RequestButton
            label="Delete Account"
            hint="Asks first, then permanently deletes your account"
            variant="danger"
            sendRequest={confirmDeletion}
          />
        </>
      }
    >
      <SignInBanner />
      {profile && (
        <Card>
          <Row icon={Mail} title="Email" detail={profile.email} />
          <Row
            icon={Compass}
            title="Explore access"
            detail={`${profile.entitled ? 'Runs until' : 'Ended on'} ${describeDate(profile.accessEndsAt)}`}
          />
          <Row
            icon={isSynced ? CloudCheck : CloudUpload}
            title="Sync"
            detail={
              isSynced
                ? 'All changes sent'
                : `${describeCount(pendingWriteCount, 'change')} waiting to sync`
            }
          />
        </Card>
      )}
    </ScreenFrame>
  );
}
