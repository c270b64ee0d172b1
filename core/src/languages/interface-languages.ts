import { chooseLanguage } from './choose-language';

/** The languages of the management screens and of the mail that the product sends to staff. */
export const interfaceLanguages = ['en', 'de'] as const;

export type InterfaceLanguage = (typeof interfaceLanguages)[number];

export function interfaceLanguageFor(
  wishes: readonly (string | null | undefined)[],
): InterfaceLanguage {
  return chooseLanguage(interfaceLanguages, wishes) ?? 'en';
}
