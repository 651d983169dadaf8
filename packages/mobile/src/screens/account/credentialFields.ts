// The props by which keyboards and password managers recognise the account fields.
// None has a maxLength, which would silently truncate pasted text.
import { PASSWORD_LENGTH_RANGE } from '@noonward/shared';
import type { TextFieldProps } from '../../components/TextField';

const VERBATIM_INPUT = {
  autoCapitalize: 'none',
  autoCorrect: false,
  spellCheck: false,
} as const;

export const EMAIL_FIELD = {
  ...VERBATIM_INPUT,
  label: 'Email',
  hint: 'Enter the email address of your account',
  keyboardType: 'email-address',
  autoComplete: 'email',
  textContentType: 'username',
  returnKeyType: 'next',
  submitBehavior: 'submit',
} satisfies TextFieldProps;

export const CURRENT_PASSWORD_FIELD = {
  ...VERBATIM_INPUT,
  label: 'Password',
  hint: 'Enter or paste your password',
  secureTextEntry: true,
  autoComplete: 'current-password',
  textContentType: 'password',
  returnKeyType: 'go',
} satisfies TextFieldProps;

export const NEW_PASSWORD_FIELD = {
  ...CURRENT_PASSWORD_FIELD,
  hint: `Choose a password of at least ${PASSWORD_LENGTH_RANGE.min} characters`,
  placeholder: `${PASSWORD_LENGTH_RANGE.min} or more characters`,
  autoComplete: 'new-password',
  textContentType: 'newPassword',
} satisfies TextFieldProps;

export const RESET_CODE_FIELD = {
  ...VERBATIM_INPUT,
  label: 'Code',
  hint: 'Enter or paste the eight digits from the email',
  keyboardType: 'number-pad',
  autoComplete: 'one-time-code',
  textContentType: 'oneTimeCode',
  returnKeyType: 'next',
  submitBehavior: 'submit',
} satisfies TextFieldProps;
