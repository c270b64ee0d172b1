import type { Role } from '@intray/core/api/routes/people';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '../server/loaded';
import { useRead } from '../server/routes';
import { EditDialog } from '../settings/edit-dialog';
import { Section } from '../settings/section';
import { PermissionGrid } from './permission-grid';

function RoleDialog({ role, onClose }: { role?: Role; onClose: () => void }): ReactNode {
  const { t } = useTranslation('people');
  const params = role && { id: role.id };
  const permissions = role?.permissions ?? [];
  return (
    <EditDialog
      title={role?.name ?? t('newRole')}
      name={role?.name}
      save={(api, name) =>
        params
          ? api('PUT /roles/{id}', { params, body: { name, permissions } })
          : api('POST /roles', { body: { name, permissions } })
      }
      remove={params && { run: (api) => api('DELETE /roles/{id}', { params }) }}
      onClose={onClose}
    />
  );
}

export function RolesSection(): ReactNode {
  const { t } = useTranslation('people');
  const [open, setOpen] = useState<{ role?: Role }>();
  return (
    <Section name="roles" add={{ label: t('newRole'), onPress: () => setOpen({}) }}>
      <Loaded query={useRead('GET /roles')}>
        {({ items }) => <PermissionGrid roles={items} onEdit={(role) => setOpen({ role })} />}
      </Loaded>
      {open && <RoleDialog {...open} onClose={() => setOpen(undefined)} />}
    </Section>
  );
}
