import type { Submission } from '@intray/core/api/routes/submissions';
import type { Design } from '@intray/core/forms/form-file';
import Clock from 'lucide-react-native/icons/clock';
import MessageSquare from 'lucide-react-native/icons/message-square';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import UserCheck from 'lucide-react-native/icons/user-check';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SealNotice } from '../encryption/seal-notice';
import { useUnsealed } from '../encryption/unsealed';
import { useMember } from '../sign-in/queries';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { Row } from '../ui/layout';
import { useTheme } from '../ui/theme';
import { useCommandErrorText } from './command-error';
import { useReader } from './reader';
import type { SingleItemCommand } from './use-command';

interface Props {
  submission: Submission;
  design: Design;
  /** Why the last command was refused. */
  error: Error | null;
  /** Absent for someone who may not change the item now. */
  onCommand: ((command: SingleItemCommand) => void) | undefined;
}

/** What a clerk must know before deciding an item. */
export function Notices({ submission, design, error, onCommand }: Props): ReactNode {
  const { t } = useTranslation('submissions');
  const { assignee, actionFailed, isPending, isRetrying, overdue, history, seal } =
    useUnsealed(submission);
  const { request, needsRecheck, blockedButtons } = submission;
  const errorText = useCommandErrorText(error, design);
  const { staffText } = useReader()(design.definition);
  const blockedButton = design.workflow.triggers.find(({ id }) => blockedButtons.includes(id));
  const member = useMember();
  const { isSplit } = useTheme();
  const note = history.filter((entry) => entry.event === 'noted').at(-1);
  return (
    <>
      {errorText ? <Banner isFlush tone="amber" message={errorText} /> : null}
      {assignee && assignee.id !== member.id && (
        <Banner isFlush tone="blue" icon={UserCheck} message={t('claimed', assignee)} />
      )}
      {actionFailed && (
        <Banner isFlush tone="red" message={t('actionFailedHint')}>
          {onCommand && (
            <Row>
              <Button label={t('commands.retried')} onPress={() => onCommand({ kind: 'retry' })} />
              <Button
                variant="quiet"
                label={t('commands.dismissed')}
                onPress={() => onCommand({ kind: 'dismiss' })}
              />
            </Row>
          )}
        </Banner>
      )}
      {needsRecheck && (
        <Banner isFlush tone="red" message={t('recheckHint')}>
          {onCommand && (
            <Button
              label={t('commands.acknowledged')}
              onPress={() => onCommand({ kind: 'acknowledge' })}
            />
          )}
        </Banner>
      )}
      {request && (
        <Banner isFlush tone="blue" icon={Clock} message={t('awaitsCorrection')}>
          {onCommand && (
            <Button label={t('withdraw')} onPress={() => onCommand({ kind: 'withdraw' })} />
          )}
        </Banner>
      )}
      {blockedButton && (
        <Banner
          isFlush
          tone="blue"
          icon={Users}
          message={t('needsSecondPerson', {
            button: staffText(blockedButton.label),
            first: staffText(
              design.workflow.triggers.find(({ id }) => id === blockedButton.otherThan)?.label,
            ),
          })}
        />
      )}
      {seal && <SealNotice seal={seal} />}
      {note && (
        <Banner
          isFlush
          tone="grey"
          icon={MessageSquare}
          message={`${note.actor?.name}: ${note.text.replace(/(?<=^[^]{140})[^]+/u, '…')}`}
        />
      )}
      {isRetrying && <Banner isFlush tone="amber" icon={RotateCw} message={t('retrying')} />}
      {overdue && isSplit && <Banner isFlush tone="red" icon={Clock} message={t('overdue')} />}
      {isPending && (
        <Banner isFlush tone="blue" icon={Clock} message={t('pending')}>
          {onCommand && (
            <Button label={t('commands.cancelled')} onPress={() => onCommand({ kind: 'cancel' })} />
          )}
        </Banner>
      )}
    </>
  );
}
