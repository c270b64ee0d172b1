import { expect, test } from 'vitest';
import type { Definition, Field } from '../src/forms/schema';
import { checkDesign } from '../src/publishing/check-design';
import { withKeysOf } from '../src/publishing/published-keys';
import { defaultWorkflow, statusButton } from '../src/workflow/default-workflow';
import { choice, field, form, NO_CHOICES, paged, repeat, when } from './support';

function problemsOf(
  definition: Definition,
  { workflow = defaultWorkflow('en'), earlier = form() } = {},
) {
  const surroundings = {
    publishedKeys: withKeysOf(earlier, []),
    choices: NO_CHOICES,
  };
  return checkDesign({ definition, workflow }, surroundings).map(
    ({ key, code }) => `${key}: ${code}`,
  );
}

const text = field('a', 'text');
const nested = (levels: number): Field =>
  levels === 1 ? text : field(`s${levels}`, 'section', { fields: [nested(levels - 1)] });

test.each<[string, Field[]]>([
  [': no_questions', [field('note', 'note')]],
  ['a: missing_label', [{ ...text, label: { en: '   ', de: 'Name' } }]],
  ['a: min_above_max', [field('a', 'number', { min: 2, max: 1 })]],
  ['a: no_options', [choice('a', [])]],
  ['a: duplicate_option', [choice('a', ['x', 'x'])]],
  ['a: missing_option_label', [field('a', 'choice', { options: [{ value: 'x', label: {} }] })]],
  ['a: pattern_invalid', [{ ...text, pattern: '[0-9' }]],
  ['a: pattern_unsupported', [{ ...text, pattern: '(?=a)b' }]],
  ['a: pattern_too_complex', [{ ...text, pattern: '[a-z]{900}' }]],
  ['a: condition_unknown_field', [{ ...text, visibleIf: when('gone', 'empty') }]],
  ['a: condition_later_field', [{ ...text, visibleIf: when('a', 'empty') }]],
  ['a: condition_value', [choice('b', ['x']), { ...text, visibleIf: when('b', 'eq', 'y') }]],
  ['a: condition_value', [field('b', 'number'), { ...text, visibleIf: when('b', 'gt', '1,000') }]],
  ['a: condition_operator', [choice('b', ['x']), { ...text, visibleIf: when('b', 'gt', 'x') }]],
  ['b: limit_field', [text, field('b', 'date', { min: { fieldKey: 'a' } })]],
  ['inner: repeat_in_repeat', [repeat('outer', [repeat('inner', [text])])]],
  ['a: too_deep', [nested(7)]],
  [
    'b: too_many_clauses',
    [text, field('b', 'text', { visibleIf: { any: Array(201).fill(when('a', 'empty')) } })],
  ],
  [': too_many_fields', Array.from({ length: 2001 }, (_, index) => field(`f${index}`, 'text'))],
])('publishing finds %s', (problem, fields) => {
  expect(problemsOf(form(...fields))).toEqual([problem]);
});

test('a form six levels deep can be published', () => {
  expect(problemsOf(form(nested(6)))).toEqual([]);
});

test('a key is unique across pages and sections', () => {
  const definition = paged(
    { key: 'one', fields: [text] },
    { key: 'two', fields: [repeat('rows', [text])] },
  );
  expect(problemsOf(definition)).toContain('a: duplicate_key');
});

test('a page cannot depend on its own fields', () => {
  expect(problemsOf(paged({ key: 'one', visibleIf: when('a', 'empty'), fields: [text] }))).toEqual([
    'one: condition_later_field',
  ]);
});

test('a published key keeps its type, and its place in or outside a repeat', () => {
  const earlier = form(text);
  expect(problemsOf(form(field('a', 'number')), { earlier })).toEqual(['a: type_changed']);
  expect(problemsOf(form(repeat('rows', [text])), { earlier })).toEqual(['a: type_changed']);
  expect(problemsOf(form({ ...text, multiline: true }), { earlier })).toEqual([]);
});

test('a workflow needs one initial status, and may name only what exists', () => {
  const states = defaultWorkflow('en').states.map((state) => ({ ...state, isInitial: true }));
  const button = {
    ...statusButton('go', {}, 'nowhere'),
    allowedRoleIds: ['x'],
    condition: when('gone', 'empty'),
  };
  expect(problemsOf(form(text), { workflow: { states, triggers: [button] } })).toEqual([
    ': initial_state',
    'go: missing_label',
    'go: missing_roles',
    'go: condition_unknown_field',
    'go:0: unknown_state',
  ]);
});
