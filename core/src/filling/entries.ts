/** What a respondent has entered, exactly as typed. Hidden fields keep theirs, in case they return. */
import { answerAt, type Answer, type Answers, type Slot } from '../answers/answers';
import { rowLimits } from '../answers/decide';
import { findField, isQuestion } from '../forms/fields';
import type { Definition, Field, Question } from '../forms/schema';
import type { Notation } from '../notation/notation';
import type { Entry } from '../questions/question-type';
import { typeOf } from '../questions/question-types';

export interface Entries {
  [key: string]: Entry | Entries[];
}

function rowsOf(entries: Entries, key: string): Entries[] {
  return (answerAt(entries, key) ?? []) as Entries[];
}

export function withEntry(
  definition: Definition,
  entries: Entries,
  slot: Slot,
  entry: Entry,
): Entries {
  const repeat = findField(definition, slot.key)?.repeat;
  if (!repeat) return { ...entries, [slot.key]: entry };
  const rows = rowsOf(entries, repeat.key).map((row, index) =>
    index === slot.row ? { ...row, [slot.key]: entry } : row,
  );
  return { ...entries, [repeat.key]: rows };
}

export function withRow(entries: Entries, key: string): Entries {
  return { ...entries, [key]: [...rowsOf(entries, key), {}] };
}

export function withoutRow(entries: Entries, key: string, unwanted: number): Entries {
  return { ...entries, [key]: rowsOf(entries, key).filter((_, index) => index !== unwanted) };
}

/** The chosen options of a multiple choice after one was ticked or unticked. */
export function toggled(entry: Entry | undefined, value: string): string[] {
  const chosen = Array.isArray(entry) ? entry : [];
  return chosen.includes(value) ? chosen.filter((other) => other !== value) : [...chosen, value];
}

type Conversion = (field: Question, held: Answer) => Entry;

/** Entries for these fields from `source`, with as many rows as each repeating section needs. */
function convert(fields: Field[], source: Answers, conversion: Conversion): Entries {
  const entries: Entries = {};
  for (const field of fields) {
    const held = answerAt(source, field.key);
    if (field.type === 'section' && field.repeat) {
      const rows = (held ?? []) as Answers[];
      const length = Math.max(rows.length, rowLimits(field).min);
      entries[field.key] = Array.from({ length }, (_, index) =>
        convert(field.fields, rows[index] ?? {}, conversion),
      );
    } else if (field.type === 'section') {
      Object.assign(entries, convert(field.fields, source, conversion));
    } else if (isQuestion(field) && held !== undefined) {
      entries[field.key] = conversion(field, held as Answer);
    }
  }
  return entries;
}

function convertAll({ pages }: Definition, source: Answers, conversion: Conversion): Entries {
  return convert(
    pages.flatMap(({ fields }) => fields),
    source,
    conversion,
  );
}

/** An option that this version no longer offers could not be unticked, so it is dropped. */
function withOfferedOptions(field: Question, entry: Entry): Entry {
  if (field.type !== 'choice') return entry;
  const isOffered = (chosen: Entry): boolean => field.options.some(({ value }) => value === chosen);
  if (Array.isArray(entry)) return entry.filter(isOffered);
  return isOffered(entry) ? entry : '';
}

/** The entries that give these answers. */
export function entriesFor(definition: Definition, values: Answers, notation: Notation): Entries {
  return convertAll(definition, values, (field, answer) =>
    withOfferedOptions(field, typeOf(field).typing?.spell(answer, notation) ?? (answer as Entry)),
  );
}

/** The same entries for another language or version: a German 1.234 must not turn into 1.234 in English. */
export function carryOver(
  definition: Definition,
  entries: Entries,
  from: Notation,
  to: Notation,
): Entries {
  return convertAll(definition, entries, (field, entry) => {
    const { typing } = typeOf(field);
    if (!typing || from === to) return withOfferedOptions(field, entry as Entry);
    const { value } = typing.parse(String(entry), from, field);
    return value === undefined ? String(entry) : typing.spell(value, to);
  });
}
