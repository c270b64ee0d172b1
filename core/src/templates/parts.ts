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

/** Uses the same text as a state's internal and public label. */
export function createStateLabels(en: string, de: string): Pick<State, 'label' | 'publicLabel'> {
  return { label: text(en, de), publicLabel: text(en, de) };
}

/** On entering `toState`, creates a shared PDF letter and e-mails it to the respondent. */
export function createLetterTrigger(id: string, toState: string, en: string, de: string): Trigger {
  const letter = text(
    `Dear {{ values.firstName }} {{ values.lastName }},\n\n${en}\n\n{{ comment }}\n\nYours sincerely,\n{{ organisation }}`,
    `Guten Tag {{ values.firstName }} {{ values.lastName }},\n\n${de}\n\n{{ comment }}\n\nMit freundlichen Grüßen\n{{ organisation }}`,
  );
  const title = text('Decision', 'Entscheidung');
  const subject = text('Our decision on {{ reference }}', 'Unsere Entscheidung zu {{ reference }}');
  const body = text(
    'Our decision is attached.\n\n{{ caseLink }}',
    'Unsere Entscheidung finden Sie im Anhang.\n\n{{ caseLink }}',
  );
  return {
    id,
    kind: 'statusChange',
    toState,
    actions: [
      {
        type: 'document',
        stopOnError: true,
        params: { format: 'pdf', title, letter, isShared: true },
      },
      { type: 'email', params: { to: '{{ values.email }}', documents: 'rule', subject, body } },
    ],
  };
}
