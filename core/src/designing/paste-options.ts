import type { Option } from '../forms/schema';
import type { Notation } from '../notation/notation';
import { parseNumber } from '../notation/numbers';
import { freeKey, stemOf } from './keys';

/** What a pasted column holds: the label in a language, the code for exports, or the amount. */
export type ColumnUse = `label ${string}` | 'value' | 'amount' | 'none';

interface Target {
  defaultLanguage: string;
  notation: Notation;
  /** Values that a new option cannot have. */
  taken: string[];
}

/** Rows that cannot be taken are listed in `faulty`, by their number from 1. */
export function optionsFrom(
  rows: string[][],
  uses: ColumnUse[],
  target: Target,
): { options: Option[]; faulty: number[] } {
  const taken = new Set(target.taken);
  const faulty: number[] = [];
  const options = rows.map((row, index) => {
    const labels = uses.flatMap((use, column) =>
      use.startsWith('label ') && row[column] ? [[use.slice(6), row[column]] as const] : [],
    );
    const label = Object.fromEntries(labels);
    const { value: amount, fault } = parseNumber(
      row[uses.indexOf('amount')] ?? '',
      target.notation,
    );
    const value =
      row[uses.indexOf('value')] ||
      freeKey(stemOf(label[target.defaultLanguage] ?? '', 'option'), taken);
    if (fault || taken.has(value)) faulty.push(index + 1);
    taken.add(value);
    return { value, label, amount };
  });
  return { options, faulty };
}
