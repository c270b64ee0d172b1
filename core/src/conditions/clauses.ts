/** Taking conditions apart and putting them together. */
import type { Clause, Condition, Operator } from './schema';

export type Junction = 'all' | 'any';

export interface Group {
  junction: Junction;
  parts: Condition[];
}

export function isClause(condition: Condition): condition is Clause {
  return 'fieldKey' in condition;
}

/** Any condition as a group; a lone clause is a group of one. */
export function asGroup(condition: Condition | undefined): Group {
  if (!condition) return { junction: 'all', parts: [] };
  if ('any' in condition) return { junction: 'any', parts: condition.any };
  return { junction: 'all', parts: 'all' in condition ? condition.all : [condition] };
}

export function fromGroup({ junction, parts }: Group): Condition {
  return junction === 'all' ? { all: parts } : { any: parts };
}

export function clausesOf(condition: Condition | undefined): Clause[] {
  if (condition && isClause(condition)) return [condition];
  return asGroup(condition).parts.flatMap(clausesOf);
}

export function mapClauses(condition: Condition, change: (clause: Clause) => Clause): Condition {
  if (isClause(condition)) return change(condition);
  const { junction, parts } = asGroup(condition);
  const changed = parts.map((part) => mapClauses(part, change));
  const isSame = changed.every((part, index) => part === parts[index]);
  return isSame ? condition : fromGroup({ junction, parts: changed });
}

export function needsOperand(operator: Operator): boolean {
  return operator !== 'empty' && operator !== 'notEmpty';
}
