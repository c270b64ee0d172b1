import type { InboxColumn } from '@intray/core/api/routes/inboxes';
import type { SubmissionSummary } from '@intray/core/api/routes/submissions';
import { isNumeric } from '@intray/core/forms/fields';
import { useTranslation } from 'react-i18next';
import type { Column } from '../ui/table';
import { useColumnLabel } from './column-label';

export interface ItemColumn extends Column {
  /** Also the value of the filter's `sort`, except for `assignee`. */
  name: string;
}

const COLUMN_GAP = 16;
const ROW_PADDING = 60;
const MIN_COLUMN_WIDTH = 88;
const REFERENCE_CHARACTER_WIDTH = 9.1;
const DEFAULT_REFERENCE_LENGTH = 15;

export function useItemColumns(
  shown: InboxColumn[],
  items: SubmissionSummary[] = [],
): ItemColumn[] {
  const { t } = useTranslation('inboxes');
  const labelOf = useColumnLabel();
  const own = shown.map((column) => ({
    title: labelOf(column),
    name: `values.${column.key}`,
    isNumeric: isNumeric(column),
  }));
  const summary = [
    { title: t('columns.summary'), name: 'summary', share: 3 },
    { title: t('columns.form'), name: 'form', share: 2, isQuiet: true },
  ];
  const badgeWidths = items.map((item) =>
    item.actionFailed || item.needsRecheck ? 210 : Number(item.overdue) * 180,
  );
  const referenceLength = Math.max(
    DEFAULT_REFERENCE_LENGTH,
    ...new Set(items.map(({ reference }) => reference.length)),
  );
  return [
    {
      title: t('columns.reference'),
      name: 'reference',
      width: Math.floor(referenceLength * REFERENCE_CHARACTER_WIDTH),
    },
    ...(own.length > 0 ? own : summary),
    { title: t('columns.status'), name: 'status', width: Math.max(110, ...new Set(badgeWidths)) },
    { title: '', name: 'assignee', width: 24 },
    { title: t('columns.due'), name: 'due', width: 88, isQuiet: true },
    { title: t('columns.received'), name: 'received', width: 88, isQuiet: true },
  ];
}

/** Drops optional columns until the rest fit into `width`. The `sort` column is never dropped. */
export function fitColumns(width: number, columns: ItemColumn[], sort = ''): ItemColumn[] {
  const fitsWidth = (candidates: ItemColumn[]): boolean =>
    candidates.reduce(
      (total, column) => total + (column.width ?? MIN_COLUMN_WIDTH) + COLUMN_GAP,
      ROW_PADDING,
    ) <= width;
  const answerColumnNames = columns
    .map(({ name }) => name)
    .filter((name) => name.startsWith('values.'));
  return ['form', 'received', 'due', ...answerColumnNames.slice(2).reverse()]
    .filter((name) => name !== sort.replace('-', ''))
    .reduce(
      (remaining, optionalName) =>
        fitsWidth(remaining) ? remaining : remaining.filter(({ name }) => name !== optionalName),
      columns,
    );
}
