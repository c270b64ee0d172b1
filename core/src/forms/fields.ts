/** Finding fields in a definition's tree. */
import { remembered } from '../remembered';
import type { Definition, Field, Page, Question, Section } from './schema';

/** A field with its place in the form. */
export interface Placed<Kind extends Field = Field> {
  field: Kind;
  page: Page;
  parent: Page | Section;
  /** The repeating section around it, at any distance. */
  repeat: Section | undefined;
  /** 1 directly on a page. */
  level: number;
  /** Its rank in reading order. */
  position: number;
}

interface FieldIndex {
  inOrder: Placed[];
  byKey: Map<string, Placed>;
}

/**
 * Key of the virtual page that holds `officeFields`. It does not match `KEY_PATTERN`, so it cannot
 * collide.
 */
export const OFFICE_PAGE_KEY = '-office';

const NO_FIELDS: Field[] = [];
const getOfficePage = remembered((fields: Field[]): Page => ({ key: OFFICE_PAGE_KEY, fields }));

/** Returns `pages` followed by the virtual office page. */
export const listAllPages = remembered(
  ({ pages, officeFields = NO_FIELDS }: Definition): Page[] => [
    ...pages,
    getOfficePage(officeFields),
  ],
);

export function isOnOfficePage({ page }: Pick<Placed, 'page'>): boolean {
  return page.key === OFFICE_PAGE_KEY;
}

const indexOf = remembered((definition: Definition): FieldIndex => {
  const inOrder: Placed[] = [];
  const visit = (page: Page, parent: Page | Section, level: number, repeat?: Section): void => {
    for (const field of parent.fields) {
      inOrder.push({ field, page, parent, repeat, level, position: inOrder.length });
      if (field.type === 'section') visit(page, field, level + 1, field.repeat ? field : repeat);
    }
  };
  for (const page of listAllPages(definition)) visit(page, page, 1);
  return { inOrder, byKey: new Map(inOrder.map((placed) => [placed.field.key, placed])) };
});

export function countFields(fields: Field[]): number {
  return fields.reduce(
    (count, field) => count + (field.type === 'section' ? countFields(field.fields) : 1),
    0,
  );
}

/** Every field in reading order, a section before its contents. */
export function allFields(definition: Definition): readonly Placed[] {
  return indexOf(definition).inOrder;
}

export function findField(definition: Definition, key: string): Placed | undefined {
  return indexOf(definition).byKey.get(key);
}

export function isQuestion(field: Field): field is Question {
  return field.type !== 'note' && field.type !== 'section';
}

/** True for the field types whose answer is a number. */
export function isNumeric<Typed extends { type: string }>(
  field: Typed,
): field is Typed & { type: 'number' | 'calculated' } {
  return field.type === 'number' || field.type === 'calculated';
}

export function isRepeat(field: Field): boolean {
  return field.type === 'section' && field.repeat !== undefined;
}

export function allQuestions(definition: Definition): Placed<Question>[] {
  return allFields(definition).filter((placed): placed is Placed<Question> =>
    isQuestion(placed.field),
  );
}

/** How many fields come before a page. */
export function positionOfPage(definition: Definition, page: Page): number {
  const earlier = new Set(definition.pages.slice(0, definition.pages.indexOf(page)));
  return allFields(definition).filter((placed) => earlier.has(placed.page)).length;
}
