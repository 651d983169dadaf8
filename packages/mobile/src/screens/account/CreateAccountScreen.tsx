// Creates an account from an email and a password.
import { credentialsSchema } from '@noonward/shared';
import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ScreenFrame } from '../../components/ScreenFrame';
import { useRuntime } from '../../hooks/useRuntime';
import { useSpokenForm } from '../../hooks/useSpokenForm';
import type { ScreenProps } from '../../navigation/screenParams';
import { NEW_PASSWORD_FIELD } from './credentialFields';
import { LoginFields } from './LoginFields';
import { SubmitButton } from './SubmitButton';
import { useFinishSignIn } from './useFinishSignIn';

export function CreateAccountScreen({
  navigation,
  route,
}: ScreenProps<'CreateAccount'>): ReactElement {
  const { email = '', placeToSave } = route.params ?? {};
  const { account } = useRuntime();
  const finishSignIn = useFinishSignIn(placeToSave);
  const form = useSpokenForm({
    schema: credentialsSchema,
    defaultValues: { email, password: '' },
    fieldsByErrorCode: { email_taken: 'email' },
    onSubmit: credentials => account.signUp(credentials).then(finishSignIn),
  });

  return (
    <ScreenFrame title="Create Account" hasBack>
      <AppText color="secondaryText">
        A free account keeps your places and history, and includes three months
        of Explore.
      </AppText>
      <LoginFields form={form} passwordField={NEW_PASSWORD_FIELD} />
      <SubmitButton
        label="Create Account"
        hint="Creates the account and signs you in"
        formState={form.formState}
        onPress={form.submitForm}
      />
      <Button
        label="Sign In"
        hint="Opens the form for an account that you already have"
        variant="secondary"
        onPress={() =>
          navigation.replace('SignIn', {
            email: form.getValues('email'),
            placeToSave,
          })
        }
      />
    </ScreenFrame>
  );
}
