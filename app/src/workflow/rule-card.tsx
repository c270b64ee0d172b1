import { limits } from '@intray/core/limits';
import type { PublishProblem, Subject } from '@intray/core/publishing/problems';
import type { Action, Trigger } from '@intray/core/workflow/schema';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Copy from 'lucide-react-native/icons/copy';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditor, useEditorState } from '../drafting/editor-context';
import { useMay } from '../sign-in/queries';
import { Badge } from '../ui/badge';
import { Icon, type Glyph } from '../ui/icon';
import { Card, flex, Row, Stack } from '../ui/layout';
import { MenuButton, MoreMenu } from '../ui/menu';
import { Text } from '../ui/text';
import { radius, themedStyles } from '../ui/theme';
import { Touchable } from '../ui/touchable';
import { useActionWords } from './action-words';
import { useChoices } from './choices';
import { actionSubject, useWorkflow, useWorkflowCommands } from './commands';
import { ACTION_ICONS, TRIGGER_ICONS } from './icons';
import { selectedIn } from './selection';
import { useTriggerWords } from './trigger-words';

const STRESS = '\u0002';

interface LineProps {
  subject: Subject;
  icon: Glyph;
  text: string;
  problems: PublishProblem[];
}

function RuleLine({ subject: { at, key }, icon, text, problems }: LineProps): ReactNode {
  const { t } = useTranslation('workflow');
  const editor = useEditor();
  const isSelected = useEditorState(
    ({ selection }) => selection?.at === at && selection.key === key,
  );
  const ink = isSelected ? 'accent' : 'ink';
  return (
    <Touchable
      isSelected={isSelected}
      aria-pressed={isSelected}
      onPress={() => editor.select({ at, key })}
      style={useStyles().line}
    >
      <Icon glyph={icon} ink={ink} />
      <Text ink={ink} style={flex.fill}>
        {text.split(STRESS).map((part, index) =>
          index % 2 === 0 ? (
            part
          ) : (
            <Text key={index} variant="strong" ink={ink}>
              {part}
            </Text>
          ),
        )}
      </Text>
      {problems.some((problem) => problem.at === at && problem.key === key) && (
        <Badge tone="red" label={t('needsFixing')} />
      )}
    </Touchable>
  );
}

function RuleMenu({ trigger }: { trigger: Trigger }): ReactNode {
  const { t } = useTranslation(['workflow', 'designer', 'ui']);
  const { triggers } = useWorkflow();
  const commands = useWorkflowCommands();
  return (
    <MoreMenu
      label={t('ui:more')}
      items={[
        trigger !== triggers[0] && {
          label: t('designer:moveUp'),
          icon: ArrowUp,
          onPress: () => commands.moveTrigger(trigger, -1),
        },
        trigger !== triggers.at(-1) && {
          label: t('designer:moveDown'),
          icon: ArrowDown,
          onPress: () => commands.moveTrigger(trigger, 1),
        },
        triggers.length < limits.triggers && {
          label: t('duplicate'),
          icon: Copy,
          onPress: () => commands.addTrigger(trigger),
        },
        {
          label: t('deleteRule'),
          icon: Trash,
          isDangerous: true,
          onPress: () => commands.removeTrigger(trigger),
        },
      ]}
    />
  );
}

export function RuleCard({
  trigger,
  problems,
}: {
  trigger: Trigger;
  problems: PublishProblem[];
}): ReactNode {
  const { t } = useTranslation('workflow');
  const styles = useStyles();
  const mayDesign = useMay('design');
  const commands = useWorkflowCommands();
  const actionWords = useActionWords();
  const draft = useEditorState((state) => state.draft);
  const isCurrent = useEditorState(
    ({ selection }) => selection && selectedIn(draft.workflow, selection).trigger === trigger,
  );
  const sentence = useTriggerWords().sentence(trigger, draft, {
    roles: useChoices().roles,
    stress: (part) => STRESS + part + STRESS,
  });
  const types = Object.keys(ACTION_ICONS) as Action['type'][];

  return (
    <Card
      gap={0}
      role="group"
      aria-label={sentence.replaceAll(STRESS, '')}
      style={[styles.card, isCurrent && styles.current]}
    >
      <Row gap={0} align="flex-start">
        <Stack fill>
          <RuleLine
            subject={{ at: 'trigger', key: trigger.id }}
            icon={TRIGGER_ICONS[trigger.kind]}
            text={sentence}
            problems={problems}
          />
        </Stack>
        {mayDesign && <RuleMenu trigger={trigger} />}
      </Row>
      <Stack style={styles.actions}>
        {trigger.actions.map((action, index) => (
          <RuleLine
            key={index}
            subject={actionSubject(trigger, index)}
            icon={ACTION_ICONS[action.type]}
            text={actionWords(action)}
            problems={problems}
          />
        ))}
        {mayDesign && trigger.actions.length < limits.actions && (
          <MenuButton
            variant="link"
            label={t('addAction')}
            icon={Plus}
            style={styles.add}
            items={types.map((type) => ({
              label: t(`actions.${type}`),
              icon: ACTION_ICONS[type],
              onPress: () => commands.addAction(trigger, type),
            }))}
          />
        )}
      </Stack>
    </Card>
  );
}

const useStyles = themedStyles(({ colours, controlHeight }) => ({
  card: { padding: 8 },
  current: { borderColor: colours.accent, boxShadow: `0 0 0 1px ${colours.accent}` },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: controlHeight,
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: radius.control,
  },
  actions: { paddingStart: 24 },
  add: { marginHorizontal: 1 },
}));
