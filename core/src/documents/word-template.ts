/** The placeholders of an organisation's own Word template. */

import { isEmpty } from '../answers/answers';
import type { Shown } from '../answers/decide';
import { allQuestions, findField, isQuestion } from '../forms/fields';
import type { Design } from '../forms/form-file';
import { formLocaliser } from '../forms/form-language';
import type { Definition, Field, Section } from '../forms/schema';
import type { Text } from '../languages/text';
import type { Reader } from '../questions/question-type';
import { isKnownPlaceholder } from '../workflow/placeholders';
import {
  joined,
  MOST_TABLE_COLUMNS,
  paperCell,
  underHeading,
  type Block,
  type PaperCell,
} from './paper';

export interface Filler extends PaperCell {
  /** Whether a part between `{{#name}}` and `{{/}}` shows. */
  holds: boolean;
  rows?: Fillers[];
}

export type Fillers = Map<string, Filler>;

export function answerFillers(fields: Shown[], reader: Reader, prefix = 'values'): Fillers {
  const entries = fields.flatMap((shown): [string, Filler][] => {
    const name = `${prefix}.${shown.field.key}`;
    if (shown.kind === 'note') return [];
    if (shown.kind === 'section') return [...answerFillers(shown.fields, reader, prefix)];
    if (shown.kind === 'question')
      return [[name, { ...paperCell(shown, reader), holds: !isEmpty(shown.value) }]];
    const rows = shown.rows.flatMap((row) =>
      row.isBlank ? [] : answerFillers(row.fields, reader, 'row'),
    );
    return [[name, { text: String(rows.length), holds: rows.length > 0, rows }]];
  });
  return new Map(entries);
}

/** A row's placeholder is named after the loops around it, as in `values.items › row.price`. */
export const WITHIN = ' › ';

export function isKnownInWord(placeholder: string, design: Design): boolean {
  const loops = placeholder.split(WITHIN);
  const [name, ...rest] = loops.pop()?.split('.') ?? [];
  const key = rest.join('.');
  if (name === 'row')
    return loops.includes(`values.${findField(design.definition, key)?.repeat?.key}`);
  const hasKey = name === 'values' || name === 'kept';
  return (
    hasKey === Boolean(key) && name !== 'answersTable' && isKnownPlaceholder([name, key], design)
  );
}

/** The placeholders that none of these designs has, as they are written. */
export function unknownInWord(placeholders: string[], designs: Design[]): string {
  return placeholders
    .filter((name) => !designs.some((design) => isKnownInWord(name, design)))
    .map((name) => `{{ ${name} }}`)
    .join(', ');
}

/** The usual layout with a placeholder for each answer, for an organisation to start from. */
export function starterBlocks(definition: Definition): Block[] {
  const localise = formLocaliser(definition, definition.defaultLanguage);
  const line = (label: Text | undefined, name: string): Block => ({
    kind: 'answers',
    rows: [[{ text: localise(label) }, { text: `{{ ${name} }}` }]],
  });

  function repeatBlocks(section: Section): Block[] {
    const fields = allQuestions(definition).flatMap(({ field, repeat }) =>
      repeat === section ? field : [],
    );
    const [open, close] = [`{{#values.${section.key}}}`, '{{/}}'];
    if (fields.length < 2 || fields.length > MOST_TABLE_COLUMNS) {
      return [
        { kind: 'paragraph', text: open },
        ...fields.map(({ label, key }) => line(label, `row.${key}`)),
        { kind: 'paragraph', text: close },
      ];
    }
    const row = fields.map(({ key }, index) => ({
      text: `${index === 0 ? open : ''}{{ row.${key} }}${index === fields.length - 1 ? close : ''}`,
    }));
    return [{ kind: 'table', heads: fields.map(({ label }) => localise(label)), rows: [row] }];
  }

  function blocksOf(fields: Field[], level: number): Block[] {
    return fields.flatMap((field) => {
      if (field.type !== 'section')
        return isQuestion(field) ? line(field.label, `values.${field.key}`) : [];
      return underHeading(localise(field.label), level, (inner) =>
        field.repeat ? repeatBlocks(field) : blocksOf(field.fields, inner),
      );
    });
  }

  return joined(
    definition.pages.flatMap(({ label, fields }) =>
      underHeading(localise(label), 1, (level) => blocksOf(fields, level)),
    ),
  );
}
