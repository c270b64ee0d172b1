import type { Text } from '@intray/core/languages/text';
import type { ReactNode } from 'react';
import { useLanguageName } from '../languages/names';
import { TextField, type TextFieldProps } from '../ui/text-field';
import { useEditorState } from './editor-context';

interface Props extends Omit<TextFieldProps, 'value' | 'onChange'> {
  text: Text | undefined;
  onChange: (text: Text) => void;
}

/** The form's languages, its default first. */
export function useFormLanguages(): string[] {
  const languages = useEditorState(({ draft }) => draft.definition.languages);
  const defaultLanguage = useEditorState(({ draft }) => draft.definition.defaultLanguage);
  return [...new Set([defaultLanguage, ...languages])];
}

/** One box for each of the form's languages. */
export function TextFields({ label, text, onChange, autoFocus, hint, ...field }: Props): ReactNode {
  const languages = useFormLanguages();
  const nameOf = useLanguageName();
  return languages.map((language, index) => (
    <TextField
      key={language}
      {...field}
      {...(index === 0 && { autoFocus, hint })}
      label={languages.length > 1 ? `${label} · ${nameOf(language)}` : label}
      value={text?.[language] ?? ''}
      onChange={(wording) => onChange({ ...text, [language]: wording })}
    />
  ));
}
