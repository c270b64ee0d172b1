import fc from 'fast-check';
import { expect, test } from 'vitest';
import { claimForm } from '../../test/support/forms';
import { sortValueOf } from '../src/inboxes/derive';
import { heldSteady } from '../src/inboxes/steady-list';

test('sort values of numbers are in the order of the numbers', () => {
  const valueOf = (amount: number) => sortValueOf(claimForm.definition, { amount }, 'amount');
  const number = fc.double({ noNaN: true });
  fc.assert(
    fc.property(
      number,
      number,
      (one, other) => void expect(valueOf(one) < valueOf(other)).toBe(one < other),
    ),
  );
});

test('a list that is held steady moves no row, and accounts for every fresh one', () => {
  const list = fc.uniqueArray(fc.nat(12)).map((ids) => ids.map((id) => ({ id: String(id) })));
  fc.assert(
    fc.property(list, list, (shown, fresh) => {
      const { rows, waiting } = heldSteady(shown, fresh);
      expect(rows.slice(0, shown.length)).toMatchObject(shown);
      expect(rows.filter(({ isGone }) => !isGone).length + waiting).toBe(fresh.length);
    }),
  );
});
