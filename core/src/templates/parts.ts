/** What the ready-made forms share. */
import type { Field, Option } from '../forms/schema';
import type { Text } from '../languages/text';
import type { State, Trigger } from '../workflow/schema';

export function text(en: string, de: string): Text {
  return { en, de };
}

export function option(value: string, en: string, de: string): Option {
  return { value, label: text(en, de) };
}

export const received: State = {
  key: 'received',
  label: text('Received', 'Eingegangen'),
  colour: 'blue',
  isInitial: true,
};

export const nameAndAddress: Field[] = [
  {
    key: 'firstName',
    type: 'text',
    label: text('First name', 'Vorname'),
    required: true,
    autocomplete: 'given-name',
    width: 'half',
  },
  {
    key: 'lastName',
    type: 'text',
    label: text('Last name', 'Nachname'),
    required: true,
    autocomplete: 'family-name',
    width: 'half',
  },
  {
    key: 'email',
    type: 'email',
    label: text('E-mail', 'E-Mail-Adresse'),
    required: true,
    autocomplete: 'email',
  },
];

export const declaration: Field = {
  key: 'declaration',
  type: 'checkbox',
  label: text(
    'I confirm that these details are true and complete',
    'Ich bestätige, dass diese Angaben richtig und vollständig sind',
  ),
  required: true,
};

/** It quotes no answer, since anyone can type anyone's address. */
export const receipt: Trigger = {
  id: 'receipt',
  kind: 'submit',
  actions: [
    {
      type: 'email',
      params: {
        to: '{{ values.email }}',
        subject: text('Received: {{ reference }}', 'Eingegangen: {{ reference }}'),
        body: text(
          'Thank you. Please quote {{ reference }} if you contact us.\n\nFollow your case with this private link:\n{{ caseLink }}\n\n{{ organisation }}',
          'Vielen Dank. Bitte nennen Sie bei Rückfragen die Nummer {{ reference }}.\n\nMit diesem persönlichen Link verfolgen Sie Ihren Vorgang:\n{{ caseLink }}\n\n{{ organisation }}',
        ),
      },
    },
  ],
};
