/** Forms are kept on the device, so that they open without a network. */
import type { Api } from '@intray/core/api/client';
import { isRefusal } from '@intray/core/api/problems';
import type { FormSummary } from '@intray/core/api/routes/forms';
import type { PublicForm } from '@intray/core/api/routes/respondents';
import type { Services } from '../platform/services';

const keyOf = (owner: string, id: string): string => `form ${owner} ${id}`;

async function keptForm(
  { copies }: Services,
  owner: string,
  id: string,
): Promise<PublicForm | null> {
  return JSON.parse(
    (await copies.getItem(keyOf(owner, id)).catch(() => null)) ?? 'null',
  ) as PublicForm | null;
}

export async function openForm(
  api: Api,
  services: Services,
  owner: string,
  id: string,
): Promise<PublicForm> {
  try {
    const form = await api('GET /public/forms/{id}', { params: { id } });
    // Whether it is open will have changed by the time that this copy is needed.
    if (!form.signIn)
      services.copies
        .setItem(keyOf(owner, id), JSON.stringify({ ...form, closed: undefined }))
        .catch(() => undefined);
    return form;
  } catch (error) {
    const kept = !isRefusal(error) && (await keptForm(services, owner, id));
    if (kept) return kept;
    throw error;
  }
}

export async function keepPublishedForms(
  api: Api,
  services: Services,
  owner: string,
  forms: FormSummary[],
): Promise<void> {
  for (const { id, version, status } of forms) {
    if (status === 'published' && (await keptForm(services, owner, id))?.version !== version)
      await openForm(api, services, owner, id);
  }
}
