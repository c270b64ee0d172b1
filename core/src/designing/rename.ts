/** Until it is published, a key or option value that was made from its label follows that label. */
import type { PublishedKey } from '../api/routes/forms';
import { allFields, findField } from '../forms/fields';
import type { Design } from '../forms/form-file';
import type { Field, FieldOf, Option } from '../forms/schema';
import type { Text } from '../languages/text';
import { freeKey, isMadeFrom, stemOf } from './keys';
import { followKey, followOption } from './references';
import { replaceField } from './tree';
import { allClauses, referencedKeys } from './uses';

export type Published = readonly PublishedKey[];

/** The keys that `field` cannot take: those of other fields, those still read, and all ever published. */
export function takenKeys(design: Design, published: Published, field?: Field): Set<string> {
  const stillRead = referencedKeys(design).filter((key) => key !== field?.key);
  const others = allFields(design.definition).flatMap((placed) =>
    placed.field === field ? [] : placed.field,
  );
  return new Set([...others, ...published].map(({ key }) => key).concat(stillRead));
}

export function publishedOptions(published: Published, { key }: Field): string[] {
  return published.find((candidate) => candidate.key === key)?.options ?? [];
}

export function takenValues(design: Design, { key, options }: FieldOf<'choice'>): string[] {
  const compared = allClauses(design).filter(({ fieldKey }) => fieldKey === key);
  return [...options, ...compared].map(({ value }) => value ?? '');
}

export function isPublished(published: Published, { key }: Field): boolean {
  return published.some((candidate) => candidate.key === key);
}

/** Replaces a field; if its key changes, the references follow. */
export function changeField(design: Design, old: Field, changed: Field): Design {
  const replaced = { ...design, definition: replaceField(design.definition, old, changed) };
  const isKeyGone = changed.key !== old.key && !findField(replaced.definition, old.key);
  return isKeyGone ? followKey(replaced, old.key, changed.key) : replaced;
}

/** Replaces an option; if its value changes, the conditions follow. */
export function changeOption(
  design: Design,
  field: FieldOf<'choice'>,
  old: Option,
  changed: Option,
): Design {
  const options = field.options.map((option) => (option === old ? changed : option));
  const replaced = changeField(design, field, {
    ...field,
    options,
    default: field.default === old.value ? changed.value : field.default,
  });
  if (changed.value === old.value) return replaced;
  return followOption(replaced, field.key, old.value, changed.value);
}

export function relabelField(
  design: Design,
  field: Field,
  label: Text,
  published: Published,
): Design {
  const { definition } = design;
  const stem = (text?: Text): string =>
    stemOf(text?.[definition.defaultLanguage] ?? '', field.type);
  const follows =
    stem(label) !== stem(field.label) &&
    isMadeFrom(stem(field.label), field.key) &&
    !isPublished(published, field);
  const key = follows ? freeKey(stem(label), takenKeys(design, published, field)) : field.key;
  return changeField(design, field, { ...field, key, label });
}

export function relabelOption(
  design: Design,
  { field, option }: { field: FieldOf<'choice'>; option: Option },
  label: Text,
  published: Published,
): Design {
  const stem = (text: Text): string =>
    stemOf(text[design.definition.defaultLanguage] ?? '', 'option');
  const fixed = publishedOptions(published, field);
  const others = takenValues(design, field).filter((value) => value !== option.value);
  const follows =
    stem(label) !== stem(option.label) &&
    isMadeFrom(stem(option.label), option.value) &&
    !fixed.includes(option.value);
  const value = follows ? freeKey(stem(label), new Set([...fixed, ...others])) : option.value;
  return changeOption(design, field, option, { ...option, value, label });
}
