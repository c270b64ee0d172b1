/** Choices about controls that both fill views make alike. */
import type { FieldOf } from '../forms/schema';
import type { QuestionItem } from './items';

const LONGEST_LIST = 10;

/** A phone's number pads have no minus sign, and the plain one no decimal mark either. */
export function keypadFor({
  min = 0,
  max = 1,
  decimals,
}: FieldOf<'number'>): 'numeric' | 'decimal' | 'text' {
  if (min < 0 || max <= 0) return 'text';
  return decimals === 0 ? 'numeric' : 'decimal';
}

/** A radio button cannot be unticked, so an optional choice needs another way back to no answer. */
export function canClear({ field, entry }: QuestionItem<FieldOf<'choice'>>): boolean {
  return !field.multiple && !field.required && Boolean(entry);
}

export function isDropdown({ multiple, display, options }: FieldOf<'choice'>): boolean {
  return !multiple && (display ? display === 'dropdown' : options.length > LONGEST_LIST);
}
