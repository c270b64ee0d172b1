import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { FormFile } from '@intray/core/forms/form-file';
import type { Field } from '@intray/core/forms/schema';
import { ROOT } from '../../build/folders';

export const CLAIM_FILE = join(ROOT, 'test/forms/claim.json');

/** Twenty fields on one page, in English and German. Claims over 1,000 go to Review. */
export const claimForm = JSON.parse(readFileSync(CLAIM_FILE, 'utf8')) as FormFile;

export const claimAnswers = {
  firstName: 'Giulia',
  lastName: 'Rossi',
  email: 'giulia@example.org',
  phone: '+49 30 1234567',
  birthDate: '1980-05-17',
  street: 'Lindenstraße 4',
  city: 'Dresden',
  postcode: '01067',
  policyNumber: 'POL-40211876',
  claimType: 'water',
  incidentDate: '2026-10-13',
  place: 'Kitchen',
  description: 'A pipe burst under the sink overnight and soaked the kitchen floor.',
  amount: 500,
  deductible: 150,
  witnesses: 0,
  contactBy: 'email',
  iban: 'DE02120300000000202051',
  consent: true,
};

/** A form of one page in English. */
export function formWith(...fields: Field[]): FormFile {
  const pages = [{ key: 'page', fields }];
  return {
    format: 1,
    name: 'Request',
    definition: { defaultLanguage: 'en', languages: ['en'], title: { en: 'Request' }, pages },
  };
}

/** A PNG of one pixel. */
export const PIXEL = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);
