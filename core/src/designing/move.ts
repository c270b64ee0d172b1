import { allFields, findField, listAllPages, type Placed } from '../forms/fields';
import type { Definition, Field, Page } from '../forms/schema';
import { insertField, isWellNested, placeOf, removeField, type Place } from './tree';

export type Step = -1 | 1;

/** Moves a field to a gap counted without it, unless it cannot be nested there. */
export function moveField(definition: Definition, field: Field, to: Place): Definition | undefined {
  const without = removeField(definition, field);
  const moved = insertField(without, field, to);
  return moved !== without && isWellNested(moved) ? moved : undefined;
}

/** The gaps that one step may lead to, best first. */
function nextPlaces(definition: Definition, placed: Placed, step: Step): Place[] {
  const { page, parent } = placed;
  const past = placeOf(placed, step);
  const nearEnd = ({ fields }: { fields: Field[] }): number => (step > 0 ? 0 : fields.length);

  const neighbour = parent.fields[past.index];
  if (neighbour?.type === 'section') {
    return [{ page: page.key, section: neighbour.key, index: nearEnd(neighbour) }, past];
  }
  if (neighbour) return [past];

  const section = allFields(definition).find(({ field }) => field === parent);
  if (section) return [placeOf(section, step > 0 ? 1 : 0)];

  const pages = listAllPages(definition);
  const nextPage = pages[pages.indexOf(page) + step];
  return nextPage ? [{ page: nextPage.key, index: nearEnd(nextPage) }] : [];
}

/** One step up or down in reading order: past a field, into or out of a section, or to the next page. */
export function stepField(definition: Definition, placed: Placed, step: Step): Definition {
  for (const place of nextPlaces(definition, placed, step)) {
    const moved = moveField(definition, placed.field, place);
    if (moved) return moved;
  }
  return definition;
}

export function canStepField(definition: Definition, placed: Placed, step: Step): boolean {
  return nextPlaces(definition, placed, step).length > 0;
}

/** A list with one item a step further up or down. */
export function stepItem<Item>(items: Item[], index: number, step: Step): Item[] {
  const reordered = [...items];
  reordered.splice(Math.max(0, index + step), 0, ...reordered.splice(index, 1));
  return reordered;
}

/** Drops a field under a page's heading, a section's heading or another field. */
export function dropField(definition: Definition, field: Field, under: Page | Field): Definition {
  const rest = removeField(definition, field);
  const placed = 'type' in under ? findField(rest, under.key) : undefined;
  if ('type' in under && !placed) return definition;
  const inside = { page: placed?.page.key ?? under.key, section: placed?.field.key, index: 0 };
  return (
    moveField(
      definition,
      field,
      placed && placed.field.type !== 'section' ? placeOf(placed, 1) : inside,
    ) ?? definition
  );
}
