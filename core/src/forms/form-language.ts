import { chooseLanguage } from '../languages/choose-language';
import { localiser, type Localise } from '../languages/text';
import type { Definition } from './schema';

/** The language to show a form in: the first wish it offers, else its default. */
export function formLanguage(
  definition: Definition,
  wishes: readonly (string | null | undefined)[],
): string {
  return chooseLanguage(definition.languages, wishes) ?? definition.defaultLanguage;
}

/** Reads a form's texts as near to `language` as the form allows. */
export function formLocaliser(definition: Definition, language: string): Localise {
  return localiser(formLanguage(definition, [language]), definition.defaultLanguage);
}
