/** Which items the list shows: a tab for each view, and a chip for each further filter. */
import { isDay } from '@intray/core/calendar/days';
import { formatDate } from '@intray/core/notation/dates';
import { dequal } from 'dequal';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkX from 'lucide-react-native/icons/bookmark-x';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorToast } from '../server/errors';
import { useChange, useRead } from '../server/routes';
import { EditDialog } from '../settings/edit-dialog';
import { useFormats } from '../shell/formats';
import { Button } from '../ui/button';
import { Bar } from '../ui/header';
import { Hint } from '../ui/labelled';
import { asOptions } from '../ui/select';
import { Tabs } from '../ui/tabs';
import { useColumnLabel } from './column-label';
import { useDesk, useInboxChoices } from './desk';
import { useCounts } from './queries';

const VIEWS = ['open', 'mine', 'unread', 'overdue', 'failed', 'recheck', 'closed'] as const;

function FilterChips(): ReactNode {
  const { t, i18n } = useTranslation(['inboxes', 'ui']);
  const { inboxId, filter, narrow } = useDesk();
  const { forms, statuses, users } = useInboxChoices(inboxId);
  const labelOf = useColumnLabel();
  const nameOf = (id: string): string =>
    [...forms, ...users].find((one) => one.id === id)?.name ?? (id === 'none' ? t('nobody') : '…');
  const dayOf = (day: string): string => (isDay(day) ? formatDate(day, i18n.language) : day);
  const words = {
    status: (key: string) =>
      labelOf(statuses.find((status) => status.key === key) ?? { key, label: {} }),
    formId: nameOf,
    assignee: nameOf,
    from: dayOf,
    to: dayOf,
    answer: () => t('fromChart'),
  };
  return (Object.keys(words) as (keyof typeof words)[]).map((name) => {
    const value = filter[name];
    const label = value && `${t(`filters.${name}`)}: ${words[name](value)}`;
    return (
      label && (
        <Button
          key={name}
          label={label}
          aria-label={t('ui:remove', { name: label })}
          icon={X}
          onPress={() => narrow({ [name]: undefined })}
        />
      )
    );
  });
}

export function ViewBar(): ReactNode {
  const { t } = useTranslation(['inboxes', 'encryption']);
  const formats = useFormats();
  const { inboxId, inbox, filter, narrow, replaceFilter } = useDesk();
  const params = { id: inboxId };
  const isSearchSecret = Boolean(filter.q && inbox?.hasSealed);
  const counts = useCounts(inboxId).data ?? {};
  const saved = useRead('GET /inboxes/{id}/views', { params }).data?.items ?? [];
  const current = saved.find((view) => dequal(view.filter, filter));
  const [isSaving, setIsSaving] = useState(false);
  const removal = useChange((api, id: string) => api('DELETE /views/{id}', { params: { id } }), {
    onError: useErrorToast(),
  });

  const tabs = [
    { value: 'all', label: t('views.all') },
    ...VIEWS.filter(
      (view) =>
        !['overdue', 'failed', 'recheck'].includes(view) || counts[view] || view === filter.view,
    ).map((view) => ({
      value: view,
      label: [t(`views.${view}`), counts[view] && formats.count(counts[view])]
        .filter(Boolean)
        .join(' '),
    })),
    ...asOptions(saved),
  ];

  function choose(value: string): void {
    const own = saved.find(({ id }) => id === value);
    (own || current ? replaceFilter : narrow)(
      own?.filter ?? { view: VIEWS.find((view) => view === value) },
    );
  }

  return (
    <>
      <Tabs tabs={tabs} value={current?.id ?? filter.view ?? 'all'} onChange={choose} />
      {(current || Object.keys(filter).some((name) => name !== 'view' && name !== 'sort')) && (
        <Bar wrap>
          <FilterChips />
          <Button
            variant="quiet"
            icon={current ? BookmarkX : Bookmark}
            label={current ? t('deleteView') : t('saveView')}
            onPress={() => (current ? removal.mutate(current.id) : setIsSaving(true))}
          />
        </Bar>
      )}
      {isSaving && (
        <EditDialog
          title={t('saveView')}
          name={undefined}
          save={(api, name) =>
            api('POST /inboxes/{id}/views', {
              params,
              body: { name, filter: isSearchSecret ? { ...filter, q: undefined } : filter },
            })
          }
          onClose={() => setIsSaving(false)}
        >
          <Hint>{t('saveViewHint')}</Hint>
          {isSearchSecret && <Hint>{t('encryption:searchNotSaved')}</Hint>}
        </EditDialog>
      )}
    </>
  );
}
