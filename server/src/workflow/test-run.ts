import { randomUUID } from 'node:crypto';
import { decide } from '@intray/core/answers/decide';
import { ApiError } from '@intray/core/api/problems';
import type { Parsed, Reply } from '@intray/core/api/routes';
import { formLanguage } from '@intray/core/forms/form-language';
import { appendOfficePage } from '@intray/core/forms/office';
import { isCall } from '@intray/core/workflow/action-types';
import { newItem } from '@intray/core/workflow/item';
import type { CallContext } from '../actions/performer';
import { performerOf } from '../actions/performers';
import { readForm } from '../forms/read';
import { describeOrganisation } from '../organisations/describe';
import type { MemberContext } from '../platform/http/context';
import { resultOfError } from '../platform/outbound/failure';

type Sample = Parsed<'POST /forms/{id}/test-run'>['body'];

/** An item that exists nowhere, made from a sample of a form's draft. */
export async function sampleCall(
  context: MemberContext,
  formId: string,
  sample: Pick<Sample, 'language' | 'values'>,
): Promise<CallContext> {
  const [form, organisation] = await Promise.all([
    readForm(context, formId),
    describeOrganisation(context),
  ]);
  const id = randomUUID();
  const item = {
    ...newItem(form, decide(appendOfficePage(form.definition), sample.values).values, form.inboxId),
    ...{
      id,
      formId,
      organisation,
      design: form,
      respondent: null,
      closedAt: null,
      caseKey: randomUUID(),
    },
    reference: `${context.now.getFullYear()}-${form.prefix}-000000`,
    version: form.version + 1,
    language: formLanguage(form.definition, [sample.language]),
    submittedAt: context.now.toISOString(),
  };
  return { ...context, item, callId: `${id}-test`, isSample: true };
}

export async function testRun(
  outer: MemberContext,
  formId: string,
  sample: Sample,
): Promise<Reply<'POST /forms/{id}/test-run'>> {
  if (outer.member.isFramed) throw new ApiError('forbidden');
  const context = await sampleCall(outer, formId, sample);
  const { action, send, status } = sample;
  if (status) context.item.status = status;
  if (!isCall(action)) return {};
  const performer = performerOf(action);
  try {
    const prepared = await performer.prepare(context, action.params);
    const preview = await performer.preview(context, prepared, action.params);
    return {
      preview,
      result: send
        ? await performer.perform(context, prepared, action.params).catch(resultOfError)
        : undefined,
    };
  } catch (error) {
    return { result: resultOfError(error) };
  }
}
