import { dequal } from 'dequal';
import {
  answerAt,
  isEmpty,
  rowsAt,
  type Answer,
  type Answers,
  type Given,
} from '../answers/answers';
import { displayAnswer, rowLabel } from '../answers/describe';
import { allFields, allQuestions, isQuestion, isRepeat } from '../forms/fields';
import type { Definition, Field, Question } from '../forms/schema';
import type { Reader } from '../questions/question-type';

/** The old and new values of the keys that changed. */
export interface AnswerDiff {
  before: Answers;
  after: Answers;
}

export function isSameAnswer(
  answer: Answers[string] | undefined,
  other: Answers[string] | undefined,
): boolean {
  return (isEmpty(answer) && isEmpty(other)) || dequal(answer, other);
}

export function diffAnswers(before: Answers, after: Answers): AnswerDiff {
  const pickChanged = (source: Answers, other: Answers): Answers =>
    Object.fromEntries(
      Object.entries(source).filter(([key, value]) => !isSameAnswer(value, answerAt(other, key))),
    );
  return { before: pickChanged(before, after), after: pickChanged(after, before) };
}

export function getChangedKeys({ before, after }: AnswerDiff): string[] {
  return Object.keys({ ...before, ...after });
}

/** Converts a diff to the API's patch format: the new value per key, or null for a removed one. */
export function toPatch(diff: AnswerDiff): Given {
  return Object.fromEntries(
    getChangedKeys(diff).map((key) => [key, answerAt(diff.after, key) ?? null]),
  );
}

export interface FormattedChange {
  label: string;
  before: string | undefined;
  after: string | undefined;
}

interface IndexedRow {
  index: number;
  values: Answers;
}

/**
 * Returns the `rows` that have no equal row in `others`, so that removing one row does not mark
 * all later rows as changed.
 */
function findUnmatchedRows(rows: Answers[], others: Answers[]): IndexedRow[] {
  const unmatched = [...others];
  return rows.flatMap((values, index) => {
    const matchIndex = unmatched.findIndex((other) => dequal(values, other));
    if (matchIndex >= 0) unmatched.splice(matchIndex, 1);
    return matchIndex >= 0 ? [] : { index, values };
  });
}

/** Formats each changed value for display. */
export function formatDiff(
  definition: Definition,
  diff: AnswerDiff,
  reader: Reader,
): FormattedChange[] {
  function formatFieldChange(
    field: Question,
    pair: AnswerDiff,
    heading?: string,
  ): FormattedChange[] {
    const [before, after] = [pair.before, pair.after].map(
      (values) => answerAt(values, field.key) as Answer | undefined,
    );
    if (isSameAnswer(before, after)) return [];
    const label = [heading, reader.localise(field.label)].filter(Boolean).join(' · ');
    return [
      {
        label,
        before: displayAnswer(field, before, reader),
        after: displayAnswer(field, after, reader),
      },
    ];
  }

  function formatRowChanges(section: Field): FormattedChange[] {
    const [before, after] = [rowsAt(diff.before, section.key), rowsAt(diff.after, section.key)];
    const [removed, added] = [findUnmatchedRows(before, after), findUnmatchedRows(after, before)];
    const questions = allQuestions(definition).filter(({ repeat }) => repeat === section);
    return (removed.length > added.length ? removed : added).flatMap(({ index }, pairIndex) => {
      const pair = {
        before: removed[pairIndex]?.values ?? {},
        after: added[pairIndex]?.values ?? {},
      };
      return questions.flatMap(({ field }) =>
        formatFieldChange(field, pair, rowLabel(reader.localise(section.label), index)),
      );
    });
  }

  return allFields(definition).flatMap(({ field }) => {
    if (isRepeat(field)) return formatRowChanges(field);
    return isQuestion(field) ? formatFieldChange(field, diff) : [];
  });
}
