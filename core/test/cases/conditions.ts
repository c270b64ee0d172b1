import type { Given } from '../../src/answers/answers';
import type { Condition } from '../../src/conditions/schema';
import { check, choice, field, form, paged, repeat, when } from '../support';
import type { Case } from './case';

const sources = [
  field('text', 'text'),
  field('number', 'number'),
  field('date', 'date'),
  field('box', 'checkbox'),
  choice('one', ['01', '1', '10']),
  choice('several', ['item1', 'item10'], { multiple: true }),
  repeat('items', [field('price', 'number')]),
];

const rows: [Condition, Given, boolean][] = [
  [when('number', 'gt', '1000'), { number: 1500 }, true],
  [when('number', 'gt', '1000'), { number: 1000 }, false],
  [when('number', 'gt', '1000'), { number: 999 }, false],
  [when('number', 'lt', '1'), {}, false],
  [when('number', 'eq', '1.50'), { number: 1.5 }, true],
  [when('number', 'eq', '0'), {}, false],
  [when('number', 'notEmpty'), { number: 0 }, true],
  [when('date', 'lt', '2027-01-01'), { date: '2026-12-31' }, true],
  [when('date', 'lt', '2027-01-01'), {}, false],
  [when('text', 'eq', 'Berlin'), { text: ' berlin ' }, true],
  [when('text', 'contains', 'LIN'), { text: 'Berlin' }, true],
  [when('text', 'empty'), { text: '   ' }, true],
  [when('text', 'neq', 'x'), {}, true],
  [when('one', 'eq', '1'), { one: '01' }, false],
  [when('one', 'contains', '1'), { one: '10' }, false],
  [when('several', 'contains', 'item1'), { several: ['item10'] }, false],
  [when('several', 'contains', 'item1'), { several: ['item10', 'item1'] }, true],
  [when('several', 'empty'), { several: [] }, true],
  [when('box', 'eq', 'true'), { box: true }, true],
  [when('box', 'eq', 'false'), {}, true],
  [when('box', 'empty'), { box: false }, true],
  [when('price', 'gt', '10'), { items: [{ price: 1 }, { price: 11 }] }, true],
  [when('price', 'gt', '10'), { items: [{ price: 1 }] }, false],
  [when('price', 'empty'), {}, true],
  [when('items', 'notEmpty'), { items: [{}] }, false],
  [
    { all: [when('box', 'notEmpty'), { any: [when('one', 'eq', '1'), when('one', 'eq', '10')] }] },
    { box: true, one: '10' },
    true,
  ],
  [{ all: [when('box', 'notEmpty'), { any: [when('one', 'eq', '1')] }] }, { one: '1' }, false],
];

const hidden = when('box', 'notEmpty');

export const conditionCases: Case[] = [
  ...rows.map(([visibleIf, given, expected]) => ({
    name: `${JSON.stringify(visibleIf)} is ${expected} for ${JSON.stringify(given)}`,
    run: () =>
      'target' in
      check(form(...sources, field('target', 'text', { visibleIf })), { ...given, target: 'x' })
        .values,
    expected,
  })),
  {
    name: "inside a repeat, a key means this row's answer",
    run: () =>
      check(
        form(
          repeat('items', [
            field('price', 'number'),
            field('why', 'text', { visibleIf: when('price', 'gt', '10') }),
          ]),
        ),
        {
          items: [
            { price: 11, why: 'dear' },
            { price: 1, why: 'cheap' },
          ],
        },
      ).values,
    expected: { items: [{ price: 11, why: 'dear' }, { price: 1 }] },
  },
  {
    name: 'a hidden page or section hides its contents',
    run: () =>
      check(
        paged(
          {
            key: 'first',
            fields: [
              field('box', 'checkbox'),
              field('part', 'section', { visibleIf: hidden, fields: [field('a', 'number')] }),
            ],
          },
          { key: 'second', visibleIf: hidden, fields: [field('b', 'text', { required: true })] },
        ),
        { a: 'not a number' },
      ),
    expected: { values: {}, problems: [] },
  },
];
