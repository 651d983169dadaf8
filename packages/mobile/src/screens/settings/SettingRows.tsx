// The rows of Settings that lead to another screen.
import { joinClauses } from '@noonward/shared';
import CircleUser from 'lucide-react-native/icons/circle-user';
import type { ReactElement } from 'react';
import { Row } from '../../components/Row';
import { useAppStore } from '../../hooks/useAppStore';
import { useScreenNavigation } from '../../hooks/useScreenNavigation';
import type { ChoiceSettingName } from '../../navigation/screenParams';
import { useChoiceSetting } from './useChoiceSetting';

export function AccountRow(): ReactElement {
  const navigation = useScreenNavigation();
  const { status, profile } = useAppStore('account', state => state);
  const details = {
    guest: 'Sign in to keep your places',
    signedIn: profile?.email,
    signInRequired: 'Sign in again',
  };
  return (
    <Row
      icon={CircleUser}
      title="Account"
      detail={details[status]}
      hint={
        status === 'guest'
          ? 'Sign in or create an account'
          : 'Shows your access period, sign out and account deletion'
      }
      onPress={() =>
        navigation.navigate(status === 'guest' ? 'SignIn' : 'Account')
      }
    />
  );
}

export function ChoiceSettingRow({
  name,
}: {
  name: ChoiceSettingName;
}): ReactElement {
  const navigation = useScreenNavigation();
  const { title, choices, value } = useChoiceSetting(name);
  const choice = choices.find(candidate => candidate.value === value);
  return (
    <Row
      title={title}
      value={choice?.label}
      spokenLabel={joinClauses(title, choice?.spokenLabel ?? choice?.label)}
      hint="Shows the options"
      onPress={() => navigation.navigate('SettingChoice', { name })}
    />
  );
}
