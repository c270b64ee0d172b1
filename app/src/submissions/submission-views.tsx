/** An item in its two frames: a pane beside the list, and a screen of its own. */
import type { Submission } from '@intray/core/api/routes/submissions';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useDesign, useSubmission } from '../inboxes/queries';
import { Loaded } from '../server/loaded';
import { Screen } from '../shell/screen';
import { IconButton } from '../ui/button';
import { Header } from '../ui/header';
import { Pane, Row } from '../ui/layout';
import { ButtonBar } from './button-bar';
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

interface PaneProps {
  id: string;
  /** The list that the item is in. */
  neighbours: { id: string }[];
  onShow: (id: string | undefined) => void;
}

export function SubmissionPane({ id, neighbours, onShow }: PaneProps): ReactNode {
  const { t } = useTranslation(['submissions', 'ui']);
  const query = useSubmission(id);
  const width = Math.min(600, useWindowDimensions().width * 0.31);
  const index = neighbours.findIndex((item) => item.id === id);
  const [previous, next] = [neighbours[index - 1], neighbours[index + 1]];
  return (
    <Pane width={width} line="start" role="region" aria-label={t('item')}>
      <Header
        title={query.data?.reference ?? t('item')}
        level={2}
        isSmall
        badges={query.data && <Status submission={query.data} />}
        actions={
          <Row gap={0} style={{ marginEnd: -10 }}>
            <IconButton
              label={t('previous')}
              icon={ChevronUp}
              disabled={!previous}
              onPress={() => onShow(previous?.id)}
            />
            <IconButton
              label={t('next')}
              icon={ChevronDown}
              disabled={!next}
              onPress={() => onShow(next?.id)}
            />
            <IconButton label={t('ui:close')} icon={X} onPress={() => onShow(undefined)} />
          </Row>
        }
      />
      <Loaded query={query}>
        {(submission) => (
          <Pane key={id}>
            <ButtonBar submission={submission} />
            <SubmissionBody submission={submission} />
          </Pane>
        )}
      </Loaded>
    </Pane>
  );
}

export function SubmissionScreen({ id, onBack }: { id: string; onBack: () => void }): ReactNode {
  const { t } = useTranslation('submissions');
  const query = useSubmission(id);
  return (
    <Screen
      title={query.data?.reference ?? t('item')}
      isSmall
      onBack={onBack}
      actions={query.data && <Status submission={query.data} />}
    >
      <Loaded query={query}>
        {(submission) => (
          <>
            <SubmissionBody submission={submission} />
            <ButtonBar submission={submission} isAtBottom />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
