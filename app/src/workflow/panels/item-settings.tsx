/** The actions that change the item itself. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReaders } from '../../forms/readers';
import { asOptions, Select } from '../../ui/select';
import { useChoices } from '../choices';
import type { ActionProps } from './action-props';
import { StatusSelect } from './status-select';

export function StatusSettings({ params, set }: ActionProps<'setStatus'>): ReactNode {
  const { t } = useTranslation('workflow');
  return (
    <StatusSelect label={t('status')} value={params.state} onChange={(state) => set({ state })} />
  );
}

export function InboxSettings({ params, set }: ActionProps<'inbox'>): ReactNode {
  const { t } = useTranslation('workflow');
  return (
    <Select
      label={t('inbox')}
      hint={useReaders()(params.inboxId)}
      options={asOptions(useChoices().inboxes)}
      value={params.inboxId}
      onChange={(inboxId) => set({ inboxId })}
    />
  );
}

export function AssignSettings({ params, set }: ActionProps<'assign'>): ReactNode {
  const { t } = useTranslation('workflow');
  const options = [{ value: undefined, label: t('nobody') }, ...asOptions(useChoices().users)];
  return (
    <Select<string | undefined>
      label={t('assignee')}
      hint={t('assigneeHint')}
      options={options}
      value={params.userId}
      onChange={(userId) => set({ userId })}
    />
  );
}
