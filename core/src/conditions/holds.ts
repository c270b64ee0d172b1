import { isEmpty, type Answer } from '../answers/answers';
import { findField, isQuestion } from '../forms/fields';
import type { Field } from '../forms/schema';
import { typeOf } from '../questions/question-types';
import type { Clause, Condition } from './schema';
import { answersTo, oncePerPass, type Scope } from './scope';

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

/** Whether a condition is met. No condition, and a group with nothing in it, always are. */
export function holds(condition: Condition | undefined, scope: Scope): boolean {
  if (!condition) return true;
  if ('all' in condition) return condition.all.every((part) => holds(part, scope));
  if ('any' in condition) {
    return condition.any.length === 0 || condition.any.some((part) => holds(part, scope));
  }
  const key = condition.fieldKey;
  const field = findField(scope.definition, key)?.field;
  return oncePerPass(condition, key, scope, () =>
    answersTo(key, scope).some((answer) => meets(answer, condition, field)),
  );
}
