const en = {
  languages: 'Languages',
  default: 'Default',
  actionsFor: 'Actions for {{language}}',
  makeDefault: 'Make it the default',
  remove: 'Remove',
  add: 'Another language',
  addPrompt: 'Add a language…',
};

const de: typeof en = {
  languages: 'Sprachen',
  default: 'Standard',
  actionsFor: 'Aktionen für {{language}}',
  makeDefault: 'Zum Standard machen',
  remove: 'Entfernen',
  add: 'Weitere Sprache',
  addPrompt: 'Sprache hinzufügen …',
};

export const languageTexts = { en, de };
