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

/** The answers that differ, as they were and as they are. */
export interface Differences {
  before: Answers;
  after: Answers;
}

export function isSameAnswer(
  one: Answers[string] | undefined,
  other: Answers[string] | undefined,
): boolean {
  return (isEmpty(one) && isEmpty(other)) || dequal(one, other);
}

export function differences(before: Answers, after: Answers): Differences {
  const unlike = (own: Answers, other: Answers): Answers =>
    Object.fromEntries(
      Object.entries(own).filter(([key, value]) => !isSameAnswer(value, answerAt(other, key))),
    );
  return { before: unlike(before, after), after: unlike(after, before) };
}

export function changedKeys({ before, after }: Differences): string[] {
  return Object.keys({ ...before, ...after });
}

/** The differences as the API takes them: each new answer, and null for one that is gone. */
export function asChanges(found: Differences): Given {
  return Object.fromEntries(
    changedKeys(found).map((key) => [key, answerAt(found.after, key) ?? null]),
  );
}

export interface DescribedChange {
  label: string;
  before: string | undefined;
  after: string | undefined;
}

interface Row {
  index: number;
  values: Answers;
}

/** The rows that have no twin among the others, so that removing one does not read as a change to all below it. */
function rowsWithoutTwin(rows: Answers[], others: Answers[]): Row[] {
  const unmatched = [...others];
  return rows.flatMap((values, index) => {
    const twin = unmatched.findIndex((other) => dequal(values, other));
    if (twin >= 0) unmatched.splice(twin, 1);
    return twin >= 0 ? [] : { index, values };
  });
}

/** Each changed answer in words. */
export function describeDifferences(
  definition: Definition,
  found: Differences,
  reader: Reader,
): DescribedChange[] {
  function describe(field: Question, pair: Differences, heading?: string): DescribedChange[] {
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

  function describeRows(section: Field): DescribedChange[] {
    const [before, after] = [rowsAt(found.before, section.key), rowsAt(found.after, section.key)];
    const [gone, come] = [rowsWithoutTwin(before, after), rowsWithoutTwin(after, before)];
    const questions = allQuestions(definition).filter(({ repeat }) => repeat === section);
    return (gone.length > come.length ? gone : come).flatMap(({ index }, place) => {
      const pair = { before: gone[place]?.values ?? {}, after: come[place]?.values ?? {} };
      return questions.flatMap(({ field }) =>
        describe(field, pair, rowLabel(reader.localise(section.label), index)),
      );
    });
  }

  return allFields(definition).flatMap(({ field }) => {
    if (isRepeat(field)) return describeRows(field);
    return isQuestion(field) ? describe(field, found) : [];
  });
}
