import type { Design } from '@intray/core/forms/form-file';
import { buildItemDesign, type ItemVersions } from '@intray/core/forms/item-design';
import { designOf } from '../forms/versions';
import type { OrganisationContext } from '../platform/http/context';

export const VERSION_COLUMNS = ['formId', 'version', 'workflowVersion', 'onBehalf'] as const;

export async function loadItemDesign(
  context: OrganisationContext,
  item: ItemVersions,
): Promise<Design> {
  return buildItemDesign(
    item,
    await designOf(context, item.formId, item.version),
    await designOf(context, item.formId, item.workflowVersion),
  );
}

export function linkTo(
  { services, orgId }: OrganisationContext,
  { id, inboxId }: { id: string; inboxId: string },
): string {
  return `${services.settings.PUBLIC_URL}/inboxes/${inboxId}/${id}?org=${orgId}`;
}
