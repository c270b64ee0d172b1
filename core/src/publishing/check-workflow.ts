import { listEditableOfficeFields, listScalarOfficeFields } from '../amending/scopes';
import type { DesignChoices } from '../api/routes/forms';
import { clausesOf } from '../conditions/clauses';
import { keysQuotedBy } from '../designing/references';
import { unknownInWord } from '../documents/word-template';
import type { Design } from '../forms/form-file';
import type { Field } from '../forms/schema';
import { isWritten } from '../languages/text';
import {
  getFilledKeys,
  getIntegrationKind,
  isComplete,
  listActionFaults,
  listActionReferences,
  listActionTemplates,
} from '../workflow/action-types';
import { templateFaults } from '../workflow/placeholders';
import type { Action, Trigger, Workflow } from '../workflow/schema';
import { findState } from '../workflow/states';
import { checkCondition } from './check-condition';
import { checkEncryption } from './check-encryption';
import { actionKey, duplicatesIn, problemsAt, type Finding, type PublishProblem } from './problems';

function checkState(workflow: Workflow, key: string | undefined): Finding {
  if (key === '') return 'missing_state';
  return key !== undefined && !findState(workflow, key) && 'unknown_state';
}

function checkOfficeKeys(keys: string[], fields: Field[]): Finding {
  return keys.some((key) => !fields.some((field) => field.key === key)) && 'not_an_office_field';
}

function checkTimer({ fromState, fromReceipt, workingDays, delayMinutes = 0 }: Trigger): Finding {
  return !((fromState || fromReceipt) && (workingDays || delayMinutes >= 1)) && 'incomplete';
}

function checkButton(
  { label, asks = [], otherThan, id }: Trigger,
  { definition, workflow }: Design,
): Finding[] {
  const others = workflow.triggers.filter((other) => other.kind === 'manual' && other.id !== id);
  return [
    !isWritten(label, definition.defaultLanguage) && 'missing_label',
    checkOfficeKeys(asks, listEditableOfficeFields(definition)),
    otherThan !== undefined && !others.some((other) => other.id === otherThan) && 'unknown_button',
  ];
}

/** The rules that, whatever the answers, would keep changing the status for ever. */
function loopingTriggers({ states, triggers }: Workflow): Set<Trigger> {
  const automatic = triggers.filter(
    ({ kind, condition }) => kind === 'statusChange' && clausesOf(condition).length === 0,
  );
  const looping = new Set<Trigger>();
  const visits = new Map<string, 'under way' | 'done'>();

  function follow(from: string, to: string): void {
    visits.set(`${from} ${to}`, 'under way');
    for (const trigger of automatic.filter(
      ({ fromState = from, toState = to }) => fromState === from && toState === to,
    )) {
      let status = to;
      for (const { type, params } of trigger.actions) {
        if (type !== 'setStatus' || params.state === status) continue;
        const visit = visits.get(`${status} ${params.state}`);
        if (visit === 'under way') looping.add(trigger);
        if (!visit) follow(status, params.state);
        status = params.state;
      }
    }
    visits.set(`${from} ${to}`, 'done');
  }

  for (const from of states)
    for (const to of states)
      if (from !== to && !visits.has(`${from.key} ${to.key}`)) follow(from.key, to.key);
  return looping;
}

/** Detects a letter or e-mail that reads an office field which only a later action of `trigger` sets. */
function checkFillOrder({ triggers }: Workflow, trigger: Trigger, action: Action): Finding {
  if (action.type !== 'email' && action.type !== 'document') return false;
  const laterActions = trigger.actions.slice(trigger.actions.indexOf(action) + 1);
  const readKeys = keysQuotedBy([action]);
  const isSetElsewhere = (key: string): boolean =>
    triggers.some(
      ({ asks = [], actions }) =>
        asks.includes(key) ||
        actions.some(
          (other) => getFilledKeys(other).includes(key) && !laterActions.includes(other),
        ),
    );
  return (
    laterActions
      .flatMap(getFilledKeys)
      .some((key) => readKeys.includes(key) && !isSetElsewhere(key)) && 'read_before_filled'
  );
}

function checkAction(
  action: Action,
  key: string,
  design: Design,
  choices: DesignChoices,
): PublishProblem[] {
  const { type, params } = action;
  const integration = choices.integrations.find(
    ({ id }) => 'integrationId' in params && id === params.integrationId,
  );
  const functions = choices.integrations.flatMap(({ plugin }) => plugin?.functions ?? []);
  const faults = new Set(
    listActionTemplates(action).flatMap((template) => templateFaults(template, design, functions)),
  );
  const unknown = integration && unknownInWord(integration.placeholders, [design]);
  if (unknown) faults.add(`${integration.name}: ${unknown}`);
  return [
    ...problemsAt('action', key, [
      type === 'setStatus' && checkState(design.workflow, params.state),
      ...listActionReferences(action).map(
        ({ kind, id }) =>
          !choices[kind].some((choice) => choice.id === id) && (`missing_${kind}` as const),
      ),
      integration && integration.kind !== getIntegrationKind(action) && 'missing_integrations',
      type === 'plugin' &&
        integration &&
        !integration.plugin?.actions.some(({ name }) => name === params.action) &&
        'incomplete',
      ...listActionFaults(action),
      checkOfficeKeys(getFilledKeys(action), listScalarOfficeFields(design.definition)),
      JSON.stringify({ ...params, body: undefined, letter: undefined }).includes('answersTable') &&
        'table_misplaced',
      !isComplete(action, design.definition.defaultLanguage) && 'incomplete',
    ]),
    ...[...faults].map((message): PublishProblem => ({
      at: 'action',
      key,
      code: 'placeholder',
      message,
    })),
  ];
}

export function checkWorkflow(design: Design, choices: DesignChoices): PublishProblem[] {
  const { definition, workflow } = design;
  const { states, triggers } = workflow;
  const language = definition.defaultLanguage;
  const repeatedStates = duplicatesIn(states.map(({ key }) => key));
  const repeatedTriggers = duplicatesIn(triggers.map(({ id }) => id));
  const looping = loopingTriggers(workflow);

  return [
    ...checkEncryption(design),
    ...problemsAt('workflow', '', [
      states.filter(({ isInitial }) => isInitial).length !== 1 && 'initial_state',
    ]),
    ...states.flatMap(({ key, label }) =>
      problemsAt('state', key, [
        repeatedStates.has(key) && 'duplicate_key',
        !isWritten(label, language) && 'missing_label',
      ]),
    ),
    ...triggers.flatMap((trigger) => [
      ...problemsAt('trigger', trigger.id, [
        repeatedTriggers.has(trigger.id) && 'duplicate_key',
        ...(trigger.kind === 'manual' ? checkButton(trigger, design) : []),
        trigger.kind === 'timer' && checkTimer(trigger),
        checkState(workflow, trigger.fromState),
        checkState(workflow, trigger.toState),
        trigger.allowedRoleIds?.some((id) => !choices.roles.some((role) => role.id === id)) &&
          'missing_roles',
        ...checkCondition(trigger.condition, definition),
        looping.has(trigger) && 'endless_loop',
      ]),
      ...trigger.actions.flatMap((action, index) => [
        ...checkAction(action, actionKey(trigger.id, index), design, choices),
        ...problemsAt('action', actionKey(trigger.id, index), [
          checkFillOrder(workflow, trigger, action),
        ]),
      ]),
    ]),
  ];
}
