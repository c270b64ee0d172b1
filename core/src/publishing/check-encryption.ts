import { keysIn, keysQuotedBy } from '../designing/references';
import { readablePart } from '../encryption/readable';
import { findField } from '../forms/fields';
import type { Design } from '../forms/form-file';
import { formLocaliser } from '../forms/form-language';
import { readsAllAnswers } from '../workflow/action-types';
import { actionKey, problemsAt, type PublishProblem, type Subject } from './problems';

/** Names every rule and action that would need an answer which the server cannot read. */
export function checkEncryption({ definition, workflow }: Design): PublishProblem[] {
  if (!definition.encrypted) return [];
  const localise = formLocaliser(definition, definition.defaultLanguage);
  const checkKeysReadable = (at: Subject['at'], key: string, keys: string[]): PublishProblem[] => {
    const encryptedKeys = [...new Set(keys)].filter(
      (fieldKey) => !findField(readablePart(definition), fieldKey),
    );
    const message = encryptedKeys
      .map((fieldKey) => localise(findField(definition, fieldKey)?.field.label) || fieldKey)
      .join(', ');
    return message ? [{ at, key, code: 'reads_encrypted', message }] : [];
  };
  return workflow.triggers.flatMap(({ id, condition, actions }) => [
    ...checkKeysReadable('trigger', id, keysIn(condition)),
    ...actions.flatMap((action, index) =>
      readsAllAnswers(action)
        ? problemsAt('action', actionKey(id, index), ['needs_encrypted'])
        : checkKeysReadable('action', actionKey(id, index), keysQuotedBy([action])),
    ),
  ]);
}
