import type { InboxColumn } from '@intray/core/api/routes/inboxes';
import type { SubmissionSummary } from '@intray/core/api/routes/submissions';
import { useTranslation } from 'react-i18next';
import type { Column } from '../ui/table';
import { useColumnLabel } from './column-label';

export interface ItemColumn extends Column {
  /** Its name in a filter's `sort`. */
  sort?: string;
}

export function useItemColumns(
  shown: InboxColumn[],
  /** Without any, every column is given. */
  items?: SubmissionSummary[],
): ItemColumn[] {
  const { t } = useTranslation('inboxes');
  const labelOf = useColumnLabel();
  const own = shown.map((column) => ({
    title: labelOf(column),
    sort: `values.${column.key}`,
    isNumeric: ['number', 'calculated'].includes(column.type),
  }));
  const summary = [
    { title: t('columns.summary'), sort: 'summary', share: 3 },
    { title: t('columns.form'), sort: 'form', share: 2, isQuiet: true },
  ];
  return [
    { title: t('columns.reference'), sort: 'reference', width: 136 },
    ...(own.length > 0 ? own : summary),
    {
      title: t('columns.status'),
      sort: 'status',
      width: Math.max(
        110,
        ...new Set(
          items?.map((item) =>
            item.actionFailed || item.needsRecheck ? 210 : Number(item.overdue) * 170,
          ),
        ),
      ),
    },
    { title: '', width: 24 },
    ...(!items || items.some(({ dueAt }) => dueAt)
      ? [{ title: t('columns.due'), sort: 'due', width: 76, isQuiet: true }]
      : []),
    { title: t('columns.received'), sort: 'received', width: 80, isQuiet: true },
  ];
}
