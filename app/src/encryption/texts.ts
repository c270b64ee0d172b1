const en = {
  encrypt: 'Encrypt the answers',
  encryptHint:
    'From the next version on, only devices that hold the organisation’s key can read what is sent.',
  key: 'The organisation’s key',
  noKey:
    'Encrypted forms need a key. An Administrator makes it on their device, and the server never sees its private half.',
  keyHint: 'Encrypted forms can be opened on the devices below, and with the recovery sheet.',
  exposed:
    'A device that had the key is no longer trusted. Make a new key, so that it cannot open new submissions.',
  newKey: 'Make a new key',
  saveFirst:
    '1. Save the recovery sheet, and keep it somewhere safe away from this device. Without it, losing your devices means losing every encrypted item.',
  thenProve: '2. Enter it again, to prove that it was saved.',
  saveSheet: 'Save the recovery sheet',
  sheet: 'Recovery sheet',
  sheetHint: 'Paste it, or type its first key.',
  openSheet: 'Open its file',
  sheetText:
    'Intray recovery sheet of {{name}}. It opens all encrypted items so far. Keep it secret.',
  notThisSheet: 'This is not the sheet that you have just saved',
  useKey: 'Use this key',
  thisDevice: 'This device',
  holds: 'This device holds the key.',
  lacks: 'This device cannot open encrypted items yet.',
  asked: 'Ask someone listed below to open this page, and read them this fingerprint:',
  ask: 'Ask for the key',
  recover: 'Use the recovery sheet',
  unlock: 'Unlock',
  holders: 'Devices',
  waiting: 'waiting for the key',
  getAccess: 'Get access',
  print: 'Print',
  grant: {
    button: 'Grant',
    hint: 'Have them read you the fingerprint on their screen, by voice or in person. Go on only if it is this one.',
    confirm: 'They match',
  },
  remove: {
    button: 'Remove',
    hint: 'If it held the key, make a new one afterwards.',
    confirm: 'Remove this device',
  },
  seals: {
    open: 'Decrypted on this device',
    locked: 'This item is encrypted, and this device has no key.',
    broken: 'This item cannot be decrypted. It is damaged, or was not made for your key.',
    invalid:
      'These answers break the form’s rules, so they did not come through the form as it is. Check them.',
  },
  rows: {
    locked: 'Encrypted',
    broken: 'Cannot be decrypted',
    invalid: 'To check',
  },
  lostKey:
    'Replace the key only if the sheet and all devices are lost. Every device loses the old key, and the items so far open only with the old sheet.',
  replaceLostKey: 'Replace a lost key',
  searchNotSaved: 'The search words are not saved, since this inbox has encrypted items.',
  notSearched: 'Encrypted answers were not searched, since this device has no key.',
  notSorted: 'Encrypted answers are sorted as if they were empty.',
  lockedNote: '(Encrypted note)',
};

const de: typeof en = {
  encrypt: 'Angaben verschlüsseln',
  encryptHint:
    'Ab der nächsten Version können nur Geräte mit dem Schlüssel der Organisation lesen, was eingeht.',
  key: 'Schlüssel der Organisation',
  noKey:
    'Verschlüsselte Formulare brauchen einen Schlüssel. Die Administration erstellt ihn auf ihrem Gerät; den privaten Teil sieht der Server nie.',
  keyHint:
    'Verschlüsselte Formulare lassen sich auf den Geräten unten und mit dem Wiederherstellungsblatt öffnen.',
  exposed:
    'Einem Gerät mit dem Schlüssel wird nicht mehr vertraut. Erstellen Sie einen neuen, damit es neue Vorgänge nicht öffnen kann.',
  newKey: 'Neuen Schlüssel erstellen',
  saveFirst:
    '1. Speichern Sie das Wiederherstellungsblatt und verwahren Sie es sicher, getrennt von diesem Gerät. Ohne das Blatt sind mit Ihren Geräten auch alle verschlüsselten Vorgänge verloren.',
  thenProve: '2. Geben Sie es erneut ein, als Nachweis, dass es gespeichert ist.',
  saveSheet: 'Wiederherstellungsblatt speichern',
  sheet: 'Wiederherstellungsblatt',
  sheetHint: 'Fügen Sie es ein oder tippen Sie den ersten Schlüssel ab.',
  openSheet: 'Datei öffnen',
  sheetText:
    'Intray-Wiederherstellungsblatt von {{name}}. Es öffnet alle bisherigen verschlüsselten Vorgänge. Halten Sie es geheim.',
  notThisSheet: 'Das ist nicht das eben gespeicherte Blatt',
  useKey: 'Diesen Schlüssel verwenden',
  thisDevice: 'Dieses Gerät',
  holds: 'Dieses Gerät hat den Schlüssel.',
  lacks: 'Dieses Gerät kann verschlüsselte Vorgänge noch nicht öffnen.',
  asked:
    'Bitten Sie eine der Personen unten, diese Seite zu öffnen, und lesen Sie ihr diesen Fingerabdruck vor:',
  ask: 'Schlüssel anfordern',
  recover: 'Wiederherstellungsblatt verwenden',
  unlock: 'Entsperren',
  holders: 'Geräte',
  waiting: 'wartet auf den Schlüssel',
  getAccess: 'Zugang erhalten',
  print: 'Drucken',
  grant: {
    button: 'Erteilen',
    hint: 'Lassen Sie sich den Fingerabdruck vom Bildschirm vorlesen, am Telefon oder persönlich. Fahren Sie nur fort, wenn es dieser ist.',
    confirm: 'Sie stimmen überein',
  },
  remove: {
    button: 'Entfernen',
    hint: 'Falls es den Schlüssel hatte, erstellen Sie danach einen neuen.',
    confirm: 'Dieses Gerät entfernen',
  },
  seals: {
    open: 'Auf diesem Gerät entschlüsselt',
    locked: 'Dieser Vorgang ist verschlüsselt, und dieses Gerät hat keinen Schlüssel.',
    broken:
      'Dieser Vorgang lässt sich nicht entschlüsseln. Er ist beschädigt oder nicht für Ihren Schlüssel bestimmt.',
    invalid:
      'Diese Angaben verstoßen gegen die Regeln des Formulars und kamen also nicht unverändert darüber. Prüfen Sie sie.',
  },
  rows: {
    locked: 'Verschlüsselt',
    broken: 'Nicht entschlüsselbar',
    invalid: 'Zu prüfen',
  },
  lostKey:
    'Ersetzen Sie den Schlüssel nur, wenn das Blatt und alle Geräte verloren sind. Jedes Gerät verliert den alten Schlüssel, und die bisherigen Vorgänge öffnet nur noch das alte Blatt.',
  replaceLostKey: 'Verlorenen Schlüssel ersetzen',
  searchNotSaved:
    'Die Suchwörter werden nicht gespeichert, da es hier verschlüsselte Vorgänge gibt.',
  notSearched:
    'Verschlüsselte Angaben wurden nicht durchsucht, da dieses Gerät keinen Schlüssel hat.',
  notSorted: 'Verschlüsselte Angaben werden wie leere sortiert.',
  lockedNote: '(Verschlüsselte Notiz)',
};

export const encryptionTexts = { en, de };
