import type { User } from '@intray/core/api/routes/people';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '../server/loaded';
import { loadMore, usePages } from '../server/routes';
import { Section, useSectionFilter } from '../settings/section';
import { useFormats } from '../shell/formats';
import { useSearch } from '../shell/search';
import { Badge } from '../ui/badge';
import { EmptyState } from '../ui/empty-state';
import { Table, TableRow, type Column } from '../ui/table';
import { InviteDialog } from './invite-dialog';
import { namesAmong, useGroups, useRoles } from './queries';
import { UserDialog } from './user-dialog';

interface TableProps {
  users: User[];
  onOpen: (user: User) => void;
  onEndReached: () => void;
}

function UserTable({ users, onOpen, onEndReached }: TableProps): ReactNode {
  const { t } = useTranslation(['people', 'ui']);
  const formats = useFormats();
  const roles = useRoles();
  const groups = useGroups();
  const columns: Column[] = [
    { title: t('ui:name') },
    { title: t('email'), isQuiet: true },
    { title: t('roles') },
    { title: t('groups') },
    { title: t('lastActive'), width: 100, isQuiet: true },
  ];

  function stateOf({ active, lastSeenAt }: User): ReactNode {
    if (!active) return <Badge label={t('deactivated')} />;
    return lastSeenAt ? formats.age(lastSeenAt) : <Badge tone="blue" label={t('invited')} />;
  }

  function row(user: User): ReactElement {
    const inherited = groups.flatMap(({ id, roleIds }) =>
      user.groupIds.includes(id) ? roleIds : [],
    );
    const held = namesAmong(roles, [...user.roleIds, ...inherited]) || t('noRole');
    return (
      <TableRow
        columns={columns}
        cells={[user.name, user.email, held, namesAmong(groups, user.groupIds), stateOf(user)]}
        compact={{ title: user.name, detail: held, detailEnd: stateOf(user) }}
        onPress={() => onOpen(user)}
      />
    );
  }

  if (users.length === 0) return <EmptyState icon={SearchX} title={t('noUsers')} />;
  return <Table {...{ columns, row, onEndReached }} items={users} />;
}

export function UsersSection(): ReactNode {
  const { t } = useTranslation('people');
  const [{ q }, setFilter] = useSectionFilter();
  const search = useSearch(t('searchUsers'), q, (text) => setFilter({ q: text }));
  const pages = usePages('GET /users', { query: { q } });
  const [open, setOpen] = useState<User | 'invitation'>();
  const close = (): void => setOpen(undefined);
  return (
    <Section
      name="users"
      actions={search.inHeader}
      add={{ label: t('invite'), onPress: () => setOpen('invitation') }}
    >
      {search.underHeader}
      <Loaded query={pages}>
        {(users) => (
          <UserTable users={users} onOpen={setOpen} onEndReached={() => loadMore(pages)} />
        )}
      </Loaded>
      {open === 'invitation' ? (
        <InviteDialog onClose={close} />
      ) : (
        open && <UserDialog user={open} onClose={close} />
      )}
    </Section>
  );
}
