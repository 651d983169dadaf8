// A form's main button, under any error that belongs to no single field.
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import type { FieldValues, FormState } from 'react-hook-form';
import type { Action } from '../../components/actions';
import { Button } from '../../components/Button';
import { Banner } from '../../components/Notice';

export interface SubmitButtonProps extends Action {
  variant?: 'secondary' | 'danger';
  formState: Pick<FormState<FieldValues>, 'errors' | 'isSubmitting'>;
}

export function SubmitButton({
  formState: { errors, isSubmitting },
  ...buttonProps
}: SubmitButtonProps): ReactElement {
  const message = isSubmitting ? undefined : errors.root?.message;
  return (
    <>
      {message !== undefined && (
        <Banner icon={TriangleAlert} text={message} hasAutoFocus />
      )}
      <Button {...buttonProps} isBusy={isSubmitting} />
    </>
  );
}
