/**
 * The built-in words around a form. They follow the form's language and not the interface's, and
 * both fill views share them. All but the English ones are model-translated.
 */
import type { Definition } from '../forms/schema';
import { chooseLanguage } from '../languages/choose-language';
import { isWritten, type Text } from '../languages/text';
import { ar } from './ar';
import { de } from './de';
import { en, type RespondentTexts } from './en';
import { es } from './es';
import { fr } from './fr';
import { it } from './it';
import { pl } from './pl';
import { tr } from './tr';
import { uk } from './uk';

const catalogue = { en, de, fr, es, it, pl, tr, uk, ar };

export const builtInLanguages = Object.keys(catalogue) as (keyof typeof catalogue)[];

/** The built-in language that meets the first wish it can. */
export function builtInLanguage(wishes: string[]): keyof typeof catalogue {
  return chooseLanguage(builtInLanguages, wishes) ?? 'en';
}

export function builtInTexts(wishes: string[]): RespondentTexts {
  return catalogue[builtInLanguage(wishes)];
}

/** One built-in text, in those of the languages that have it. */
export function builtInIn(languages: string[], name: keyof RespondentTexts): Text {
  const known = languages.filter((tag) => chooseLanguage(builtInLanguages, [tag]));
  return Object.fromEntries(known.map((tag) => [tag, builtInTexts([tag])[name]]));
}

/** The form's own wording where it has one, else the built-in one, else as in its default language. */
export function respondentTexts(
  definition: Pick<Definition, 'defaultLanguage' | 'texts'>,
  language: string,
): RespondentTexts {
  const { defaultLanguage, texts = {} } = definition;
  const hasOwnBase = language === defaultLanguage || chooseLanguage(builtInLanguages, [language]);
  const own = Object.entries(texts).flatMap(([name, text]) =>
    isWritten(text, language) ? [[name, text[language]] as const] : [],
  );
  return {
    ...(hasOwnBase ? builtInTexts([language]) : respondentTexts(definition, defaultLanguage)),
    ...Object.fromEntries(own),
  };
}
