import type { Attachment } from '@intray/core/answers/answers';
import type { HistoryEntry, Submission } from '@intray/core/api/routes/submissions';
import type { Design } from '@intray/core/forms/form-file';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormats } from '../shell/formats';
import { Icon } from '../ui/icon';
import { Hint } from '../ui/labelled';
import { flex, Row, Stack } from '../ui/layout';
import { Text } from '../ui/text';
import { AnswerDiffView } from './answer-diff-view';
import { useDesign } from './designs';
import { useWording } from './wording';

interface Props {
  submission: Submission;
  design: Design;
  renderFile: (file: Attachment) => ReactNode;
}

function HistoryRow({
  entry,
  workflowVersion,
  submission,
  design,
  renderFile,
}: Props & { entry: HistoryEntry; workflowVersion: number }): ReactNode {
  const entryDesign = useDesign({ ...submission, workflowVersion }) ?? design;
  const { icon, text, detail, cause, isTrouble } = useWording(entryDesign)(entry);
  return (
    <Row role="listitem" align="flex-start">
      <View style={{ paddingTop: 2 }}>
        <Icon glyph={icon} size={16} ink={isTrouble ? 'danger' : 'muted'} />
      </View>
      <Stack fill gap={'before' in entry ? 1 : 0}>
        <Row align="flex-start">
          <Text style={flex.fill}>{text}</Text>
          <Hint>{useFormats().moment(entry.at)}</Hint>
        </Row>
        {detail ? (
          <Text ink="muted" selectable>
            {detail}
          </Text>
        ) : null}
        {'before' in entry && (
          <AnswerDiffView
            definition={entryDesign.definition}
            changes={entry}
            renderFile={renderFile}
          />
        )}
        <Hint>{cause}</Hint>
      </Stack>
    </Row>
  );
}

/** Each entry uses the labels of the workflow version that applied when it was recorded. */
export function History(props: Props): ReactNode {
  const { history, workflowVersion } = props.submission;
  const upgrades = history.flatMap((entry, index) =>
    entry.event === 'upgraded' ? { ...entry, index } : [],
  );
  return (
    <Stack gap={3} role="list">
      {history.map((entry, index) => (
        <HistoryRow
          key={index}
          {...props}
          entry={entry}
          workflowVersion={
            upgrades.find((upgrade) => upgrade.index > index)?.previousVersion ?? workflowVersion
          }
        />
      ))}
    </Stack>
  );
}
