import { CommonActions, StackActions } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import Inbox from 'lucide-react-native/icons/inbox';
import SearchX from 'lucide-react-native/icons/search-x';
import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../platform/services';
import { Loaded } from '../server/loaded';
import { loadMore } from '../server/routes';
import { to, type InboxesRoutes } from '../shell/routes';
import { Screen } from '../shell/screen';
import { useSearch } from '../shell/search';
import { SubmissionPane, SubmissionScreen } from '../submissions/submission-views';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { Tabs } from '../ui/tabs';
import { useTheme } from '../ui/theme';
import { ItemTable, type Opening } from './item-table';
import { useInboxes, useItems } from './queries';

const VIEWS = [undefined, 'open', 'mine', 'unread', 'closed'] as const;

type Props = NativeStackScreenProps<InboxesRoutes, 'Inbox'>;

function ItemList({ route: { params }, navigation }: Props): ReactNode {
  const { t } = useTranslation(['inboxes', 'shell']);
  const { isCompact, isSplit } = useTheme();
  const { inboxId, submissionId, q, view, status } = params;
  const inbox = useInboxes().data?.find(({ id }) => id === inboxId);
  const items = useItems(inboxId, { q, view, status });
  const search = useSearch(t('search'), q, (text) => navigation.setParams({ q: text }));
  const show = (id: string | undefined): void => navigation.setParams({ submissionId: id });

  // This runs before the address changes, so Back closes the item.
  const { markStep } = useServices();
  const wasOpen = useRef(submissionId);
  useLayoutEffect(() => {
    if (submissionId && !wasOpen.current) markStep?.();
    wasOpen.current = submissionId;
  }, [submissionId, markStep]);

  const opening: Opening = (id) => {
    const opened = { ...params, submissionId: id };
    return [
      to.inbox(opened),
      isSplit ? CommonActions.setParams(opened) : StackActions.push('Inbox', opened),
    ];
  };

  const nothing =
    (q ?? view ?? status) ? (
      <EmptyState icon={SearchX} title={t('noMatch')}>
        <Button
          label={t('showAll')}
          onPress={() => navigation.replaceParams({ inboxId, submissionId })}
        />
      </EmptyState>
    ) : (
      <EmptyState icon={Inbox} title={t('empty')} message={t('emptyHint')} />
    );

  return (
    <Screen
      title={inbox?.name ?? t('shell:inboxes')}
      onBack={isCompact ? () => navigation.popTo('Inboxes') : undefined}
      actions={search.inHeader}
      aside={
        submissionId && (
          <SubmissionPane id={submissionId} neighbours={items.data ?? []} onShow={show} />
        )
      }
    >
      {search.underHeader}
      <Tabs
        tabs={VIEWS.map((value) => ({ value, label: t(`views.${value ?? 'all'}`) }))}
        value={view}
        onChange={(chosen) => navigation.setParams({ view: chosen })}
      />
      <Loaded query={items}>
        {(found) =>
          found.length === 0 ? (
            nothing
          ) : (
            <ItemTable
              items={found}
              shown={inbox?.columns ?? []}
              selectedId={submissionId}
              opening={opening}
              onEndReached={() => loadMore(items)}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}

/** An item has one address at every width: beside the list where there is room, else on top of it. */
export function InboxScreen(props: Props): ReactNode {
  const { navigation, route } = props;
  const { submissionId } = route.params;
  if (useTheme().isSplit || !submissionId) return <ItemList {...props} />;

  function close(): void {
    const hasListBeneath = navigation.getState().routes.at(-2)?.name === 'Inbox';
    if (hasListBeneath) navigation.goBack();
    else navigation.setParams({ submissionId: undefined });
  }
  return <SubmissionScreen id={submissionId} onBack={close} />;
}
