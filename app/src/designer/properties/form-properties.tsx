import { withLanguages } from '@intray/core/designing/languages';
import { limits } from '@intray/core/limits';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditor, useEditorState } from '../../drafting/editor-context';
import { PanelHeading } from '../../drafting/panel-heading';
import { TextFields } from '../../drafting/text-fields';
import { LanguageList } from '../../languages/language-list';
import { Divider } from '../../ui/layout';
import { ParsedField } from '../../ui/parsed-field';

export function FormProperties(): ReactNode {
  const { t } = useTranslation(['designer', 'forms', 'ui']);
  const editor = useEditor();
  const draft = useEditorState((state) => state.draft);
  const { definition } = draft;
  return (
    <>
      <PanelHeading title={t('titleAndLanguages')} icon={Languages} />
      <TextFields
        label={t('title')}
        text={definition.title}
        onChange={(title) =>
          editor.change({ definition: { ...definition, title } }, { topic: 'title' })
        }
      />
      <ParsedField
        label={t('forms:name')}
        hint={t('nameHint')}
        value={draft.name}
        maxLength={limits.nameLength}
        spell={(name) => name}
        parse={(text) => (text.trim() ? { value: text.trim() } : { error: t('ui:nameMissing') })}
        onChange={(name) => editor.change({ name }, { topic: 'name' })}
      />
      <Divider />
      <LanguageList
        {...definition}
        onChange={(languages) => editor.change(withLanguages(draft, languages))}
      />
    </>
  );
}
