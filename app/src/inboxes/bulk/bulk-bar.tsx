import type { Api } from '@intray/core/api/client';
import type { Match } from '@intray/core/api/routes/desk';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../server/connection';
import { useMay } from '../../sign-in/queries';
import { Button, IconButton } from '../../ui/button';
import { Bar } from '../../ui/header';
import { Row } from '../../ui/layout';
import { MenuButton } from '../../ui/menu';
import { Text } from '../../ui/text';
import { useDesk } from '../desk';
import type { ItemSelection } from '../selection';
import { BulkDialog, type BulkKind } from './bulk-dialog';

const KINDS: BulkKind[] = ['press', 'claim', 'release', 'assign', 'move', 'unread', 'retry'];

export function BulkBar({
  selection,
  hasMore,
  onEnd,
}: {
  selection: ItemSelection;
  hasMore: boolean;
  onEnd: () => void;
}): ReactNode {
  const { t } = useTranslation('inboxes');
  const { inboxId, filter } = useDesk();
  const kinds: BulkKind[] = useMay('administer') ? [...KINDS, 'upgrade'] : KINDS;
  const isOnline = useIsOnline();
  // The rows as they were when the command was chosen, so that one changed since is refused.
  const [asked, setAsked] = useState<{ kind: BulkKind; items: Match[] }>();
  const { items, isEverything } = selection;
  const scope = isEverything ? t('allMatching') : t('selected', { count: items.length });

  async function itemsOf(api: Api): Promise<Match[]> {
    return isEverything
      ? (await api('GET /inboxes/{id}/matches', { params: { id: inboxId }, query: filter })).items
      : (asked?.items ?? []);
  }

  return (
    <Bar isAtBottom>
      <IconButton label={t('clearSelection')} icon={X} onPress={onEnd} />
      <Row fill wrap style={{ columnGap: 16, rowGap: 0 }}>
        <Text variant="strong" role="status">
          {scope}
        </Text>
        {hasMore && !isEverything && (
          <Button variant="link" label={t('selectMatching')} onPress={selection.extend} />
        )}
      </Row>
      <MenuButton
        variant="primary"
        label={t('actions')}
        disabled={items.length === 0 || !isOnline}
        items={kinds.map((kind) => ({
          label: t(`commands.${kind}`),
          onPress: () => setAsked({ kind, items }),
        }))}
      />
      {asked && (
        <BulkDialog
          kind={asked.kind}
          {...{ inboxId, scope, itemsOf }}
          onClose={(hasActed) => (hasActed ? onEnd() : setAsked(undefined))}
        />
      )}
    </Bar>
  );
}
