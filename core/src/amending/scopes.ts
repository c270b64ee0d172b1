/** Defines which fields each kind of amendment may edit. */
import { allFields, isOnOfficePage, isQuestion, isRepeat, type Placed } from '../forms/fields';
import type { Design } from '../forms/form-file';
import { appendOfficePage, omitOfficeFields } from '../forms/office';
import type { Definition, Field } from '../forms/schema';
import { listFirstApprovals } from '../workflow/buttons';

export interface EditScope {
  definition: Definition;
  /** Editable keys. Fields that the amendment makes visible are editable too. */
  keys: string[];
  /** Never editable, even if newly visible. */
  lockedKeys?: string[];
  /** Skips the required check for fields that were already visible and empty. */
  allowsEmptyRequired?: boolean;
}

/** Returns the units of editing: non-calculated questions outside repeats, and whole repeats. */
function listEditableFields(definition: Definition): Placed[] {
  return allFields(definition).filter(
    ({ field, repeat }) =>
      !repeat && (isRepeat(field) || (isQuestion(field) && field.type !== 'calculated')),
  );
}

export function listCorrectableFields(definition: Definition): Field[] {
  return listEditableFields(omitOfficeFields(definition)).map(({ field }) => field);
}

export function listEditableOfficeFields(definition: Definition): Field[] {
  return listEditableFields(definition)
    .filter(isOnOfficePage)
    .map(({ field }) => field);
}

/** Returns the office fields with a scalar value, which a web service response can set. */
export function listScalarOfficeFields(definition: Definition): Field[] {
  return listEditableOfficeFields(definition).filter(
    (field) =>
      !['section', 'file', 'signature'].includes(field.type) &&
      !(field.type === 'choice' && field.multiple),
  );
}

export function createCorrectionScope(
  definition: Definition,
  keys = listCorrectableFields(definition).map(({ key }) => key),
): EditScope {
  return { definition: omitOfficeFields(definition), keys };
}

/** The scope for a button's `requestedKeys`, or without them, for all unlocked office fields. */
export function createOfficeScope(
  { definition, workflow }: Design,
  requestedKeys?: string[],
): EditScope {
  // Fields under four-eyes approval are editable only through a button that lists them in `asks`.
  const lockedKeys = listFirstApprovals(workflow)
    .flatMap(({ asks = [] }) => asks)
    .filter((key) => !requestedKeys?.includes(key));
  const keys =
    requestedKeys ??
    listEditableOfficeFields(definition).flatMap(({ key }) =>
      lockedKeys.includes(key) ? [] : key,
    );
  return {
    definition: appendOfficePage(definition),
    keys,
    lockedKeys,
    allowsEmptyRequired: !requestedKeys,
  };
}
