import type { HistoryEntry } from '@intray/core/api/routes/submissions';
import type { Design } from '@intray/core/forms/form-file';
import { findState } from '@intray/core/workflow/states';
import Flag from 'lucide-react-native/icons/flag';
import GitBranch from 'lucide-react-native/icons/git-branch';
import MousePointerClick from 'lucide-react-native/icons/mouse-pointer-click';
import Send from 'lucide-react-native/icons/send';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSentence } from '../conditions/sentence';
import { useFormats } from '../shell/formats';
import { useMember } from '../sign-in/queries';
import { Icon, type Glyph } from '../ui/icon';
import { Hint } from '../ui/labelled';
import { flex, Row, Stack } from '../ui/layout';
import { Text } from '../ui/text';
import { useReader } from './reader';

export function useWording({
  definition,
  workflow,
}: Design): (entry: HistoryEntry) => [Glyph, string] {
  const { t } = useTranslation('submissions');
  const { staffText } = useReader()(definition);
  const sentence = useSentence();
  const me = useMember();

  return (entry) => {
    if (entry.event === 'submitted') return [Send, t('submitted', { version: entry.version })];
    const actor = {
      context: entry.actor?.id === me.id ? ('you' as const) : undefined,
      name: entry.actor?.name ?? '',
    };
    if (entry.event === 'claimed' || entry.event === 'released')
      return [UserCheck, t(entry.event, actor)];
    const trigger = workflow.triggers.find(({ id }) => id === entry.triggerId);

    if (entry.event === 'buttonPressed') {
      return [MousePointerClick, t('pressed', { ...actor, button: staffText(trigger?.label) })];
    }

    const status = staffText(findState(workflow, entry.to)?.label) || entry.to;
    if (!trigger?.condition || trigger.kind === 'manual') return [Flag, t('statusSet', { status })];
    return [
      GitBranch,
      t('statusSetBecause', { status, reason: sentence(trigger.condition, definition) }),
    ];
  };
}

export function History({
  entries,
  design,
}: {
  entries: HistoryEntry[];
  design: Design;
}): ReactNode {
  const word = useWording(design);
  const formats = useFormats();
  return (
    <Stack gap={3} role="list">
      {entries.map((entry, index) => {
        const [glyph, text] = word(entry);
        return (
          <Row key={index} role="listitem" align="flex-start">
            <View style={{ paddingTop: 2 }}>
              <Icon glyph={glyph} size={16} />
            </View>
            <Text style={flex.fill}>{text}</Text>
            <Hint>{formats.moment(entry.at)}</Hint>
          </Row>
        );
      })}
    </Stack>
  );
}
