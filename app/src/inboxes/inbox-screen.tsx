import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { useServices } from '../platform/services';
import type { InboxesRoutes } from '../shell/routes';
import { SubmissionScreen } from '../submissions/submission-views';
import { useTheme } from '../ui/theme';
import { useDesk, useSteadyRows } from './desk';
import { ItemList } from './item-list';
import { useItems } from './queries';
import { Steps } from './steps';

function StepsWithoutList(): ReactNode {
  const { inboxId, filter } = useDesk();
  const query = useItems(inboxId, filter);
  return <Steps rows={useSteadyRows(query, filter, true).rows} query={query} />;
}

/** An item has one address at every width: beside the list where there is room, else on top of it. */
export function InboxScreen({
  navigation,
  route,
}: NativeStackScreenProps<InboxesRoutes, 'Inbox'>): ReactNode {
  const { isSplit } = useTheme();
  const { markStep } = useServices();
  const { inboxId, submissionId } = route.params;

  // This runs before the address changes, so Back closes the item.
  const wasOpen = useRef(submissionId);
  useLayoutEffect(() => {
    if (submissionId && !wasOpen.current) markStep?.();
    wasOpen.current = submissionId;
  }, [submissionId, markStep]);

  function close(): void {
    const hasListBeneath = navigation.getState().routes.at(-2)?.name === 'Inbox';
    if (hasListBeneath) navigation.goBack();
    else navigation.setParams({ submissionId: undefined });
  }

  if (isSplit || !submissionId)
    return <ItemList key={inboxId} onBack={() => navigation.popTo('Inboxes')} />;
  return <SubmissionScreen id={submissionId} steps={<StepsWithoutList />} onClose={close} />;
}
