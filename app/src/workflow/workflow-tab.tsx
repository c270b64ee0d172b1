import { createDecisionTrigger } from '@intray/core/designing/new-actions';
import { limits } from '@intray/core/limits';
import { checkWorkflow } from '@intray/core/publishing/check-workflow';
import type { PublishProblem } from '@intray/core/publishing/problems';
import { isCall } from '@intray/core/workflow/action-types';
import type { Trigger } from '@intray/core/workflow/schema';
import { getStatusAtAction } from '@intray/core/workflow/states';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import GitBranch from 'lucide-react-native/icons/git-branch';
import Plus from 'lucide-react-native/icons/plus';
import HistoryIcon from 'lucide-react-native/icons/rotate-ccw-clock';
import { useDeferredValue, useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { useEditor, useEditorState } from '../drafting/editor-context';
import { PropertiesPane } from '../drafting/properties-pane';
import { useMay } from '../sign-in/queries';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { Bar } from '../ui/header';
import { flex, Pane, Panes, Row, Scroll, Stack } from '../ui/layout';
import { MenuButton } from '../ui/menu';
import { Text } from '../ui/text';
import { useTheme } from '../ui/theme';
import { useChoices } from './choices';
import { useWorkflow, useWorkflowCommands } from './commands';
import { ACTION_ICONS, TRIGGER_ICONS } from './icons';
import { ActionPanel } from './panels/action-panel';
import { StatePanel } from './panels/state-panel';
import { TriggerPanel } from './panels/trigger-panel';
import { ReplayDialog } from './replay-dialog';
import { RuleCard } from './rule-card';
import { selectedIn } from './selection';
import { Statuses } from './statuses';
import { TestRun, type Sample } from './test-run';
import { MINUTES_IN } from './trigger-words';

function Overview({ problems }: { problems: PublishProblem[] }): ReactNode {
  const { t } = useTranslation('workflow');
  const { triggers } = useWorkflow();
  const { addTrigger } = useWorkflowCommands();
  const [isReplaying, setIsReplaying] = useState(false);
  const scroll = useRef<ScrollView>(null);
  const editor = useEditor();

  function appendTrigger(trigger: Omit<Trigger, 'id'>): void {
    addTrigger(trigger);
    setTimeout(() => scroll.current?.scrollToEnd());
  }

  const addMenuItems = [
    ...(Object.keys(TRIGGER_ICONS) as Trigger['kind'][]).map((kind) => ({
      label: t(`triggers.${kind}`),
      icon: TRIGGER_ICONS[kind],
      onPress: () =>
        appendTrigger({
          kind,
          actions: [],
          delayMinutes: kind === 'timer' ? MINUTES_IN.days : undefined,
        }),
    })),
    {
      label: t('decisionWithLetter'),
      icon: ACTION_ICONS.document,
      onPress: () => appendTrigger(createDecisionTrigger(editor.state().draft.definition)),
    },
  ];

  return (
    <Pane ground="canvas">
      <Scroll ref={scroll} gap={3}>
        <Statuses />
        <Row wrap>
          <Text variant="strong" level={2} style={{ flexGrow: 1 }}>
            {t('rules')}
          </Text>
          {useMay('design') && (
            <Row wrap style={flex.shrink}>
              <Button
                label={t('replay.button')}
                icon={HistoryIcon}
                onPress={() => setIsReplaying(true)}
              />
              <MenuButton
                label={t('addRule')}
                icon={Plus}
                disabled={triggers.length >= limits.triggers}
                items={addMenuItems}
              />
            </Row>
          )}
        </Row>
        {triggers.length === 0 && <Text ink="muted">{t('noRules')}</Text>}
        {triggers.map((trigger) => (
          <RuleCard key={trigger.id} trigger={trigger} problems={problems} />
        ))}
      </Scroll>
      {isReplaying && <ReplayDialog onClose={() => setIsReplaying(false)} />}
    </Pane>
  );
}

function useWorkflowProblems(): PublishProblem[] {
  const choices = useChoices();
  const draft = useDeferredValue(useEditorState((state) => state.showsProblems && state.draft));
  return useMemo(() => (draft ? checkWorkflow(draft, choices) : []), [draft, choices]);
}

export function WorkflowTab(): ReactNode {
  const { t } = useTranslation('workflow');
  const { isSplit } = useTheme();
  const editor = useEditor();
  const workflow = useWorkflow();
  const problems = useWorkflowProblems();
  const selection = useEditorState((state) => state.selection);
  const [sample, setSample] = useState<Sample>();
  const { state, trigger, action } = selection ? selectedIn(workflow, selection) : {};

  const overview = <Overview problems={problems} />;
  const panel = (state ?? trigger) && (
    <PropertiesPane problems={problems}>
      {state && <StatePanel state={state} />}
      {trigger && !action && <TriggerPanel trigger={trigger} />}
      {trigger && action && <ActionPanel trigger={trigger} {...action} />}
      {trigger && action && isCall(action.action) && (
        <TestRun
          action={action.action}
          status={getStatusAtAction(trigger, action.index)}
          sample={sample}
          onSample={setSample}
        />
      )}
    </PropertiesPane>
  );

  if (!useMay('design')) return overview;
  if (isSplit) {
    return (
      <Panes>
        {overview}
        <Pane width={380} line="start">
          {panel ?? (
            <EmptyState
              icon={GitBranch}
              title={t('nothingSelected')}
              message={t('nothingSelectedHint')}
            />
          )}
        </Pane>
      </Panes>
    );
  }
  if (!panel) return overview;
  return (
    <>
      <Bar>
        <Stack fill>
          <Button
            variant="link"
            label={t('allRules')}
            icon={ChevronLeft}
            onPress={() => editor.select(undefined)}
          />
        </Stack>
      </Bar>
      {panel}
    </>
  );
}
