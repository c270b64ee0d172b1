const en = {
  published: 'Published v{{version}}',
  unpublishedChanges: 'Unpublished changes',
  saved: 'Saved',
  notSaved: 'Not saved yet',
  saveDraft: 'Save draft',
  draftSaved: 'Draft saved',
  undo: 'Undo',
  redo: 'Redo',
  saveFailed: 'Your changes are still here, but not saved. {{reason}}',
  conflict: 'Someone else has saved this form since you opened it, so your changes are not saved.',
  keepCopy: 'Save mine as a copy',
  takeTheirs: 'Open theirs',
  copyName: '{{name}} (copy)',
  copySaved: 'Saved as “{{name}}”',
  merged: 'A colleague’s changes were added to yours',
};

const de: typeof en = {
  published: 'Veröffentlicht v{{version}}',
  unpublishedChanges: 'Unveröffentlichte Änderungen',
  saved: 'Gespeichert',
  notSaved: 'Nicht gespeichert',
  saveDraft: 'Entwurf speichern',
  draftSaved: 'Entwurf gespeichert',
  undo: 'Rückgängig',
  redo: 'Wiederholen',
  saveFailed: 'Ihre Änderungen sind noch da, aber nicht gespeichert. {{reason}}',
  conflict:
    'Jemand hat dieses Formular gespeichert, seit Sie es geöffnet haben. Ihre Änderungen sind daher nicht gespeichert.',
  keepCopy: 'Meine Fassung als Kopie speichern',
  takeTheirs: 'Andere Fassung öffnen',
  copyName: '{{name}} (Kopie)',
  copySaved: 'Gespeichert als „{{name}}“',
  merged: 'Änderungen aus dem Team wurden mit Ihren zusammengeführt',
};

export const draftingTexts = { en, de };
