import { ApiError } from '@intray/core/api/problems';
import type { Submission } from '@intray/core/api/routes/submissions';
import type { Design } from '@intray/core/forms/form-file';
import Clock from 'lucide-react-native/icons/clock';
import MessageSquare from 'lucide-react-native/icons/message-square';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SealNotice } from '../encryption/seal-notice';
import { useUnsealed } from '../encryption/unsealed';
import type { OwnDeed } from '../inboxes/queries';
import { useErrorText } from '../server/errors';
import { useMember } from '../sign-in/queries';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { Row } from '../ui/layout';
import { useTheme } from '../ui/theme';
import { useWording } from './wording';

function Refusal({ error, design }: { error: Error; design: Design }): ReactNode {
  const { t } = useTranslation('submissions');
  const word = useWording(design);
  const reason = useErrorText(error) ?? '';
  const changes =
    error instanceof ApiError &&
    error.document.changes?.map((entry) => word(entry).text).join('; ');
  return (
    <Banner isFlush tone="amber" message={changes ? t('changedMeanwhile', { changes }) : reason} />
  );
}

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
  const member = useMember();
  const { isSplit } = useTheme();
  const note = history.filter((entry) => entry.event === 'noted').at(-1);
  return (
    <>
      {error && <Refusal error={error} design={design} />}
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
