// A validated form that speaks its first error and moves focus to it.
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { ApiError, describeError } from '../services/apiError';
import { speakResult } from '../speech/speakResult';
import { useRuntime } from './useRuntime';

interface SpokenFormOptions<Values extends FieldValues> {
  schema: z.ZodType<Values, Values>;
  /** In the order of the fields on the screen. */
  defaultValues: DefaultValues<Values>;
  /** The field that each server error code is shown beside. Others become `errors.root`. */
  fieldsByErrorCode?: Partial<Record<string, Path<Values>>>;
  onSubmit: (values: Values) => Promise<void> | void;
}

export type SpokenForm<Values extends FieldValues> = UseFormReturn<Values> & {
  submitForm: () => void;
};

export function useSpokenForm<Values extends FieldValues>({
  schema,
  defaultValues,
  fieldsByErrorCode = {},
  onSubmit,
}: SpokenFormOptions<Values>): SpokenForm<Values> {
  const { devices, speech } = useRuntime();
  const form = useForm<Values>({
    resolver: zodResolver(schema),
    defaultValues,
    shouldFocusError: false,
  });
  const { errors, isSubmitting, submitCount } = form.formState;

  const reportFirstError = useEffectEvent(() => {
    const fieldNames = Object.keys(defaultValues) as Path<Values>[];
    const name = fieldNames.find(fieldName => fieldName in errors);
    if (name) form.setFocus(name);
    const text = (name ? form.getFieldState(name).error : errors.root)?.message;
    // A screen reader reads the error itself when focus reaches it.
    if (text && devices.screenReader.getKind() === 'none') {
      speakResult(speech, 'formError', text);
    }
  });
  useEffect(() => reportFirstError(), [submitCount]);

  async function submitValues(values: Values): Promise<void> {
    try {
      await onSubmit(values);
    } catch (error) {
      const name =
        error instanceof ApiError &&
        error.code &&
        fieldsByErrorCode[error.code];
      form.setError(name || 'root', { message: describeError(error) });
    }
  }

  return {
    ...form,
    submitForm: () => {
      if (!isSubmitting) void form.handleSubmit(submitValues)();
    },
  };
}
