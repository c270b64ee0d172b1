/** A page's fields with every word in place, so that a view only has to draw them. */
import type { Slot } from '../answers/answers';
import { rowLimits, type Shown, type ShownQuestion, type ShownRepeat } from '../answers/decide';
import { rowLabel } from '../answers/describe';
import type { Note, Question, Section } from '../forms/schema';
import type { Localise } from '../languages/text';
import type { Notation } from '../notation/notation';
import type { Entry } from '../questions/question-type';
import type { RespondentTexts } from '../respondent-texts/en';
import { exampleFor, fillIn } from '../respondent-texts/wording';

interface AnyItem {
  /** Unique in the form: the key, followed by the row inside a repeating section. */
  id: string;
  label: string;
  /** Markdown, as is a note's label. */
  help: string;
}

/** Flat, so that a view can skip a question whose properties are unchanged. */
export interface QuestionItem<Field extends Question = Question> extends AnyItem {
  kind: 'question';
  field: Field;
  row: number | undefined;
  hint: string;
  entry: Entry | undefined;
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
  return field.type === 'choice' && field.multiple ? texts.selectAll : '';
}

/** `messages` holds the problems' wordings by slot id. */
export function itemsOf(
  shown: Shown[],
  voice: Voice,
  messages: ReadonlyMap<string, string>,
): Item[] {
  function common({ field }: Shown, row?: number): AnyItem {
    const id = slotId({ key: field.key, row });
    return { id, label: voice.localise(field.label), help: voice.localise(field.help) };
  }

  function question(one: ShownQuestion, row?: number): QuestionItem {
    const { field, given } = one;
    const item = common(one, row);
    const entry = given as Entry | undefined;
    const message = messages.get(item.id);
    return { ...item, kind: 'question', field, row, entry, message, hint: hintFor(field, voice) };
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
