import type { FormFile } from '../forms/form-file';
import type { Field, Page } from '../forms/schema';
import { claimsWorkflow } from './claims-workflow';
import { declaration, nameAndAddress, option, text } from './parts';

const aboutYou: Page = {
  key: 'aboutYou',
  label: text('About you', 'Zu Ihrer Person'),
  fields: [
    ...nameAndAddress,
    {
      key: 'policyNumber',
      type: 'text',
      label: text('Policy number', 'Versicherungsnummer'),
      help: text('For example, POL-12345678', 'Zum Beispiel POL-12345678'),
      required: true,
      pattern: 'POL-[0-9]{8}',
    },
  ],
};

const whatHappened: Page = {
  key: 'whatHappened',
  label: text('What happened', 'Zum Schaden'),
  fields: [
    {
      key: 'claimType',
      type: 'choice',
      label: text('Type of claim', 'Schadenart'),
      required: true,
      options: [
        option('collision', 'Collision', 'Unfall'),
        option('theft', 'Theft', 'Diebstahl'),
        option('water', 'Water', 'Wasser'),
        option('fire', 'Fire', 'Brand'),
        option('other', 'Other', 'Sonstiges'),
      ],
    },
    {
      key: 'policeReport',
      type: 'text',
      label: text('Police report number', 'Aktenzeichen der Polizei'),
      help: text(
        'It is on the slip the police gave you',
        'Es steht auf der Bescheinigung der Polizei',
      ),
      required: true,
      visibleIf: { fieldKey: 'claimType', operator: 'eq', value: 'theft' },
    },
    {
      key: 'incidentDate',
      type: 'date',
      label: text('Date of incident', 'Schadentag'),
      required: true,
      max: 'today',
      width: 'half',
    },
    {
      key: 'amount',
      type: 'number',
      label: text('Amount claimed', 'Schadenhöhe'),
      required: true,
      min: 1,
      decimals: 2,
      unit: '€',
      width: 'half',
    },
    {
      key: 'description',
      type: 'text',
      label: text('What happened?', 'Was ist passiert?'),
      required: true,
      multiline: true,
    },
    {
      key: 'items',
      type: 'section',
      label: text('Damaged items', 'Beschädigte Gegenstände'),
      repeat: { max: 50 },
      fields: [
        {
          key: 'item',
          type: 'text',
          label: text('Item', 'Gegenstand'),
          required: true,
          width: 'half',
        },
        {
          key: 'price',
          type: 'number',
          label: text('Price when new', 'Neupreis'),
          required: true,
          min: 0,
          decimals: 2,
          unit: '€',
          width: 'half',
        },
      ],
    },
    {
      key: 'itemsTotal',
      type: 'calculated',
      label: text('Total price when new', 'Neupreis insgesamt'),
      formula: 'sum(price)',
      decimals: 2,
      unit: '€',
      visibleIf: { fieldKey: 'items', operator: 'notEmpty' },
    },
    {
      key: 'photos',
      type: 'file',
      label: text('Photos and receipts', 'Fotos und Belege'),
      accept: ['image/*', 'application/pdf'],
    },
  ],
};

const confirm: Page = {
  key: 'confirm',
  label: text('Confirm', 'Bestätigung'),
  fields: [
    declaration,
    {
      key: 'signature',
      type: 'signature',
      label: text('Signature', 'Unterschrift'),
      required: true,
    },
  ],
};

const officeFields: Field[] = [
  {
    key: 'approvedAmount',
    type: 'number',
    label: text('Approved amount', 'Anerkannter Betrag'),
    required: true,
    min: 0,
    decimals: 2,
    unit: '€',
  },
  {
    key: 'reason',
    type: 'text',
    label: text('Reason', 'Begründung'),
    help: text('The decision letter quotes it', 'Sie steht im Entscheidungsschreiben'),
    multiline: true,
  },
];

export const insuranceClaim: FormFile = {
  format: 1,
  name: 'Insurance claim',
  prefix: 'CLM',
  definition: {
    defaultLanguage: 'en',
    languages: ['en', 'de'],
    title: text('Insurance claim', 'Schadenmeldung'),
    pages: [aboutYou, whatHappened, confirm],
    officeFields,
  },
  workflow: claimsWorkflow,
};
