/** Once published, a key keeps its type and is never reused, so one question stays one column. */
import type { PublishedKey } from '../api/routes/forms';
import { allFields, isOnOfficePage, isRepeat, type Placed } from '../forms/fields';
import type { Definition } from '../forms/schema';

/** Identifies a field's storage format and whether it is an office field. */
export function shapeOf({ field, repeat, page }: Placed): string {
  const isList = isRepeat(field) || (field.type === 'choice' && field.multiple);
  return `${isOnOfficePage({ page }) ? 'office ' : ''}${field.type}${isList ? '[]' : ''}${repeat ? ` in ${repeat.key}` : ''}`;
}

export function withKeysOf(definition: Definition, earlier: PublishedKey[]): PublishedKey[] {
  const keys = new Map(earlier.map((published) => [published.key, published]));
  for (const placed of allFields(definition)) {
    const { field } = placed;
    const offered = field.type === 'choice' ? field.options.map(({ value }) => value) : [];
    const options = [...new Set([...(keys.get(field.key)?.options ?? []), ...offered])];
    keys.set(field.key, { key: field.key, shape: shapeOf(placed), options });
  }
  return [...keys.values()];
}
