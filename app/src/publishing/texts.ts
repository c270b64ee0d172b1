import type { PublishCode } from '@intray/core/publishing/problems';

const en = {
  publish: 'Publish',
  published: 'Version {{version}} is live',
  blocked_one: 'One thing to fix before publishing',
  blocked_other: '{{count}} things to fix before publishing',
  problems: {
    missing_title: 'Enter a title in the default language.',
    no_questions: 'Add at least one field that takes an answer.',
    empty_container: 'It has no fields. Add one, or delete it.',
    duplicate_key: 'Its key is used twice. Give one of the two another.',
    missing_label: 'Enter a label in the default language.',
    type_changed:
      'It was published with another kind of answer, or has moved into or out of a repeating section. Put it back, or add a new field in its place.',
    min_above_max: 'Its minimum is above its maximum.',
    limit_field: 'Its date limit must come from a date field further up.',
    no_options: 'Add at least one option.',
    missing_option_label: 'Enter every option in the default language.',
    duplicate_option: 'Two of its options have the same key.',
    pattern_invalid: 'Its pattern is not a valid regular expression.',
    pattern_unsupported: 'A pattern cannot look ahead, look behind or refer back to a group.',
    pattern_too_complex: 'Its pattern is too complex. Use smaller repeat counts.',
    condition_unknown_field: 'Its condition uses a field that does not exist.',
    condition_later_field:
      'Its condition uses a field that comes later. Move that field further up.',
    condition_operator: 'Its condition makes a comparison that does not suit the field.',
    condition_value: 'Its condition needs a value that the field can have.',
    too_many_fields: 'A form can have {{limit, number}} fields at most.',
    too_many_cells:
      'Repeating sections can hold {{limit, number}} answers in all. Lower the minimum of entries.',
    too_deep: 'Fields can be nested {{limit}} levels deep at most.',
    repeat_in_repeat: 'A repeating section cannot be inside another.',
    too_many_clauses: 'A condition can have {{limit}} parts at most.',
    initial_state: 'Exactly one status must be the initial one.',
    unknown_state: 'It uses a status that does not exist.',
    unknown_role: 'It names a role that this organisation does not have.',
  } satisfies Record<PublishCode, string>,
  confirmTitle: 'Publish version {{version}}',
  confirm: 'Publish now',
};

const de: typeof en = {
  publish: 'Veröffentlichen',
  published: 'Version {{version}} ist veröffentlicht',
  blocked_one: 'Vor dem Veröffentlichen ist ein Punkt zu klären',
  blocked_other: 'Vor dem Veröffentlichen sind {{count}} Punkte zu klären',
  problems: {
    missing_title: 'Geben Sie einen Titel in der Standardsprache ein.',
    no_questions: 'Fügen Sie mindestens ein Feld hinzu, das sich ausfüllen lässt.',
    empty_container: 'Hier gibt es keine Felder. Fügen Sie eines hinzu oder löschen Sie dies.',
    duplicate_key: 'Der Schlüssel wird zweimal verwendet. Ändern Sie einen der beiden.',
    missing_label: 'Geben Sie eine Beschriftung in der Standardsprache ein.',
    type_changed:
      'Das Feld wurde mit einer anderen Art von Antwort veröffentlicht oder in einen Wiederholungsabschnitt hinein- oder aus ihm herausbewegt. Machen Sie das rückgängig oder legen Sie ein neues Feld an.',
    min_above_max: 'Das Minimum liegt über dem Maximum.',
    limit_field: 'Die Datumsgrenze muss aus einem Datumsfeld weiter oben stammen.',
    no_options: 'Fügen Sie mindestens eine Option hinzu.',
    missing_option_label: 'Geben Sie jede Option in der Standardsprache ein.',
    duplicate_option: 'Zwei Optionen haben denselben Schlüssel.',
    pattern_invalid: 'Das Muster ist kein gültiger regulärer Ausdruck.',
    pattern_unsupported:
      'Ein Muster darf weder vorausschauen noch zurückschauen oder auf eine Gruppe verweisen.',
    pattern_too_complex: 'Das Muster ist zu aufwendig. Verwenden Sie kleinere Wiederholungszahlen.',
    condition_unknown_field: 'Die Bedingung verwendet ein Feld, das es nicht gibt.',
    condition_later_field:
      'Die Bedingung verwendet ein späteres Feld. Verschieben Sie es weiter nach oben.',
    condition_operator: 'Der Vergleich in der Bedingung passt nicht zum Feld.',
    condition_value: 'Die Bedingung braucht einen Wert, den das Feld haben kann.',
    too_many_fields: 'Ein Formular darf höchstens {{limit, number}} Felder haben.',
    too_many_cells:
      'Wiederholungsabschnitte fassen zusammen {{limit, number}} Angaben. Senken Sie die Mindestzahl der Einträge.',
    too_deep: 'Felder dürfen höchstens {{limit}} Ebenen tief verschachtelt sein.',
    repeat_in_repeat: 'Ein Wiederholungsabschnitt darf nicht in einem anderen liegen.',
    too_many_clauses: 'Eine Bedingung darf höchstens {{limit}} Teile haben.',
    initial_state: 'Genau ein Status muss der Anfangsstatus sein.',
    unknown_state: 'Hier wird ein Status verwendet, den es nicht gibt.',
    unknown_role: 'Hier wird eine Rolle genannt, die es in dieser Organisation nicht gibt.',
  },
  confirmTitle: 'Version {{version}} veröffentlichen',
  confirm: 'Jetzt veröffentlichen',
};

export const publishingTexts = { en, de };
