import type { Submission } from '@intray/core/api/routes/submissions';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BulkDialog, type BulkKind } from '../inboxes/bulk/bulk-dialog';
import { useIsOnline } from '../server/connection';
import { useErrorToast } from '../server/errors';
import { useChange } from '../server/routes';
import { useShortcuts } from '../shell/shortcuts';
import { MoreMenu } from '../ui/menu';

interface Props {
  submission: Submission;
  mayChange: boolean;
  onComment: () => void;
  onLeave: () => void;
}

export function ItemMenu({ submission, mayChange, onComment, onLeave }: Props): ReactNode {
  const { t } = useTranslation(['inboxes', 'submissions', 'ui']);
  const [kind, setKind] = useState<BulkKind>();
  const { id, inboxId, reference, buttons } = submission;
  const marking = useChange(
    (api) =>
      api('POST /submissions/bulk', { body: { items: [{ id }], deed: { kind: 'unread' } } }).then(
        onLeave,
      ),
    { onError: useErrorToast() },
  );
  useShortcuts({ u: () => marking.mutate() });

  function close(hasActed: boolean): void {
    setKind(undefined);
    if (hasActed && kind === 'move') onLeave();
  }

  return (
    <>
      <MoreMenu
        label={t('ui:more')}
        disabled={!useIsOnline()}
        style={{ marginStart: 'auto' }}
        items={[
          buttons.length > 0 &&
            !submission.ciphertext && {
              label: t('submissions:addComment'),
              icon: MessageSquare,
              onPress: onComment,
            },
          mayChange && {
            label: t('deeds.assign'),
            icon: UserCheck,
            onPress: () => setKind('assign'),
          },
          mayChange && {
            label: t('deeds.move'),
            icon: FolderInput,
            onPress: () => setKind('move'),
          },
          { label: t('deeds.unread'), icon: Mail, onPress: () => marking.mutate() },
        ]}
      />
      {kind && (
        <BulkDialog
          kind={kind}
          inboxId={inboxId}
          scope={reference}
          itemsOf={() => Promise.resolve([submission])}
          onClose={close}
        />
      )}
    </>
  );
}
