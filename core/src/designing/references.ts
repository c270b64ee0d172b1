/** Where a design refers to a field, so that a rename carries every reference along. */
import { clausesOf, mapClauses } from '../conditions/clauses';
import type { Clause, Condition } from '../conditions/schema';
import type { Design } from '../forms/form-file';
import type { DateLimit, Field } from '../forms/schema';
import { FIELD_NAME, keysInFormula } from '../formulas/formula';
import { getFilledKeys, listActionTemplates } from '../workflow/action-types';
import type { Action } from '../workflow/schema';
import { mapFields, mapKeepingIdentity, mapPages } from './tree';

const TAG = /\{\{.*?\}\}|\{%.*?%\}/g;
/** A field in a placeholder: `values.amount`, or `row.price` in a loop. */
const NAMED_KEY = /\b(values\.|row\.)(\w+)/g;

export function keysQuotedBy(actions: Action[]): string[] {
  const tags = actions.flatMap(listActionTemplates).join().match(TAG) ?? [];
  const templateKeys = [...tags.join().matchAll(NAMED_KEY)].map(([, , key = '']) => key);
  return [...templateKeys, ...actions.flatMap(getFilledKeys)];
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
    if (![...keysQuotedBy(trigger.actions), ...(trigger.asks ?? [])].includes(from)) return trigger;
    const renamedJson = JSON.stringify(trigger.actions, (name, value: unknown) =>
      name === 'fieldKey' && value === from ? to : value,
    ).replace(TAG, (tag) =>
      tag.replace(NAMED_KEY, (whole, owner: string, key) => (key === from ? owner + to : whole)),
    );
    return {
      ...trigger,
      asks: trigger.asks?.map((key) => (key === from ? to : key)),
      actions: JSON.parse(renamedJson) as Action[],
    };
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

export function keysIn(condition: Condition | undefined): string[] {
  return clausesOf(condition).map(({ fieldKey }) => fieldKey);
}

export function keysReadBy(field: Field): string[] {
  const limits = field.type === 'date' ? [field.min, field.max] : [];
  const limitKeys = limits.flatMap((limit) => (typeof limit === 'object' ? limit.fieldKey : []));
  return [
    ...keysIn(field.visibleIf),
    ...limitKeys,
    ...(field.type === 'calculated' ? keysInFormula(field.formula) : []),
  ];
}

/** A field's key, and those of all that it contains. */
export function keysWithin(field: Field): string[] {
  return [field.key, ...(field.type === 'section' ? field.fields.flatMap(keysWithin) : [])];
}
