/** The open inbox and its filter, which live in the URL. */
import type { InboxChoices, InboxFilter } from '@intray/core/api/routes/desk';
import type { Inbox } from '@intray/core/api/routes/inboxes';
import type { SubmissionSummary } from '@intray/core/api/routes/submissions';
import { heldSteady, type Steady } from '@intray/core/inboxes/steady-list';
import { useNavigation, useRoute } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useRead } from '../server/routes';
import type { InboxesRoutes } from '../shell/routes';
import { useInboxes, type ItemsQuery } from './queries';

type ScreenProps = NativeStackScreenProps<InboxesRoutes, 'Inbox'>;

interface Desk {
  inboxId: string;
  inbox: Inbox | undefined;
  openId: string | undefined;
  filter: InboxFilter;
  narrow: (change: InboxFilter) => void;
  replaceFilter: (filter: InboxFilter) => void;
  show: (itemId: string | undefined) => void;
}

export function useDesk(): Desk {
  const navigation = useNavigation<ScreenProps['navigation']>();
  const { inboxId, submissionId, ...params } = useRoute<ScreenProps['route']>().params;
  return {
    inboxId,
    inbox: useInboxes().data?.find(({ id }) => id === inboxId),
    openId: submissionId,
    filter: Object.fromEntries(Object.entries(params).filter(([, value]) => value)),
    narrow: (change) => navigation.setParams(change),
    replaceFilter: (filter) => navigation.replaceParams({ ...filter, inboxId, submissionId }),
    show: (itemId) => navigation.setParams({ submissionId: itemId }),
  };
}

export function useInboxChoices(id: string): InboxChoices {
  return (
    useRead('GET /inboxes/{id}/choices', { params: { id } }).data ?? {
      forms: [],
      layouts: [],
      statuses: [],
      buttons: [],
      users: [],
      inboxes: [],
    }
  );
}

export type ListedItem = Steady<SubmissionSummary>['rows'][number];

/** While `isHeld`, rows keep their places, so that nothing moves under the reader. */
export function useSteadyRows(
  query: ItemsQuery,
  filter: InboxFilter,
  isHeld: boolean,
): Steady<SubmissionSummary> & { refresh: () => void } {
  const fresh = query.data?.items;
  const list = query.isPlaceholderData ? undefined : JSON.stringify(filter);
  const anew = { fresh, list, isHeld, rows: fresh ?? [], waiting: 0 };
  const [state, setState] = useState(anew);
  if (state.fresh !== fresh || state.list !== list || state.isHeld !== isHeld) {
    setState({
      ...anew,
      ...(isHeld && list === state.list && heldSteady(state.rows, anew.rows, query.hasNextPage)),
    });
  }
  return { ...state, refresh: () => setState(anew) };
}
