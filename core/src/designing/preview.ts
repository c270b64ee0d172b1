import type { Shown } from '../answers/decide';
import { itemsOf, type Item, type Voice } from '../filling/items';
import type { Definition, Field, Page } from '../forms/schema';

/** A page as its designer sees it: every field whatever its condition, and one row of each repeat. */
export function previewItems(definition: Definition, page: Page, voice: Voice): Item[] {
  const scope = { definition, values: {} };

  function show(field: Field): Shown {
    if (field.type === 'note') return { kind: 'note', field };
    if (field.type !== 'section') return { kind: 'question', field, given: undefined, scope };
    return { kind: 'section', field, fields: field.fields.map(show) };
  }

  return itemsOf(page.fields.map(show), voice, new Map());
}
