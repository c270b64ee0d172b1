import { keysIn, keysQuotedBy } from '../designing/references';
import { readableFields } from '../encryption/readable';
import type { Design } from '../forms/form-file';
import { templatesOf } from '../workflow/action-types';
import type { Action } from '../workflow/schema';
import { actionKey, problemsAt, type PublishProblem } from './problems';

function takesAllAnswers(action: Action): boolean {
  const { type, params } = action;
  if (templatesOf(action).some((template) => template.includes('answersTable'))) return true;
  if (type === 'document')
    return (
      Boolean(params.integrationId) || params.format === 'xml' || templatesOf(action).length === 0
    );
  if (type === 'webService')
    return (
      !['GET', 'DELETE'].includes(params.method) &&
      !['template', 'document'].includes(params.format)
    );
  return type === 'email' && Boolean(params.attachFiles);
}

/** Names every rule and action that would need an answer which the server cannot read. */
export function checkEncryption({ definition, workflow }: Design): PublishProblem[] {
  if (!definition.encrypted) return [];
  const isSealed = (key: string): boolean =>
    !readableFields(definition).some((field) => field.key === key);
  return workflow.triggers.flatMap(({ id, condition, actions }) => [
    ...problemsAt('trigger', id, [keysIn(condition).some(isSealed) && 'needs_encrypted']),
    ...actions.flatMap((action, index) =>
      problemsAt('action', actionKey(id, index), [
        (takesAllAnswers(action) || keysQuotedBy([action]).some(isSealed)) && 'needs_encrypted',
      ]),
    ),
  ]);
}
