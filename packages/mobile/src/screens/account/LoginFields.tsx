// The email and password fields. Return moves to the password, then submits.
import type { Credentials } from '@noonward/shared';
import type { ReactElement } from 'react';
import { FormField } from '../../components/FormField';
import type { TextFieldProps } from '../../components/TextField';
import type { SpokenForm } from '../../hooks/useSpokenForm';
import { EMAIL_FIELD } from './credentialFields';

interface LoginFieldsProps {
  form: SpokenForm<Credentials>;
  passwordField: TextFieldProps;
}

export function LoginFields({
  form: { control, setFocus, submitForm },
  passwordField,
}: LoginFieldsProps): ReactElement {
  return (
    <>
      <FormField
        {...EMAIL_FIELD}
        control={control}
        name="email"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormField
        {...passwordField}
        control={control}
        name="password"
        onSubmitEditing={submitForm}
      />
    </>
  );
}
