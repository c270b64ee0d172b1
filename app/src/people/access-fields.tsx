import type { User } from '@intray/core/api/routes/people';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TickList } from '../ui/tick-list';
import { useGroups, useRoles } from './queries';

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
  return (
    <>
      <TickList
        label={t('roles')}
        hint={t('rolesHint')}
        options={useRoles()}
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
