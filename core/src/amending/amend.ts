/** Changes some of an item's values, by the same pass that decided them at first. */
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
import { replacingAnswers } from '../forms/office';
import type { Definition } from '../forms/schema';
import type { Notation } from '../notation/notation';
import { remembered } from '../remembered';
import { isSameAnswer } from './differences';
import type { Opening } from './openings';

export interface Amended extends Decision {
  /** The fields that were changed though they are not open. */
  trespassed: string[];
  /** The values with their blank rows, so that each row keeps its place for whoever checks them next. */
  entered: Answers;
}

/** What a pass showed, by slot. */
function slotsIn(fields: Shown[], row?: number): [string, Shown][] {
  return fields.flatMap((shown): [string, Shown][] => {
    if (shown.kind === 'section') return slotsIn(shown.fields, row);
    const rows = shown.kind === 'repeat' ? shown.rows : [];
    return [
      [slotId({ key: shown.field.key, row }), shown],
      ...rows.flatMap((one, index) => slotsIn(one.fields, index)),
    ];
  });
}

function enteredIn(fields: Shown[]): Answers {
  const entered: Answers = {};
  for (const shown of fields) {
    const { key } = shown.field;
    if (shown.kind === 'section') Object.assign(entered, enteredIn(shown.fields));
    if (shown.kind === 'repeat' && shown.rows.length > 0)
      entered[key] = shown.rows.map((row) => enteredIn(row.fields));
    if (shown.kind === 'question' && shown.value !== undefined) entered[key] = shown.value;
  }
  return entered;
}

const shownFor = remembered((definition: Definition) =>
  remembered(
    (values: Answers) =>
      new Map(slotsIn(decide(definition, values).pages.flatMap(({ fields }) => fields))),
  ),
);

export function wasShown(definition: Definition, values: Answers, slot: Slot): boolean {
  return shownFor(definition)(values).has(slotId(slot));
}

/** Whether a change to another date has put this one past its limit. "Today" has no say in that. */
function isPushedPastLimit(shown: ShownQuestion, value: Answer | undefined): boolean {
  if (shown.field.type !== 'date' || typeof value !== 'string') return false;
  return (
    problemsIn([{ ...shown, value, fault: undefined }], {
      today: value,
      matchesPattern: () => true,
    }).length > 0
  );
}

/** `given` holds all answers, changed or not. The pages that come back hold only what is open to change. */
export function amend(
  { definition, keys, lockedKeys = [] }: Opening,
  before: Answers,
  given: Given,
  notation?: Notation,
): Amended {
  const earlier = shownFor(definition)(before);
  const asked = new Set(keys);
  const trespassed: string[] = [];

  /** Its rows stay as they are, but for what is revealed in them. */
  function openRows(shown: ShownRepeat): Shown[] {
    const count = rowsAt(before, shown.field.key).length;
    if (
      shown.fault ||
      shown.rows.length < count ||
      shown.rows.slice(count).some(({ isBlank }) => !isBlank)
    )
      trespassed.push(shown.field.key);
    const rows = shown.rows
      .slice(0, count)
      .map((row, index) => ({ ...row, fields: openAmong(row.fields, index) }));
    const field = { ...shown.field, repeat: { min: count, max: count } };
    return rows.some(({ fields }) => fields.length > 0) ? [{ ...shown, field, rows }] : [];
  }

  function openAmong(fields: Shown[], row?: number): Shown[] {
    return fields.flatMap((shown): Shown | Shown[] => {
      const { key, type } = shown.field;
      if (shown.kind === 'section') {
        const inner = openAmong(shown.fields, row);
        return inner.length > 0 ? { ...shown, fields: inner } : [];
      }
      const former = earlier.get(slotId({ key, row }));
      if (asked.has(key) || (!former && !lockedKeys.includes(key))) return shown;
      if (shown.kind === 'note') return [];
      if (shown.kind === 'repeat') return openRows(shown);

      const old = former?.kind === 'question' ? former.value : undefined;
      const hasChanged = shown.fault || !isSameAnswer(old, shown.value);
      if (type === 'calculated') return hasChanged ? shown : [];
      if (!lockedKeys.includes(key) && isPushedPastLimit(shown, old)) return shown;
      if (hasChanged) trespassed.push(key);
      return [];
    });
  }

  const decision = decide(definition, given, notation);
  const pages = decision.pages
    .map(({ page, fields }) => ({ page, fields: openAmong(fields) }))
    .filter(({ fields }) => fields.length > 0);
  const entered = replacingAnswers(
    definition,
    before,
    enteredIn(decision.pages.flatMap(({ fields }) => fields)),
  );
  return {
    values: replacingAnswers(definition, before, decision.values),
    entered,
    pages,
    trespassed,
  };
}

/** What is wrong with the open fields. A date that was right on its day does not go wrong as time passes. */
export function amendmentProblems(
  { definition, allowsGaps }: Opening,
  before: Answers,
  amended: Amended,
  circumstances: Circumstances,
): AnswerProblem[] {
  function unfilledRepeatOf(key: string): string | undefined {
    const repeat = findField(definition, key)?.repeat?.key;
    return repeat && rowsAt(amended.values, repeat).length === 0 ? repeat : undefined;
  }

  return problemsOf(definition, amended, circumstances).filter(({ code, limit, key, row }) => {
    const [old, now] = [before, amended.values].map(
      (values) => answersTo(key, { definition, values })[row ?? 0],
    );
    const isOldGap =
      ['required', 'too_few_rows'].includes(code) &&
      wasShown(definition, before, { key: unfilledRepeatOf(key) ?? key });
    const isExcusable = limit === circumstances.today || (allowsGaps && isOldGap);
    return !(isExcusable && isSameAnswer(old, now));
  });
}
