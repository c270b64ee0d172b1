import { API_ROOT } from '@intray/core/api/client';
import type { ApiToken } from '@intray/core/api/routes/people';
import BookOpen from 'lucide-react-native/icons/book-open';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useServices } from '../platform/services';
import { Loaded } from '../server/loaded';
import { useRead } from '../server/routes';
import { Section } from '../settings/section';
import { useFormats } from '../shell/formats';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { Table, TableRow, type Column } from '../ui/table';
import { namesAmong, useGroups, useRoles } from './queries';
import { NewTokenDialog, RevokeDialog } from './token-dialogs';

export function TokensSection(): ReactNode {
  const { t } = useTranslation(['people', 'ui']);
  const { serverUrl } = useServices();
  const formats = useFormats();
  const roles = useRoles();
  const groups = useGroups();
  const [open, setOpen] = useState<ApiToken | 'new'>();
  const close = (): void => setOpen(undefined);
  const columns: Column[] = [
    { title: t('ui:name') },
    { title: t('role') },
    { title: t('groups') },
    { title: t('lastActive'), width: 120, isQuiet: true },
  ];

  function row(token: ApiToken): ReactElement {
    const role = namesAmong(roles, [token.roleId]);
    const used = token.lastSeenAt ? formats.age(token.lastSeenAt) : t('neverUsed');
    return (
      <TableRow
        columns={columns}
        cells={[token.name, role, namesAmong(groups, token.groupIds), used]}
        compact={{ title: token.name, detail: role, detailEnd: used }}
        onPress={() => setOpen(token)}
      />
    );
  }

  return (
    <Section
      name="api"
      actions={
        <Button
          label={t('apiReference')}
          icon={BookOpen}
          onPress={() => void Linking.openURL(`${serverUrl}${API_ROOT}/docs`)}
        />
      }
      add={{ label: t('newToken'), onPress: () => setOpen('new') }}
    >
      <Loaded query={useRead('GET /api-tokens')}>
        {({ items }) =>
          items.length > 0 ? (
            <Table {...{ columns, items, row }} />
          ) : (
            <EmptyState icon={KeyRound} title={t('noTokens')} message={t('noTokensHint')} />
          )
        }
      </Loaded>
      {open === 'new' ? (
        <NewTokenDialog onClose={close} />
      ) : (
        open && <RevokeDialog token={open} onClose={close} />
      )}
    </Section>
  );
}
