// Says why the lists may be out of date, and which changes were refused.
import { describeCount } from '@noonward/shared';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Notice';
import { useAppStore } from '../../hooks/useAppStore';
import { useRuntime } from '../../hooks/useRuntime';
import { SignInBanner } from '../account/SignInBanner';

function ConnectionBanner(): ReactElement | null {
  const isOnline = useAppStore('system', state => state.isOnline);
  const isSyncDelayed = useAppStore('places', state => state.isSyncDelayed);
  const pendingWriteCount = useAppStore(
    'places',
    state => state.pendingWriteCount
  );
  if (isOnline && !isSyncDelayed) return null;
  const cause = isOnline ? 'The server is not responding.' : 'No connection.';
  const effect =
    pendingWriteCount > 0
      ? `${describeCount(pendingWriteCount, 'change')} will sync later.`
      : 'Showing what is on this phone.';
  return (
    <Banner icon={isOnline ? CloudOff : WifiOff} text={`${cause} ${effect}`} />
  );
}

function RefusalBanner(): ReactElement | null {
  const { places } = useRuntime();
  const messages = useAppStore('places', state => state.refusalMessages);
  if (messages.length === 0) return null;
  return (
    <Banner
      icon={TriangleAlert}
      text={messages.join(' ')}
      action={{
        label: 'Dismiss',
        hint: 'Hides this message',
        onPress: places.dismissRefusals,
      }}
    />
  );
}

export function SyncBanners(): ReactElement {
  return (
    <>
      <SignInBanner />
      <ConnectionBanner />
      <RefusalBanner />
    </>
  );
}
