import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { cleanText } from '../src/answers/clean-text';
import { respondentsToday } from '../src/answers/today';
import { answerCases } from './cases/answers';
import { conditionCases } from './cases/conditions';
import { check, choice, form, when } from './support';

describe('answers', () => {
  for (const { name, run, expected } of answerCases)
    test(name, () => expect(run()).toEqual(expected));
});

describe('conditions', () => {
  for (const { name, run, expected } of conditionCases)
    test(name, () => expect(run()).toEqual(expected));
});

describe('any form of chained questions', () => {
  const link = fc.record({
    source: fc.nat(),
    operator: fc.constantFrom('eq', 'neq', 'empty', 'notEmpty'),
    given: fc.constantFrom('yes', 'no', ''),
  });
  const chains = fc.array(link, { minLength: 1, maxLength: 12 }).map((links) => ({
    definition: form(
      ...links.map(({ source, operator }, index) =>
        choice(`q${index}`, ['yes', 'no'], {
          visibleIf: index > 0 ? when(`q${source % index}`, operator, 'yes') : undefined,
        }),
      ),
    ),
    given: Object.fromEntries(links.map(({ given }, index) => [`q${index}`, given])),
  }));

  test('stores the same on the server as the device decided', () => {
    fc.assert(
      fc.property(chains, ({ definition, given }) => {
        const onDevice = check(definition, given);
        expect(check(definition, onDevice.values)).toEqual(onDevice);
      }),
    );
  });

  test('is not swayed by what its hidden fields hold', () => {
    fc.assert(
      fc.property(chains, ({ definition, given }) => {
        const outcome = check(definition, given);
        const spoilt = Object.entries(given).map(([key, value]) => [
          key,
          value && !(key in outcome.values) ? 42 : value,
        ]);
        expect(check(definition, Object.fromEntries(spoilt))).toEqual(outcome);
      }),
    );
  });
});

test('cleaned text can be stored, and cleaning it again changes nothing', () => {
  const anyUnits = fc.array(fc.nat(0xffff)).map((units) => String.fromCharCode(...units));
  fc.assert(
    fc.property(anyUnits, (text) => {
      const cleaned = cleanText(text);
      expect(cleaned).not.toMatch(/[\0\p{Surrogate}]/u);
      expect(cleanText(cleaned)).toBe(cleaned);
    }),
  );
});

test.each([
  ['2027-01-08', '2027-01-08'],
  ['2026-12-08', '2026-12-08'],
  ['2027-01-09', '2027-01-07'],
  ['2026-12-07', '2027-01-07'],
])('on 7 January, a form filled in on %s counts %s as today', (filledOn, today) => {
  expect(respondentsToday(filledOn, '2027-01-07')).toBe(today);
});
