import { createApi, type Api } from '@intray/core/api/client';
import type { FormFile } from '@intray/core/forms/form-file';
import type { Field } from '@intray/core/forms/schema';
import { claimsWorkflow } from '@intray/core/templates/claims-workflow';
import { insuranceClaim } from '@intray/core/templates/insurance-claim';
import type { Trigger } from '@intray/core/workflow/schema';
import type { Reachable } from '../../dev/errands';
import { formWith } from './forms';

const field = (key: string, type: string, more = {}) =>
  ({ key, type, label: { en: key }, ...more }) as Field;

/** The insurance template's workflow and office fields, on a short form. */
export function caseForm(...triggers: Trigger[]): FormFile {
  const file = formWith(
    field('firstName', 'text'),
    field('lastName', 'text', { required: true }),
    field('email', 'email'),
    field('amount', 'number', { required: true, decimals: 2, unit: '€' }),
    field('receipt', 'file', {
      visibleIf: { fieldKey: 'amount', operator: 'gt', value: '10000' },
      required: true,
    }),
  );
  const workflow = { ...claimsWorkflow, triggers: [...claimsWorkflow.triggers, ...triggers] };
  file.definition.officeFields = [
    ...(insuranceClaim.definition.officeFields ?? []),
    field('risk', 'number'),
    field('unpaid', 'calculated', { formula: 'amount - approvedAmount' }),
  ];
  return { ...file, workflow };
}

export const caseAnswers = {
  firstName: 'Giulia',
  lastName: 'Rossi',
  email: 'giulia@example.org',
  amount: 1500,
};

/** The API as the holder of a private link calls it. */
export function holderOf({ transport }: Reachable, { caseLink }: { caseLink: string }): Api {
  return createApi(transport, new URL(caseLink).hash.slice(1));
}
