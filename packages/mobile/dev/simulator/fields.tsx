// The simulator panel's labelled inputs.
import { useId, useState, type ReactElement } from 'react';

interface FieldProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
}

export function CheckboxField({
  label,
  value,
  onChange,
}: FieldProps<boolean>): ReactElement {
  return (
    <label>
      <input
        type="checkbox"
        checked={value}
        onChange={event => onChange(event.target.checked)}
      />
      {label}
    </label>
  );
}

interface SelectFieldProps<Value> extends FieldProps<Value> {
  options: readonly Value[];
  formatOption?: (option: Value) => string;
}

export function SelectField<Value>({
  label,
  value,
  options,
  formatOption = String,
  onChange,
}: SelectFieldProps<Value>): ReactElement {
  const id = useId();
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      <select
        id={id}
        value={formatOption(value)}
        onChange={event => onChange(options[event.target.selectedIndex])}
      >
        {options.map(formatOption).map(text => (
          <option key={text}>{text}</option>
        ))}
      </select>
    </div>
  );
}

interface NumberFieldProps extends FieldProps<number> {
  min: number;
  max: number;
}

/** Keeps partly typed text, and reports only values from `min` to `max`. */
export function NumberField({
  label,
  value,
  min,
  max,
  onChange,
}: NumberFieldProps): ReactElement {
  const [draft, setDraft] = useState<string | null>(null);
  return (
    <label>
      {label}
      <input
        type="number"
        step="any"
        required
        min={min}
        max={max}
        value={draft ?? value}
        onBlur={() => setDraft(null)}
        onChange={({ target }) => {
          setDraft(target.value);
          if (target.validity.valid) onChange(target.valueAsNumber);
        }}
      />
    </label>
  );
}
