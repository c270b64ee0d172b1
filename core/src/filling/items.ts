/** A page's fields with every word in place, so that a view only has to draw them. */
import type { Slot } from '../answers/answers';
import { rowLimits, type Shown, type ShownQuestion, type ShownRepeat } from '../answers/decide';
import { rowLabel } from '../answers/describe';
import type { Note, Question, Section } from '../forms/schema';
import type { Localise } from '../languages/text';
import { limits, MEGABYTE } from '../limits';
import type { Notation } from '../notation/notation';
import { formatNumber } from '../notation/numbers';
import { mostFiles } from '../questions/file';
import type { Entry } from '../questions/question-type';
import { remembered } from '../remembered';
import type { RespondentTexts } from '../respondent-texts/en';
import { exampleFor, fillIn } from '../respondent-texts/wording';
import type { Uploads } from './attaching';

interface AnyItem {
  /** Unique in the form: the key, followed by the row inside a repeating section. */
  id: string;
  label: string;
  /** Markdown, as is a note's label. */
  help: string;
}

export interface QuestionItem<Field extends Question = Question> extends AnyItem {
  kind: 'question';
  field: Field;
  row: number | undefined;
  hint: string;
  /** "(optional)", where it applies. */
  remark: string | undefined;
  entry: Entry | undefined;
  /** The entry as text; for a calculated field, its result. */
  typed: string;
  uploads: Uploads | undefined;
  message: string | undefined;
}

export interface RowItem {
  id: string;
  label: string;
  items: Item[];
}

export interface RepeatItem extends AnyItem {
  kind: 'repeat';
  field: Section;
  rows: RowItem[];
  canAdd: boolean;
  canRemove: boolean;
  message: string | undefined;
}

export interface SectionItem extends AnyItem {
  kind: 'section';
  field: Section;
  items: Item[];
}

export type Item =
  QuestionItem | RepeatItem | SectionItem | (AnyItem & { kind: 'note'; field: Note });

/** All that depends on the language alone. */
export interface Voice {
  language: string;
  direction: 'ltr' | 'rtl';
  notation: Notation;
  texts: RespondentTexts;
  localise: Localise;
}

export function slotId({ key, row }: Slot): string {
  return row === undefined ? key : `${key}-${row}`;
}

/** These items with all that they hold, in reading order. */
export function allItems(items: Item[]): Item[] {
  return items.flatMap((item) => {
    if (item.kind === 'section') return [item, ...allItems(item.items)];
    if (item.kind === 'repeat') return [item, ...item.rows.flatMap((row) => allItems(row.items))];
    return item;
  });
}

export function questionsIn(items: Item[]): QuestionItem[] {
  return allItems(items).filter((item) => item.kind === 'question');
}

function hintFor(field: Question, { texts, notation }: Voice): string {
  if (field.type === 'date')
    return fillIn(texts.dateExample, { example: exampleFor(field, notation) });
  if (field.type === 'file')
    return fillIn(texts.fileLimits, {
      count: mostFiles(field),
      megabytes: limits.fileBytes / MEGABYTE,
    });
  if (field.type === 'signature') return texts.signHere;
  return field.type === 'choice' && field.multiple ? texts.selectAll : '';
}

/** `messages` holds the problems' wordings by slot id. */
export function itemsOf(
  shown: Shown[],
  voice: Voice,
  messages: ReadonlyMap<string, string>,
  uploads?: Uploads,
): Item[] {
  const hintOf = remembered((field: Question) => hintFor(field, voice));

  function common({ field }: Shown, row?: number): AnyItem {
    const id = slotId({ key: field.key, row });
    return { id, label: voice.localise(field.label), help: voice.localise(field.help) };
  }

  function question(one: ShownQuestion, row?: number): QuestionItem {
    const { field, given, value } = one;
    const isCalculated = field.type === 'calculated';
    const typed =
      isCalculated && typeof value === 'number'
        ? formatNumber(value, voice.language, field)
        : given;
    const item = common(one, row);
    const entry = given as Entry | undefined;
    const message = messages.get(item.id);
    return {
      ...item,
      kind: 'question',
      field,
      row,
      entry,
      message,
      hint: hintOf(field),
      remark: field.required || isCalculated ? undefined : voice.texts.optional,
      typed: typeof typed === 'string' ? typed : '',
      uploads: field.type === 'file' ? uploads : undefined,
    };
  }

  function repeat(one: ShownRepeat): RepeatItem {
    const { field } = one;
    const item = common(one);
    const { min, max } = rowLimits(field);
    const rows = one.rows.map(({ fields }, row) => ({
      id: slotId({ key: field.key, row }),
      label: rowLabel(item.label, row),
      items: list(fields, row),
    }));
    const room = { canAdd: rows.length < max, canRemove: rows.length > min };
    return { ...item, ...room, kind: 'repeat', field, rows, message: messages.get(item.id) };
  }

  function list(fields: Shown[], row?: number): Item[] {
    return fields.map((one): Item => {
      if (one.kind === 'question') return question(one, row);
      if (one.kind === 'repeat') return repeat(one);
      if (one.kind === 'note') return { ...common(one, row), ...one };
      return {
        ...common(one, row),
        kind: 'section',
        field: one.field,
        items: list(one.fields, row),
      };
    });
  }

  return list(shown);
}
