import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { loadMore } from '../server/routes';
import { useShortcuts } from '../shell/shortcuts';
import { IconButton } from '../ui/button';
import { useDesk } from './desk';
import type { ItemsQuery } from './queries';

/** Leads from the open item to its neighbours in the list. */
export function Steps({ rows, query }: { rows: { id: string }[]; query: ItemsQuery }): ReactNode {
  const { t } = useTranslation('submissions');
  const { openId, show } = useDesk();
  const index = rows.findIndex(({ id }) => id === openId);

  function step(by: number): void {
    if (index + by in rows) show(rows[index + by]?.id);
    if (index > rows.length - 10) loadMore(query);
  }

  useShortcuts({ j: () => step(1), k: () => step(-1) });
  return (
    <>
      <IconButton
        label={t('previous')}
        icon={ChevronUp}
        disabled={index < 1}
        onPress={() => step(-1)}
      />
      <IconButton
        label={t('next')}
        icon={ChevronDown}
        disabled={index === rows.length - 1}
        onPress={() => step(1)}
      />
    </>
  );
}
