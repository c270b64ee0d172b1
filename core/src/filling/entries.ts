/** What a respondent has entered, exactly as typed. Hidden fields keep theirs, in case they return. */
import { answerAt, rowsAt, type Answer, type Answers, type Slot } from '../answers/answers';
import { rowLimits } from '../answers/decide';
import { findField, isQuestion } from '../forms/fields';
import type { Definition, Field, Question } from '../forms/schema';
import type { Notation } from '../notation/notation';
import type { Entry } from '../questions/question-type';
import { typeOf } from '../questions/question-types';

export interface Entries {
  [key: string]: Entry | Entries[];
}

export function entryAt(
  definition: Definition,
  entries: Entries,
  { key, row = 0 }: Slot,
): Entry | undefined {
  const repeat = findField(definition, key)?.repeat;
  return answerAt((repeat ? rowsAt(entries, repeat.key)[row] : entries) ?? {}, key) as
    Entry | undefined;
}

export function withEntry(
  definition: Definition,
  entries: Entries,
  slot: Slot,
  entry: Entry,
): Entries {
  const repeat = findField(definition, slot.key)?.repeat;
  if (!repeat) return { ...entries, [slot.key]: entry };
  const rows = rowsAt(entries, repeat.key).map((row, index) =>
    index === slot.row ? { ...row, [slot.key]: entry } : row,
  );
  return { ...entries, [repeat.key]: rows };
}

export function withRow(
  definition: Definition,
  entries: Entries,
  key: string,
  start: Conversion,
): Entries {
  const section = findField(definition, key)?.field;
  const row = convert(section?.type === 'section' ? section.fields : [], {}, start);
  return { ...entries, [key]: [...rowsAt(entries, key), row] };
}

export function withoutRow(entries: Entries, key: string, unwanted: number): Entries {
  return { ...entries, [key]: rowsAt(entries, key).filter((_, index) => index !== unwanted) };
}

/** The chosen options of a multiple choice after one was ticked or unticked. */
export function toggled(entry: Entry | undefined, value: string): string[] {
  const chosen = (entry ?? []) as string[];
  return chosen.includes(value) ? chosen.filter((other) => other !== value) : [...chosen, value];
}

export type Conversion = (field: Question, storedValue: Answer | undefined) => Entry | undefined;

/** Entries for these fields from `source`, with as many rows as each repeating section needs. */
function convert(fields: Field[], source: Answers, conversion: Conversion): Entries {
  const entries: Entries = {};
  for (const field of fields) {
    if (field.type === 'section' && field.repeat) {
      const rows = rowsAt(source, field.key);
      const length = Math.max(rows.length, rowLimits(field).min);
      entries[field.key] = Array.from({ length }, (_, index) =>
        convert(field.fields, rows[index] ?? {}, conversion),
      );
    } else if (field.type === 'section') {
      Object.assign(entries, convert(field.fields, source, conversion));
    } else if (isQuestion(field)) {
      const entry = conversion(field, answerAt(source, field.key) as Answer | undefined);
      if (entry !== undefined) entries[field.key] = withOfferedOptions(field, entry);
    }
  }
  return entries;
}

export function entriesFrom(
  { pages }: Definition,
  source: Answers,
  conversion: Conversion,
): Entries {
  return convert(
    pages.flatMap(({ fields }) => fields),
    source,
    conversion,
  );
}

/** An option that this version no longer offers could not be unticked, so it is dropped. */
function withOfferedOptions(field: Question, entry: Entry): Entry {
  if (field.type !== 'choice') return entry;
  const isOffered = (chosen: unknown): boolean =>
    field.options.some(({ value }) => value === chosen);
  if (field.multiple) return [entry as string[]].flat().filter(isOffered);
  return isOffered(entry) ? entry : '';
}

/** From answers to what would be entered for them. */
export function spelt(notation: Notation): Conversion {
  return (field, answer) =>
    answer === undefined
      ? answer
      : (typeOf(field).typing?.spell(answer, notation) ?? (answer as Entry));
}

/** What each field holds to begin with. */
export function defaults(notation: Notation, today: string | undefined): Conversion {
  return (field) => {
    const answer = 'default' in field ? field.default : undefined;
    return spelt(notation)(field, field.type === 'date' && answer === 'today' ? today : answer);
  };
}

/** The same entries for another language: a German 1.234 must not turn into 1.234 in English. */
export function respelt(from: Notation, to: Notation): Conversion {
  return (field, entry) => {
    const { typing } = typeOf(field);
    if (!typing || from === to || typeof entry !== 'string') return entry as Entry | undefined;
    const { value } = typing.parse(entry, from, field);
    return value === undefined ? entry : typing.spell(value, to);
  };
}
