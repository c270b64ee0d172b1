import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { applyAmendment, validateAmendment, wasVisible } from '../src/amending/amend';
import { diffAnswers } from '../src/amending/diff';
import { createCorrectionScope } from '../src/amending/scopes';
import { decide } from '../src/answers/decide';
import { parseDateList } from '../src/calendar/date-list';
import { dayAfter, daysBetween } from '../src/calendar/days';
import { addWorkingDays } from '../src/calendar/working-days';
import { changeField } from '../src/designing/rename';
import { findField } from '../src/forms/fields';
import { notationOf } from '../src/notation/notation';
import { checkDesign } from '../src/publishing/check-design';
import { insuranceClaim } from '../src/templates/insurance-claim';
import { computeDueTime } from '../src/workflow/deadlines';
import { defaultWorkflow } from '../src/workflow/default-workflow';
import { choice, field, form, NO_CHOICES, repeat, TODAY, when } from './support';

const definition = form(
  choice('insured', ['yes', 'no']),
  field('insurer', 'text', { required: true, visibleIf: when('insured', 'eq', 'yes') }),
  field('start', 'date', { min: 'today' }),
  field('end', 'date', { min: { fieldKey: 'start' } }),
  repeat('things', [
    field('price', 'number'),
    field('share', 'number', { visibleIf: when('insured', 'eq', 'yes') }),
  ]),
);
const before = { insured: 'no', start: '2026-05-01', end: '2026-05-09', things: [{ price: 10 }] };

test.for([
  {
    keys: ['insured'],
    changes: { insured: 'yes', insurer: 'A', things: [{ price: 10, share: 5 }] },
    expectedKeys: [],
  },
  {
    keys: ['insured'],
    changes: { insured: 'yes', insurer: 'A', things: [{ price: 99, share: 5 }] },
    expectedKeys: ['price'],
  },
  { keys: ['insured'], changes: { things: [] }, expectedKeys: ['things'] },
  { keys: ['things'], changes: { things: [{ price: 1 }, { price: 2 }] }, expectedKeys: [] },
  { keys: ['start'], changes: { end: '2026-06-01' }, expectedKeys: ['end'] },
  { keys: ['start'], changes: { start: '2027-02-01', end: '2027-02-02' }, expectedKeys: [] },
])(
  'with editable $keys, $changes has the forbidden keys $expectedKeys',
  ({ keys, changes, expectedKeys }) => {
    const scope = createCorrectionScope(definition, keys);
    expect(applyAmendment(scope, before, { ...before, ...changes }).forbiddenKeys).toEqual(
      expectedKeys,
    );
  },
);

test.for([
  { keys: ['insured'], changes: { insured: 'yes' }, expectedKeys: ['insurer'] },
  { keys: ['insured'], changes: { insured: 'yes', insurer: 'A' }, expectedKeys: [] },
  { keys: ['start'], changes: {}, expectedKeys: [] },
  { keys: ['start'], changes: { start: '2027-02-01' }, expectedKeys: ['end'] },
  { keys: ['start'], changes: { start: '2027-02-01', end: '2027-02-02' }, expectedKeys: [] },
])(
  'with editable $keys, $changes has the invalid keys $expectedKeys',
  ({ keys, changes, expectedKeys }) => {
    const scope = createCorrectionScope(definition, keys);
    const amended = applyAmendment(scope, before, { ...before, ...changes });
    const problems = validateAmendment(scope, before, amended, {
      today: TODAY,
      matchesPattern: () => true,
    });
    expect(problems.map(({ key }) => key)).toEqual(expectedKeys);
  },
);

describe('an amendment that hides the only answer of a row', () => {
  const scope = createCorrectionScope(definition, ['insured']);
  const values = { insured: 'yes', insurer: 'A', things: [{ share: 1 }, { price: 2 }] };

  test('may drop that row', () => {
    const { valuesWithBlankRows } = applyAmendment(scope, values, { ...values, insured: 'no' });
    expect(applyAmendment(scope, values, valuesWithBlankRows)).toMatchObject({
      forbiddenKeys: [],
      values: { things: [{ price: 2 }] },
    });
  });

  test('may not add another row', () => {
    const input = { insured: 'no', things: [{}, { price: 2 }, { price: 3 }] };
    expect(applyAmendment(scope, values, input).forbiddenKeys).toEqual(['things']);
  });
});

test('an amendment without forbidden keys changes no visible answer outside its scope', () => {
  const answers = fc.record(
    {
      insured: fc.constantFrom('yes', 'no'),
      insurer: fc.constantFrom('A', 'B'),
      things: fc.array(fc.record({ price: fc.nat(1) }), { maxLength: 2 }),
    },
    { requiredKeys: [] },
  );
  fc.assert(
    fc.property(
      answers,
      answers,
      fc.subarray(['insured', 'insurer', 'things']),
      (first, changes, keys) => {
        const { values } = decide(definition, first);
        const amended = applyAmendment(createCorrectionScope(definition, keys), values, {
          ...values,
          ...changes,
        });
        const unasked = Object.keys(diffAnswers(values, amended.values).after).filter(
          (key) => !keys.includes(key) && wasVisible(definition, values, { key }),
        );
        expect(amended.forbiddenKeys.length > 0 || unasked.length === 0).toBe(true);
      },
    ),
  );
});

test('a period in working days holds exactly that many, and ends on one', () => {
  const day = fc.nat(60).map((offset) => dayAfter('2027-03-01', offset));
  const calendar = fc.record({
    weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
    closedDates: fc.array(day),
  });
  fc.assert(
    fc.property(
      day,
      fc.integer({ min: 1, max: 30 }),
      calendar,
      (start, count, { weekdays, closedDates }) => {
        const end = addWorkingDays(start, count, { weekdays, closedDates });
        const working = Array.from({ length: daysBetween(start, end) }, (_, index) =>
          dayAfter(start, index + 1),
        ).filter(
          (candidate) =>
            weekdays.includes(new Date(candidate).getUTCDay() || 7) &&
            !closedDates.includes(candidate),
        );
        expect([working.length, working.at(-1)]).toEqual([count, end]);
      },
    ),
  );
});

test('a deadline in working days uses the local date across a daylight saving change', () => {
  const organisation = {
    timeZone: 'Europe/Berlin',
    calendar: { weekdays: [1, 2, 3, 4, 5], closedDates: ['2027-03-26', '2027-03-29'] },
  };
  const timing = { organisation, enteredAt: new Date('2027-03-24T23:30Z') };
  expect(computeDueTime({ workingDays: 1 }, timing)).toEqual(new Date('2027-03-30T21:59Z'));
});

test.each([
  '24.12.2027\n25.12.2027\n26.12.2027',
  'Feiertage\r\n\r\n24.12.2027\tHeiligabend\r\n25.12.2027 1. Weihnachtstag\r\n2. Weihnachtstag;2027-12-26',
  '26.12.2027, 24.12.2027 25.12.2027',
  '24. Dezember 2027 bis 26.12.2027',
  '24.12.2027-26.12.2027',
  '24. Dezember 2027 Heiligabend\n25.12.2027 - Weihnachten\n2027-12-26: Stephanstag',
])('closed dates are read from %j', (text) => {
  expect(parseDateList(text, notationOf('de'))).toEqual({
    days: ['2027-12-24', '2027-12-25', '2027-12-26'],
  });
});

test.each([
  '24.12.',
  '31.02.2027',
  'Weihnachten',
  '26.12.2027 - 24.12.2027',
  '24.12.2027 - 26.12.',
])('the line %j is reported as invalid', (line) => {
  expect(parseDateList(`1.1.2027\n${line}`, notationOf('de'))).toEqual({ invalidLine: line });
});

test('renaming an office field updates its references in triggers and templates', () => {
  const old = findField(insuranceClaim.definition, 'approvedAmount').field;
  const design = changeField(insuranceClaim, old, { ...old, key: 'granted' });
  expect(JSON.stringify(design)).not.toContain('approvedAmount');
  expect(checkDesign(design, { publishedKeys: [], choices: NO_CHOICES })).toEqual([]);
});

describe('an e-mail that reads a response value', () => {
  const email = {
    type: 'email',
    params: { to: 'a@example.org', subject: { en: '{{ values.caseNumber }}' }, body: { en: 'x' } },
  };
  const call = {
    type: 'webService',
    params: {
      integrationId: 'backEnd',
      method: 'GET',
      path: '',
      format: 'json',
      fills: [{ fieldKey: 'caseNumber', from: 'number' }],
    },
  };

  function listProblemCodes(actions: object[]) {
    const design = {
      definition: { ...definition, officeFields: [field('caseNumber', 'text')] },
      workflow: {
        ...defaultWorkflow('en'),
        triggers: [{ id: 'register', kind: 'submit', actions }],
      },
    };
    const integrations = [
      { id: 'backEnd', name: 'Back end', kind: 'webService', placeholders: [] },
    ];
    return checkDesign(design, { publishedKeys: [], choices: { ...NO_CHOICES, integrations } }).map(
      ({ code }) => code,
    );
  }

  test('is rejected before the call', () => {
    expect(listProblemCodes([email, call])).toEqual(['read_before_filled']);
  });

  test('is accepted after the call', () => {
    expect(listProblemCodes([call, email])).toEqual([]);
  });
});
