/** What a form, a page, a field and an option look like when they are first added. */
import type { Design, FormFile } from '../forms/form-file';
import type { Definition, Field, FieldOf, Option, Page } from '../forms/schema';
import { freeKey, stemOf } from './keys';
import { publishedOptions, takenKeys, type Published } from './rename';

const twoOptions: Option[] = [
  { value: 'option', label: {} },
  { value: 'option_2', label: {} },
];

/** The kinds of field that a designer picks from. Some types are offered in more than one. */
const blanks = {
  text: { type: 'text' },
  longText: { type: 'text', multiline: true },
  email: { type: 'email', autocomplete: 'email' },
  number: { type: 'number' },
  money: { type: 'number', min: 0, decimals: 2, unit: '€' },
  date: { type: 'date' },
  choice: { type: 'choice', options: twoOptions },
  multipleChoice: { type: 'choice', multiple: true, options: twoOptions },
  checkbox: { type: 'checkbox' },
  file: { type: 'file' },
  signature: { type: 'signature' },
  calculated: { type: 'calculated', formula: '', decimals: 2 },
  note: { type: 'note' },
  section: { type: 'section', fields: [] as Field[] },
  repeat: { type: 'section', repeat: {}, fields: [] as Field[] },
} as const;

export type FieldKind = keyof typeof blanks;

export const fieldKinds = Object.keys(blanks) as FieldKind[];

export function kindOf(field: Field): FieldKind {
  if (field.type === 'text' && field.multiline) return 'longText';
  if (field.type === 'number' && field.decimals === 2 && field.unit === '€') return 'money';
  if (field.type === 'choice' && field.multiple) return 'multipleChoice';
  if (field.type === 'section' && field.repeat) return 'repeat';
  return field.type;
}

export function newField(kind: FieldKind, design: Design, published: Published): Field {
  const blank = blanks[kind];
  return { key: freeKey(blank.type, takenKeys(design, published)), ...blank };
}

/** A text office field for a response value. The server writes it, so it is never encrypted. */
export function createResponseField(name: string, design: Design, published: Published): Field {
  const { defaultLanguage, encrypted } = design.definition;
  return {
    key: freeKey(stemOf(name, 'text'), takenKeys(design, published)),
    type: 'text',
    label: { [defaultLanguage]: name },
    readable: encrypted,
  };
}

export function newOption(field: FieldOf<'choice'>, published: Published): Option {
  const taken = [...field.options.map(({ value }) => value), ...publishedOptions(published, field)];
  return { value: freeKey('option', new Set(taken)), label: {} };
}

export function newPage({ pages }: Definition): Page {
  return { key: freeKey('page', new Set(pages.map(({ key }) => key))), fields: [] };
}

export function blankForm(name: string, defaultLanguage: string, languages: string[]): FormFile {
  const title = { [defaultLanguage]: name };
  const pages = [{ key: 'page', fields: [] }];
  return { format: 1, name, definition: { defaultLanguage, languages, title, pages } };
}
