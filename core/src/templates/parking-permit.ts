import type { FormFile } from '../forms/form-file';
import type { Page } from '../forms/schema';
import { statusButton } from '../workflow/default-workflow';
import {
  createLetterTrigger,
  createStateLabels,
  declaration,
  nameAndAddress,
  option,
  receipt,
  received,
  text,
} from './parts';

const applicant: Page = {
  key: 'applicant',
  label: text('Applicant', 'Antragstellende Person'),
  fields: [
    {
      key: 'introduction',
      type: 'note',
      label: text(
        'You can apply if your **main residence** is in a parking zone. Have your vehicle registration ready.',
        'Sie können den Antrag stellen, wenn Ihr **Hauptwohnsitz** in einer Parkzone liegt. Halten Sie die Zulassungsbescheinigung bereit.',
      ),
    },
    ...nameAndAddress,
    {
      key: 'street',
      type: 'text',
      label: text('Street and number', 'Straße und Hausnummer'),
      required: true,
      autocomplete: 'street-address',
    },
    {
      key: 'postcode',
      type: 'text',
      label: text('Postcode', 'Postleitzahl'),
      required: true,
      pattern: '[0-9]{5}',
      autocomplete: 'postal-code',
      width: 'third',
    },
  ],
};

const vehicle: Page = {
  key: 'vehicle',
  label: text('Vehicle and zone', 'Fahrzeug und Zone'),
  fields: [
    {
      key: 'plate',
      type: 'text',
      label: text('Number plate', 'Kennzeichen'),
      required: true,
      max: 12,
      width: 'half',
    },
    {
      key: 'validFrom',
      type: 'date',
      label: text('Valid from', 'Gültig ab'),
      required: true,
      min: 'today',
      width: 'half',
    },
    {
      key: 'zone',
      type: 'choice',
      label: text('Zone', 'Zone'),
      required: true,
      options: [
        { ...option('a', 'A: Old town', 'A: Altstadt'), amount: 120 },
        { ...option('b', 'B: Station', 'B: Bahnhof'), amount: 90 },
        { ...option('c', 'C: Riverside', 'C: Flussufer'), amount: 30.7 },
      ],
    },
    {
      key: 'years',
      type: 'number',
      label: text('Number of years', 'Anzahl der Jahre'),
      required: true,
      min: 1,
      max: 2,
      decimals: 0,
      width: 'half',
    },
    {
      key: 'fee',
      type: 'calculated',
      label: text('Fee', 'Gebühr'),
      formula: 'zone * years',
      decimals: 2,
      unit: '€',
    },
    {
      key: 'registration',
      type: 'file',
      label: text('Vehicle registration', 'Zulassungsbescheinigung'),
      required: true,
      max: 2,
      accept: ['image/*', 'application/pdf'],
    },
    declaration,
  ],
};

export const parkingPermit: FormFile = {
  format: 1,
  name: 'Resident parking permit',
  prefix: 'PRK',
  definition: {
    defaultLanguage: 'en',
    languages: ['en', 'de'],
    title: text('Resident parking permit', 'Bewohnerparkausweis'),
    pages: [applicant, vehicle],
  },
  workflow: {
    states: [
      received,
      {
        key: 'granted',
        ...createStateLabels('Granted', 'Bewilligt'),
        colour: 'green',
        isFinal: true,
      },
      {
        key: 'refused',
        ...createStateLabels('Refused', 'Abgelehnt'),
        colour: 'red',
        isFinal: true,
      },
    ],
    triggers: [
      receipt,
      statusButton('grant', text('Grant', 'Bewilligen'), 'granted'),
      statusButton('refuse', text('Refuse', 'Ablehnen'), 'refused'),
      createLetterTrigger(
        'grantLetter',
        'granted',
        'We grant a permit for {{ values.plate }} in zone {{ values.zone }}, valid from {{ values.validFrom }}. The fee is {{ values.fee }}.',
        'wir bewilligen den Parkausweis für {{ values.plate }} in Zone {{ values.zone }}, gültig ab {{ values.validFrom }}. Die Gebühr beträgt {{ values.fee }}.',
      ),
      createLetterTrigger(
        'refusalLetter',
        'refused',
        'We cannot grant the permit that you applied for on {{ submittedOn }}.',
        'Ihren Antrag vom {{ submittedOn }} können wir nicht bewilligen.',
      ),
    ],
  },
};
