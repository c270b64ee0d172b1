import { baseLanguage } from '@intray/core/languages/choose-language';
import { builtInLanguages } from '@intray/core/respondent-texts/catalogue';
import iso from 'iso-639-1';
import { useTranslation } from 'react-i18next';
import type { SelectOption } from '../ui/select';

/** Phones lack `Intl.DisplayNames`, so there a language goes by its own name for itself. */
export function languageName(tag: string, inLanguage: string): string {
  if ('DisplayNames' in Intl)
    return new Intl.DisplayNames(inLanguage, { type: 'language' }).of(tag) ?? tag;
  const name = iso.getNativeName(baseLanguage(tag)) || tag;
  return tag.includes('-') ? `${name} (${tag})` : name;
}

export function useLanguageName(): (tag: string) => string {
  const { language } = useTranslation().i18n;
  return (tag) => languageName(tag, language);
}

/** Lists the languages that have a display name, those with built-in respondent texts first. */
export function listLanguageOptions(locale: string): SelectOption<string>[] {
  const createSortedOptions = (tags: string[]): SelectOption<string>[] =>
    tags
      .map((value) => ({ value, label: languageName(value, locale) }))
      .filter(({ value, label }) => label !== value)
      .sort((left, right) => left.label.localeCompare(right.label, locale));
  const options = [
    ...createSortedOptions(builtInLanguages),
    ...createSortedOptions(iso.getAllCodes()),
  ];
  return options.filter(
    (option, index) => options.findIndex(({ label }) => label === option.label) === index,
  );
}
