/** Office field values are stored in the same map as answers, and are visible to staff only. */
import type { Answers } from '../answers/answers';
import { decide } from '../answers/decide';
import { remembered } from '../remembered';
import { findField, listAllPages } from './fields';
import type { Definition } from './schema';

/** Returns the definition that may be sent to respondents. */
export const omitOfficeFields = remembered((definition: Definition): Definition =>
  definition.officeFields ? { ...definition, officeFields: undefined } : definition,
);

/** Moves `officeFields` into a last page, so that `decide` evaluates them. */
export const appendOfficePage = remembered((definition: Definition): Definition =>
  definition.officeFields?.length
    ? { ...omitOfficeFields(definition), pages: listAllPages(definition) }
    : definition,
);

/**
 * Replaces the values of all fields in `definition` with `replacements`, and keeps unknown keys.
 */
export function replaceValues(
  definition: Definition,
  values: Answers,
  replacements: Answers,
): Answers {
  const unknownEntries = Object.entries(values).filter(([key]) => !findField(definition, key));
  return { ...Object.fromEntries(unknownEntries), ...replacements };
}

/** Recomputes calculated office fields, and removes the values of hidden ones. */
export function recomputeOfficeValues(definition: Definition, values: Answers): Answers {
  const staffDefinition = appendOfficePage(definition);
  return staffDefinition === definition
    ? values
    : replaceValues(staffDefinition, values, decide(staffDefinition, values).values);
}
