const en = {
  missing: 'Missing ({{count, number}})',
  nothingMissing: 'Nothing is missing',
  fallsBack: 'Missing. People see: {{text}}',
  sheet: 'Excel',
  export: 'Export for a translator',
  import: 'Import Excel or CSV',
  willChange_zero: 'The file changes nothing',
  willChange_one: 'One text will change',
  willChange_other: '{{count, number}} texts will change',
  apply: 'Take them over',
  was: 'was “{{text}}”',
  unknownColumns: 'Left out, since the form has no such language: {{list}}',
  unknownRows: 'Left out, since the form has no such text: {{list}}',
  noHeader:
    'The file needs a row with the heading “id” and the languages beside it, as an exported sheet has.',
  notText:
    'This is neither an .xlsx file nor text in UTF-8. Save it as an Excel workbook, or as “CSV UTF-8”.',
  kinds: {
    title: 'Title',
    confirmation: 'Confirmation',
    page: 'Page',
    label: 'Label',
    help: 'Help text',
    patternMessage: 'Message',
    option: 'Option',
    status: 'Status',
    button: 'Button',
    builtIn: 'Built-in text',
    subject: 'E-mail subject',
    body: 'Message',
    letter: 'Letter',
  },
  takeOriginals: 'Also take the texts in {{language}} that differ from the form’s ({{count}})',
};

const de: typeof en = {
  missing: 'Fehlend ({{count, number}})',
  nothingMissing: 'Es fehlt nichts',
  fallsBack: 'Fehlt. Angezeigt wird: {{text}}',
  sheet: 'Excel',
  export: 'Zum Übersetzen exportieren',
  import: 'Excel oder CSV importieren',
  willChange_zero: 'Die Datei ändert nichts',
  willChange_one: 'Ein Text ändert sich',
  willChange_other: '{{count, number}} Texte ändern sich',
  apply: 'Übernehmen',
  was: 'zuvor „{{text}}“',
  unknownColumns: 'Ausgelassen, da das Formular diese Sprache nicht hat: {{list}}',
  unknownRows: 'Ausgelassen, da das Formular diesen Text nicht hat: {{list}}',
  noHeader:
    'Die Datei braucht eine Zeile mit der Überschrift „id“ und den Sprachen daneben, wie eine exportierte Tabelle.',
  notText:
    'Das ist weder eine .xlsx-Datei noch Text in UTF-8. Speichern Sie sie als Excel-Arbeitsmappe oder als „CSV UTF-8“.',
  kinds: {
    title: 'Titel',
    confirmation: 'Bestätigung',
    page: 'Seite',
    label: 'Beschriftung',
    help: 'Hilfetext',
    patternMessage: 'Meldung',
    option: 'Option',
    status: 'Status',
    button: 'Schaltfläche',
    builtIn: 'Eingebauter Text',
    subject: 'E-Mail-Betreff',
    body: 'Nachricht',
    letter: 'Schreiben',
  },
  takeOriginals:
    'Auch die Texte auf {{language}} übernehmen, die vom Formular abweichen ({{count}})',
};

export const translatingTexts = { en, de };
