import { mayChangeItem } from '@intray/core/access/claims';
import { changedKeys, type Differences } from '@intray/core/amending/differences';
import { officeEntry } from '@intray/core/amending/openings';
import type { Attachment } from '@intray/core/answers/answers';
import { decide } from '@intray/core/answers/decide';
import { describePages, type Line } from '@intray/core/answers/describe';
import type { HistoryEntry, Submission } from '@intray/core/api/routes/submissions';
import { readablePart } from '@intray/core/encryption/readable';
import { OFFICE } from '@intray/core/forms/fields';
import { withOfficePage } from '@intray/core/forms/office';
import Pencil from 'lucide-react-native/icons/pencil';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCaseTasks } from '../casework/case-tasks';
import { useUnsealed } from '../encryption/unsealed';
import { AnswerLines } from '../filling/answer-lines';
import { useDesign } from '../inboxes/designs';
import { useMarkRead } from '../inboxes/queries';
import { useFormats } from '../shell/formats';
import { useMember } from '../sign-in/queries';
import { Button } from '../ui/button';
import { Row, Scroll, Stack } from '../ui/layout';
import { Text } from '../ui/text';
import { AttachedFile } from './attachment';
import { ChangedAnswers } from './changed-answers';
import { Documents } from './documents';
import { History } from './history';
import { useReader } from './reader';

function Part({
  title,
  action,
  children,
}: {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}): ReactNode {
  return (
    <Stack gap={2.5}>
      <Row justify="space-between">
        <Text variant="strong" level={2}>
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Stack>
  );
}

/** The respondent's latest correction, until someone has pressed a button since. */
function undecidedCorrection(history: HistoryEntry[]): Differences | undefined {
  const last = history
    .filter(({ event, actor }) => event === 'buttonPressed' || (event === 'corrected' && !actor))
    .at(-1);
  return last?.event === 'corrected' && changedKeys(last).length > 0 ? last : undefined;
}

interface Props {
  submission: Submission;
  before?: ReactNode;
  after?: ReactNode;
}

export function SubmissionBody({ submission: stored, before, after }: Props): ReactNode {
  const submission = useUnsealed(stored);
  const { t } = useTranslation(['submissions', 'casework']);
  const formats = useFormats();
  const tasks = useCaseTasks(stored);
  const mayChange = mayChangeItem(useMember(), stored.assignee?.id);
  const readerOf = useReader();
  const design = useDesign(submission);
  const { mutate: markRead } = useMarkRead();
  const { id } = submission;
  // Once, on opening, so that a colleague's "Mark as unread" is not undone by an open pane.
  useEffect(() => markRead(id), [id, markRead]);
  if (!design) return null;
  const kept = Object.entries(submission.kept).map(([key, text]): Line => ({
    kind: 'answer',
    key,
    label: key,
    text,
  }));

  const { definition } = design;
  const known = withOfficePage(tasks.isReadable ? definition : readablePart(definition));
  const pages = describePages(decide(known, submission.values).pages, readerOf(definition));
  const office = pages.find(({ key }) => key === OFFICE);
  const mayFillIn = mayChange && tasks.isReadable && officeEntry(design).keys.length > 0;
  const correction = undecidedCorrection(submission.history);
  const drawFile = (file: Attachment): ReactNode => (
    <AttachedFile key={file.id} itemId={id} isSealed={Boolean(stored.ciphertext)} file={file} />
  );

  return (
    <Scroll gap={6}>
      {before}
      {submission.dueAt && (
        <AnswerLines
          lines={[
            {
              kind: 'answer',
              key: 'due',
              label: t('due'),
              text: formats.dateAndTime(submission.dueAt),
            },
          ]}
          notAnswered=""
        />
      )}
      {correction && (
        <Part title={t('correctedByRespondent')}>
          <ChangedAnswers {...{ definition, drawFile }} changes={correction} />
        </Part>
      )}
      {office && (
        <Part
          title={t('casework:office')}
          action={
            mayFillIn && (
              <Button
                variant="link"
                label={t('casework:edit')}
                icon={Pencil}
                onPress={() => tasks.start({ name: 'office' })}
              />
            )
          }
        >
          <AnswerLines lines={office.lines} notAnswered="–" drawFile={drawFile} />
          {tasks.dialog}
        </Part>
      )}
      {submission.respondent && (
        <Part title={t('respondent')}>
          <Text selectable>
            {[...new Set([submission.respondent.name, submission.respondent.email])]
              .filter(Boolean)
              .join(' · ')}
          </Text>
        </Part>
      )}
      {kept.length > 0 && (
        <Part title={t('kept')}>
          <AnswerLines lines={kept} notAnswered="–" />
        </Part>
      )}
      {pages
        .filter((page) => page !== office)
        .map(({ key, label, lines }) => (
          <Part key={key} title={label || t('answers')}>
            <AnswerLines lines={lines} notAnswered="–" drawFile={drawFile} />
          </Part>
        ))}
      <Part title={t('documents')}>
        <Documents submission={submission} />
      </Part>
      <Part title={t('history')}>
        <History {...{ submission, design, drawFile }} />
      </Part>
      {after}
    </Scroll>
  );
}
