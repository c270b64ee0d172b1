/** What the workflow editor's controls do to the draft. */
import { freeKey, stemOf } from '@intray/core/designing/keys';
import { stepItem, type Step } from '@intray/core/designing/move';
import { createAction } from '@intray/core/designing/new-actions';
import { actionKey, type Subject } from '@intray/core/publishing/problems';
import type { Action, State, Trigger, Workflow } from '@intray/core/workflow/schema';
import type { ChangeOptions } from '../drafting/editor';
import { useEditor, useEditorState } from '../drafting/editor-context';
import { useServices } from '../platform/services';
import { tones } from '../ui/palette';
import { useChoices } from './choices';

interface WorkflowCommands {
  addState: (name: string, isFinal: boolean) => void;
  changeState: (state: State, change: Partial<State>) => void;
  removeState: (state: State) => void;
  addTrigger: (trigger: Omit<Trigger, 'id'>) => void;
  changeTrigger: (trigger: Trigger, change: Partial<Trigger>, options?: ChangeOptions) => void;
  moveTrigger: (trigger: Trigger, step: Step) => void;
  removeTrigger: (trigger: Trigger) => void;
  addAction: (trigger: Trigger, type: Action['type']) => void;
}

export function actionSubject({ id }: Trigger, index: number): Subject {
  return { at: 'action', key: actionKey(id, index) };
}

export function useWorkflow(): Workflow {
  return useEditorState(({ draft }) => draft.workflow);
}

export function useWorkflowCommands(): WorkflowCommands {
  const editor = useEditor();
  const services = useServices();
  const { integrations } = useChoices();
  const now = (): Workflow => editor.state().draft.workflow;
  const set = (change: Partial<Workflow>, options?: ChangeOptions): void =>
    editor.change({ workflow: { ...now(), ...change } }, options);

  const changeTrigger: WorkflowCommands['changeTrigger'] = (
    { id },
    change,
    options = { topic: Object.keys(change).join() },
  ) =>
    set(
      { triggers: now().triggers.map((one) => (one.id === id ? { ...one, ...change } : one)) },
      options,
    );

  return {
    addState(name, isFinal) {
      const { states } = now();
      const key = freeKey(stemOf(name, 'status'), new Set(states.map((state) => state.key)));
      const label = { [editor.state().draft.definition.defaultLanguage]: name };
      const colour =
        tones.find((tone) => tone !== 'grey' && !states.some((state) => state.colour === tone)) ??
        'grey';
      set(
        { states: [...states, { key, label, colour, isFinal, isInitial: states.length === 0 }] },
        { select: { at: 'state', key } },
      );
    },
    changeState(state, change) {
      const others = change.isInitial ? { isInitial: undefined } : {};
      set(
        { states: now().states.map((one) => ({ ...one, ...(one === state ? change : others) })) },
        { topic: Object.keys(change).join() },
      );
    },
    removeState: (state) =>
      set({ states: now().states.filter((other) => other !== state) }, { select: null }),
    addTrigger(trigger) {
      const id = `${trigger.kind}-${services.newId().slice(0, 6)}`;
      set(
        { triggers: [...now().triggers, { ...trigger, id }] },
        { select: { at: 'trigger', key: id } },
      );
    },
    changeTrigger,
    moveTrigger: (trigger, step) =>
      set({ triggers: stepItem(now().triggers, now().triggers.indexOf(trigger), step) }),
    removeTrigger: ({ id }) =>
      set({ triggers: now().triggers.filter((other) => other.id !== id) }, { select: null }),
    addAction(trigger, type) {
      const { definition } = editor.state().draft;
      const action = createAction(type, {
        definition,
        integrations,
        previousActions: trigger.actions,
      });
      changeTrigger(
        trigger,
        { actions: [...trigger.actions, action] },
        { select: actionSubject(trigger, trigger.actions.length) },
      );
    },
  };
}
