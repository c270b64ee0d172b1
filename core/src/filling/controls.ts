/** Choices about controls that both fill views make alike. */
import type { FieldOf, Option } from '../forms/schema';
import { searchFor } from '../languages/fold';
import type { QuestionItem, Voice } from './items';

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

const SEARCHED_FROM = 150;
const MOST_FOUND = 20;

/** A list too long to scroll through is searched instead. */
export function isSearched({ options, multiple }: FieldOf<'choice'>): boolean {
  return options.length > (multiple ? SEARCHED_FROM / 3 : SEARCHED_FROM);
}

/** The first options that match a search, after any chosen ones that would otherwise be out of sight. */
export function findOptions(
  { field, entry }: QuestionItem<FieldOf<'choice'>>,
  search: string,
  { localise, texts }: Voice,
): { options: Option[]; remark: string } {
  if (!isSearched(field)) return { options: field.options, remark: '' };
  const matches = searchFor(search);
  const found = field.options.filter(({ label }) => matches(localise(label)));
  const first = found.slice(0, MOST_FOUND);
  const chosen = field.options.filter(
    (option) => [entry].flat().includes(option.value) && !first.includes(option),
  );
  const more = found.length > first.length ? texts.moreOptions : '';
  return { options: [...chosen, ...first], remark: found.length === 0 ? texts.noOptions : more };
}
