/** Answers written out for people, for "Check your answers" and for the clerk alike. */
import { answersTo } from '../conditions/scope';
import { findField, isQuestion } from '../forms/fields';
import type { Definition, Question } from '../forms/schema';
import type { Reader } from '../questions/question-type';
import { typeOf } from '../questions/question-types';
import type { Answer, Answers, Attachment, Signature } from './answers';
import type { Shown, ShownPage } from './decide';

export type Line =
  | {
      kind: 'answer';
      key: string;
      label: string;
      text: string | undefined;
      files?: Attachment[];
      drawing?: string;
    }
  | { kind: 'group'; key: string; label: string; lines: Line[] };

export interface DescribedPage {
  key: string;
  label: string;
  lines: Line[];
}

export function displayAnswer(
  field: Question,
  answer: Answer | undefined,
  reader: Reader,
): string | undefined {
  const type = typeOf(field);
  const value = answer ?? type.unanswered;
  return value === undefined ? undefined : type.display(value, field, reader);
}

/** One line for a key: empty if this version lacks it, and the rows' answers in turn if it repeats. */
export function displayByKey(
  definition: Definition,
  values: Answers,
  key: string,
  reader: Reader,
): string {
  const field = findField(definition, key)?.field;
  if (!field || !isQuestion(field)) return '';
  const answers = answersTo(key, { definition, values }).filter((answer) => answer !== undefined);
  return answers
    .map((answer) => displayAnswer(field, answer, reader))
    .join('\n')
    .replace(/\n+/g, ', ');
}

export function rowLabel(sectionLabel: string, index: number): string {
  return [sectionLabel, index + 1].filter(Boolean).join(' · ');
}

function linesOf(fields: Shown[], reader: Reader): Line[] {
  return fields.flatMap((shown): Line[] => {
    const { key } = shown.field;
    const label = reader.localise(shown.field.label);
    switch (shown.kind) {
      case 'note':
        return [];
      case 'question': {
        const { field, value } = shown;
        const files = field.type === 'file' ? (value as Attachment[] | undefined) : undefined;
        const drawing =
          field.type === 'signature' ? (value as Signature | undefined)?.path : undefined;
        return [
          { kind: 'answer', key, label, text: displayAnswer(field, value, reader), files, drawing },
        ];
      }
      case 'section': {
        const lines = linesOf(shown.fields, reader);
        return label && lines.length > 0 ? [{ kind: 'group', key, label, lines }] : lines;
      }
      case 'repeat': {
        const rows = shown.rows.filter((row) => !row.isBlank);
        if (rows.length === 0) return [{ kind: 'answer', key, label, text: undefined }];
        return rows.map((row, index) => ({
          kind: 'group',
          key: `${key}-${index}`,
          label: rowLabel(label, index),
          lines: linesOf(row.fields, reader),
        }));
      }
    }
  });
}

/** `standIn` names a page that has no heading. */
export function describePages(
  pages: ShownPage[],
  reader: Reader,
  standIn: (index: number) => string = () => '',
): DescribedPage[] {
  return pages
    .map(({ page, fields }, index) => ({
      key: page.key,
      label: reader.localise(page.label) || standIn(index),
      lines: linesOf(fields, reader),
    }))
    .filter(({ lines }) => lines.length > 0);
}
