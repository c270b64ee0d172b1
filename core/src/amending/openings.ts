/** Who may change which of an item's values. */
import { allFields, isOffice, isQuestion, isRepeat, type Placed } from '../forms/fields';
import type { Design } from '../forms/form-file';
import { withOfficePage, withoutOffice } from '../forms/office';
import type { Definition, Field } from '../forms/schema';
import { firstApprovals } from '../workflow/buttons';

export interface Opening {
  definition: Definition;
  /** These fields can be changed, and so can those that the change reveals. */
  keys: string[];
  /** Closed even if revealed. */
  lockedKeys?: string[];
  /** A required field that has no value yet may stay without. */
  allowsGaps?: boolean;
}

/** What can be asked for by itself: a question that takes an entry, or a repeating section as a whole. */
function askable(definition: Definition): Placed[] {
  return allFields(definition).filter(
    ({ field, repeat }) =>
      !repeat && (isRepeat(field) || (isQuestion(field) && field.type !== 'calculated')),
  );
}

export function correctableFields(definition: Definition): Field[] {
  return askable(withoutOffice(definition)).map(({ field }) => field);
}

export function fillableOfficeFields(definition: Definition): Field[] {
  return askable(definition)
    .filter(isOffice)
    .map(({ field }) => field);
}

/** The office fields that one text from a web service's reply can fill. */
export function replyFields(definition: Definition): Field[] {
  return fillableOfficeFields(definition).filter(
    (field) =>
      !['section', 'file', 'signature'].includes(field.type) &&
      !(field.type === 'choice' && field.multiple),
  );
}

export function correctionOf(
  definition: Definition,
  keys = correctableFields(definition).map(({ key }) => key),
): Opening {
  return { definition: withoutOffice(definition), keys };
}

/** The office fields that a button asks for; without any, all that can be filled in at any time. */
export function officeEntry({ definition, workflow }: Design, asked?: string[]): Opening {
  // What a second person is to approve changes only through a button that asks for it.
  const lockedKeys = firstApprovals(workflow)
    .flatMap(({ asks = [] }) => asks)
    .filter((key) => !asked?.includes(key));
  const keys =
    asked ??
    fillableOfficeFields(definition).flatMap(({ key }) => (lockedKeys.includes(key) ? [] : key));
  return { definition: withOfficePage(definition), keys, lockedKeys, allowsGaps: !asked };
}
