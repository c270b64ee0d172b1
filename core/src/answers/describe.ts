/** Answers written out for people, for "Check your answers" and for the clerk alike. */
import type { Question } from '../forms/schema';
import type { Reader } from '../questions/question-type';
import { typeOf } from '../questions/question-types';
import type { Answer } from './answers';
import type { Shown, ShownPage } from './decide';

export type Line =
  | { kind: 'answer'; key: string; label: string; text: string | undefined }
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
      case 'question':
        return [
          { kind: 'answer', key, label, text: displayAnswer(shown.field, shown.value, reader) },
        ];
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

export function describePages(pages: ShownPage[], reader: Reader): DescribedPage[] {
  return pages
    .map(({ page, fields }) => ({
      key: page.key,
      label: reader.localise(page.label),
      lines: linesOf(fields, reader),
    }))
    .filter(({ lines }) => lines.length > 0);
}
