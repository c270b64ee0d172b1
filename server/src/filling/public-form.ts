import type { PublicForm } from '@intray/core/api/routes/respondents';
import { designOf } from '../forms/versions';
import { within, type Context } from '../platform/http/context';
import { findLiveForm, whyClosed } from './live-form';

export async function findPublicForm(
  context: Context,
  id: string,
): Promise<PublicForm | undefined> {
  const form = await findLiveForm(context, id);
  if (!form) return undefined;
  const { name, defaultLanguage } = form.organisation;
  const { definition } = await designOf(within(context, form.orgId), form.id, form.version);
  return {
    id: form.id,
    version: form.version,
    definition,
    closed: whyClosed(context, form),
    organisation: { name, defaultLanguage },
  };
}
