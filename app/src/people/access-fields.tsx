import type { User } from '@intray/core/api/routes/people';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TickList } from '../ui/tick-list';
import { namesAmong, useGroups, useRoles } from './queries';

export type Access = Pick<User, 'roleIds' | 'groupIds'>;

export function AccessFields({
  access,
  onChange,
}: {
  access: Access;
  onChange: (access: Access) => void;
}): ReactNode {
  const { t } = useTranslation('people');
  const groups = useGroups().filter(({ isAllStaff }) => !isAllStaff);
  const roles = useRoles();
  const inherited = namesAmong(
    roles,
    groups.flatMap(({ id, roleIds }) => (access.groupIds.includes(id) ? roleIds : [])),
  );
  return (
    <>
      <TickList
        label={t('roles')}
        hint={inherited ? t('throughGroups', { roles: inherited }) : t('rolesHint')}
        options={roles}
        chosen={access.roleIds}
        onChange={(roleIds) => onChange({ ...access, roleIds })}
      />
      <TickList
        label={t('groups')}
        options={groups}
        chosen={access.groupIds}
        onChange={(groupIds) => onChange({ ...access, groupIds })}
      />
    </>
  );
}
