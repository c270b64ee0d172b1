import { rowLimits } from '../answers/decide';
import { patternFault } from '../answers/patterns';
import { isDay } from '../calendar/days';
import { findField, type Placed } from '../forms/fields';
import type { DateLimit, Definition, FieldOf } from '../forms/schema';
import { isWritten } from '../languages/text';
import { limits } from '../limits';
import { checkCondition } from './check-condition';
import { formulaFault } from './check-formula';
import { duplicatesIn, type Finding } from './problems';

function checkRange<Bound>(min: Bound | undefined, max: Bound | undefined): Finding {
  return min != null && max != null && min > max && 'min_above_max';
}

function fixedDay(limit: DateLimit | undefined): string | undefined {
  return typeof limit === 'string' && isDay(limit) ? limit : undefined;
}

/** Whether `source` is an earlier date with one answer for `target` to be measured against. */
export function canLimitDate(source: Placed | undefined, target: Placed): boolean {
  return (
    source?.field.type === 'date' &&
    source.position < target.position &&
    (!source.repeat || source.repeat === target.repeat)
  );
}

function checkOptions({ options }: FieldOf<'choice'>, language: string): Finding[] {
  return [
    options.length === 0 && 'no_options',
    options.some(({ label }) => !isWritten(label, language)) && 'missing_option_label',
    duplicatesIn(options.map(({ value }) => value)).size > 0 && 'duplicate_option',
  ];
}

function checkByType(placed: Placed, definition: Definition): Finding[] {
  const { field } = placed;
  const checkDateLimit = (limit: DateLimit | undefined): Finding =>
    typeof limit === 'object' &&
    !canLimitDate(findField(definition, limit.fieldKey), placed) &&
    'limit_field';

  switch (field.type) {
    case 'text':
      return [
        checkRange(field.min, Math.min(field.max ?? Infinity, limits.textLength)),
        field.pattern ? patternFault(field.pattern) : undefined,
      ];
    case 'number':
      return [checkRange(field.min, field.max)];
    case 'date':
      return [
        checkRange(fixedDay(field.min), fixedDay(field.max)),
        checkDateLimit(field.min),
        checkDateLimit(field.max),
      ];
    case 'choice':
      return checkOptions(field, definition.defaultLanguage);
    case 'section': {
      const { min, max } = rowLimits(field);
      return [field.fields.length === 0 && 'empty_container', checkRange(min, max)];
    }
    case 'calculated':
      return [formulaFault(field.formula, placed, definition)];
    case 'file':
    case 'signature':
    case 'email':
    case 'checkbox':
    case 'note':
      return [];
  }
}

export function checkField(placed: Placed, definition: Definition): Finding[] {
  const { field, position } = placed;
  const needsLabel = field.type !== 'section' || field.repeat !== undefined;
  return [
    needsLabel && !isWritten(field.label, definition.defaultLanguage) && 'missing_label',
    ...checkByType(placed, definition),
    ...checkCondition(field.visibleIf, definition, position),
  ];
}
