/** What a document says, whatever its format. */
import type { Answers, Signature } from '../answers/answers';
import { decide, type Shown, type ShownQuestion, type ShownRepeat } from '../answers/decide';
import { displayAnswer, rowLabel } from '../answers/describe';
import { allQuestions } from '../forms/fields';
import type { Definition, Field, Page } from '../forms/schema';
import type { Reader } from '../questions/question-type';

export interface PaperCell {
  text: string;
  /** A signature, as an SVG path. */
  drawing?: string;
  isNumber?: boolean;
}

export type Block =
  | { kind: 'heading'; level: number; text: string }
  | { kind: 'paragraph'; text: string }
  | { kind: 'answers'; rows: [label: PaperCell, answer: PaperCell][] }
  | { kind: 'table'; heads: string[]; rows: PaperCell[][] };

export interface Paper {
  organisation: string;
  title: string;
  reference: string;
  date: string;
  language: string;
  blocks: Block[];
  logo?: Uint8Array;
}

/** A wider table would not fit the page, so each of its rows becomes a list. */
export const MOST_TABLE_COLUMNS = 5;

export function shownQuestions(fields: Shown[]): ShownQuestion[] {
  return fields.flatMap((shown) =>
    shown.kind === 'section'
      ? shownQuestions(shown.fields)
      : shown.kind === 'question'
        ? shown
        : [],
  );
}

export function paperCell({ field, value }: ShownQuestion, reader: Reader): PaperCell {
  return {
    text: displayAnswer(field, value, reader) ?? '',
    isNumber: typeof value === 'number',
    drawing: field.type === 'signature' ? (value as Signature | undefined)?.path : undefined,
  };
}

export function underHeading(
  text: string,
  level: number,
  blocks: (level: number) => Block[],
): Block[] {
  const content = blocks(text ? level + 1 : level);
  return text && content.length > 0 ? [{ kind: 'heading', level, text }, ...content] : content;
}

/** Answers that follow each other share one table. */
export function joined(blocks: Block[]): Block[] {
  const all: Block[] = [];
  for (const block of blocks) {
    const last = all[all.length - 1];
    if (last?.kind === 'answers' && block.kind === 'answers') last.rows.push(...block.rows);
    else all.push(block);
  }
  return all;
}

export function answerBlocks(definition: Definition, values: Answers, reader: Reader): Block[] {
  const labelOf = ({ label }: Field | Page): string => reader.localise(label);
  const cellOf = (shown: ShownQuestion | undefined): PaperCell => {
    const cell = shown && paperCell(shown, reader);
    return cell?.text ? cell : { text: '–' };
  };

  function repeatBlocks({ field, rows: all }: ShownRepeat, level: number): Block[] {
    const rows = all.filter(({ isBlank }) => !isBlank).map(({ fields }) => shownQuestions(fields));
    const asked = new Set(rows.flat().map((shown) => shown.field));
    const columns = allQuestions(definition).flatMap((placed) =>
      asked.has(placed.field) ? placed.field : [],
    );
    if (rows.length === 0)
      return [{ kind: 'answers', rows: [[{ text: labelOf(field) }, cellOf(undefined)]] }];
    if (columns.length > MOST_TABLE_COLUMNS)
      return rows.flatMap((row, index) =>
        underHeading(rowLabel(labelOf(field), index), level, () => blocksOf(row, level)),
      );
    const cells = rows.map((row) =>
      columns.map((column) => cellOf(row.find((shown) => shown.field === column))),
    );
    return underHeading(labelOf(field), level, () => [
      { kind: 'table', heads: columns.map(labelOf), rows: cells },
    ]);
  }

  function blocksOf(fields: Shown[], level: number): Block[] {
    return fields.flatMap((shown): Block[] => {
      if (shown.kind === 'note') return [];
      if (shown.kind === 'repeat') return repeatBlocks(shown, level);
      if (shown.kind === 'section')
        return underHeading(labelOf(shown.field), level, (inner) => blocksOf(shown.fields, inner));
      return [{ kind: 'answers', rows: [[{ text: labelOf(shown.field) }, cellOf(shown)]] }];
    });
  }

  return joined(
    decide(definition, values).pages.flatMap(({ page, fields }) =>
      underHeading(labelOf(page), 1, (level) => blocksOf(fields, level)),
    ),
  );
}
