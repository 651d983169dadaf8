// Explains a refused or approximate location permission, and links to the settings.
import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactElement } from 'react';
import type { PermissionStatus } from '../devices/system';
import { useAppStore } from '../hooks/useAppStore';
import { useRuntime } from '../hooks/useRuntime';
import { Banner } from './Notice';

const MESSAGES: Partial<Record<PermissionStatus, string>> = {
  denied:
    'Guidance needs location. Allow Noonward to use it in the phone settings.',
  approximate:
    'Guidance needs location to be precise. Turn on precise location for Noonward in the phone settings.',
};

export function LocationBanner({
  hasAutoFocus,
}: {
  hasAutoFocus?: boolean;
}): ReactElement | null {
  const { permissions } = useRuntime().devices;
  const message = useAppStore(
    'system',
    state => MESSAGES[state.permissions.location]
  );
  if (!message) return null;
  return (
    <Banner
      icon={LocateOff}
      text={message}
      hasAutoFocus={hasAutoFocus}
      action={{
        label: 'Open phone settings',
        hint: 'Shows the permissions for Noonward',
        onPress: permissions.openAppSettings,
      }}
    />
  );
}
