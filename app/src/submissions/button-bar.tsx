import { mayChangeItem } from '@intray/core/access/claims';
import type { Submission } from '@intray/core/api/routes/submissions';
import type { Trigger } from '@intray/core/workflow/schema';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { canRequestCorrection } from '../casework/case-props';
import { useCaseDialog } from '../casework/use-case-dialog';
import { useIsOnline } from '../server/connection';
import { useShortcuts } from '../shell/shortcuts';
import { useMember } from '../sign-in/queries';
import { Button } from '../ui/button';
import { Bar } from '../ui/header';
import { Row, Stack } from '../ui/layout';
import { isSecondClick } from '../ui/touchable';
import { CommentField } from './comment-field';
import { useDesign } from './designs';
import { ItemMenu } from './item-menu';
import { Notices } from './notices';
import { useReader } from './reader';
import { useUnsentText } from './unsent-text';
import { useCommand, type SingleItemCommand } from './use-command';

interface Props {
  submission: Submission;
  isAtBottom?: boolean;
  onLeave: () => void;
}

/** The workflow's buttons that apply to this item and this clerk, with Claim or Release. */
export function ButtonBar({ submission, isAtBottom, onLeave }: Props): ReactNode {
  const { t } = useTranslation(['submissions', 'casework']);
  const caseDialog = useCaseDialog(submission);
  const isOnline = useIsOnline();
  const readerOf = useReader();
  const design = useDesign(submission);
  const { mutateAsync, isPending, error } = useCommand(submission);
  const [comment, setComment] = useUnsentText(`comment ${submission.id}`);
  const mayChange = mayChangeItem(useMember(), submission.assignee?.id);
  const buttons =
    design?.workflow.triggers.filter(({ id }) => submission.buttons.includes(id)) ?? [];
  const claiming = submission.assignee ? 'release' : 'claim';
  const staffText = design && readerOf(design.definition).staffText;

  async function perform(command: SingleItemCommand): Promise<void> {
    // A refusal shows among the notices.
    const after =
      !isPending && isOnline && mayChange && (await mutateAsync(command).catch(() => undefined));
    if (after && command.kind === 'press') setComment(undefined);
  }

  const act = (command: SingleItemCommand): void => void perform(command);

  function pressButton(button: Trigger): void {
    const hasInputs = Boolean(button.asks?.length);
    if (!hasInputs && !submission.previewButtons.includes(button.id))
      act({ kind: 'press', triggerId: button.id, comment });
    else if (!hasInputs || caseDialog.isReadable) caseDialog.open({ name: 'press', button });
  }

  useShortcuts({
    c: () => act({ kind: claiming }),
    ...Object.fromEntries(buttons.map((button, index) => [index + 1, () => pressButton(button)])),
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
        {comment !== undefined && !caseDialog.element && (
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
                (Boolean(button.asks?.length) && !caseDialog.isReadable)
              }
              onPress={(event) => isSecondClick(event) || pressButton(button)}
              style={isAtBottom && { flexGrow: 1 }}
            />
          ))}
          {!isAtBottom && mayChange && canRequestCorrection(submission) && (
            <Button
              label={t('casework:ask')}
              disabled={!isOnline}
              onPress={() => caseDialog.open({ name: 'ask' })}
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
      {caseDialog.element}
      <Notices
        {...{ submission, design, error }}
        onCommand={mayChange && isOnline ? act : undefined}
      />
    </Stack>
  );
}
