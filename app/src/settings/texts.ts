const en = {
  account: 'Your account',
  language: 'Interface language',
  deviceLanguage: 'Same as this device',
  organisation: 'Organisation',
};

const de: typeof en = {
  account: 'Ihr Konto',
  language: 'Sprache der Oberfläche',
  deviceLanguage: 'Wie dieses Gerät',
  organisation: 'Organisation',
};

export const settingsTexts = { en, de };
