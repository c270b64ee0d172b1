import { findField, listAllPages } from '../forms/fields';
import type { Definition, Field, Page } from '../forms/schema';
import type { Subject } from '../publishing/problems';
import { insertField, isWellNested, placeOf, type Place } from './tree';

/** The page that a subject is, or is on. */
export function pageOf(definition: Definition, subject: Subject | undefined): Page | undefined {
  if (subject?.at === 'field') return findField(definition, subject.key)?.page;
  return listAllPages(definition).find(({ key }) => subject?.at === 'page' && key === subject.key);
}

/** Where a new field may go, best first: into the selected section, after the selection, or last. */
function placesNear(definition: Definition, selection: Subject | undefined): Place[] {
  const placed = selection?.at === 'field' ? findField(definition, selection.key) : undefined;
  const page = pageOf(definition, selection) ?? definition.pages[definition.pages.length - 1];
  const places: Place[] = [];
  if (placed?.field.type === 'section') {
    places.push({
      page: placed.page.key,
      section: placed.field.key,
      index: placed.field.fields.length,
    });
  }
  if (placed) places.push(placeOf(placed, 1));
  if (page) places.push({ page: page.key, index: page.fields.length });
  return places;
}

export function addField(definition: Definition, field: Field, selection?: Subject): Definition {
  const candidates = placesNear(definition, selection).map((place) =>
    insertField(definition, field, place),
  );
  return candidates.find(isWellNested) ?? definition;
}

export function addPage(definition: Definition, page: Page, selection?: Subject): Definition {
  const pages = [...definition.pages];
  const current = pageOf(definition, selection);
  pages.splice(pages.findIndex((candidate) => candidate === current) + 1 || pages.length, 0, page);
  return { ...definition, pages };
}
