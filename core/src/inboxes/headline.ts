import { allQuestions } from '../forms/fields';
import { omitOfficeFields } from '../forms/office';
import type { Definition, Question } from '../forms/schema';
import { remembered } from '../remembered';

const NAME_KEY = /^(name|(last|family|full|sur|nach|familien)_?name|nom)$/i;

function namesSomeone(field: Question): boolean {
  if (field.type !== 'text') return false;
  return ['family-name', 'name'].includes(field.autocomplete ?? '') || NAME_KEY.test(field.key);
}

/** The questions that have one answer per item, and so can be a column. */
export function listableFields(definition: Definition): Question[] {
  return allQuestions(definition).flatMap(({ field, repeat }) => (repeat ? [] : field));
}

/** The answers that tell items apart in a list until someone picks columns: who, and how much. */
export const headlineFields = remembered((definition: Definition): Question[] => {
  const fields = listableFields(omitOfficeFields(definition));
  const amount = fields.find((field) => field.type === 'number' && field.unit);
  const who =
    fields.find(namesSomeone) ??
    fields.find((field) => field.type === 'text' && !field.multiline) ??
    fields.find((field) => field !== amount);
  return [who, amount].filter((field) => field !== undefined);
});
