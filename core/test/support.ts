import type { Given } from '../src/answers/answers';
import { checkAnswers } from '../src/answers/check';
import { matchesPattern } from '../src/answers/patterns';
import type { Clause, Operator } from '../src/conditions/schema';
import type { Definition, Field, FieldOf, Page } from '../src/forms/schema';
import type { Notation } from '../src/notation/notation';

export const TODAY = '2027-01-07';

export function field<Type extends Field['type']>(
  key: string,
  type: Type,
  more: Partial<FieldOf<Type>> = {},
) {
  return { key, type, label: { en: key }, ...more } as FieldOf<Type>;
}

export function choice(key: string, values: string[], more: Partial<FieldOf<'choice'>> = {}) {
  return field(key, 'choice', {
    options: values.map((value) => ({ value, label: { en: value } })),
    ...more,
  });
}

export function repeat(key: string, fields: Field[], more: Partial<FieldOf<'section'>> = {}) {
  return field(key, 'section', { repeat: {}, fields, ...more });
}

export function when(fieldKey: string, operator: Operator, value?: string): Clause {
  return { fieldKey, operator, value };
}

export function paged(...pages: Page[]): Definition {
  return { defaultLanguage: 'en', languages: ['en', 'de'], title: { en: 'Form' }, pages };
}

export function form(...fields: Field[]): Definition {
  return paged({ key: 'page', fields });
}

/** The stored values, and each problem as "key: code" or "key[row]: code". */
export function check(definition: Definition, given: Given, notation?: Notation) {
  const { values, problems } = checkAnswers(
    definition,
    given,
    { today: TODAY, matchesPattern },
    notation,
  );
  return {
    values,
    problems: problems.map(
      ({ key, row, code }) => `${key}${row === undefined ? '' : `[${row}]`}: ${code}`,
    ),
  };
}

export const NO_CHOICES = { inboxes: [], groups: [], roles: [], users: [], integrations: [] };
