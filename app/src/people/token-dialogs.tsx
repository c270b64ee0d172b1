import type { ApiToken } from '@intray/core/api/routes/people';
import { limits } from '@intray/core/limits';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../server/errors';
import { useChange } from '../server/routes';
import { CopyField } from '../shell/copy-field';
import { Dialog } from '../ui/dialog';
import { Select } from '../ui/select';
import { Text } from '../ui/text';
import { TextField } from '../ui/text-field';
import { TickList } from '../ui/tick-list';
import { useGroups, useRoles } from './queries';

export function NewTokenDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation(['people', 'ui']);
  const roles = useRoles();
  const groups = useGroups();
  const [body, setBody] = useState({ name: '', roleId: '', groupIds: [] as string[] });
  const [wasTried, setWasTried] = useState(false);
  const creation = useChange((api) => api('POST /api-tokens', { body }));
  const error = useErrorText(creation.error);

  function create(): void {
    setWasTried(true);
    if (body.name.trim() && body.roleId) creation.mutate();
  }

  if (creation.data) {
    return (
      <Dialog title={body.name} width={560} onClose={onClose}>
        <CopyField label={t('token')} hint={t('tokenOnce')} value={creation.data.token} />
      </Dialog>
    );
  }
  return (
    <Dialog
      title={t('newToken')}
      action={{ label: t('createToken'), isBusy: creation.isPending, onPress: create }}
      {...{ error, onClose }}
    >
      <TextField
        label={t('ui:name')}
        error={wasTried && !body.name.trim() ? t('ui:nameMissing') : undefined}
        value={body.name}
        onChange={(name) => setBody({ ...body, name })}
        maxLength={limits.nameLength}
        autoFocus
      />
      <Select
        label={t('role')}
        error={wasTried && !body.roleId ? t('roleMissing') : undefined}
        options={roles.map(({ id, name }) => ({ value: id, label: name }))}
        value={body.roleId}
        onChange={(roleId) => setBody({ ...body, roleId })}
      />
      <TickList
        label={t('groups')}
        hint={t('tokenGroupsHint')}
        options={groups}
        chosen={body.groupIds}
        onChange={(groupIds) => setBody({ ...body, groupIds })}
      />
    </Dialog>
  );
}

export function RevokeDialog({
  token,
  onClose,
}: {
  token: ApiToken;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation('people');
  const revocation = useChange(
    (api) => api('DELETE /api-tokens/{id}', { params: { id: token.id } }),
    { toast: t('revoked'), then: onClose },
  );
  return (
    <Dialog
      title={token.name}
      action={{
        label: t('revoke'),
        variant: 'danger',
        isBusy: revocation.isPending,
        onPress: () => revocation.mutate(),
      }}
      error={useErrorText(revocation.error)}
      onClose={onClose}
    >
      <Text>{t('revokeHint')}</Text>
    </Dialog>
  );
}
