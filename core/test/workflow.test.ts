import fc from 'fast-check';
import { expect, test } from 'vitest';
import { claimForm } from '../../test/support/forms';
import { mail, setStatus } from '../../test/support/workflows';
import type { Design } from '../src/forms/form-file';
import { advance } from '../src/workflow/advance';
import { buttonsFor } from '../src/workflow/buttons';
import { defaultWorkflow, statusButton } from '../src/workflow/default-workflow';
import { hasFailed, newItem, type WorkflowEvent } from '../src/workflow/item';
import { when } from './support';

const claim = claimForm as Design;

test('a claim goes to Review exactly when its amount is over 1,000', () => {
  fc.assert(
    fc.property(fc.integer({ min: 99_900, max: 100_100 }), (cents) => {
      const { item } = advance(claim, newItem(claim, { amount: cents / 100 }), {
        kind: 'submit',
        version: 1,
      });
      expect(item.status).toBe(cents > 100_000 ? 'review' : 'received');
    }),
  );
});

test('a press is recorded with who pressed, and what it changed', () => {
  const { effects } = advance(claim, newItem(claim, {}), {
    kind: 'press',
    triggerId: 'approve',
    actorId: 'clerk',
  });
  expect(effects).toEqual([
    { kind: 'record', actorId: 'clerk', event: { event: 'buttonPressed', triggerId: 'approve' } },
    {
      kind: 'record',
      actorId: 'clerk',
      event: { event: 'statusChanged', triggerId: 'approve', from: 'received', to: 'approved' },
    },
  ]);
});

test.each([
  ['received', 10, [], ['start', 'finish']],
  ['inProgress', 10, ['lead'], ['finish']],
  ['inProgress', 5000, [], ['finish']],
  ['inProgress', 5000, ['lead'], ['finish', 'countersign']],
  ['done', 5000, ['lead'], ['reopen']],
])(
  'in %s, for %i and with the roles %j, the buttons are %j',
  (status, amount, roleIds, expected) => {
    const workflow = defaultWorkflow('en');
    workflow.triggers.push({
      ...statusButton('countersign', {}, 'done'),
      allowedRoleIds: ['lead'],
      condition: when('amount', 'gt', '1000'),
    });
    const design = { ...claim, workflow };
    const buttons = buttonsFor(design, { ...newItem(design, { amount }), status }, roleIds);
    expect(buttons.map(({ id }) => id)).toEqual(expected);
  },
);

test('whatever the rules, and whichever calls fail or are reported twice, each attempt is recorded once and all ends', () => {
  const status = fc.constantFrom('received', 'review', 'approved');
  const action = fc.oneof(
    status.map(setStatus),
    fc.boolean().map((stopOnError) => ({ ...mail('a@example.org'), stopOnError })),
  );
  const rule = fc.record({
    kind: fc.constantFrom('submit', 'statusChange'),
    toState: status,
    actions: fc.array(action, { maxLength: 3 }),
  });
  fc.assert(
    fc.property(
      fc.array(rule, { maxLength: 4 }),
      fc.infiniteStream(fc.boolean()),
      (rules, luck) => {
        const design = {
          ...claim,
          workflow: {
            ...claim.workflow,
            triggers: rules.map((one, id) => ({ ...one, id: String(id) })),
          },
        };
        const first = advance(design, newItem(design, {}), { kind: 'submit', version: 1 });
        const { effects } = first;
        let { item } = first;
        for (const effect of effects) {
          if (effect.kind !== 'call') continue;
          const report: WorkflowEvent = {
            ...effect,
            kind: 'outcome',
            result: luck.next().value ? {} : { failure: 'timeout' },
          };
          const next = advance(design, item, report);
          item = next.item;
          effects.push(...next.effects);
          expect(advance(design, item, report)).toEqual({ item, effects: [] });
        }
        const recorded = effects.flatMap((effect) =>
          effect.kind === 'record' && effect.event.event === 'called' ? effect.event : [],
        );
        expect(recorded).toHaveLength(effects.filter(({ kind }) => kind === 'call').length);
        expect(hasFailed(item.progress)).toBe(effects.some(({ kind }) => kind === 'alert'));
      },
    ),
  );
});
