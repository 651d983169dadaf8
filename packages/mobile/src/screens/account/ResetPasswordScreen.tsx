// The first step of a password reset: asks the server to email a code.
import { resetRequestSchema } from '@noonward/shared';
import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { FormField } from '../../components/FormField';
import { ScreenFrame } from '../../components/ScreenFrame';
import { useRuntime } from '../../hooks/useRuntime';
import { useSpokenForm } from '../../hooks/useSpokenForm';
import type { ScreenProps } from '../../navigation/screenParams';
import { EMAIL_FIELD } from './credentialFields';
import { SubmitButton } from './SubmitButton';

export function ResetPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ResetPassword'>): ReactElement {
  const { account } = useRuntime();
  const { control, formState, submitForm } = useSpokenForm({
    schema: resetRequestSchema,
    defaultValues: { email: route.params?.email ?? '' },
    onSubmit: async ({ email }) => {
      await account.requestResetCode(email);
      if (navigation.isFocused())
        navigation.navigate('ResetCode', { ...route.params, email });
    },
  });

  return (
    <ScreenFrame title="Reset Password" hasBack>
      <AppText color="secondaryText">
        We will email you an eight-digit code, so that you can choose a new
        password.
      </AppText>
      <FormField
        {...EMAIL_FIELD}
        control={control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      <SubmitButton
        label="Send Code"
        hint="Emails a code to this address"
        formState={formState}
        onPress={submitForm}
      />
    </ScreenFrame>
  );
}
