import { mayChangeItem } from '@intray/core/access/claims';
import { ApiError } from '@intray/core/api/problems';
import type { Submission } from '@intray/core/api/routes/submissions';
import type { Design } from '@intray/core/forms/form-file';
import { findState } from '@intray/core/workflow/states';
import Clock from 'lucide-react-native/icons/clock';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeed, useDesign, type Deed } from '../inboxes/queries';
import { useServices } from '../platform/services';
import { useIsOnline } from '../server/connection';
import { useErrorText } from '../server/errors';
import { useMember } from '../sign-in/queries';
import { Banner } from '../ui/banner';
import { Button, type ButtonProps } from '../ui/button';
import { Bar } from '../ui/header';
import { isSecondClick } from '../ui/touchable';
import { useReader } from './reader';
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
  isAtBottom?: boolean;
}

/** The workflow's buttons that apply to this item and this clerk, with Claim or Release. */
export function ButtonBar({ submission, isAtBottom }: Props): ReactNode {
  const { t } = useTranslation('submissions');
  const services = useServices();
  const member = useMember();
  const isOnline = useIsOnline();
  const readerOf = useReader();
  const design = useDesign(submission);
  const { mutate, isPending, error } = useDeed(submission);
  if (!design) return null;

  const { workflow, definition } = design;
  const { assignee } = submission;
  const mayChange = mayChangeItem(member, assignee?.id);
  const { staffText } = readerOf(definition);
  const buttons = workflow.triggers.filter(({ id }) => submission.buttons.includes(id));

  function announce({ reference, status }: Submission): void {
    if (status === submission.status) return;
    services.toast(
      t('nowIn', { reference, status: staffText(findState(workflow, status)?.label) }),
    );
  }

  const doing = (deed: Deed): Omit<ButtonProps, 'label'> => ({
    disabled: !isOnline,
    onPress: (event) => isPending || isSecondClick(event) || mutate(deed, { onSuccess: announce }),
    style: isAtBottom && { flexGrow: 1 },
  });

  return (
    <>
      {error && <Refusal error={error} design={design} />}
      {assignee && assignee.id !== member.id && (
        <Banner isFlush tone="blue" icon={UserCheck} message={t('claimed', assignee)} />
      )}
      {submission.actionFailed && (
        <Banner isFlush tone="red" message={t('actionFailedHint')}>
          {mayChange && <Button label={t('commands.retried')} {...doing('retry')} />}
          {mayChange && (
            <Button variant="quiet" label={t('commands.dismissed')} {...doing('dismiss')} />
          )}
        </Banner>
      )}
      {submission.isPending && (
        <Banner isFlush tone="blue" icon={Clock} message={t('pending')}>
          {mayChange && <Button label={t('commands.cancelled')} {...doing('cancel')} />}
        </Banner>
      )}
      {mayChange && (
        <Bar wrap isAtBottom={isAtBottom}>
          {buttons.map(({ id, label }, index) => (
            <Button
              key={id}
              label={staffText(label)}
              variant={index === 0 ? 'primary' : 'secondary'}
              {...doing({ triggerId: id })}
              disabled={!isOnline || submission.isPending}
            />
          ))}
          <Button
            variant="quiet"
            label={assignee ? t('release') : t('claim')}
            icon={UserCheck}
            {...doing(assignee ? 'release' : 'claim')}
          />
        </Bar>
      )}
    </>
  );
}
