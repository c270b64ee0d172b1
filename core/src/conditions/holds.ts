import { isEmpty, type Answer, type Answers } from '../answers/answers';
import { findField, isQuestion } from '../forms/fields';
import type { Field } from '../forms/schema';
import { typeOf } from '../questions/question-types';
import { remembered } from '../remembered';
import type { Clause, Condition } from './schema';
import { answersTo, type Scope } from './scope';

function meets(answer: Answer | undefined, clause: Clause, field: Field | undefined): boolean {
  const { operator, value: operand = '' } = clause;
  if (operator === 'neq') return !meets(answer, { ...clause, operator: 'eq' }, field);
  if (operator === 'notEmpty') return !isEmpty(answer);
  if (operator === 'empty' || (operator === 'eq' && operand === '')) return isEmpty(answer);
  if (!field || !isQuestion(field)) return false;

  const type = typeOf(field);
  const value = answer ?? type.unanswered;
  if (value === undefined) return false;
  switch (operator) {
    case 'eq':
      return type.equals(value, operand);
    case 'gt':
      return (type.compare?.(value, operand) ?? 0) > 0;
    case 'lt':
      return (type.compare?.(value, operand) ?? 0) < 0;
    case 'contains':
      return type.contains?.(value, operand) ?? false;
  }
}

const verdictsOn = remembered<Answers, Map<Clause, boolean>>(() => new Map());

function clauseHolds(clause: Clause, scope: Scope): boolean {
  const placed = findField(scope.definition, clause.fieldKey);
  const judge = (): boolean =>
    answersTo(clause.fieldKey, scope).some((answer) => meets(answer, clause, placed?.field));
  if (!scope.row || placed?.repeat === scope.row.section) return judge();

  // What lies outside the section is the same for each of its rows, so it is judged once.
  const verdicts = verdictsOn(scope.values);
  const verdict = verdicts.get(clause) ?? judge();
  verdicts.set(clause, verdict);
  return verdict;
}

/** Whether a condition is met. No condition, and a group with nothing in it, always are. */
export function holds(condition: Condition | undefined, scope: Scope): boolean {
  if (!condition) return true;
  if ('all' in condition) return condition.all.every((part) => holds(part, scope));
  if ('any' in condition) {
    return condition.any.length === 0 || condition.any.some((part) => holds(part, scope));
  }
  return clauseHolds(condition, scope);
}
