/** Boxes for text with placeholders, which are picked from a list. */
import { listableFields } from '@intray/core/inboxes/headline';
import type { Text } from '@intray/core/languages/text';
import { limits } from '@intray/core/limits';
import {
  placeholderNames,
  templateFaults,
  type PlaceholderName,
} from '@intray/core/workflow/placeholders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDefinition, useEditorState } from '../../drafting/editor-context';
import { useNames } from '../../drafting/names';
import { useFormLanguages } from '../../drafting/text-fields';
import { useLanguageName } from '../../languages/names';
import { InsertingField, type Insertion } from '../../ui/inserting-field';
import type { TextFieldProps } from '../../ui/text-field';
import { useChoices } from '../choices';

const placeholder = (name: string): string => `{{ ${name} }}`;

interface Props extends TextFieldProps {
  /** What the text is for, which decides the placeholders on offer. */
  use?: 'addresses' | 'prose';
}

function useInsertions(use: Props['use']): Insertion[] {
  const { t } = useTranslation('workflow');
  const names = useNames();

  const answers = listableFields(useDefinition())
    .filter(({ type }) => use !== 'addresses' || type === 'email')
    .map((field) => ({ label: names.field(field), text: placeholder(`values.${field.key}`) }));
  const createInsertion = (name: PlaceholderName): Insertion => ({
    label: t(`placeholders.${name}`),
    text: placeholder(name),
  });
  if (use === 'addresses') return [...answers, createInsertion('signedInAs')];
  return [
    ...answers,
    ...placeholderNames
      .filter((name) => use === 'prose' || name !== 'answersTable')
      .map(createInsertion),
  ];
}

export function TemplateField({ use, ...field }: Props): ReactNode {
  const { t } = useTranslation('workflow');
  const { integrations } = useChoices();
  const faults = templateFaults(
    field.value,
    useEditorState(({ draft }) => draft),
    integrations.flatMap(({ plugin }) => plugin?.functions ?? []),
  );
  return (
    <InsertingField
      error={
        faults[0] &&
        (faults[0].startsWith('{{')
          ? t('unknownPlaceholder', { name: faults[0] })
          : t('brokenPlaceholder'))
      }
      {...field}
      maxLength={limits.wordingLength}
      autoCapitalize={use === 'prose' ? 'sentences' : 'none'}
      insertLabel={t('insertPlaceholder')}
      insertions={useInsertions(use)}
    />
  );
}

interface TextsProps extends Omit<Props, 'value' | 'onChange'> {
  text: Text | undefined;
  onChange: (text: Text) => void;
}

export function TemplateTexts({ label, text, onChange, ...field }: TextsProps): ReactNode {
  const languages = useFormLanguages();
  const nameOf = useLanguageName();
  return languages.map((language) => (
    <TemplateField
      key={language}
      {...field}
      label={languages.length > 1 ? `${label} · ${nameOf(language)}` : label}
      value={text?.[language] ?? ''}
      onChange={(wording) => onChange({ ...text, [language]: wording })}
    />
  ));
}
