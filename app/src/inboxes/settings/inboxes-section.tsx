import type { Inbox } from '@intray/core/api/routes/inboxes';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { namesAmong, useGroups } from '../../people/queries';
import { Loaded } from '../../server/loaded';
import { Section } from '../../settings/section';
import { Table, TableRow, type Column } from '../../ui/table';
import { useColumnLabel } from '../column-label';
import { useInboxes } from '../queries';
import { InboxDialog } from './inbox-dialog';

export function InboxesSection(): ReactNode {
  const { t } = useTranslation('inboxes');
  const groups = useGroups();
  const labelOf = useColumnLabel();
  const [open, setOpen] = useState<{ inbox?: Inbox }>();
  const columns: Column[] = [
    { title: t('columns.name') },
    { title: t('settings.owners') },
    { title: t('settings.columns'), isQuiet: true },
  ];

  function row(inbox: Inbox): ReactElement {
    const owners = namesAmong(groups, inbox.groupIds) || t('settings.onlyAdministrators');
    return (
      <TableRow
        columns={columns}
        cells={[inbox.name, owners, inbox.columns.map(labelOf).join(', ') || t('columns.summary')]}
        compact={{ title: inbox.name, detail: owners }}
        onPress={() => setOpen({ inbox })}
      />
    );
  }

  return (
    <Section name="inboxes" add={{ label: t('settings.new'), onPress: () => setOpen({}) }}>
      <Loaded query={useInboxes()}>{(items) => <Table {...{ columns, items, row }} />}</Loaded>
      {open && <InboxDialog {...open} onClose={() => setOpen(undefined)} />}
    </Section>
  );
}
