import { answerAt, rowsAt, type Answer, type Answers } from '../answers/answers';
import { findField } from '../forms/fields';
import type { Definition, Section } from '../forms/schema';
import { remembered } from '../remembered';

/** The answers that a condition or rule can see from where it stands. */
export interface Scope {
  definition: Definition;
  values: Answers;
  /** Set inside a repeating section. */
  row?: { section: Section; index: number; values: Answers };
}

/**
 * What a key stands for: one answer, or one per row for a repeated field seen from outside its
 * section. With no rows, that field is simply empty.
 */
export function answersTo(key: string, scope: Scope): (Answer | undefined)[] {
  const repeat = findField(scope.definition, key)?.repeat;
  const answerIn = (values: Answers): Answer | undefined =>
    answerAt(values, key) as Answer | undefined;

  if (!repeat) return [answerIn(scope.values)];
  if (repeat === scope.row?.section) return [answerIn(scope.row.values)];
  const rows = rowsAt(scope.values, repeat.key);
  return rows.length > 0 ? rows.map(answerIn) : [undefined];
}

const findingsOn = remembered<Answers, Map<object, unknown>>(() => new Map());

/** What `asker` finds out about a key outside its repeating section is the same for each row. */
export function oncePerPass<Finding>(
  asker: object,
  key: string,
  scope: Scope,
  find: () => Finding,
): Finding {
  if (!scope.row || findField(scope.definition, key)?.repeat === scope.row.section) return find();
  const findings = findingsOn(scope.values);
  if (!findings.has(asker)) findings.set(asker, find());
  return findings.get(asker) as Finding;
}
