import { auditKinds } from '@intray/core/access/audit';
import { permissions } from '@intray/core/access/permissions';
import type { AuditEntry } from '@intray/core/api/routes/organisations';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '../server/loaded';
import { loadMore, usePages } from '../server/routes';
import { Section, useSectionFilter } from '../settings/section';
import { useFormats } from '../shell/formats';
import { useSearch } from '../shell/search';
import { Dialog } from '../ui/dialog';
import { EmptyState } from '../ui/empty-state';
import { Table, TableRow, type Column } from '../ui/table';
import { Tabs } from '../ui/tabs';
import { Text } from '../ui/text';

function Entries({
  items,
  onEndReached,
}: {
  items: AuditEntry[];
  onEndReached: () => void;
}): ReactNode {
  const { t } = useTranslation(['audit', 'people']);
  const formats = useFormats();
  const [open, setOpen] = useState<{ title: string; text: string }>();
  const columns: Column[] = [
    { title: t('when'), width: 150, isQuiet: true },
    { title: t('who') },
    { title: t('what'), share: 3 },
  ];

  function wordDetail(detail: string): string {
    const permission = permissions.find((one) => one === detail.replace(/^[+−] /, ''));
    return permission ? detail.replace(permission, t(`people:permissions.${permission}`)) : detail;
  }

  function row({ at, actor, action, subject, details }: AuditEntry): ReactElement {
    const actorName = actor ?? t(action === 'itemExpired' ? 'automatic' : 'operator');
    const when = formats.dateAndTime(at);
    const command = [t(`actions.${action}`), subject].filter(Boolean).join(': ');
    const text =
      details.length > 0 ? `${command} (${details.map(wordDetail).join(', ')})` : command;
    return (
      <TableRow
        columns={columns}
        cells={[when, actorName, text]}
        compact={{ title: text, detail: actorName, detailEnd: when }}
        onPress={() => setOpen({ title: `${actorName} · ${when}`, text })}
      />
    );
  }

  if (items.length === 0) return <EmptyState icon={ScrollText} title={t('nothing')} />;
  return (
    <>
      <Table {...{ columns, items, row, onEndReached }} />
      {open && (
        <Dialog title={open.title} onClose={() => setOpen(undefined)}>
          <Text selectable>{open.text}</Text>
        </Dialog>
      )}
    </>
  );
}

export function AuditSection(): ReactNode {
  const { t } = useTranslation('audit');
  const [filter, setFilter] = useSectionFilter();
  const kind = auditKinds.find((one) => one === filter.kind);
  const search = useSearch(t('search'), filter.q, (q) => setFilter({ q }));
  const pages = usePages('GET /audit-log', { query: { kind, q: filter.q } });
  const tabs = [undefined, ...auditKinds].map((value) => ({
    value,
    label: t(`kinds.${value ?? 'all'}`),
  }));
  return (
    <Section name="audit" actions={search.inHeader}>
      {search.underHeader}
      <Tabs tabs={tabs} value={kind} onChange={(chosen) => setFilter({ kind: chosen })} />
      <Loaded query={pages}>
        {(items) => <Entries items={items} onEndReached={() => loadMore(pages)} />}
      </Loaded>
    </Section>
  );
}
