import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addField } from '../src/designing/add';
import { duplicateField } from '../src/designing/duplicate';
import { merge } from '../src/designing/merge';
import { dropField } from '../src/designing/move';
import { fieldKinds, newField } from '../src/designing/new-parts';
import { unknownReferences, withMappedIds, withNames } from '../src/designing/outside-references';
import { relabelField } from '../src/designing/rename';
import { record, redo, startTimeline, undo } from '../src/designing/timeline';
import { removeField } from '../src/designing/tree';
import { allFields, findField } from '../src/forms/fields';
import { formFile, type Design } from '../src/forms/form-file';
import { parseFormula } from '../src/formulas/formula';
import { formulaNames, withKeys, withLabels } from '../src/formulas/labels';
import { changesBetween } from '../src/publishing/changes';
import { checkDesign } from '../src/publishing/check-design';
import { eventRegistration } from '../src/templates/event-registration';
import { insuranceClaim } from '../src/templates/insurance-claim';
import { parkingPermit } from '../src/templates/parking-permit';
import { field, NO_CHOICES } from './support';

const claim: Design = { definition: insuranceClaim.definition, workflow: insuranceClaim.workflow };
const at = (design: Design, key: string) => findField(design.definition, key);
const keysOf = (design: Design) => allFields(design.definition).map((placed) => placed.field.key);

const anEdit = fc
  .record({
    kind: fc.nat(4),
    one: fc.nat(),
    other: fc.nat(),
    label: fc.string({ unit: 'grapheme' }),
  })
  .map(({ kind, one, other, label }) => (design: Design): Design => {
    const { definition } = design;
    const fields = allFields(definition);
    const [placed, target] = [fields[one % fields.length], fields[other % fields.length]];
    if (kind === 0 || !placed)
      return {
        ...design,
        definition: addField(definition, newField(fieldKinds[one % fieldKinds.length], design, [])),
      };
    if (kind === 1) return { ...design, definition: removeField(definition, placed.field) };
    if (kind === 2)
      return { ...design, definition: dropField(definition, placed.field, target.field) };
    if (kind === 3) return { ...design, definition: duplicateField(design, placed, []).definition };
    return relabelField(design, placed.field, { en: label }, []);
  });
const edits = fc.array(anEdit, { maxLength: 15 });

test('any sequence of edits keeps keys unique, undoes to the start, and redoes to the end', () => {
  const untouched = structuredClone(claim);
  fc.assert(
    fc.property(edits, (steps) => {
      const edited = steps.reduce(
        (timeline, edit) => record(timeline, edit(timeline.present)),
        startTimeline(claim),
      );
      const undone = steps.reduce(undo, edited);
      expect(new Set(keysOf(edited.present)).size).toBe(keysOf(edited.present).length);
      expect(undone.present).toEqual(untouched);
      expect(steps.reduce(redo, undone).present).toBe(edited.present);
    }),
  );
});

test('any form that was exported imports as the same form', () => {
  fc.assert(
    fc.property(edits, (steps) => {
      const file = { ...insuranceClaim, ...steps.reduce((design, edit) => edit(design), claim) };
      expect(formFile.parse(JSON.parse(JSON.stringify(file)))).toEqual(file);
    }),
  );
});

test('a role is mapped by its name on the way into another organisation', () => {
  const file = structuredClone(insuranceClaim);
  file.workflow.triggers[0].allowedRoleIds = ['theirs'];
  const exported = withNames(file, { ...NO_CHOICES, roles: [{ id: 'theirs', name: 'Team lead' }] });
  const [{ match }] = unknownReferences(exported, {
    ...NO_CHOICES,
    roles: [{ id: 'ours', name: 'team lead' }],
  });
  expect(withMappedIds(exported, { theirs: match }).workflow.triggers[0].allowedRoleIds).toEqual([
    'ours',
  ]);
});

test("two people's changes to different things are both kept", () => {
  const mine = relabelField(
    claim,
    at(claim, 'amount').field,
    { en: 'Amount claimed', de: 'Betrag' },
    [],
  );
  mine.definition = addField(mine.definition, field('mine', 'text'), {
    at: 'field',
    key: 'firstName',
  });
  const theirs = relabelField(
    claim,
    at(claim, 'amount').field,
    { en: 'Sum', de: 'Schadenhöhe' },
    [],
  );
  theirs.definition = addField(
    removeField(theirs.definition, at(claim, 'email').field),
    field('theirs', 'text'),
    { at: 'field', key: 'lastName' },
  );

  const merged = merge(claim, mine, theirs);
  expect(at(merged, 'amount').field.label).toEqual({ en: 'Sum', de: 'Betrag' });
  expect(keysOf(merged).slice(0, 5)).toEqual([
    'firstName',
    'mine',
    'lastName',
    'theirs',
    'policyNumber',
  ]);
});

test('a change to what the other deleted is not decided for them', () => {
  const { field: amount } = at(claim, 'amount');
  const deleted = { ...claim, definition: removeField(claim.definition, amount) };
  expect(merge(claim, relabelField(claim, amount, { en: 'Sum' }, []), deleted)).toBeUndefined();
});

test('the changes between two designs name only what changed', () => {
  const renamed = relabelField(claim, at(claim, 'amount').field, { en: 'Sum' }, []);
  const moved = dropField(
    renamed.definition,
    at(claim, 'firstName').field,
    at(claim, 'policyNumber').field,
  );
  const changes = changesBetween(claim, {
    ...claim,
    definition: removeField(moved, at(claim, 'description').field),
  });
  expect(changes.map(({ key, kind }) => `${key} ${kind}`)).toEqual([
    'firstName moved',
    'amount renamed',
    'description removed',
  ]);
});

test('a formula is written with labels and a decimal comma, and stored with keys', () => {
  const names = formulaNames(
    [field('a', 'number', { label: { en: 'Price, net' } })],
    (text) => text.en,
  );
  expect(withKeys('round([price, NET] * 1,19; 2)', names)).toBe('round(a * 1.19, 2)');
  expect(withLabels('min(1,2) + a', names)).toBe('min(1;2) + [Price, net]');
});

test.each([eventRegistration, insuranceClaim, parkingPermit])(
  'the template $name can be published in both languages',
  (file) => {
    for (const defaultLanguage of ['en', 'de']) {
      const design = { ...file, definition: { ...file.definition, defaultLanguage } };
      expect(
        checkDesign(formFile.parse(design), { publishedKeys: [], choices: NO_CHOICES }),
      ).toEqual([]);
    }
  },
);

test('a comma between digits is a decimal mark outside a function, and is refused inside one', () => {
  const names = new Map([['a', '[A]']]);
  expect(withKeys('SUM([a]) * (1,19)', names)).toBe('sum(a) * (1.19)');
  expect(parseFormula(withKeys('max([A] - 150,0)', names))).toBeUndefined();
});

test('two people who relabel one unpublished field clash, though its key has followed each label', () => {
  const keyed = (key: string) => [{ key }, { key: 'other' }];
  expect(merge(keyed('old'), keyed('mine'), keyed('theirs'))).toBeUndefined();
});
