import { allQuestions } from '../forms/fields';
import type { Definition, Question } from '../forms/schema';

const NAME_KEY = /^(name|(last|family|full|sur|nach|familien)_?name|nom)$/i;

function namesSomeone(field: Question): boolean {
  if (field.type !== 'text') return false;
  return ['family-name', 'name'].includes(field.autocomplete ?? '') || NAME_KEY.test(field.key);
}

/** The answers that tell items apart in a list until someone picks columns: who, and how much. */
export function headlineFields(definition: Definition): Question[] {
  const fields = allQuestions(definition)
    .filter(({ repeat }) => !repeat)
    .map(({ field }) => field);
  const amount = fields.find((field) => field.type === 'number' && field.unit);
  const who =
    fields.find(namesSomeone) ??
    fields.find((field) => field.type === 'text' && !field.multiline) ??
    fields.find((field) => field !== amount);
  return [who, amount].filter((field) => field !== undefined);
}
