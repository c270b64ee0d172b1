import { dequal } from 'dequal';
import { answerAt, isEmpty, type Answers, type Given } from '../answers/answers';
import { displayAnswer, rowLabel } from '../answers/describe';
import { answersTo } from '../conditions/scope';
import { allQuestions } from '../forms/fields';
import type { Definition } from '../forms/schema';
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

/** Each changed answer in words. In a repeating section, each changed answer of each row. */
export function describeDifferences(
  definition: Definition,
  found: Differences,
  reader: Reader,
): DescribedChange[] {
  const keys = changedKeys(found);
  return allQuestions(definition).flatMap(({ field, repeat }) => {
    if (!keys.includes((repeat ?? field).key)) return [];
    const before = answersTo(field.key, { definition, values: found.before });
    const after = answersTo(field.key, { definition, values: found.after });
    const rows = (before.length > after.length ? before : after).map((_, row) => row);
    return rows
      .filter((row) => !isSameAnswer(before[row], after[row]))
      .map((row) => ({
        label: [
          repeat && rowLabel(reader.localise(repeat.label), row),
          reader.localise(field.label),
        ]
          .filter(Boolean)
          .join(' · '),
        before: displayAnswer(field, before[row], reader),
        after: displayAnswer(field, after[row], reader),
      }));
  });
}
