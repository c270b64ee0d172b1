import type { FormSummary } from '@intray/core/api/routes/forms';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Download from 'lucide-react-native/icons/download';
import FilePlus from 'lucide-react-native/icons/file-plus';
import InboxIcon from 'lucide-react-native/icons/inbox';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListFilter from 'lucide-react-native/icons/list-filter';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PaperEntryDialog } from '../casework/paper-entry-dialog';
import { SealedListNotice } from '../encryption/seal-notice';
import { ExportDialog } from '../exporting/export-dialog';
import { useForms } from '../forms/queries';
import { useIsOnline } from '../server/connection';
import { Loaded } from '../server/loaded';
import { loadMore } from '../server/routes';
import { Screen } from '../shell/screen';
import { useSearch } from '../shell/search';
import { useShortcuts } from '../shell/shortcuts';
import { useMay } from '../sign-in/queries';
import { SubmissionPane } from '../submissions/submission-views';
import { Banner } from '../ui/banner';
import { Button, IconButton } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { Pane, Row } from '../ui/layout';
import { MoreMenu } from '../ui/menu';
import { radius, useTheme } from '../ui/theme';
import { BulkBar } from './bulk/bulk-bar';
import { useDesk, useSteadyRows } from './desk';
import { FilterDialog } from './filter-dialog';
import { ItemTable } from './item-table';
import { useItems } from './queries';
import { useItemSelection } from './selection';
import { ShortcutsDialog } from './shortcuts-dialog';
import { Steps } from './steps';
import { ViewBar } from './view-bar';

function NoItems(): ReactNode {
  const { t } = useTranslation('inboxes');
  const { filter, replaceFilter } = useDesk();
  if (Object.keys(filter).length === 0)
    return <EmptyState icon={InboxIcon} title={t('empty')} message={t('emptyHint')} />;
  return (
    <EmptyState icon={SearchX} title={t('noMatch')}>
      <Button label={t('showAll')} onPress={() => replaceFilter({})} />
    </EmptyState>
  );
}

export function ItemList({ onBack }: { onBack: () => void }): ReactNode {
  const { t } = useTranslation(['inboxes', 'shell', 'exporting', 'casework', 'ui']);
  const { isCompact, isSplit } = useTheme();
  const { inboxId, inbox, openId, filter, narrow, show } = useDesk();
  const [dialog, setDialog] = useState<'filter' | 'shortcuts' | 'export' | 'enter'>();
  const targetsInbox = (form: FormSummary): boolean =>
    form.inboxId === inboxId && form.status === 'published';
  const hasForms = useForms().data?.some(targetsInbox);
  const mayExport = useMay('export');
  const isOnline = useIsOnline();
  const [isScrolled, setIsScrolled] = useState(false);
  const [isSelecting, setIsSelecting] = useState(false);
  const query = useItems(inboxId, filter);
  const { rows, waiting, refresh } = useSteadyRows(
    query,
    filter,
    isScrolled || isSelecting || openId !== undefined,
  );
  const selection = useItemSelection(rows, filter);
  const search = useSearch(t('search'), filter.q, (q) => narrow({ q }));
  // The server cannot repeat a search of encrypted items, so only the rows found here can be acted on.
  const isOwnSearch = Boolean(filter.q && inbox?.hasSealed);
  const closeDialog = (): void => setDialog(undefined);

  // On a phone the boxes are asked for. Elsewhere they are always there, and the first tick starts it.
  if (!isCompact && isSelecting !== selection.items.length > 0) setIsSelecting(!isSelecting);

  const [lastOpenId, setLastOpenId] = useState(openId);
  if (openId && openId !== lastOpenId) setLastOpenId(openId);
  useShortcuts({
    '?': () => setDialog('shortcuts'),
    j: !openId && (() => show(rows[rows.findIndex(({ id }) => id === lastOpenId) + 1]?.id)),
    x: () => openId && selection.toggle(openId),
  });

  function endSelecting(): void {
    selection.setAll(false);
    setIsSelecting(false);
  }

  const actions = (
    <Row gap={isCompact ? 0 : 2}>
      {search.inHeader}
      <Button
        label={t('filter')}
        icon={ListFilter}
        isIconOnly={!isSplit}
        variant={isCompact ? 'quiet' : 'secondary'}
        onPress={() => setDialog('filter')}
      />
      {mayExport && (
        <Button
          label={t('exporting:export')}
          icon={Download}
          isIconOnly={!isSplit}
          variant={isCompact ? 'quiet' : 'secondary'}
          disabled={!isOnline || rows.length === 0}
          onPress={() => setDialog('export')}
        />
      )}
      {isCompact && (
        <IconButton label={t('select')} icon={ListChecks} onPress={() => setIsSelecting(true)} />
      )}
      <MoreMenu
        label={t('moreOfInbox')}
        items={[
          hasForms && {
            label: t('casework:enter.title'),
            icon: FilePlus,
            onPress: () => setDialog('enter'),
          },
          !isCompact && {
            label: t('shortcuts.title'),
            icon: KeyboardIcon,
            onPress: () => setDialog('shortcuts'),
          },
        ]}
      />
    </Row>
  );

  return (
    <Screen
      title={inbox?.name ?? t('shell:inboxes')}
      onBack={isCompact ? onBack : undefined}
      actions={actions}
      aside={
        openId && (
          <SubmissionPane
            id={openId}
            steps={<Steps rows={rows} query={query} />}
            onClose={() => show(undefined)}
          />
        )
      }
    >
      {search.underHeader}
      <ViewBar />
      {isOwnSearch && query.isPlaceholderData && (
        <Banner isFlush tone="blue" message={t('searchingHere')} />
      )}
      {inbox?.hasSealed && <SealedListNotice filter={filter} />}
      {query.data?.isPartial && <Banner isFlush tone="amber" message={t('partial')} />}
      <Pane>
        <Loaded query={query}>
          {() =>
            rows.length === 0 ? (
              <NoItems />
            ) : (
              <ItemTable
                items={rows}
                selection={isSelecting || !isCompact ? selection : undefined}
                onEndReached={() => loadMore(query)}
                onScrolled={setIsScrolled}
              />
            )
          }
        </Loaded>
        {waiting > 0 && (
          <Button
            label={t('showNew', { count: waiting })}
            icon={ArrowUp}
            onPress={refresh}
            style={styles.news}
          />
        )}
      </Pane>
      {isSelecting && (
        <BulkBar
          selection={selection}
          hasMore={!isOwnSearch && (query.hasNextPage || selection.items.length < rows.length)}
          onEnd={endSelecting}
        />
      )}
      {dialog === 'export' && (
        <ExportDialog
          ids={(selection.isEverything
            ? []
            : selection.items.length === 0 && isOwnSearch
              ? rows
              : selection.items
          ).map(({ id }) => id)}
          onClose={closeDialog}
        />
      )}
      {dialog === 'enter' && <PaperEntryDialog filterForm={targetsInbox} onClose={closeDialog} />}
      {dialog === 'filter' && <FilterDialog onClose={closeDialog} />}
      {dialog === 'shortcuts' && <ShortcutsDialog onClose={closeDialog} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  news: {
    position: 'absolute',
    bottom: 16,
    alignSelf: 'center',
    borderRadius: radius.round,
    boxShadow: '0 4px 12px #17202b29',
  },
});
