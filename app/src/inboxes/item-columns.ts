import type { InboxColumn } from '@intray/core/api/routes/inboxes';
import type { SubmissionSummary } from '@intray/core/api/routes/submissions';
import { useTranslation } from 'react-i18next';
import type { Column } from '../ui/table';
import { useColumnLabel } from './column-label';

export interface ItemColumn extends Column {
  /** But for the assignee's, also its name in a filter's `sort`. */
  name: string;
}

const GAP = 16;
const MARGINS = 60;
const NARROWEST_ANSWER = 88;

export function useItemColumns(
  shown: InboxColumn[],
  items: SubmissionSummary[] = [],
): ItemColumn[] {
  const { t } = useTranslation('inboxes');
  const labelOf = useColumnLabel();
  const own = shown.map((column) => ({
    title: labelOf(column),
    name: `values.${column.key}`,
    isNumeric: ['number', 'calculated'].includes(column.type),
  }));
  const summary = [
    { title: t('columns.summary'), name: 'summary', share: 3 },
    { title: t('columns.form'), name: 'form', share: 2, isQuiet: true },
  ];
  const badgeWidths = items.map((item) =>
    item.actionFailed || item.needsRecheck ? 210 : Number(item.overdue) * 180,
  );
  return [
    { title: t('columns.reference'), name: 'reference', width: 136 },
    ...(own.length > 0 ? own : summary),
    { title: t('columns.status'), name: 'status', width: Math.max(110, ...new Set(badgeWidths)) },
    { title: '', name: 'assignee', width: 24 },
    { title: t('columns.due'), name: 'due', width: 88, isQuiet: true },
    { title: t('columns.received'), name: 'received', width: 88, isQuiet: true },
  ];
}

/** Where the answers would get too little room, lesser columns give way, but never the one that the list is sorted by. */
export function columnsWithin(width: number, columns: ItemColumn[], sort = ''): ItemColumn[] {
  const fit = (some: ItemColumn[]): boolean =>
    some.reduce((total, column) => total + (column.width ?? NARROWEST_ANSWER) + GAP, MARGINS) <=
    width;
  return ['form', 'received', 'due']
    .filter((name) => name !== sort.replace('-', ''))
    .reduce(
      (kept, lesser) => (fit(kept) ? kept : kept.filter(({ name }) => name !== lesser)),
      columns,
    );
}
