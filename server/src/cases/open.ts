import { ApiError } from '@intray/core/api/problems';
import { withoutOffice } from '@intray/core/forms/office';
import type { Definition } from '@intray/core/forms/schema';
import type { FastifyReply } from 'fastify';
import { liveForm, type LiveForm } from '../filling/live-form';
import { designOf } from '../forms/versions';
import { within, type Context, type OrganisationContext } from '../platform/http/context';
import { isSameSecret } from '../platform/secret';
import { findItem, type StoredItem } from '../workflow/items';
import { itemIdIn, liveTokenOf } from './link';

export interface OpenCase {
  context: OrganisationContext;
  item: StoredItem;
  /** The form as its respondent knows it. */
  definition: Definition;
}

/** The case that the token of a private link opens. */
export async function findCase(
  outer: Context,
  form: LiveForm,
  authorization = '',
): Promise<OpenCase | undefined> {
  const context = within(outer, form.orgId);
  const token = authorization.replace(/^Bearer /i, '');
  const id = itemIdIn(token);
  const item = id ? await findItem(context, id) : undefined;
  const expected = item?.formId === form.id && liveTokenOf(context, item);
  if (!item || !expected || !isSameSecret(Buffer.from(token), Buffer.from(expected)))
    return undefined;
  const { definition } = await designOf(context, form.id, item.version);
  return { context, item, definition: withoutOffice(definition) };
}

export async function openCase(
  context: Context,
  formId: string,
  { request }: FastifyReply,
): Promise<OpenCase> {
  const found = await findCase(
    context,
    await liveForm(context, formId),
    request.headers.authorization,
  );
  if (!found) throw new ApiError('not_found');
  return found;
}
