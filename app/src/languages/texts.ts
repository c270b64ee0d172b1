const en = {
  languages: 'Languages',
  default: 'Default',
  actionsFor: 'Actions for {{language}}',
  makeDefault: 'Make it the default',
  remove: 'Remove',
  add: 'Another language',
  addPrompt: 'Add a language…',
  other: 'Another, by its code…',
  code: 'Language code',
  codeHint: 'A BCP 47 tag, such as de-CH, zh-Hant or hsb.',
  addCode: 'Add language',
};

const de: typeof en = {
  languages: 'Sprachen',
  default: 'Standard',
  actionsFor: 'Aktionen für {{language}}',
  makeDefault: 'Zum Standard machen',
  remove: 'Entfernen',
  add: 'Weitere Sprache',
  addPrompt: 'Sprache hinzufügen …',
  other: 'Andere, nach Sprachcode …',
  code: 'Sprachcode',
  codeHint: 'Ein BCP-47-Kürzel wie de-CH, zh-Hant oder hsb.',
  addCode: 'Sprache hinzufügen',
};

export const languageTexts = { en, de };
