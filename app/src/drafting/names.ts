/** What the parts of a form are called, also while they have no label. */
import { kindOf } from '@intray/core/designing/new-parts';
import { findField, OFFICE_PAGE_KEY } from '@intray/core/forms/fields';
import { formLanguage } from '@intray/core/forms/form-language';
import type { Field, Option, Page } from '@intray/core/forms/schema';
import { localiser, type Text } from '@intray/core/languages/text';
import type { Subject } from '@intray/core/publishing/problems';
import { findState } from '@intray/core/workflow/states';
import { useTranslation } from 'react-i18next';
import { selectedIn } from '../workflow/selection';
import { useTriggerWords } from '../workflow/trigger-words';
import { useEditor, useEditorState } from './editor-context';

interface Names {
  text: (text: Text | undefined) => string;
  field: (field: Field) => string;
  page: (page: Page, index: number) => string;
  option: (option: Option, index: number) => string;
}

export function useNames(): Names {
  const { t, i18n } = useTranslation('designer');
  const language = useEditorState(({ draft }) => formLanguage(draft.definition, [i18n.language]));
  const localise = localiser(
    language,
    useEditorState(({ draft }) => draft.definition.defaultLanguage),
  );

  /** The first line, in any language that has one, without a heading's marks. */
  const text: Names['text'] = (label = {}) => {
    const wording = localise(label) || Object.values(label).join('\n').trim();
    return wording.replace(/^#+ |\n[^]*/g, '');
  };

  return {
    text,
    field: (field) => text(field.label) || t('unlabelled', { kind: t(`kinds.${kindOf(field)}`) }),
    page({ key, label }, index) {
      if (key === OFFICE_PAGE_KEY) return t('officeFields');
      return text(label) ? `${index + 1} · ${text(label)}` : t('pageNumber', { number: index + 1 });
    },
    option: ({ label }, index) => text(label) || t('optionNumber', { number: index + 1 }),
  };
}

export function useSubjectName(): (subject: Subject) => string {
  const { t } = useTranslation(['designer', 'workflow']);
  const editor = useEditor();
  const names = useNames();
  const triggerWords = useTriggerWords();

  return ({ at, key }) => {
    const { definition, workflow } = editor.state().draft;
    switch (at) {
      case 'form':
      case 'workflow':
        return t(at);
      case 'field': {
        const placed = findField(definition, key);
        return placed ? names.field(placed.field) : key;
      }
      case 'page':
        return (
          definition.pages.map(names.page)[
            definition.pages.findIndex((page) => page.key === key)
          ] ?? key
        );
      case 'state':
        return t('stateNamed', { name: names.text(findState(workflow, key)?.label) || key });
      case 'trigger':
      case 'action': {
        const { trigger, action } = selectedIn(workflow, { at, key });
        const rule = t('ruleNamed', {
          name: trigger ? triggerWords.sentence(trigger, { definition, workflow }) : key,
        });
        return action ? `${rule} · ${t(`workflow:actions.${action.action.type}`)}` : rule;
      }
    }
  };
}
