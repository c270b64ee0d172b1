/** Choices about controls that both fill views make alike. */
import type { FieldOf } from '../forms/schema';

const LONGEST_LIST = 10;

/** A phone's number pads have no minus sign, and the plain one no decimal mark either. */
export function keypadFor({ min, decimals }: FieldOf<'number'>): 'numeric' | 'decimal' | 'text' {
  if (min !== undefined && min < 0) return 'text';
  return decimals === 0 ? 'numeric' : 'decimal';
}

export function isDropdown({ multiple, display, options }: FieldOf<'choice'>): boolean {
  return !multiple && (display ? display === 'dropdown' : options.length > LONGEST_LIST);
}
