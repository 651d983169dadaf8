// The My Places tab: the account's lists, or a prompt to sign in.
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ScreenFrame } from '../../components/ScreenFrame';
import { EmptyState } from '../../components/StateViews';
import { useAppStore } from '../../hooks/useAppStore';
import type { ScreenProps } from '../../navigation/screenParams';
import { PlaceLists } from './PlaceLists';

export function MyPlacesScreen({
  navigation,
}: ScreenProps<'MyPlaces'>): ReactElement {
  const isGuest = useAppStore('account', ({ status }) => status === 'guest');
  if (!isGuest) return <PlaceLists />;
  return (
    <ScreenFrame
      title="My Places"
      footer={
        <>
          <Button
            label="Sign In"
            hint="Opens the sign-in form"
            onPress={() => navigation.navigate('SignIn')}
          />
          <Button
            label="Create Account"
            hint="Opens the form for a new, free account"
            variant="secondary"
            onPress={() => navigation.navigate('CreateAccount')}
          />
        </>
      }
    >
      <EmptyState
        icon={Star}
        title="Keep your favourite places"
        message="Sign in to save places and see your history on any phone. An account is free."
      />
    </ScreenFrame>
  );
}
