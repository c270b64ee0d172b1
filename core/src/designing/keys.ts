/** Keys and prefixes are made from labels, so that nobody has to invent one. */
import { fold } from '../languages/fold';

const MOST_WORDS = 5;
const LONGEST_STEM = 48;

function latinWords(label: string): string[] {
  return fold(label.replace(/\b(e)-(mail)/i, '$1$2')).match(/[a-z0-9]+/g) ?? [];
}

/** `policeReportNumber` from "Police report number"; `fallback` for a label without Latin letters. */
export function stemOf(label: string, fallback: string): string {
  const words = latinWords(label).slice(0, MOST_WORDS);
  if (!/^[a-z]/.test(words[0] ?? '')) words.unshift(fallback);
  const capitalised = words.map((word, index) =>
    index === 0 ? word : word.charAt(0).toUpperCase() + word.slice(1),
  );
  return capitalised.join('').slice(0, LONGEST_STEM);
}

export function freeKey(stem: string, taken: ReadonlySet<string>): string {
  let key = stem;
  for (let count = 2; taken.has(key); count++) key = `${stem}_${count}`;
  return key;
}

export function isMadeFrom(stem: string, key: string): boolean {
  return key.replace(/_\d+$/, '') === stem;
}

/** The middle of a reference: `INS` for "Insurance claim". */
export function prefixFor(name: string): string {
  return latinWords(name).join('').slice(0, 3).toUpperCase() || 'FRM';
}
