import type { FormFile } from '../forms/form-file';
import type { Field } from '../forms/schema';
import { statusButton } from '../workflow/default-workflow';
import { createStateLabels, nameAndAddress, option, receipt, received, text } from './parts';

const inPerson = { fieldKey: 'attendance', operator: 'eq', value: 'inPerson' } as const;

const fields: Field[] = [
  ...nameAndAddress,
  {
    key: 'attendance',
    type: 'choice',
    label: text('How will you attend?', 'Wie nehmen Sie teil?'),
    required: true,
    options: [option('inPerson', 'In person', 'Vor Ort'), option('online', 'Online', 'Online')],
  },
  {
    key: 'sessions',
    type: 'choice',
    label: text('Sessions', 'Programmpunkte'),
    multiple: true,
    options: [
      option('keynote', 'Opening talk', 'Eröffnungsvortrag'),
      option('workshop', 'Workshop', 'Workshop'),
      option('panel', 'Panel discussion', 'Podiumsdiskussion'),
    ],
  },
  {
    key: 'meal',
    type: 'choice',
    label: text('Lunch', 'Mittagessen'),
    required: true,
    visibleIf: inPerson,
    options: [
      option('any', 'No preference', 'Keine Vorliebe'),
      option('vegetarian', 'Vegetarian', 'Vegetarisch'),
      option('vegan', 'Vegan', 'Vegan'),
    ],
  },
  {
    key: 'needs',
    type: 'text',
    label: text('Access needs', 'Unterstützungsbedarf'),
    help: text(
      'For example, step-free access or sign language',
      'Zum Beispiel stufenloser Zugang oder Gebärdensprache',
    ),
    multiline: true,
    visibleIf: inPerson,
  },
  {
    key: 'privacy',
    type: 'checkbox',
    label: text(
      'You may store my details to organise the event',
      'Meine Angaben dürfen zur Organisation der Veranstaltung gespeichert werden',
    ),
    required: true,
  },
];

export const eventRegistration: FormFile = {
  format: 1,
  name: 'Event registration',
  prefix: 'REG',
  definition: {
    defaultLanguage: 'en',
    languages: ['en', 'de'],
    title: text('Event registration', 'Anmeldung zur Veranstaltung'),
    pages: [{ key: 'registration', fields }],
  },
  workflow: {
    states: [
      received,
      { key: 'waiting', ...createStateLabels('Waiting list', 'Warteliste'), colour: 'purple' },
      {
        key: 'confirmed',
        ...createStateLabels('Confirmed', 'Bestätigt'),
        colour: 'green',
        isFinal: true,
      },
    ],
    triggers: [
      receipt,
      statusButton('confirm', text('Confirm', 'Bestätigen'), 'confirmed'),
      statusButton(
        'wait',
        text('Put on the waiting list', 'Auf die Warteliste'),
        'waiting',
        'received',
      ),
    ],
  },
};
