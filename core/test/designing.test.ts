import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addField } from '../src/designing/add';
import { stemOf } from '../src/designing/keys';
import { stepField } from '../src/designing/move';
import { newField } from '../src/designing/new-parts';
import { relabelField, relabelOption } from '../src/designing/rename';
import { isWellNested } from '../src/designing/tree';
import { usesOf } from '../src/designing/uses';
import { allFields, findField, type Placed } from '../src/forms/fields';
import { KEY_PATTERN } from '../src/forms/identifiers';
import type { Definition } from '../src/forms/schema';
import { withKeysOf } from '../src/publishing/published-keys';
import { defaultWorkflow, statusButton } from '../src/workflow/default-workflow';
import { choice, field, form, paged, repeat, when } from './support';

const keysOf = (definition: Definition) => allFields(definition).map((placed) => placed.field.key);
const placed = (definition: Definition, key: string) => findField(definition, key) as Placed;

const kind = choice('kind', ['theft', 'fire']);
const design = {
  definition: form(
    kind,
    field('report', 'text', { visibleIf: { any: [when('kind', 'eq', 'theft')] } }),
  ),
  workflow: {
    ...defaultWorkflow('en'),
    triggers: [{ ...statusButton('go', {}, 'done'), condition: when('kind', 'neq', 'theft') }],
  },
};

test('any label makes a valid key', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 200 }), (label) =>
      KEY_PATTERN.test(stemOf(label, 'text')),
    ),
  );
  expect(
    ['Größe der Fläche?', 'E-mail', '2nd driver', '姓名'].map((label) => stemOf(label, 'text')),
  ).toEqual(['grosseDerFlache', 'email', 'text2ndDriver', 'text']);
});

test('conditions follow a field that is renamed', () => {
  const { definition, workflow } = relabelField(design, kind, { en: 'Type of claim' }, []);
  expect(placed(definition, 'report').field.visibleIf).toEqual({
    any: [when('typeOfClaim', 'eq', 'theft')],
  });
  expect(workflow.triggers[0]?.condition).toEqual(when('typeOfClaim', 'neq', 'theft'));
});

test('conditions follow an option that is renamed', () => {
  const { definition } = relabelOption(
    design,
    { field: kind, option: kind.options[0] },
    { en: 'Burglary' },
    [],
  );
  expect(placed(definition, 'report').field.visibleIf).toEqual({
    any: [when('kind', 'eq', 'burglary')],
  });
});

test('a published key stays when its label changes, and is not given out again', () => {
  const published = withKeysOf(design.definition, []);
  expect(keysOf(relabelField(design, kind, { en: 'Type' }, published).definition)).toEqual([
    'kind',
    'report',
  ]);

  const blank = newField('number', design, published);
  const later = relabelField(
    { ...design, definition: form(blank) },
    blank,
    { en: 'Report' },
    published,
  );
  expect(keysOf(later.definition)).toEqual(['report_2']);
});

test("a new field does not inherit a deleted one's conditions", () => {
  const blank = field('text', 'text', { label: {} });
  const orphaned = {
    ...design,
    definition: form(blank, placed(design.definition, 'report').field),
  };
  expect(keysOf(relabelField(orphaned, blank, { en: 'Kind' }, []).definition)).toEqual([
    'kind_2',
    'report',
  ]);
});

test('deleting a field names what reads it', () => {
  expect(usesOf(design, [kind])).toEqual([
    { at: 'field', key: 'report' },
    { at: 'trigger', key: 'go' },
  ]);
});

const tree = paged(
  { key: 'one', fields: [field('a', 'text'), repeat('rows', [field('b', 'text')])] },
  { key: 'two', fields: [repeat('more', []), field('c', 'text')] },
);

test('a field steps into a section, through it, out of it and on to the next page', () => {
  let definition = tree;
  const parents = Array.from({ length: 4 }, () => {
    definition = stepField(definition, placed(definition, 'a'), 1);
    return placed(definition, 'a').parent.key;
  });
  expect(parents).toEqual(['rows', 'rows', 'one', 'two']);
});

test('no sequence of moves loses a field or puts a repeat in a repeat', () => {
  const move = fc.tuple(fc.constantFrom(...keysOf(tree)), fc.constantFrom(-1, 1));
  fc.assert(
    fc.property(fc.array(move, { maxLength: 30 }), (moves) => {
      const moved = moves.reduce(
        (definition, [key, step]) => stepField(definition, placed(definition, key), step),
        tree,
      );
      expect(keysOf(moved).sort()).toEqual(keysOf(tree).sort());
      expect(isWellNested(moved)).toBe(true);
    }),
  );
});

test('a new field goes into the selected section, unless it cannot be there', () => {
  const selection = { at: 'field', key: 'rows' } as const;
  expect(placed(addField(tree, field('new', 'text'), selection), 'new').parent.key).toBe('rows');
  expect(placed(addField(tree, repeat('new', []), selection), 'new').parent.key).toBe('one');
});
