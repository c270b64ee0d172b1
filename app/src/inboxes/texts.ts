const en = {
  search: 'Search answers',
  views: { all: 'All', open: 'Open', unread: 'Unread', closed: 'Closed' },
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
};

const de: typeof en = {
  search: 'Angaben durchsuchen',
  views: { all: 'Alle', open: 'Offen', unread: 'Ungelesen', closed: 'Abgeschlossen' },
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
};

export const inboxTexts = { en, de };
