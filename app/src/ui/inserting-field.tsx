import Plus from 'lucide-react-native/icons/plus';
import { useRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { Stack } from './layout';
import { MenuButton } from './menu';
import { TextField, type TextFieldProps } from './text-field';

export interface Insertion {
  label: string;
  text: string;
}

interface Props extends TextFieldProps {
  insertLabel: string;
  insertions: Insertion[];
}

/** A text field with a list of things to put in at the cursor. */
export function InsertingField({ insertLabel, insertions, ...field }: Props): ReactNode {
  const input = useRef<TextInput>(null);
  const selection = useRef({ start: Infinity, end: Infinity });

  function insert(text: string): void {
    const before = field.value.slice(0, selection.current.start) + text;
    field.onChange(before + field.value.slice(selection.current.end));
    selection.current = { start: before.length, end: before.length };
    input.current?.focus();
  }

  return (
    <Stack>
      <TextField
        {...field}
        ref={input}
        onSelectionChange={({ nativeEvent }) => (selection.current = nativeEvent.selection)}
      />
      <MenuButton
        variant="link"
        label={insertLabel}
        icon={Plus}
        items={insertions.map(({ label, text }) => ({ label, onPress: () => insert(text) }))}
      />
    </Stack>
  );
}
