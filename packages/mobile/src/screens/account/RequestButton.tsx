// A button that runs a backend request and reports a failure: a form with no fields.
import type { ReactElement } from 'react';
import { z } from 'zod';
import { useSpokenForm } from '../../hooks/useSpokenForm';
import { SubmitButton, type SubmitButtonProps } from './SubmitButton';

const NO_FIELDS_SCHEMA = z.object({});

interface RequestButtonProps extends Omit<
  SubmitButtonProps,
  'formState' | 'onPress'
> {
  sendRequest: () => Promise<void>;
}

export function RequestButton({
  sendRequest,
  ...buttonProps
}: RequestButtonProps): ReactElement {
  const { formState, submitForm } = useSpokenForm({
    schema: NO_FIELDS_SCHEMA,
    defaultValues: {},
    onSubmit: sendRequest,
  });
  return (
    <SubmitButton {...buttonProps} formState={formState} onPress={submitForm} />
  );
}
