const en = {
  forms: 'Forms',
  inboxes: 'Inboxes',
  settings: 'Settings',
  mainNavigation: 'Main',
  organisations: 'Organisations',
  newOrganisation: 'New organisation',
  signOut: 'Sign out',
  trial_zero: 'Trial ended',
  trial_one: 'Trial: one day left',
  trial_other: 'Trial: {{count}} days left',
  copy: 'Copy',
  copied: 'Copied',
  now: 'Now',
  minutes: '{{minutes}} min',
  hours: '{{hours}} h',
  yesterday: 'Yesterday',
};

const de: typeof en = {
  forms: 'Formulare',
  inboxes: 'Postfächer',
  settings: 'Einstellungen',
  mainNavigation: 'Hauptmenü',
  organisations: 'Organisationen',
  newOrganisation: 'Neue Organisation',
  signOut: 'Abmelden',
  trial_zero: 'Testphase beendet',
  trial_one: 'Testphase: noch ein Tag',
  trial_other: 'Testphase: noch {{count}} Tage',
  copy: 'Kopieren',
  copied: 'Kopiert',
  now: 'Jetzt',
  minutes: '{{minutes}} Min.',
  hours: '{{hours}} Std.',
  yesterday: 'Gestern',
};

export const shellTexts = { en, de };
