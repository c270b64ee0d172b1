/** Changes to a definition's tree. What a change leaves alone keeps its identity, so views skip it. */
import { allFields, isRepeat, listAllPages, type Placed } from '../forms/fields';
import type { Definition, Field, Page, Section } from '../forms/schema';
import { limits } from '../limits';

/** A gap between fields: directly on a page, or in one of its sections. */
export interface Place {
  page: string;
  section?: string;
  index: number;
}

export function mapKeepingIdentity<Item>(items: Item[], change: (item: Item) => Item): Item[] {
  const changed = items.map(change);
  return changed.every((item, index) => item === items[index]) ? items : changed;
}

export function mapPages(definition: Definition, change: (page: Page) => Page): Definition {
  const before = listAllPages(definition);
  const after = mapKeepingIdentity(before, change);
  if (after === before) return definition;
  const office = after[after.length - 1]?.fields;
  return {
    ...definition,
    pages: after.slice(0, -1),
    officeFields: office?.length ? office : undefined,
  };
}

type ListChange = (fields: Field[], page: Page, section: Section | undefined) => Field[];

function mapFieldLists(definition: Definition, change: ListChange): Definition {
  function within<Parent extends Page | Section>(
    parent: Parent,
    page: Page,
    section?: Section,
  ): Parent {
    const fields = mapKeepingIdentity(change(parent.fields, page, section), (field) =>
      field.type === 'section' ? within(field, page, field) : field,
    );
    return fields === parent.fields ? parent : { ...parent, fields };
  }
  return mapPages(definition, (page) => within(page, page));
}

export function mapFields(definition: Definition, change: (field: Field) => Field): Definition {
  return mapFieldLists(definition, (fields) => mapKeepingIdentity(fields, change));
}

export function replaceField(definition: Definition, old: Field, replacement: Field): Definition {
  return mapFields(definition, (field) => (field === old ? replacement : field));
}

export function removeField(definition: Definition, unwanted: Field): Definition {
  return mapFieldLists(definition, (fields) =>
    fields.includes(unwanted) ? fields.filter((field) => field !== unwanted) : fields,
  );
}

export function insertField(definition: Definition, field: Field, place: Place): Definition {
  return mapFieldLists(definition, (fields, page, section) =>
    page.key === place.page && section?.key === place.section
      ? [...fields.slice(0, place.index), field, ...fields.slice(place.index)]
      : fields,
  );
}

/** The gap before a field or, with an offset of 1, the one after it. */
export function placeOf({ field, page, parent }: Placed, offset = 0): Place {
  const section = parent === page ? undefined : parent.key;
  return { page: page.key, section, index: parent.fields.indexOf(field) + offset };
}

export function isWellNested(definition: Definition): boolean {
  return allFields(definition).every(
    ({ field, level, repeat }) => level <= limits.levels && !(repeat && isRepeat(field)),
  );
}
