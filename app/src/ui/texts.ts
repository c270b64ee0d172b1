const en = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  choose: 'Choose…',
  search: 'Search',
  nothingFound: 'Nothing found',
  typeToNarrow: '{{count, number}} matches. Type to narrow them down.',
  loading: 'Loading',
  more: 'More actions',
  retry: 'Try again',
  yes: 'Yes',
  no: 'No',
};

const de: typeof en = {
  back: 'Zurück',
  cancel: 'Abbrechen',
  close: 'Schließen',
  choose: 'Auswählen …',
  search: 'Suchen',
  nothingFound: 'Nichts gefunden',
  typeToNarrow: '{{count, number}} Treffer. Tippen Sie, um sie einzugrenzen.',
  loading: 'Wird geladen',
  more: 'Weitere Aktionen',
  retry: 'Erneut versuchen',
  yes: 'Ja',
  no: 'Nein',
};

export const uiTexts = { en, de };
