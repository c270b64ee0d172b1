import type { Placed } from '../forms/fields';
import type { Design } from '../forms/form-file';
import { omitOfficeFields } from '../forms/office';
import type { Definition, Field } from '../forms/schema';
import { freeKey } from './keys';
import { followKey, keysWithin } from './references';
import { takenKeys, type Published } from './rename';
import { insertField, mapFields, placeOf } from './tree';

/** Puts a copy after a field. Within a copied section, conditions and formulas read the copies. */
export function duplicateField(
  design: Design,
  placed: Placed,
  published: Published,
): { definition: Definition; copy: Field } {
  const taken = takenKeys(design, published);
  let apart: Definition = {
    ...omitOfficeFields(design.definition),
    pages: [{ key: 'apart', fields: [placed.field] }],
  };
  for (const from of keysWithin(placed.field)) {
    const to = freeKey(from.replace(/_\d+$/, '').slice(0, 58), taken);
    taken.add(to);
    const renamed = mapFields(apart, (field) =>
      field.key === from ? { ...field, key: to } : field,
    );
    apart = followKey({ ...design, definition: renamed }, from, to).definition;
  }
  const copy = { ...(apart.pages[0]?.fields[0] ?? placed.field) };
  if (copy.label && copy.type !== 'note') {
    copy.label = Object.fromEntries(
      Object.entries(copy.label).map(([tag, wording]) => [tag, wording && `${wording} (2)`]),
    );
  }
  return { definition: insertField(design.definition, copy, placeOf(placed, 1)), copy };
}
