import type { Inbox } from '@intray/core/api/routes/inboxes';
import Clock from 'lucide-react-native/icons/clock';
import InboxIcon from 'lucide-react-native/icons/inbox';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '../server/loaded';
import { useFormats } from '../shell/formats';
import { useLink } from '../shell/links';
import { to } from '../shell/routes';
import { Screen } from '../shell/screen';
import { Badge } from '../ui/badge';
import { EmptyState } from '../ui/empty-state';
import { Hint } from '../ui/labelled';
import { Table, TableRow, type Column } from '../ui/table';
import { useInboxes } from './queries';

function InboxRow({ inbox, columns }: { inbox: Inbox; columns: Column[] }): ReactNode {
  const { t } = useTranslation('inboxes');
  const { count } = useFormats();
  const amount = count(inbox.unread);
  const overdue = inbox.overdue > 0 && (
    <Badge tone="red" icon={Clock} label={t('overdueCount', { amount: count(inbox.overdue) })} />
  );
  const unread =
    inbox.unread > 0 ? (
      <Badge tone="teal" label={t('unreadCount', { amount })} />
    ) : (
      <Hint>{t('allRead')}</Hint>
    );
  return (
    <TableRow
      {...useLink(to.inbox({ inboxId: inbox.id }))}
      columns={columns}
      cells={[inbox.name, unread, overdue]}
      compact={{ title: inbox.name, detail: unread, detailEnd: overdue }}
    />
  );
}

export function InboxesScreen(): ReactNode {
  const { t } = useTranslation(['inboxes', 'shell']);
  const columns: Column[] = [
    { title: t('columns.name') },
    { title: t('views.unread'), width: 160 },
    { title: t('views.overdue'), width: 160 },
  ];
  return (
    <Screen title={t('shell:inboxes')}>
      <Loaded query={useInboxes()}>
        {(inboxes) =>
          inboxes.length === 0 ? (
            <EmptyState icon={InboxIcon} title={t('noInboxes')} message={t('noInboxesHint')} />
          ) : (
            <Table
              columns={columns}
              items={inboxes}
              row={(inbox) => <InboxRow inbox={inbox} columns={columns} />}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
