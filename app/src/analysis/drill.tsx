/** Leads from a part of a chart to its items, for someone who may see them. */
import type { InboxFilter } from '@intray/core/api/routes/desk';
import type { Named } from '@intray/core/api/shapes';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGoTo } from '../shell/links';
import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';

export type Drill = ((filter: InboxFilter) => void) | undefined;

export function useDrill(
  inboxes: Named[],
  base: InboxFilter,
): { drill: Drill; question: ReactNode } {
  const { t } = useTranslation('analysis');
  const goTo = useGoTo();
  const [asked, setAsked] = useState<InboxFilter>();
  const [first, second] = inboxes;

  function open({ id }: Named, filter: InboxFilter | undefined): void {
    setAsked(undefined);
    goTo({
      screen: 'InboxesTab',
      params: { screen: 'Inbox', params: { ...base, ...filter, inboxId: id } },
    });
  }

  return {
    drill: first && (second ? setAsked : (filter) => open(first, filter)),
    question: asked && (
      <Dialog title={t('whichInbox')} onClose={() => setAsked(undefined)}>
        {inboxes.map((inbox) => (
          <Button key={inbox.id} label={inbox.name} onPress={() => open(inbox, asked)} />
        ))}
      </Dialog>
    ),
  };
}
