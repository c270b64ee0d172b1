import { baseLanguage } from '@intray/core/languages/choose-language';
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

export function allLanguages(inLanguage: string): SelectOption<string>[] {
  return iso
    .getAllCodes()
    .map((value) => ({ value, label: languageName(value, inLanguage) }))
    .sort((one, other) => one.label.localeCompare(other.label, inLanguage));
}
