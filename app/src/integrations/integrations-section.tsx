import type { Integration, IntegrationKind } from '@intray/core/api/routes/integrations';
import Plug from 'lucide-react-native/icons/plug';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '../server/loaded';
import { useRead } from '../server/routes';
import { Section } from '../settings/section';
import { EmptyState } from '../ui/empty-state';
import { MenuButton } from '../ui/menu';
import { Table, TableRow } from '../ui/table';
import { useTheme } from '../ui/theme';
import { IntegrationDialog } from './integration-dialog';
import { KINDS } from './kinds';

function detailOf({ config: { url, host }, plugin }: Integration): string {
  return plugin
    ? [...plugin.actions.map(({ label }) => label), ...plugin.functions].join(', ')
    : String(url ?? host ?? '');
}

export function IntegrationsSection(): ReactNode {
  const { t } = useTranslation(['integrations', 'ui']);
  const query = useRead('GET /integrations');
  const [open, setOpen] = useState<Pick<Integration, 'kind'>>();
  const columns = [
    { title: t('ui:name') },
    { title: t('kind'), isQuiet: true },
    { title: t('detail'), share: 2, isQuiet: true },
  ];
  const hasMailServer = query.data?.items.some(({ kind }) => kind === 'smtp');
  const offered = (Object.keys(KINDS) as IntegrationKind[]).filter(
    (kind) => kind !== 'smtp' || !hasMailServer,
  );

  function row(integration: Integration): ReactElement {
    const [kind, detail] = [t(`kinds.${integration.kind}`), detailOf(integration)];
    return (
      <TableRow
        columns={columns}
        cells={[integration.name, kind, detail]}
        compact={{ title: integration.name, titleEnd: kind, detail }}
        onPress={() => setOpen(integration)}
      />
    );
  }

  return (
    <Section
      name="integrations"
      actions={
        <MenuButton
          variant="primary"
          label={t('add')}
          icon={Plus}
          isIconOnly={useTheme().isCompact}
          items={offered.map((kind) => ({
            label: t(`kinds.${kind}`),
            icon: KINDS[kind].icon,
            onPress: () => setOpen({ kind }),
          }))}
        />
      }
    >
      <Loaded query={query}>
        {({ items }) =>
          items.length > 0 ? (
            <Table columns={columns} items={items} row={row} />
          ) : (
            <EmptyState icon={Plug} title={t('none')} message={t('noneHint')} />
          )
        }
      </Loaded>
      {open && <IntegrationDialog integration={open} onClose={() => setOpen(undefined)} />}
    </Section>
  );
}
