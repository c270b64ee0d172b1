import { mayCorrect } from '@intray/core/access/claims';
import type { Submission } from '@intray/core/api/routes/submissions';
import Flag from 'lucide-react-native/icons/flag';
import FolderInput from 'lucide-react-native/icons/folder-input';
import GitBranch from 'lucide-react-native/icons/git-branch';
import Link from 'lucide-react-native/icons/link';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { canRequestCorrection, type CaseDialogTarget } from '../casework/case-props';
import { useCaseDialog } from '../casework/use-case-dialog';
import { useForms } from '../forms/queries';
import { BulkDialog, type BulkKind } from '../inboxes/bulk/bulk-dialog';
import { EraseDialog } from '../privacy/erase-dialog';
import { useIsOnline } from '../server/connection';
import { useErrorToast } from '../server/errors';
import { useChange } from '../server/routes';
import { useShortcuts } from '../shell/shortcuts';
import { useMay, useMember } from '../sign-in/queries';
import type { Glyph } from '../ui/icon';
import { MoreMenu, type MenuItem } from '../ui/menu';
import { useTheme } from '../ui/theme';

interface Props {
  submission: Submission;
  mayChange: boolean;
  onComment: () => void;
  onLeave: () => void;
}

export function ItemMenu({ submission, mayChange, onComment, onLeave }: Props): ReactNode {
  const { t } = useTranslation(['inboxes', 'submissions', 'casework', 'privacy', 'ui']);
  const caseDialog = useCaseDialog(submission);
  const member = useMember();
  const isAdministrator = useMay('administer');
  const newestVersion =
    useForms().data?.find((form) => form.id === submission.formId)?.version ?? 0;
  const [isErasing, setIsErasing] = useState(false);
  const [kind, setKind] = useState<BulkKind>();
  const { id, inboxId, reference, buttons } = submission;
  const marking = useChange(
    (api) =>
      api('POST /submissions/bulk', {
        body: { items: [{ id }], command: { kind: 'unread' } },
      }).then(onLeave),
    { onError: useErrorToast() },
  );
  useShortcuts({ u: () => marking.mutate() });

  const { isSplit } = useTheme();
  const createDialogItem = (
    name: Exclude<CaseDialogTarget['name'], 'press'>,
    icon: Glyph,
  ): MenuItem => ({
    label: t(`casework:${name}`),
    icon,
    onPress: () => caseDialog.open({ name }),
  });

  function close(hasActed: boolean): void {
    setKind(undefined);
    if (hasActed && kind === 'move') onLeave();
  }

  return (
    <>
      <MoreMenu
        label={t('ui:more')}
        disabled={!useIsOnline()}
        style={{ alignSelf: 'flex-start' }}
        items={[
          buttons.length > 0 &&
            !submission.ciphertext && {
              label: t('submissions:addComment'),
              icon: MessageSquare,
              onPress: onComment,
            },
          mayChange &&
            !isSplit &&
            canRequestCorrection(submission) &&
            createDialogItem('ask', Undo2),
          mayChange && !submission.ciphertext && createDialogItem('message', Send),
          mayChange &&
            caseDialog.isReadable &&
            mayCorrect(member, submission) &&
            createDialogItem('correct', Pencil),
          mayChange && createDialogItem('link', Link),
          mayChange && {
            label: t('commands.assign'),
            icon: UserCheck,
            onPress: () => setKind('assign'),
          },
          mayChange && {
            label: t('commands.move'),
            icon: FolderInput,
            onPress: () => setKind('move'),
          },
          { label: t('commands.unread'), icon: Mail, onPress: () => marking.mutate() },
          isAdministrator && createDialogItem('status', Flag),
          isAdministrator &&
            submission.workflowVersion < newestVersion && {
              label: t('commands.upgrade'),
              icon: GitBranch,
              onPress: () => setKind('upgrade'),
            },
          isAdministrator && {
            label: t('privacy:erase'),
            icon: Trash,
            isDangerous: true,
            onPress: () => setIsErasing(true),
          },
        ]}
      />
      {caseDialog.element}
      {isErasing && (
        <EraseDialog items={[submission]} onErased={onLeave} onClose={() => setIsErasing(false)} />
      )}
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
