import { chooseLanguage } from './choose-language';
import type { Text } from './text';

/** The languages of the management screens and of the mail that the product sends to staff. */
export const interfaceLanguages = ['en', 'de'] as const;

export type InterfaceLanguage = (typeof interfaceLanguages)[number];

export function interfaceLanguageFor(
  wishes: readonly (string | null | undefined)[],
): InterfaceLanguage {
  return chooseLanguage(interfaceLanguages, wishes) ?? 'en';
}

/** A built-in text for staff, as part of a form. A form needs every text in its default language too. */
export function staffText(defaultLanguage: string, en: string, de: string): Text {
  return { en, de, [defaultLanguage]: { en, de }[interfaceLanguageFor([defaultLanguage])] };
}
