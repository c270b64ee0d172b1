import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../ui/dialog';
import { Row, Stack } from '../ui/layout';
import { asOptions, Select, type SelectOption } from '../ui/select';
import { DateField } from '../ui/typed-fields';
import { useColumnLabel } from './column-label';
import { useDesk, useInboxChoices } from './desk';
import { useItemColumns } from './item-columns';

export function FilterDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation(['inboxes', 'ui']);
  const { inboxId, inbox, filter: applied, replaceFilter } = useDesk();
  const { forms, statuses, users } = useInboxChoices(inboxId);
  const labelOf = useColumnLabel();
  const [filter, setFilter] = useState(applied);
  const [readable, setReadable] = useState({ from: true, to: true });
  const isBackwards = Boolean(filter.from && filter.to && filter.from > filter.to);
  const sorts = useItemColumns(inbox?.columns ?? []).flatMap(({ name: sort, title }) =>
    title
      ? [
          { value: sort, label: t('ui:ascending', { title }) },
          { value: `-${sort}`, label: t('ui:descending', { title }) },
        ]
      : [],
  );

  function choice(
    name: 'status' | 'formId' | 'assignee',
    options: SelectOption<string>[],
  ): ReactNode {
    return (
      <Select<string | undefined>
        label={t(`filters.${name}`)}
        options={[{ value: undefined, label: t('any') }, ...options]}
        value={filter[name]}
        onChange={(value) => setFilter({ ...filter, [name]: value })}
      />
    );
  }

  function apply(): void {
    if (isBackwards || !readable.from || !readable.to) return;
    replaceFilter(filter);
    onClose();
  }

  return (
    <Dialog
      error={isBackwards ? t('backwards') : undefined}
      title={t('filter')}
      action={{ label: t('apply'), onPress: apply }}
      onClose={onClose}
    >
      {choice(
        'status',
        statuses.map((status) => ({ value: status.key, label: labelOf(status) })),
      )}
      {choice('formId', asOptions(forms))}
      {choice('assignee', [{ value: 'none', label: t('nobody') }, ...asOptions(users)])}
      <Row align="flex-end">
        {(['from', 'to'] as const).map((name) => (
          <Stack key={name} fill>
            <DateField
              onReadable={(is) => setReadable({ ...readable, [name]: is })}
              label={t(`filters.${name}`)}
              value={filter[name]}
              onChange={(day) => setFilter({ ...filter, [name]: day })}
            />
          </Stack>
        ))}
      </Row>
      <Select
        label={t('sortBy')}
        options={sorts}
        value={filter.sort ?? '-received'}
        onChange={(sort) => setFilter({ ...filter, sort })}
      />
    </Dialog>
  );
}
