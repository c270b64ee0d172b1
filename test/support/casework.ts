import type { Given } from '@intray/core/answers/answers';
import { createApi, type Api } from '@intray/core/api/client';
import type { FormFile } from '@intray/core/forms/form-file';
import type { Field } from '@intray/core/forms/schema';
import { claimsWorkflow } from '@intray/core/templates/claims-workflow';
import { insuranceClaim } from '@intray/core/templates/insurance-claim';
import type { Trigger } from '@intray/core/workflow/schema';
import type { Reachable } from '../../dev/errands';
import { formWith } from './forms';
import { newAddress, type Office } from './office';

const createField = (key: string, type: string, overrides = {}) =>
  ({ key, type, label: { en: key }, ...overrides }) as Field;

/** A short form with the insurance template's workflow and office fields. */
export function createCaseForm(...triggers: Trigger[]): FormFile {
  const file = formWith(
    createField('firstName', 'text'),
    createField('lastName', 'text', { required: true }),
    createField('email', 'email'),
    createField('amount', 'number', { required: true, decimals: 2, unit: '€' }),
    createField('receipt', 'file', {
      visibleIf: { fieldKey: 'amount', operator: 'gt', value: '10000' },
      required: true,
    }),
  );
  const workflow = { ...claimsWorkflow, triggers: [...claimsWorkflow.triggers, ...triggers] };
  file.definition.officeFields = [
    ...(insuranceClaim.definition.officeFields ?? []),
    createField('risk', 'number'),
    createField('unpaid', 'calculated', { formula: 'amount - approvedAmount' }),
  ];
  return { ...file, workflow };
}

export const caseAnswers = {
  firstName: 'Giulia',
  lastName: 'Rossi',
  email: 'giulia@example.org',
  amount: 1500,
};

/** Creates an API client that authenticates with the token of `caseLink`. */
export function createCaseApi({ transport }: Reachable, { caseLink }: { caseLink: string }): Api {
  return createApi(transport, new URL(caseLink).hash.slice(1));
}

/** Publishes the case form with additional `triggers`, and submits it under a unique address. */
export async function submitCase(
  office: Office,
  { triggers = [], values = {} }: { triggers?: Trigger[]; values?: Given } = {},
) {
  const form = await office.publish(createCaseForm(...triggers));
  const email = newAddress();
  return { form, email, item: await office.submit(form, { ...caseAnswers, email, ...values }) };
}

export function pressButton(
  { api }: { api: Api },
  params: { id: string },
  triggerId: string,
  values?: Given,
) {
  return api('POST /submissions/{id}/press', { params, body: { triggerId, values } });
}
