import { isPublished, takenKeys } from '@intray/core/designing/rename';
import { KEY_PATTERN } from '@intray/core/forms/identifiers';
import type { Field } from '@intray/core/forms/schema';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditor, useEditorState } from '../../drafting/editor-context';
import { Disclosure } from '../../ui/disclosure';
import { ParsedField } from '../../ui/parsed-field';
import { useSetter } from './field-edit';

export function KeyPanel({ field, isExported }: { field: Field; isExported: boolean }): ReactNode {
  const { t } = useTranslation('designer');
  const editor = useEditor();
  const set = useSetter(field);
  const published = useEditorState(({ form }) => form.publishedKeys);
  const isFixed = isPublished(published, field);

  function parse(text: string): { value: string } | { error: string } {
    const key = text.trim();
    if (!KEY_PATTERN.test(key)) return { error: t('keyInvalid') };
    const isTaken = takenKeys(editor.state().draft, published, field).has(key);
    return isTaken ? { error: t('keyTaken') } : { value: key };
  }

  return (
    <Disclosure title={isExported ? t('keyForExports') : t('key')}>
      <ParsedField
        label={t('key')}
        hint={isFixed ? t('keyFixed') : t('keyHint')}
        readOnly={isFixed}
        value={field.key}
        spell={(key) => key}
        parse={parse}
        onChange={(key) => set({ key })}
        autoCapitalize="none"
        autoCorrect={false}
      />
    </Disclosure>
  );
}
