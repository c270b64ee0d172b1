import type { User } from '@intray/core/api/routes/people';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorToast } from '../server/errors';
import { useChange } from '../server/routes';
import { EditDialog } from '../settings/edit-dialog';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { AccessFields, type Access } from './access-fields';

export function UserDialog({ user, onClose }: { user: User; onClose: () => void }): ReactNode {
  const { t } = useTranslation(['people', 'ui']);
  const { id, active, roleIds, groupIds } = user;
  const params = { id };
  const [access, setAccess] = useState<Access>();
  const resend = useChange((api) => api('POST /users/{id}/invitation', { params }), {
    toast: t('invitationsSent', { count: 1 }),
    onError: useErrorToast(),
  });
  const unlinkMutation = useChange(
    (api) => api('PATCH /users/{id}', { params, body: { source: 'local' } }),
    { toast: t('ui:saved'), then: onClose, onError: useErrorToast() },
  );
  return (
    <EditDialog
      title={user.email}
      name={user.name}
      save={(api, name) => api('PATCH /users/{id}', { params, body: { name, ...access } })}
      remove={{
        label: active ? t('deactivate') : t('reactivate'),
        toast: active ? t('wasDeactivated', { name: user.name }) : t('ui:saved'),
        run: (api) => api('PATCH /users/{id}', { params, body: { active: !active } }),
      }}
      onClose={onClose}
    >
      {user.source === 'directory' && (
        <Banner tone="blue" message={t('fromDirectory')}>
          <Button
            label={t('unlink')}
            isBusy={unlinkMutation.isPending}
            onPress={() => unlinkMutation.mutate()}
          />
        </Banner>
      )}
      <AccessFields access={access ?? { roleIds, groupIds }} onChange={setAccess} />
      {active && !user.lastSeenAt && (
        <Button
          variant="link"
          label={t('resend')}
          isBusy={resend.isPending}
          onPress={() => resend.mutate()}
        />
      )}
    </EditDialog>
  );
}
