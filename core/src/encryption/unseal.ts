import { dequal } from 'dequal';
import type { Answers } from '../answers/answers';
import { checkAnswers, type Circumstances } from '../answers/check';
import { respondentsToday } from '../answers/today';
import type { NewSubmission } from '../api/routes/respondents';
import type { Definition } from '../forms/schema';
import { readableAnswers } from './readable';

/** Locked: this device has no key. Broken: it will not decrypt. Invalid: it breaks the form's rules. */
export type Seal = 'open' | 'locked' | 'broken' | 'invalid';

export interface Unsealed {
  values: Answers;
  seal: Seal;
}

/** The server could not check what it could not read, so the reader's device does. */
export function checkDecrypted(
  definition: Definition,
  json: string,
  item: { id: string; values: Answers; submittedAt: string },
  matchesPattern: Circumstances['matchesPattern'],
): Unsealed {
  const { id, values: given, filledOn } = JSON.parse(json) as NewSubmission;
  const today = respondentsToday(filledOn, item.submittedAt.slice(0, 10));
  const { values, problems } = checkAnswers(definition, given, { today, matchesPattern });
  const isSound =
    id === item.id &&
    problems.length === 0 &&
    dequal(readableAnswers(definition, values), item.values);
  return { values, seal: isSound ? 'open' : 'invalid' };
}
