import type { Attachment } from '@intray/core/answers/answers';
import type { HistoryEntry, Submission } from '@intray/core/api/routes/submissions';
import type { Design } from '@intray/core/forms/form-file';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDesign } from '../inboxes/designs';
import { useFormats } from '../shell/formats';
import { Icon } from '../ui/icon';
import { Hint } from '../ui/labelled';
import { flex, Row, Stack } from '../ui/layout';
import { Text } from '../ui/text';
import { ChangedAnswers } from './changed-answers';
import { useWording } from './wording';

interface Props {
  submission: Submission;
  design: Design;
  drawFile: (file: Attachment) => ReactNode;
}

function Entry({
  entry,
  workflowVersion,
  submission,
  design,
  drawFile,
}: Props & { entry: HistoryEntry; workflowVersion: number }): ReactNode {
  const then = useDesign({ ...submission, workflowVersion }) ?? design;
  const { icon, text, detail, cause, isTrouble } = useWording(then)(entry);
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
          <ChangedAnswers definition={then.definition} changes={entry} drawFile={drawFile} />
        )}
        <Hint>{cause}</Hint>
      </Stack>
    </Row>
  );
}

/** Each entry is worded by the workflow that the item followed then. */
export function History(props: Props): ReactNode {
  const { history, workflowVersion } = props.submission;
  const moves = history.flatMap((entry, index) =>
    entry.event === 'upgraded' ? { ...entry, index } : [],
  );
  return (
    <Stack gap={3} role="list">
      {history.map((entry, index) => (
        <Entry
          key={index}
          {...props}
          entry={entry}
          workflowVersion={
            moves.find((move) => move.index > index)?.formerVersion ?? workflowVersion
          }
        />
      ))}
    </Stack>
  );
}
