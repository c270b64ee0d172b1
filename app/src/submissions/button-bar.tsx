import type { Submission } from '@intray/core/api/routes/submissions';
import { findState } from '@intray/core/workflow/states';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDesign, usePress } from '../inboxes/queries';
import { useServices } from '../platform/services';
import { useIsOnline } from '../server/connection';
import { useErrorText } from '../server/errors';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { Bar } from '../ui/header';
import { useReader } from './reader';

interface Props {
  submission: Submission;
  isAtBottom?: boolean;
}

/** The workflow's manual buttons that apply to this item and this clerk. */
export function ButtonBar({ submission, isAtBottom }: Props): ReactNode {
  const { t } = useTranslation('submissions');
  const services = useServices();
  const isOnline = useIsOnline();
  const readerOf = useReader();
  const design = useDesign(submission);
  const press = usePress(submission);
  const failure = useErrorText(press.error);
  if (!design) return null;

  const { workflow, definition } = design;
  const { staffText } = readerOf(definition);
  const buttons = workflow.triggers.filter(({ id }) => submission.buttons.includes(id));
  const announce = ({ reference, status }: Submission): void =>
    services.toast(
      t('nowIn', { reference, status: staffText(findState(workflow, status)?.label) }),
    );

  return (
    <>
      {failure ? <Banner isFlush tone="amber" message={failure} /> : null}
      {buttons.length > 0 && (
        <Bar wrap isAtBottom={isAtBottom}>
          {buttons.map(({ id, label }, index) => (
            <Button
              key={id}
              label={staffText(label)}
              variant={index === 0 ? 'primary' : 'secondary'}
              isBusy={press.isPending && press.variables === id}
              disabled={!isOnline || (press.isPending && press.variables !== id)}
              onPress={() => press.mutate(id, { onSuccess: announce })}
              style={isAtBottom && { flexGrow: 1 }}
            />
          ))}
        </Bar>
      )}
    </>
  );
}
