import { decide } from '@intray/core/answers/decide';
import { describePages, type Line } from '@intray/core/answers/describe';
import type { Submission } from '@intray/core/api/routes/submissions';
import { readablePart } from '@intray/core/encryption/readable';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnsealed } from '../encryption/unsealed';
import { AnswerLines } from '../filling/answer-lines';
import { useDesign, useMarkRead } from '../inboxes/queries';
import { Scroll, Stack } from '../ui/layout';
import { Text } from '../ui/text';
import { AttachedFile } from './attachment';
import { Documents } from './documents';
import { History } from './history';
import { useReader } from './reader';

function Part({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Stack gap={2.5}>
      <Text variant="strong" level={2}>
        {title}
      </Text>
      {children}
    </Stack>
  );
}

interface Props {
  submission: Submission;
  before?: ReactNode;
  after?: ReactNode;
}

export function SubmissionBody({ submission: stored, before, after }: Props): ReactNode {
  const submission = useUnsealed(stored);
  const isWhole = !stored.ciphertext || submission.seal === 'open' || submission.seal === 'invalid';
  const { t } = useTranslation('submissions');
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

  const pages = describePages(
    decide(isWhole ? design.definition : readablePart(design.definition), submission.values).pages,
    readerOf(design.definition),
  );
  return (
    <Scroll gap={6}>
      {before}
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
      {pages.map(({ key, label, lines }) => (
        <Part key={key} title={label || t('answers')}>
          <AnswerLines
            lines={lines}
            notAnswered="–"
            drawFile={(file) => (
              <AttachedFile
                key={file.id}
                itemId={id}
                isSealed={Boolean(stored.ciphertext)}
                file={file}
              />
            )}
          />
        </Part>
      ))}
      <Part title={t('documents')}>
        <Documents submission={submission} />
      </Part>
      <Part title={t('history')}>
        <History entries={submission.history} design={design} />
      </Part>
      {after}
    </Scroll>
  );
}
