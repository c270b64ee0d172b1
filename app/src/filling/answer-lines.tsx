import type { Attachment } from '@intray/core/answers/answers';
import type { Line } from '@intray/core/answers/describe';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { flex, Stack } from '../ui/layout';
import { Text } from '../ui/text';
import { themedStyles, useTheme } from '../ui/theme';
import { Drawing } from './drawing';

/** A longer label stands above its answer, not beside it. */
const LONGEST_BESIDE = 48;

interface Props {
  lines: Line[];
  notAnswered: string;
  /** Without it, files are only named. */
  drawFile?: (file: Attachment) => ReactNode;
}

export function AnswerLines({ lines, notAnswered, drawFile }: Props): ReactNode {
  const styles = useStyles();
  const overflowingWord = useTheme().isCompact ? /\S{18}/ : /\S{21}/;

  function draw(line: Line): ReactNode {
    if (line.kind === 'group') {
      return (
        <Stack key={line.key} gap={2} style={styles.group}>
          <Text variant="label">{line.label}</Text>
          <AnswerLines lines={line.lines} {...{ notAnswered, drawFile }} />
        </Stack>
      );
    }
    const shown = line.drawing ? (
      <View role="img" aria-label={line.text} style={styles.drawing}>
        <Drawing path={line.drawing} />
      </View>
    ) : (
      drawFile && line.files?.map(drawFile)
    );
    if (shown) {
      return (
        <Stack key={line.key} gap={1.5} role="group" aria-label={line.label}>
          <Text ink="muted">{line.label}</Text>
          {shown}
        </Stack>
      );
    }
    const isBeside = line.label.length <= LONGEST_BESIDE && !overflowingWord.test(line.label);
    return (
      <View key={line.key} role="group" aria-label={line.label} style={isBeside && styles.beside}>
        <Text ink="muted" style={isBeside && styles.label}>
          {line.label}
        </Text>
        <Text
          selectable
          ink={line.text === undefined ? 'muted' : 'ink'}
          style={isBeside && flex.fill}
        >
          {line.text ?? notAnswered}
        </Text>
      </View>
    );
  }

  return <Stack gap={2.5}>{lines.map(draw)}</Stack>;
}

const useStyles = themedStyles(({ colours }) => ({
  group: { paddingStart: 12, borderStartWidth: 2, borderColor: colours.line },
  beside: { flexDirection: 'row', gap: 12 },
  drawing: { maxWidth: 240 },
  label: { width: '42%' },
}));
