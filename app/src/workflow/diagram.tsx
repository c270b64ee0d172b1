import type { Design } from '@intray/core/forms/form-file';
import { transitionsOf } from '@intray/core/workflow/transitions';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useEditor, useEditorState } from '../drafting/editor-context';
import { useNames } from '../drafting/names';
import { toneOf } from '../ui/palette';
import { Text } from '../ui/text';
import { radius, themedStyles, useTheme } from '../ui/theme';
import { Touchable } from '../ui/touchable';
import { layOut, type Arrow } from './diagram-layout';
import { useTriggerWords } from './trigger-words';

/** With more arrows than this, a diagram shows nothing that the rules do not say better. */
const MOST_ARROWS = 60;

/** One arrow per pair of statuses, with the words of all its rules where there is room. */
function useArrows(design: Design): Arrow[] {
  const words = useTriggerWords();
  const { isCompact } = useTheme();
  const arrows = new Map<string, Arrow>();
  for (const { from, to, trigger } of transitionsOf(design.workflow)) {
    const labels = [arrows.get(`${from} ${to}`)?.label, !isCompact && words.short(trigger, design)];
    arrows.set(`${from} ${to}`, { from, to, label: labels.filter(Boolean).join(' / ') });
  }
  return arrows.size > MOST_ARROWS ? [] : [...arrows.values()];
}

export function Diagram(): ReactNode {
  const { colours, isCompact } = useTheme();
  const styles = useStyles();
  const editor = useEditor();
  const names = useNames();
  const draft = useEditorState((state) => state.draft);
  const selected = useEditorState(({ selection }) => selection?.at === 'state' && selection.key);
  const states = draft.workflow.states.map((state) => ({
    ...state,
    label: names.text(state.label) || '…',
  }));
  const [availableWidth, setAvailableWidth] = useState(Infinity);
  const edges = useArrows(draft);
  const preferredLayout = layOut(states, edges, isCompact);
  const { width, height, nodes, arrows } =
    preferredLayout.width > availableWidth && !isCompact
      ? layOut(states, edges, true)
      : preferredLayout;

  return (
    <ScrollView
      horizontal
      onLayout={({ nativeEvent }) => setAvailableWidth(nativeEvent.layout.width)}
      contentContainerStyle={styles.centring}
    >
      <View style={{ width, height }}>
        <View aria-hidden>
          <Svg width={width} height={height}>
            <Path
              d={arrows.map(({ line }) => line).join('')}
              fill="none"
              stroke={colours.border}
              strokeWidth={1.5}
            />
            <Path d={arrows.map(({ head }) => head).join('')} fill={colours.border} />
          </Svg>
          {arrows.map(({ label, labelBox }, index) => (
            <View key={index} style={[styles.placed, labelBox]}>
              <Text variant="caption" ink="muted" numberOfLines={2} style={styles.label}>
                {label}
              </Text>
            </View>
          ))}
        </View>
        {states.map(({ key, label, colour }, index) => {
          const { ground, ink } = colours.tones[toneOf(colour)];
          return (
            <Touchable
              key={key}
              aria-pressed={key === selected}
              onPress={() => editor.select({ at: 'state', key })}
              style={[
                styles.placed,
                styles.node,
                nodes[index],
                {
                  backgroundColor: ground,
                  borderColor: key === selected ? colours.accent : ground,
                },
              ]}
            >
              <Text variant="strong" numberOfLines={1} style={{ color: ink }}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  centring: { flexGrow: 1, justifyContent: 'center' },
  placed: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  node: { paddingHorizontal: 10, borderWidth: 2, borderRadius: radius.round },
  label: { paddingHorizontal: 3, textAlign: 'center', backgroundColor: colours.surface },
}));
