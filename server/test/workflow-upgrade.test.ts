import { omitOfficeFields } from '@intray/core/forms/office';
import { describe, expect } from 'vitest';
import { type Person } from '../../dev/errands';
import { caseAnswers, createCaseForm, pressButton, submitCase } from '../../test/support/casework';
import { newAddress, type Office } from '../../test/support/office';
import type { TestServer } from '../../test/support/server';
import { claimWith, mail, onSubmit, setStatus } from '../../test/support/workflows';
import { outcomeOf, test } from './support';

/** Returns an item in `inProgress` on version 1. Version 2 adds office fields and an elapsed timer. */
async function submitOnOldWorkflow(server: TestServer, office: Office) {
  const email = newAddress();
  const file = createCaseForm();
  const form = await office.publish({
    ...file,
    definition: omitOfficeFields(file.definition),
    workflow: undefined,
  });
  const item = await office.submit(form, { ...caseAnswers, email });
  await pressButton(office.admin, item, 'start');
  const timer = {
    id: 'late',
    kind: 'timer',
    fromState: 'review',
    delayMinutes: 1,
    actions: [mail(email)],
  };
  await office.revise(form, (design) => Object.assign(design, createCaseForm(timer)));
  await server.clock.advance(2);
  return {
    item,
    email,
    mapping: [{ formId: form.id, version: 2, from: 'inProgress', to: 'review' }],
  };
}

/** Returns the error code, or null on success. */
async function upgradeItem({ api }: Person, item: { id: string }, mapping: object[]) {
  const { items } = await api('POST /submissions/bulk', {
    body: { items: [item], command: { kind: 'upgrade', mapping } },
  });
  return items[0].refusal;
}

describe('a workflow upgrade', () => {
  test('has a plan that counts the items that become overdue', async ({ server, office }) => {
    const { item, mapping } = await submitOnOldWorkflow(server, office);
    const { items } = await office.admin.api('POST /submissions/upgrade-plan', {
      body: { ids: [item.id], mapping },
    });
    expect(items).toMatchObject([
      {
        version: 2,
        missing: [],
        groups: [{ from: 'inProgress', to: 'review', count: 1, overdue: 1 }],
      },
    ]);
  });

  test('is forbidden to a Processor', async ({ server, office }) => {
    const { item, mapping } = await submitOnOldWorkflow(server, office);
    expect(await upgradeItem(await office.hire('Processor'), item, mapping)).toBe('forbidden');
  });

  test('requires a mapping for the status', async ({ server, office }) => {
    const { item } = await submitOnOldWorkflow(server, office);
    expect(await upgradeItem(office.admin, item, [])).toBe('status_not_mapped');
  });

  test('changes the workflow version and keeps the form version', async ({ server, office }) => {
    const { item, mapping } = await submitOnOldWorkflow(server, office);
    await upgradeItem(office.admin, item, mapping);
    await office.drainJobs();
    expect(await office.admin.api('GET /submissions/{id}', { params: item })).toMatchObject({
      version: 1,
      workflowVersion: 2,
      status: 'review',
      overdue: true,
    });
  });

  test('sends no e-mail', async ({ server, office }) => {
    const { item, email, mapping } = await submitOnOldWorkflow(server, office);
    expect(await upgradeItem(office.admin, item, mapping)).toBeNull();
    await office.drainJobs();
    expect(server.mail.to(email)).toEqual([]);
  });

  test("adds the new version's office fields", async ({ server, office }) => {
    const { item, mapping } = await submitOnOldWorkflow(server, office);
    await upgradeItem(office.admin, item, mapping);
    const { values } = await pressButton(office.admin, item, 'propose', { approvedAmount: 5 });
    expect(values.approvedAmount).toBe(5);
  });

  test('completes a running trigger that the new version removed', async ({ server, office }) => {
    const email = newAddress();
    const form = await office.publish(claimWith(onSubmit(mail(email), setStatus('review'))));
    const item = await office.submit(form);
    await office.revise(form, ({ workflow }) => workflow.triggers.pop());
    await upgradeItem(office.admin, item, [
      { formId: form.id, version: 2, from: 'received', to: 'received' },
    ]);
    await office.drainJobs();
    expect(server.mail.to(email)).toHaveLength(1);
    expect(await office.admin.api('GET /submissions/{id}', { params: item })).toMatchObject({
      workflowVersion: 2,
      status: 'review',
    });
  });
});

describe('a status override', () => {
  const body = { status: 'approved', reason: 'Decided in court', runsRules: false };

  test('is forbidden to a Processor', async ({ office }) => {
    const { item } = await submitCase(office);
    const { api } = await office.hire('Processor');
    expect(await outcomeOf(api('POST /submissions/{id}/status', { params: item, body }))).toBe(
      'forbidden',
    );
  });

  test.for([{ reason: ' ' }, { status: 'unknownStatus' }])(
    'is rejected with %o',
    async (override, { office }) => {
      const { item } = await submitCase(office);
      const request = office.admin.api('POST /submissions/{id}/status', {
        params: item,
        body: { ...body, ...override },
      });
      expect(await outcomeOf(request)).toBe('invalid_request');
    },
  );

  test('records its reason in the history', async ({ office }) => {
    const { item } = await submitCase(office);
    const { history } = await office.admin.api('POST /submissions/{id}/status', {
      params: item,
      body,
    });
    expect(history).toContainEqual(
      expect.objectContaining({ to: 'approved', reason: body.reason }),
    );
  });

  test.for([
    { runsRules: false, documentCount: 0 },
    { runsRules: true, documentCount: 1 },
  ])(
    'with runsRules=$runsRules creates $documentCount documents',
    async ({ runsRules, documentCount }, { office }) => {
      const { api } = office.admin;
      const { item } = await submitCase(office);
      await api('POST /submissions/{id}/status', { params: item, body: { ...body, runsRules } });
      await office.drainJobs();
      const { documents } = await api('GET /submissions/{id}', { params: item });
      expect(documents).toHaveLength(documentCount);
    },
  );
});
