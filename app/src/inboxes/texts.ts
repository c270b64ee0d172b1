const en = {
  search: 'Search answers',
  views: {
    all: 'All',
    open: 'Open',
    unread: 'Unread',
    closed: 'Closed',
    mine: 'Mine',
  },
  columns: {
    name: 'Name',
    reference: 'Reference',
    summary: 'Summary',
    form: 'Form',
    status: 'Status',
    received: 'Received',
  },
  unreadCount: '{{amount}} unread',
  allRead: 'Nothing unread',
  noInboxes: 'No inbox is open to you',
  noInboxesHint: 'Ask an Administrator to add you to a group that owns one.',
  empty: 'Nothing has arrived yet',
  emptyHint: 'Publish a form and share its link. What people send appears here.',
  noMatch: 'No item matches',
  showAll: 'Show all items',
  settings: {
    new: 'New inbox',
    owners: 'Owner groups',
    ownersHint: 'Their members can read the items, if they may process. Administrators always can.',
    onlyAdministrators: 'Administrators only',
    columns: 'Columns',
    columnsHint: 'Without any, the list shows a summary of each item.',
    addColumn: 'Add a column…',
    anotherColumn: 'Another column',
  },
  claimedBy: 'Claimed by {{name}}',
};

const de: typeof en = {
  search: 'Angaben durchsuchen',
  views: {
    all: 'Alle',
    open: 'Offen',
    unread: 'Ungelesen',
    closed: 'Abgeschlossen',
    mine: 'Meine',
  },
  columns: {
    name: 'Name',
    reference: 'Vorgangsnummer',
    summary: 'Kurzinfo',
    form: 'Formular',
    status: 'Status',
    received: 'Eingang',
  },
  unreadCount: '{{amount}} ungelesen',
  allRead: 'Nichts ungelesen',
  noInboxes: 'Kein Postfach ist für Sie freigegeben',
  noInboxesHint: 'Bitten Sie die Administration, Sie in eine Gruppe mit Postfach aufzunehmen.',
  empty: 'Noch nichts eingegangen',
  emptyHint:
    'Veröffentlichen Sie ein Formular und teilen Sie seinen Link. Was eingesendet wird, erscheint hier.',
  noMatch: 'Kein Vorgang passt dazu',
  showAll: 'Alle Vorgänge zeigen',
  settings: {
    new: 'Neues Postfach',
    owners: 'Zuständige Gruppen',
    ownersHint:
      'Ihre Mitglieder können die Vorgänge lesen, sofern sie bearbeiten dürfen. Die Administration kann es immer.',
    onlyAdministrators: 'Nur die Administration',
    columns: 'Spalten',
    columnsHint: 'Ohne Spalten zeigt die Liste zu jedem Vorgang eine Kurzinfo.',
    addColumn: 'Spalte hinzufügen …',
    anotherColumn: 'Weitere Spalte',
  },
  claimedBy: 'Übernommen von {{name}}',
};

export const inboxTexts = { en, de };
