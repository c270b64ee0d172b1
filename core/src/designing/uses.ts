/** Which parts of a design read which fields. */
import { clausesOf } from '../conditions/clauses';
import type { Clause, Condition } from '../conditions/schema';
import { allFields } from '../forms/fields';
import type { Design } from '../forms/form-file';
import type { Field } from '../forms/schema';
import type { Subject } from '../publishing/problems';
import { statusesSetBy } from '../workflow/transitions';
import { keysIn, keysQuotedBy, keysReadBy, keysWithin } from './references';

interface Reading {
  subject: Subject;
  condition: Condition | undefined;
  keys: string[];
}

function readingsOf({ definition, workflow }: Design): Reading[] {
  return [
    ...definition.pages.map(({ key, visibleIf }): Reading => ({
      subject: { at: 'page', key },
      condition: visibleIf,
      keys: keysIn(visibleIf),
    })),
    ...allFields(definition).map(({ field }): Reading => ({
      subject: { at: 'field', key: field.key },
      condition: field.visibleIf,
      keys: keysReadBy(field),
    })),
    ...workflow.triggers.map(({ id, condition, asks = [], actions }): Reading => ({
      subject: { at: 'trigger', key: id },
      condition,
      keys: [...keysIn(condition), ...asks, ...keysQuotedBy(actions)],
    })),
  ];
}

export function allClauses(design: Design): Clause[] {
  return readingsOf(design).flatMap(({ condition }) => clausesOf(condition));
}

/** Includes the keys of deleted fields, whose references a new field must not inherit. */
export function referencedKeys(design: Design): string[] {
  return readingsOf(design).flatMap(({ keys }) => keys);
}

export function usesOfOption(design: Design, key: string, value: string): Subject[] {
  return readingsOf(design)
    .filter(({ condition }) =>
      clausesOf(condition).some((clause) => clause.fieldKey === key && clause.value === value),
    )
    .map(({ subject }) => subject);
}

/** What would lose something that it reads if these fields went. */
export function usesOf(design: Design, fields: Field[]): Subject[] {
  const leaving = new Set(fields.flatMap(keysWithin));
  return readingsOf(design)
    .filter(({ keys }) => keys.some((key) => leaving.has(key)))
    .map(({ subject }) => subject)
    .filter(({ at, key }) => at !== 'field' || !leaving.has(key));
}

export function usesOfState({ workflow }: Design, key: string): Subject[] {
  return workflow.triggers
    .filter(({ fromState, toState, actions }) =>
      [fromState, toState, ...statusesSetBy(actions)].includes(key),
    )
    .map(({ id }) => ({ at: 'trigger', key: id }));
}
