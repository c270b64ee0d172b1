/** An item in its two frames: a pane beside the list, and a screen of its own. */
import type { Submission } from '@intray/core/api/routes/submissions';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Loaded } from '../server/loaded';
import { Screen } from '../shell/screen';
import { useShortcuts } from '../shell/shortcuts';
import { IconButton } from '../ui/button';
import { Bar, Header } from '../ui/header';
import { Pane, Row } from '../ui/layout';
import { AttentionBadge } from './attention-badge';
import { ButtonBar } from './button-bar';
import { useDesign } from './designs';
import { NoteBox } from './note-box';
import { useSubmission } from './queries';
import { useReader } from './reader';
import { StatusBadge } from './status-badge';
import { SubmissionBody } from './submission-body';

function Status({ submission }: { submission: Submission }): ReactNode {
  const readerOf = useReader();
  const design = useDesign(submission);
  return (
    design && (
      <StatusBadge
        workflow={design.workflow}
        status={submission.status}
        localise={readerOf(design.definition).staffText}
      />
    )
  );
}

interface Props {
  id: string;
  /** The buttons that lead to its neighbours. */
  steps: ReactNode;
  onClose: () => void;
}

export function SubmissionPane({ id, steps, onClose }: Props): ReactNode {
  const { t } = useTranslation(['submissions', 'ui']);
  const query = useSubmission(id);
  const width = Math.min(600, useWindowDimensions().width * 0.31);
  useShortcuts({ Escape: onClose });
  return (
    <Pane width={width} line="start" role="region" aria-label={t('item')}>
      <Header
        title={query.data?.reference ?? t('item')}
        level={2}
        isSmall
        badges={query.data && <Status submission={query.data} />}
        actions={
          <Row gap={0} style={{ marginEnd: -10 }}>
            {steps}
            <IconButton label={t('ui:close')} icon={X} onPress={onClose} />
          </Row>
        }
      />
      <Loaded query={query}>
        {(submission) => (
          <Pane key={id}>
            <ButtonBar submission={submission} onLeave={onClose} />
            <SubmissionBody submission={submission} />
            <Bar isAtBottom>
              <NoteBox submission={submission} />
            </Bar>
          </Pane>
        )}
      </Loaded>
    </Pane>
  );
}

export function SubmissionScreen({ id, steps, onClose }: Props): ReactNode {
  const { t } = useTranslation('submissions');
  const query = useSubmission(id);
  return (
    <Screen
      title={query.data?.reference ?? t('item')}
      isSmall
      onBack={onClose}
      actions={<Row gap={0}>{steps}</Row>}
    >
      <Loaded query={query}>
        {(submission) => (
          <Pane key={id}>
            <SubmissionBody
              submission={submission}
              before={
                <Row>
                  <Status submission={submission} />
                  <AttentionBadge item={submission} />
                </Row>
              }
              after={
                <Row>
                  <NoteBox submission={submission} />
                </Row>
              }
            />
            <ButtonBar submission={submission} onLeave={onClose} isAtBottom />
          </Pane>
        )}
      </Loaded>
    </Screen>
  );
}
