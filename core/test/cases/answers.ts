import type { Given } from '../../src/answers/answers';
import type { FaultCode } from '../../src/answers/faults';
import type { Field } from '../../src/forms/schema';
import type { Notation } from '../../src/notation/notation';
import { check, choice, field, form, repeat, when } from '../support';
import type { Case } from './case';
import { AMERICAN, ENGLISH, GERMAN } from './notations';

type Outcome = { is: unknown } | FaultCode;

/** For one field: what is given, and the value that it becomes or the fault that it has. */
function table(
  title: string,
  question: Field,
  notation: Notation | undefined,
  rows: [unknown, Outcome][],
): Case[] {
  return rows.map(([given, outcome]) => ({
    name: `${title}: ${JSON.stringify(given).slice(0, 40)} gives ${JSON.stringify(outcome).slice(0, 40)}`,
    run() {
      const { values, problems } = check(form(question), { a: given }, notation);
      return problems[0]?.replace('a: ', '') ?? { is: values.a };
    },
    expected: outcome,
  }));
}

function whole(
  name: string,
  fields: Field[],
  given: Given,
  values: Given,
  problems: string[] = [],
): Case {
  return { name, run: () => check(form(...fields), given), expected: { values, problems } };
}

const money = field('a', 'number', { required: true, decimals: 2, unit: '€' });
const yesNo = ['yes', 'no'];
const price = field('price', 'number', { required: true });

const zone = field('zone', 'choice', { options: [{ value: 'c', label: {}, amount: 30.7 }] });
const sources = [field('this', 'number'), field('blank', 'number'), zone, repeat('items', [price])];
const given = { this: 1.005, zone: 'c', items: [{ price: 0.1 }, { price: 0.2 }], result: 999 };

const formulas: [string, number | null][] = [
  ['sum(price)', 0.3],
  ['round(this, 2)', 1.01],
  ['zone × 3 − blank', 92.1],
  ['-(count(items) + 1) ÷ 2', -1.5],
  ['max(0, min(price) - 1) + max(price)', 0.2],
  ['1 / 3', 0.3333333333],
  ['1 / blank', null],
];

export const answerCases: Case[] = [
  ...formulas.map(([formula, expected]) => ({
    name: `${formula} is ${expected}, whatever was sent for it`,
    run: () =>
      check(form(...sources, field('result', 'calculated', { formula })), given).values.result ??
      null,
    expected,
  })),
  ...table('a signature', field('a', 'signature', { required: true }), undefined, [
    [{ path: 'M1 1L20 30' }, { is: { path: 'M1 1L20 30' } }],
    [{ name: ' ' }, 'required'],
    [{ path: '"/><script>' }, 'wrong_type'],
  ]),
  ...table('a German amount', money, GERMAN, [
    ['1,5', { is: 1.5 }],
    ['1.234,50', { is: 1234.5 }],
    ['1 234,50 €', { is: 1234.5 }],
    ['1.234', { is: 1234 }],
    ['1.5', { is: 1.5 }],
    ['120,-', { is: 120 }],
    ['−3', { is: -3 }],
    ['0', { is: 0 }],
    ['1,500', 'ambiguous_number'],
    ['1,2345', 'too_many_decimals'],
    ['1 2', 'not_a_number'],
    ['1.23.4', 'not_a_number'],
    ['1e3', 'not_a_number'],
    ['  ', 'required'],
  ]),
  ...table('an English amount', money, ENGLISH, [
    ['€1,234.50', { is: 1234.5 }],
    ['.5', { is: 0.5 }],
    ['12,34,567', { is: 1234567 }],
    ['١٢٣', { is: 123 }],
    ['12345678901234567', 'too_many_digits'],
  ]),
  ...table('a German weight with three decimals', field('a', 'number', { decimals: 3 }), GERMAN, [
    ['1.234', 'ambiguous_number'],
    ['1,234', { is: 1.234 }],
    ['0.234', { is: 0.234 }],
  ]),
  ...table(
    'a sent count from 0 to 20',
    field('a', 'number', { required: true, min: 0, max: 20, decimals: 0 }),
    undefined,
    [
      [0, { is: 0 }],
      [-1, 'too_small'],
      [21, 'too_large'],
      [1.5, 'not_whole'],
      ['5', 'not_a_number'],
      [null, 'required'],
    ],
  ),
  ...table('a German date', field('a', 'date'), GERMAN, [
    ['13.10.2026', { is: '2026-10-13' }],
    ['3.4.2026', { is: '2026-04-03' }],
    ['3. März 2026', { is: '2026-03-03' }],
    ['2026-10-13', { is: '2026-10-13' }],
    ['29.02.2027', 'not_a_date'],
    ['13.10.26', 'short_year'],
  ]),
  ...table('an English date', field('a', 'date'), ENGLISH, [
    ['13/10/2026', { is: '2026-10-13' }],
    ['10/13/2026', { is: '2026-10-13' }],
    ['4/4/2026', { is: '2026-04-04' }],
    ['3rd April 2026', { is: '2026-04-03' }],
    ['Oct 13, 2026', { is: '2026-10-13' }],
    ['03/04/2026', 'ambiguous_date'],
    ['3 Ju 2026', 'not_a_date'],
  ]),
  ...table('an American date', field('a', 'date'), AMERICAN, [
    ['03/04/2026', { is: '2026-03-04' }],
  ]),
  ...table(
    'a sent date up to today',
    field('a', 'date', { min: '2000-01-01', max: 'today' }),
    undefined,
    [
      ['2027-01-07', { is: '2027-01-07' }],
      ['2027-01-08', 'too_late'],
      ['1999-12-31', 'too_early'],
      ['2026-02-30', 'not_a_date'],
      ['2026-13-01', 'not_a_date'],
      ['2026-10-13T00:00:00Z', 'not_a_date'],
    ],
  ),
  ...table('a postcode', field('a', 'text', { pattern: '[0-9]{5}' }), undefined, [
    [' 01067 ', { is: '01067' }],
    ['x12345y', 'pattern'],
    ['12345\n6', 'pattern'],
    [1067, 'wrong_type'],
  ]),
  ...table('the pattern (a+)+|b', field('a', 'text', { pattern: '(a+)+|b' }), undefined, [
    ['aaa', { is: 'aaa' }],
    ['aaa!', 'pattern'],
    ['ab', 'pattern'],
    [`${'a'.repeat(200)}!`, 'pattern'],
  ]),
  ...table('a text of 2 or 3 characters', field('a', 'text', { min: 2, max: 3 }), undefined, [
    ['😀😀😀', { is: '😀😀😀' }],
    ['Zoe\u0308', { is: 'Zoë' }],
    ['a\u0000\r\nb', { is: 'a\nb' }],
    ['abcd', 'too_long'],
    [' a ', 'too_short'],
  ]),
  ...table('any text', field('a', 'text', { max: 9000 }), undefined, [
    ['x'.repeat(5001), 'too_long'],
  ]),
  ...table('an address', field('a', 'email'), undefined, [
    ['ada@example.org ', { is: 'ada@example.org' }],
    ['jürgen@müller.example', { is: 'jürgen@müller.example' }],
    ['ada@example', 'not_an_email'],
    ['a@example.org, b@example.org', 'not_an_email'],
    ['a@example.org\nBcc: b', 'not_an_email'],
  ]),
  ...table('a choice', choice('a', ['01', '1']), undefined, [
    ['01', { is: '01' }],
    [1, 'not_an_option'],
    ['2', 'not_an_option'],
  ]),
  ...table(
    'a required multiple choice',
    choice('a', ['x', 'y'], { multiple: true, required: true }),
    undefined,
    [
      [['y', 'x', 'y'], { is: ['x', 'y'] }],
      [[], 'required'],
      [['z'], 'not_an_option'],
    ],
  ),
  ...table('a required checkbox', field('a', 'checkbox', { required: true }), undefined, [
    [true, { is: true }],
    [false, 'required'],
    ['true', 'wrong_type'],
  ]),

  whole(
    'half a surrogate pair is replaced',
    [field('a', 'text')],
    { a: 'x\ud800' },
    { a: 'x\ufffd' },
  ),
  whole(
    'answers behind a hidden answer are not stored',
    [
      choice('q1', yesNo),
      choice('q2', yesNo, { visibleIf: when('q1', 'eq', 'yes') }),
      field('q3', 'text', { required: true, visibleIf: when('q2', 'eq', 'yes') }),
    ],
    { q1: 'no', q2: 'yes', q3: 'typed earlier' },
    { q1: 'no' },
  ),
  whole(
    'a hidden required choice sent as "" is accepted',
    [
      choice('q1', yesNo),
      choice('q2', yesNo, { required: true, visibleIf: when('q1', 'eq', 'yes') }),
    ],
    { q1: 'no', q2: '' },
    { q1: 'no' },
  ),
  whole('unknown keys and notes are dropped', [field('note', 'note')], { note: 'x', other: 1 }, {}),
  whole(
    'a key may be the name of a built-in property',
    [field('constructor', 'text', { required: true }), field('valueOf', 'text')],
    { valueOf: 'x' } as Given,
    { valueOf: 'x' } as Given,
    ['constructor: required'],
  ),
  whole(
    'a date is limited by an earlier one in its own row',
    [repeat('trips', [field('from', 'date'), field('to', 'date', { min: { fieldKey: 'from' } })])],
    { trips: [{ to: '2020-01-01' }, { from: '2026-05-02', to: '2026-05-01' }] },
    { trips: [{ to: '2020-01-01' }, { from: '2026-05-02', to: '2026-05-01' }] },
    ['to[1]: too_early'],
  ),
  whole(
    'blank rows are dropped',
    [repeat('items', [price])],
    { items: [{}, { price: 0 }, { price: '' }] },
    { items: [{ price: 0 }] },
  ),
  whole(
    'a blank row that is needed is checked',
    [repeat('items', [price], { required: true })],
    { items: [{}, {}] },
    {},
    ['price[0]: required'],
  ),
  whole('too few rows are refused', [repeat('items', [price], { repeat: { min: 1 } })], {}, {}, [
    'items: too_few_rows',
  ]),
  whole(
    '501 rows are refused',
    [repeat('items', [price])],
    { items: Array(501).fill({ price: 1 }) },
    {},
    ['items: too_many_rows'],
  ),
  whole('rows must be maps', [repeat('items', [price])], { items: [null] }, {}, [
    'items: wrong_type',
  ]),
];
