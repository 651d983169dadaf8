// Signs in with an email and password.
import { signInSchema } from '@noonward/shared';
import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ScreenFrame } from '../../components/ScreenFrame';
import { useAppStore } from '../../hooks/useAppStore';
import { useRuntime } from '../../hooks/useRuntime';
import { useSpokenForm } from '../../hooks/useSpokenForm';
import type {
  AccountFormParams,
  ScreenProps,
} from '../../navigation/screenParams';
import { CURRENT_PASSWORD_FIELD } from './credentialFields';
import { LoginFields } from './LoginFields';
import { SubmitButton } from './SubmitButton';
import { useFinishSignIn } from './useFinishSignIn';

export function SignInScreen({
  navigation,
  route,
}: ScreenProps<'SignIn'>): ReactElement {
  const { email, placeToSave } = route.params ?? {};
  const { account } = useRuntime();
  const previousEmail = useAppStore('account', ({ profile }) => profile?.email);
  const finishSignIn = useFinishSignIn(placeToSave);
  const form = useSpokenForm({
    schema: signInSchema,
    defaultValues: { email: email ?? previousEmail ?? '', password: '' },
    fieldsByErrorCode: { invalid_credentials: 'password' },
    onSubmit: credentials => account.signIn(credentials).then(finishSignIn),
  });

  function getFormParams(): AccountFormParams {
    return { email: form.getValues('email'), placeToSave };
  }

  return (
    <ScreenFrame title="Sign In" hasBack>
      <AppText color="secondaryText">
        {placeToSave
          ? `Sign in to save ${placeToSave.name} in My Places.`
          : 'Use your places and settings on any phone.'}
      </AppText>
      <LoginFields form={form} passwordField={CURRENT_PASSWORD_FIELD} />
      <SubmitButton
        label="Sign In"
        hint="Signs in with this email and password"
        formState={form.formState}
        onPress={form.submitForm}
      />
      <Button
        label="Create Account"
        hint="Opens the form for a new, free account"
        variant="secondary"
        onPress={() => navigation.replace('CreateAccount', getFormParams())}
      />
      <Button
        label="Reset Password"
        hint="Lets you choose a new password with a code sent by email"
        variant="secondary"
        onPress={() => navigation.navigate('ResetPassword', getFormParams())}
      />
    </ScreenFrame>
  );
}
