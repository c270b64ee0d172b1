/** Designers write formulas with labels in brackets, as in `sum([Price]) − [Deductible]`. */
import type { Field } from '../forms/schema';
import type { Localise } from '../languages/text';
import { FIELD_NAME } from './formula';

/** Each field's name in a formula, by key. Fields that share a label are numbered. */
export function formulaNames(fields: Field[], localise: Localise): Map<string, string> {
  const counts = new Map<string, number>();
  return new Map(
    fields.map(({ key, label }) => {
      const name =
        localise(label)
          .replace(/[[\]\s]+/g, ' ')
          .trim() || key;
      const count = (counts.get(name) ?? 0) + 1;
      counts.set(name, count);
      return [key, count > 1 ? `[${name} #${count}]` : `[${name}]`];
    }),
  );
}

export function withLabels(formula: string, names: Map<string, string>): string {
  return formula.replaceAll(',', ';').replace(FIELD_NAME, (key) => names.get(key) ?? key);
}

/** Stands for a comma that could be a decimal mark or could part arguments. No formula with it can be read. */
export const UNCLEAR_COMMA = '，';

/** As in a spreadsheet, semicolons part a function's arguments. Beside one, or outside a function, `1,5` is a number. */
export function withKeys(written: string, names: Map<string, string>): string {
  const keys = new Map([...names].map(([key, name]) => [name.toLowerCase(), key]));
  const open: string[] = [];
  const translate = (part: string): string => {
    if (part.startsWith('[')) return keys.get(part.toLowerCase()) ?? part;
    if (part.endsWith('(')) open.push(part);
    if (part === ')') open.pop();
    return part
      .toLowerCase()
      .replace(
        ',',
        !written.includes(';') && open.some((bracket) => bracket !== '(') ? UNCLEAR_COMMA : '.',
      );
  };
  return written
    .replace(/\[[^\]]*\]|(?:[a-z]+\s*)?\(|\)|\d,(?=\d)/gi, translate)
    .replaceAll(';', ',');
}
