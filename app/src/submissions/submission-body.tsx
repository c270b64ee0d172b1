import { mayChangeItem } from '@intray/core/access/claims';
import { getChangedKeys, type AnswerDiff } from '@intray/core/amending/diff';
import { createOfficeScope } from '@intray/core/amending/scopes';
import type { Attachment } from '@intray/core/answers/answers';
import { decide } from '@intray/core/answers/decide';
import { describePages, type Line } from '@intray/core/answers/describe';
import type { HistoryEntry, Submission } from '@intray/core/api/routes/submissions';
import { readablePart } from '@intray/core/encryption/readable';
import { OFFICE_PAGE_KEY } from '@intray/core/forms/fields';
import { appendOfficePage } from '@intray/core/forms/office';
import Pencil from 'lucide-react-native/icons/pencil';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCaseDialog } from '../casework/use-case-dialog';
import { useUnsealed } from '../encryption/unsealed';
import { AnswerLines } from '../filling/answer-lines';
import { useMarkRead } from '../inboxes/queries';
import { useLanguageName } from '../languages/names';
import { useFormats } from '../shell/formats';
import { useMember } from '../sign-in/queries';
import { Button } from '../ui/button';
import { Row, Scroll, Stack } from '../ui/layout';
import { Text } from '../ui/text';
import { AnswerDiffView } from './answer-diff-view';
import { AttachedFile } from './attachment';
import { useDesign } from './designs';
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

/** Returns the respondent's last correction, unless a button was pressed after it. */
function findPendingCorrection(history: HistoryEntry[]): AnswerDiff | undefined {
  const last = history
    .filter(({ event, actor }) => event === 'buttonPressed' || (event === 'corrected' && !actor))
    .at(-1);
  return last?.event === 'corrected' && getChangedKeys(last).length > 0 ? last : undefined;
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
  const getLanguageName = useLanguageName();
  const caseDialog = useCaseDialog(stored);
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
  const readableDefinition = appendOfficePage(
    caseDialog.isReadable ? definition : readablePart(definition),
  );
  const pages = describePages(
    decide(readableDefinition, submission.values).pages,
    readerOf(definition),
  );
  const officePage = pages.find(({ key }) => key === OFFICE_PAGE_KEY);
  const mayEditOffice =
    mayChange && caseDialog.isReadable && createOfficeScope(design).keys.length > 0;
  const correction = findPendingCorrection(submission.history);
  const metadataLines: Line[] = [];
  if (submission.dueAt) {
    const text = formats.dateAndTime(submission.dueAt);
    metadataLines.push({ kind: 'answer', key: 'due', label: t('due'), text });
  }
  if (submission.language !== definition.defaultLanguage) {
    const text = getLanguageName(submission.language);
    metadataLines.push({ kind: 'answer', key: 'language', label: t('language'), text });
  }
  const renderFile = (file: Attachment): ReactNode => (
    <AttachedFile key={file.id} itemId={id} isSealed={Boolean(stored.ciphertext)} file={file} />
  );

  return (
    <Scroll gap={6}>
      {before}
      {metadataLines.length > 0 && <AnswerLines lines={metadataLines} notAnswered="" />}
      {correction && (
        <Part title={t('correctedByRespondent')}>
          <AnswerDiffView {...{ definition, renderFile }} changes={correction} />
        </Part>
      )}
      {officePage && (
        <Part
          title={t('casework:office')}
          action={
            mayEditOffice && (
              <Button
                variant="link"
                label={t('casework:edit')}
                icon={Pencil}
                onPress={() => caseDialog.open({ name: 'office' })}
              />
            )
          }
        >
          <AnswerLines lines={officePage.lines} notAnswered="–" drawFile={renderFile} />
          {caseDialog.element}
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
        .filter((page) => page !== officePage)
        .map(({ key, label, lines }) => (
          <Part key={key} title={label || t('answers')}>
            <AnswerLines lines={lines} notAnswered="–" drawFile={renderFile} />
          </Part>
        ))}
      <Part title={t('documents')}>
        <Documents submission={submission} />
      </Part>
      <Part title={t('history')}>
        <History {...{ submission, design, renderFile }} />
      </Part>
      {after}
    </Scroll>
  );
}
