import { dequal } from 'dequal';
import type { Answers } from '../answers/answers';
import { checkAnswers, type Circumstances } from '../answers/check';
import { respondentsToday } from '../answers/today';
import type { NewSubmission } from '../api/routes/respondents';
import { findField } from '../forms/fields';
import { omitOfficeFields, recomputeOfficeValues } from '../forms/office';
import type { Definition } from '../forms/schema';
import { readableAnswers } from './readable';

/** Locked: this device has no key. Broken: it will not decrypt. Invalid: it breaks the form's rules. */
export type Seal = 'open' | 'locked' | 'broken' | 'invalid';

export interface Unsealed {
  values: Answers;
  seal: Seal;
}

/** The plaintext of an encrypted item's `amendment`. */
export interface SealedAmendment {
  id: string;
  values: Answers;
}

/** The server could not check what it could not read, so the reader's device does. */
export function checkDecrypted(
  definition: Definition,
  json: string,
  item: { id: string; values: Answers; submittedAt: string },
  matchesPattern: Circumstances['matchesPattern'],
  /** The decrypted `amendment`, if the item has one. */
  amendmentJson?: string,
): Unsealed {
  const { id, values: given, filledOn } = JSON.parse(json) as NewSubmission;
  const today = respondentsToday(filledOn, item.submittedAt.slice(0, 10));
  const { values, problems } = checkAnswers(definition, given, { today, matchesPattern });
  const latest = amendmentJson ? (JSON.parse(amendmentJson) as SealedAmendment) : { id, values };
  const isSound =
    id === item.id &&
    latest.id === id &&
    problems.length === 0 &&
    dequal(readableAnswers(definition, latest.values), readableAnswers(definition, item.values));
  // A web service response updates readable office fields without updating the ciphertext.
  const office = Object.entries(item.values).filter(
    ([key]) => !findField(omitOfficeFields(definition), key),
  );
  return {
    values: recomputeOfficeValues(definition, { ...latest.values, ...Object.fromEntries(office) }),
    seal: isSound ? 'open' : 'invalid',
  };
}
