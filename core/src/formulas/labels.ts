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

/** As in a spreadsheet, semicolons part a function's arguments, so a comma between digits is a decimal mark. */
export function withKeys(written: string, names: Map<string, string>): string {
  const keys = new Map([...names].map(([key, name]) => [name.toLowerCase(), key]));
  return written
    .replace(
      /\[[^\]]*\]|\d,(?=\d)/g,
      (part) => keys.get(part.toLowerCase()) ?? part.replace(',', '.'),
    )
    .replaceAll(';', ',');
}
