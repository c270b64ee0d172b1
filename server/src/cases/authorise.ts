import { ApiError } from '@intray/core/api/problems';
import { omitOfficeFields } from '@intray/core/forms/office';
import type { Definition } from '@intray/core/forms/schema';
import type { FastifyReply } from 'fastify';
import { liveForm, type LiveForm } from '../filling/live-form';
import { designOf } from '../forms/versions';
import { parseBearerToken } from '../platform/http/bearer-token';
import { within, type Context, type OrganisationContext } from '../platform/http/context';
import { isSameSecret } from '../platform/secret';
import { findItem, type StoredItem } from '../workflow/items';
import { decodeItemId, getValidToken } from './link';

export interface AuthorisedCase {
  context: OrganisationContext;
  item: StoredItem;
  /** The submitted version's definition, without office fields. */
  definition: Definition;
}

/** Finds the case for the bearer token in `authorization`. */
export async function findCase(
  parentContext: Context,
  form: LiveForm,
  authorization = '',
): Promise<AuthorisedCase | undefined> {
  const context = within(parentContext, form.orgId);
  const token = parseBearerToken(authorization);
  const id = decodeItemId(token);
  const item = id ? await findItem(context, id) : undefined;
  const expectedToken = item?.formId === form.id && getValidToken(context, item);
  if (!item || !expectedToken || !isSameSecret(Buffer.from(token), Buffer.from(expectedToken)))
    return undefined;
  const { definition } = await designOf(context, form.id, item.version);
  return { context, item, definition: omitOfficeFields(definition) };
}

export async function requireCase(
  context: Context,
  formId: string,
  { request }: FastifyReply,
): Promise<AuthorisedCase> {
  const authorisedCase = await findCase(
    context,
    await liveForm(context, formId),
    request.headers.authorization,
  );
  if (!authorisedCase) throw new ApiError('not_found');
  return authorisedCase;
}
