import type { Line } from '@intray/core/answers/describe';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { flex, Stack } from '../ui/layout';
import { Text } from '../ui/text';
import { themedStyles } from '../ui/theme';

/** A longer label stands above its answer, not beside it. */
const LONGEST_BESIDE = 48;

interface Props {
  lines: Line[];
  notAnswered: string;
}

export function AnswerLines({ lines, notAnswered }: Props): ReactNode {
  const styles = useStyles();

  function draw(line: Line): ReactNode {
    if (line.kind === 'group') {
      return (
        <Stack key={line.key} gap={2} style={styles.group}>
          <Text variant="label">{line.label}</Text>
          <AnswerLines lines={line.lines} notAnswered={notAnswered} />
        </Stack>
      );
    }
    const isBeside = line.label.length <= LONGEST_BESIDE;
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
  label: { width: '42%' },
}));
