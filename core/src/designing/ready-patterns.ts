import type { Text } from '../languages/text';

export const readyPatterns = {
  postcode: {
    pattern: '[0-9]{5}',
    patternMessage: {
      en: 'Enter a postcode of five digits',
      de: 'Geben Sie eine fünfstellige Postleitzahl ein',
    },
  },
  phone: {
    pattern: '\\+?[0-9(][0-9 ()/.-]{5,24}',
    patternMessage: {
      en: 'Enter a phone number like +49 30 1234567',
      de: 'Geben Sie eine Telefonnummer wie 030 1234567 ein',
    },
  },
  iban: {
    pattern: '[A-Za-z]{2}[0-9]{2}( ?[A-Za-z0-9]){11,30}',
    patternMessage: {
      en: 'Enter an IBAN like DE02 1203 0000 0000 2020 51',
      de: 'Geben Sie eine IBAN wie DE02 1203 0000 0000 2020 51 ein',
    },
  },
} satisfies Record<string, { pattern: string; patternMessage: Text }>;
