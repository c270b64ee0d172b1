import { formLocaliser } from '@intray/core/forms/form-language';
import type { Definition } from '@intray/core/forms/schema';
import { localiser, type Localise } from '@intray/core/languages/text';
import type { Reader } from '@intray/core/questions/question-type';
import { useTranslation } from 'react-i18next';

export interface Clerk extends Reader {
  /** For statuses and buttons, which may be written in languages that the form itself lacks. */
  staffText: Localise;
}

/** The clerk as a reader of a form: in the interface's language, as far as the form has it. */
export function useReader(): (definition: Definition) => Clerk {
  const { t, i18n } = useTranslation(['ui', 'submissions']);
  const { language } = i18n;
  return (definition) => ({
    language,
    localise: formLocaliser(definition, language),
    staffText: localiser(language, definition.defaultLanguage),
    yes: t('yes'),
    no: t('no'),
    signed: t('submissions:signed'),
  });
}
