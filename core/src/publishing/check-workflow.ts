import type { DesignChoices } from '../api/routes/forms';
import type { Design } from '../forms/form-file';
import { isWritten } from '../languages/text';
import { checkCondition } from './check-condition';
import { duplicatesIn, problemsAt, type Finding, type PublishProblem } from './problems';

export function checkWorkflow(
  { definition, workflow: { states, triggers } }: Design,
  choices: DesignChoices,
): PublishProblem[] {
  const roleIds = choices.roles.map(({ id }) => id);
  const language = definition.defaultLanguage;
  const stateKeys = states.map(({ key }) => key);
  const repeatedStates = duplicatesIn(stateKeys);
  const repeatedTriggers = duplicatesIn(triggers.map(({ id }) => id));
  const checkState = (key: string | undefined): Finding =>
    key !== undefined && !stateKeys.includes(key) && 'unknown_state';

  return [
    ...problemsAt('workflow', '', [
      states.filter(({ isInitial }) => isInitial).length !== 1 && 'initial_state',
    ]),
    ...states.flatMap(({ key, label }) =>
      problemsAt('state', key, [
        repeatedStates.has(key) && 'duplicate_key',
        !isWritten(label, language) && 'missing_label',
      ]),
    ),
    ...triggers.flatMap((trigger) =>
      problemsAt('trigger', trigger.id, [
        repeatedTriggers.has(trigger.id) && 'duplicate_key',
        trigger.kind === 'manual' && !isWritten(trigger.label, language) && 'missing_label',
        checkState(trigger.fromState),
        trigger.allowedRoleIds?.some((id) => !roleIds.includes(id)) && 'unknown_role',
        ...checkCondition(trigger.condition, definition),
        ...trigger.actions.map(({ params }) => checkState(params.state)),
      ]),
    ),
  ];
}
