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

/** Creates a `Text` in English and German, plus `defaultLanguage`, which publishing requires. */
export function createStaffText(defaultLanguage: string, en: string, de: string): Text {
  return { en, de, [defaultLanguage]: { en, de }[interfaceLanguageFor([defaultLanguage])] };
}
