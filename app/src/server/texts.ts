import type { ErrorCode } from '@intray/core/api/problems';

const en = {
  offline: 'Offline. Showing what was loaded last.',
  noPermission: 'No permission',
  notFound: 'Not found',
  notLoaded: 'This could not be loaded',
  errors: {
    malformed_request: 'The server could not read this. Reload and try again.',
    not_signed_in: 'You have been signed out. Sign in again.',
    wrong_code: 'This code is wrong or has expired. Check it, or ask for a new one.',
    forbidden: 'You do not have permission to do this. Ask an Administrator.',
    not_found: 'It does not exist, or it belongs to another inbox or organisation.',
    stale_revision: 'Someone else changed this in the meantime. Look at it again first.',
    id_reused: 'This was already sent with other answers.',
    button_unavailable: 'This button no longer applies to the item.',
    version_retired: 'This version of the form no longer takes submissions.',
    too_large: 'This is too large to send.',
    unsupported_media_type: 'The server does not take this kind of content.',
    invalid_request: 'Something in this is not valid. Check what you entered.',
    invalid_answers: 'Some answers are not valid.',
    form_over_limit: 'The form is past one of its limits.',
    not_publishable: 'The form is not ready to be published.',
    too_many_codes:
      'Too many codes were asked for. Use one that you have, or try again in an hour.',
    too_many_requests: 'Too many requests. Wait a minute and try again.',
    internal_error: 'Something went wrong on our side. Try again.',
    unavailable: 'The server cannot be reached. Check your connection and try again.',
    trial_expired: 'The trial has ended. Upgrade to publish and to receive submissions again.',
    claimed: 'A colleague has claimed this item.',
    in_use: 'This cannot be deleted while it is in use.',
    name_taken: 'This name is taken. Choose another.',
    last_administrator:
      'This would leave no Administrator. Make someone else one first, and wait until they have signed in.',
    last_inbox: 'The organisation needs at least one inbox.',
    all_staff_is_fixed: 'The group of all staff can only be renamed.',
    mail_cap:
      'That is more mail than the organisation may still send today. Try fewer, or try tomorrow.',
    not_open_yet: 'The form is not open yet.',
    form_closed: 'The form is closed.',
    form_full: 'The form has as many submissions as it takes.',
    missing_files: 'A file has not arrived. Add it again.',
    not_a_logo: 'A logo must be a PNG or JPEG picture of up to 512 KB.',
    unreadable_file: 'The file cannot be read. It may be damaged or of another kind.',
    faulty_file: 'The file cannot be used:',
    connection_failed:
      'The other system could not be reached. An Administrator can test the connection in Settings.',
    nothing_failed: 'No action of this item has failed.',
    cannot_read: 'That person may not open this item.',
    too_many_items: 'More than 10,000 items match. Narrow the filter, for example by date.',
    export_too_large:
      'This export is too large: it can hold 100 MB of answers, less in Excel, and 500 MB of files. Narrow the filter.',
    unknown_placeholders: 'No form has these placeholders (filters do not work in Word):',
    template_misfits: 'This template is for another form.',
    wrong_password: 'The user name or password is wrong.',
    no_directory: 'No organisation with this short name signs in through a directory.',
    no_mapped_group: 'You are in no group that has access. Ask your Administrator.',
    no_address: 'The directory has no e-mail address for you. Ask your Administrator.',
    address_taken:
      'Your address belongs to an Administrator, who signs in by e-mail code, or to another entry of the directory.',
    too_many_tries: 'Too many wrong passwords. Wait 15 minutes.',
    encryption_required: 'This item is encrypted, and takes no comment. Add a note instead.',
    no_encryption_key: 'An Administrator must first make a key in Settings › Encryption.',
    no_device_key: 'This browser cannot keep a key. It needs HTTPS, storage and a recent version.',
    sealed: 'This needs the key, which you can ask for in Settings › Encryption.',
    wrong_key: 'This is not the newest recovery sheet, or it was mistyped.',
    needs_https:
      'Passwords must not travel unencrypted. The operator must serve Intray over HTTPS first.',
    not_a_directory_group: 'Pick the directory’s group from the list, or enter its full DN.',
    needs_second_person: 'Someone else must press this button.',
    item_closed: 'The item is closed.',
    no_case_link: 'The private link was revoked or has expired. See More actions › Case page.',
    nothing_asked: 'No correction is asked for.',
    status_not_mapped: 'The item or the workflow has changed. Start again.',
  } satisfies Record<ErrorCode, string>,
  uses: {
    user: 'Users',
    token: 'API tokens',
    group: 'Groups',
    inbox: 'Inboxes',
    form: 'Forms',
    workflow: 'Workflows',
    item: 'Items',
  },
  offlineFilling: 'You are offline. You can go on: the form is sent once you are back.',
};

const de: typeof en = {
  offline: 'Offline. Sie sehen den zuletzt geladenen Stand.',
  noPermission: 'Keine Berechtigung',
  notFound: 'Nicht gefunden',
  notLoaded: 'Das konnte nicht geladen werden',
  errors: {
    malformed_request:
      'Der Server konnte das nicht lesen. Laden Sie neu und versuchen Sie es erneut.',
    not_signed_in: 'Sie wurden abgemeldet. Melden Sie sich erneut an.',
    wrong_code:
      'Dieser Code ist falsch oder abgelaufen. Prüfen Sie ihn oder fordern Sie einen neuen an.',
    forbidden: 'Dafür fehlt Ihnen die Berechtigung. Wenden Sie sich an die Administration.',
    not_found:
      'Das gibt es nicht, oder es gehört zu einem anderen Postfach oder einer anderen Organisation.',
    stale_revision: 'Jemand hat das inzwischen geändert. Sehen Sie es sich zuerst noch einmal an.',
    id_reused: 'Das wurde bereits mit anderen Angaben gesendet.',
    button_unavailable: 'Diese Schaltfläche gilt für den Vorgang nicht mehr.',
    version_retired: 'Diese Version des Formulars nimmt nichts mehr an.',
    too_large: 'Das ist zu groß zum Senden.',
    unsupported_media_type: 'Diese Art von Inhalt nimmt der Server nicht an.',
    invalid_request: 'Etwas daran ist ungültig. Prüfen Sie Ihre Eingaben.',
    invalid_answers: 'Einige Angaben sind ungültig.',
    form_over_limit: 'Das Formular überschreitet eine seiner Grenzen.',
    not_publishable: 'Das Formular kann noch nicht veröffentlicht werden.',
    too_many_codes:
      'Es wurden zu viele Codes angefordert. Nutzen Sie einen davon oder versuchen Sie es in einer Stunde erneut.',
    too_many_requests: 'Zu viele Anfragen. Warten Sie eine Minute und versuchen Sie es erneut.',
    internal_error: 'Bei uns ist etwas schiefgegangen. Versuchen Sie es erneut.',
    unavailable:
      'Der Server ist nicht erreichbar. Prüfen Sie Ihre Verbindung und versuchen Sie es erneut.',
    trial_expired:
      'Die Testphase ist beendet. Mit einem Upgrade können Sie wieder veröffentlichen und Vorgänge empfangen.',
    claimed: 'Jemand anderes hat diesen Vorgang übernommen.',
    in_use: 'Das lässt sich nicht löschen, solange es verwendet wird.',
    name_taken: 'Dieser Name ist vergeben. Wählen Sie einen anderen.',
    last_administrator:
      'Danach gäbe es keine Administration mehr. Geben Sie die Rolle zuerst jemand anderem und warten Sie dessen Anmeldung ab.',
    last_inbox: 'Die Organisation braucht mindestens ein Postfach.',
    all_staff_is_fixed: 'Die Gruppe aller Mitarbeitenden lässt sich nur umbenennen.',
    mail_cap:
      'So viele E-Mails darf die Organisation heute nicht mehr senden. Versuchen Sie es mit weniger oder morgen.',
    not_open_yet: 'Das Formular ist noch nicht geöffnet.',
    form_closed: 'Das Formular ist geschlossen.',
    form_full: 'Das Formular hat so viele Vorgänge, wie es annimmt.',
    missing_files: 'Eine Datei ist nicht angekommen. Fügen Sie sie erneut hinzu.',
    not_a_logo: 'Ein Logo muss ein PNG- oder JPEG-Bild mit höchstens 512 KB sein.',
    unreadable_file:
      'Die Datei lässt sich nicht lesen. Sie ist vielleicht beschädigt oder von anderer Art.',
    faulty_file: 'Die Datei ist nicht verwendbar:',
    connection_failed:
      'Das andere System ist nicht erreichbar. Die Administration kann die Verbindung in den Einstellungen testen.',
    nothing_failed: 'Bei diesem Vorgang ist keine Aktion fehlgeschlagen.',
    cannot_read: 'Diese Person darf den Vorgang nicht öffnen.',
    too_many_items: 'Mehr als 10.000 Vorgänge passen. Grenzen Sie den Filter ein, etwa nach Datum.',
    export_too_large:
      'Dieser Export ist zu groß: Er fasst 100 MB Angaben, in Excel weniger, und 500 MB Dateien. Grenzen Sie den Filter ein.',
    unknown_placeholders:
      'Diese Platzhalter gibt es in keinem Formular (Filter wirken in Word nicht):',
    template_misfits: 'Diese Vorlage gehört zu einem anderen Formular.',
    wrong_password: 'Benutzername oder Passwort ist falsch.',
    no_directory: 'Keine Organisation mit diesem Kurznamen meldet sich über ein Verzeichnis an.',
    no_mapped_group: 'Sie sind in keiner Gruppe mit Zugang. Wenden Sie sich an die Administration.',
    no_address: 'Im Verzeichnis fehlt Ihre E-Mail-Adresse. Wenden Sie sich an die Administration.',
    address_taken:
      'Ihre Adresse gehört zur Administration, die sich per E-Mail-Code anmeldet, oder zu einem anderen Eintrag im Verzeichnis.',
    too_many_tries: 'Zu viele falsche Passwörter. Warten Sie 15 Minuten.',
    encryption_required:
      'Dieser Vorgang ist verschlüsselt und nimmt keinen Kommentar an. Schreiben Sie stattdessen eine Notiz.',
    no_encryption_key:
      'Die Administration muss zuerst unter Einstellungen › Verschlüsselung einen Schlüssel erstellen.',
    no_device_key:
      'Dieser Browser kann keinen Schlüssel speichern. Er braucht HTTPS, Speicher und eine aktuelle Version.',
    sealed:
      'Dafür braucht es den Schlüssel, den Sie unter Einstellungen › Verschlüsselung anfordern.',
    wrong_key: 'Das ist nicht das neueste Wiederherstellungsblatt, oder es wurde falsch abgetippt.',
    needs_https:
      'Passwörter dürfen nicht unverschlüsselt übertragen werden. Der Betreiber muss Intray erst über HTTPS anbieten.',
    not_a_directory_group:
      'Wählen Sie die Gruppe des Verzeichnisses aus der Liste, oder geben Sie ihren vollständigen DN ein.',
    needs_second_person: 'Diese Schaltfläche muss eine andere Person wählen.',
    item_closed: 'Der Vorgang ist abgeschlossen.',
    no_case_link:
      'Der persönliche Link wurde widerrufen oder ist verfallen. Siehe Weitere Aktionen › Vorgangsseite.',
    nothing_asked: 'Es ist keine Korrektur angefordert.',
    status_not_mapped: 'Vorgang oder Ablauf haben sich geändert. Beginnen Sie neu.',
  },
  uses: {
    user: 'Personen',
    token: 'API-Token',
    group: 'Gruppen',
    inbox: 'Postfächer',
    form: 'Formulare',
    workflow: 'Abläufe',
    item: 'Vorgänge',
  },
  offlineFilling: 'Sie sind offline. Sie können weitermachen: Das Formular wird später gesendet.',
};

export const serverTexts = { en, de };
