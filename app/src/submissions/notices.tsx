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
import type { OwnDeed } from './deed';
import { useReader } from './reader';
import { useRefusalText } from './refusal';

interface Props {
  submission: Submission;
  design: Design;
  /** Why the last deed was refused. */
  error: Error | null;
  /** Absent for someone who may not change the item now. */
  onDeed: ((deed: OwnDeed) => void) | undefined;
}

/** What a clerk must know before deciding an item. */
export function Notices({ submission, design, error, onDeed }: Props): ReactNode {
  const { t } = useTranslation('submissions');
  const { assignee, actionFailed, isPending, isRetrying, overdue, history, seal } =
    useUnsealed(submission);
  const { request, needsRecheck, barredButtons } = submission;
  const refusal = useRefusalText(error, design);
  const { staffText } = useReader()(design.definition);
  const barred = design.workflow.triggers.find(({ id }) => barredButtons.includes(id));
  const member = useMember();
  const { isSplit } = useTheme();
  const note = history.filter((entry) => entry.event === 'noted').at(-1);
  return (
    <>
      {refusal ? <Banner isFlush tone="amber" message={refusal} /> : null}
      {assignee && assignee.id !== member.id && (
        <Banner isFlush tone="blue" icon={UserCheck} message={t('claimed', assignee)} />
      )}
      {actionFailed && (
        <Banner isFlush tone="red" message={t('actionFailedHint')}>
          {onDeed && (
            <Row>
              <Button label={t('commands.retried')} onPress={() => onDeed({ kind: 'retry' })} />
              <Button
                variant="quiet"
                label={t('commands.dismissed')}
                onPress={() => onDeed({ kind: 'dismiss' })}
              />
            </Row>
          )}
        </Banner>
      )}
      {needsRecheck && (
        <Banner isFlush tone="red" message={t('recheckHint')}>
          {onDeed && (
            <Button
              label={t('commands.acknowledged')}
              onPress={() => onDeed({ kind: 'acknowledge' })}
            />
          )}
        </Banner>
      )}
      {request && (
        <Banner isFlush tone="blue" icon={Clock} message={t('awaitsCorrection')}>
          {onDeed && <Button label={t('withdraw')} onPress={() => onDeed({ kind: 'withdraw' })} />}
        </Banner>
      )}
      {barred && (
        <Banner
          isFlush
          tone="blue"
          icon={Users}
          message={t('needsSecondPerson', {
            button: staffText(barred.label),
            first: staffText(
              design.workflow.triggers.find(({ id }) => id === barred.otherThan)?.label,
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
          {onDeed && (
            <Button label={t('commands.cancelled')} onPress={() => onDeed({ kind: 'cancel' })} />
          )}
        </Banner>
      )}
    </>
  );
}
