import type { Group } from '@intray/core/api/routes/people';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '../server/loaded';
import { useRead } from '../server/routes';
import { Section } from '../settings/section';
import { Table, TableRow, type Column } from '../ui/table';
import { GroupDialog } from './group-dialog';
import { namesAmong, useRoles } from './queries';

export function GroupsSection(): ReactNode {
  const { t } = useTranslation(['people', 'ui']);
  const roles = useRoles();
  const [open, setOpen] = useState<{ group?: Group }>();
  const columns: Column[] = [
    { title: t('ui:name') },
    { title: t('roles') },
    { title: t('members'), width: 140, isQuiet: true },
  ];

  function row(group: Group): ReactElement {
    const members = t('memberCount', { count: group.members });
    const granted = namesAmong(roles, group.roleIds);
    return (
      <TableRow
        columns={columns}
        cells={[group.name, granted, members]}
        compact={{ title: group.name, detail: members, detailEnd: granted }}
        onPress={() => setOpen({ group })}
      />
    );
  }

  return (
    <Section name="groups" add={{ label: t('newGroup'), onPress: () => setOpen({}) }}>
      <Loaded query={useRead('GET /groups')}>
        {({ items }) => <Table {...{ columns, items, row }} />}
      </Loaded>
      {open && <GroupDialog {...open} onClose={() => setOpen(undefined)} />}
    </Section>
  );
}
