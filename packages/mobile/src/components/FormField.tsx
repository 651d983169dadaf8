// A TextField bound to a react-hook-form field.
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import type { TextInput } from 'react-native';
import { useRuntime } from '../hooks/useRuntime';
import { TextField, type TextFieldProps } from './TextField';

interface FormFieldProps<Values extends FieldValues> extends Omit<
  TextFieldProps,
  'error' | 'ref'
> {
  control: Control<Values>;
  name: Path<Values>;
}

export function FormField<Values extends FieldValues>({
  control,
  name,
  ...fieldProps
}: FormFieldProps<Values>): ReactElement {
  const { screenReader } = useRuntime().devices;
  const {
    field: { ref: fieldRef, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const inputRef = useRef<TextInput>(null);

  // The form's setFocus moves the screen reader's focus as well as the keyboard's.
  useImperativeHandle(
    fieldRef,
    () => ({
      focus: () => {
        if (!inputRef.current) return;
        inputRef.current.focus();
        screenReader.moveFocus(inputRef.current);
      },
    }),
    [screenReader]
  );

  return (
    <TextField
      {...fieldProps}
      ref={inputRef}
      value={value}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}
