import { permissions, type Permission } from '@intray/core/access/permissions';
import type { Role } from '@intray/core/api/routes/people';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useServices } from '../platform/services';
import { useErrorToast } from '../server/errors';
import { useChange } from '../server/routes';
import { IconButton } from '../ui/button';
import { Card, flex, Row, Stack } from '../ui/layout';
import { Panels } from '../ui/panels';
import { Switch } from '../ui/switch';
import { Text } from '../ui/text';
import { themedStyles, useTheme } from '../ui/theme';
import { Tick } from '../ui/tick';

/** A row of the grid where there is room, else a card. Each tick is saved at once. */
function RolePermissions({ role, onEdit }: { role: Role; onEdit: () => void }): ReactNode {
  const { t } = useTranslation(['people', 'ui']);
  const { isSplit } = useTheme();
  const styles = useStyles();
  const services = useServices();
  const { id, name } = role;
  const change = useChange(
    (api, chosen: Permission[]) =>
      api('PUT /roles/{id}', { params: { id }, body: { name, permissions: chosen } }),
    { onError: useErrorToast() },
  );
  const held = change.isPending ? change.variables : role.permissions;
  const toggle = (toggled: Permission): void =>
    change.mutate(
      permissions.filter((one) => held.includes(one) !== (one === toggled)),
      {
        onSuccess: () =>
          services.toast(
            t(held.includes(toggled) ? 'withdrawn' : 'granted', {
              name,
              permission: t(`permissions.${toggled}`),
            }),
          ),
      },
    );

  const heading = (
    <Row style={isSplit && styles.names}>
      <Text variant="strong" style={flex.fill}>
        {name}
      </Text>
      <IconButton label={t('editRole', { name })} icon={Pencil} onPress={onEdit} />
    </Row>
  );

  if (!isSplit) {
    return (
      <Card gap={2} role="group" aria-label={name}>
        {heading}
        {permissions.map((one) => (
          <Switch
            key={one}
            label={t(`permissions.${one}`)}
            hint={t(`permissionHints.${one}`)}
            isOn={held.includes(one)}
            onChange={() => toggle(one)}
          />
        ))}
      </Card>
    );
  }
  return (
    <Row style={styles.row}>
      {heading}
      {permissions.map((one) => (
        <Stack key={one} fill align="center">
          <Tick
            role="checkbox"
            label={`${name}: ${t(`permissions.${one}`)}`}
            isLabelHidden
            isChecked={held.includes(one)}
            onPress={() => toggle(one)}
          />
        </Stack>
      ))}
    </Row>
  );
}

export function PermissionGrid({
  roles,
  onEdit,
}: {
  roles: Role[];
  onEdit: (role: Role) => void;
}): ReactNode {
  const { t } = useTranslation('people');
  const styles = useStyles();
  const rows = roles.map((role) => (
    <RolePermissions key={role.id} role={role} onEdit={() => onEdit(role)} />
  ));
  if (!useTheme().isSplit) return <Panels>{rows}</Panels>;
  return (
    <>
      <Row align="flex-start" style={styles.row}>
        <Stack style={styles.names} />
        {permissions.map((one) => (
          <Stack key={one} fill>
            <Text variant="strong" style={styles.centred}>
              {t(`permissions.${one}`)}
            </Text>
            <Text variant="caption" ink="muted" style={styles.centred}>
              {t(`permissionHints.${one}`)}
            </Text>
          </Stack>
        ))}
      </Row>
      <ScrollView>{rows}</ScrollView>
    </>
  );
}

const useStyles = themedStyles(({ colours, gutter }) => ({
  row: {
    paddingHorizontal: gutter,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderColor: colours.line,
  },
  names: { width: 190 },
  centred: { textAlign: 'center' },
}));
