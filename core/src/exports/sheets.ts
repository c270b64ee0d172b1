/** Items as rows of typed cells. Each item is read by its own version. */

import { answerAt, rowsAt, type Answer, type Answers } from '../answers/answers';
import { displayAnswer } from '../answers/describe';
import type { InboxColumn } from '../api/routes/inboxes';
import { wallClockIn } from '../calendar/wall-clock';
import { allQuestions, findField, isQuestion } from '../forms/fields';
import type { Design } from '../forms/form-file';
import { formLocaliser } from '../forms/form-language';
import { buildItemDesign, type ItemVersions } from '../forms/item-design';
import type { Definition, Field } from '../forms/schema';
import { headlineFields } from '../inboxes/headline';
import type { InterfaceLanguage } from '../languages/interface-languages';
import { localiser, type Text } from '../languages/text';
import { newestOfEach } from '../newest-of-each';
import { typedNumber, type NumberStyle } from '../notation/numbers';
import type { Reader } from '../questions/question-type';
import { remembered } from '../remembered';
import { findState } from '../workflow/states';
import { submissionXml, XML_DECLARATION, type ExportedItem } from './xml';

export type SheetCell =
  string | { number: number; decimals?: number; unit?: string } | { day: string; time?: string };

export interface ExportSheet {
  name: string;
  heads: string[];
  rows: SheetCell[][];
}

export interface ExportRow extends ExportedItem, ItemVersions {
  assignee: string | null;
}

export interface ExportPlan {
  name: string;
  language: InterfaceLanguage;
  timeZone: string;
  /** The versions that the items are read by, newest first. */
  versions: (Design & { formId: string; version: number })[];
  columns: InboxColumn[] | 'all';
}

interface AnswerColumn {
  key: string;
  head: string;
  /** An inbox's column has none, since it serves every form with that key. */
  formId?: string;
  repeat?: { key: string; name: string };
}

const WORDS = {
  en: {
    reference: 'Reference',
    form: 'Form',
    status: 'Status',
    assignee: 'Assignee',
    received: 'Received',
    entry: 'No.',
    yes: 'Yes',
    no: 'No',
    signed: 'Signed',
  },
  de: {
    reference: 'Vorgangsnummer',
    form: 'Formular',
    status: 'Status',
    assignee: 'Zuständig',
    received: 'Eingang',
    entry: 'Nr.',
    yes: 'Ja',
    no: 'Nein',
    signed: 'Unterschrieben',
  },
};

function getPlanVersion({ versions }: ExportPlan, formId: string, version: number): Design {
  const found = versions.find((one) => one.version === version && one.formId === formId);
  if (!found) throw new Error(`The export lacks version ${version} of ${formId}`);
  return found;
}

export function getExportDesign(plan: ExportPlan, item: ItemVersions): Design {
  return buildItemDesign(
    item,
    getPlanVersion(plan, item.formId, item.version),
    getPlanVersion(plan, item.formId, item.workflowVersion),
  );
}

function columnsOf({ versions, columns, language }: ExportPlan): AnswerColumn[] {
  const headOf = (label: Text): string =>
    localiser(language, Object.keys(label)[0] ?? language)(label);
  if (columns !== 'all' && columns.length > 0)
    return columns.map(({ key, label }) => ({ key, head: headOf(label) }));
  const everyVersion = versions.flatMap(({ formId, definition }) => {
    const localise = formLocaliser(definition, language);
    return allQuestions(definition)
      .filter(({ field }) => columns === 'all' || headlineFields(definition).includes(field))
      .map(({ field, repeat }) => ({
        formId,
        key: field.key,
        head: localise(field.label),
        repeat: repeat && { key: repeat.key, name: localise(repeat.label) },
      }));
  });
  return newestOfEach(everyVersion, ({ formId, key }) => formId + key);
}

function cellOf(field: Field | undefined, answer: Answer | undefined, reader: Reader): SheetCell {
  if (!field || !isQuestion(field) || answer === undefined) return '';
  if (typeof answer === 'number')
    return {
      number: answer,
      decimals: (field as NumberStyle).decimals,
      unit: (field as NumberStyle).unit,
    };
  return field.type === 'date'
    ? { day: answer as string }
    : (displayAnswer(field, answer, reader) ?? '');
}

export function cellText(cell: SheetCell, decimalMark: '.' | ',' = '.'): string {
  if (typeof cell === 'string') return cell;
  if ('number' in cell) return typedNumber(cell.number, { decimalMark });
  return cell.time ? `${cell.day} ${cell.time}` : cell.day;
}

/** With `flat`, a repeating section gets no sheet: each of its fields is one cell, with a line per row. */
export function sheetsOf(
  plan: ExportPlan,
  items: ExportRow[],
  flat?: { decimalMark: '.' | ',' },
): ExportSheet[] {
  const { language } = plan;
  const words = WORDS[language];
  const columns = columnsOf(plan);
  const main = columns.filter(({ repeat }) => flat ?? !repeat);
  const hasSeveralForms = new Set(plan.versions.map(({ formId }) => formId)).size > 1;
  const readerOf = remembered((definition: Definition): Reader => ({
    ...words,
    language,
    localise: formLocaliser(definition, language),
  }));

  function cellsOf(item: ExportRow, values: Answers, own: AnswerColumn[]): SheetCell[] {
    const { definition } = getExportDesign(plan, item);
    const reader = readerOf(definition);
    const cellIn = (row: Answers, key: string): SheetCell =>
      cellOf(findField(definition, key)?.field, answerAt(row, key) as Answer | undefined, reader);
    return own.map(({ key, formId = item.formId }) => {
      if (formId !== item.formId) return '';
      const repeat = values === item.values && findField(definition, key)?.repeat;
      if (!repeat) return cellIn(values, key);
      const cells = rowsAt(values, repeat.key).map((row) => cellIn(row, key));
      return cells.length > 1
        ? cells.map((cell) => cellText(cell, flat?.decimalMark).replaceAll('\n', ' ')).join('\n')
        : (cells[0] ?? '');
    });
  }

  function mainRow(item: ExportRow): SheetCell[] {
    const { definition, workflow } = getPlanVersion(plan, item.formId, item.workflowVersion);
    const { localise } = readerOf(definition);
    const status = findState(workflow, item.status)?.label;
    return [
      item.reference,
      ...cellsOf(item, item.values, main),
      ...(hasSeveralForms ? [localise(definition.title)] : []),
      status?.[language] || localise(status),
      item.assignee ?? '',
      wallClockIn(plan.timeZone, new Date(item.submittedAt)),
    ];
  }

  function repeatSheet({ formId, repeat }: AnswerColumn): ExportSheet[] {
    if (!repeat || flat) return [];
    const own = columns.filter(
      (column) => column.formId === formId && column.repeat?.key === repeat.key,
    );
    const rows = items
      .filter((item) => item.formId === formId)
      .flatMap((item) =>
        rowsAt(item.values, repeat.key).map((row, index) => [
          item.reference,
          { number: index + 1 },
          ...cellsOf(item, row, own),
        ]),
      );
    return [
      {
        name: repeat.name,
        heads: [words.reference, words.entry, ...own.map(({ head }) => head)],
        rows,
      },
    ];
  }

  const heads = [
    words.reference,
    ...main.map(({ head }) => head),
    ...(hasSeveralForms ? [words.form] : []),
    words.status,
    words.assignee,
    words.received,
  ];
  return [
    { name: plan.name, heads, rows: items.map(mainRow) },
    ...newestOfEach(columns, ({ formId, repeat }) => `${formId} ${repeat?.key}`).flatMap(
      repeatSheet,
    ),
  ];
}

export function* generateXml(plan: ExportPlan, batches: Iterable<ExportRow[]>): Generator<string> {
  yield `${XML_DECLARATION}<submissions>\n`;
  for (const items of batches)
    for (const item of items) yield submissionXml(getExportDesign(plan, item).definition, item);
  yield '</submissions>\n';
}
