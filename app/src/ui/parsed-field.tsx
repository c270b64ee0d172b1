import { useState, type ReactNode } from 'react';
import { TextField, type TextFieldProps } from './text-field';

export interface ParsedFieldProps<Value> extends Omit<TextFieldProps, 'value' | 'onChange'> {
  value: Value;
  onChange: (value: Value) => void;
  /** Says whether what is in the box can be read. */
  onReadable?: (isReadable: boolean) => void;
}

interface Props<Value> extends ParsedFieldProps<Value> {
  spell: (value: Value) => string;
  parse: (text: string) => { value: Value } | { error: string };
}

/** A value that is typed. Text that cannot be read stays in the box, and is faulted on leaving it. */
export function ParsedField<Value>({
  value,
  onChange,
  onReadable,
  spell,
  parse,
  ...field
}: Props<Value>): ReactNode {
  const [typing, setTyping] = useState<{ text: string; value: Value; error?: string }>();
  const [atFocus, setAtFocus] = useState<{ value: Value }>();
  // When the value changes from outside, as by Undo, what was typed no longer stands for it.
  const current = typing?.value === value ? typing : undefined;

  function type(text: string): void {
    // On the way to a refused 6000 lies 600, which must not be what stays.
    const reading = { text, value, ...atFocus, ...parse(text) };
    setTyping(reading);
    onReadable?.(!('error' in reading));
    if (reading.value !== value) onChange(reading.value);
  }

  return (
    <TextField
      {...field}
      value={current?.text ?? spell(value)}
      error={(!atFocus && current?.error) || field.error}
      onChange={type}
      onFocus={() => setAtFocus({ value })}
      onBlur={() => setAtFocus(undefined)}
    />
  );
}
