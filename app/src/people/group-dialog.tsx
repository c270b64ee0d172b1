import type { Api } from '@intray/core/api/client';
import type { Group, User } from '@intray/core/api/routes/people';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import { GroupMapping } from '../directory/group-mapping';
import { usePages } from '../server/routes';
import { EditDialog } from '../settings/edit-dialog';
import { Hint } from '../ui/labelled';
import { Stack } from '../ui/layout';
import { SearchField } from '../ui/search-field';
import { Text } from '../ui/text';
import { Tick } from '../ui/tick';
import { TickList } from '../ui/tick-list';
import { useRoles } from './queries';

/** By user id: who was ticked or unticked. */
type Choices = Record<string, { user: User; isMember: boolean }>;

interface MembersProps {
  groupId: string | undefined;
  choices: Choices;
  onChange: (choices: Choices) => void;
}

/** Lists the members first, then others who could be. */
function Members({ groupId, choices, onChange }: MembersProps): ReactNode {
  const { t } = useTranslation('people');
  const [typed, setTyped] = useState('');
  const [q] = useDebounce(typed, 200);
  const members = usePages('GET /users', { query: { q, groupId, limit: 30 } });
  const everyone = usePages('GET /users', { query: { q, limit: 30 } });
  const touched = q ? [] : Object.values(choices).map(({ user }) => user);
  const users = new Map(
    [...(members.data ?? []), ...(everyone.data ?? []), ...touched].map((user) => [user.id, user]),
  );

  return (
    <Stack gap={1}>
      <Text variant="label">{t('members')}</Text>
      <SearchField label={t('findPeople')} value={typed} onChange={setTyped} />
      {[...users.values()]
        .filter(({ active }) => active)
        .map((user) => {
          const isMember = choices[user.id]?.isMember ?? user.groupIds.includes(groupId ?? '');
          const toggle = (): void =>
            onChange({ ...choices, [user.id]: { user, isMember: !isMember } });
          const remark = user.name === user.email ? undefined : user.email;
          return (
            <Tick
              key={user.id}
              role="checkbox"
              label={user.name}
              remark={remark}
              isChecked={isMember}
              onPress={toggle}
            />
          );
        })}
      <Hint>{everyone.hasNextPage && t('moreMembers')}</Hint>
    </Stack>
  );
}

export function GroupDialog({ group, onClose }: { group?: Group; onClose: () => void }): ReactNode {
  const { t } = useTranslation('people');
  const roles = useRoles();
  const [roleIds, setRoleIds] = useState(group?.roleIds ?? []);
  const [directoryDn, setDirectoryDn] = useState<string>();
  const [choices, setChoices] = useState<Choices>({});

  function save(api: Api, name: string): Promise<unknown> {
    const idsWhere = (isMember: boolean): string[] =>
      Object.keys(choices).filter((id) => choices[id]?.isMember === isMember);
    const body = {
      name,
      roleIds,
      directoryDn,
      addUserIds: idsWhere(true),
      removeUserIds: idsWhere(false),
    };
    return group
      ? api('PATCH /groups/{id}', { params: { id: group.id }, body })
      : api('POST /groups', { body });
  }

  return (
    <EditDialog
      title={group?.name ?? t('newGroup')}
      name={group?.name}
      save={save}
      remove={
        group &&
        !group.isAllStaff && {
          run: (api) => api('DELETE /groups/{id}', { params: { id: group.id } }),
        }
      }
      onClose={onClose}
    >
      {group?.isAllStaff ? (
        <Hint>{t('allStaffHint')}</Hint>
      ) : (
        <>
          <GroupMapping value={directoryDn ?? group?.directoryDn ?? ''} onChange={setDirectoryDn} />
          <TickList
            label={t('roles')}
            hint={t('groupRolesHint')}
            options={roles}
            chosen={roleIds}
            onChange={setRoleIds}
          />
          <Members groupId={group?.id} choices={choices} onChange={setChoices} />
        </>
      )}
    </EditDialog>
  );
}
