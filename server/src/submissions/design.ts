import type { Design } from '@intray/core/forms/form-file';
import { designOf } from '../forms/versions';
import type { OrganisationContext } from '../platform/http/context';

/** An item is read by the version it was filled in on, and follows a workflow that may be another's. */
export async function designFor(
  context: OrganisationContext,
  {
    formId,
    version,
    workflowVersion,
  }: { formId: string; version: number; workflowVersion: number },
): Promise<Design> {
  const { definition } = await designOf(context, formId, version);
  const { workflow } = await designOf(context, formId, workflowVersion);
  return { definition, workflow };
}

export function linkTo(
  { services, orgId }: OrganisationContext,
  { id, inboxId }: { id: string; inboxId: string },
): string {
  return `${services.settings.PUBLIC_URL}/inboxes/${inboxId}/${id}?org=${orgId}`;
}
