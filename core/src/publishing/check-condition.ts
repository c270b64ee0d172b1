import { clausesOf, needsOperand } from '../conditions/clauses';
import type { Clause, Condition } from '../conditions/schema';
import { findField, isQuestion, isRepeat } from '../forms/fields';
import type { Definition } from '../forms/schema';
import { typeOf } from '../questions/question-types';
import type { ConditionFault } from './problems';

/** `before` is the position of what the clause decides: it may read only fields ahead of that. */
export function clauseFault(
  { fieldKey, operator, value = '' }: Clause,
  definition: Definition,
  before: number,
): ConditionFault | undefined {
  const placed = findField(definition, fieldKey);
  if (!placed) return 'condition_unknown_field';
  const { field, position } = placed;
  if (!isQuestion(field) && !isRepeat(field)) return 'condition_unknown_field';
  if (position >= before) return 'condition_later_field';
  if (!needsOperand(operator)) return undefined;
  if (!isQuestion(field)) return 'condition_operator';

  const type = typeOf(field);
  if (operator === 'contains' && !type.contains) return 'condition_operator';
  if ((operator === 'gt' || operator === 'lt') && !type.compare) return 'condition_operator';
  return type.takesOperand(value, field) ? undefined : 'condition_value';
}

export function checkCondition(
  condition: Condition | undefined,
  definition: Definition,
  before = Infinity,
): (ConditionFault | undefined)[] {
  return clausesOf(condition).map((clause) => clauseFault(clause, definition, before));
}
