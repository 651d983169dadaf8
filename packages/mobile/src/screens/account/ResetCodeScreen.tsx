// The second step of a password reset: takes the code and the new password, then signs in.
import {
  resetConfirmationSchema,
  type ResetConfirmation,
} from '@noonward/shared';
import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { FormField } from '../../components/FormField';
import { ScreenFrame } from '../../components/ScreenFrame';
import { useRuntime } from '../../hooks/useRuntime';
import { useSpokenForm } from '../../hooks/useSpokenForm';
import type { ScreenProps } from '../../navigation/screenParams';
import { NEW_PASSWORD_FIELD, RESET_CODE_FIELD } from './credentialFields';
import { RequestButton } from './RequestButton';
import { SubmitButton } from './SubmitButton';
import { useFinishSignIn } from './useFinishSignIn';

export function ResetCodeScreen({
  navigation,
  route,
}: ScreenProps<'ResetCode'>): ReactElement {
  const { email, placeToSave } = route.params;
  const { account } = useRuntime();
  const finishSignIn = useFinishSignIn(placeToSave);

  async function resetAndSignIn(
    confirmation: ResetConfirmation
  ): Promise<void> {
    await account.resetPassword(confirmation);
    try {
      await account.signIn(confirmation);
      finishSignIn();
    } catch {
      // The code is used up, so submitting this form again could only fail.
      if (navigation.isFocused()) navigation.popTo('SignIn', route.params);
    }
  }

  const { control, formState, setFocus, submitForm } = useSpokenForm({
    schema: resetConfirmationSchema,
    defaultValues: { email, code: '', password: '' },
    fieldsByErrorCode: { invalid_code: 'code' },
    onSubmit: resetAndSignIn,
  });

  return (
    <ScreenFrame title="Enter Code" hasBack>
      <AppText color="secondaryText">
        {`If ${email} has an account, its code is on the way. The code works for 15 minutes.`}
      </AppText>
      <FormField
        {...RESET_CODE_FIELD}
        control={control}
        name="code"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormField
        {...NEW_PASSWORD_FIELD}
        control={control}
        name="password"
        label="New password"
        onSubmitEditing={submitForm}
      />
      <SubmitButton
        label="Change Password"
        hint="Changes the password, signs you in here and signs out your other phones"
        formState={formState}
        onPress={submitForm}
      />
      <RequestButton
        label="Send New Code"
        hint="Emails another code, which replaces the last one"
        variant="secondary"
        sendRequest={() => account.requestResetCode(email)}
      />
    </ScreenFrame>
  );
}
