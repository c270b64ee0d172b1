import { mayChangeItem } from '@intray/core/access/claims';
import type { Submission } from '@intray/core/api/routes/submissions';
import type { Trigger } from '@intray/core/workflow/schema';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { takesCorrections } from '../casework/case-props';
import { useCaseTasks } from '../casework/case-tasks';
import { useDesign } from '../inboxes/designs';
import { useIsOnline } from '../server/connection';
import { useShortcuts } from '../shell/shortcuts';
import { useMember } from '../sign-in/queries';
import { Button } from '../ui/button';
import { Bar } from '../ui/header';
import { Row, Stack } from '../ui/layout';
import { isSecondClick } from '../ui/touchable';
import { CommentField } from './comment-field';
import { useDeed, type OwnDeed } from './deed';
import { ItemMenu } from './item-menu';
import { Notices } from './notices';
import { useReader } from './reader';
import { useUnsentText } from './unsent-text';

interface Props {
  submission: Submission;
  isAtBottom?: boolean;
  onLeave: () => void;
}

/** The workflow's buttons that apply to this item and this clerk, with Claim or Release. */
export function ButtonBar({ submission, isAtBottom, onLeave }: Props): ReactNode {
  const { t } = useTranslation(['submissions', 'casework']);
  const tasks = useCaseTasks(submission);
  const isOnline = useIsOnline();
  const readerOf = useReader();
  const design = useDesign(submission);
  const { mutateAsync, isPending, error } = useDeed(submission);
  const [comment, setComment] = useUnsentText(`comment ${submission.id}`);
  const mayChange = mayChangeItem(useMember(), submission.assignee?.id);
  const buttons =
    design?.workflow.triggers.filter(({ id }) => submission.buttons.includes(id)) ?? [];
  const claiming = submission.assignee ? 'release' : 'claim';
  const staffText = design && readerOf(design.definition).staffText;

  async function perform(deed: OwnDeed): Promise<void> {
    // A refusal shows among the notices.
    const after =
      !isPending && isOnline && mayChange && (await mutateAsync(deed).catch(() => undefined));
    if (after && deed.kind === 'press') setComment(undefined);
  }

  const act = (deed: OwnDeed): void => void perform(deed);

  function press(button: Trigger): void {
    const asks = Boolean(button.asks?.length);
    if (!asks && !submission.sendingButtons.includes(button.id))
      act({ kind: 'press', triggerId: button.id, comment });
    else if (!asks || tasks.isReadable) tasks.start({ name: 'press', button });
  }

  useShortcuts({
    c: () => act({ kind: claiming }),
    ...Object.fromEntries(buttons.map((button, index) => [index + 1, () => press(button)])),
  });
  if (!design || !staffText) return null;

  const claimButton = mayChange && (
    <Button
      variant="quiet"
      label={t(claiming)}
      icon={UserCheck}
      isIconOnly={isAtBottom && buttons.length > 1}
      disabled={!isOnline}
      onPress={(event) => isSecondClick(event) || act({ kind: claiming })}
      style={{ alignSelf: 'flex-start' }}
    />
  );
  return (
    <Stack style={{ flexDirection: isAtBottom ? 'column-reverse' : 'column' }}>
      <Bar wrap isAtBottom={isAtBottom}>
        {comment !== undefined && !tasks.dialog && (
          <Stack style={{ width: '100%' }}>
            <CommentField value={comment} onChange={setComment} />
          </Stack>
        )}
        <Row fill wrap>
          {buttons.map((button, index) => (
            <Button
              key={button.id}
              label={staffText(button.label)}
              variant={index === 0 ? 'primary' : 'secondary'}
              disabled={
                !isOnline ||
                submission.isPending ||
                (Boolean(button.asks?.length) && !tasks.isReadable)
              }
              onPress={(event) => isSecondClick(event) || press(button)}
              style={isAtBottom && { flexGrow: 1 }}
            />
          ))}
          {!isAtBottom && mayChange && takesCorrections(submission) && (
            <Button
              label={t('casework:ask')}
              disabled={!isOnline}
              onPress={() => tasks.start({ name: 'ask' })}
            />
          )}
          {!isAtBottom && claimButton}
        </Row>
        {isAtBottom && claimButton}
        <ItemMenu
          {...{ submission, mayChange, onLeave }}
          onComment={() => setComment(comment ?? '')}
        />
      </Bar>
      {tasks.dialog}
      <Notices
        {...{ submission, design, error }}
        onDeed={mayChange && isOnline ? act : undefined}
      />
    </Stack>
  );
}
