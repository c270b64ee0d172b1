/**
 * The built-in words around a form. They follow the form's language and not the interface's, and
 * both fill views share them. All but the English ones are model-translated.
 */
import type { Definition } from '../forms/schema';
import { chooseLanguage } from '../languages/choose-language';
import { de } from './de';
import { en, type RespondentTexts } from './en';
import { fr } from './fr';

const catalogue = { en, de, fr };

const builtInLanguages = Object.keys(catalogue) as (keyof typeof catalogue)[];

/** The built-in language that meets the first wish it can. */
export function builtInLanguage(wishes: string[]): keyof typeof catalogue {
  return chooseLanguage(builtInLanguages, wishes) ?? 'en';
}

export function builtInTexts(wishes: string[]): RespondentTexts {
  return catalogue[builtInLanguage(wishes)];
}

export function respondentTexts(definition: Definition, language: string): RespondentTexts {
  return builtInTexts([language, definition.defaultLanguage]);
}
