/** Finds what is wrong with the answers that `decide` has read. */
import { number, string, ValidationError, type Schema } from 'yup';
import { answersTo } from '../conditions/scope';
import { findField } from '../forms/fields';
import type { Definition, Question } from '../forms/schema';
import { limits, MEGABYTE } from '../limits';
import type { Notation } from '../notation/notation';
import type { RuleContext } from '../questions/question-type';
import { typeOf } from '../questions/question-types';
import { remembered } from '../remembered';
import { isEmpty, type Answers, type Given } from './answers';
import { attachmentsIn } from './attachments';
import {
  decide,
  rowLimits,
  type Decision,
  type Shown,
  type ShownQuestion,
  type ShownRepeat,
} from './decide';
import type { AnswerProblem, Fault } from './faults';

export type Circumstances = Omit<RuleContext, 'answerTo'>;

/** The validation functions that a filling session needs. The form page loads them lazily. */
export interface Validator extends Pick<Circumstances, 'matchesPattern'> {
  problemsOf: typeof problemsOf;
}

const schemaOf = remembered((field: Question): Schema | undefined =>
  typeOf(field).rules?.(field, { string, number }),
);

function faultOf(shown: ShownQuestion, circumstances: Circumstances): Fault | undefined {
  const { field, value, fault, scope } = shown;
  if (fault) return fault;
  if (isEmpty(value))
    return field.required && field.type !== 'calculated' ? { code: 'required' } : undefined;
  const context: RuleContext = { ...circumstances, answerTo: (key) => answersTo(key, scope)[0] };
  try {
    schemaOf(field)?.validateSync(value, { strict: true, disableStackTrace: true, context });
    return undefined;
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return error.params?.fault as Fault;
  }
}

/** Blank rows are passed over, unless the section needs more rows than were filled in. */
function repeatProblems(shown: ShownRepeat, circumstances: Circumstances): AnswerProblem[] {
  const { key } = shown.field;
  if (shown.fault) return [{ ...shown.fault, key }];
  const { min, max } = rowLimits(shown.field);
  const filled = shown.rows.filter((row) => !row.isBlank).length;
  if (filled > max) return [{ code: 'too_many_rows', limit: max, key }];

  const needed = shown.rows.filter((row) => row.isBlank).slice(0, Math.max(0, min - filled));
  const problems = shown.rows
    .filter((row) => !row.isBlank || needed.includes(row))
    .flatMap((row) => problemsIn(row.fields, circumstances));
  const isShortOfRows = filled < min && problems.length === 0;
  return isShortOfRows ? [{ code: 'too_few_rows', limit: min, key }] : problems;
}

export function problemsIn(fields: Shown[], circumstances: Circumstances): AnswerProblem[] {
  const problems: AnswerProblem[] = [];
  for (const shown of fields) {
    if (shown.kind === 'section') problems.push(...problemsIn(shown.fields, circumstances));
    if (shown.kind === 'repeat') problems.push(...repeatProblems(shown, circumstances));
    if (shown.kind !== 'question') continue;
    const fault = faultOf(shown, circumstances);
    if (fault) problems.push({ ...fault, key: shown.field.key, row: shown.scope.row?.index });
  }
  return problems;
}

/** The problems of a whole form: its pages', and that of too much in files, at the field that tips it. */
export function problemsOf(
  definition: Definition,
  { values, pages }: Decision,
  circumstances: Circumstances,
): AnswerProblem[] {
  let room: number = limits.filesBytes;
  const tipping = attachmentsIn(definition, values).find(({ size }) => (room -= size) < 0);
  const problems = pages.flatMap(({ fields }) => problemsIn(fields, circumstances));
  const key = tipping && (findField(definition, tipping.key)?.repeat ?? tipping).key;
  return key
    ? [...problems, { code: 'files_too_large', limit: limits.filesBytes / MEGABYTE, key }]
    : problems;
}

/** Decides and checks a whole form. `values` may be stored if there are no problems. */
export function checkAnswers(
  definition: Definition,
  given: Given,
  circumstances: Circumstances,
  notation?: Notation,
): { values: Answers; problems: AnswerProblem[] } {
  const decision = decide(definition, given, notation);
  return { values: decision.values, problems: problemsOf(definition, decision, circumstances) };
}
