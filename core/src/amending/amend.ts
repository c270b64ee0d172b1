/** Applies changes to an item's values with `decide`, restricted to an `EditScope`. */
import { rowsAt, type Answer, type Answers, type Given, type Slot } from '../answers/answers';
import { problemsIn, problemsOf, type Circumstances } from '../answers/check';
import {
  decide,
  type Decision,
  type Shown,
  type ShownQuestion,
  type ShownRepeat,
} from '../answers/decide';
import type { AnswerProblem } from '../answers/faults';
import { answersTo } from '../conditions/scope';
import { slotId } from '../filling/items';
import { findField } from '../forms/fields';
import { replaceValues } from '../forms/office';
import type { Definition } from '../forms/schema';
import type { Notation } from '../notation/notation';
import { remembered } from '../remembered';
import { isSameAnswer } from './diff';
import type { EditScope } from './scopes';

export interface AmendmentResult extends Decision {
  /** Keys of changed fields that are not editable. */
  forbiddenKeys: string[];
  /**
   * `values` with blank rows retained, so that row indices match when the server re-applies them.
   */
  valuesWithBlankRows: Answers;
}

/** Flattens visible fields to pairs of slot id and field. */
function listSlots(fields: Shown[], row?: number): [string, Shown][] {
  return fields.flatMap((shown): [string, Shown][] => {
    if (shown.kind === 'section') return listSlots(shown.fields, row);
    const rows = shown.kind === 'repeat' ? shown.rows : [];
    return [
      [slotId({ key: shown.field.key, row }), shown],
      ...rows.flatMap((repeatRow, index) => listSlots(repeatRow.fields, index)),
    ];
  });
}

function collectValues(fields: Shown[]): Answers {
  const collectedValues: Answers = {};
  for (const shown of fields) {
    const { key } = shown.field;
    if (shown.kind === 'section') Object.assign(collectedValues, collectValues(shown.fields));
    if (shown.kind === 'repeat' && shown.rows.length > 0)
      collectedValues[key] = shown.rows.map((row) => collectValues(row.fields));
    if (shown.kind === 'question' && shown.value !== undefined) collectedValues[key] = shown.value;
  }
  return collectedValues;
}

const getVisibleSlots = remembered((definition: Definition) =>
  remembered(
    (values: Answers) =>
      new Map(listSlots(decide(definition, values).pages.flatMap(({ fields }) => fields))),
  ),
);

export function wasVisible(definition: Definition, values: Answers, slot: Slot): boolean {
  return getVisibleSlots(definition)(values).has(slotId(slot));
}

/**
 * Whether the date `value` now violates a limit set by another field. Limits of `today` are
 * ignored.
 */
function violatesDateLimit(shown: ShownQuestion, value: Answer | undefined): boolean {
  if (shown.field.type !== 'date' || typeof value !== 'string') return false;
  return (
    problemsIn([{ ...shown, value, fault: undefined }], {
      today: value,
      matchesPattern: () => true,
    }).length > 0
  );
}

/** `given` holds all values, changed or not. The returned `pages` hold only editable fields. */
export function applyAmendment(
  { definition, keys, lockedKeys = [] }: EditScope,
  before: Answers,
  given: Given,
  notation?: Notation,
): AmendmentResult {
  const previousSlots = getVisibleSlots(definition)(before);
  const editableKeys = new Set(keys);
  const forbiddenKeys: string[] = [];

  /**
   * For a repeat that is not in `keys`: the row count is fixed, and only newly visible fields are
   * editable.
   */
  function filterEditableRows(shown: ShownRepeat): Shown[] {
    const rowCount = rowsAt(before, shown.field.key).length;
    if (
      shown.fault ||
      shown.rows.length < rowCount ||
      shown.rows.slice(rowCount).some(({ isBlank }) => !isBlank)
    )
      forbiddenKeys.push(shown.field.key);
    const rows = shown.rows
      .slice(0, rowCount)
      .map((row, index) => ({ ...row, fields: filterEditableFields(row.fields, index) }));
    const field = { ...shown.field, repeat: { min: rowCount, max: rowCount } };
    return rows.some(({ fields }) => fields.length > 0) ? [{ ...shown, field, rows }] : [];
  }

  function filterEditableFields(fields: Shown[], row?: number): Shown[] {
    return fields.flatMap((shown): Shown | Shown[] => {
      const { key, type } = shown.field;
      if (shown.kind === 'section') {
        const inner = filterEditableFields(shown.fields, row);
        return inner.length > 0 ? { ...shown, fields: inner } : [];
      }
      const previous = previousSlots.get(slotId({ key, row }));
      if (editableKeys.has(key) || (!previous && !lockedKeys.includes(key))) return shown;
      if (shown.kind === 'note') return [];
      if (shown.kind === 'repeat') return filterEditableRows(shown);

      const oldValue = previous?.kind === 'question' ? previous.value : undefined;
      const hasChanged = shown.fault || !isSameAnswer(oldValue, shown.value);
      if (type === 'calculated') return hasChanged ? shown : [];
      if (!lockedKeys.includes(key) && violatesDateLimit(shown, oldValue)) return shown;
      if (hasChanged) forbiddenKeys.push(key);
      return [];
    });
  }

  const decision = decide(definition, given, notation);
  const pages = decision.pages
    .map(({ page, fields }) => ({ page, fields: filterEditableFields(fields) }))
    .filter(({ fields }) => fields.length > 0);
  const collectedValues = replaceValues(
    definition,
    before,
    collectValues(decision.pages.flatMap(({ fields }) => fields)),
  );
  return {
    values: replaceValues(definition, before, decision.values),
    valuesWithBlankRows: collectedValues,
    pages,
    forbiddenKeys,
  };
}

/** Validates the editable fields. An unchanged date is exempt from limits of `today`. */
export function validateAmendment(
  { definition, allowsEmptyRequired }: EditScope,
  before: Answers,
  amended: AmendmentResult,
  circumstances: Circumstances,
): AnswerProblem[] {
  function findEmptyRepeatKey(key: string): string | undefined {
    const repeat = findField(definition, key)?.repeat?.key;
    return repeat && rowsAt(amended.values, repeat).length === 0 ? repeat : undefined;
  }

  return problemsOf(definition, amended, circumstances).filter(({ code, limit, key, row }) => {
    const [oldValue, newValue] = [before, amended.values].map(
      (values) => answersTo(key, { definition, values })[row ?? 0],
    );
    const wasAlreadyEmpty =
      ['required', 'too_few_rows'].includes(code) &&
      wasVisible(definition, before, { key: findEmptyRepeatKey(key) ?? key });
    const isExempt = limit === circumstances.today || (allowsEmptyRequired && wasAlreadyEmpty);
    return !(isExempt && isSameAnswer(oldValue, newValue));
  });
}
