/** Where a design refers to a field, so that a rename carries every reference along. */
import { clausesOf, mapClauses } from '../conditions/clauses';
import type { Clause, Condition } from '../conditions/schema';
import { allFields } from '../forms/fields';
import type { Design } from '../forms/form-file';
import type { DateLimit, Field } from '../forms/schema';
import { FIELD_NAME, keysInFormula } from '../formulas/formula';
import type { Subject } from '../publishing/problems';
import { templatesOf } from '../workflow/action-types';
import type { Action } from '../workflow/schema';
import { mapFields, mapKeepingIdentity, mapPages } from './tree';

const TAG = /\{\{.*?\}\}|\{%.*?%\}/g;
/** A field in a placeholder: `values.amount`, or `row.price` in a loop. */
const NAMED_KEY = /\b(values\.|row\.)(\w+)/g;

function keysQuotedBy(actions: Action[]): string[] {
  const tags = actions.flatMap(templatesOf).join().match(TAG) ?? [];
  return [...tags.join().matchAll(NAMED_KEY)].map(([, , key = '']) => key);
}

function mapAllClauses(design: Design, change: (clause: Clause) => Clause): Design {
  function at<Name extends string, Owner extends Partial<Record<Name, Condition>>>(
    name: Name,
    owner: Owner,
  ): Owner {
    const condition: Condition | undefined = owner[name];
    const changed = condition && mapClauses(condition, change);
    return changed === condition ? owner : { ...owner, [name]: changed };
  }
  const withPages = mapPages(design.definition, (page) => at('visibleIf', page));
  const triggers = mapKeepingIdentity(design.workflow.triggers, (one) => at('condition', one));
  return {
    definition: mapFields(withPages, (field) => at('visibleIf', field)),
    workflow: { ...design.workflow, triggers },
  };
}

export function followKey(design: Design, from: string, to: string): Design {
  const follow = (limit: DateLimit | undefined): DateLimit | undefined =>
    typeof limit === 'object' && limit.fieldKey === from ? { fieldKey: to } : limit;
  const definition = mapFields(design.definition, (field) => {
    if (!keysReadBy(field).includes(from)) return field;
    if (field.type === 'date') return { ...field, min: follow(field.min), max: follow(field.max) };
    if (field.type !== 'calculated') return field;
    return {
      ...field,
      formula: field.formula.replace(FIELD_NAME, (key) => (key === from ? to : key)),
    };
  });
  const triggers = mapKeepingIdentity(design.workflow.triggers, (trigger) => {
    const json = JSON.stringify(trigger.actions);
    const followed = json.replace(TAG, (tag) =>
      tag.replace(NAMED_KEY, (whole, owner: string, key) => (key === from ? owner + to : whole)),
    );
    return followed === json ? trigger : { ...trigger, actions: JSON.parse(followed) as Action[] };
  });
  return mapAllClauses({ definition, workflow: { ...design.workflow, triggers } }, (clause) =>
    clause.fieldKey === from ? { ...clause, fieldKey: to } : clause,
  );
}

export function followOption(design: Design, key: string, from: string, to: string): Design {
  return mapAllClauses(design, (clause) =>
    clause.fieldKey === key && clause.value === from ? { ...clause, value: to } : clause,
  );
}

function keysIn(condition: Condition | undefined): string[] {
  return clausesOf(condition).map(({ fieldKey }) => fieldKey);
}

function keysReadBy(field: Field): string[] {
  const limits = field.type === 'date' ? [field.min, field.max] : [];
  const limitKeys = limits.flatMap((limit) => (typeof limit === 'object' ? limit.fieldKey : []));
  return [
    ...keysIn(field.visibleIf),
    ...limitKeys,
    ...(field.type === 'calculated' ? keysInFormula(field.formula) : []),
  ];
}

export function allClauses({ definition, workflow }: Design): Clause[] {
  const owners = [...definition.pages, ...allFields(definition).map(({ field }) => field)];
  return [
    ...owners.map(({ visibleIf }) => visibleIf),
    ...workflow.triggers.map(({ condition }) => condition),
  ].flatMap(clausesOf);
}

/** Includes the keys of deleted fields, whose references a new field must not inherit. */
export function referencedKeys(design: Design): string[] {
  const read = allFields(design.definition).flatMap(({ field }) => keysReadBy(field));
  return [...read, ...allClauses(design).map(({ fieldKey }) => fieldKey)];
}

/** A field's key, and those of all that it contains. */
export function keysWithin(field: Field): string[] {
  return [field.key, ...(field.type === 'section' ? field.fields.flatMap(keysWithin) : [])];
}

export function usesOfOption(
  { definition, workflow }: Design,
  key: string,
  value: string,
): Subject[] {
  const names = (condition: Condition | undefined): boolean =>
    clausesOf(condition).some((clause) => clause.fieldKey === key && clause.value === value);
  return [
    ...definition.pages.flatMap((page): Subject[] =>
      names(page.visibleIf) ? [{ at: 'page', key: page.key }] : [],
    ),
    ...allFields(definition).flatMap(({ field }): Subject[] =>
      names(field.visibleIf) ? [{ at: 'field', key: field.key }] : [],
    ),
    ...workflow.triggers.flatMap(({ id, condition }): Subject[] =>
      names(condition) ? [{ at: 'trigger', key: id }] : [],
    ),
  ];
}

/** What would lose something that it reads if these fields went. */
export function usesOf({ definition, workflow }: Design, fields: Field[]): Subject[] {
  const leaving = new Set(fields.flatMap(keysWithin));
  const readsOne = (keys: string[]): boolean => keys.some((key) => leaving.has(key));
  return [
    ...definition.pages
      .filter((page) => readsOne(keysIn(page.visibleIf)))
      .map(({ key }): Subject => ({ at: 'page', key })),
    ...allFields(definition)
      .filter(({ field }) => !leaving.has(field.key) && readsOne(keysReadBy(field)))
      .map(({ field }): Subject => ({ at: 'field', key: field.key })),
    ...workflow.triggers
      .filter((trigger) =>
        readsOne([...keysIn(trigger.condition), ...keysQuotedBy(trigger.actions)]),
      )
      .map(({ id }): Subject => ({ at: 'trigger', key: id })),
  ];
}
